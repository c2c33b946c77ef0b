export type SqlValue = string | number | null | Uint8Array;

export const DATABASE_FILE_NAME = 'heartwood.db';

export const CORRUPT_DATABASE_CODE = 'ECORRUPTDB';

/**
 * One open SQLite connection. A statement rejects with code `ENOSPC` when the
 * disk is full, and with `CORRUPT_DATABASE_CODE` when the file is damaged.
 */
export interface SqlDriver {
  /** Runs a statement that returns no rows. */
  runStatement(sql: string, params: SqlValue[]): Promise<void>;
  /** Returns each row as an array of its column values. */
  queryRows(sql: string, params: SqlValue[]): Promise<unknown[][]>;
  close(): Promise<void>;
}

/** `fileName` is relative to `databaseDirectory`. A missing file is created. */
export type OpenSqlDriver = (fileName?: string) => Promise<SqlDriver>;
