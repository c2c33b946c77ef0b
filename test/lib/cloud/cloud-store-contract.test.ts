import { createICloudStore } from '@/lib/cloud/icloud-store';
import type { CloudStore } from '@/services/cloud';
import { InMemoryCloudStore } from '../../../dev/cloud/in-memory-cloud-store';
import {
  addICloud,
  createServerAccount,
  setUpServer,
} from '../../support/cloud';
import { createTestServices } from '../../support/create-test-services';
import { connectFakePhone } from '../../support/fake-phone';

const ALL_BYTE_VALUES = Uint8Array.from({ length: 256 }, (_, index) => index);

const getServer = setUpServer();

async function createNativeICloudStore() {
  connectFakePhone('ios');
  const { iCloudDrive } = jest.requireActual('@/native/cloud');
  const { fileSystem } = jest.requireActual('@/native/file-system');
  return createICloudStore(
    iCloudDrive,
    fileSystem,
    await iCloudDrive.getAccountId(),
  );
}

describe.each<[string, () => Promise<CloudStore>]>([
  ['in-memory', async () => new InMemoryCloudStore()],
  ['iCloud', async () => addICloud(await createTestServices()).store],
  ['native iCloud', createNativeICloudStore],
  ['server', async () => (await createServerAccount(getServer())).store],
])('the %s store', (_name, createStore) => {
  let store: CloudStore;
  beforeEach(async () => {
    store = await createStore();
  });

  it('starts empty', async () => {
    expect(await store.listKeys('')).toEqual([]);
  });

  it('reads back the bytes that were written', async () => {
    await store.writeObject('photos/a/b/full', ALL_BYTE_VALUES);

    expect(await store.readObject('photos/a/b/full')).toEqual(ALL_BYTE_VALUES);
  });

  it('writes only the viewed part of a larger buffer', async () => {
    await store.writeObject('batches/a', ALL_BYTE_VALUES.subarray(5, 7));

    expect(await store.readObject('batches/a')).toEqual(Uint8Array.of(5, 6));
  });

  it('returns null for a missing key', async () => {
    expect(await store.readObject('batches/missing')).toBeNull();
  });

  it('lists only the keys with the prefix', async () => {
    for (const key of ['batches/a', 'batches/b', 'photos/a/b/full']) {
      await store.writeObject(key, ALL_BYTE_VALUES);
    }

    const keys = await store.listKeys('batches/');

    expect(keys.sort()).toEqual(['batches/a', 'batches/b']);
  });

  it('keeps the first write of a key', async () => {
    await store.writeObject('batches/a', Uint8Array.of(1));
    await store.writeObject('batches/a', Uint8Array.of(2));

    expect(await store.readObject('batches/a')).toEqual(Uint8Array.of(1));
  });

  it('no longer lists a deleted key', async () => {
    await store.writeObject('batches/a', ALL_BYTE_VALUES);

    await store.deleteObject('batches/a');

    expect(await store.listKeys('')).toEqual([]);
  });

  it('accepts the deletion of a missing key', async () => {
    await expect(
      store.deleteObject('batches/missing'),
    ).resolves.toBeUndefined();
  });

  it('has an empty upload queue once a write has reached the cloud', async () => {
    await store.writeObject('batches/a', ALL_BYTE_VALUES);

    expect(await store.getUploadQueue()).toEqual({
      keys: [],
      isStorageFull: false,
    });
  });
});
