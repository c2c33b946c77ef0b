import { REQUEST_TIMEOUT_MS } from '@/lib/cloud/timeouts';
import { addICloud } from '../../support/cloud';
import { createTestServices } from '../../support/create-test-services';

const BYTES = Uint8Array.of(1);

async function createPhone() {
  return addICloud(await createTestServices());
}

afterEach(() => jest.useRealTimers());

it('writes nothing to another account', async () => {
  const { iCloudDrive, store } = await createPhone();
  iCloudDrive.accountId = 'someone else';

  await expect(store.writeObject('batches/a', BYTES)).rejects.toMatchObject({
    reason: 'accountChanged',
  });
  expect(iCloudDrive.files.size).toBe(0);
});

it('reports a write that has not been uploaded', async () => {
  const { iCloudDrive, store } = await createPhone();
  iCloudDrive.uploadState = 'stalled';

  await store.writeObject('batches/a', BYTES);

  expect((await store.getUploadQueue()).keys).toEqual(['batches/a']);
});

it('ignores a file that is not an object', async () => {
  const { iCloudDrive, store } = await createPhone();
  iCloudDrive.files.set('batches+a 2.object', BYTES);

  expect(await store.listKeys('')).toEqual([]);
});

it('refuses an object of more than 32 MB', async () => {
  const { iCloudDrive, store } = await createPhone();
  iCloudDrive.files.set('batches+a.object', new Uint8Array(2 ** 25 + 1));

  await expect(store.readObject('batches/a')).rejects.toMatchObject({
    reason: 'unreadable',
  });
});

it('leaves no temporary file', async () => {
  const { fileSystem, store } = await createPhone();

  await store.writeObject('batches/a', BYTES);
  await store.readObject('batches/a');

  expect(await fileSystem.listDirectory(fileSystem.cacheDirectory)).toEqual([]);
});

it('gives up on a listing that never finishes', async () => {
  const { iCloudDrive, store } = await createPhone();
  iCloudDrive.listFiles = () => new Promise(() => {});
  jest.useFakeTimers();

  const outcome = store.listKeys('').catch(error => error);
  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);

  expect(await outcome).toMatchObject({ reason: 'unreachable' });
});
