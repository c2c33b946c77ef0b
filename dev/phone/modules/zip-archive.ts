import { z } from 'zod';
import type { ArchiveOptions } from '@/services/archiver';
import { createNodeArchiver } from '../../node/archiver';
import type { ZipArchiveSpec } from '../library-specs';
import {
  defineAsyncMethod,
  EVENT_EMITTER_METHODS,
  NativeError,
  pathSchema,
} from '../native-method';
import type { PhoneContext } from '../phone-context';

type FakedMethod =
  | 'zipFiles'
  | 'listContents'
  | 'unzip'
  | 'cancel'
  | keyof typeof EVENT_EMITTER_METHODS;

const charsetSchema = z.string().regex(/^UTF-8$/);
const levelSchema = z.int().min(-1).max(9);
const entriesSchema = z.array(z.string()).length(1).nullish();

/** Follows RNZipArchive.mm and RNZipArchiveModule.java of react-native-zip-archive. */
export function createZipArchiveModule(
  phone: PhoneContext,
): Pick<ZipArchiveSpec, FakedMethod> {
  const { platform, storage } = phone;
  const archiver = createNodeArchiver(storage.rootDirectory);
  let controller = new AbortController();

  async function runOperation(
    errorCode: string,
    operation: (options: ArchiveOptions) => Promise<void>,
  ): Promise<void> {
    controller = new AbortController();
    const { signal } = controller;
    const onProgress = (progress: number): void =>
      phone
        .getBridge()
        .emitDeviceEvent('zipArchiveProgressEvent', { progress, filePath: '' });
    try {
      storage.assertFreeSpace();
      await operation({ signal, onProgress });
    } catch (error) {
      if (signal.aborted) {
        throw new NativeError('ERR_CANCELLED', 'Operation cancelled');
      }
      // iOS gives no cause for a failed zip.
      const message = errorCode === 'ERR_ZIP' ? 'unable to zip' : String(error);
      throw new NativeError(errorCode, message);
    }
  }

  async function listContents(
    archivePath: string,
  ): ReturnType<ZipArchiveSpec['listContents']> {
    const entries = await archiver.listEntries(archivePath).catch(() => {
      throw platform === 'android' && storage.getStats(archivePath)
        ? new NativeError('ERR_CORRUPT_ARCHIVE', 'Zip headers not found')
        : new NativeError('ERR_FILE_NOT_FOUND', 'failed to open zip file');
    });
    return entries.map(entry => ({
      ...entry,
      compressedSize: entry.size,
      isDirectory: entry.path.endsWith('/'),
    }));
  }

  return {
    ...EVENT_EMITTER_METHODS,
    zipFiles: defineAsyncMethod(
      [z.array(pathSchema), pathSchema, levelSchema],
      async (sourcePaths, archivePath) => {
        await runOperation('ERR_ZIP', options =>
          archiver.createArchive({ sourcePaths, archivePath }, options),
        );
        return archivePath;
      },
    ),
    listContents: defineAsyncMethod([pathSchema, charsetSchema], listContents),
    unzip: defineAsyncMethod(
      [pathSchema, pathSchema, charsetSchema, entriesSchema],
      async (archivePath, outputDirectory, _charset, entryPaths) => {
        const entries = await listContents(archivePath);
        const entryPath = entryPaths?.[0];
        if (entryPath && !entries.some(({ path }) => path === entryPath)) {
          throw new NativeError(
            'ERR_INVALID_ARGS',
            'None of the requested entries were found in the archive',
          );
        }
        const request = { archivePath, outputDirectory, entryPath };
        await runOperation('ERR_UNZIP', options =>
          archiver.extractArchive(request, options),
        );
        return outputDirectory;
      },
    ),
    cancel: defineAsyncMethod([], () => controller.abort()),
  };
}
