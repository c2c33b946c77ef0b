import { range } from 'es-toolkit';
import { getErrorCode, UserFacingError } from '@/domain/errors';
import { PHOTO_DOWNLOADING_MESSAGE } from '@/domain/share-queue';
import { PHOTO_NOT_LOCAL_CODE } from '@/services/share-inbox';
import type { AppServices } from '../app-services';
import { throwIfCancelled, type TaskOptions } from '../cancellation';
import { createWorkDirectory } from '../files/export-files';
import { writeThumbnail } from '../photos/import-photo';
import { isUnusableFileError, rethrowImageError } from '../photos/photo-errors';
import { readPhotoMetadata } from '../photos/read-photo-metadata';
import {
  planShare,
  type PlanServices,
  type SharedFile,
  type SharePlan,
} from './plan-share';
import { getQueuedPhotoPath, type QueuedShare } from './share-queue';

type ReceiveServices = PlanServices &
  Pick<AppServices, 'imageProcessor' | 'shareInbox'>;

export interface ShareSource {
  /** From `ShareInbox.takeSharedPhotoIds`, or the paths of the files of `queuedShare`. */
  photoIds: string[];
  queuedShare?: QueuedShare;
}

export interface ReceivedFile extends SharedFile {
  thumbnailPath: string;
}

export interface ReceivedPhotos extends SharePlan<ReceivedFile> {
  /** Holds the files. The caller deletes it. */
  directory: string;
}

export class PhotoDownloadingError extends UserFacingError {
  constructor(photoId: string) {
    super(`photoId ${photoId} is not local`, PHOTO_DOWNLOADING_MESSAGE);
  }
}

export function toShareSource(queuedShare: QueuedShare): ShareSource {
  const photoIds = range(queuedShare.photoCount).map(index =>
    getQueuedPhotoPath(queuedShare, index),
  );
  return { photoIds, queuedShare };
}

/** Copies shared photos into the cache, and plans the moments that the share screen shows. */
export async function receivePhotos(
  services: ReceiveServices,
  { storyId, photoIds, queuedShare }: ShareSource & { storyId: string },
  { signal, onProgress }: TaskOptions,
): Promise<ReceivedPhotos> {
  const { clock, fileSystem, shareInbox } = services;
  const directory = await createWorkDirectory(fileSystem);
  const files: ReceivedFile[] = [];
  const fileErrors: unknown[] = [];
  try {
    for (const [index, photoId] of photoIds.entries()) {
      try {
        const path = `${directory}/${index}`;
        if (queuedShare) await fileSystem.copyFile(photoId, path);
        else await shareInbox.copySharedPhoto(photoId, path);
        const fileName = queuedShare
          ? (queuedShare.fileNames[index] ?? '')
          : await shareInbox.readFileName(photoId);
        const thumbnailPath = await createThumbnail(services, path);
        files.push({ path, fileName, thumbnailPath });
      } catch (error) {
        if (getErrorCode(error) === PHOTO_NOT_LOCAL_CODE)
          throw new PhotoDownloadingError(photoId);
        if (!isUnusableFileError(error)) throw error;
        fileErrors.push(error);
      }
      throwIfCancelled(signal);
      onProgress((index + 1) / photoIds.length);
    }
    if (files.length === 0) throw fileErrors[0];
    const sharedAt = queuedShare?.sharedAt ?? clock.getTime();
    const plan = await planShare(services, { storyId, sharedAt, files });
    return { ...plan, unusableCount: fileErrors.length, directory };
  } catch (error) {
    await fileSystem.deletePath(directory);
    throw error;
  }
}

async function createThumbnail(
  services: ReceiveServices,
  path: string,
): Promise<string> {
  const thumbnailPath = `${path}.jpg`;
  // Refuses an oversized file before it is decoded.
  await readPhotoMetadata(services, path);
  await writeThumbnail(services.imageProcessor, path, thumbnailPath).catch(
    (error: unknown) => rethrowImageError(error, path),
  );
  return thumbnailPath;
}
