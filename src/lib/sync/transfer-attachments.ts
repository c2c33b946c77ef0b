import { chunk } from 'es-toolkit';
import {
  countDownloadingAttachments,
  filterStoredAttachmentIds,
  listAttachments,
  setAttachmentStatus,
  type Attachment,
} from '@/db/repositories/attachments';
import { listPurgedIds } from '@/db/repositories/tombstones';
import type { AttachmentStatus } from '@/domain/attachment';
import { downloadFile, uploadFile } from './copy-attachment-file';
import { isPurgedAttachmentKey, parseAttachmentKey } from './object-keys';
import {
  applyCloudOwners,
  computeAttachmentStatus,
  listFileTransfers,
  needsDownload,
  needsUpload,
  type FileInventory,
  type FileTransfer,
} from './plan-file-transfers';
import { listCloudKeys, readFileInventory } from './read-file-inventory';
import { runConcurrently } from './run-concurrently';
import type { SyncContext } from './sync-session';

/** Statuses are saved after each group, because every save refreshes the screens. */
const TRANSFERS_PER_GROUP = 24;
const STATUSES: AttachmentStatus[] = ['local', 'downloading', 'missing'];

/** Copies each file that only one side has intact. */
export async function transferAttachments(context: SyncContext): Promise<void> {
  const { database, session } = context;
  if (!context.shouldVerify && (await session.areAttachmentsVerified())) return;
  // Downloads go first, so that a full cloud does not hold them up.
  const { files, inventory } = await downloadAttachments(context);
  const uploads = files.filter(
    file =>
      needsUpload(file, inventory) &&
      !session.hasProtectedOwner([
        file.attachment.storyId,
        file.attachment.ownerId,
      ]),
  );
  await runTransfers(context, 'photoUpload', uploads, inventory);

  const downloadingCount = await database.read(countDownloadingAttachments);
  session.setAttachmentsVerified(
    downloadingCount === 0 && !context.shouldYield(),
  );
}

/** Deletes the cloud's purged attachments, then downloads each file that this device lacks. */
export async function downloadAttachments(
  context: SyncContext,
): Promise<{ files: FileTransfer[]; inventory: FileInventory }> {
  const storedAttachments = await context.database.read(listAttachments);
  const cloudKeys = await listCloudKeys(context);
  const attachments = applyCloudOwners(storedAttachments, cloudKeys);
  const files = listFileTransfers(attachments);
  const inventory = await readFileInventory(context, files, cloudKeys);
  await deletePurgedAttachments(context, cloudKeys);
  await saveStatuses(context, attachments, inventory);
  const downloads = files.filter(file => needsDownload(file, inventory));
  await runTransfers(context, 'photoDownload', downloads, inventory);
  return { files, inventory };
}

export async function deletePurgedAttachments(
  { database, session }: SyncContext,
  cloudKeys: ReadonlySet<string>,
): Promise<void> {
  const purgedIds = new Set(await database.read(listPurgedIds));
  const keys = [...cloudKeys].filter(key =>
    isPurgedAttachmentKey(key, purgedIds),
  );
  const getId = (key: string): string => parseAttachmentKey(key).id;
  // An attachment that has changed owner outlives the owner in its key.
  const storedIds = await database.read(connection =>
    filterStoredAttachmentIds(connection, keys.map(getId)),
  );
  await runConcurrently(
    keys.filter(key => !storedIds.includes(getId(key))),
    key => session.deleteObject(key),
  );
}

async function runTransfers(
  context: SyncContext,
  step: 'photoDownload' | 'photoUpload',
  transfers: FileTransfer[],
  inventory: FileInventory,
): Promise<void> {
  const copyFile = step === 'photoUpload' ? uploadFile : downloadFile;
  let completedCount = 0;
  for (const group of chunk(transfers, TRANSFERS_PER_GROUP)) {
    if (context.shouldYield()) return;
    await runConcurrently(group, async transfer => {
      context.onProgress({
        step,
        completedCount,
        totalCount: transfers.length,
      });
      await copyFile(context, transfer, inventory);
      completedCount++;
    });
    const attachments = group.map(({ attachment }) => attachment);
    await saveStatuses(context, attachments, inventory);
  }
}

/** Updates `status` in the database and in `attachments`, wherever it has changed. */
async function saveStatuses(
  { clock, database }: SyncContext,
  attachments: Attachment[],
  inventory: FileInventory,
): Promise<void> {
  const changedAttachments: Attachment[] = [];
  for (const attachment of attachments) {
    const status = computeAttachmentStatus(
      attachment,
      inventory,
      clock.getTime(),
    );
    if (status === attachment.status) continue;
    attachment.status = status;
    changedAttachments.push(attachment);
  }
  if (changedAttachments.length === 0) return;

  await database.write(async transaction => {
    for (const status of STATUSES) {
      const ids = changedAttachments
        .filter(attachment => attachment.status === status)
        .map(({ id }) => id);
      await setAttachmentStatus(transaction, ids, status);
    }
  });
}
