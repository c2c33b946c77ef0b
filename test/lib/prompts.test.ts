import { randomUUID } from 'node:crypto';
import { findUntaggedRelative } from '@/db/repositories/suggestions';
import { createPersonInput } from '@/domain/family/person-input';
import { ALL_PROMPTS, suggestPrompt } from '@/domain/prompts/prompts';
import { savePerson } from '@/lib/family/save-person';
import { listAnniversaries } from '@/lib/prompts/anniversaries';
import { addMoment, createTestStory } from '../support/factories';

function buildContext(overrides) {
  return {
    decades: [],
    birthYear: 1950,
    currentYear: 2020,
    usedIds: [],
    untaggedRelative: null,
    ...overrides,
  };
}

it('has at least 100 prompts with distinct ids', () => {
  expect(new Set(ALL_PROMPTS.map(({ id }) => id)).size).toBeGreaterThanOrEqual(
    Math.max(100, ALL_PROMPTS.length),
  );
});

describe('suggestPrompt', () => {
  it('asks about the stage of life with the fewest moments', () => {
    const decades = [1950, 1960, 1970, 1980, 1990].map(decade => ({
      decade,
      momentCount: 5,
    }));

    expect(suggestPrompt(buildContext({ decades })).id).toBe('later-1');
  });

  it('does not ask about an age that the storyteller has not reached', () => {
    const usedIds = ALL_PROMPTS.map(({ id }) => id).filter(
      id => !id.startsWith('later'),
    );

    expect(
      suggestPrompt(buildContext({ birthYear: 1990, usedIds })),
    ).toBeNull();
  });

  it('asks about a relative who is in no moment', () => {
    const untaggedRelative = { id: 'edith', name: 'Edith Hale' };

    expect(suggestPrompt(buildContext({ untaggedRelative })).question).toBe(
      'What do you remember best about Edith?',
    );
  });
});

it('findUntaggedRelative passes over a relative who is in a moment', async () => {
  const story = await createTestStory();
  const { storyId, database } = story;
  const [tagged, untagged] = ['Tom', 'Edith'].map(name =>
    createPersonInput({ id: randomUUID(), storyId, name }),
  );
  await savePerson(story, tagged);
  await savePerson(story, untagged);
  await addMoment(story, { personIds: [tagged.id] });

  expect(
    await database.read(connection =>
      findUntaggedRelative(connection, storyId, []),
    ),
  ).toMatchObject({ name: 'Edith' });
});

it.each([
  [
    'the same day of an earlier year',
    { startDate: '1979-06-16' },
    '2026-06-16',
    1,
  ],
  ['today itself', { startDate: '2026-06-16' }, '2026-06-16', 0],
  [
    'a Private moment',
    { startDate: '1979-06-16', isPrivate: true },
    '2026-06-16',
    0,
  ],
  [
    'a moment of which only the year is known',
    { startDate: '1979-01-01', precision: 'year' },
    '2026-01-01',
    0,
  ],
  ['a leap day, on 28 February', { startDate: '1980-02-29' }, '2026-02-28', 1],
])(
  'listAnniversaries counts %s',
  async (_name, overrides, today, expectedCount) => {
    const story = await createTestStory();
    await addMoment(story, overrides);

    expect(
      await story.database.read(connection =>
        listAnniversaries(connection, story.storyId, today),
      ),
    ).toHaveLength(expectedCount);
  },
);
