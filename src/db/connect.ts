import { getErrorCode } from '@/domain/errors';
import type { SqlDriver } from '@/services/sql-driver';
import { DatabaseFullError } from './errors';
import { migrateDatabase, readSchemaVersion } from './migrate';

export interface MigratedDriver {
  driver: SqlDriver;
  /** Commits the migrations that a full disk left in memory, or rejects. Call it before a write. */
  commitMigrations: () => Promise<void>;
}

interface ConnectRequest {
  openDriver: () => Promise<SqlDriver>;
  onEmptyFile?: () => Promise<void>;
}

/** Opens a connection at the latest schema version. On a full disk it can still read. */
export async function connectDriver(
  request: ConnectRequest,
): Promise<MigratedDriver> {
  try {
    return await connectInMode(request, 'normal');
  } catch (error) {
    if (getErrorCode(error) !== 'ENOSPC') throw error;
    // An exclusive connection keeps the WAL index in memory instead of in a new -shm file.
    return connectInMode(request, 'exclusive');
  }
}

async function connectInMode(
  { openDriver, onEmptyFile }: ConnectRequest,
  lockingMode: 'normal' | 'exclusive',
): Promise<MigratedDriver> {
  const driver = await openDriver();
  try {
    if (lockingMode === 'exclusive') {
      await driver.queryRows('pragma locking_mode = exclusive', []);
    }
    const version = await readSchemaVersion(driver);
    if (version === 0) await onEmptyFile?.();
    await driver.queryRows('pragma journal_mode = wal', []);
    // FULL makes each commit survive a power loss in WAL mode.
    await driver.runStatement('pragma synchronous = full', []);
    return await migrateDriver(driver, version);
  } catch (error) {
    await driver.close();
    throw error;
  }
}

async function migrateDriver(
  driver: SqlDriver,
  version: number,
): Promise<MigratedDriver> {
  let isCommitted = false;
  async function runMigrations(): Promise<void> {
    isCommitted = await migrateDatabase(driver, version);
    if (isCommitted) await driver.runStatement('pragma foreign_keys = on', []);
  }

  await runMigrations();
  return {
    driver,
    commitMigrations: async () => {
      if (!isCommitted) {
        await driver.runStatement('rollback', []);
        await runMigrations();
      }
      if (!isCommitted) throw new DatabaseFullError();
    },
  };
}
