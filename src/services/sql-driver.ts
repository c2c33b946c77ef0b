export type SqlValue = string | number | null | Uint8Array;

/** One open SQLite connection. */
export interface SqlDriver {
  /** Runs a statement that returns no rows. */
  runStatement(sql: string, params: SqlValue[]): Promise<void>;
  /** Returns each row as an array of its column values. */
  queryRows(sql: string, params: SqlValue[]): Promise<unknown[][]>;
  close(): Promise<void>;
}
