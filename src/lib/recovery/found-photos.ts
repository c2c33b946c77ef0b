import { v4 as createUuid } from 'uuid';
import type { PhotoPicker } from '@/services/photos';
import type { AppServices } from '../app-services';
import type { AttachmentFile } from '../photos/discarded-files';
import { getPhotoPath } from '../photos/photo-files';
import type { FileServices } from './database-files';
import { listFoundFiles } from './found-files';
import { readImageLinkFile } from './image-link-file';

type FoundPhotoServices = FileServices & Pick<AppServices, 'database'>;

/** Omits the adjusted versions and backs of the listed photos, which `reconcileFoundFiles` attaches after the import. */
export async function listFoundPhotos(
  services: FoundPhotoServices,
): Promise<AttachmentFile[]> {
  const files = await listFoundFiles(services, ['full']);
  const foundIds = new Set(files.map(({ attachmentId }) => attachmentId));
  const linkedIds = new Set(
    (await readImageLinkFile(services))
      .filter(link => foundIds.has(link.photoId))
      .map(link => link.id),
  );
  return files.filter(({ attachmentId }) => !linkedIds.has(attachmentId));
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
