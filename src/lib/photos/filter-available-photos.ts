import { filterAsync } from 'es-toolkit';
import type { DevicePhoto } from '@/domain/photo';
import type { FileSystem } from '@/services/file-system';
import { getPhotoPath } from './photo-files';

/** Returns the photos whose full-size file is on this device. */
export function filterAvailablePhotos(
  fileSystem: FileSystem,
  photos: DevicePhoto[],
): Promise<DevicePhoto[]> {
  return filterAsync(photos, async ({ id }) => {
    const path = getPhotoPath(fileSystem, id, 'full');
    return (await fileSystem.getFileInfo(path)) !== null;
  });
}
