import { getUserMessage, STORAGE_FULL_MESSAGE } from '@/domain/errors';
import { rethrowSqlError, rethrowStorageError } from '@/native/storage-errors';
import { CORRUPT_DATABASE_CODE } from '@/services/sql-driver';

describe('rethrowStorageError', () => {
  it.each([
    ['Android', new Error('write failed: ENOSPC (No space left on device)')],
    ['iOS', new Error('Code=28 "No space left on device"')],
  ])('turns a full disk on %s into the storage message', async (_, error) => {
    const message = await Promise.reject(error)
      .catch(rethrowStorageError)
      .catch(getUserMessage);

    expect(message).toBe(STORAGE_FULL_MESSAGE);
  });

  it('rethrows any other error unchanged', async () => {
    const error = new Error('open failed: EACCES (Permission denied)');

    await expect(Promise.reject(error).catch(rethrowStorageError)).rejects.toBe(
      error,
    );
  });
});

describe('rethrowSqlError', () => {
  it.each([
    ['SQLITE_FULL', 13, 13, 'ENOSPC'],
    ['SQLITE_IOERR_SHMOPEN', 10, 4618, 'ENOSPC'],
    ['SQLITE_IOERR_SHMSIZE', 10, 4874, 'ENOSPC'],
    ['SQLITE_CORRUPT_VTAB', 11, 267, CORRUPT_DATABASE_CODE],
    ['SQLITE_NOTADB', 26, 26, CORRUPT_DATABASE_CODE],
    ['SQLITE_BUSY', 5, 5, 5],
  ])('maps the code of %s', async (name, code, extendedCode, expectedCode) => {
    const error = Object.assign(new Error(name), { code, extendedCode });

    await expect(
      Promise.reject(error).catch(rethrowSqlError),
    ).rejects.toMatchObject({ code: expectedCode });
  });
});
