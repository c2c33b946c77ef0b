import { range } from 'es-toolkit';
import {
  addMoment,
  createTestStory,
  importTestPhoto,
} from '../../support/factories';
import { makeAndReadBook, makeBookFile } from '../../support/storybook';

async function createThreeDecadeStory() {
  const story = await createTestStory();
  await addMoment(story, { title: 'Lisbon', startDate: '2004-05-12' });
  await addMoment(story, {
    title: 'Whitby',
    startDate: '1987-06-14',
    text: 'It rained all day.',
  });
  await addMoment(story, { title: 'The move', startDate: '1999-01-01' });
  return story;
}

it('runs thin decades on, between the cover and the closing page', async () => {
  const { pages } = await makeAndReadBook(await createThreeDecadeStory());

  expect(pages.map(({ text }) => text)).toEqual([
    'Margaret’s story',
    expect.stringMatching(
      /1980s.*Whitby It rained all day.*1990s.*The move.*2000s.*Lisbon/,
    ),
    expect.stringContaining('The story continues'),
  ]);
});

it('gives each entry of the contents the page that it is on', async () => {
  const story = await createTestStory({ isPremium: true });
  const titles = range(60).map(index => `Outing ${index}.`);
  for (const [index, title] of titles.entries()) {
    await addMoment(story, {
      title,
      startDate: `${1950 + index}-01-01`,
      text: 'A fine day. '.repeat(index + 1),
    });
  }

  const { pages, bookmarks } = await makeAndReadBook(story);

  const bodyPages = pages.slice(bookmarks[1].pageNumber - 1);
  const contents = pages
    .slice(1, -bodyPages.length)
    .map(({ text }) => text)
    .join(' ');
  for (const title of titles) {
    const page = bodyPages.find(({ text }) => text.includes(title));
    expect(contents).toContain(`${title} ${page?.pageNumber} `);
  }
});

it('links each entry of the contents to its page', async () => {
  const story = await createTestStory();
  const titles = range(6).map(index => `The long walk home, part ${index}`);
  for (const [index, title] of titles.entries()) {
    await addMoment(story, {
      title,
      startDate: `198${index}-01-01`,
      text: 'A fine day. '.repeat(150),
    });
  }

  const { pages } = await makeAndReadBook(story);

  const linkedTexts = pages[1].linkedPageNumbers.map(
    pageNumber => pages[pageNumber - 1].text,
  );
  expect(linkedTexts.slice(1)).toEqual(
    titles.map(title => expect.stringContaining(title)),
  );
});

it('bookmarks each moment under its decade', async () => {
  const { bookmarks } = await makeAndReadBook(await createThreeDecadeStory());

  expect(bookmarks).toMatchObject([
    { title: '1980s', pageNumber: 2, children: [{ title: 'Whitby' }] },
    { title: '1990s', pageNumber: 2, children: [{ title: 'The move' }] },
    { title: '2000s', pageNumber: 2, children: [{ title: 'Lisbon' }] },
  ]);
});

it('puts short moments on one page', async () => {
  const story = await createTestStory();
  for (const title of ['The kite', 'The picnic']) {
    await addMoment(story, { title, photos: [await importTestPhoto(story)] });
  }

  const { pages } = await makeAndReadBook(story);

  expect(pages[1].texts.map(({ text }) => text)).toEqual(
    expect.arrayContaining(['The kite', 'The picnic']),
  );
});

it('flows a long text on to the next page without losing a word', async () => {
  const story = await createTestStory();
  const words = range(400).map(index => `w${index}`);
  const photos = [await importTestPhoto(story, { width: 900, height: 1200 })];
  await addMoment(story, { text: words.join(' '), photos });

  const { pages } = await makeAndReadBook(story);

  const wordsByPage = pages.flatMap(({ text }) => [
    text.match(/\bw\d+/g) ?? [],
  ]);
  expect(wordsByPage.filter(pageWords => pageWords.length > 0)).toHaveLength(2);
  expect(wordsByPage.flat()).toEqual(words);
});

it('keeps the longest unbroken texts inside the page', async () => {
  const story = await createTestStory();
  await addMoment(story, {
    title: 'W'.repeat(120),
    text: `${'W'.repeat(1000)}${'a\n'.repeat(500)}`,
    place: { label: 'W'.repeat(200), lat: null, lng: null, source: 'typed' },
    photos: [await importTestPhoto(story)],
  });

  const { pages } = await makeAndReadBook(story, { storyName: 'W'.repeat(60) });

  const margin = 30;
  const outside = pages.flatMap(page =>
    page.texts.filter(
      ({ x, y, width }) =>
        Math.min(x, y, page.width - x - width, page.height - y) < margin,
    ),
  );
  expect(outside).toEqual([]);
});

it('prints PDF syntax in a title as plain text', async () => {
  const story = await createTestStory();
  const title = 'Mum) Tj \\ <</JS (x)>> endstream';
  await addMoment(story, { title });

  const { pages, bookmarks } = await makeAndReadBook(story);

  expect(pages[1].text).toContain(title);
  expect(bookmarks[0].children[0].title).toBe(title);
});

it.each([
  ['a4', 595.28, 841.89],
  ['letter', 612, 792],
] as const)('uses paperSize %s', async (paperSize, width, height) => {
  const { pages } = await makeAndReadBook(await createThreeDecadeStory(), {
    paperSize,
  });

  expect(pages).toMatchObject(pages.map(() => ({ width, height })));
});

it('names the file after the story', async () => {
  const file = await makeBookFile(await createThreeDecadeStory(), {
    storyName: '../Mum/Dad',
  });

  expect(file.path).toBe(`${file.directory}/Mum Dad.pdf`);
});

it('keeps a tiny photo on the page of its moment’s large one', async () => {
  const story = await createTestStory({ isPremium: true });
  const photos = [
    await importTestPhoto(story, { width: 1600, height: 1200 }),
    await importTestPhoto(story),
  ];
  await addMoment(story, { photos, text: 'It rained all day. '.repeat(12) });

  const { pageCount } = await makeBookFile(story);

  expect(pageCount).toBe(3);
});

it('shrinks a moment’s grid to keep its small photo on the same page', async () => {
  const story = await createTestStory({ isPremium: true });
  const photos = [
    await importTestPhoto(story, { width: 1200, height: 800 }),
    await importTestPhoto(story, { width: 900, height: 1300 }),
    await importTestPhoto(story, { width: 300, height: 300 }),
    await importTestPhoto(story, { width: 1200, height: 801 }),
  ];
  await addMoment(story, { photos, text: 'It rained all day. '.repeat(8) });

  const { pageCount } = await makeBookFile(story, { quality: 'printShop' });

  expect(pageCount).toBe(2);
});
