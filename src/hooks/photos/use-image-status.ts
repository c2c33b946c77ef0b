import { findPhoto, PHOTO_TABLES } from '@/db/repositories/photos';
import type { AttachmentStatus } from '@/domain/attachment';
import type { DeviceImage } from '@/domain/photo';
import { listImages } from '@/domain/photo-image';
import { getPhotoPath } from '@/lib/photos/photo-files';
import { useIsPhotoDownloaded } from '../sync/use-sync';
import { useDatabaseQuery } from '../use-database-query';
import { useServices } from '../use-services';

/** Whether the full-size file of one of a photo's images is on this device. Undefined while loading. */
export function useImageStatus(
  photoId: string,
  imageId: string,
): AttachmentStatus | undefined {
  const { fileSystem } = useServices();
  const isDownloaded = useIsPhotoDownloaded(imageId, 'full');
  return useDatabaseQuery({
    key: ['imageStatus', photoId, imageId, isDownloaded],
    tables: PHOTO_TABLES,
    read: async (connection): Promise<AttachmentStatus> => {
      const path = getPhotoPath(fileSystem, imageId, 'full');
      if (await fileSystem.getFileInfo(path)) return 'local';
      const photo = await findPhoto(connection, photoId);
      const images = photo ? listImages<DeviceImage>(photo) : [];
      const status = images.find(({ id }) => id === imageId)?.status;
      return status === 'downloading' ? status : 'missing';
    },
  }).data;
}
