// A found photo or recording has a file but no row, because its row was in a database that was lost.
import { sortBy } from 'es-toolkit';
import { v4 as createUuid } from 'uuid';
import { filterStoredAttachmentIds } from '@/db/repositories/attachments';
import {
  insertFileDeletions,
  listFileDeletions,
} from '@/db/repositories/file-deletions';
import { listPhotoHashes } from '@/db/repositories/photo-hashes';
import { listStories } from '@/db/repositories/stories';
import { filterPurgedIds } from '@/db/repositories/tombstones';
import type { FileVariant } from '@/domain/attachment';
import type { PhotoPicker } from '@/services/photos';
import type { AppServices } from '../app-services';
import {
  deleteDiscardedFiles,
  filterUnreferencedIds,
  listAttachmentFiles,
  type AttachmentFile,
} from '../photos/discarded-files';
import { getAttachmentPath, getPhotoPath } from '../photos/photo-files';

type FoundPhotoServices = Pick<AppServices, 'database' | 'fileSystem'>;

const ORIGINAL_VARIANTS: FileVariant[] = ['full', 'audio'];

/** Lists the full-size files, in the order in which they were added. */
export function listFoundPhotos(
  services: FoundPhotoServices,
): Promise<AttachmentFile[]> {
  return listFoundFiles(services, ['full']);
}

export function listFoundRecordings(
  services: FoundPhotoServices,
): Promise<AttachmentFile[]> {
  return listFoundFiles(services, ['audio']);
}

async function listFoundFiles(
  services: FoundPhotoServices,
  variants: FileVariant[],
): Promise<AttachmentFile[]> {
  const files = await listFiles(services, variants);
  const fileIds = files.map(({ attachmentId }) => attachmentId);
  return services.database.read(async connection => {
    const unreferencedIds = await filterUnreferencedIds(connection, fileIds);
    const discardedIds = new Set([
      ...(await listFileDeletions(connection, Number.MAX_SAFE_INTEGER)),
      ...(await filterPurgedIds(connection, fileIds)),
    ]);
    return sortBy(files, ['modifiedAt']).filter(
      ({ attachmentId }) =>
        unreferencedIds.has(attachmentId) && !discardedIds.has(attachmentId),
    );
  });
}

/** Lets photo import read the found photos as if the user had picked them all. */
export function createFoundPhotoPicker(
  services: FoundPhotoServices & Pick<AppServices, 'photoPicker'>,
): PhotoPicker {
  const { fileSystem, photoPicker } = services;
  return {
    requestAccess: () => Promise.resolve('granted'),
    openSystemSettings: () => photoPicker.openSystemSettings(),
    pickPhotos: async maxCount =>
      (await listFoundPhotos(services))
        .slice(0, maxCount)
        .map(({ attachmentId }, index) => ({
          id: attachmentId,
          fileName: `Photo ${index + 1}`,
        })),
    copyPhotoToCache: async ({ id }) => {
      const path = `${fileSystem.cacheDirectory}/${createUuid()}`;
      await fileSystem.copyFile(getPhotoPath(fileSystem, id, 'full'), path);
      return path;
    },
  };
}

/**
 * Completes an import or a restore, which stored the photos under new ids, by discarding
 * each found file whose hash proves that a story has it. "Delete for good" would miss it.
 */
export async function discardImportedOriginals(
  services: FoundPhotoServices & Pick<AppServices, 'clock'>,
): Promise<void> {
  const foundFiles = await listFoundFiles(services, ORIGINAL_VARIANTS);
  if (foundFiles.length === 0) return;
  const storedHashes = await listStoredHashes(services, foundFiles);
  const importedIds: string[] = [];
  for (const { attachmentId, path } of foundFiles) {
    const hash = await services.fileSystem.computeSha256(path);
    if (storedHashes.has(hash)) importedIds.push(attachmentId);
  }
  await services.database.write(transaction =>
    insertFileDeletions(transaction, importedIds, 0),
  );
  await deleteDiscardedFiles(services);
}

/** The hashes of each photo's source, and of the stored files that could equal one of `foundFiles`. */
async function listStoredHashes(
  services: FoundPhotoServices,
  foundFiles: AttachmentFile[],
): Promise<Set<string>> {
  const foundSizes = new Set(foundFiles.map(({ size }) => size));
  const files = (await listFiles(services, ORIGINAL_VARIANTS)).filter(
    ({ size }) => foundSizes.has(size),
  );
  const hashes = new Set<string>();
  const storedIds = await services.database.read(async connection => {
    for (const story of await listStories(connection)) {
      for (const hash of await listPhotoHashes(connection, story.id))
        hashes.add(hash);
    }
    return new Set(
      await filterStoredAttachmentIds(
        connection,
        files.map(({ attachmentId }) => attachmentId),
      ),
    );
  });
  for (const { attachmentId, path } of files) {
    if (storedIds.has(attachmentId))
      hashes.add(await services.fileSystem.computeSha256(path));
  }
  return hashes;
}

async function listFiles(
  { fileSystem }: FoundPhotoServices,
  variants: FileVariant[],
): Promise<AttachmentFile[]> {
  return (await listAttachmentFiles(fileSystem)).filter(
    ({ attachmentId, path }) =>
      variants.some(
        variant =>
          path === getAttachmentPath(fileSystem, attachmentId, variant),
      ),
  );
}
