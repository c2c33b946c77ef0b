import type { Transaction } from '@/db/database';
import { deleteRecords, insertRecords } from '@/db/records';
import { filterStoredAttachmentIds } from '@/db/repositories/attachments';
import { insertFileDeletions } from '@/db/repositories/file-deletions';
import {
  readPhotoIdsBySourceHash,
  type ImageLink,
} from '@/db/repositories/image-links';
import { findPhoto } from '@/db/repositories/photos';
import type { FileVariant } from '@/domain/attachment';
import { createImageEdit } from '@/domain/photo';
import type { AppServices } from '../app-services';
import {
  deleteDiscardedFiles,
  type AttachmentFile,
} from '../photos/discarded-files';
import { editPhoto } from '../photos/write-photos';
import type { FileServices } from './database-files';
import { listFilesOfVariants, listFoundFiles } from './found-files';
import { readImageLinkFile } from './image-link-file';

export type ReconcileServices = FileServices &
  Pick<AppServices, 'clock' | 'database'>;

const ORIGINAL_VARIANTS: FileVariant[] = ['full', 'audio'];

/**
 * Attaches each found adjusted version and back whose photo has a row. Deletes each
 * found file that an import or a restore stored under a new id, which a purge would miss.
 */
export async function reconcileFoundFiles(
  services: ReconcileServices,
): Promise<void> {
  const foundFiles = await listFoundFiles(services, ORIGINAL_VARIANTS);
  if (foundFiles.length === 0) return;
  const newIds = await findNewIds(services, foundFiles);
  const foundIds = new Set(foundFiles.map(({ attachmentId }) => attachmentId));
  const links = (await readImageLinkFile(services)).filter(
    ({ id }) => foundIds.has(id) && !newIds.has(id),
  );
  await services.database.write(async transaction => {
    for (const link of links) {
      const photoId = newIds.get(link.photoId) ?? link.photoId;
      await attachImage(transaction, { ...link, photoId });
    }
    await insertFileDeletions(transaction, [...newIds.keys()], 0);
  });
  await deleteDiscardedFiles(services);
}

/** Does nothing when `photoId` has no row. */
async function attachImage(
  transaction: Transaction,
  { photoId, adjustment, deletedAt, ...image }: ImageLink,
): Promise<void> {
  const photo = await findPhoto(transaction, photoId);
  if (!photo) return;
  if (deletedAt === null) {
    return editPhoto(transaction, photo, createImageEdit(image, adjustment));
  }
  const { storyId, ownerId } = photo;
  const createdAt = deletedAt;
  await insertRecords(transaction, 'photoImage', [
    { ...image, storyId, ownerId, photoId, adjustment, createdAt },
  ]);
  await deleteRecords(transaction, 'photoImage', [image.id]);
}

/** Maps a found file's id to the id of the record whose source file or stored file has the same hash. */
async function findNewIds(
  services: ReconcileServices,
  foundFiles: AttachmentFile[],
): Promise<Map<string, string>> {
  const { database, fileSystem } = services;
  const idsByHash = await database.read(readPhotoIdsBySourceHash);
  for (const file of await listStoredFilesOfEqualSize(services, foundFiles)) {
    idsByHash.set(await fileSystem.computeSha256(file.path), file.attachmentId);
  }
  const newIds = new Map<string, string>();
  for (const { attachmentId, path } of foundFiles) {
    const newId = idsByHash.get(await fileSystem.computeSha256(path));
    if (newId) newIds.set(attachmentId, newId);
  }
  return newIds;
}

async function listStoredFilesOfEqualSize(
  services: ReconcileServices,
  foundFiles: AttachmentFile[],
): Promise<AttachmentFile[]> {
  const foundSizes = new Set(foundFiles.map(({ size }) => size));
  const files = (await listFilesOfVariants(services, ORIGINAL_VARIANTS)).filter(
    ({ size }) => foundSizes.has(size),
  );
  const storedIds = new Set(
    await services.database.read(connection =>
      filterStoredAttachmentIds(
        connection,
        files.map(({ attachmentId }) => attachmentId),
      ),
    ),
  );
  return files.filter(({ attachmentId }) => storedIds.has(attachmentId));
}
