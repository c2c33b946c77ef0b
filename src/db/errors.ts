import { DrizzleQueryError } from 'drizzle-orm';
import {
  getErrorCode,
  STORAGE_FULL_MESSAGE,
  UserFacingError,
} from '@/domain/errors';
import { CORRUPT_DATABASE_CODE } from '@/services/sql-driver';

export class DamagedDatabaseError extends UserFacingError {
  constructor(reason: string) {
    super(
      `database is damaged: ${reason}`,
      'Heartwood found damage in what it had saved, so that didn’t finish. Please try again.',
    );
  }
}

export class DatabaseFullError extends UserFacingError {
  readonly code = 'ENOSPC';

  constructor() {
    super('database cannot be written: disk is full', STORAGE_FULL_MESSAGE);
  }
}

/** Returns the error that callers of the database see in place of a driver's or Drizzle's. */
export function translateSqlError(error: unknown): unknown {
  const cause = getDriverError(error);
  if (getErrorCode(cause) === 'ENOSPC') return new DatabaseFullError();
  if (getErrorCode(cause) === CORRUPT_DATABASE_CODE) {
    return new DamagedDatabaseError(String(cause));
  }
  // Drizzle's message lists the bound values, which would put a story's text in the system log.
  return error instanceof DrizzleQueryError
    ? new Error(`query ${error.query} failed: ${String(cause)}`)
    : error;
}

/** Whether JSON.parse or one of SQLite's JSON functions refused a value. */
export function isJsonError(error: unknown): boolean {
  return (
    error instanceof SyntaxError ||
    String(getDriverError(error)).includes('malformed JSON')
  );
}

function getDriverError(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error;
}
