import { withTimeout } from 'es-toolkit';
import NativePhotoPicker from 'heartwood-native/src/NativePhotoPicker';
import NativeShareIntent from 'heartwood-native/src/NativeShareIntent';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { getErrorCode } from '@/domain/errors';
import { PHOTO_NOT_LOCAL_CODE, type ShareInbox } from '@/services/share-inbox';
import { fileSystem } from './file-system';

const APP_GROUP = 'group.app.heartwood';
const COPY_TIMEOUT_MS = 15_000;

export const shareInbox: ShareInbox = {
  async getDirectory() {
    const parentDirectory =
      Platform.OS === 'ios'
        ? await BlobUtil.fs.pathForAppGroup(APP_GROUP)
        : fileSystem.documentsDirectory;
    return `${parentDirectory}/share-queue`;
  },
  takeSharedPhotoIds: async () =>
    (await NativeShareIntent?.takeSharedUris()) ?? [],
  async copySharedPhoto(uri, outputPath) {
    try {
      await withTimeout(
        () => NativePhotoPicker.copyPhoto(uri, outputPath),
        COPY_TIMEOUT_MS,
      );
    } catch (error) {
      if (getErrorCode(error) === 'ENOSPC') throw error;
      // A provider blocks while it downloads a photo, and throws while it is offline.
      throw Object.assign(new Error(`uri ${uri}: ${String(error)}`), {
        code: PHOTO_NOT_LOCAL_CODE,
      });
    }
  },
};
