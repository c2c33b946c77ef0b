import { deleteRecords, updateRecords } from '@/db/records';
import { findPerson } from '@/db/repositories/people';
import { getPersonDraftSetting } from '@/db/repositories/person-drafts';
import { readSetting, writeSetting } from '@/db/repositories/settings';
import { isPrivate } from '@/domain/moment';
import { purgeDeletedRecords } from '@/lib/recently-deleted/purge';
import { restoreItem } from '@/lib/recently-deleted/restore-item';
import { saveDraft } from '@/lib/moments/drafts';
import { deleteMoment } from '@/lib/moments/edit-moment';
import { saveMoment } from '@/lib/moments/save-moment';
import { CloudError } from '@/lib/sync/cloud-error';
import { setPremium } from '../../../dev/demo/set-premium';
import { createSyncedPhones } from '../../support/cloud';
import { createTestServices } from '../../support/create-test-services';
import { startEdit } from '../../support/editing';
import {
  importTestPhoto,
  readMoment,
  type TestStory,
} from '../../support/factories';
import { addTestSelf } from '../../support/family-factories';
import { readAllRecords } from '../../support/sync';

async function deleteAndPurge(
  phone: TestStory,
  kind: 'story' | 'moment' | 'person',
  id: string,
) {
  await phone.database.write(transaction =>
    deleteRecords(transaction, kind, [id]),
  );
  await purgeDeletedRecords(phone, kind, [id]);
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

it('a retained moment keeps the Private flag that the purging phone had set', async () => {
  const { first, second, moment, syncPhones } = await createSyncedPhones();
  await saveMoment(first, { ...moment, isPrivate: true });
  await deleteAndPurge(first, 'moment', moment.id);
  await saveMoment(second, { ...moment, text: 'Written offline' });
  await syncPhones(first, second);

  await restoreItem(second, { kind: 'moment', id: moment.id });

  expect(isPrivate(await readMoment(second, moment.id))).toBe(true);
});

describe('a purge by a phone that has not pulled', () => {
  /** The edit is uploaded, and is older than the deletion. */
  async function purgeAfterEdit(getChanges) {
    const { first, second, moment, syncPhones } = await createSyncedPhones();
    await setPremium(first, true);
    await saveMoment(first, {
      ...moment,
      ...(await getChanges(first, moment)),
    });
    await syncPhones(first);
    second.clock.advanceDays(1);
    await deleteAndPurge(second, 'moment', moment.id);
    await syncPhones(second, first, second);
    await restoreItem(second, { kind: 'moment', id: moment.id });
    return readMoment(second, moment.id);
  }

  it('keeps the other phone’s new text', async () => {
    const restored = await purgeAfterEdit(() => ({ text: 'Never seen' }));

    expect(restored.text).toBe('Never seen');
  });

  it('keeps the other phone’s new photo', async () => {
    const restored = await purgeAfterEdit(async (phone, { photos }) => ({
      photos: [...photos, await importTestPhoto(phone)],
    }));

    expect(restored.photos).toMatchObject([
      { status: 'local' },
      { status: 'local' },
    ]);
  });
});

it.each(['moment', 'story'])(
  'keeps a draft whose %s the other phone purged',
  async kind => {
    const { first, second, moment, syncPhones } = await createSyncedPhones();
    const id = kind === 'moment' ? moment.id : first.storyId;
    await saveDraft(
      second,
      await startEdit(second, moment.id, { text: 'Unsaved' }),
    );
    await deleteAndPurge(first, kind, id);
    await syncPhones(first, second);

    await restoreItem(second, { kind, id });

    expect((await startEdit(second, moment.id)).form.text).toBe('Unsaved');
  },
);

it('keeps a draft whose person the other phone purged', async () => {
  const { first, second, syncPhones } = await createSyncedPhones();
  const { id } = await addTestSelf(first);
  await syncPhones(first, second);
  const setting = getPersonDraftSetting(first.storyId, id);
  await second.database.write(transaction =>
    writeSetting(transaction, setting, { note: 'Unsaved' }),
  );
  await deleteAndPurge(first, 'person', id);

  await syncPhones(first, second);

  expect(
    await second.database.read(connection => readSetting(connection, setting)),
  ).toEqual({ note: 'Unsaved' });
});

it('purges a moment that both phones deleted', async () => {
  const { first, second, moment, syncPhones } = await createSyncedPhones();
  await deleteMoment(second, moment.id);
  await deleteAndPurge(first, 'moment', moment.id);

  await syncPhones(first, second);

  expect(await readAllRecords(second)).toContainEqual(
    expect.objectContaining({ id: moment.id, content: null }),
  );
});

it('purges a story whose moment was purged before it', async () => {
  const { first, second, moment, syncPhones } = await createSyncedPhones();
  await deleteAndPurge(first, 'moment', moment.id);
  await deleteAndPurge(first, 'story', first.storyId);

  await syncPhones(first, second);

  const records = await readAllRecords(second);
  expect(records.filter(({ content }) => content)).toEqual([]);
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
  await purgeDeletedRecords(first, 'moment', [moment.id]);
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

it('a restore, an offline edit and a purge leave the moment restored, with the edit', async () => {
  const { first, second, moment, syncPhones } = await createSyncedPhones();
  const third = { ...(await createTestServices()), storyId: first.storyId };
  await syncPhones(third);
  await deleteMoment(third, moment.id);
  await restoreItem(third, { kind: 'moment', id: moment.id });
  await saveMoment(second, { ...moment, text: 'Written offline' });
  first.clock.advanceDays(1);
  await deleteAndPurge(first, 'moment', moment.id);

  await syncPhones(first, second, third);

  expect((await readMoment(third, moment.id))?.text).toBe('Written offline');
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
