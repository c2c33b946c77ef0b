import { getLocalDate } from '@/domain/dates';
import { getErrorCode, UserFacingError } from '@/domain/errors';
import { getPhotoDate, PHOTO_SIZES } from '@/domain/photo';
import {
  getDefaultTitle,
  PHOTO_DOWNLOADING_MESSAGE,
} from '@/domain/share-queue';
import { PHOTO_NOT_LOCAL_CODE } from '@/services/share-inbox';
import type { AppServices } from '../app-services';
import { throwIfCancelled, type TaskOptions } from '../cancellation';
import { createWorkDirectory } from '../files/export-files';
import { NotAnImageError } from '../photos/photo-errors';
import { readPhotoMetadata } from '../photos/read-photo-metadata';
import { isUnusableFileError } from './unusable-file';

type ReceiveServices = Pick<
  AppServices,
  'clock' | 'fileSystem' | 'imageProcessor' | 'shareInbox'
>;

export interface ReceivedPhotos {
  /** Holds the files. The caller deletes it. */
  directory: string;
  photos: { path: string; thumbnailPath: string; date: string | null }[];
  /** Files that are not pictures, or are too large. */
  skippedFileCount: number;
  defaultTitle: string;
}

export class PhotoDownloadingError extends UserFacingError {
  constructor(photoId: string) {
    super(`photoId ${photoId} is not local`, PHOTO_DOWNLOADING_MESSAGE);
  }
}

/** Copies shared photos into the cache, with what the share screen shows of them. */
export async function receivePhotos(
  services: ReceiveServices,
  photoIds: string[],
  { signal, onProgress }: TaskOptions,
): Promise<ReceivedPhotos> {
  const { clock, fileSystem } = services;
  const directory = await createWorkDirectory(fileSystem);
  const photos: ReceivedPhotos['photos'] = [];
  const fileErrors: unknown[] = [];
  try {
    for (const [index, photoId] of photoIds.entries()) {
      try {
        photos.push(
          await receivePhoto(services, photoId, `${directory}/${index}`),
        );
      } catch (error) {
        if (!isUnusableFileError(error)) throw error;
        fileErrors.push(error);
      }
      throwIfCancelled(signal);
      onProgress((index + 1) / photoIds.length);
    }
    if (photos.length === 0) throw fileErrors[0];
  } catch (error) {
    await fileSystem.deletePath(directory);
    throw error;
  }
  const date =
    photos.find(photo => photo.date)?.date ?? getLocalDate(clock.getTime());
  return {
    directory,
    photos,
    skippedFileCount: fileErrors.length,
    defaultTitle: getDefaultTitle(date),
  };
}

async function receivePhoto(
  services: ReceiveServices,
  photoId: string,
  path: string,
): Promise<ReceivedPhotos['photos'][number]> {
  const thumbnailPath = `${path}.jpg`;
  try {
    await services.shareInbox.copySharedPhoto(photoId, path);
    const date = getPhotoDate(await readPhotoMetadata(services, path));
    await services.imageProcessor.resizeImage({
      sourcePath: path,
      outputPath: thumbnailPath,
      maxEdge: PHOTO_SIZES.thumbnail,
      quality: 0.8,
    });
    return { path, thumbnailPath, date };
  } catch (error) {
    const code = getErrorCode(error);
    if (code === PHOTO_NOT_LOCAL_CODE) throw new PhotoDownloadingError(photoId);
    throw code === 'EDECODE' ? new NotAnImageError(path) : error;
  }
}
