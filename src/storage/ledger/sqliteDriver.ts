export type SqliteValue = string | number | null;

export interface SqliteConnection {
  /** Runs one statement and returns its rows as arrays of column values. */
  runQuery(statement: string, parameters: SqliteValue[]): Promise<unknown[]>;
  close(): Promise<void>;
}

export interface SqliteDriver {
  openDatabase(fileName: string): Promise<SqliteConnection>;
  /** The file must exist and be closed. */
  deleteDatabase(fileName: string): Promise<void>;
}
