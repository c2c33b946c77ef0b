import NativePhotoPicker from 'heartwood-native/src/NativePhotoPicker';
import { launchCamera } from 'react-native-image-picker';
import type { Camera } from '@/services/photos';
import { toFilePath } from './file-uris';

export const camera: Camera = {
  async capturePhoto() {
    // On iOS, the library shows a black viewfinder after a denial, and reports nothing.
    if (!(await NativePhotoPicker.requestCameraAccess())) {
      return { status: 'denied' };
    }
    const { assets, didCancel, errorCode, errorMessage } = await launchCamera({
      mediaType: 'photo',
      presentationStyle: 'fullScreen',
      saveToPhotos: false,
    });
    if (didCancel) return { status: 'cancelled' };
    if (errorCode === 'camera_unavailable') return { status: 'unavailable' };
    const uri = assets?.[0]?.uri;
    if (!uri) {
      throw new Error(`launchCamera failed with ${errorCode}: ${errorMessage}`);
    }
    return { status: 'captured', path: toFilePath(uri) };
  },
};
