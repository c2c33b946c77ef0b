import { Mutex } from 'async-mutex';
import { millisecondsInDay } from 'date-fns/constants';
import { eraseFreePages } from '@/db/database-file';
import { RECORD_TABLES } from '@/db/record-tables';
import {
  deletePurgedRemnants,
  findLastErasureId,
  removePendingErasures,
} from '@/db/repositories/pending-erasures';
import { listStories } from '@/db/repositories/stories';
import { pendingErasures, settings } from '@/db/schema/device';
import { photoImages, tombstones } from '@/db/schema/records';
import { deleteDiscardedFiles } from '../photos/discarded-files';
import { updateKeywordIndex } from '../search/keyword-search';
import { watchTables } from '../search/watch-tables';
import {
  deleteDatabase,
  getDatabasePath,
  PARTIAL_FILE_NAME,
  SET_ASIDE_DIRECTORY,
  SNAPSHOT_DIRECTORY,
} from './database-files';
import { updateImageLinkFile } from './image-link-file';
import { updatePrivacyFile } from './privacy-file';
import {
  checkDatabase,
  hasSpaceForSnapshot,
  listSnapshots,
  renewSnapshot,
  type SnapshotServices,
} from './snapshots';

const STATE_FILE_DELAY_MS = 1000;
/** Batches the purges of one action, and lets its transition finish. */
const ERASURE_DELAY_MS = 2000;
/** Keeps the read of the whole file from delaying launch. */
const SNAPSHOT_DELAY_MS = 15_000;

/** The erasure and the snapshot both write PARTIAL_FILE_NAME. */
const mutex = new Mutex();

/** Erases after each purge, and updates the snapshot and the files that a recovery reads. Returns the function that stops it. */
export function startDatabaseMaintenance(
  services: SnapshotServices,
): () => void {
  const stopErasures = watchTables(services.database, {
    tables: [tombstones, pendingErasures],
    delayMs: ERASURE_DELAY_MS,
    runTask: () => mutex.runExclusive(() => erasePurgedContent(services)),
  });
  const stopSnapshots = watchTables(services.database, {
    tables: Object.values(RECORD_TABLES),
    delayMs: SNAPSHOT_DELAY_MS,
    runTask: () => mutex.runExclusive(() => takeDailySnapshot(services)),
  });
  const stopPrivacyUpdates = watchTables(services.database, {
    tables: [...Object.values(RECORD_TABLES), pendingErasures, settings],
    delayMs: STATE_FILE_DELAY_MS,
    runTask: () => updatePrivacyFile(services),
  });
  const stopLinkUpdates = watchTables(services.database, {
    tables: [photoImages, pendingErasures],
    delayMs: STATE_FILE_DELAY_MS,
    runTask: () => updateImageLinkFile(services),
  });
  return () => {
    stopLinkUpdates();
    stopPrivacyUpdates();
    stopErasures();
    stopSnapshots();
  };
}

export async function takeDailySnapshot(
  services: SnapshotServices,
): Promise<void> {
  const [snapshot] = await listSnapshots(services, SNAPSHOT_DIRECTORY);
  // The absolute value keeps a clock that was set back from extending the period.
  const ageMs = Math.abs(
    services.clock.getTime() - (snapshot?.takenAt ?? -Infinity),
  );
  if (ageMs < millisecondsInDay) return;
  // A snapshot without a story would only delay the first useful one by a day.
  if ((await services.database.read(listStories)).length === 0) return;
  if (!(await hasSpaceForSnapshot(services))) return;
  await checkDatabase(services);
  await renewSnapshot(services);
}

/** Removes every copy of what was purged. An interrupted run is repeated at the next launch. */
export async function erasePurgedContent(
  services: SnapshotServices,
): Promise<void> {
  const { database, fileSystem } = services;
  const lastErasureId = await database.read(findLastErasureId);
  if (lastErasureId === null) return;

  await checkDatabase(services);
  await fileSystem.deletePath(getDatabasePath(services, SET_ASIDE_DIRECTORY));
  await updateKeywordIndex(services);
  await database.write(deletePurgedRemnants);
  await deleteDiscardedFiles(services);
  if (await hasSpaceForSnapshot(services)) {
    await renewSnapshot(services);
  } else {
    await fileSystem.deletePath(getDatabasePath(services, SNAPSHOT_DIRECTORY));
    await deleteDatabase(services, PARTIAL_FILE_NAME);
  }
  await database.read(eraseFreePages);
  await database.write(transaction =>
    removePendingErasures(transaction, lastErasureId),
  );
}
