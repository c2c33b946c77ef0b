import type { Connection, Transaction } from '@/db/database';
import {
  deleteAppliedBatches,
  listAppliedBatches,
  markAppliedBatchesObsolete,
} from '@/db/repositories/applied-batches';
import {
  clearBatchKeysExcept,
  countRecords,
} from '@/db/repositories/batch-keys';
import { MAX_RECORDS_PER_BATCH } from './batch-format';
import { BATCH_PREFIX } from './object-keys';
import { runConcurrently } from './run-concurrently';
import type { SyncContext } from './sync-session';

/** How many batches the cloud may hold beyond those that the records need. */
export const MAX_SURPLUS_BATCH_COUNT = 50;

export async function isCompactionDue(
  connection: Connection,
): Promise<boolean> {
  const batches = (await listAppliedBatches(connection)).filter(
    batch => !batch.isObsolete,
  );
  const neededCount = Math.ceil(
    (await countRecords(connection)) / MAX_RECORDS_PER_BATCH,
  );
  return (
    batches.some(batch => batch.holdsPurgedContent) ||
    batches.length > neededCount + MAX_SURPLUS_BATCH_COUNT
  );
}

/** Queues every record, so that the next push replaces the batches applied so far. */
export async function beginCompaction(transaction: Transaction): Promise<void> {
  await markAppliedBatchesObsolete(transaction);
  await clearBatchKeysExcept(transaction, []);
}

/** Must follow a complete push. Does nothing while a new batch is still uploading. */
export async function deleteObsoleteBatches({
  database,
  session,
}: SyncContext): Promise<void> {
  const batches = await database.read(listAppliedBatches);
  const obsoleteBatches = batches.filter(batch => batch.isObsolete);
  if (obsoleteBatches.length === 0) return;
  const uploadQueue = await session.store.getUploadQueue();
  if (uploadQueue.keys.some(key => key.startsWith(BATCH_PREFIX))) return;

  await runConcurrently(obsoleteBatches, async ({ key }) => {
    await session.deleteObject(key);
    await database.write(transaction =>
      deleteAppliedBatches(transaction, [key]),
    );
  });
}
