import { chunk } from 'es-toolkit';
import {
  countDownloadingPhotos,
  listTransferablePhotos,
  setPhotoStatus,
  type TransferablePhoto,
} from '@/db/repositories/photo-transfers';
import { filterStoredPhotoIds } from '@/db/repositories/photos';
import { listPurgedIds } from '@/db/repositories/tombstones';
import type { PhotoStatus } from '@/domain/photo';
import { downloadPhotoFile, uploadPhotoFile } from './copy-photo-file';
import { isPurgedPhotoKey, parsePhotoKey } from './object-keys';
import {
  applyCloudOwners,
  computePhotoStatus,
  listPhotoTransfers,
  needsDownload,
  needsUpload,
  type PhotoInventory,
  type PhotoTransfer,
} from './plan-photo-transfers';
import { listCloudKeys, readPhotoInventory } from './read-photo-inventory';
import { runConcurrently } from './run-concurrently';
import type { SyncContext } from './sync-session';

/** Statuses are saved after each group, because every save refreshes the screens. */
const TRANSFERS_PER_GROUP = 24;
const PHOTO_STATUSES: PhotoStatus[] = ['local', 'downloading', 'missing'];

/** Deletes the cloud's purged photos, then copies each file that only one side has intact. */
export async function transferPhotos(context: SyncContext): Promise<void> {
  const { database, session } = context;
  if (!context.shouldVerify && (await session.arePhotosVerified())) return;
  const storedPhotos = await database.read(listTransferablePhotos);
  const cloudKeys = await listCloudKeys(context);
  const photos = applyCloudOwners(storedPhotos, cloudKeys);
  const files = listPhotoTransfers(photos);
  const inventory = await readPhotoInventory(context, files, cloudKeys);
  await deletePurgedPhotos(context, cloudKeys);
  await saveStatuses(context, photos, inventory);

  // Downloads go first, so that a full cloud does not hold them up.
  const downloads = files.filter(file => needsDownload(file, inventory));
  await runTransfers(context, 'photoDownload', downloads, inventory);
  const uploads = files.filter(file => needsUpload(file, inventory));
  await runTransfers(context, 'photoUpload', uploads, inventory);

  const downloadingCount = await database.read(countDownloadingPhotos);
  session.setPhotosVerified(downloadingCount === 0 && !context.shouldYield());
}

export async function deletePurgedPhotos(
  { database, session }: SyncContext,
  cloudKeys: ReadonlySet<string>,
): Promise<void> {
  const purgedIds = new Set(await database.read(listPurgedIds));
  const keys = [...cloudKeys].filter(key => isPurgedPhotoKey(key, purgedIds));
  const getPhotoId = (key: string): string => parsePhotoKey(key).id;
  // A photo that has changed owner outlives the owner in its key.
  const storedIds = await database.read(connection =>
    filterStoredPhotoIds(connection, keys.map(getPhotoId)),
  );
  await runConcurrently(
    keys.filter(key => !storedIds.includes(getPhotoId(key))),
    key => session.deleteObject(key),
  );
}

async function runTransfers(
  context: SyncContext,
  step: 'photoDownload' | 'photoUpload',
  transfers: PhotoTransfer[],
  inventory: PhotoInventory,
): Promise<void> {
  const copyFile = step === 'photoUpload' ? uploadPhotoFile : downloadPhotoFile;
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
    const photos = group.map(({ photo }) => photo);
    await saveStatuses(context, photos, inventory);
  }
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
