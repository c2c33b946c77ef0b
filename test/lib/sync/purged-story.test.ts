import { deleteRecords } from '@/db/records';
import { listStories } from '@/db/repositories/stories';
import { purgeDeletedRecords } from '@/lib/recently-deleted/purge';
import { restoreItem } from '@/lib/recently-deleted/restore-item';
import { saveMoment } from '@/lib/moments/save-moment';
import { CloudError } from '@/lib/sync/cloud-error';
import { ATTACHMENT_PREFIX } from '@/lib/sync/object-keys';
import { InMemoryCloudStore } from '../../../dev/cloud/in-memory-cloud-store';
import { syncOnce } from '../../../dev/cloud/sync-once';
import { createSyncedPhones } from '../../support/cloud';
import {
  addMoment,
  importTestPhoto,
  readMoment,
  type TestStory,
} from '../../support/factories';
import { readAllRecords } from '../../support/sync';

/** The second phone is offline from before the deletion until after the purge. */
async function purgeStoryOnFirstPhone() {
  const phones = await createSyncedPhones();
  const { first, syncPhones } = phones;
  await first.database.write(transaction =>
    deleteRecords(transaction, 'story', [first.storyId]),
  );
  first.clock.advanceDays(31);
  await syncPhones(first);
  return phones;
}

async function readContentKinds(phone: TestStory) {
  const records = await readAllRecords(phone);
  return records.filter(({ content }) => content).map(({ kind }) => kind);
}

it('purges the story on a phone that has not edited it', async () => {
  const { second, syncPhones } = await purgeStoryOnFirstPhone();

  await syncPhones(second);

  expect(await readContentKinds(second)).toEqual([]);
});

it('leaves the same tombstones on a phone that missed the last edit', async () => {
  const { first, second, moment, syncPhones } = await createSyncedPhones();
  await saveMoment(first, { ...moment, isPrivate: true });
  await syncPhones(first, second);
  await saveMoment(first, { ...moment, isPrivate: true, title: 'Renamed' });
  await first.database.write(transaction =>
    deleteRecords(transaction, 'story', [first.storyId]),
  );
  await purgeDeletedRecords(first, 'story', [first.storyId]);

  await syncPhones(first, second, first, second);

  expect(await readAllRecords(second)).toEqual(await readAllRecords(first));
});

/** Syncs the records, then loses the connection before the photos. */
async function syncRecordsOnly(phone: TestStory, cloud: InMemoryCloudStore) {
  const listKeys = cloud.listKeys.bind(cloud);
  cloud.listKeys = prefix =>
    prefix === ATTACHMENT_PREFIX
      ? Promise.reject(new CloudError('unreachable', 'the connection is lost'))
      : listKeys(prefix);
  await Promise.allSettled([syncOnce(phone, cloud)]);
  cloud.listKeys = listKeys;
}

it('deletes a purged photo that the phone restoring the story never had', async () => {
  const { cloud, first, second, syncPhones } = await createSyncedPhones();
  const photo = await importTestPhoto(first);
  await addMoment(first, { photos: [photo] });
  await syncPhones(first);
  for (const { database, storyId } of [first, second]) {
    await database.write(transaction =>
      deleteRecords(transaction, 'story', [storyId]),
    );
  }
  await purgeDeletedRecords(first, 'story', [first.storyId]);
  await syncRecordsOnly(first, cloud);
  await restoreItem(second, { kind: 'story', id: second.storyId });

  await syncPhones(second, first);

  expect([...cloud.objects.keys()].join()).not.toContain(photo.id);
});

describe('a purged story that an offline phone has edited', () => {
  async function syncOfflineEdit() {
    const phones = await purgeStoryOnFirstPhone();
    const { first, second, syncPhones } = phones;
    const photos = [await importTestPhoto(second)];
    const offlineMoment = await addMoment(second, { photos });
    await syncPhones(second, first);
    return { ...phones, offlineMoment };
  }

  it('stays deleted', async () => {
    const { second } = await syncOfflineEdit();

    expect(await second.database.read(listStories)).toEqual([]);
  });

  it('can be restored with the edit on either phone', async () => {
    const { first, offlineMoment } = await syncOfflineEdit();

    await restoreItem(first, { kind: 'story', id: first.storyId });

    expect(await readMoment(first, offlineMoment.id)).toMatchObject({
      photos: [{ status: 'local' }],
    });
  });

  it('is purged 30 days later', async () => {
    const { second, syncPhones } = await syncOfflineEdit();

    second.clock.advanceDays(31);
    await syncPhones(second);

    expect(await readContentKinds(second)).toEqual([]);
  });
});

it('retains a later edit whose batch has not left the phone', async () => {
  const { second, syncPhones } = await purgeStoryOnFirstPhone();
  second.clock.advanceDays(1);
  const moment = await addMoment(second);
  await syncOnce(second, new InMemoryCloudStore());

  await syncPhones(second);
  await restoreItem(second, { kind: 'story', id: second.storyId });

  expect(await readMoment(second, moment.id)).not.toBeNull();
});
