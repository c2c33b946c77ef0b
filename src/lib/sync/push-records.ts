import { difference, keyBy } from 'es-toolkit';
import { insertAppliedBatch } from '@/db/repositories/applied-batches';
import {
  listUnsyncedKeys,
  setBatchKey,
  type RecordKey,
} from '@/db/repositories/batch-keys';
import { listStoredRecords } from '@/db/repositories/sync-records';
import { KIND_DESCRIPTIONS } from '@/domain/record-kinds';
import {
  isSameState,
  listOwnerIds,
  type SyncRecord,
} from '@/domain/sync/sync-record';
import {
  encodeBatch,
  fitsInBatch,
  MAX_RECORDS_PER_BATCH,
  takeFittingRecords,
} from './batch-format';
import { createBatchKey } from './object-keys';
import type { SyncContext } from './sync-session';
import { verifyBatches } from './verify-batches';

/** Uploads batches until every valid record is in one. Returns the number of invalid rows left. */
export async function pushRecords(context: SyncContext): Promise<number> {
  const { session } = context;
  const invalidIds = await pushValidRecords(context);
  const hasNewDamage = difference(invalidIds, session.invalidRowIds).length > 0;
  // The cloud may hold good copies, in batches that compaction is about to delete.
  if (hasNewDamage) await verifyBatches(context);
  session.invalidRowIds = invalidIds;
  return hasNewDamage ? pushRecords(context) : invalidIds.length;
}

/** Returns the ids of the queued rows that are not valid records. */
async function pushValidRecords(context: SyncContext): Promise<string[]> {
  const { database, onProgress } = context;
  const invalidIds = new Set<string>();
  let completedCount = 0;
  for (;;) {
    const queuedKeys = (await database.read(listUnsyncedKeys)).filter(
      ({ id }) => !invalidIds.has(id),
    );
    if (queuedKeys.length === 0) return [...invalidIds];
    const totalCount = completedCount + queuedKeys.length;
    onProgress({ step: 'push', completedCount, totalCount });

    const keys = queuedKeys.slice(0, MAX_RECORDS_PER_BATCH);
    const batch = await prepareBatch(context, keys);
    for (const id of batch.invalidIds) invalidIds.add(id);
    if (batch.records.length > 0) await uploadBatch(context, batch);
    completedCount += batch.records.length;
  }
}

interface PreparedBatch {
  key: string;
  records: SyncRecord[];
  invalidIds: string[];
}

function prepareBatch(
  { database, session }: SyncContext,
  keys: RecordKey[],
): Promise<PreparedBatch> {
  return database.write(async transaction => {
    const validRecords = (await listStoredRecords(transaction, keys))
      .map(({ record }) => record)
      .filter(fitsInBatch)
      .filter(record => !session.hasProtectedOwner(listOwnerIds(record)));
    const key = createBatchKey();
    // Inserted before the upload, so that a purge during the upload marks this batch too.
    if (validRecords.length > 0) await insertAppliedBatch(transaction, key);
    return {
      key,
      records: takeFittingRecords(validRecords),
      invalidIds: difference(keys.map(getId), validRecords.map(getId)),
    };
  });
}

async function uploadBatch(
  { database, session }: SyncContext,
  { key, records }: PreparedBatch,
): Promise<void> {
  if (records.some(({ kind }) => KIND_DESCRIPTIONS[kind].hasFiles)) {
    session.setAttachmentsVerified(false);
  }
  await session.writeObject(key, encodeBatch(records));
  await database.write(async transaction => {
    // A record that was edited or purged during the upload stays queued.
    const storedById = keyBy(
      await listStoredRecords(transaction, records),
      ({ record }) => record.id,
    );
    const unchangedRecords = records.filter(record => {
      const stored = storedById[record.id];
      return stored !== undefined && isSameState(stored.record, record);
    });
    await setBatchKey(transaction, unchangedRecords, key);
  });
}

function getId({ id }: RecordKey): string {
  return id;
}
