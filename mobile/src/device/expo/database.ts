import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import type { DatabaseOpener, SqlConnection } from '../database';
import { openTileset } from './map/openTileset';

export function createSqlConnection(database: SQLiteDatabase): SqlConnection {
  return {
    executeScript: (script) => database.execAsync(script),
    async runStatement(sql, parameters = []) {
      const { changes } = await database.runAsync(sql, parameters);
      return { changedRowCount: changes };
    },
    getRows: (sql, parameters = []) => database.getAllAsync(sql, parameters),
    close: () => database.closeAsync(),
  };
}

export const databases: DatabaseOpener = {
  openDatabase: async (fileName) => createSqlConnection(await openDatabaseAsync(fileName)),
  deleteDatabase: (fileName) => deleteDatabaseAsync(fileName),
  openTileset: async () => createSqlConnection(await openTileset()),
};
