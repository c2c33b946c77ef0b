import { getErrorCode, UserFacingError } from '@/domain/errors';
import type { SqlDriver } from '@/services/sql-driver';
import migrations from '../../drizzle/migrations.json';
import { runInTransaction } from './transaction';

export const LATEST_SCHEMA_VERSION = migrations.length;

class NewerDatabaseError extends UserFacingError {
  constructor(version: number) {
    super(
      `user_version ${version} is newer than the supported ${LATEST_SCHEMA_VERSION}`,
      'Your story was saved by a newer version of Heartwood. Update the app to open it.',
    );
  }
}

/** Returns the number of applied migrations, which is 0 for a new or empty file. */
export async function readSchemaVersion(
  driver: SqlDriver,
  schemaName = 'main',
): Promise<number> {
  const rows = await driver.queryRows(`pragma ${schemaName}.user_version`, []);
  const version = Number(rows[0]?.[0]);
  if (version > LATEST_SCHEMA_VERSION) throw new NewerDatabaseError(version);
  return version;
}

/**
 * Applies all pending migrations or none. On a full disk it returns false and leaves
 * them in an open transaction, in memory, so that the database can still be read.
 */
export async function migrateDatabase(
  driver: SqlDriver,
  version: number,
): Promise<boolean> {
  if (version === LATEST_SCHEMA_VERSION) return true;
  // Otherwise recreating a table would cascade to the rows that refer to it.
  await driver.runStatement('pragma foreign_keys = off', []);
  try {
    await runInTransaction(driver, () => applyMigrations(driver, version));
    return true;
  } catch (error) {
    if (getErrorCode(error) !== 'ENOSPC') throw error;
    await driver.runStatement('pragma cache_spill = off', []);
    await driver.runStatement('begin immediate', []);
    await applyMigrations(driver, version);
    return false;
  }
}

export async function applyMigrations(
  driver: SqlDriver,
  fromVersion: number,
  toVersion = LATEST_SCHEMA_VERSION,
): Promise<void> {
  for (const statement of migrations.slice(fromVersion, toVersion).flat()) {
    await driver.runStatement(statement, []);
  }
  await driver.runStatement(`pragma user_version = ${toVersion}`, []);
}
