import { getUserMessage, STORAGE_FULL_MESSAGE } from '@/domain/errors';
import { rethrowStorageError } from '@/native/storage-errors';

describe('rethrowStorageError', () => {
  it.each([
    ['Android', new Error('write failed: ENOSPC (No space left on device)')],
    ['iOS', new Error('Code=28 "No space left on device"')],
    ['SQLite', Object.assign(new Error('disk is full'), { code: 13 })],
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
