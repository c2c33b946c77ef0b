import { chunk } from 'es-toolkit';
import {
  countDownloadingPhotos,
  listTransferablePhotos,
  setPhotoStatus,
  type TransferablePhoto,
} from '@/db/repositories/photo-transfers';
import { listPurgedIds } from '@/db/repositories/tombstones';
import { getPhotoFileName, type PhotoStatus } from '@/domain/photo';
import { getPhotoDirectory, getPhotoPath } from '../photos/photo-files';
import { CloudError } from './cloud-error';
import { isPurgedPhotoKey, PHOTO_PREFIX } from './object-keys';
import {
  computePhotoStatus,
  planPhotoTransfers,
  type PhotoInventory,
  type PhotoTransfer,
} from './plan-photo-transfers';
import { runConcurrently } from './run-concurrently';
import type { SyncContext } from './sync-session';

/** Statuses are saved after each group, because every save refreshes the screens. */
const TRANSFERS_PER_GROUP = 24;
const PHOTO_STATUSES: PhotoStatus[] = ['local', 'downloading', 'missing'];

/** Deletes the cloud's purged photos, then copies each file that only one side has. */
export async function transferPhotos(context: SyncContext): Promise<void> {
  const { database, session } = context;
  if (session.arePhotosVerified()) return;
  const photos = await database.read(listTransferablePhotos);
  const inventory = await readInventory(context);
  await deletePurgedPhotos(context, inventory.cloudKeys);
  await saveStatuses(context, photos, inventory);

  const { downloads, uploads } = planPhotoTransfers(photos, inventory);
  // Downloads go first, so that a full cloud does not hold them up.
  await runTransfers(context, 'photoDownload', downloads, inventory);
  await runTransfers(context, 'photoUpload', uploads, inventory);

  const downloadingCount = await database.read(countDownloadingPhotos);
  session.setPhotosVerified(downloadingCount === 0 && !context.shouldYield());
}

async function readInventory({
  fileSystem,
  session,
}: SyncContext): Promise<PhotoInventory> {
  const cloudKeys = await session.listKeys(PHOTO_PREFIX);
  const directory = getPhotoDirectory(fileSystem);
  await fileSystem.createDirectory(directory);
  const files = await fileSystem.listDirectory(directory);
  const paths = files.map(({ name }) => name);
  return { cloudKeys, localPaths: new Set(paths) };
}

export async function deletePurgedPhotos(
  { database, session }: SyncContext,
  cloudKeys: ReadonlySet<string>,
): Promise<void> {
  const purgedIds = new Set(await database.read(listPurgedIds));
  const keys = [...cloudKeys].filter(key => isPurgedPhotoKey(key, purgedIds));
  await runConcurrently(keys, key => session.deleteObject(key));
}

async function runTransfers(
  context: SyncContext,
  step: 'photoDownload' | 'photoUpload',
  transfers: PhotoTransfer[],
  inventory: PhotoInventory,
): Promise<void> {
  let completedCount = 0;
  for (const group of chunk(transfers, TRANSFERS_PER_GROUP)) {
    if (context.shouldYield()) return;
    await runConcurrently(group, async transfer => {
      context.onProgress({
        step,
        completedCount,
        totalCount: transfers.length,
      });
      if (step === 'photoUpload') await uploadPhoto(context, transfer);
      else await downloadPhoto(context, transfer, inventory);
      completedCount++;
    });
    const photos = group.map(({ photo }) => photo);
    await saveStatuses(context, photos, inventory);
  }
}

async function uploadPhoto(
  { fileSystem, session }: SyncContext,
  { photo, size, key }: PhotoTransfer,
): Promise<void> {
  const path = getPhotoPath(fileSystem, photo.id, size);
  // A purge may have deleted the file since the transfers were planned.
  if (!(await fileSystem.getFileInfo(path))) return;
  await session.writeObject(key, await fileSystem.readBytes(path));
}

async function downloadPhoto(
  { fileSystem, session, onPhotoDownloaded }: SyncContext,
  { photo, size, key }: PhotoTransfer,
  inventory: PhotoInventory,
): Promise<void> {
  const bytes = await session.readObject(key, validateJpeg);
  if (!bytes) {
    inventory.cloudKeys.delete(key);
    return;
  }
  // Moved into place whole, so that a crash leaves no truncated photo.
  const temporaryPath = `${fileSystem.cacheDirectory}/${photo.id}.${size}.download`;
  await fileSystem.writeBytes(temporaryPath, bytes);
  await fileSystem.moveFile(
    temporaryPath,
    getPhotoPath(fileSystem, photo.id, size),
  );
  inventory.localPaths.add(getPhotoFileName(photo.id, size));
  onPhotoDownloaded?.(photo.id, size);
}

function validateJpeg(bytes: Uint8Array): Uint8Array {
  if (bytes[0] === 0xff && bytes[1] === 0xd8) return bytes;
  throw new CloudError('unreadable', 'photo lacks the JPEG start marker FF D8');
}

/** Updates `status` in the database and in `photos`, wherever it has changed. */
async function saveStatuses(
  { clock, database }: SyncContext,
  photos: TransferablePhoto[],
  inventory: PhotoInventory,
): Promise<void> {
  const changedPhotos: TransferablePhoto[] = [];
  for (const photo of photos) {
    const status = computePhotoStatus(photo, inventory, clock.getTime());
    if (status === photo.status) continue;
    photo.status = status;
    changedPhotos.push(photo);
  }
  if (changedPhotos.length === 0) return;

  await database.write(async transaction => {
    for (const status of PHOTO_STATUSES) {
      const ids = changedPhotos
        .filter(photo => photo.status === status)
        .map(({ id }) => id);
      await setPhotoStatus(transaction, ids, status);
    }
  });
}
