import { getErrorCode } from '@/domain/errors';
import { CORRUPT_DATABASE_CODE } from '@/services/sql-driver';

const SQLITE_CORRUPT = 11;
const SQLITE_FULL = 13;
const SQLITE_NOTADB = 26;
/** SQLITE_IOERR_SHMOPEN and SQLITE_IOERR_SHMSIZE: the -shm file cannot be created or grown. */
const SHM_EXTENDED_CODES: unknown[] = [4618, 4874];
// The file libraries report a full disk only in the system's message.
const STORAGE_FULL_PATTERN = /No space left on device|enough space/;

/** Rethrows `error`, with the code `ENOSPC` when its cause is a full disk. */
export function rethrowStorageError(error: unknown): never {
  const isStorageFull =
    error instanceof Error && STORAGE_FULL_PATTERN.test(error.message);
  throw isStorageFull ? createCodedError('ENOSPC', error) : error;
}

/** Rethrows an error of op-sqlite with the code that `SqlDriver` specifies. */
export function rethrowSqlError(error: unknown): never {
  const code = getErrorCode(error);
  const extendedCode =
    error instanceof Error && 'extendedCode' in error && error.extendedCode;
  if (code === SQLITE_FULL || SHM_EXTENDED_CODES.includes(extendedCode)) {
    throw createCodedError('ENOSPC', error);
  }
  if (code === SQLITE_CORRUPT || code === SQLITE_NOTADB) {
    throw createCodedError(CORRUPT_DATABASE_CODE, error);
  }
  throw error;
}

/** Returns an error with the `code` that a service's interface specifies. `cause` gives its message. */
export function createCodedError(code: string, cause: unknown): Error {
  return Object.assign(new Error(String(cause)), { code, cause });
}
