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
} from '@/services/archiver';
import { rethrowStorageError } from './storage-errors';

// iOS reports an archive that it cannot open as FILE_NOT_FOUND.
const CORRUPT_ARCHIVE_CODES: unknown[] = [
  ErrorCodes.CORRUPT_ARCHIVE,
  ErrorCodes.FILE_NOT_FOUND,
  ErrorCodes.UNSAFE_PATH,
  ErrorCodes.UNZIP,
];
const WRITE_FAILURE_PATTERN = /failed to write|No space left on device/;

export const archiver: Archiver = {
  createArchive({ sourcePaths, archivePath }, options) {
    // Only a list of files can be cancelled on iOS. For a list, Android's
    // progress is always 1, but both platforms emit one event for each file.
    let eventCount = 0;
    return runOperation(
      // Nearly all of the bytes are JPEG, which does not compress.
      () => zip(sourcePaths, archivePath, NO_COMPRESSION),
      () => Math.min(1, eventCount++ / sourcePaths.length),
      options,
    ).catch(rethrowStorageError);
  },
  listEntries: archivePath => listContents(archivePath).catch(rethrowReadError),
  extractArchive({ archivePath, outputDirectory, entryPath }, options) {
    const entries = entryPath === undefined ? undefined : [entryPath];
    return runOperation(
      () => unzip(archivePath, outputDirectory, { entries }),
      progress => progress,
      options,
    ).catch(rethrowReadError);
  },
};

/** The library's own `signal` option rejects while the native thread is still writing. */
async function runOperation(
  operation: () => Promise<unknown>,
  computeProgress: (reportedProgress: number) => number,
  options?: ArchiveOptions,
): Promise<void> {
  const cancelOperation = (): void => void cancel().catch(console.error);
  const subscription = subscribe(({ progress }) =>
    options?.onProgress(computeProgress(progress)),
  );
  options?.signal.addEventListener('abort', cancelOperation);
  try {
    await operation();
  } finally {
    options?.signal.removeEventListener('abort', cancelOperation);
    subscription.remove();
  }
}

function rethrowReadError(error: unknown): never {
  if (WRITE_FAILURE_PATTERN.test(String(error))) {
    throw Object.assign(new Error(String(error)), { code: 'ENOSPC' });
  }
  if (!CORRUPT_ARCHIVE_CODES.includes(getErrorCode(error))) throw error;
  throw Object.assign(new Error(String(error)), { code: CORRUPT_ARCHIVE_CODE });
}
