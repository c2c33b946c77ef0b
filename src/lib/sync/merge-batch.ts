import type { Transaction } from '@/db/database';
import { dropDependentRecords } from '@/db/purge';
import { insertAppliedBatch } from '@/db/repositories/applied-batches';
import { setBatchKey } from '@/db/repositories/batch-keys';
import { insertEarlierVersion } from '@/db/repositories/earlier-versions';
import {
  listStoredRecords,
  writeStoredRecords,
  type StoredRecord,
} from '@/db/repositories/sync-records';
import { RECORD_KINDS, type RecordKind } from '@/domain/record';
import {
  isSameState,
  mergeRecords,
  type SyncRecord,
} from '@/domain/sync-record';

/** Merges a batch into this device's records, and marks it as applied. */
export async function mergeBatch(
  transaction: Transaction,
  key: string,
  records: SyncRecord[],
): Promise<void> {
  const purgedIds = new Set<string>();
  for (const kind of RECORD_KINDS) {
    const group = records.filter(record => record.kind === kind);
    if (group.length === 0) continue;
    for (const merged of await mergeKind(transaction, key, kind, group)) {
      if (!merged.content) purgedIds.add(merged.id);
    }
  }
  const dropped = await dropDependentRecords(transaction);
  dropped.recordIds.forEach(id => purgedIds.add(id));

  await insertAppliedBatch(transaction, {
    key,
    holdsPurgedContent: records.some(
      ({ id, content }) => content && purgedIds.has(id),
    ),
  });
}

/** Returns the merged state of each of `remoteRecords`. */
async function mergeKind(
  transaction: Transaction,
  key: string,
  kind: RecordKind,
  remoteRecords: SyncRecord[],
): Promise<SyncRecord[]> {
  const ids = remoteRecords.map(({ id }) => id);
  const localRecords = await listStoredRecords(transaction, kind, ids);
  const localById = new Map(localRecords.map(local => [local.id, local]));
  const mergedRecords: SyncRecord[] = [];
  const changedRecords: StoredRecord[] = [];
  const identicalRecords: SyncRecord[] = [];

  for (const remote of remoteRecords) {
    const local = localById.get(remote.id);
    const merged = local ? mergeRecords(local, remote) : remote;
    mergedRecords.push(merged);
    if (!local || !isSameState(merged, local)) {
      if (local) await keepReplacedWording(transaction, local, merged);
      changedRecords.push({
        ...merged,
        batchKey: isSameState(merged, remote) ? key : null,
        deletionSeenAt: getDeletionSeenAt(transaction, local, merged),
      });
    } else if (local.batchKey !== null && isSameState(local, remote)) {
      // A queued record stays queued. Otherwise two devices that compact at
      // once could each rely on the batch that the other deletes.
      identicalRecords.push(local);
    }
  }

  await writeStoredRecords(transaction, kind, changedRecords, localById);
  await setBatchKey(transaction, identicalRecords, key);
  return mergedRecords;
}

function getDeletionSeenAt(
  { clock }: Transaction,
  local: StoredRecord | undefined,
  { version }: SyncRecord,
): number | null {
  if (version.deletedAt === null) return null;
  return local?.version.deletionCount === version.deletionCount
    ? local.deletionSeenAt
    : clock.getTime();
}

async function keepReplacedWording(
  transaction: Transaction,
  { content: replaced, version }: SyncRecord,
  { content: current }: SyncRecord,
): Promise<void> {
  const isMoment =
    replaced && 'title' in replaced && current && 'title' in current;
  if (!isMoment) return;
  if (replaced.title === current.title && replaced.text === current.text)
    return;
  await insertEarlierVersion(transaction, {
    momentId: replaced.id,
    title: replaced.title,
    text: replaced.text,
    writtenAt: version.updatedAt,
  });
}
