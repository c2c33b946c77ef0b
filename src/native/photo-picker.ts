import NativePhotoPicker from 'heartwood-native/src/NativePhotoPicker';
import { Linking } from 'react-native';
import type { PhotoPicker } from '@/services/photos';
import { createTemporaryPath, fileSystem } from './file-system';

export const photoPicker: PhotoPicker = {
  requestAccess: async () =>
    (await NativePhotoPicker.requestAccess()) ? 'granted' : 'denied',
  openSystemSettings: () => Linking.openSettings(),
  pickPhotos: maxCount => NativePhotoPicker.pickPhotos(maxCount),
  async copyPhotoToCache(photo) {
    const outputPath = createTemporaryPath();
    try {
      await NativePhotoPicker.copyPhoto(photo.id, outputPath);
      return outputPath;
    } catch (error) {
      await fileSystem.deletePath(outputPath);
      throw error;
    }
  },
};
