import { keyBy } from 'es-toolkit';
import type { TransferablePhoto } from '@/db/repositories/photo-transfers';
import {
  getPhotoFileName,
  type PhotoSize,
  type PhotoStatus,
} from '@/domain/photo';
import { getPhotoKey, getRepairRequestKey, parsePhotoKey } from './object-keys';

/** Thumbnails go first, so that the timeline fills in early. */
const TRANSFER_ORDER: PhotoSize[] = ['thumbnail', 'full'];

/** How long another device may take to upload a photo before it shows as missing. */
const UPLOAD_GRACE_PERIOD_MS = 7 * 24 * 60 * 60 * 1000;

/** One file of a photo. */
export interface PhotoTransfer {
  photo: TransferablePhoto;
  size: PhotoSize;
  key: string;
  fileName: string;
}

/** Which photo files exist on each side. Those known to be damaged are left out. */
export interface PhotoInventory {
  cloudKeys: Set<string>;
  localFileNames: Set<string>;
}

/** Gives each photo the `ownerId` in its cloud keys, so that a change of owner moves no object. */
export function applyCloudOwners(
  photos: TransferablePhoto[],
  cloudKeys: ReadonlySet<string>,
): TransferablePhoto[] {
  const cloudPhotosById = keyBy(
    [...cloudKeys].map(parsePhotoKey),
    ({ id }) => id,
  );
  return photos.map(photo => ({ ...photo, ...cloudPhotosById[photo.id] }));
}

export function listPhotoTransfers(
  photos: TransferablePhoto[],
): PhotoTransfer[] {
  return TRANSFER_ORDER.flatMap(size =>
    photos.map(photo => ({
      photo,
      size,
      key: getPhotoKey(photo, size),
      fileName: getPhotoFileName(photo.id, size),
    })),
  );
}

export function needsDownload(
  { key, fileName }: PhotoTransfer,
  { cloudKeys, localFileNames }: PhotoInventory,
): boolean {
  return !localFileNames.has(fileName) && cloudKeys.has(key);
}

export function needsUpload(
  { key, fileName }: PhotoTransfer,
  { cloudKeys, localFileNames }: PhotoInventory,
): boolean {
  return (
    localFileNames.has(fileName) &&
    (!cloudKeys.has(key) || cloudKeys.has(getRepairRequestKey(key)))
  );
}

export function computePhotoStatus(
  photo: TransferablePhoto,
  { cloudKeys, localFileNames }: PhotoInventory,
  time: number,
): PhotoStatus {
  const absentFiles = listPhotoTransfers([photo]).filter(
    ({ fileName }) => !localFileNames.has(fileName),
  );
  if (absentFiles.length === 0) return 'local';
  if (absentFiles.some(({ key }) => cloudKeys.has(key))) return 'downloading';
  const isUploadExpected =
    photo.status === 'downloading' &&
    time - (photo.receivedAt ?? time) < UPLOAD_GRACE_PERIOD_MS;
  return isUploadExpected ? 'downloading' : 'missing';
}
