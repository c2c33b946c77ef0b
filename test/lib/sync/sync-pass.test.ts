import { gzipSync } from 'node:zlib';
import { difference, range } from 'es-toolkit';
import { deleteRecords } from '@/db/records';
import { UNSET_FLAG } from '@/domain/enable-wins-flag';
import { EMPTY_HISTORY } from '@/domain/sync/record-version';
import { purgeDeletedRecords } from '@/lib/recently-deleted/purge';
import { saveMoment } from '@/lib/moments/save-moment';
import { getPhotoPath } from '@/lib/photos/photo-files';
import { encodeBatch } from '@/lib/sync/batch-format';
import { CloudError } from '@/lib/sync/cloud-error';
import {
  beginCompaction,
  MAX_SURPLUS_BATCH_COUNT,
} from '@/lib/sync/compaction';
import { SyncSession } from '@/lib/sync/sync-session';
import { InMemoryCloudStore } from '../../../dev/cloud/in-memory-cloud-store';
import { syncOnce } from '../../../dev/cloud/sync-once';
import { seedDemoStory } from '../../../dev/demo/demo-story';
import { addICloud, createSyncedPhones } from '../../support/cloud';
import { createTestServices } from '../../support/create-test-services';
import {
  addMoment,
  createTestStory,
  importTestPhoto,
  readMoment,
} from '../../support/factories';
import { readAllRecords } from '../../support/sync';

function encodeJson(value: unknown) {
  return gzipSync(JSON.stringify(value));
}

it('copies the whole demo story to a new phone', async () => {
  const cloud = new InMemoryCloudStore();
  const phone = await createTestServices();
  await seedDemoStory(phone, { isPremium: false });
  const newPhone = await createTestServices();

  await syncOnce(phone, cloud);
  await syncOnce(newPhone, cloud);

  expect(await readAllRecords(newPhone)).toEqual(await readAllRecords(phone));
});

it('refills a cloud that was emptied', async () => {
  const { cloud, first, second, moment } = await createSyncedPhones();
  cloud.objects.clear();
  const newPhone = await createTestServices();

  await syncOnce(second, cloud);
  await syncOnce(newPhone, cloud);

  expect(await readMoment(newPhone, moment.id)).toMatchObject({
    photos: (await readMoment(first, moment.id)).photos.map(({ id }) => ({
      id,
      status: 'local',
    })),
  });
});

it('does not upload again what a lagging listing omits', async () => {
  const cloud = new InMemoryCloudStore();
  cloud.listKeys = async () => [];
  const phone = await createTestStory();
  const session = new SyncSession(cloud, phone.clock);

  await syncOnce(phone, cloud, { session });
  await syncOnce(phone, cloud, { session });

  expect(cloud.objects.size).toBe(1);
});

describe('a server that is restored from a dump', () => {
  /** The dump lacks the new objects whose keys start with `lostPrefix`. */
  async function syncAfterRestore(lostPrefix: string) {
    const { cloud, first } = await createSyncedPhones();
    cloud.hasListingLag = false;
    const session = new SyncSession(cloud, first.clock);
    const dumpedKeys = [...cloud.objects.keys()];
    await addMoment(first, { photos: [await importTestPhoto(first)] });
    await syncOnce(first, cloud, { session });
    const expectedCount = cloud.objects.size;
    for (const key of difference(
      await cloud.listKeys(lostPrefix),
      dumpedKeys,
    )) {
      cloud.objects.delete(key);
    }

    await syncOnce(first, cloud, { session });
    return { cloud, expectedCount };
  }

  it.each([
    ['records and photos', ''],
    ['photos', 'photos/'],
  ])('gets its lost %s back in the next pass', async (_, lostPrefix) => {
    const { cloud, expectedCount } = await syncAfterRestore(lostPrefix);

    expect(cloud.objects.size).toBe(expectedCount);
  });
});

it('deletes purged photos from a cloud that is too full for a batch', async () => {
  const { cloud, first, moment } = await createSyncedPhones();
  cloud.writeObject = () =>
    Promise.reject(new CloudError('storageFull', 'the quota is full'));
  await first.database.write(transaction =>
    deleteRecords(transaction, 'moment', [moment.id]),
  );
  await purgeDeletedRecords(first, 'moment', [moment.id]);

  await Promise.allSettled([syncOnce(first, cloud)]);

  expect(await cloud.listKeys('photos/')).toEqual([]);
});

