import { randomUUID } from 'node:crypto';
import { updateRecords } from '@/db/records';
import { listCategories } from '@/db/repositories/categories';
import { findPerson } from '@/db/repositories/people';
import { deleteCategory } from '@/lib/categories/manage-categories';
import { restoreItem } from '@/lib/recently-deleted/restore-item';
import { deleteMoment } from '@/lib/moments/edit-moment';
import { createSyncedPhones } from '../../support/cloud';
import { readMoment } from '../../support/factories';
import { addTestSelf } from '../../support/family-factories';

const [NORA_ID, ARTHUR_ID] = [randomUUID(), randomUUID()];

function updateRecord({ database }, kind, id, changes) {
  return database.write(transaction =>
    updateRecords(transaction, kind, [id], changes),
  );
}

function readCategories({ database, storyId }) {
  return database.read(connection => listCategories(connection, storyId));
}

/** From `initial`, the first phone makes `earlier` and the second makes `later`, while apart. */
async function mergeEdits({ initial = {}, earlier, later }) {
  const { first, second, moment, syncPhones } = await createSyncedPhones();
  await updateRecord(first, 'moment', moment.id, initial);
  await syncPhones(first, second);
  await updateRecord(first, 'moment', moment.id, earlier);
  second.clock.advanceDays(1);
  await updateRecord(second, 'moment', moment.id, later);
  await syncPhones(first, second, first);
  return readMoment(first, moment.id);
}

it('keeps edits to different fields of a moment', async () => {
  const earlier = {
    text: 'It rained.',
    startDate: '1961-01-01',
    personIds: [NORA_ID],
  };
  const later = { categoryId: randomUUID() };

  expect(await mergeEdits({ earlier, later })).toMatchObject({
    ...earlier,
    ...later,
  });
});

it('merges a moment’s dates as one', async () => {
  const merged = await mergeEdits({
    earlier: { endDate: '1988-06-14' },
    later: { startDate: '1990-06-14' },
  });

  expect(merged).toMatchObject({ startDate: '1990-06-14', endDate: null });
});

it('keeps the people that each phone tagged', async () => {
  const merged = await mergeEdits({
    earlier: { personIds: [NORA_ID] },
    later: { personIds: [ARTHUR_ID] },
  });

  expect(merged.personIds).toEqual([NORA_ID, ARTHUR_ID]);
});

it('does not bring back a removed tag with a later one', async () => {
  const merged = await mergeEdits({
    initial: { personIds: [NORA_ID] },
    earlier: { personIds: [] },
    later: { personIds: [NORA_ID, ARTHUR_ID] },
  });

  expect(merged.personIds).toEqual([ARTHUR_ID]);
});

it('keeps edits to different fields of a person', async () => {
  const { first, second, syncPhones } = await createSyncedPhones();
  const { id } = await addTestSelf(first);
  await syncPhones(first, second);
  await updateRecord(first, 'person', id, { name: 'Peggy' });
  second.clock.advanceDays(1);
  await updateRecord(second, 'person', id, { listLabel: 'Mum' });

  await syncPhones(first, second);

  expect(
    await second.database.read(connection => findPerson(connection, id)),
  ).toMatchObject({ name: 'Peggy', listLabel: 'Mum' });
});

it('keeps an edit to a moment that the other phone deleted and restored', async () => {
  const { first, second, moment, syncPhones } = await createSyncedPhones();
  await deleteMoment(second, moment.id);
  await restoreItem(second, { kind: 'moment', id: moment.id });
  await updateRecord(first, 'moment', moment.id, { text: 'It rained.' });

  await syncPhones(second, first);

  expect((await readMoment(first, moment.id)).text).toBe('It rained.');
});

describe('a category that the other phone deletes later', () => {
  async function deleteCategoryAfter(getChanges) {
    const { first, second, moment, syncPhones } = await createSyncedPhones();
    const [category, otherCategory] = await readCategories(first);
    await updateRecord(first, 'moment', moment.id, { categoryId: category.id });
    await syncPhones(first, second);
    await updateRecord(first, 'moment', moment.id, getChanges(otherCategory));
    second.clock.advanceDays(1);
    await deleteCategory(second, category);
    await syncPhones(second, first);
    return readMoment(first, moment.id);
  }

  it('leaves its edited moment uncategorized, with the edit', async () => {
    const merged = await deleteCategoryAfter(() => ({ text: 'It rained.' }));

    expect(merged).toMatchObject({ text: 'It rained.', categoryId: null });
  });

  it('does not take a moment out of the category that it was moved to', async () => {
    const merged = await deleteCategoryAfter(({ id }) => ({ categoryId: id }));

    expect(merged.category.name).toBe('Love');
  });
});
