import {
  errorCodes,
  pick,
  saveDocuments,
  types,
} from '@react-native-documents/picker';
import NativeShareSheet from 'heartwood-native/src/NativeShareSheet';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';
import { getErrorCode } from '@/domain/errors';
import { createWorkDirectory } from '@/lib/files/export-files';
import type {
  ExportedFile,
  ExportOutcome,
  FileExporter,
  FilePicker,
} from '@/services/file-exchange';
import { fileSystem } from './file-system';
import { toFilePath, toFileUri } from './file-uris';
import { rethrowStorageError } from './storage-errors';

const FILE_TYPES = { audio: types.audio, any: types.allFiles };

/**
 * iOS copies an opened file into an inbox, and it is then moved. On Android, a file URI
 * or one of this app's own providers could name the app's private files.
 */
const OPENED_FILE_PATTERNS = {
  ios: /^file:\/\/.*Inbox\/[^/]+$/,
  android: /^content:\/\/(?!(?:[^/]*@)?app\.heartwood\.)/,
};

export const filePicker: FilePicker = {
  async pickFile(kind) {
    const files = await catchCancellation(pick({ type: FILE_TYPES[kind] }));
    if (!files) return null;
    const [{ uri, name }] = files;
    const fileName = name ?? 'File';
    // Audio players choose a decoder by the extension.
    const extension = /\.\w+$/.exec(fileName)?.[0] ?? '';
    const path = await importPickedFile(uri, `picked${extension}`);
    return { path, fileName };
  },
  async importOpenedFile(url) {
    if (
      !OPENED_FILE_PATTERNS[Platform.OS === 'ios' ? 'ios' : 'android'].test(url)
    ) {
      throw new Error(`url ${url} is not a file from another app`);
    }
    return importPickedFile(url, 'opened.zip');
  },
};

export const fileExporter: FileExporter = {
  shareFile: async (file): Promise<ExportOutcome> =>
    (await openShareSheet(file)) ? 'completed' : 'cancelled',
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
    return rethrowStorageError(error);
  }
}

/**
 * iOS returns a copy that the app owns, and Android a content URI. The picker's
 * keepLocalCopy rejects an empty file, and leaves a partial copy after a failure.
 */
async function importPickedFile(
  uri: string,
  fileName: string,
): Promise<string> {
  if (Platform.OS !== 'ios') {
    return createWorkFile(fileName, outputPath =>
      BlobUtil.fs.cp(uri, outputPath).catch(rethrowStorageError),
    );
  }
  const pickedPath = toFilePath(uri);
  try {
    return await createWorkFile(fileName, outputPath =>
      fileSystem.moveFile(pickedPath, outputPath),
    );
  } catch (error) {
    await fileSystem.deletePath(pickedPath);
    throw error;
  }
}

/** Resolves with whether the user chose a recipient. */
async function openShareSheet({
  path,
  mimeType,
}: ExportedFile): Promise<boolean> {
  if (!NativeShareSheet) {
    const { success } = await Share.open({
      url: toFileUri(path),
      type: mimeType,
      failOnCancel: false,
    });
    return success;
  }
  // On Android the recipient may read the file after the caller has deleted `path`.
  const copyPath = await createWorkFile(getFileName(path), outputPath =>
    fileSystem.copyFile(path, outputPath),
  );
  const isShared = await NativeShareSheet.shareFile(copyPath, mimeType);
  if (!isShared) await fileSystem.deletePath(copyPath);
  return isShared;
}

/** Returns the path of a new file in a work directory, which a later launch deletes. */
async function createWorkFile(
  fileName: string,
  writeFile: (outputPath: string) => Promise<unknown>,
): Promise<string> {
  const directory = await createWorkDirectory(fileSystem);
  const outputPath = `${directory}/${fileName}`;
  try {
    await writeFile(outputPath);
    return outputPath;
  } catch (error) {
    await fileSystem.deletePath(directory);
    throw error;
  }
}

function getFileName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}
