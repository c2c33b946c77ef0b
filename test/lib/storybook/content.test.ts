import {
  addMoment,
  createTestStory,
  importTestPhoto,
} from '../../support/factories';
import {
  addTestPerson,
  addTestSelf,
  buildDate,
} from '../../support/family-factories';
import { makeAndReadBook } from '../../support/storybook';

/** Halina was born in 1947, and her story begins with two ancestors' births. */
async function createStoryWithAncestors() {
  const story = await createTestStory();
  await addTestSelf(story, {
    name: 'Halina Brooks',
    birth: buildDate('1947-02-12'),
  });
  for (const [title, startDate] of [
    ['Józef is born', '1888-01-01'],
    ['Jadwiga is born', '1921-01-01'],
    ['A cold winter', '1947-01-01'],
  ]) {
    await addMoment(story, { title, startDate, precision: 'year' });
  }
  return story;
}

describe('the cover', () => {
  it.each([
    [null, 'Margaret’s story It all began in 1947'],
    ['For her eightieth', 'Margaret’s story For her eightieth'],
    ['', 'Margaret’s story'],
  ])('with subtitle %j reads "%s"', async (subtitle, expectedText) => {
    const { pages } = await makeAndReadBook(await createStoryWithAncestors(), {
      subtitle,
    });

    expect(pages[0].text).toBe(expectedText);
  });

  it('is followed by the dedication', async () => {
    const { pages } = await makeAndReadBook(await createStoryWithAncestors(), {
      dedication: 'For Anna,\nwho asked.',
    });

    expect(pages[1].text).toMatch(/^For Anna, who asked\./);
  });
});

describe('chapters', () => {
  it('gather everything before the storyteller’s birth into one', async () => {
    const { bookmarks } = await makeAndReadBook(
      await createStoryWithAncestors(),
    );

    expect(bookmarks.slice(0, 2)).toMatchObject([
      {
        title: 'Before Halina',
        children: [{ title: 'Józef is born' }, { title: 'Jadwiga is born' }],
      },
      { title: '1940s', children: [{ title: 'A cold winter' }] },
    ]);
  });

  it('give the storyteller’s ages', async () => {
    const { text } = await makeAndReadBook(await createStoryWithAncestors());

    expect(text).toContain('1940s Birth to age 2');
  });
});

describe('a moment', () => {
  const place = {
    label: '12, Church Street, Whitby',
    lat: null,
    lng: null,
    source: 'typed',
  } as const;

  it('that is only a title shares a line with its date and its place', async () => {
    const story = await createTestStory();
    await addMoment(story, {
      title: 'Married',
      place: { ...place, label: 'Whitby' },
    });

    const { pages } = await makeAndReadBook(story);

    const baselines = ['14 June 1987', 'Married', 'Whitby'].map(
      expected => pages[1].texts.find(({ text }) => text === expected)?.y,
    );
    expect(baselines).toEqual(
      baselines.map(() => expect.closeTo(baselines[0] ?? NaN)),
    );
  });

  it('has the whole label of its place', async () => {
    const story = await createTestStory();
    await addMoment(story, { place, text: 'It rained.' });

    expect((await makeAndReadBook(story)).text).toContain(
      place.label.toUpperCase(),
    );
  });

  it.each([
    [['Nora Hale', 'Walter Hale'], 'With Nora and Walter'],
    [['Nora Hale', 'Nora Pike'], 'With Nora Hale and Nora Pike'],
  ])('with the storyteller and %j says "%s"', async (names, expectedText) => {
    const story = await createTestStory();
    const people = [await addTestSelf(story)];
    for (const name of names) people.push(await addTestPerson(story, name));
    await addMoment(story, {
      text: 'It rained.',
      personIds: people.map(({ id }) => id),
    });

    expect((await makeAndReadBook(story)).text).toContain(
      `${expectedText} It rained.`,
    );
  });

  it('says which photo each caption belongs to', async () => {
    const story = await createTestStory({ isPremium: true });
    const photos = [];
    for (const caption of ['Gran', 'Grandad']) {
      photos.push({
        ...(await importTestPhoto(story, { width: 600, height: 900 })),
        caption,
      });
    }
    await addMoment(story, { photos });

    expect((await makeAndReadBook(story)).text).toContain(
      'Left: Gran · Right: Grandad',
    );
  });

  it('is left out when it is not chosen', async () => {
    const story = await createTestStory();
    const { id } = await addMoment(story, { title: 'Whitby' });
    await addMoment(story, { title: 'Lisbon' });

    const { text } = await makeAndReadBook(story, {
      scope: { kind: 'moments', momentIds: [id] },
    });

    expect(text.match(/Whitby|Lisbon/g)).toEqual(['Whitby']);
  });
});
