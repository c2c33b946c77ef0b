import { STORAGE_FULL_MESSAGE, UserFacingError } from '@/domain/errors';
import type { SqlDriver } from '@/services/sql-driver';

export async function runInTransaction<T>(
  driver: SqlDriver,
  callback: () => Promise<T>,
): Promise<T> {
  await driver.runStatement('begin immediate', []);
  try {
    const result = await callback();
    await driver.runStatement('commit', []);
    return result;
  } catch (error) {
    // After a full disk or an I/O error SQLite has already rolled back, and
    // this statement fails. The first error is the one to report.
    await Promise.allSettled([driver.runStatement('rollback', [])]);
    throw isDiskFullError(error)
      ? new UserFacingError('SQLITE_FULL', STORAGE_FULL_MESSAGE)
      : error;
  }
}

/** op-sqlite reports no result code, and Drizzle wraps its error as `cause`. */
function isDiskFullError(error: unknown): boolean {
  if (typeof error !== 'object' || error === null) return false;
  if ('cause' in error) return isDiskFullError(error.cause);
  return (
    'message' in error &&
    String(error.message).includes('database or disk is full')
  );
}
