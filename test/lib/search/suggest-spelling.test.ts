import { deleteRecords } from '@/db/records';
import { parseKeywords } from '@/domain/search/phrases';
import { updateKeywordIndex } from '@/lib/search/keyword-search';
import { suggestSpelling } from '@/lib/search/suggest-spelling';
import { createStory } from '@/lib/stories/create-story';
import {
  addMoment,
  createTestStory,
  type TestStory,
} from '../../support/factories';
import { addTestPerson } from '../../support/family-factories';

let story: TestStory;
beforeEach(async () => {
  story = await createTestStory({ isPremium: true });
});

async function getSuggestion(input: string, skipsKnownWords = false) {
  await updateKeywordIndex(story);
  const phrases = parseKeywords(input);
  return suggestSpelling(story, story.storyId, {
    input,
    phrases,
    skipsKnownWords,
  });
}

it.each([
  ['Tom at whitbey', 'Tom at whitby'],
  ['beahc', 'beach'],
  ['scarbrugh', 'scarborough'],
  ['whitby', null],
  ['tim', null],
  ['elephant', null],
])('answers "%s" with %j', async (input, expectedSuggestion) => {
  await addMoment(story, {
    title: 'Tom on the beach',
    text: 'Whitby, then Scarborough',
  });

  expect(await getSuggestion(input)).toBe(expectedSuggestion);
});

it('suggests the name of a person who is in no moment', async () => {
  await addTestPerson(story, 'Catherine');

  expect(await getSuggestion('katherine')).toBe('catherine');
});

it('skips a word that the model knows when skipsKnownWords is set', async () => {
  await addMoment(story, { title: 'Carried over the step' });

  expect(await getSuggestion('married', true)).toBeNull();
});

it('does not suggest a word of another story', async () => {
  const { id: storyId } = await createStory(story, 'Other');
  await addMoment({ ...story, storyId }, { title: 'Whitby' });

  expect(await getSuggestion('whitbey')).toBeNull();
});

it('does not suggest a word of a deleted moment', async () => {
  const { id } = await addMoment(story, { title: 'Whitby' });
  await updateKeywordIndex(story);
  await story.database.write(transaction =>
    deleteRecords(transaction, 'moment', [id]),
  );

  expect(await getSuggestion('whitbey')).toBeNull();
});
