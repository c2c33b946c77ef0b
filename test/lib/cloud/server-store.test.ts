import { createRecoveryPhrase } from '@/domain/recovery-phrase';
import { fetchServerUsage } from '@/lib/cloud/server-account';
import { createServerStore } from '@/lib/cloud/server-store';
import { syncOnce } from '../../../dev/cloud/sync-once';
import { queryDatabase } from '../../../dev/server/postgres';
import { createServerAccount, setUpServer } from '../../support/cloud';
import { createTestServices } from '../../support/create-test-services';
import { createTestStory } from '../../support/factories';
import { readAllRecords } from '../../support/sync';

const QUOTA_BYTE_COUNT = 100_000;

const getServer = setUpServer({
  ACCOUNT_QUOTA_BYTES: String(QUOTA_BYTE_COUNT),
});

function runSql(sql: string, params?: unknown[]) {
  return queryDatabase(getServer().databaseUrl, sql, params);
}

it('reports a tampered batch and changes nothing', async () => {
  const { store } = await createServerAccount(getServer());
  await syncOnce(await createTestStory(), store);
  await runSql(
    `UPDATE object_chunks SET content = set_byte(content, 40, get_byte(content, 40) # 1)
     FROM objects WHERE id = object_id AND key = ANY($1)`,
    [await store.listKeys('')],
  );
  const newPhone = await createTestServices();

  const result = await syncOnce(newPhone, store);

  expect(result.unreadableObjectCount).toBe(1);
  expect(await readAllRecords(newPhone)).toEqual([]);
});

it('rejects an object that the server returns under another key', async () => {
  const { store } = await createServerAccount(getServer());
  await store.writeObject('photos/original', Uint8Array.of(1));
  await runSql(
    "UPDATE objects SET key = 'photos/other' WHERE key = 'photos/original'",
  );

  await expect(store.readObject('photos/other')).rejects.toMatchObject({
    reason: 'unreadable',
  });
});

it('rejects a wrong phrase and changes nothing', async () => {
  const store = await createServerStore(
    getServer().url,
    createRecoveryPhrase(),
  );
  const phone = await createTestStory();
  const expectedRecords = await readAllRecords(phone);

  await expect(syncOnce(phone, store)).rejects.toMatchObject({
    reason: 'signedOut',
  });
  expect(await readAllRecords(phone)).toEqual(expectedRecords);
});

it('encrypts equal content differently each time', async () => {
  const { store } = await createServerAccount(getServer());
  const readCiphertext = async () => {
    await store.deleteObject('batches/same');
    await store.writeObject('batches/same', Uint8Array.of(1));
    return runSql(
      "SELECT content FROM object_chunks JOIN objects ON id = object_id WHERE key = 'batches/same'",
    );
  };

  expect(await readCiphertext()).not.toEqual(await readCiphertext());
});

it('reports a full quota', async () => {
  const { store } = await createServerAccount(getServer());

  await expect(
    store.writeObject('photos/a', new Uint8Array(QUOTA_BYTE_COUNT)),
  ).rejects.toMatchObject({ reason: 'storageFull' });
});

it('lists more keys than fit in one page', async () => {
  const { store } = await createServerAccount(getServer());
  await store.writeObject('photos/first', Uint8Array.of(1));
  await runSql(
    `INSERT INTO objects (account_id, key)
     SELECT account_id, 'photos/' || number
     FROM objects, generate_series(1, 5500) AS number WHERE key = 'photos/first'`,
  );

  expect(await store.listKeys('photos/')).toHaveLength(5501);
});

it('reports an address that is not the API as unreachable', async () => {
  const { serverUrl, phrase } = await createServerAccount(getServer());

  await expect(
    fetchServerUsage({ serverUrl: `${serverUrl}/blog`, phrase }),
  ).rejects.toMatchObject({ reason: 'unreachable' });
});
