import { PDFDocument } from 'pdf-lib';
import { storybookPreferencesSchema } from '@/domain/storybook';
import { runStorybookJob } from '@/lib/storybook/storybook-job';
import { addMoment, createTestStory } from '../../support/factories';
import {
  buildBookArguments,
  makeAndReadBook,
  makeBookFile,
} from '../../support/storybook';

const OPTIONS = { quality: 'printShop', trimSize: '6x9' } as const;

/** Each moment takes a little more than a page. */
async function createWrittenStory(momentCount: number) {
  const story = await createTestStory({ isPremium: true });
  for (let index = 0; index < momentCount; index++) {
    await addMoment(story, {
      title: `The long walk home, part ${index}`,
      text: 'It rained all day. '.repeat(80),
    });
  }
  return story;
}

it.each([
  ['allEdges', 450, [9, 9]],
  ['outerEdges', 441, [0, 9]],
] as const)(
  'with bleedStyle %s is %i points wide, around a 6 × 9 TrimBox',
  async (bleedStyle, width, trimOffsets) => {
    const { bytes } = await makeBookFile(await createWrittenStory(1), {
      ...OPTIONS,
      bleedStyle,
    });

    const pages = (await PDFDocument.load(bytes)).getPages().slice(0, 2);
    expect(pages.map(page => [page.getMediaBox(), page.getTrimBox()])).toEqual(
      trimOffsets.map(x => [
        { x: 0, y: 0, width, height: 666 },
        { x, y: 9, width: 432, height: 648 },
      ]),
    );
  },
);

it('mirrors the margins, with the wider one at the binding', async () => {
  const { pages } = await makeAndReadBook(await createWrittenStory(3), OPTIONS);

  const leftEdges = pages
    .slice(1, 3)
    .map(({ texts }) => Math.min(...texts.map(({ x }) => x)));
  expect(leftEdges).toEqual(
    [9 + 0.6 * 72, 9 + 0.75 * 72].map(x => expect.closeTo(x)),
  );
});

it.each([1, 2, 3])(
  'has an even page count with %i moments',
  async momentCount => {
    const { pageCount } = await makeBookFile(
      await createWrittenStory(momentCount),
      OPTIONS,
    );

    expect(pageCount % 2).toBe(0);
  },
);

it('has no closing cover', async () => {
  const { text } = await makeAndReadBook(await createWrittenStory(1), OPTIONS);

  expect(text).not.toContain('The story continues');
});

it('has contents without links or bookmarks', async () => {
  const { pages, bookmarks, text } = await makeAndReadBook(
    await createWrittenStory(5),
    OPTIONS,
  );

  expect(text).toContain('Contents');
  expect([
    ...bookmarks,
    ...pages.flatMap(page => page.linkedPageNumbers),
  ]).toEqual([]);
});

it.each([
  [1, 'review'],
  [24, 'book'],
])(
  'with %i moments leads to the %s, by whether there are enough pages to bind',
  async (momentCount, expectedKind) => {
    const story = await createWrittenStory(momentCount);
    const [request, task] = buildBookArguments(story, OPTIONS);

    const { kind } = await runStorybookJob(
      story,
      { request, mode: 'reviewThenMake' },
      task,
    );

    expect(kind).toBe(expectedKind);
  },
);

it('reads preferences that were stored without a trim size', () => {
  const stored = {
    coverStyle: 'antiqueGold',
    paperSize: 'letter',
    quality: 'email',
  };

  expect(storybookPreferencesSchema.parse(stored)).toMatchObject(stored);
});
