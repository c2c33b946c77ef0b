import { sql } from 'drizzle-orm';
import { deleteRecords, updateRecords } from '@/db/records';
import { purgeDeletedRecords } from '@/lib/recently-deleted/purge';
import { deleteMoment } from '@/lib/moments/edit-moment';
import { saveMoment } from '@/lib/moments/save-moment';
import { deleteStory } from '@/lib/stories/manage-stories';
import { beginCompaction } from '@/lib/sync/compaction';
import { BATCH_PREFIX, createBatchKey } from '@/lib/sync/object-keys';
import { SyncSession } from '@/lib/sync/sync-session';
import { InMemoryCloudStore } from '../../../dev/cloud/in-memory-cloud-store';
import { syncOnce } from '../../../dev/cloud/sync-once';
import { createSyncedPhones } from '../../support/cloud';
import { createTestServices } from '../../support/create-test-services';
import {
  addMoment,
  importTestPhoto,
  readMoments,
  type TestStory,
} from '../../support/factories';
import { readAllRecords } from '../../support/sync';

const WRONG_TITLE = `title = 'A day at the seaSide'`;

function damageMoments({ database }: TestStory, assignment: string) {
  return database.write(transaction =>
    transaction.run(sql.raw(`update moments set ${assignment}`)),
  );
}

describe.each([
  ['an invalid value', `precision = 'dax'`],
  ['malformed JSON', `place = '{"label'`],
  ['a valid but wrong value', WRONG_TITLE],
  ['a wrong version', `deletion_count = 64`],
])('a row with %s', (_, assignment) => {
  async function damageMoment() {
    const phones = await createSyncedPhones();
    await damageMoments(phones.first, assignment);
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
  await damageMoments(first, `precision = 'dax'`);
  await cloud.writeObject(createBatchKey(), cloud.objects.get(olderKey));

  await syncPhones(first);

  expect(await readMoments(first)).toMatchObject([
    { title: 'Latest', precision: 'day' },
  ]);
});

it('uploads an edit of a damaged row without the damage', async () => {
  const { first, second, moment, syncPhones } = await createSyncedPhones();
  await damageMoments(first, WRONG_TITLE);
  await first.database.write(transaction =>
    updateRecords(transaction, 'moment', [moment.id], { text: 'Edited' }),
  );

  await syncPhones(first, second);

  expect(await readMoments(second)).toMatchObject([
    { title: moment.title, text: 'Edited' },
  ]);
});

it('uploads the deletion of a damaged row without the damage', async () => {
  const { first, second, moment, syncPhones } = await createSyncedPhones();
  await damageMoments(first, WRONG_TITLE);
  await first.database.write(transaction =>
    deleteRecords(transaction, 'moment', [moment.id]),
  );

  await syncPhones(first, second);

  const records = await readAllRecords(second);
  expect(records.find(({ id }) => id === moment.id)).toMatchObject({
    version: { deletedAt: expect.any(Number) },
    content: { title: moment.title },
  });
});

it('repairs a row that is damaged twice in one session', async () => {
  const { cloud, first, moment } = await createSyncedPhones();
  const session = new SyncSession(cloud, first.clock);

  for (let round = 0; round < 2; round++) {
    await damageMoments(first, WRONG_TITLE);
    await first.database.write(beginCompaction);
    await syncOnce(first, cloud, { session });
    await syncOnce(first, cloud, { session });
  }

  expect(await readMoments(first)).toMatchObject([{ title: moment.title }]);
});

it('repairs a row that was synced before rows had checksums', async () => {
  const { first, moment, syncPhones } = await createSyncedPhones();
  await damageMoments(first, 'row_checksum = null');
  await syncPhones(first);
  await damageMoments(first, WRONG_TITLE);
  await first.database.write(beginCompaction);

  await syncPhones(first);

  expect(await readMoments(first)).toMatchObject([{ title: moment.title }]);
});

describe('a damaged moment with an unsent photo, which another phone purged', () => {
  async function syncPurge() {
    const phones = await createSyncedPhones();
    const { cloud, first, second, moment, syncPhones } = phones;
    const photo = await importTestPhoto(first);
    await saveMoment(first, { ...moment, photos: [photo] });
    await first.database.write(transaction =>
      transaction.run(sql`update moments set precision = 'dax'`),
    );
    await deleteMoment(second, moment.id);
    await purgeDeletedRecords(second, 'moment', [moment.id]);
    await syncPhones(second);
    const result = await syncOnce(first, cloud);
    return { ...phones, photo, result };
  }

  it('keeps the photo', async () => {
    const { first, photo } = await syncPurge();

    expect(await readAllRecords(first)).toContainEqual(
      expect.objectContaining({ id: photo.id, content: expect.anything() }),
    );
  });

  it('does not upload what the other phone would delete again', async () => {
    const { cloud, photo } = await syncPurge();

    expect((await cloud.listKeys('photos/')).join()).not.toContain(photo.id);
  });

  it('is reported', async () => {
    const { result } = await syncPurge();

    expect(result.unreadableObjectCount).toBeGreaterThan(0);
  });
});

it('does not spread a damaged deletion count through the purge of its story', async () => {
  const { first, second, moment, syncPhones } = await createSyncedPhones();
  await first.database.write(transaction =>
    transaction.run(sql`update moments set deletion_count = 64`),
  );
  await deleteStory(first, first.storyId);
  await purgeDeletedRecords(first, 'story', [first.storyId]);

  await syncPhones(first, second);

  const records = await readAllRecords(second);
  expect(records.find(({ id }) => id === moment.id).version.deletionCount).toBe(
    0,
  );
});
