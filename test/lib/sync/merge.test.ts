import { deleteRecords, restoreRecords } from '@/db/records';
import { isPrivate } from '@/domain/moment';
import type { MomentInput } from '@/domain/moment-input';
import { purgeDeletedRecords } from '@/lib/recently-deleted/purge';
import { saveMoment } from '@/lib/moments/save-moment';
import { runMaintenance } from '@/lib/run-maintenance';
import { connectICloud } from '@/lib/cloud/cloud-config';
import { addICloud, createSyncedPhones } from '../../support/cloud';
import { readMoment, type TestStory } from '../../support/factories';
import { readCloudRecords } from '../../support/sync';

function deleteMoment({ database }: TestStory, momentId: string) {
  return database.write(transaction =>
    deleteRecords(transaction, 'moment', [momentId]),
  );
}

function restoreMoment({ database }: TestStory, momentId: string) {
  return database.write(transaction =>
    restoreRecords(transaction, 'moment', [momentId]),
  );
}

it('an edit beats the version that it edited, even with a slow clock', async () => {
  const { first, second, moment, syncPhones } = await createSyncedPhones();
  second.clock.advanceDays(-400);

  await saveMoment(second, { ...moment, title: 'Edited' });
  await syncPhones(second, first);

  expect((await readMoment(first, moment.id))?.title).toBe('Edited');
});

it('a later edit from a stale phone does not clear Private', async () => {
  const { first, second, moment, syncPhones } = await createSyncedPhones();
  await saveMoment(first, { ...moment, isPrivate: true });
  second.clock.advanceDays(1);
  await saveMoment(second, { ...moment, title: 'Edited' });

  await syncPhones(first, second);

  expect(isPrivate(await readMoment(second, moment.id))).toBe(true);
});

it('a later edit does not revive a deleted moment', async () => {
  const { first, second, moment, syncPhones } = await createSyncedPhones();
  await deleteMoment(first, moment.id);
  second.clock.advanceDays(1);
  await saveMoment(second, { ...moment, title: 'Edited' });

  await syncPhones(first, second);

  expect(await readMoment(second, moment.id)).toBeNull();
});

describe('a restore that meets a purge', () => {
  async function restoreAndPurge() {
    const phones = await createSyncedPhones();
    const { first, second, moment, syncPhones } = phones;
    await deleteMoment(first, moment.id);
    await syncPhones(first, second);
    await restoreMoment(second, moment.id);
    await purgeDeletedRecords(first, 'moment', [moment.id]);
    await syncPhones(first, second, first);
    return await readMoment(first, moment.id);
  }

  it('brings the moment back with its photo', async () => {
    expect((await restoreAndPurge()).photos).toMatchObject([
      { status: 'local' },
    ]);
  });

  it('leaves the moment as public as it was', async () => {
    expect(isPrivate(await restoreAndPurge())).toBe(false);
  });
});

describe('a story that a stale phone restores after its purge', () => {
  async function restoreStoryAfter(
    changeMoment: (phone: TestStory, moment: MomentInput) => Promise<void>,
  ) {
    const { first, second, moment, syncPhones } = await createSyncedPhones();
    const storyIds = [first.storyId];
    await changeMoment(first, moment);
    for (const { database } of [first, second]) {
      await database.write(transaction =>
        deleteRecords(transaction, 'story', storyIds),
      );
    }
    await purgeDeletedRecords(first, 'story', storyIds);
    await second.database.write(transaction =>
      restoreRecords(transaction, 'story', storyIds),
    );
    await syncPhones(first, second, first);
    return readMoment(first, moment.id);
  }

  it('keeps a moment Private', async () => {
    const restored = await restoreStoryAfter((phone, moment) =>
      saveMoment(phone, { ...moment, isPrivate: true }),
    );

    expect(isPrivate(restored)).toBe(true);
  });

  it('keeps a moment deleted', async () => {
    const restored = await restoreStoryAfter((phone, moment) =>
      deleteMoment(phone, moment.id),
    );

    expect(restored).toBeNull();
  });
});

it('saving from an open editor brings back a moment that was just purged', async () => {
  const { first, second, moment, syncPhones } = await createSyncedPhones();
  await deleteMoment(first, moment.id);
  await purgeDeletedRecords(first, 'moment', [moment.id]);
  await syncPhones(first, second);

  await saveMoment(second, { ...moment, title: 'Still writing' });
  await syncPhones(second, first);

  expect((await readMoment(first, moment.id))?.title).toBe('Still writing');
});

describe('30 days after a deletion', () => {
  it('the content and the photos have left the cloud', async () => {
    const { cloud, first, moment, syncPhones } = await createSyncedPhones();
    await deleteMoment(first, moment.id);

    first.clock.advanceDays(31);
    await syncPhones(first);

    expect(JSON.stringify(await readCloudRecords(cloud))).not.toContain(
      moment.title,
    );
    expect(await cloud.listKeys('photos/')).toEqual([]);
  });

  it('a phone that has only just seen it can still restore the moment', async () => {
    const { first, second, moment, syncPhones } = await createSyncedPhones();
    await deleteMoment(first, moment.id);
    await syncPhones(first);

    second.clock.advanceDays(31);
    await syncPhones(second);
    await restoreMoment(second, moment.id);

    expect(await readMoment(second, moment.id)).not.toBeNull();
  });

  it('a phone with a cloud purges nothing before it has pulled', async () => {
    const { first, moment } = await createSyncedPhones();
    const phone = addICloud(first);
    await connectICloud(phone);
    await deleteMoment(phone, moment.id);

    phone.clock.advanceDays(31);
    await runMaintenance(phone);
    await restoreMoment(phone, moment.id);

    expect(await readMoment(phone, moment.id)).not.toBeNull();
  });

  it('a phone without a cloud purges the moment', async () => {
    const { first, moment } = await createSyncedPhones();
    await deleteMoment(first, moment.id);

    first.clock.advanceDays(31);
    await runMaintenance(first);
    await restoreMoment(first, moment.id);

    expect(await readMoment(first, moment.id)).toBeNull();
  });
});
