import type { Transaction } from '@/db/database';
import { dropDependentRecords } from '@/db/purge';
import {
  clearAppliedBatches,
  insertAppliedBatch,
} from '@/db/repositories/applied-batches';
import { setBatchKey } from '@/db/repositories/batch-keys';
import { insertEarlierVersion } from '@/db/repositories/earlier-versions';
import {
  listStoredRecords,
  writeStoredRecords,
  type StoredRecord,
} from '@/db/repositories/sync-records';
import { filterPurgedIds } from '@/db/repositories/tombstones';
import { RECORD_KINDS, type RecordKind } from '@/domain/record';
import {
  createResidualTombstone,
  getOwnerIds,
  isSameState,
  mergeRecords,
  type SyncRecord,
} from '@/domain/sync-record';
import { retainEditedRecords } from './retain-edited-records';

/** Merges a batch into this device's records, and marks it as applied. */
export async function mergeBatch(
  transaction: Transaction,
  key: string,
  records: SyncRecord[],
): Promise<void> {
  await retainEditedRecords(transaction, records);
  // RECORD_KINDS lists owners first, so a restore in this batch is seen in time.
  for (const kind of RECORD_KINDS) {
    const group = records.filter(record => record.kind === kind);
    if (group.length > 0) await mergeKind(transaction, key, kind, group);
  }

  const purgedIds = await filterPurgedIds(
    transaction,
    records.flatMap(({ id, content }) =>
      content ? [id, ...getOwnerIds(content)] : [],
    ),
  );
  await insertAppliedBatch(transaction, {
    key,
    holdsPurgedContent: purgedIds.size > 0,
  });

  // A dropped record may have beaten a tombstone in an applied batch, this one
  // included. Other devices hold that tombstone, so the pull has to reread it.
  const droppedRecords = await dropDependentRecords(transaction);
  if (droppedRecords.length > 0) await clearAppliedBatches(transaction);
}

async function mergeKind(
  transaction: Transaction,
  key: string,
  kind: RecordKind,
  remoteRecords: SyncRecord[],
): Promise<void> {
  const purgedIds = await filterPurgedIds(
    transaction,
    remoteRecords.flatMap(({ content }) =>
      content ? getOwnerIds(content) : [],
    ),
  );
  const ids = remoteRecords.map(({ id }) => id);
  const localRecords = await listStoredRecords(transaction, kind, ids);
  const localById = new Map(localRecords.map(local => [local.id, local]));
  const changedRecords: StoredRecord[] = [];
  const identicalRecords: SyncRecord[] = [];

  for (const remote of remoteRecords) {
    const local = localById.get(remote.id);
    const incoming = hasPurgedOwner(remote, purgedIds)
      ? createResidualTombstone(remote)
      : remote;
    if (!incoming) continue;
    const merged = local ? mergeRecords(local, incoming) : incoming;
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
}

function hasPurgedOwner(
  { content }: SyncRecord,
  purgedIds: ReadonlySet<string>,
): boolean {
  return content !== null && getOwnerIds(content).some(id => purgedIds.has(id));
}

function getDeletionSeenAt(
  { clock }: Transaction,
  local: StoredRecord | undefined,
  { version }: SyncRecord,
): number | null {
  if (version.deletedAt === null) return null;
  const isSameDeletion = local?.version.deletionCount === version.deletionCount;
  return (isSameDeletion ? local.deletionSeenAt : null) ?? clock.getTime();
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
