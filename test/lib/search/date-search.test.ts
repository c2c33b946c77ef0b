import fc from 'fast-check';
import { formatMomentDate, type DatePrecision } from '@/domain/dates';
import { searchKeywords } from '@/lib/search/keyword-search';
import { searchMeaning } from '@/lib/search/meaning-search';
import { FakeEmbedder } from '../../fakes/fake-embedder';
import {
  addMoment,
  createTestStory,
  type TestStory,
} from '../../support/factories';
import { addTestSelf, buildDate } from '../../support/family-factories';
import { readTitles } from '../../support/search';

const DAY_MS = 86_400_000;

let story: TestStory;
beforeEach(async () => {
  story = await createTestStory({ isPremium: true });
});

async function searchTitles(input: string) {
  return readTitles(story, await searchKeywords(story, story.storyId, input));
}

/** `start` and `end` are "1950", "1950-05" or "1950-05-03". */
function addDatedMoment(title: string, start: string, end?: string) {
  const { date: startDate, precision } = buildDate(start);
  const endDate = end ? buildDate(end).date : null;
  return addMoment(story, { title, startDate, endDate, precision });
}

function truncateDate(timestamp: number, precision: DatePrecision) {
  const length = { year: 4, month: 7, day: 10 }[precision];
  return buildDate(new Date(timestamp).toISOString().slice(0, length)).date;
}

it('finds every moment by its own date as displayed', async () => {
  const momentDates = fc
    .record({
      start: fc.date({
        min: new Date('1000-01-01'),
        max: new Date('2100-01-01'),
        noInvalidDate: true,
      }),
      dayCount: fc.option(fc.oneof(fc.nat(40), fc.nat(400), fc.nat(20_000)), {
        freq: 3,
      }),
      precision: fc.constantFrom<DatePrecision>('day', 'month', 'year'),
      isApproximate: fc.boolean(),
      isSeasonal: fc.boolean(),
    })
    .map(({ start, dayCount, ...fields }) => ({
      ...fields,
      isSeasonal: fields.isSeasonal && fields.precision === 'month',
      startDate: truncateDate(+start, fields.precision),
      endDate:
        dayCount === null
          ? null
          : truncateDate(+start + dayCount * DAY_MS, fields.precision),
    }));

  await fc.assert(
    fc.asyncProperty(momentDates, async dates => {
      const { id } = await addMoment(story, { title: 'Picnic', ...dates });

      expect(
        await searchKeywords(story, story.storyId, formatMomentDate(dates)),
      ).toContain(id);
    }),
    { seed: 19, numRuns: 300 },
  );
});

it.each([
  ['december 1995', ['Winter term']],
  ['29 february 1996', ['Winter term']],
  ['january', ['Winter term']],
  ['february 1995', []],
  ['1 march 1996', []],
  ['june', []],
])(
  'answers "%s" for September 1995 to February 1996 with %j',
  async (input, expectedTitles) => {
    await addDatedMoment('Winter term', '1995-09', '1996-02');

    expect(await searchTitles(input)).toEqual(expectedTitles);
  },
);

it('lists a moment inside the period before one that only overlaps it', async () => {
  await addDatedMoment('The mill', '1970', '1985');
  await addDatedMoment('Wedding', '1979-06-16');

  expect(await searchTitles('16 June 1979')).toEqual(['Wedding', 'The mill']);
});

it('requires both the words and the date', async () => {
  await addDatedMoment('Early picnic', '1965');
  await addDatedMoment('Late picnic', '1975');
  await addDatedMoment('Storm', '1965');

  expect(await searchTitles('picnic in the 1960s')).toEqual(['Early picnic']);
});

it('finds a moment of another time that holds the date as words', async () => {
  await addDatedMoment('Tea with Aunt June', '2001-01-01');

  expect(await searchTitles('aunt june')).toEqual(['Tea with Aunt June']);
});

it('counts an age from the storyteller’s birth', async () => {
  await addTestSelf(story, { birth: buildDate('1956-03-12') });
  await addDatedMoment('Before the birthday', '1976-03-11');
  await addDatedMoment('On the birthday', '1976-03-12');

  expect(await searchTitles('when I was 20')).toEqual(['On the birthday']);
});

it('filters related moments by the date', async () => {
  await addDatedMoment('Early beach', '1965');
  await addDatedMoment('Late beach', '1975');
  const embedder = new FakeEmbedder({ seaside: 0, beach: 10 });

  const { related } = await searchMeaning(
    { ...story, embedder },
    story.storyId,
    'seaside before 1970',
    new AbortController().signal,
  );

  expect(
    await readTitles(
      story,
      related.map(({ momentId }) => momentId),
    ),
  ).toEqual(['Early beach']);
});
