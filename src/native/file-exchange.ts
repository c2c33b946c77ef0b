import {
  errorCodes,
  keepLocalCopy,
  pick,
  saveDocuments,
  types,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';
import Share from 'react-native-share';
import { getErrorCode } from '@/domain/errors';
import type {
  ExportOutcome,
  FileExporter,
  FilePicker,
} from '@/services/file-exchange';
import { createTemporaryPath, fileSystem } from './file-system';
import { toFilePath, toFileUri } from './file-uris';
import { rethrowStorageError } from './storage-errors';

const FILE_TYPES = { audio: types.audio, any: types.allFiles };

export const filePicker: FilePicker = {
  async pickFile(kind) {
    const files = await catchCancellation(pick({ type: FILE_TYPES[kind] }));
    if (!files) return null;
    const [{ uri, name }] = files;
    const fileName = name ?? 'File';
    return { path: await copyToCache(uri, fileName), fileName };
  },
};

export const fileExporter: FileExporter = {
  async shareFile({ path, mimeType }): Promise<ExportOutcome> {
    const sharedPath =
      Platform.OS === 'android' ? await copyForRecipient(path) : path;
    const { success } = await Share.open({
      url: toFileUri(sharedPath),
      type: mimeType,
      failOnCancel: false,
    });
    return success ? 'completed' : 'cancelled';
  },
  async saveFile({ path, mimeType }): Promise<ExportOutcome> {
    const results = await catchCancellation(
      saveDocuments({
        sourceUris: [toFileUri(path)],
        fileName: getFileName(path),
        mimeType,
        copy: true,
      }),
    );
    if (!results) return 'cancelled';
    const [{ error }] = results;
    if (error)
      rethrowStorageError(new Error(`saving ${path} failed: ${error}`));
    return 'completed';
  },
};

/** Resolves with null when the user closes the dialog. */
async function catchCancellation<T>(dialog: Promise<T>): Promise<T | null> {
  try {
    return await dialog;
  } catch (error) {
    if (getErrorCode(error) === errorCodes.OPERATION_CANCELED) return null;
    throw error;
  }
}

async function copyToCache(uri: string, fileName: string): Promise<string> {
  // Audio players choose a decoder by the extension.
  const extension = /\.\w+$/.exec(fileName)?.[0] ?? '';
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: `picked${extension}` }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    rethrowStorageError(new Error(`copying ${uri} failed: ${copy.copyError}`));
  }
  // keepLocalCopy creates a directory that the caller would not delete.
  const copyPath = toFilePath(copy.localUri);
  const outputPath = createTemporaryPath() + extension;
  await fileSystem.moveFile(copyPath, outputPath);
  await fileSystem.deletePath(copyPath.slice(0, copyPath.lastIndexOf('/')));
  return outputPath;
}

/**
 * Android resolves when the user chooses an app, before that app reads the file.
 * The caller may then delete `path`, so the app gets a copy that lasts until the next share.
 */
async function copyForRecipient(path: string): Promise<string> {
  const directory = `${fileSystem.cacheDirectory}/shared`;
  const copyPath = `${directory}/${getFileName(path)}`;
  await fileSystem.deletePath(directory);
  await fileSystem.createDirectory(directory);
  await fileSystem.copyFile(path, copyPath);
  return copyPath;
}

function getFileName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}
