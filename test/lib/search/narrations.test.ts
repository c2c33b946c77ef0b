import { updateRecords } from '@/db/records';
import { UNSET_FLAG, updateFlag } from '@/domain/enable-wins-flag';
import { deleteNarration } from '@/lib/narrations/edit-narration';
import { writeTranscript } from '@/lib/narrations/save-narration';
import { searchKeywords } from '@/lib/search/keyword-search';
import { searchMeaning } from '@/lib/search/meaning-search';
import { readMomentResults } from '@/lib/search/search-results';
import { reconcileSystemIndex } from '@/lib/search/system-index';
import { addMoment, createTestStory } from '../../support/factories';
import { addNarration } from '../../support/narrations';
import { setSystemIndexEnabled } from '../../support/search';

async function createNarratedMoment(text = 'Our puppy barked at the postman.') {
  const story = await createTestStory();
  const { id: momentId } = await addMoment(story, { title: 'The yard' });
  const { id } = await addNarration(story, momentId, {
    narratorName: 'Peter',
    text,
  });
  const search = (query: string) => searchKeywords(story, story.storyId, query);
  return { story, momentId, id, search };
}

it.each(['postman', 'Peter'])(
  'finds a moment by “%s” in its narration',
  async query => {
    const { momentId, search } = await createNarratedMoment();

    expect(await search(query)).toEqual([momentId]);
  },
);

it('finds a transcript that arrives after the moment was indexed', async () => {
  const { story, momentId, id, search } = await createNarratedMoment('');
  await search('bicycle');

  await story.database.write(transaction =>
    writeTranscript(transaction, id, 'A bicycle'),
  );

  expect(await search('bicycle')).toEqual([momentId]);
});

it('stops finding a narration once it is deleted', async () => {
  const { story, id, search } = await createNarratedMoment();
  await search('postman');

  await deleteNarration(story, id);

  expect(await search('postman')).toEqual([]);
});

it('finds a moment by the meaning of its narration', async () => {
  const { story, momentId } = await createNarratedMoment();
  await addMoment(story, { title: 'The yard' });

  const { related } = await searchMeaning(
    story,
    story.storyId,
    'dog',
    new AbortController().signal,
  );

  expect(related).toMatchObject([{ momentId }]);
});

it('gives a result the narration’s words for its snippet', async () => {
  const { story, momentId } = await createNarratedMoment();

  const [result] = await story.database.read(connection =>
    readMomentResults(connection, [momentId]),
  );

  expect(result.text).toBe('Peter: Our puppy barked at the postman.');
});

it('takes a narration out of the system index when its moment becomes Private', async () => {
  const { story, momentId } = await createNarratedMoment();
  const readIndex = async () => {
    await reconcileSystemIndex(story);
    return JSON.stringify([...story.systemIndex.items.values()]);
  };
  await setSystemIndexEnabled(story, true);
  expect(await readIndex()).toContain('postman');

  await story.database.write(transaction =>
    updateRecords(transaction, 'moment', [momentId], {
      privateFlag: updateFlag(UNSET_FLAG, true),
    }),
  );
  await addNarration(story, momentId, { text: 'A secret' });

  expect(await readIndex()).toBe('[]');
});
