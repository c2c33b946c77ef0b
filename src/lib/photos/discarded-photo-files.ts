// The absence of a row never deletes a file: a lost or restored database lacks rows too.
import { millisecondsInDay } from 'date-fns/constants';
import { difference, uniq } from 'es-toolkit';
import type { Connection } from '@/db/database';
import { listDraftPhotoIds } from '@/db/repositories/drafts';
import {
  insertFileDeletions,
  listFileDeletions,
  removeFileDeletions,
} from '@/db/repositories/file-deletions';
import { filterStoredAttachmentIds } from '@/db/repositories/attachments';
import { listScanPictureIds } from '@/db/repositories/scan-sessions';
import { filterPurgedIds } from '@/db/repositories/tombstones';
import type { FileInfo, FileSystem } from '@/services/file-system';
import type { AppServices } from '../app-services';
import { getPhotoDirectory } from './photo-files';

/** An import that has neither a row nor a draft after this time is abandoned. */
const IMPORT_TIMEOUT_MS = millisecondsInDay;

export type PhotoFile = FileInfo & { photoId: string; path: string };

/** Call it before the photos' files are written, so that an abandoned import is cleaned up. */
export function recordPhotoImport(
  { database }: Pick<AppServices, 'database'>,
  photoIds: string[],
): Promise<void> {
  return database.write(transaction =>
    insertFileDeletions(
      transaction,
      photoIds,
      transaction.clock.getTime() + IMPORT_TIMEOUT_MS,
    ),
  );
}

/** Deletes the files of purged photos and of abandoned imports. */
export async function deleteDiscardedPhotoFiles({
  clock,
  database,
  fileSystem,
}: Pick<AppServices, 'clock' | 'database' | 'fileSystem'>): Promise<void> {
  const files = await listPhotoFiles(fileSystem);
  const fileIds = files.map(({ photoId }) => photoId);
  const discardedIds = await database.read(async connection =>
    filterUnreferencedPhotoIds(connection, [
      ...(await listFileDeletions(connection, clock.getTime())),
      // A download can finish after its photo was purged.
      ...(await filterPurgedIds(connection, fileIds)),
    ]),
  );
  if (discardedIds.size === 0) return;

  for (const { photoId, path } of files) {
    if (discardedIds.has(photoId)) await fileSystem.deletePath(path);
  }
  await database.write(transaction =>
    removeFileDeletions(transaction, [...discardedIds]),
  );
}

export async function listPhotoFiles(
  fileSystem: FileSystem,
): Promise<PhotoFile[]> {
  const directory = getPhotoDirectory(fileSystem);
  const files = await fileSystem.listDirectory(directory);
  return files.map(file => ({
    ...file,
    photoId: file.name.slice(0, file.name.indexOf('.')),
    path: `${directory}/${file.name}`,
  }));
}

/** Returns those of `photoIds` that have no row and are in no draft or scan session. */
export async function filterUnreferencedPhotoIds(
  connection: Connection,
  photoIds: string[],
): Promise<Set<string>> {
  const referencedIds = [
    ...(await filterStoredAttachmentIds(connection, uniq(photoIds))),
    ...(await listDraftPhotoIds(connection)),
    ...(await listScanPictureIds(connection)),
  ];
  return new Set(difference(photoIds, referencedIds));
}
