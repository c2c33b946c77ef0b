import { getErrorCode, UserFacingError } from '@/domain/errors';
import { PHOTO_SIZES } from '@/domain/photo';
import { PHOTO_DOWNLOADING_MESSAGE } from '@/domain/share-queue';
import { PHOTO_NOT_LOCAL_CODE } from '@/services/share-inbox';
import type { AppServices } from '../app-services';
import { throwIfCancelled, type TaskOptions } from '../cancellation';
import { createWorkDirectory } from '../files/export-files';
import { NotAnImageError } from '../photos/photo-errors';
import { readPhotoMetadata } from '../photos/read-photo-metadata';
import { planShare, type PlanServices, type SharePlan } from './plan-share';
import { isUnusableFileError } from './unusable-file';

type ReceiveServices = PlanServices &
  Pick<AppServices, 'imageProcessor' | 'shareInbox'>;

export interface ReceivedFile {
  path: string;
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

/** Copies shared photos into the cache, and plans the moments that the share screen shows. */
export async function receivePhotos(
  services: ReceiveServices,
  { storyId, photoIds }: { storyId: string; photoIds: string[] },
  { signal, onProgress }: TaskOptions,
): Promise<ReceivedPhotos> {
  const { clock, fileSystem } = services;
  const directory = await createWorkDirectory(fileSystem);
  const files: ReceivedFile[] = [];
  const fileErrors: unknown[] = [];
  try {
    for (const [index, photoId] of photoIds.entries()) {
      try {
        files.push(
          await receivePhoto(services, photoId, `${directory}/${index}`),
        );
      } catch (error) {
        if (!isUnusableFileError(error)) throw error;
        fileErrors.push(error);
      }
      throwIfCancelled(signal);
      onProgress((index + 1) / photoIds.length);
    }
    if (files.length === 0) throw fileErrors[0];
    const sharedAt = clock.getTime();
    const plan = await planShare(services, { storyId, sharedAt, files });
    return { ...plan, unusableCount: fileErrors.length, directory };
  } catch (error) {
    await fileSystem.deletePath(directory);
    throw error;
  }
}

async function receivePhoto(
  services: ReceiveServices,
  photoId: string,
  path: string,
): Promise<ReceivedFile> {
  const thumbnailPath = `${path}.jpg`;
  try {
    await services.shareInbox.copySharedPhoto(photoId, path);
    // Refuses an oversized file before it is decoded.
    await readPhotoMetadata(services, path);
    await services.imageProcessor.resizeImage({
      sourcePath: path,
      outputPath: thumbnailPath,
      maxEdge: PHOTO_SIZES.thumbnail,
      quality: 0.8,
    });
    return { path, thumbnailPath };
  } catch (error) {
    const code = getErrorCode(error);
    if (code === PHOTO_NOT_LOCAL_CODE) throw new PhotoDownloadingError(photoId);
    throw code === 'EDECODE' ? new NotAnImageError(path) : error;
  }
}
