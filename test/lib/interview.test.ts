import { findStory } from '@/db/repositories/stories';
import {
  getLifespan,
  listDecadeChoices,
  proposeYear,
} from '@/domain/prompts/answer-date';
import { ownQuestionFormSchema } from '@/domain/prompts/own-questions';
import { ALL_PROMPTS, findNextPrompt } from '@/domain/prompts/prompts';
import { addOwnQuestion, removeOwnQuestion } from '@/lib/prompts/own-questions';
import { scheduleWeeklyQuestion } from '@/lib/prompts/weekly-question';
import { FakeNotifier } from '../fakes/fake-notifier';
import { createSyncedPhones } from '../support/cloud';
import { buildDate } from '../support/family-factories';

describe('proposeYear', () => {
  it.each([
    ['the middle of the stage', 'youth-1', '1956', null, 1972],
    ['the question’s typical age', 'childhood-1', '1956', null, 1961],
    ['an age that has been reached', 'work-3', '2000', null, 2023],
    ['no year in the future', 'later-1', '2000', null, 2027],
    ['no year after the death', 'later-1', '1900', '1950', 1950],
    ['nothing without a birth year', 'youth-1', null, null, null],
  ])('proposes %s', (_, promptId, birth, death, expectedYear) => {
    const prompt = ALL_PROMPTS.find(({ id }) => id === promptId);
    const self = {
      birth: birth && buildDate(birth),
      death: death && buildDate(death),
    };

    expect(proposeYear(prompt, getLifespan(self, 2027))).toBe(expectedYear);
  });
});

it('keeps each decade’s year within the lifespan', () => {
  const choices = listDecadeChoices({ birthYear: 1998, lastYear: 2022 });

  expect(choices.map(({ year }) => year)).toEqual([1998, 2005, 2015, 2022]);
});

describe('findNextPrompt', () => {
  const prompts = [{ id: 'a' }, { id: 'b' }, { id: 'c' }];

  it.each([
    ['passes over an answered prompt', ['b'], [], 'a', 'c'],
    ['wraps around', [], [], 'c', 'a'],
    ['prefers a prompt that was not skipped', [], ['a'], undefined, 'b'],
    ['returns to a skipped prompt last', ['b'], ['a'], 'c', 'a'],
    [
      'finds none when only the current one is open',
      ['a', 'b'],
      [],
      'c',
      undefined,
    ],
  ])('%s', (_, answeredIds, skippedIds, currentId, expectedId) => {
    expect(
      findNextPrompt(prompts, { answeredIds, skippedIds }, currentId)?.id,
    ).toBe(expectedId);
  });
});

describe('own questions', () => {
  async function readQuestions({ database, storyId }) {
    const story = await database.read(connection =>
      findStory(connection, storyId),
    );
    return story.ownQuestions.toSorted();
  }

  it.each([' \n ', 'a'.repeat(121)])('rejects %j', question => {
    expect(ownQuestionFormSchema.safeParse({ question }).success).toBe(false);
  });

  it('keeps the question that each of two phones added', async () => {
    const { first, second, syncPhones } = await createSyncedPhones();
    await addOwnQuestion(first, first.storyId, 'Who?');
    await addOwnQuestion(second, first.storyId, 'Why?');

    await syncPhones(first, second, first);

    expect(await readQuestions(first)).toEqual(['Who?', 'Why?']);
  });

  it('keeps a removal when the other phone adds a question later', async () => {
    const { first, second, syncPhones } = await createSyncedPhones();
    await addOwnQuestion(first, first.storyId, 'Who?');
    await syncPhones(first, second);
    await removeOwnQuestion(first, first.storyId, 'Who?');
    await addOwnQuestion(second, first.storyId, 'Why?');

    await syncPhones(first, second, first);

    expect(await readQuestions(first)).toEqual(['Why?']);
  });
});

it.each([
  [new Date(2027, 0, 6, 9), new Date(2027, 0, 10, 15)],
  [new Date(2027, 0, 10, 14, 59), new Date(2027, 0, 10, 15)],
  [new Date(2027, 0, 10, 15), new Date(2027, 0, 17, 15)],
])('at %s schedules the weekly question for %s', async (date, expectedDate) => {
  const notifier = new FakeNotifier();

  await scheduleWeeklyQuestion({
    notifier,
    clock: { getTime: () => date.getTime() },
  });

  expect(notifier.scheduled.firstTime).toBe(expectedDate.getTime());
});
