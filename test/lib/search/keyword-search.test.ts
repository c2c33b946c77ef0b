import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import fc from 'fast-check';
import { purgeRecords } from '@/db/purge';
import { deleteRecords, restoreRecords, updateRecords } from '@/db/records';
import { moments } from '@/db/schema/records';
import { searchKeywords } from '@/lib/search/keyword-search';
import { createStory } from '@/lib/stories/create-story';
import {
  addMoment,
  addMoments,
  createTestStory,
  type TestStory,
} from '../../support/factories';
import { addTestPerson } from '../../support/family-factories';
import { readCategory, readTitles } from '../../support/search';

let story: TestStory;
beforeEach(async () => {
  story = await createTestStory({ isPremium: true });
});

function searchIds(query: string) {
  return searchKeywords(story, story.storyId, query);
}

describe('matching', () => {
  it.each([
    ['a prefix', { title: 'Our wedding' }, 'wed'],
    ['another case', { title: 'Ωραία ΜΈΡΑ' }, 'μερα'],
    ['a word without its accents', { title: 'Café in Łódź' }, 'cafe lodz'],
    ['an accent that the text lacks', { title: 'Zoe' }, 'Zoë'],
    ['words in any order', { title: 'Tea', text: 'With scones' }, 'scones tea'],
    ['a possessive', { title: 'Tom at sixty' }, 'Tom’s'],
    ['a name without its apostrophe', { title: 'Mrs O’Brien' }, 'obrien'],
    ['the part after an apostrophe', { title: 'Mrs O’Brien' }, 'brien'],
    ['an apostrophe that the text lacks', { title: 'Mrs OBrien' }, "o'brien"],
    ['a possessive without its apostrophe', { title: 'St Mary’s' }, 'st marys'],
    ['a letter that looks like an apostrophe', { title: 'Hawaiʻi' }, "hawai'i"],
    ['an Arabic word without its vowels', { title: 'مُحَمَّد' }, 'محمد'],
    ['a plain alef', { title: 'أحمد وإبراهيم ٱلله' }, 'احمد الله'],
    ['a Hebrew word without its points', { title: 'שָׁלוֹם' }, 'שלום'],
    ['a Korean given name', { text: '김민수와 만났다' }, '민수'],
    [
      'words among stop words',
      { title: 'Wedding day' },
      'the day of my wedding',
    ],
    ['stop words alone', { title: 'The Who' }, 'the who'],
    ['an operator as a word', { title: 'Fish and chips' }, 'fish AND chips'],
    ['quoted words', { title: 'Fish and chips' }, '"chips fish'],
    ['a hyphen', { title: 'Mother-in-law' }, '-mother-in-law*'],
    ['an emoji', { text: 'Cake🎂time' }, '🎂'],
    ['an emoji of any skin tone', { text: 'Good 👍🏽' }, '👍'],
    ['a Chinese word', { text: '我们在北京结婚了' }, '北京'],
    ['a Japanese word', { text: '昨日ラーメンを食べた' }, 'ラーメン'],
    ['a Korean word with a particle', { text: '서울에서 만났다' }, '서울'],
    ['the year', { startDate: '1979-06-16' }, '1979'],
    ['the month and year', { startDate: '1979-06-16' }, 'June 1979'],
    ['the decade', { startDate: '1984-06-16' }, '1980s'],
    ['the decade with an apostrophe', { startDate: '1984-06-16' }, '80’s'],
    [
      'a year inside a range',
      { startDate: '1978-01-01', endDate: '1984-01-01' },
      '1981',
    ],
  ])('finds a moment by %s', async (_, fields, query) => {
    await addMoment(story, { title: 'Other', startDate: '2001-01-01' });
    const moment = await addMoment(story, fields);

    expect(await searchIds(query)).toEqual([moment.id]);
  });

  it.each([
    ['only some of the words', { title: 'Fish supper' }, 'fish OR chips'],
    ['a wildcard', { title: 'Fish supper' }, '*'],
    ['a column filter', { title: 'Fish supper' }, 'title:fish'],
    ['the middle of a word', { title: 'Fish supper' }, 'upper'],
    ['characters that are apart', { text: '北方的京剧' }, '北京'],
    ['the first year of its decade', { startDate: '1984-06-16' }, '1980'],
    ['a prefix of its year', { startDate: '1984-06-16' }, '19'],
  ])('does not find a moment by %s', async (_, fields, query) => {
    await addMoment(story, fields);

    expect(await searchIds(query)).toEqual([]);
  });

  it.each(['whitby', 'travel', 'edith'])(
    'finds a moment by its place, category or person: %s',
    async query => {
      const moment = await addMoment(story, {
        place: { label: 'Whitby', lat: null, lng: null, source: 'typed' },
        categoryId: (await readCategory(story, 'Travel')).id,
        personIds: [(await addTestPerson(story, 'Edith')).id],
      });

      expect(await searchIds(query)).toEqual([moment.id]);
    },
  );

  it('accepts any query', async () => {
    await addMoment(story);
    const query = fc.oneof(fc.string(), fc.string({ unit: 'binary' }));

    await fc.assert(
      fc.asyncProperty(query, async text =>
        Array.isArray(await searchIds(text)),
      ),
      { seed: 5, numRuns: 500 },
    );
  });

  it('ranks a title above a text, and a whole word above a prefix', async () => {
    await addMoments(story, 10);
    await addMoment(story, { title: 'Prefix', text: 'The season' });
    await addMoment(story, { title: 'Word', text: 'The sea' });
    await addMoment(story, { title: 'Sea', text: 'The title' });

    const titles = await readTitles(story, await searchIds('sea'));

    expect(titles).toEqual(['Sea', 'Word', 'Prefix']);
  });

  it('lists the moments of a decade in date order', async () => {
    for (const title of ['1984', '1989', '1981']) {
      await addMoment(story, { title, startDate: `${title}-01-01` });
    }

    const titles = await readTitles(story, await searchIds('1980s'));

    expect(titles).toEqual(['1981', '1984', '1989']);
  });

  it('leaves out the moments of another story', async () => {
    const { id: storyId } = await createStory(story, 'Other');
    await addMoment({ ...story, storyId }, { title: 'Picnic' });

    expect(await searchIds('picnic')).toEqual([]);
  });

  it('finds every match when they fill several batches', async () => {
    await addMoments(story, 120);

    expect(await searchIds('moment')).toHaveLength(120);
  });
});

