import { difference } from 'es-toolkit';
import {
  deleteAppliedBatches,
  listAppliedBatches,
} from '@/db/repositories/applied-batches';
import { clearBatchKeysExcept } from '@/db/repositories/batch-keys';
import { decodeBatch } from './batch-format';
import { mergeBatch } from './merge-batch';
import { BATCH_PREFIX } from './object-keys';
import { runConcurrently } from './run-concurrently';
import type { SyncContext } from './sync-session';

/** Merges every listed batch not applied yet, then queues the records that the cloud lacks. */
export async function pullBatches(context: SyncContext): Promise<void> {
  const { session } = context;
  const skippedKeys: string[] = [];
  let listedKeys = [...(await session.listKeys(BATCH_PREFIX))];

  // Reviving or repairing a record clears the applied batches, so one round may not be enough.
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

  await requeueUnlistedRecords(context, listedKeys);
}

/** Merges the batches of `keys`, and returns the keys of those that were gone or unreadable. */
export async function applyBatches(
  { database, session, onProgress }: SyncContext,
  keys: string[],
): Promise<string[]> {
  const unavailableKeys: string[] = [];
  let completedCount = 0;
  session.setAttachmentsVerified(false);
  onProgress({ step: 'pull', completedCount, totalCount: keys.length });

  await runConcurrently(keys, async key => {
    const batch = await session.readObject(key, decodeBatch);
    if (batch) {
      if (batch.invalidRecordCount > 0) session.partlyReadKeys.add(key);
      const protectedIds = await database.write(transaction =>
        mergeBatch(transaction, key, batch.records),
      );
      for (const { id } of batch.records) session.protectedOwnerIds.delete(id);
      for (const id of protectedIds) session.protectedOwnerIds.add(id);
    } else {
      unavailableKeys.push(key);
    }
    completedCount++;
    onProgress({ step: 'pull', completedCount, totalCount: keys.length });
  });
  return unavailableKeys;
}

async function requeueUnlistedRecords(
  context: SyncContext,
  listedKeys: string[],
): Promise<void> {
  const unlistedKeys = difference(await listAppliedKeys(context), listedKeys);
  // A cloud that lost a batch, as a server restored from a dump does, may have lost photos too.
  if (unlistedKeys.length > 0) context.session.setAttachmentsVerified(false);
  await context.database.write(async transaction => {
    await deleteAppliedBatches(transaction, unlistedKeys);
    await clearBatchKeysExcept(transaction, listedKeys);
  });
}

export async function listAppliedKeys({
  database,
}: SyncContext): Promise<string[]> {
  const batches = await database.read(listAppliedBatches);
  return batches.map(({ key }) => key);
}
