import { keyBy } from 'es-toolkit';
import type { Connection, Transaction } from '@/db/database';
import { hasUnsyncedOrLaterEdits } from '@/db/repositories/batch-keys';
import {
  listStoredRecords,
  writeStoredRecords,
  type StoredRecord,
} from '@/db/repositories/sync-records';
import type { DeletedItemKind } from '@/domain/deleted-item';
import type { RecordVersion } from '@/domain/record';
import {
  compareVersions,
  mergeRecords,
  type SyncRecord,
} from '@/domain/sync-record';

const RETAINED_KINDS: DeletedItemKind[] = ['story', 'moment', 'person'];
const TIMESTAMP_DIGIT_COUNT = 16;

/** A remote deletion that beats a local record whose edits the deleting device cannot have seen. */
interface DeletionConflict {
  local: StoredRecord;
  deletion: SyncRecord;
}

/** Moves a record to Recently deleted when its tombstone in `remoteRecords` would discard edits. */
export async function retainEditedRecords(
  transaction: Transaction,
  remoteRecords: SyncRecord[],
): Promise<void> {
  const tombstones = remoteRecords.filter(({ content }) => !content);
  for (const conflict of await listConflicts(transaction, tombstones)) {
    await retainRecord(transaction, conflict);
  }
}

/** Whether `remoteRecords` would delete an edited record without purging it. */
export async function hasConflictingDeletion(
  connection: Connection,
  remoteRecords: SyncRecord[],
): Promise<boolean> {
  const deletions = remoteRecords.filter(
    ({ content, version }) => content && version.deletedAt !== null,
  );
  return (await listConflicts(connection, deletions)).length > 0;
}

async function listConflicts(
  connection: Connection,
  deletions: SyncRecord[],
): Promise<DeletionConflict[]> {
  const deletionsById = keyBy(deletions, ({ id }) => id);
  const conflicts: DeletionConflict[] = [];
  for (const kind of RETAINED_KINDS) {
    const ids = deletions
      .filter(deletion => deletion.kind === kind)
      .map(({ id }) => id);
    if (ids.length === 0) continue;
    for (const local of await listStoredRecords(connection, kind, ids)) {
      const deletion = deletionsById[local.id];
      if (deletion && (await isConflict(connection, local, deletion))) {
        conflicts.push({ local, deletion });
      }
    }
  }
  return conflicts;
}

async function isConflict(
  connection: Connection,
  local: StoredRecord,
  deletion: SyncRecord,
): Promise<boolean> {
  if (local.version.deletedAt !== null) return false;
  if (compareVersions(local, deletion) > 0) return false;
  const { id, version } = deletion;
  return hasUnsyncedOrLaterEdits(connection, id, version.updatedAt);
}

async function retainRecord(
  transaction: Transaction,
  { local, deletion }: DeletionConflict,
): Promise<void> {
  // The higher count beats the tombstone. A restore has the same count and a
  // later updatedAt, so a record that someone restored is not deleted again.
  const version = {
    ...deletion.version,
    revisionId: deriveRevisionId(local.version),
    deletionCount: deletion.version.deletionCount + 1,
  };
  const retained = {
    ...mergeRecords({ ...local, version }, deletion),
    batchKey: null,
    deletionSeenAt: transaction.clock.getTime(),
  };
  await writeStoredRecords(
    transaction,
    local.kind,
    [retained],
    new Map([[local.id, local]]),
  );
}

/** Devices that retain the same edit derive the same id, and a later edit derives a greater one. */
function deriveRevisionId({ updatedAt, revisionId }: RecordVersion): string {
  const timestamp = String(updatedAt).padStart(TIMESTAMP_DIGIT_COUNT, '0');
  return `${timestamp}-${revisionId}`;
}
