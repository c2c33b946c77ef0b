import { v4 as createUuid } from 'uuid';
import type { Transaction } from '@/db/database';
import { hasUnsyncedOrLaterEdits } from '@/db/repositories/batch-keys';
import {
  listStoredRecords,
  writeStoredRecords,
} from '@/db/repositories/sync-records';
import { compareVersions, type SyncRecord } from '@/domain/sync-record';

/**
 * Moves a story to Recently deleted when `tombstone` would otherwise discard
 * edits that the deleting device cannot have seen.
 */
export async function retainEditedStory(
  transaction: Transaction,
  tombstone: SyncRecord,
): Promise<void> {
  const { id, version } = tombstone;
  const [local] = await listStoredRecords(transaction, 'story', [id]);
  if (local?.version.deletedAt !== null) return;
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
    'story',
    [retained],
    new Map([[id, local]]),
  );
}
