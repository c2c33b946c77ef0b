import NativePhotoPicker from 'heartwood-native/src/NativePhotoPicker';
import { Linking, PermissionsAndroid, Platform } from 'react-native';
import type { FlagStore } from '@/services/device';
import type { PhotoPicker } from '@/services/photos';
import { createTemporaryPath, fileSystem } from './file-system';

const MEDIA_LOCATION = 'android.permission.ACCESS_MEDIA_LOCATION';
/** Android 10, the first version that redacts a photo's location. */
const REDACTING_API_LEVEL = 29;
const HAS_REQUESTED_KEY = 'hasRequestedMediaLocation';

export function createPhotoPicker(flagStore: FlagStore): PhotoPicker {
  return {
    requestAccess: async () =>
      (await requestLocationAccess(flagStore)) ? 'granted' : 'denied',
    openSystemSettings: () => Linking.openSettings(),
    pickPhotos: maxCount => NativePhotoPicker.pickPhotos(maxCount),
    copyPhotoToCache: photo => copyPhotoToCache(photo.id),
  };
}

/** iOS's picker needs no permission, and returns each photo with its location. */
async function requestLocationAccess(flagStore: FlagStore): Promise<boolean> {
  if (Platform.OS !== 'android' || Platform.Version < REDACTING_API_LEVEL) {
    return true;
  }
  if (!(await flagStore.getItem(HAS_REQUESTED_KEY))) {
    await PermissionsAndroid.request(MEDIA_LOCATION);
    await flagStore.setItem(HAS_REQUESTED_KEY, 'true');
  }
  return PermissionsAndroid.check(MEDIA_LOCATION);
}

async function copyPhotoToCache(photoId: string): Promise<string> {
  const outputPath = createTemporaryPath();
  try {
    await NativePhotoPicker.copyPhoto(photoId, outputPath);
    return outputPath;
  } catch (error) {
    await fileSystem.deletePath(outputPath);
    throw error;
  }
}