describe('an untrusted batch', () => {
  const tombstone = {
    kind: 'photo',
    id: '7d444840-9dc0-41d1-b245-5ffdce74fad2',
    version: { deletedAt: 1, deletionCount: 1, history: EMPTY_HISTORY },
    content: null,
    flag: UNSET_FLAG,
    ownerIds: [],
  };

  it.each([
    ['is empty', new Uint8Array()],
    ['is not gzip', Buffer.from('not a batch at all, but plain text')],
    ['is truncated', encodeBatch([tombstone]).subarray(0, 40)],
    ['inflates past 32 MB', gzipSync(Buffer.alloc(2 ** 26, ' '))],
    ['has no formatVersion', encodeJson({ records: [] })],
    ['has a path for an id', encodeBatch([{ ...tombstone, id: '../../db' }])],
    ['repeats an id', encodeBatch([tombstone, tombstone])],
  ])('is reported and changes nothing when it %s', async (_, bytes) => {
    const cloud = new InMemoryCloudStore();
    await cloud.writeObject('batches/untrusted', bytes);
    const phone = await createTestServices();

    const result = await syncOnce(phone, cloud);

    expect(result.unreadableObjectCount).toBe(1);
    expect(await readAllRecords(phone)).toEqual([]);
  });

  it('loses no valid record to an invalid one', async () => {
    const cloud = new InMemoryCloudStore();
    await cloud.writeObject(
      'batches/mixed',
      encodeBatch([{ kind: 'pet' }, tombstone]),
    );
    const phone = await createTestServices();

    await syncOnce(phone, cloud);

    expect(await readAllRecords(phone)).toEqual([tombstone]);
  });

  it('pauses sync before any upload when its format is newer', async () => {
    const cloud = new InMemoryCloudStore();
    await cloud.writeObject('batches/newer', encodeJson({ formatVersion: 3 }));

    await expect(
      syncOnce(await createTestStory(), cloud),
    ).rejects.toMatchObject({
      reason: 'updateNeeded',
    });
    expect(cloud.objects.size).toBe(1);
  });
});

describe('photos', () => {
  it('download after the records, thumbnails first', async () => {
    const { cloud } = await createSyncedPhones();
    const readObject = jest.spyOn(cloud, 'readObject');

    await syncOnce(await createTestServices(), cloud);

    expect(readObject.mock.calls.flat()).toEqual([
      expect.stringMatching(/^batches/),
      expect.stringMatching(/thumbnail$/),
      expect.stringMatching(/full$/),
    ]);
  });

  describe('that the other phone has not uploaded', () => {
    async function syncWithoutPhotoFiles() {
      const { cloud, moment } = await createSyncedPhones();
      for (const key of await cloud.listKeys('photos/')) {
        await cloud.deleteObject(key);
      }
      const phone = await createTestServices();
      await syncOnce(phone, cloud);
      const readPhotos = async () =>
        (await readMoment(phone, moment.id))?.photos;
      return { cloud, phone, readPhotos };
    }

    it('show as downloading', async () => {
      const { readPhotos } = await syncWithoutPhotoFiles();

      expect(await readPhotos()).toMatchObject([{ status: 'downloading' }]);
    });

    it('show as missing after a week', async () => {
      const { cloud, phone, readPhotos } = await syncWithoutPhotoFiles();

      phone.clock.advanceDays(8);
      await syncOnce(phone, cloud);

      expect(await readPhotos()).toMatchObject([{ status: 'missing' }]);
    });
  });

  it('are fetched again when a file is gone from the phone', async () => {
    const { cloud, first, photo } = await createSyncedPhones();
    const path = getPhotoPath(first.fileSystem, photo.id, 'full');
    const expectedBytes = await first.fileSystem.readBytes(path);
    await first.fileSystem.deletePath(path);

    await syncOnce(first, cloud);

    expect(await first.fileSystem.readBytes(path)).toEqual(expectedBytes);
  });

  it('are not stored when they are not JPEG files', async () => {
    const { cloud, photo } = await createSyncedPhones();
    for (const key of await cloud.listKeys('photos/')) {
      cloud.objects.set(key, Buffer.from('<svg/>'));
    }
    const phone = await createTestServices();

    await syncOnce(phone, cloud);

    const path = getPhotoPath(phone.fileSystem, photo.id, 'full');
    expect(await phone.fileSystem.getFileInfo(path)).toBeNull();
  });

  it('are not listed by a pass that changed none', async () => {
    const { cloud, first, moment } = await createSyncedPhones();
    const session = new SyncSession(cloud, first.clock);
    await syncOnce(first, cloud, { session });
    await saveMoment(first, { ...moment, title: 'Edited' });
    const listKeys = jest.spyOn(cloud, 'listKeys');

    await syncOnce(first, cloud, { session });

    expect(listKeys.mock.calls.flat()).toEqual(['batches/']);
  });
});

describe('compaction', () => {
  it('keeps the number of batches bounded', async () => {
    const cloud = new InMemoryCloudStore();
    const phone = await createTestStory();
    const moment = await addMoment(phone);

    for (const index of range(MAX_SURPLUS_BATCH_COUNT + 10)) {
      await saveMoment(phone, { ...moment, title: `Edit ${index}` });
      await syncOnce(phone, cloud);
    }

    expect(cloud.objects.size).toBeLessThan(MAX_SURPLUS_BATCH_COUNT);
  });

  it('keeps the old batches while the new one has not been uploaded', async () => {
    const phone = addICloud(await createTestStory());
    await syncOnce(phone, phone.store);
    const expectedNames = [...phone.iCloudDrive.files.keys()];
    phone.iCloudDrive.uploadState = 'stalled';

    await phone.database.write(beginCompaction);
    await syncOnce(phone, phone.store);

    expect([...phone.iCloudDrive.files.keys()]).toEqual(expectedNames);
  });
});
