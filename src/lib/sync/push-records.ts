import { insertAppliedBatch } from '@/db/repositories/applied-batches';
import {
  countUnsyncedRecords,
  setBatchKey,
} from '@/db/repositories/batch-keys';
import { listUnsyncedRecords } from '@/db/repositories/sync-records';
import { encodeBatch, MAX_RECORDS_PER_BATCH } from './batch-format';
import { createBatchKey } from './object-keys';
import type { SyncContext } from './sync-session';

/** Uploads batches until every record is in one. */
export async function pushRecords(context: SyncContext): Promise<void> {
  const { database, onProgress } = context;
  let completedCount = 0;
  let queuedCount = await database.read(countUnsyncedRecords);
  while (queuedCount > 0) {
    const totalCount = completedCount + queuedCount;
    onProgress({ step: 'push', completedCount, totalCount });
    completedCount += await pushBatch(context);
    queuedCount = await database.read(countUnsyncedRecords);
  }
}

/** Returns the number of records uploaded. */
async function pushBatch({ database, session }: SyncContext): Promise<number> {
  const key = createBatchKey();
  const records = await database.write(async transaction => {
    // Inserted before the upload, so that a purge during the upload marks this batch too.
    await insertAppliedBatch(transaction, { key, holdsPurgedContent: false });
    return listUnsyncedRecords(transaction, MAX_RECORDS_PER_BATCH);
  });
  if (records.some(({ kind, content }) => kind === 'photo' || !content)) {
    session.setPhotosVerified(false);
  }
  await session.writeObject(key, encodeBatch(records));
  await database.write(transaction => setBatchKey(transaction, records, key));
  return records.length;
}
