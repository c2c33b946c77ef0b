import { difference, isEqual } from 'es-toolkit';
import type { Transaction } from '@/db/database';
import { dropDependentRecords } from '@/db/purge';
import {
  clearAppliedBatches,
  insertAppliedBatch,
  isBatchObsolete,
  markPurgedContent,
} from '@/db/repositories/applied-batches';
import { setBatchKey } from '@/db/repositories/batch-keys';
import {
  hasAnyRow,
  listStoredRecords,
  writeStoredRecords,
  type StoredRecord,
} from '@/db/repositories/sync-records';
import { RECORD_KINDS, type RecordKind } from '@/domain/record';
import { findReplacedWordings } from '@/domain/sync/find-replaced-wordings';
import { isSameState, type SyncRecord } from '@/domain/sync/sync-record';
import { computeMerges, type Merge } from './compute-merges';
import { protectDamagedOwners } from './protect-damaged-owners';

/**
 * Merges a batch into this device's records, and marks it as applied. Repeating it is harmless.
 * Returns the ids whose tombstones `protectDamagedOwners` left out.
 */
export async function mergeBatch(
  transaction: Transaction,
  key: string,
  records: SyncRecord[],
): Promise<string[]> {
  // Compaction is about to delete an obsolete batch, so no record may rely on it.
  const batchKey = (await isBatchObsolete(transaction, key)) ? null : key;
  const merges: Merge[] = [];
  // RECORD_KINDS lists owners first, so a restore in this batch is seen in time.
  for (const kind of RECORD_KINDS) {
    if (!records.some(record => record.kind === kind)) continue;
    const kindMerges = await protectDamagedOwners(
      transaction,
      kind,
      await computeMerges(transaction, records, kind),
    );
    await rereadBatchesIfDamaged(transaction, kind, kindMerges);
    await writeMerges(transaction, kind, kindMerges, batchKey);
    merges.push(...kindMerges);
  }
  await insertReplacedWordings(transaction, merges);

  await insertAppliedBatch(transaction, key);
  const purges = merges.filter(({ result }) => !result.content);
  await markPurgedContent(transaction, [
    ...(purges.some(({ remote }) => remote.content) ? [key] : []),
    ...purges.flatMap(({ local }) =>
      local?.record.content ? [local.batchKey] : [],
    ),
  ]);
  await dropDependentRecords(transaction);
  return difference(
    records.map(({ id }) => id),
    merges.map(({ remote }) => remote.id),
  );
}

/** This batch replaces a damaged row, but another may hold a later state of it. */
async function rereadBatchesIfDamaged(
  transaction: Transaction,
  kind: RecordKind,
  merges: Merge[],
): Promise<void> {
  const unreadIds = merges
    .filter(({ local }) => !local)
    .map(({ remote }) => remote.id);
  if (await hasAnyRow(transaction, kind, unreadIds)) {
    await clearAppliedBatches(transaction);
  }
}

async function writeMerges(
  transaction: Transaction,
  kind: RecordKind,
  merges: Merge[],
  batchKey: string | null,
): Promise<void> {
  const changedRecords: StoredRecord[] = [];
  const identicalRecords: SyncRecord[] = [];
  for (const { remote, local, result } of merges) {
    const isInBatch = isSameState(result, remote);
    if (!local || !isSameState(result, local.record)) {
      changedRecords.push({
        record: isInBatch ? remote : result,
        batchKey: isInBatch ? batchKey : null,
        deletionSeenAt: getDeletionSeenAt(transaction, local, result),
      });
    } else if (
      isInBatch &&
      local.batchKey !== null &&
      local.batchKey !== batchKey
    ) {
      // A queued record stays queued. Otherwise two devices that compact at
      // once could each rely on the batch that the other deletes.
      identicalRecords.push(local.record);
    }
  }
  await writeStoredRecords(transaction, kind, changedRecords);
  if (batchKey) await setBatchKey(transaction, identicalRecords, batchKey);
}

/** The retention period starts again when a deleted record gains an edit. */
function getDeletionSeenAt(
  { clock }: Transaction,
  local: StoredRecord | undefined,
  { version }: SyncRecord,
): number | null {
  if (version.deletedAt === null) return null;
  const localVersion = local?.record.version;
  const isUnchanged =
    localVersion?.deletionCount === version.deletionCount &&
    isEqual(localVersion.history.editIds, version.history.editIds);
  return (isUnchanged ? local?.deletionSeenAt : null) ?? clock.getTime();
}

async function insertReplacedWordings(
  transaction: Transaction,
  merges: Merge[],
): Promise<void> {
  const wordings = merges.flatMap(({ remote, local, result }) =>
    local?.record.content && remote.content && result.content
      ? findReplacedWordings(local.record, remote)
      : [],
  );
  if (wordings.length === 0) return;
  const stored = await listStoredRecords(transaction, wordings);
  const storedIds = new Set(stored.map(({ record }) => record.id));
  await writeStoredRecords(
    transaction,
    'replacedWording',
    wordings
      .filter(({ id }) => !storedIds.has(id))
      .map(record => ({ record, batchKey: null, deletionSeenAt: null })),
  );
}