describe('after a write', () => {
  async function addIndexedMoment(fields = {}) {
    const moment = await addMoment(story, { title: 'Picnic', ...fields });
    await searchIds('picnic');
    return moment;
  }

  it('finds the new title and not the old one', async () => {
    const { id } = await addIndexedMoment();

    await addMoment(story, { id, title: 'Barbecue' });

    expect([await searchIds('barbecue'), await searchIds('picnic')]).toEqual([
      [id],
      [],
    ]);
  });

  it('follows an upsert of a moment that is already queued', async () => {
    const { id } = await addMoment(story, { title: 'Picnic' });

    await story.database.write(async transaction => {
      await transaction
        .insert(moments)
        .values(await transaction.select().from(moments))
        .onConflictDoUpdate({ target: moments.id, set: { title: 'Barbecue' } });
    });

    expect(await searchIds('barbecue')).toEqual([id]);
  });

  it('leaves out a deleted moment until it is restored', async () => {
    const { id } = await addIndexedMoment();

    await story.database.write(transaction =>
      deleteRecords(transaction, 'moment', [id]),
    );
    const idsWhileDeleted = await searchIds('picnic');
    await story.database.write(transaction =>
      restoreRecords(transaction, 'moment', [id]),
    );

    expect([idsWhileDeleted, await searchIds('picnic')]).toEqual([[], [id]]);
  });

  it('drops the words of a purged story', async () => {
    await addIndexedMoment();

    await story.database.write(async transaction => {
      await deleteRecords(transaction, 'story', [story.storyId]);
      await purgeRecords(transaction, 'story', [story.storyId]);
    });
    await searchIds('picnic');

    const rows = await story.database.read(connection =>
      connection.values(sql`select rowid from keyword_index('picnic')`),
    );
    expect(rows).toEqual([]);
  });

  it('finds a moment by a person who arrives after it', async () => {
    const personId = randomUUID();
    const { id } = await addIndexedMoment({ personIds: [personId] });

    await addTestPerson(story, 'Edith', undefined, { id: personId });

    expect(await searchIds('edith')).toEqual([id]);
  });

  it.each(['shortName', 'birthName', 'listLabel'])(
    'finds the moments of a person by their new %s',
    async field => {
      const person = await addTestPerson(story, 'Edith');
      const { id } = await addIndexedMoment({ personIds: [person.id] });

      await story.database.write(transaction =>
        updateRecords(transaction, 'person', [person.id], { [field]: 'Mum' }),
      );

      expect(await searchIds('mum')).toEqual([id]);
    },
  );

  describe.each(['category', 'person'] as const)('to a %s', kind => {
    async function addTaggedMoment() {
      const category = await readCategory(story, 'Homes');
      const person = await addTestPerson(story, 'Homer');
      const moment = await addIndexedMoment(
        kind === 'category'
          ? { categoryId: category.id }
          : { personIds: [person.id] },
      );
      return { momentId: moment.id, ids: [{ category, person }[kind].id] };
    }

    it('finds its moments by the new name', async () => {
      const { momentId, ids } = await addTaggedMoment();

      await story.database.write(transaction =>
        updateRecords(transaction, kind, ids, { name: 'Renamed' }),
      );

      expect(await searchIds('renamed')).toEqual([momentId]);
    });

    it('no longer finds the name of a deleted one', async () => {
      const { ids } = await addTaggedMoment();

      await story.database.write(transaction =>
        deleteRecords(transaction, kind, ids),
      );

      expect(await searchIds('home')).toEqual([]);
    });
  });
});
