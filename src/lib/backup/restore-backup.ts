import type { Transaction } from '@/db/database';
import { deleteRecords, insertRecords } from '@/db/records';
import { setActiveStory } from '@/db/repositories/stories';
import type { StoryRecords } from '@/domain/backup/build-manifest';
import { buildRecords, createIdMapper } from '@/domain/backup/build-records';
import type { Story } from '@/domain/story';
import type { AppServices } from '../app-services';
import type { TaskOptions } from '../cancellation';
import { insertPhotos } from '../photos/write-photos';
import type { PhotoServices } from './extract-attachments';
import {
  importWithAttachments,
  listAttachmentIds,
} from './import-with-attachments';
import type { Backup } from './read-backup';
import { applyRestoredFiles, type RestoredFiles } from './restore-attachments';

export interface RestoreRequest {
  backup: Backup;
  /** The story that moves to Recently deleted, or null to delete none. */
  replacedStoryId: string | null;
}

interface RestoreResult {
  story: Story;
  missingPhotoCount: number;
  missingRecordingCount: number;
}

/** Imports a backup under new ids, all or nothing, and opens its story. */
export async function restoreBackup(
  services: PhotoServices & Pick<AppServices, 'database'>,
  { backup, replacedStoryId }: RestoreRequest,
  options: TaskOptions,
): Promise<RestoreResult> {
  const mapId = createIdMapper(backup.manifest);
  const records = buildRecords(backup.manifest, mapId);
  const attachmentIds = listAttachmentIds(records);
  return importWithAttachments(
    services,
    { archive: backup, mapId, attachmentIds },
    async (transaction, files) => {
      await insertStory(transaction, records, files);
      if (replacedStoryId !== null) {
        await deleteRecords(transaction, 'story', [replacedStoryId]);
      }
      await setActiveStory(transaction, records.story.id);
      const { imageIds, recordingIds } = attachmentIds;
      return {
        story: records.story,
        missingPhotoCount: imageIds.length - files.checksumsById.size,
        missingRecordingCount: recordingIds.length - files.recordingIds.size,
      };
    },
    options,
  );
}

async function insertStory(
  transaction: Transaction,
  records: StoryRecords,
  files: RestoredFiles,
): Promise<void> {
  await insertRecords(transaction, 'story', [records.story]);
  await insertRecords(transaction, 'category', records.categories);
  await insertRecords(transaction, 'person', records.people);
  await insertRecords(transaction, 'relation', records.relations);
  await insertRecords(transaction, 'moment', records.moments);
  await insertRecords(
    transaction,
    'narration',
    records.narrations.map(narration => ({
      ...narration,
      status:
        !narration.recording || files.recordingIds.has(narration.id)
          ? 'local'
          : 'missing',
    })),
  );
  await insertRecords(transaction, 'replacedWording', records.replacedWordings);
  await insertPhotos(
    transaction,
    records.photos.map(photo => applyRestoredFiles(photo, files)),
  );
}
