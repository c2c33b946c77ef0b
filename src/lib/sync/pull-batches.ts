import { difference } from 'es-toolkit';
import {
  deleteAppliedBatches,
  listAppliedBatches,
} from '@/db/repositories/applied-batches';
import { clearBatchKeysExcept } from '@/db/repositories/batch-keys';
import type { SyncRecord } from '@/domain/sync-record';
import { decodeBatch } from './batch-format';
import { mergeBatch } from './merge-batch';
import { BATCH_PREFIX } from './object-keys';
import {
  hasConflictingDeletion,
  retainEditedRecords,
} from './retain-edited-records';
import { runConcurrently } from './run-concurrently';
import type { SyncContext } from './sync-session';

/** Merges every listed batch not applied yet, then queues the records that the cloud lacks. */
export async function pullBatches(context: SyncContext): Promise<void> {
  const { session } = context;
  const skippedKeys: string[] = [];
  let listedKeys = [...(await session.listKeys(BATCH_PREFIX))];

  // Reviving or dropping a record clears the applied batches, so one round may not be enough.
  let newKeys = difference(listedKeys, await listAppliedKeys(context));
  while (newKeys.length > 0) {
    const unavailableKeys = await applyBatches(context, newKeys);
    if (unavailableKeys.length > 0) {
      // Another device's compaction may have replaced them since the listing.
      skippedKeys.push(...unavailableKeys);
      const currentKeys = await session.listKeys(BATCH_PREFIX);
      listedKeys = difference([...currentKeys], skippedKeys);
    }
    newKeys = difference(listedKeys, await listAppliedKeys(context));
  }

  await forgetUnlistedBatches(context, listedKeys);
}

/** Returns the keys of the batches that were gone or unreadable. */
async function applyBatches(
  { database, session, onProgress }: SyncContext,
  keys: string[],
): Promise<string[]> {
  const unavailableKeys: string[] = [];
  const deferredBatches = new Map<string, SyncRecord[]>();
  let completedCount = 0;
  session.setPhotosVerified(false);
  onProgress({ step: 'pull', completedCount, totalCount: keys.length });

  await runConcurrently(keys, async key => {
    const records = await session.readObject(key, decodeBatch);
    if (records) {
      await database.write(async transaction => {
        if (!(await hasConflictingDeletion(transaction, records))) {
          return mergeBatch(transaction, key, records);
        }
        // Another batch may hold that record's tombstone, and a record that is
        // already deleted is not retained. So every tombstone goes first.
        await retainEditedRecords(transaction, records);
        deferredBatches.set(key, records);
      });
    } else {
      unavailableKeys.push(key);
    }
    completedCount++;
    onProgress({ step: 'pull', completedCount, totalCount: keys.length });
  });
  for (const [key, records] of deferredBatches) {
    await database.write(transaction => mergeBatch(transaction, key, records));
  }
  return unavailableKeys;
}

async function forgetUnlistedBatches(
  context: SyncContext,
  listedKeys: string[],
): Promise<void> {
  const unlistedKeys = difference(await listAppliedKeys(context), listedKeys);
  await context.database.write(async transaction => {
    await deleteAppliedBatches(transaction, unlistedKeys);
    await clearBatchKeysExcept(transaction, listedKeys);
  });
}

async function listAppliedKeys({ database }: SyncContext): Promise<string[]> {
  const batches = await database.read(listAppliedBatches);
  return batches.map(({ key }) => key);
}
