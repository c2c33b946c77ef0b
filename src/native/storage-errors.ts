import { getErrorCode } from '@/domain/errors';

const SQLITE_FULL = 13;
// The file libraries report a full disk only in the system's message.
const STORAGE_FULL_PATTERN = /No space left on device|enough space/;

/** Rethrows `error`, with the code `ENOSPC` when its cause is a full disk. */
export function rethrowStorageError(error: unknown): never {
  const isStorageFull =
    getErrorCode(error) === SQLITE_FULL ||
    (error instanceof Error && STORAGE_FULL_PATTERN.test(error.message));
  if (!isStorageFull) throw error;
  throw Object.assign(new Error('storage is full'), {
    code: 'ENOSPC',
    cause: error,
  });
}
