import { listReplacedWordings } from '@/db/repositories/replaced-wordings';
import { saveMoment } from '@/lib/moments/save-moment';
import { restoreWording } from '@/lib/sync/replaced-wordings';
import { InMemoryCloudStore } from '../../../dev/cloud/in-memory-cloud-store';
import { syncOnce } from '../../../dev/cloud/sync-once';
import {
  backUpStory,
  readActiveRecords,
  restoreBytes,
} from '../../support/backup';
import { createSyncedPhones, retitleOnBothPhones } from '../../support/cloud';
import { createTestServices } from '../../support/create-test-services';
import { readMoment, type TestStory } from '../../support/factories';

function readWordings({ database }: TestStory, ownerId: string) {
  return database.read(connection =>
    listReplacedWordings(connection, [ownerId]),
  );
}

describe('two edits of one title', () => {
  it('show the later one', async () => {
    const { first, moment } = await retitleOnBothPhones();

    expect((await readMoment(first, moment.id)).title).toBe('Later wording');
  });

  it.each(['first', 'second'])(
    'keep the earlier one on the %s phone',
    async name => {
      const phones = await retitleOnBothPhones();

      expect(await readWordings(phones[name], phones.moment.id)).toMatchObject([
        { field: 'title', text: 'Earlier wording', isSeen: false },
      ]);
    },
  );

  it('keep the earlier one once when both phones find the conflict', async () => {
    const { cloud, first, second, moment, syncPhones } =
      await createSyncedPhones();
    await saveMoment(first, { ...moment, title: 'Earlier wording' });
    second.clock.advanceDays(1);
    await saveMoment(second, { ...moment, title: 'Later wording' });
    const [firstCloud, secondCloud] = [copyCloud(cloud), copyCloud(cloud)];
    await syncOnce(first, firstCloud);
    await syncOnce(second, secondCloud);
    await syncOnce(first, secondCloud);
    await syncOnce(second, firstCloud);

    await syncPhones(first, second, first);

    expect(await readWordings(first, moment.id)).toHaveLength(1);
  });

  it('keep the later one when the earlier is restored', async () => {
    const { first, moment } = await retitleOnBothPhones();
    const [wording] = await readWordings(first, moment.id);

    await restoreWording(first, wording);

    expect(await readWordings(first, moment.id)).toMatchObject([
      { text: 'Later wording' },
    ]);
  });

  it('are both in a full backup', async () => {
    const { first } = await retitleOnBothPhones();
    const newPhone = await createTestServices();

    await restoreBytes(newPhone, (await backUpStory(first)).bytes);

    const { moments, replacedWordings } = await readActiveRecords(newPhone);
    expect(replacedWordings).toMatchObject([
      { ownerId: moments[0].id, text: 'Earlier wording' },
    ]);
  });
});

it('keeps no wording that the editing phone had seen', async () => {
  const { first, second, moment, syncPhones } = await createSyncedPhones();
  await saveMoment(second, { ...moment, title: 'Reworded' });

  await syncPhones(second, first);

  expect(await readWordings(first, moment.id)).toEqual([]);
});

function copyCloud(cloud: InMemoryCloudStore) {
  const copy = new InMemoryCloudStore();
  cloud.objects.forEach((bytes, key) => copy.objects.set(key, bytes));
  return copy;
}
