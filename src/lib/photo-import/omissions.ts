import { getErrorCode } from '@/domain/errors';
import type { Omissions } from '@/domain/photo-import/describe-omissions';
import { CancelledError } from '../cancellation';
import { PhotoTooLargeError } from '../photos/photo-errors';

export function createOmissions(): Omissions {
  return {
    storedCount: 0,
    repeatedCount: 0,
    unreadableFileNames: [],
    oversizedFileNames: [],
  };
}

/** Rethrows a cancellation, and a full disk, which would fail every later file too. */
export function rethrowFatalError(error: unknown): void {
  if (error instanceof CancelledError || getErrorCode(error) === 'ENOSPC')
    throw error;
}

/** Adds `fileName` to `omissions`, unless `error` is fatal. */
export function recordFailedFile(
  omissions: Omissions,
  fileName: string,
  error: unknown,
): void {
  rethrowFatalError(error);
  if (error instanceof PhotoTooLargeError)
    omissions.oversizedFileNames.push(fileName);
  else omissions.unreadableFileNames.push(fileName);
}
