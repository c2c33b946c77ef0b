import NativePhotoPicker from 'heartwood-native/src/NativePhotoPicker';
import { Linking } from 'react-native';
import { v4 as createUuid } from 'uuid';
import type { FileSystem } from '@/services/file-system';
import type { PhotoPicker } from '@/services/photos';

export function createPhotoPicker(fileSystem: FileSystem): PhotoPicker {
  return {
    requestAccess: async () =>
      (await NativePhotoPicker.requestAccess()) ? 'granted' : 'denied',
    openSystemSettings: () => Linking.openSettings(),
    pickPhotos: maxCount => NativePhotoPicker.pickPhotos(maxCount),
    async copyPhotoToCache(photo) {
      const outputPath = `${fileSystem.cacheDirectory}/${createUuid()}`;
      try {
        await NativePhotoPicker.copyPhoto(photo.id, outputPath);
        return outputPath;
      } catch (error) {
        await fileSystem.deletePath(outputPath);
        throw error;
      }
    },
  };
}
