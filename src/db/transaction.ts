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
    throw error;
  }
}
