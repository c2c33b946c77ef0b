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
import { listDraftPortraitIds } from '@/db/repositories/person-drafts';
import { listScanPictureIds } from '@/db/repositories/scan-sessions';
import { filterPurgedIds } from '@/db/repositories/tombstones';
import type { FileInfo, FileSystem } from '@/services/file-system';
import type { AppServices } from '../app-services';
import { getAttachmentDirectory } from './photo-files';

/** An import that has neither a row nor a draft after this time is abandoned. */
const IMPORT_TIMEOUT_MS = millisecondsInDay;

export type AttachmentFile = FileInfo & { attachmentId: string; path: string };

/** Call it before the files are written, so that an abandoned import is cleaned up. */
export function recordAttachmentImport(
  { database }: Pick<AppServices, 'database'>,
  attachmentIds: string[],
): Promise<void> {
  return database.write(transaction =>
    insertFileDeletions(
      transaction,
      attachmentIds,
      transaction.clock.getTime() + IMPORT_TIMEOUT_MS,
    ),
  );
}

/** Deletes the files of purged photos and recordings, and of abandoned imports. */
export async function deleteDiscardedFiles({
  clock,
  database,
  fileSystem,
}: Pick<AppServices, 'clock' | 'database' | 'fileSystem'>): Promise<void> {
  const files = await listAttachmentFiles(fileSystem);
  const fileIds = files.map(({ attachmentId }) => attachmentId);
  const discardedIds = await database.read(async connection =>
    filterUnreferencedIds(connection, [
      ...(await listFileDeletions(connection, clock.getTime())),
      // A download can finish after its record was purged.
      ...(await filterPurgedIds(connection, fileIds)),
    ]),
  );
  if (discardedIds.size === 0) return;

  for (const { attachmentId, path } of files) {
    if (discardedIds.has(attachmentId)) await fileSystem.deletePath(path);
  }
  await database.write(transaction =>
    removeFileDeletions(transaction, [...discardedIds]),
  );
}

export async function listAttachmentFiles(
  fileSystem: FileSystem,
): Promise<AttachmentFile[]> {
  const directory = getAttachmentDirectory(fileSystem);
  const files = await fileSystem.listDirectory(directory);
  return files.map(file => ({
    ...file,
    attachmentId: file.name.slice(0, file.name.indexOf('.')),
    path: `${directory}/${file.name}`,
  }));
}

/** Returns those of `attachmentIds` that have no row and are in no draft or scan session. */
export async function filterUnreferencedIds(
  connection: Connection,
  attachmentIds: string[],
): Promise<Set<string>> {
  const referencedIds = [
    ...(await filterStoredAttachmentIds(connection, uniq(attachmentIds))),
    ...(await listDraftPhotoIds(connection)),
    ...(await listDraftPortraitIds(connection)),
    ...(await listScanPictureIds(connection)),
  ];
  return new Set(difference(attachmentIds, referencedIds));
}
