import { sql } from 'drizzle-orm';
import { saveMoment } from '@/lib/moments/save-moment';
import { beginCompaction } from '@/lib/sync/compaction';
import { BATCH_PREFIX, createBatchKey } from '@/lib/sync/object-keys';
import { InMemoryCloudStore } from '../../../dev/cloud/in-memory-cloud-store';
import { syncOnce } from '../../../dev/cloud/sync-once';
import { createSyncedPhones } from '../../support/cloud';
import { createTestServices } from '../../support/create-test-services';
import { addMoment, readMoments } from '../../support/factories';
import { readAllRecords } from '../../support/sync';

describe.each([
  ['an invalid value', `precision = 'dax'`],
  ['malformed JSON', `place = '{"label'`],
  ['a valid but wrong value', `title = 'A day at the seaSide'`],
  ['a wrong version', `deletion_count = 64`],
])('a row with %s', (_, assignment) => {
  async function damageMoment() {
    const phones = await createSyncedPhones();
    await phones.first.database.write(transaction =>
      transaction.run(sql.raw(`update moments set ${assignment}`)),
    );
    return { ...phones, newPhone: await createTestServices() };
  }

  it('does not replace its good copy in a compaction', async () => {
    const { first, second, newPhone, syncPhones } = await damageMoment();
    await first.database.write(beginCompaction);

    await syncPhones(first, newPhone);

    expect(await readAllRecords(newPhone)).toEqual(
      await readAllRecords(second),
    );
  });

  it('is repaired by verification', async () => {
    const { cloud, first, second } = await damageMoment();

    await syncOnce(first, cloud, { shouldVerify: true });

    expect(await readAllRecords(first)).toEqual(await readAllRecords(second));
  });

  it('is reported when the cloud has no good copy', async () => {
    const { first } = await damageMoment();

    const result = await syncOnce(first, new InMemoryCloudStore());

    expect(result.unreadableObjectCount).toBe(1);
  });

  it('keeps no other record from a new cloud', async () => {
    const { first, newPhone } = await damageMoment();
    const cloud = new InMemoryCloudStore();
    await addMoment(first, { title: 'Undamaged' });

    await syncOnce(first, cloud);
    await syncOnce(newPhone, cloud);

    expect(
      await readMoments({ ...newPhone, storyId: first.storyId }),
    ).toMatchObject([{ title: 'Undamaged' }]);
  });
});

it('repairs a row to its latest state when an older one arrives', async () => {
  const { cloud, first, moment, syncPhones } = await createSyncedPhones();
  const [olderKey] = await cloud.listKeys(BATCH_PREFIX);
  await saveMoment(first, { ...moment, title: 'Latest' });
  await syncPhones(first);
  await first.database.write(transaction =>
    transaction.run(sql`update moments set precision = 'dax'`),
  );
  await cloud.writeObject(createBatchKey(), cloud.objects.get(olderKey));

  await syncPhones(first);

  expect(await readMoments(first)).toMatchObject([
    { title: 'Latest', precision: 'day' },
  ]);
});
