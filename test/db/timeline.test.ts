import {
  countEarlierMoments,
  findAdjacentMoments,
  listDecades,
} from '@/db/repositories/timeline';
import { formatStorySpan } from '@/domain/timeline';
import { addMoment, createTestStory, readMoments } from '../support/factories';

describe('listMoments', () => {
  it('puts a range before a single date when startDate is equal', async () => {
    const story = await createTestStory();
    await addMoment(story, { title: 'Single' });
    await addMoment(story, { title: 'Range', endDate: '1990-01-01' });

    expect(await readMoments(story)).toMatchObject([
      { title: 'Range' },
      { title: 'Single' },
    ]);
  });

  it('orders equal dates by createdAt', async () => {
    const story = await createTestStory();
    await addMoment(story, { title: 'Later' });
    story.clock.advanceDays(-1);
    await addMoment(story, { title: 'Earlier' });

    expect(await readMoments(story)).toMatchObject([
      { title: 'Earlier' },
      { title: 'Later' },
    ]);
  });
});

it('listDecades counts a range in the decade of its start', async () => {
  const story = await createTestStory();
  await addMoment(story, { startDate: '1989-01-01', endDate: '1995-01-01' });
  await addMoment(story, { startDate: '1981-01-01' });

  const decades = await story.database.read(connection =>
    listDecades(connection, { storyId: story.storyId }),
  );

  expect(decades).toEqual([
    { decade: 1980, momentCount: 2, firstYear: 1981, lastYear: 1995 },
  ]);
});

it('formatStorySpan runs to the latest end date', async () => {
  const story = await createTestStory();
  await addMoment(story, { startDate: '1979-01-01', endDate: '2019-01-01' });
  await addMoment(story, { startDate: '1981-01-01' });

  const decades = await story.database.read(connection =>
    listDecades(connection, { storyId: story.storyId }),
  );

  expect(formatStorySpan(decades)).toBe('1979 to 2019 · 2 moments');
});

it('countEarlierMoments gives each moment its index in the list', async () => {
  const story = await createTestStory();
  for (const overrides of [
    {},
    {},
    { endDate: '1990-01-01' },
    { startDate: '1950-01-01' },
  ]) {
    await addMoment(story, overrides);
  }
  const moments = await readMoments(story);

  const indexes = await story.database.read(connection =>
    Promise.all(
      moments.map(moment =>
        countEarlierMoments(connection, { storyId: story.storyId }, moment),
      ),
    ),
  );

  expect(indexes).toEqual([0, 1, 2, 3]);
});

it.each([
  [0, [undefined, '1980']],
  [1, ['1970', '1990']],
  [2, ['1980', undefined]],
])(
  'findAdjacentMoments gives the moment at index %d the neighbors %j',
  async (index, expectedTitles) => {
    const story = await createTestStory();
    for (const title of ['1970', '1980', '1990']) {
      await addMoment(story, { title, startDate: `${title}-01-01` });
    }
    const moments = await readMoments(story);

    const { earlier, later } = await story.database.read(connection =>
      findAdjacentMoments(connection, moments[index]),
    );

    expect([earlier?.title, later?.title]).toEqual(expectedTitles);
  },
);

it('findAdjacentMoments follows the timeline among moments of one date', async () => {
  const story = await createTestStory();
  for (const endDate of [null, '1990-01-01', null, '1991-01-01']) {
    await addMoment(story, { endDate });
  }
  const moments = await readMoments(story);

  const { earlier, later } = await story.database.read(connection =>
    findAdjacentMoments(connection, moments[2]),
  );

  expect([earlier?.id, later?.id]).toEqual([moments[1].id, moments[3].id]);
});
