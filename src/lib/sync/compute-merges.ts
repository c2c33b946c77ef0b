import { isEqual, isSubset, keyBy } from 'es-toolkit';
import { isOneOf } from '@/db/conditions';
import type { Connection } from '@/db/database';
import { listDependentRows } from '@/db/repositories/record-rows';
import {
  listStoredRecords,
  type StoredRecord,
} from '@/db/repositories/sync-records';
import { filterPurgedIds } from '@/db/repositories/tombstones';
import { listUnsavedEdits } from '@/db/repositories/unsaved-edits';
import type { RecordKind } from '@/domain/record';
import { mergeRecords } from '@/domain/sync/merge-records';
import { adoptUnseenEdits } from '@/domain/sync/purge-record';
import {
  groupByOwnerId,
  listOwnerIds,
  toTombstone,
  type ContentRecord,
  type SyncRecord,
} from '@/domain/sync/sync-record';

/** One record of a batch, this device's state of it, and the state that the device will have. */
export interface Merge {
  remote: SyncRecord;
  local: StoredRecord | undefined;
  result: SyncRecord;
}

/** Merges the records of `kind` in `batch`. A damaged row counts as absent, so the batch repairs it. */
export async function computeMerges(
  connection: Connection,
  batch: SyncRecord[],
  kind: RecordKind,
): Promise<Merge[]> {
  const remoteRecords = batch.filter(record => record.kind === kind);
  const purgedOwnerIds = await filterPurgedIds(
    connection,
    remoteRecords.flatMap(listOwnerIds),
  );
  const storedById = keyBy(
    await listStoredRecords(connection, remoteRecords),
    ({ record }) => record.id,
  );
  const merges = remoteRecords.map(remote => {
    const local = storedById[remote.id];
    const incoming = listOwnerIds(remote).some(id => purgedOwnerIds.has(id))
      ? toTombstone(remote)
      : remote;
    const result = local ? mergeRecords(local.record, incoming) : incoming;
    return { remote, local, result };
  });
  return retainEditedOwners(connection, merges, batch);
}

/** Keeps a purged record when something that belongs to it has an edit that the purge had not seen. */
async function retainEditedOwners(
  connection: Connection,
  merges: Merge[],
  batch: SyncRecord[],
): Promise<Merge[]> {
  const purgedIds = merges
    .filter(({ local, result }) => local?.record.content && !result.content)
    .map(({ result }) => result.id);
  if (purgedIds.length === 0) return merges;
  const editIdsByOwnerId = await listDependentEditIds(
    connection,
    purgedIds,
    batch,
  );

  return merges.map(merge => {
    const { local, result } = merge;
    if (!local?.record.content || result.content) return merge;
    const editIds = editIdsByOwnerId.get(result.id) ?? [];
    const owner = adoptUnseenEdits(local.record, editIds, result);
    return { ...merge, result: mergeRecords(owner, result) };
  });
}

/** A draft or an unfinished recording counts as an edit that no other device has seen. */
async function listDependentEditIds(
  connection: Connection,
  ownerIds: string[],
  batch: SyncRecord[],
): Promise<Map<string, string[]>> {
  const rows = await listDependentRows(connection, column =>
    isOneOf(column, ownerIds),
  );
  const batchById = keyBy(batch, ({ id }) => id);
  const dependentsByOwnerId = groupByOwnerId(
    rows
      .map(({ record }) => record)
      .filter(record => !hasChangedOwner(record, batchById[record.id])),
  );
  const unsavedEdits = await listUnsavedEdits(connection);
  return new Map(
    ownerIds.map(ownerId => {
      const dependents = dependentsByOwnerId.get(ownerId) ?? [];
      const editIds = dependents.flatMap(
        ({ version }) => version.history.editIds,
      );
      const unsavedEditIds = unsavedEdits
        .filter(({ ownerIds: ids }) => ids.includes(ownerId))
        .map(({ editId }) => editId);
      return [ownerId, [...editIds, ...unsavedEditIds]];
    }),
  );
}

/** Whether `remote` includes every edit of `local` under another owner, as after a merge of two people. */
function hasChangedOwner(
  local: ContentRecord,
  remote: SyncRecord | undefined,
): boolean {
  if (!remote?.content) return false;
  return (
    !isEqual(listOwnerIds(local), listOwnerIds(remote)) &&
    isSubset(remote.version.history.editIds, local.version.history.editIds)
  );
}
