import { Mutex } from 'async-mutex';
import { withTimeout } from 'es-toolkit';
import NativePhotoPicker from 'heartwood-native/src/NativePhotoPicker';
import NativeShareIntent from 'heartwood-native/src/NativeShareIntent';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { getErrorCode } from '@/domain/errors';
import type { ShareDestination } from '@/domain/share-queue';
import { writeJson } from '@/lib/files/write-json';
import { PHOTO_NOT_LOCAL_CODE, type ShareInbox } from '@/services/share-inbox';
import { fileSystem } from './file-system';
import { createCodedError } from './storage-errors';

const APP_GROUP = 'group.app.heartwood';
const COPY_TIMEOUT_MS = 15_000;

const publishMutex = new Mutex();

export const shareInbox: ShareInbox = {
  getDirectory,
  publishDestination: destination =>
    publishMutex.runExclusive(() => writeDestination(destination)),
  takeSharedPhotoIds: async () =>
    (await NativeShareIntent?.takeSharedUris()) ?? [],
  readFileName: async uri => (await NativeShareIntent?.readFileName(uri)) ?? '',
  async copySharedPhoto(uri, outputPath) {
    try {
      await withTimeout(
        () => NativePhotoPicker.copyPhoto(uri, outputPath),
        COPY_TIMEOUT_MS,
      );
    } catch (error) {
      if (getErrorCode(error) === 'ENOSPC') throw error;
      // A provider blocks while it downloads a photo, and throws while it is offline.
      throw createCodedError(
        PHOTO_NOT_LOCAL_CODE,
        `uri ${uri}: ${String(error)}`,
      );
    }
  },
};

async function getDirectory(): Promise<string> {
  const parentDirectory =
    Platform.OS === 'ios'
      ? await BlobUtil.fs.pathForAppGroup(APP_GROUP)
      : fileSystem.documentsDirectory;
  return `${parentDirectory}/share-queue`;
}

async function writeDestination(
  destination: ShareDestination | null,
): Promise<void> {
  // Android's share screen runs in the app, and reads the database.
  if (Platform.OS !== 'ios') return;
  const directory = await getDirectory();
  const path = `${directory}/destination.json`;
  await fileSystem.createDirectory(directory);
  await (destination
    ? writeJson(fileSystem, path, destination)
    : fileSystem.deletePath(path));
}
