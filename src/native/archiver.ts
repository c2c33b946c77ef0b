import NativeZipWriter from 'heartwood-native/src/NativeZipWriter';
import {
  cancel,
  ErrorCodes,
  listContents,
  NO_COMPRESSION,
  subscribe,
  unzip,
  zip,
} from 'react-native-zip-archive';
import { getErrorCode } from '@/domain/errors';
import {
  CORRUPT_ARCHIVE_CODE,
  type ArchiveOptions,
  type Archiver,
  type PackRequest,
} from '@/services/archiver';
import { fileSystem } from './file-system';
import { createCodedError } from './storage-errors';

// iOS reports an archive that it cannot open as FILE_NOT_FOUND.
const CORRUPT_ARCHIVE_CODES: unknown[] = [
  ErrorCodes.CORRUPT_ARCHIVE,
  ErrorCodes.FILE_NOT_FOUND,
  ErrorCodes.UNSAFE_PATH,
  ErrorCodes.UNZIP,
];
const WRITE_FAILURE_PATTERN = /failed to write|No space left on device/;
const PROBE_BYTE_COUNT = 1024 * 1024;

/** A task on a native thread, which reports its progress and can be stopped. */
interface NativeOperation {
  run(): Promise<unknown>;
  cancel(): void;
  subscribe(onProgress: (progress: number) => void): { remove(): void };
}

export const archiver: Archiver = {
  createArchive: (request, options) =>
    runOperation(createPackOperation(request), options).catch(
      (error: unknown) => rethrowWriteError(error, request.archivePath),
    ),
  listEntries: archivePath => listContents(archivePath).catch(rethrowReadError),
  extractArchive({ archivePath, outputDirectory, entryPath }, options) {
    const entries = entryPath === undefined ? undefined : [entryPath];
    const operation = createLibraryOperation(() =>
      unzip(archivePath, outputDirectory, { entries }),
    );
    return runOperation(operation, options).catch(rethrowReadError);
  },
};

/** Neither writer compresses: nearly all of the bytes are JPEG. */
function createPackOperation({
  sourcePaths,
  archivePath,
}: PackRequest): NativeOperation {
  const zipWriter = NativeZipWriter;
  if (!zipWriter) {
    return createLibraryOperation(() =>
      zip(sourcePaths, archivePath, NO_COMPRESSION),
    );
  }
  let fileCount = 0;
  return {
    run: () => zipWriter.writeArchive(sourcePaths, archivePath),
    cancel: () => zipWriter.cancelWrite(),
    subscribe: onProgress =>
      zipWriter.onFileWritten(() =>
        onProgress(++fileCount / sourcePaths.length),
      ),
  };
}

/** The library's own `signal` option rejects while the native thread is still writing. */
function createLibraryOperation(run: () => Promise<unknown>): NativeOperation {
  return {
    run,
    cancel: () => void cancel().catch(console.error),
    subscribe: onProgress => subscribe(({ progress }) => onProgress(progress)),
  };
}

async function runOperation(
  operation: NativeOperation,
  options?: ArchiveOptions,
): Promise<void> {
  const cancelOperation = (): void => operation.cancel();
  const subscription = operation.subscribe(progress =>
    options?.onProgress(progress),
  );
  options?.signal.addEventListener('abort', cancelOperation);
  try {
    await operation.run();
  } finally {
    options?.signal.removeEventListener('abort', cancelOperation);
    subscription.remove();
  }
}

/** iOS gives no cause for a failed zip. On a full disk, one more write to the partial archive does. */
async function rethrowWriteError(
  error: unknown,
  archivePath: string,
): Promise<never> {
  if (getErrorCode(error) === ErrorCodes.ZIP) {
    await fileSystem.appendBytes(archivePath, new Uint8Array(PROBE_BYTE_COUNT));
  }
  throw error;
}

function rethrowReadError(error: unknown): never {
  if (WRITE_FAILURE_PATTERN.test(String(error))) {
    throw createCodedError('ENOSPC', error);
  }
  if (!CORRUPT_ARCHIVE_CODES.includes(getErrorCode(error))) throw error;
  throw createCodedError(CORRUPT_ARCHIVE_CODE, error);
}
