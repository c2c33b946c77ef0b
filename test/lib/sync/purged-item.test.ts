import { deleteRecords, updateRecords } from '@/db/records';
import { findPerson } from '@/db/repositories/people';
import { purgeNow } from '@/lib/deletion/purge';
import { restoreItem } from '@/lib/deletion/restore-item';
import { saveMoment } from '@/lib/moments/save-moment';
import { createSyncedPhones } from '../../support/cloud';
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
