import { v4 as createUuid } from 'uuid';
import { insertFileDeletions } from '@/db/repositories/file-deletions';
import { getLocalDate } from '@/domain/dates';
import { createMomentInput } from '@/domain/moment-input';
import type { AppServices } from '../app-services';
import { writeMoment } from '../moments/save-moment';
import {
  deleteDiscardedFiles,
  type AttachmentFile,
} from '../photos/discarded-files';
import { importRecording } from '../recording/import-recording';
import type { SaveServices } from '../recording/save-recording';
import { listFoundFiles } from './found-files';

export function listFoundRecordings(
  services: Pick<AppServices, 'database' | 'fileSystem'>,
): Promise<AttachmentFile[]> {
  return listFoundFiles(services, ['audio']);
}

/**
 * Gives each found recording a moment of its own, and returns their number. One that
 * fails stays listed, and its error is thrown after the others have been added.
 */
export async function addFoundRecordings(
  services: SaveServices & Pick<AppServices, 'clock'>,
  storyId: string,
): Promise<number> {
  const files = await listFoundRecordings(services);
  const errors: unknown[] = [];
  for (const [index, file] of files.entries()) {
    const title = `Kept recording ${index + 1}`;
    await addRecording(services, file, { storyId, title }).catch(
      (error: unknown) => errors.push(error),
    );
  }
  await deleteDiscardedFiles(services);
  if (errors.length > 0) throw errors[0];
  return files.length;
}

async function addRecording(
  services: SaveServices,
  file: AttachmentFile,
  { storyId, title }: { storyId: string; title: string },
): Promise<void> {
  const { fileSystem } = services;
  const moment = createMomentInput({
    id: createUuid(),
    storyId,
    title,
    startDate: getLocalDate(file.modifiedAt),
    precision: 'day',
    // Whether its moment was Private or deleted is not known.
    isPrivate: true,
  });
  // An import consumes its file, also when it fails.
  const path = `${fileSystem.cacheDirectory}/${createUuid()}.m4a`;
  await fileSystem.copyFile(file.path, path);
  await importRecording(
    services,
    { storyId, momentId: moment.id },
    { path, fileName: title },
    async transaction => {
      await writeMoment(transaction, moment);
      await insertFileDeletions(transaction, [file.attachmentId], 0);
    },
  );
}
