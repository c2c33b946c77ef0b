import { deleteRecords, updateRecords } from '@/db/records';
import { findPerson } from '@/db/repositories/people';
import { isPrivate } from '@/domain/moment';
import { purgeNow } from '@/lib/deletion/purge';
import { restoreItem } from '@/lib/deletion/restore-item';
import { deleteMoment } from '@/lib/moments/edit-moment';
import { saveMoment } from '@/lib/moments/save-moment';
import { CloudError } from '@/lib/sync/cloud-error';
import { createSyncedPhones } from '../../support/cloud';
import { createTestServices } from '../../support/create-test-services';
import { readMoment, type TestStory } from '../../support/factories';
import { addTestSelf } from '../../support/family-factories';
import { readAllRecords } from '../../support/sync';

async function deleteAndPurge(
  phone: TestStory,
  kind: 'moment' | 'person',
  id: string,
) {
  await phone.database.write(transaction =>
    deleteRecords(transaction, kind, [id]),
  );
  await purgeNow(phone, kind, [id]);
}

it('purges a moment on a phone that has not edited it', async () => {
  const { first, second, moment, syncPhones } = await createSyncedPhones();
  await deleteAndPurge(first, 'moment', moment.id);

  await syncPhones(first, second);

  expect(await readAllRecords(second)).toContainEqual(
    expect.objectContaining({ id: moment.id, content: null }),
  );
});

describe('a purged moment that an offline phone has edited', () => {
  async function syncOfflineEdit() {
    const phones = await createSyncedPhones();
    const { first, second, moment, syncPhones } = phones;
    await deleteAndPurge(first, 'moment', moment.id);
    await syncPhones(first);
    await saveMoment(second, { ...moment, text: 'Written offline' });
    await syncPhones(second, first);
    return phones;
  }

  it('stays deleted', async () => {
    const { second, moment } = await syncOfflineEdit();

    expect(await readMoment(second, moment.id)).toBeNull();
  });

  it('is Private once restored, since the purge discarded its flag', async () => {
    const { first, moment } = await syncOfflineEdit();

    await restoreItem(first, { kind: 'moment', id: moment.id });

    expect(isPrivate(await readMoment(first, moment.id))).toBe(true);
  });

  it('can be restored with the edit and its photo on the other phone', async () => {
    const { first, moment } = await syncOfflineEdit();

    await restoreItem(first, { kind: 'moment', id: moment.id });

    expect(await readMoment(first, moment.id)).toMatchObject({
      text: 'Written offline',
      photos: [{ status: 'local' }],
    });
  });
});

it('a purged person that an offline phone has edited can be restored', async () => {
  const { first, second, syncPhones } = await createSyncedPhones();
  const { id } = await addTestSelf(first);
  await syncPhones(first, second);
  await deleteAndPurge(first, 'person', id);
  await second.database.write(transaction =>
    updateRecords(transaction, 'person', [id], { name: 'Peggy' }),
  );
  await syncPhones(first, second, first);

  await restoreItem(first, { kind: 'person', id });

  expect(
    await first.database.read(connection => findPerson(connection, id)),
  ).toMatchObject({ name: 'Peggy' });
});

it('an offline edit does not delete a moment that was saved again after its purge', async () => {
  const { first, second, moment, syncPhones } = await createSyncedPhones();
  await saveMoment(second, { ...moment, text: 'Written offline' });
  await deleteAndPurge(first, 'moment', moment.id);
  await syncPhones(first);
  await saveMoment(first, { ...moment, title: 'Saved again' });

  await syncPhones(first, second, first);

  expect((await readMoment(first, moment.id))?.title).toBe('Saved again');
});

it('retains an offline edit while the cloud holds both the deletion and the tombstone', async () => {
  const { cloud, first, second, moment, syncPhones } =
    await createSyncedPhones();
  await saveMoment(second, { ...moment, text: 'Written offline' });
  await deleteMoment(first, moment.id);
  await syncPhones(first);
  await purgeNow(first, 'moment', [moment.id]);
  jest
    .spyOn(cloud, 'getUploadQueue')
    .mockRejectedValueOnce(
      new CloudError('unreachable', 'the phone is offline'),
    );
  await Promise.allSettled([syncPhones(first)]);

  await syncPhones(second);
  await restoreItem(second, { kind: 'moment', id: moment.id });

  expect((await readMoment(second, moment.id))?.text).toBe('Written offline');
});

it('purges a retained moment that replaced an earlier restore', async () => {
  const { first, second, moment, syncPhones } = await createSyncedPhones();
  const third = { ...(await createTestServices()), storyId: first.storyId };
  await syncPhones(third);
  await deleteMoment(third, moment.id);
  await restoreItem(third, { kind: 'moment', id: moment.id });
  await saveMoment(second, { ...moment, text: 'Written offline' });
  first.clock.advanceDays(1);
  await deleteAndPurge(first, 'moment', moment.id);
  await syncPhones(first, second, third);

  third.clock.advanceDays(31);
  await syncPhones(third);

  expect(await readAllRecords(third)).toContainEqual(
    expect.objectContaining({ id: moment.id, content: null }),
  );
});

it('keeps the later of two offline edits to a purged moment', async () => {
  const { first, second, moment, syncPhones } = await createSyncedPhones();
  const third = { ...(await createTestServices()), storyId: first.storyId };
  await syncPhones(third);
  await deleteAndPurge(first, 'moment', moment.id);
  await syncPhones(first);
  await saveMoment(second, { ...moment, text: 'Earlier' });
  third.clock.advanceDays(1);
  await saveMoment(third, { ...moment, text: 'Later' });

  await syncPhones(second, third, first, second, third);
  await restoreItem(first, { kind: 'moment', id: moment.id });

  expect((await readMoment(first, moment.id))?.text).toBe('Later');
});
