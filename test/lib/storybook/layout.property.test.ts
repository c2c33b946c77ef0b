import { range, uniq } from 'es-toolkit';
import fc from 'fast-check';
import type { FontSet } from '@/lib/storybook/fonts/font-set';
import type { Page } from '@/lib/storybook/layout/page';
import { getSafeArea } from '@/lib/storybook/layout/page-geometry';
import { isInside, listOverlappingPairs } from '../../support/element-bounds';
import { createTestStory } from '../../support/factories';
import {
  anyBook,
  anyPreferences,
  bookOfThinDecades,
  buildBookSource,
  getPageText,
  layoutVolumes,
  RELATIVE_NAMES,
  sparseBook,
  WORD_PATTERN,
} from '../../support/generated-book';
import { loadFontSet } from '../../support/write-page';

const TOLERANCE = 0.05;
const HALF_INCH = 36;
const RUN_COUNT = 30;

let fontSet: FontSet;
let books: ReturnType<typeof sampleBooks>;

/** Each property checks the same seeded books, which are laid out once. */
function sampleBooks(arbitrary: typeof anyBook, numRuns: number) {
  return fc
    .sample(fc.tuple(arbitrary, anyPreferences), { seed: 1, numRuns })
    .map(([shape, preferences]) => {
      const { source, words } = buildBookSource(shape);
      const volumes = layoutVolumes(source, preferences, fontSet);
      const [{ pages, geometry }] = volumes;
      const hasCovers = preferences.quality !== 'printShop';
      const insidePages = pages
        .map((page, index) => ({ ...page, pageNumber: index + 1 }))
        .slice(hasCovers ? 1 : 0, hasCovers ? -1 : undefined);
      return { source, words, geometry, pages, insidePages };
    });
}

beforeAll(async () => {
  fontSet = await loadFontSet(await createTestStory(), '');
  books = [
    ...sampleBooks(anyBook, RUN_COUNT),
    ...sampleBooks(sparseBook, 2 * RUN_COUNT),
    ...sampleBooks(bookOfThinDecades, 2 * RUN_COUNT),
  ];
});

function listContent({ elements }: Page) {
  return elements.filter(
    element => element.kind === 'text' || element.kind === 'photo',
  );
}

function listPhotos(pages: Page[]) {
  return pages.flatMap(({ elements }) =>
    elements.filter(element => element.kind === 'photo'),
  );
}

/** Reads the numbers after `name`, such as "4, 7–9". */
function readIndexEntry(indexText: string, name: string) {
  const [, numbers = ''] =
    indexText.match(new RegExp(`${name} \\D*((?:\\d+(?:, |–))*\\d+)`)) ?? [];
  return numbers.split(', ').flatMap(part => {
    const [first, last = first] = part.split('–').map(Number);
    return range(first, last + 1);
  });
}

it('overlaps no text or photo with another', () => {
  const overlapping = books.flatMap(({ pages }) =>
    pages.flatMap(page => listOverlappingPairs(listContent(page))),
  );

  expect(overlapping).toEqual([]);
});

it('keeps everything but footers and chapter openers’ photos inside the safe area', () => {
  const outside = books.flatMap(({ insidePages, geometry }) =>
    insidePages.flatMap(page =>
      listContent(page)
        .slice(0, page.hasFooter ? -1 : undefined)
        .filter(({ kind }) => page.hasFooter || kind === 'text')
        .filter(
          element => !isInside(element, getSafeArea(geometry, page.pageNumber)),
        ),
    ),
  );

  expect(outside).toEqual([]);
});

it('keeps all text, footers too, half an inch inside the trim', () => {
  const outside = books.flatMap(({ pages }) =>
    pages.flatMap(({ size: { width, height }, elements }) => {
      const area = {
        x: HALF_INCH,
        y: HALF_INCH,
        width: width - 2 * HALF_INCH,
        height: height - 2 * HALF_INCH,
      };
      return elements.filter(
        element => element.kind === 'text' && !isInside(element, area),
      );
    }),
  );

  expect(outside).toEqual([]);
});

it('sets no text smaller than 7 pt', () => {
  const small = books.flatMap(({ pages }) =>
    pages.flatMap(({ elements }) =>
      elements.filter(
        element => element.kind === 'text' && element.style.size < 7,
      ),
    ),
  );

  expect(small).toEqual([]);
});

it('prints every word', () => {
  const missingWords = books.flatMap(({ words, pages }) => {
    const printed = new Set(
      pages.map(getPageText).join(' ').toLowerCase().match(WORD_PATTERN),
    );
    return words.filter(word => !printed.has(word));
  });

  expect(missingWords).toEqual([]);
});

it('prints every photo of a moment whole, once', () => {
  for (const { source, pages } of books) {
    const wholeIds = listPhotos(pages)
      .filter(
        ({ crop, photo, width, height }) =>
          !crop &&
          Math.abs(width / height / (photo.width / photo.height) - 1) < 0.001,
      )
      .map(({ photo }) => photo.path);

    expect(wholeIds.sort()).toEqual(
      source.moments.flatMap(({ photos }) => photos.map(({ id }) => id)).sort(),
    );
  }
});

it('enlarges no photo below 150 ppi', () => {
  const resolutions = listPhotos(books.flatMap(({ pages }) => pages)).map(
    ({ photo, crop, width }) =>
      (photo.width * (crop?.width ?? 1)) / (width / 72),
  );

  expect(Math.min(...resolutions)).toBeGreaterThan(150 - TOLERANCE);
});

it('gives each moment in the contents the page that has its title', () => {
  const entries = books.flatMap(({ pages }) =>
    pages
      .filter(({ headings }) => headings.some(({ id }) => id === 'contents'))
      .flatMap(page => [
        ...getPageText(page).matchAll(/(w\d+)(?: w\d+)*…? (\d+)\b/g),
      ])
      .map(([, firstWord, pageNumber]) => ({
        firstWord,
        pageWords: getPageText(pages[Number(pageNumber) - 1]).split(' '),
      })),
  );

  expect(entries.length).toBeGreaterThan(100);
  expect(
    entries.filter(
      ({ firstWord, pageWords }) => !pageWords.includes(firstWord),
    ),
  ).toEqual([]);
});

it('gives each person in the index the pages of their moments, then of the tree', () => {
  for (const { source, pages } of books.filter(
    book => book.source.people.length > 0,
  )) {
    const findPageNumber = (headingId: string) =>
      pages.findIndex(({ headings }) =>
        headings.some(({ id }) => id === headingId),
      ) + 1;
    const indexText = pages
      .slice(findPageNumber('people') - 1)
      .map(getPageText)
      .join(' ')
      .replace(/^.*?The people in this book/, '');
    for (const name of RELATIVE_NAMES) {
      const momentPageNumbers = source.moments
        .filter(({ personIds }) => personIds.includes(name))
        .map(
          ({ title }) =>
            pages.findLastIndex(page =>
              getPageText(page).split(' ').includes(title.split(' ')[0]),
            ) + 1,
        );
      if (momentPageNumbers.length === 0) continue;

      expect(readIndexEntry(indexText, name)).toEqual([
        ...uniq(momentPageNumbers),
        findPageNumber('family-tree'),
      ]);
    }
  }
});

it('has at most three inside pages with neither a photo nor 25 words', () => {
  const sparseCounts = books.map(
    ({ insidePages }) =>
      insidePages.filter(
        page =>
          listPhotos([page]).length === 0 &&
          (getPageText(page).match(/[\p{L}\d’]+/gu) ?? []).length < 25,
      ).length,
  );

  expect(Math.max(...sparseCounts)).toBeLessThanOrEqual(3);
});
