import { Database } from 'node-sqlite3-wasm';

import type { DatabaseOpener, SqlConnection, SqlValue } from '@/device/database';

export interface TestDatabases extends DatabaseOpener {
  /** In-memory SQLite databases by file name. They outlive their connections, like files. */
  databaseFiles: Map<string, Database>;
}

export function createTestConnection(database: Database = new Database()): SqlConnection {
  return {
    executeScript: async (script) => database.exec(script),
    runStatement: async (sql, parameters) => ({
      changedRowCount: database.run(sql, parameters).changes,
    }),
    getRows: async <Row>(sql: string, parameters?: SqlValue[]) =>
      database.all(sql, parameters) as Row[],
    close: async () => undefined,
  };
}

function createEmptyTileset(): Database {
  const database = new Database();
  database.exec(`
    CREATE TABLE metadata (name, value);
    CREATE TABLE tiles (zoom_level, tile_column, tile_row, tile_data);
  `);
  return database;
}

export function createTestDatabases(): TestDatabases {
  const databaseFiles = new Map<string, Database>();
  return {
    databaseFiles,
    async openDatabase(fileName) {
      const database = databaseFiles.get(fileName) ?? new Database();
      databaseFiles.set(fileName, database);
      return createTestConnection(database);
    },
    async deleteDatabase(fileName) {
      databaseFiles.get(fileName)?.close();
      databaseFiles.delete(fileName);
    },
    openTileset: async () => createTestConnection(createEmptyTileset()),
  };
}
