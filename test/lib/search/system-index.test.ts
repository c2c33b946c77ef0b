import { randomUUID } from 'node:crypto';
import { insertRecords } from '@/db/records';
import { saveMoment } from '@/lib/moments/save-moment';
import {
  reconcileSystemIndex,
  repairSystemIndex,
} from '@/lib/search/system-index';
import {
  addMoment,
  addMoments,
  createTestStory,
} from '../../support/factories';
import { addTestPerson } from '../../support/family-factories';
import { readCategory, setSystemIndexEnabled } from '../../support/search';

async function createEnabledStory() {
  const story = await createTestStory({ isPremium: true });
  await setSystemIndexEnabled(story, true);
  return story;
}

it('sends nothing by default', async () => {
  const story = await createTestStory();
  await addMoment(story);

  await reconcileSystemIndex(story);

  expect(story.systemIndex.sentItems).toEqual([]);
});

it('sends what the assistant needs to find, describe and open a moment', async () => {
  const story = await createEnabledStory();
  const { id } = await addMoment(story, {
    title: 'Our wedding day',
    text: 'It rained.',
    startDate: '1979-06-16',
    place: { label: 'Whitby', lat: 54.5, lng: -0.6, source: 'search' },
    categoryId: (await readCategory(story, 'Love')).id,
    personIds: [(await addTestPerson(story, 'Tom')).id],
  });

  await reconcileSystemIndex(story);

  expect(story.systemIndex.items.get(id)).toEqual({
    id,
    title: 'Our wedding day',
    dateText: '16 June 1979',
    text: 'It rained.',
    keywords: expect.arrayContaining(['Whitby', 'Love', 'Tom', 'married']),
    url: `heartwood://moment/${id}`,
  });
});

it('sends only the saved moment after a save', async () => {
  const story = await createEnabledStory();
  await addMoments(story, 60);
  await reconcileSystemIndex(story);

  const { id } = await addMoment(story);
  await reconcileSystemIndex(story);

  const newItems = story.systemIndex.sentItems.slice(60);
  expect(newItems.map(item => item.id)).toEqual([id]);
});

it('sends a moment only once its category has arrived', async () => {
  const story = await createEnabledStory();
  const category = { ...(await readCategory(story, 'Love')), id: randomUUID() };
  await addMoment(story, { title: 'Picnic', categoryId: category.id });
  await reconcileSystemIndex(story);
  const titlesBefore = story.systemIndex.listTitles();

  await story.database.write(transaction =>
    insertRecords(transaction, 'category', [category]),
  );
  await reconcileSystemIndex(story);

  expect(titlesBefore).toEqual([]);
  expect(story.systemIndex.listTitles()).toEqual(['Picnic']);
});

it('removes a moment that became Private while it was being sent', async () => {
  const story = await createEnabledStory();
  const moment = await addMoment(story);
  const { systemIndex } = story;
  jest.spyOn(systemIndex, 'upsertItems').mockImplementationOnce(async items => {
    await saveMoment(story, { ...moment, isPrivate: true });
    await systemIndex.upsertItems(items);
  });

  await reconcileSystemIndex(story);

  expect(systemIndex.listTitles()).toEqual([]);
});

it('retries a removal that failed', async () => {
  const story = await createEnabledStory();
  const moment = await addMoment(story);
  await reconcileSystemIndex(story);
  await saveMoment(story, { ...moment, isPrivate: true });
  jest
    .spyOn(story.systemIndex, 'removeItems')
    .mockRejectedValueOnce(new Error('the index is busy'));
  await expect(reconcileSystemIndex(story)).rejects.toThrow('busy');

  await reconcileSystemIndex(story);

  expect(story.systemIndex.listTitles()).toEqual([]);
});

it('refills an index that the system dropped', async () => {
  const story = await createEnabledStory();
  await addMoment(story, { title: 'Picnic' });
  await reconcileSystemIndex(story);
  story.systemIndex.items.clear();

  await repairSystemIndex(story);

  expect(story.systemIndex.listTitles()).toEqual(['Picnic']);
});
