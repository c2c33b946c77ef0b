import { v4 as createUuid } from 'uuid';
import type { Photo, PhotoSize } from '@/domain/photo';

export const BATCH_PREFIX = 'batches/';
export const PHOTO_PREFIX = 'photos/';

export function createBatchKey(): string {
  return `${BATCH_PREFIX}${createUuid()}`;
}

/** The key names every owner, so that the purge of any of them identifies the object. */
export function getPhotoKey(
  photo: Pick<Photo, 'id' | 'storyId' | 'ownerId'>,
  size: PhotoSize,
): string {
  return `${PHOTO_PREFIX}${photo.storyId}/${photo.ownerId}/${photo.id}/${size}`;
}

export function parsePhotoKey(key: string): Pick<Photo, 'id' | 'ownerId'> {
  const [, , ownerId = '', id = ''] = key.split('/');
  return { id, ownerId };
}

export function isPurgedPhotoKey(
  key: string,
  purgedIds: ReadonlySet<string>,
): boolean {
  return key.split('/').some(segment => purgedIds.has(segment));
}

/** An object under this key asks a device with an intact file to replace the object `photoKey`. */
export function getRepairRequestKey(photoKey: string): string {
  return `${photoKey}-damaged`;
}
