import { DamagedDatabaseError, translateSqlError } from '@/db/errors';
import { readContentCounts, type ContentCounts } from '@/db/content-counts';
import { SET_ASIDE_SNAPSHOT_DIRECTORY } from './database-files';
import { readPrivacyFile } from './privacy-file';
import type { RecoveryServices } from './replace-database';
import { listSnapshots, type Snapshot } from './snapshots';

export type SnapshotSummary = Snapshot & ContentCounts;

/** Returns the newest snapshot that was set aside, can be read and holds a story. */
export async function findRestorableSnapshot(
  services: RecoveryServices,
): Promise<SnapshotSummary | null> {
  const state = await readPrivacyFile(services);
  const excludedIds = state
    ? [...state.deletedItemIds, ...state.purgedIds]
    : [];
  for (const snapshot of await listSnapshots(
    services,
    SET_ASIDE_SNAPSHOT_DIRECTORY,
  )) {
    const counts = await readSnapshotCounts(services, snapshot, excludedIds);
    if (counts && counts.storyCount > 0) return { ...snapshot, ...counts };
  }
  return null;
}

async function readSnapshotCounts(
  { openSqlDriver }: RecoveryServices,
  { fileName }: Snapshot,
  excludedIds: string[],
): Promise<ContentCounts | null> {
  const driver = await openSqlDriver(fileName);
  try {
    return await readContentCounts(driver, excludedIds);
  } catch (error) {
    if (translateSqlError(error) instanceof DamagedDatabaseError) return null;
    throw error;
  } finally {
    await driver.close();
  }
}
