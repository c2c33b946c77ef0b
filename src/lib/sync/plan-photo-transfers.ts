import type { TransferablePhoto } from '@/db/repositories/photo-transfers';
import {
  getPhotoFileName,
  type PhotoSize,
  type PhotoStatus,
} from '@/domain/photo';
import { getPhotoKey } from './object-keys';

/** Thumbnails go first, so that the timeline fills in early. */
const TRANSFER_ORDER: PhotoSize[] = ['thumbnail', 'full'];

/** How long another device may take to upload a photo before it shows as missing. */
const UPLOAD_GRACE_PERIOD_MS = 7 * 24 * 60 * 60 * 1000;

export interface PhotoTransfer {
  photo: TransferablePhoto;
  size: PhotoSize;
  key: string;
}

/** Which photo files exist on each side. */
export interface PhotoInventory {
  cloudKeys: Set<string>;
  /** Relative to the documents directory. */
  localPaths: Set<string>;
}

export function planPhotoTransfers(
  photos: TransferablePhoto[],
  { cloudKeys, localPaths }: PhotoInventory,
): { downloads: PhotoTransfer[]; uploads: PhotoTransfer[] } {
  const downloads: PhotoTransfer[] = [];
  const uploads: PhotoTransfer[] = [];
  for (const size of TRANSFER_ORDER) {
    for (const photo of photos) {
      const key = getPhotoKey(photo, size);
      const isLocal = localPaths.has(getPhotoFileName(photo.id, size));
      if (isLocal === cloudKeys.has(key)) continue;
      (isLocal ? uploads : downloads).push({ photo, size, key });
    }
  }
  return { downloads, uploads };
}

export function computePhotoStatus(
  photo: TransferablePhoto,
  { cloudKeys, localPaths }: PhotoInventory,
  time: number,
): PhotoStatus {
  const absentSizes = TRANSFER_ORDER.filter(
    size => !localPaths.has(getPhotoFileName(photo.id, size)),
  );
  if (absentSizes.length === 0) return 'local';
  if (absentSizes.some(size => cloudKeys.has(getPhotoKey(photo, size)))) {
    return 'downloading';
  }
  const isUploadExpected =
    photo.status === 'downloading' &&
    time - (photo.receivedAt ?? time) < UPLOAD_GRACE_PERIOD_MS;
  return isUploadExpected ? 'downloading' : 'missing';
}
