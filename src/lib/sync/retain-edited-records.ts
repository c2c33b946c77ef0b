import { keyBy } from 'es-toolkit';
import { v4 as createUuid } from 'uuid';
import type { Transaction } from '@/db/database';
import { hasUnsyncedOrLaterEdits } from '@/db/repositories/batch-keys';
import {
  listStoredRecords,
  writeStoredRecords,
  type StoredRecord,
} from '@/db/repositories/sync-records';
import type { DeletedItemKind } from '@/domain/deleted-item';
import { compareVersions, type SyncRecord } from '@/domain/sync-record';

const RETAINED_KINDS: DeletedItemKind[] = ['story', 'moment', 'person'];

/**
 * Moves a record to Recently deleted when its tombstone in `remoteRecords` would
 * otherwise discard edits that the deleting device cannot have seen.
 */
export async function retainEditedRecords(
  transaction: Transaction,
  remoteRecords: SyncRecord[],
): Promise<void> {
  const tombstones = remoteRecords.filter(({ content }) => !content);
  const tombstonesById = keyBy(tombstones, ({ id }) => id);
  for (const kind of RETAINED_KINDS) {
    const ids = tombstones
      .filter(tombstone => tombstone.kind === kind)
      .map(({ id }) => id);
    if (ids.length === 0) continue;
    for (const local of await listStoredRecords(transaction, kind, ids)) {
      const tombstone = tombstonesById[local.id];
      if (tombstone) await retainIfEdited(transaction, local, tombstone);
    }
  }
}

async function retainIfEdited(
  transaction: Transaction,
  local: StoredRecord,
  tombstone: SyncRecord,
): Promise<void> {
  const { kind, id, version } = tombstone;
  if (local.version.deletedAt !== null) return;
  if (compareVersions(local, tombstone) > 0) return;
  if (!(await hasUnsyncedOrLaterEdits(transaction, id, version.updatedAt)))
    return;

  const retained = {
    ...local,
    version: {
      ...version,
      revisionId: createUuid(),
      // Counts as a restore and a deletion, so it beats the tombstone on every device.
      deletionCount: version.deletionCount + 2,
    },
    batchKey: null,
    deletionSeenAt: transaction.clock.getTime(),
  };
  await writeStoredRecords(
    transaction,
    kind,
    [retained],
    new Map([[id, local]]),
  );
}
