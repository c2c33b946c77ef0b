import { BATCH_PREFIX } from '@/lib/sync/object-keys';
import { syncOnce } from '../../../dev/cloud/sync-once';
import { createSyncedPhones } from '../../support/cloud';
import { createTestServices } from '../../support/create-test-services';
import { readAllRecords } from '../../support/sync';

const VERIFICATION = { shouldVerify: true };

async function damageBatches() {
  const phones = await createSyncedPhones();
  const damagedKeys = await phones.cloud.listKeys(BATCH_PREFIX);
  for (const key of damagedKeys) {
    phones.cloud.objects.set(key, Uint8Array.of(0));
  }
  return { ...phones, damagedKeys, newPhone: await createTestServices() };
}

describe('verification by a phone that applied the damaged batch', () => {
  it('gives a new phone every record', async () => {
    const { cloud, first, newPhone } = await damageBatches();

    await syncOnce(first, cloud, VERIFICATION);
    await syncOnce(newPhone, cloud);

    expect(await readAllRecords(newPhone)).toEqual(await readAllRecords(first));
  });

  it('leaves nothing unreadable in the cloud', async () => {
    const { cloud, first, newPhone } = await damageBatches();

    await syncOnce(first, cloud, VERIFICATION);
    const result = await syncOnce(newPhone, cloud);

    expect(result.unreadableObjectCount).toBe(0);
  });
});

it('a phone that never read a damaged batch does not delete it', async () => {
  const { cloud, damagedKeys, newPhone } = await damageBatches();
  await syncOnce(newPhone, cloud);

  await syncOnce(newPhone, cloud, VERIFICATION);

  expect(await cloud.listKeys(BATCH_PREFIX)).toEqual(damagedKeys);
});

it('verification uploads nothing when every batch is readable', async () => {
  const { cloud, first } = await createSyncedPhones();
  const writeObject = jest.spyOn(cloud, 'writeObject');

  await syncOnce(first, cloud, VERIFICATION);

  expect(writeObject).not.toHaveBeenCalled();
});
