import { NativeError } from '../../dev/phone/native-method';
import { PLATFORMS, type Platform } from '../../dev/phone/phone-context';
import {
  connectFakePhone,
  flushBridge,
  restartApp,
} from '../support/fake-phone';

const BYTES = Uint8Array.of(1, 2, 3);

function loadAdapter(platform: Platform) {
  return {
    phone: connectFakePhone(platform),
    ...jest.requireActual('@/native/cloud'),
  };
}

describe.each(PLATFORMS)('the keychain on %s', platform => {
  it('keeps a secret across a restart', async () => {
    const { phone, secureStorage } = loadAdapter(platform);
    await secureStorage.writeSecret('phrase', 'oak elm');
    restartApp(phone);

    const secret = await jest
      .requireActual('@/native/cloud')
      .secureStorage.readSecret('phrase');

    expect(secret).toBe('oak elm');
  });

  it('returns null for a secret of another name', async () => {
    const { secureStorage } = loadAdapter(platform);
    await secureStorage.writeSecret('phrase', 'oak elm');

    expect(await secureStorage.readSecret('other')).toBeNull();
  });

  it('deletes a secret', async () => {
    const { secureStorage } = loadAdapter(platform);
    await secureStorage.writeSecret('phrase', 'oak elm');

    await secureStorage.deleteSecret('phrase');

    expect(await secureStorage.readSecret('phrase')).toBeNull();
  });

  it.each(['readSecret', 'writeSecret'])(
    'rejects %s while it is inaccessible',
    async method => {
      const { phone, secureStorage } = loadAdapter(platform);
      phone.keychain.error = new NativeError(
        'E_STORAGE_ACCESS_ERROR',
        'locked',
      );

      await expect(secureStorage[method]('phrase', 'oak elm')).rejects.toThrow(
        'locked',
      );
    },
  );
});

describe.each(PLATFORMS)('connectivity on %s', platform => {
  it.each([
    { types: [], expectedCount: 0 },
    { types: ['wifi'], expectedCount: 0 },
    { types: ['none'], expectedCount: 0 },
    { types: ['none', 'wifi'], expectedCount: 1 },
    { types: ['cellular'], expectedCount: 1 },
  ])(
    'reports $expectedCount reconnects from Wi-Fi through $types',
    async ({ types, expectedCount }) => {
      const { phone, connectivity } = loadAdapter(platform);
      const listener = jest.fn();
      connectivity.subscribeToReconnect(listener);
      await flushBridge();

      for (const type of types) phone.netInfo.setConnectionType(type);
      await flushBridge();

      expect(listener).toHaveBeenCalledTimes(expectedCount);
    },
  );

  it('probes no address', async () => {
    const fetchSpy = jest
      .spyOn(globalThis, 'fetch')
      .mockResolvedValue(new Response());
    const { connectivity } = loadAdapter(platform);

    connectivity.subscribeToReconnect(jest.fn());
    await flushBridge();

    expect(fetchSpy).not.toHaveBeenCalled();
    fetchSpy.mockRestore();
  });
});

describe('iCloud', () => {
  async function createStore() {
    const { phone, iCloudDrive } = loadAdapter('ios');
    const { fileSystem } = jest.requireActual('@/native/file-system');
    const { createICloudStore } = jest.requireActual(
      '@/lib/cloud/icloud-store',
    );
    const accountId = await iCloudDrive.getAccountId();
    const store = createICloudStore(iCloudDrive, fileSystem, accountId);
    await store.writeObject('batches/a', BYTES);
    return { phone, store, fileSystem };
  }

  it('is absent on Android', () => {
    expect(loadAdapter('android').iCloudDrive).toBeNull();
  });

  it('leaves no temporary file', async () => {
    const { store, fileSystem } = await createStore();

    await store.writeObject('batches/a', BYTES);
    await store.readObject('batches/a');

    expect(await fileSystem.listDirectory('/cache')).toEqual([]);
  });

  it.each([
    { accountId: null, expectedReason: 'signedOut' },
    { accountId: 'account-2', expectedReason: 'accountChanged' },
  ])(
    'rejects as $expectedReason when accountId becomes $accountId',
    async ({ accountId, expectedReason }) => {
      const { phone, store } = await createStore();
      phone.iCloudDrive.accountId = accountId;

      await expect(store.listKeys('')).rejects.toMatchObject({
        reason: expectedReason,
      });
    },
  );

  it('reports the uploads that a full account holds back', async () => {
    const { phone, store } = await createStore();
    phone.iCloudDrive.isOverQuota = true;

    expect(await store.getUploadQueue()).toEqual({
      keys: ['batches/a'],
      isStorageFull: true,
    });
  });

  it('rejects a download to a full disk with ENOSPC', async () => {
    const { phone, store } = await createStore();
    phone.storage.freeByteCount = 0;

    await expect(store.readObject('batches/a')).rejects.toMatchObject({
      code: 'ENOSPC',
    });
  });
});
