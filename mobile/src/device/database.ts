export type SqlValue = string | number | null | Uint8Array;

/** One SQLite connection. Callers serialize transactions themselves. */
export interface SqlConnection {
  executeScript: (script: string) => Promise<void>;
  runStatement: (sql: string, parameters?: SqlValue[]) => Promise<{ changedRowCount: number }>;
  getRows: <Row>(sql: string, parameters?: SqlValue[]) => Promise<Row[]>;
  close: () => Promise<void>;
}

export interface DatabaseOpener {
  openDatabase: (fileName: string) => Promise<SqlConnection>;
  deleteDatabase: (fileName: string) => Promise<void>;
  /** Opens the bundled MBTiles file. */
  openTileset: () => Promise<SqlConnection>;
}
