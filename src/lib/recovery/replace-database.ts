// Every function here needs the database closed. None of them deletes a database or a snapshot.
import { copyDatabase, copySettings } from '@/db/copy-tables';
import { openDatabase, type Transaction } from '@/db/database';
import { assertIntegrity } from '@/db/database-file';
import { translateSqlError } from '@/db/errors';
import { applyMigrations } from '@/db/migrate';
import { writeSetting } from '@/db/repositories/settings';
import { pinActiveStory } from '@/db/repositories/stories';
import { fileDeletions, pendingErasures } from '@/db/schema/device';
import { getErrorCode } from '@/domain/errors';
import type { Services } from '@/services/services';
import { DATABASE_FILE_NAME, type SqlDriver } from '@/services/sql-driver';
import {
  assertWholePages,
  deleteDatabase,
  getDatabaseSize,
  moveDatabase,
  PARTIAL_FILE_NAME,
  REPLACEMENT_FILE_NAME,
  SET_ASIDE_DIRECTORY,
  SET_ASIDE_SNAPSHOT_DIRECTORY,
  SNAPSHOT_DIRECTORY,
  type FileServices,
} from './database-files';
import { applyPrivacyFile } from './privacy-file';
import { RECOVERY_STEP } from './recovery-step';
import { listSnapshots, type Snapshot } from './snapshots';

export type RecoveryServices = FileServices &
  Pick<Services, 'clock' | 'openSqlDriver'>;

/**
 * Sets the damaged database aside. Its replacement holds every row if only indexes were
 * damaged (`rebuilt`), and otherwise just the settings that can be read (`emptied`).
 */
export async function replaceDamagedDatabase(
  services: RecoveryServices,
): Promise<'rebuilt' | 'emptied'> {
  const isRebuilt =
    (await isInstallInterrupted(services)) ||
    (await tryWriting(() => writeRebuiltDatabase(services)));
  if (!isRebuilt) await writeEmptyDatabase(services);
  await installReplacement(services);
  return isRebuilt ? 'rebuilt' : 'emptied';
}

/** Keeps the current settings, which are at least as new as the snapshot's. */
export async function restoreSnapshot(
  services: RecoveryServices,
  { fileName }: Snapshot,
): Promise<void> {
  await writeReplacement(services, {
    copyRows: async driver => {
      await copyDatabase(driver, fileName);
      await copySettings(driver, DATABASE_FILE_NAME);
    },
    updateRows: async transaction => {
      // An import that the snapshot lists as begun may have been saved since.
      await transaction.delete(fileDeletions);
      await transaction.delete(pendingErasures);
      await applyPrivacyFile(services, transaction);
      await pinActiveStory(transaction);
      await writeSetting(transaction, RECOVERY_STEP, 'snapshotRestored');
    },
  });
  await installReplacement(services);
}

async function isInstallInterrupted(services: FileServices): Promise<boolean> {
  return (
    (await getDatabaseSize(services, DATABASE_FILE_NAME)) === 0 &&
    (await getDatabaseSize(services, REPLACEMENT_FILE_NAME)) > 0
  );
}

async function writeRebuiltDatabase(services: RecoveryServices): Promise<void> {
  // A log that outlived the close may hold the page that an interrupted checkpoint left short.
  const logSize = await getDatabaseSize(services, `${DATABASE_FILE_NAME}-wal`);
  if (logSize === 0) await assertWholePages(services);
  await writeReplacement(services, {
    copyRows: driver => copyDatabase(driver, DATABASE_FILE_NAME),
  });
}

/** The settings hold the app lock, the cloud and Premium. */
async function writeEmptyDatabase(services: RecoveryServices): Promise<void> {
  const writeWithSettings = (sourceName?: string): Promise<void> =>
    writeReplacement(services, {
      copyRows: async driver => {
        await applyMigrations(driver, 0);
        if (sourceName) await copySettings(driver, sourceName);
      },
      updateRows: async transaction => {
        await applyPrivacyFile(services, transaction);
        await writeSetting(transaction, RECOVERY_STEP, 'choosing');
      },
    });

  const snapshots = await setSnapshotsAside(services);
  const snapshotNames = snapshots.map(({ fileName }) => fileName);
  for (const sourceName of [DATABASE_FILE_NAME, ...snapshotNames]) {
    if (await tryWriting(() => writeWithSettings(sourceName))) return;
  }
  await writeWithSettings();
}

/** Keeps them from being renewed from the empty database. Returns all that are set aside. */
async function setSnapshotsAside(services: FileServices): Promise<Snapshot[]> {
  for (const { fileName, takenAt } of await listSnapshots(
    services,
    SNAPSHOT_DIRECTORY,
  )) {
    const targetName = `${SET_ASIDE_SNAPSHOT_DIRECTORY}/${takenAt}.db`;
    await moveDatabase(services, fileName, targetName);
  }
  return listSnapshots(services, SET_ASIDE_SNAPSHOT_DIRECTORY);
}

/** Damage in the source surfaces as any error, such as a failed constraint. A full disk is not damage. */
async function tryWriting(write: () => Promise<void>): Promise<boolean> {
  try {
    await write();
    return true;
  } catch (error) {
    if (getErrorCode(error) === 'ENOSPC') throw error;
    return false;
  }
}

interface ReplacementSteps {
  copyRows: (driver: SqlDriver) => Promise<void>;
  /** Runs once the copy is migrated. */
  updateRows?: (transaction: Transaction) => Promise<void>;
}

async function writeReplacement(
  services: RecoveryServices,
  { copyRows, updateRows }: ReplacementSteps,
): Promise<void> {
  const openSqlDriver = (): Promise<SqlDriver> =>
    services.openSqlDriver(PARTIAL_FILE_NAME);
  await deleteDatabase(services, PARTIAL_FILE_NAME);
  try {
    const driver = await openSqlDriver();
    await copyRows(driver).finally(() => driver.close());
    const database = await openDatabase({ ...services, openSqlDriver });
    await database
      .write(async transaction => {
        await assertIntegrity(transaction);
        await updateRows?.(transaction);
      })
      .finally(() => database.close());
    await deleteDatabase(services, REPLACEMENT_FILE_NAME);
    await moveDatabase(services, PARTIAL_FILE_NAME, REPLACEMENT_FILE_NAME);
  } catch (error) {
    await deleteDatabase(services, PARTIAL_FILE_NAME);
    throw translateSqlError(error);
  }
}

async function installReplacement(services: RecoveryServices): Promise<void> {
  const setAsideName = `${SET_ASIDE_DIRECTORY}/${services.clock.getTime()}.db`;
  await moveDatabase(services, DATABASE_FILE_NAME, setAsideName);
  await moveDatabase(services, REPLACEMENT_FILE_NAME, DATABASE_FILE_NAME);
}
