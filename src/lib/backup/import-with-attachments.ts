import type { Transaction } from '@/db/database';
import type { StoryRecords } from '@/domain/backup/build-manifest';
import type { IdMapper } from '@/domain/backup/build-records';
import { listImages, type StoredImage } from '@/domain/photo-image';
import type { AppServices } from '../app-services';
import { throwIfCancelled, type TaskOptions } from '../cancellation';
import { getRecordingPath } from '../narrations/recording-files';
import {
  filterUnreferencedIds,
  recordAttachmentImport,
} from '../photos/discarded-files';
import { deletePhotoFiles } from '../photos/photo-files';
import type { BackupArchive, PhotoServices } from './extract-attachments';
import {
  restoreAttachmentFiles,
  type RestoredFiles,
} from './restore-attachments';

export interface AttachmentIds {
  imageIds: string[];
  recordingIds: string[];
}

interface AttachmentImport {
  archive: BackupArchive;
  mapId: IdMapper;
  /** The new ids of the files that the archive's manifest lists. */
  attachmentIds: AttachmentIds;
}

export function listAttachmentIds({
  photos,
  narrations,
}: Pick<StoryRecords, 'photos' | 'narrations'>): AttachmentIds {
  return {
    imageIds: photos.flatMap(listImages<StoredImage>).map(({ id }) => id),
    recordingIds: narrations
      .filter(({ recording }) => recording)
      .map(({ id }) => id),
  };
}

/** Stores an archive's files, then runs `insertRows` as one transaction. A failure leaves neither. */
export async function importWithAttachments<Result>(
  services: PhotoServices & Pick<AppServices, 'database'>,
  { archive, mapId, attachmentIds }: AttachmentImport,
  insertRows: (
    transaction: Transaction,
    files: RestoredFiles,
  ) => Promise<Result>,
  options: TaskOptions,
): Promise<Result> {
  const { database, fileSystem } = services;
  const { imageIds, recordingIds } = attachmentIds;
  const fileIds = [...imageIds, ...recordingIds];
  await recordAttachmentImport(services, fileIds);
  try {
    const files = await restoreAttachmentFiles(
      services,
      archive,
      mapId,
      options,
    );
    // The commit is the last step: nothing after it can fail.
    return await database.write(async transaction => {
      const result = await insertRows(transaction, files);
      throwIfCancelled(options.signal);
      return result;
    });
  } catch (error) {
    // Sync can meanwhile insert a received record under the same derived id.
    const unusedIds = await database.read(connection =>
      filterUnreferencedIds(connection, fileIds),
    );
    const isUnused = (id: string): boolean => unusedIds.has(id);
    await deletePhotoFiles(fileSystem, imageIds.filter(isUnused));
    for (const id of recordingIds.filter(isUnused)) {
      await fileSystem.deletePath(getRecordingPath(fileSystem, id));
    }
    throwIfCancelled(options.signal);
    throw error;
  }
}
