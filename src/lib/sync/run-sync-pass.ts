import { addMissingChecksums } from '@/db/repositories/row-checksums';
import { purgeExpiredRecords } from '../recently-deleted/purge';
import { resolveFamilyConflicts } from '../family/resolve-conflicts';
import { CloudError, hasReason } from './cloud-error';
import {
  beginCompaction,
  deleteObsoleteBatches,
  isCompactionDue,
} from './compaction';
import { ATTACHMENT_PREFIX } from './object-keys';
import { pullBatches } from './pull-batches';
import { pushRecords } from './push-records';
import type { SyncContext } from './sync-session';
import {
  deletePurgedAttachments,
  transferAttachments,
} from './transfer-attachments';
import { verifyBatches } from './verify-batches';

export interface SyncResult {
  /** Objects that the store has accepted, but not yet sent to the cloud. */
  queuedObjectCount: number;
  /** Damaged objects in the cloud, and damaged rows of which it has no good copy. */
  unreadableObjectCount: number;
}

/** Brings this device and the cloud up to date. It is safe to interrupt at any point. */
export async function runSyncPass(context: SyncContext): Promise<SyncResult> {
  const { database, session } = context;
  await database.write(addMissingChecksums);
  await pullBatches(context);
  await database.write(resolveFamilyConflicts);
  await purgeExpiredRecords(context);
  const isRepairDue =
    context.shouldVerify && (await verifyBatches(context)).hasDamagedBatch;
  if (isRepairDue || (await database.read(isCompactionDue))) {
    await database.write(beginCompaction);
  }
  const invalidRowCount = await pushRecordsOrFreeSpace(context);
  await deleteObsoleteBatches(context);
  await transferAttachments(context);

  const { keys, isStorageFull } = await session.store.getUploadQueue();
  if (isStorageFull) {
    throw new CloudError(
      'storageFull',
      `${keys.length} uploads exceed the quota`,
    );
  }
  return {
    queuedObjectCount: keys.length,
    unreadableObjectCount:
      session.unreadableKeys.size +
      session.partlyReadKeys.size +
      invalidRowCount,
  };
}

/** Without this, a cloud too full for a batch would never lose its purged photos. */
async function pushRecordsOrFreeSpace(context: SyncContext): Promise<number> {
  try {
    return await pushRecords(context);
  } catch (error) {
    if (hasReason(error, 'storageFull')) {
      const attachmentKeys = await context.session.listKeys(ATTACHMENT_PREFIX);
      await deletePurgedAttachments(context, attachmentKeys);
    }
    throw error;
  }
}
