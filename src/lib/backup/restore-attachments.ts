import type { IdMapper } from '@/domain/backup/build-records';
import type { AttachmentStatus } from '@/domain/attachment';
import type { ImportedPhoto, PhotoChecksums } from '@/domain/photo';
import type { StoredImage } from '@/domain/photo-image';
import type { TaskOptions } from '../cancellation';
import { getRecordingPath } from '../narrations/recording-files';
import { computePhotoChecksums } from '../photos/photo-checksums';
import { getAttachmentDirectory, getPhotoPath } from '../photos/photo-files';
import {
  extractAttachments,
  type BackupArchive,
  type ExtractedPhoto,
  type PhotoServices,
} from './extract-attachments';

export interface RestoredFiles {
  /** Of each image that has both of its files. */
  checksumsById: Map<string, PhotoChecksums>;
  /** The narrations that have their recording. */
  recordingIds: Set<string>;
}

/** Stores the intact files under their new ids. */
export async function restoreAttachmentFiles(
  services: PhotoServices,
  archive: BackupArchive,
  mapId: IdMapper,
  options: TaskOptions,
): Promise<RestoredFiles> {
  const { fileSystem } = services;
  const checksumsById = new Map<string, PhotoChecksums>();
  const recordingIds = new Set<string>();

  async function storePhoto({
    photo,
    paths,
    hasNewThumbnail,
  }: ExtractedPhoto): Promise<void> {
    const photoId = mapId(photo.id);
    for (const size of ['full', 'thumbnail'] as const) {
      const path = paths[size];
      if (path)
        await fileSystem.moveFile(
          path,
          getPhotoPath(fileSystem, photoId, size),
        );
    }
    if (paths.full === null) return;
    checksumsById.set(
      photoId,
      hasNewThumbnail
        ? await computePhotoChecksums(fileSystem, photoId)
        : photo.checksums,
    );
  }

  async function storeRecordingFile(
    backupId: string,
    path: string | null,
  ): Promise<void> {
    if (path === null) return;
    const narrationId = mapId(backupId);
    await fileSystem.moveFile(path, getRecordingPath(fileSystem, narrationId));
    recordingIds.add(narrationId);
  }

  await fileSystem.createDirectory(getAttachmentDirectory(fileSystem));
  await extractAttachments(
    services,
    archive,
    { onPhoto: storePhoto, onRecording: storeRecordingFile },
    options,
  );
  return { checksumsById, recordingIds };
}

/** Gives `photo` and its images the status and the checksums of their restored files. */
export function applyRestoredFiles<Photo extends ImportedPhoto>(
  photo: Photo,
  { checksumsById }: RestoredFiles,
): Photo & { status: AttachmentStatus } {
  const updateImage = <Image extends StoredImage>(
    image: Image,
  ): Image & { status: AttachmentStatus } => ({
    ...image,
    checksums: checksumsById.get(image.id) ?? image.checksums,
    status: checksumsById.has(image.id) ? 'local' : 'missing',
  });
  return {
    ...updateImage(photo),
    adjusted: photo.adjusted && updateImage(photo.adjusted),
    back: photo.back && updateImage(photo.back),
  };
}
