import { readdirSync, statSync } from 'node:fs';
import { sumBy } from 'es-toolkit';
import type { FontSet } from '@/lib/storybook/fonts/font-set';
import { splitThaiWords } from '@/lib/storybook/fonts/thai-words';
import type { MeasureText } from '@/lib/storybook/layout/page';
import { layoutParagraph, wrapText } from '@/lib/storybook/layout/text';
import { TEXT_STYLES } from '@/theme/storybook-theme';
import { createTestStory } from '../../support/factories';
import { readPdf } from '../../support/read-pdf';
import { loadFontSet, writePage } from '../../support/write-page';

const FORMAT = { style: TEXT_STYLES.body, color: '#000000', x: 20, width: 400 };

function createMeasurer(fontSet: FontSet): MeasureText {
  return (text, style) => fontSet.measureText(text, style);
}

async function loadMeasurer(text: string) {
  return createMeasurer(await loadFontSet(await createTestStory(), text));
}

/** Returns the pieces of text that pdf.js reads, from left to right in each line. */
async function printParagraph(text: string, width = FORMAT.width) {
  const story = await createTestStory();
  const fontSet = await loadFontSet(story, text);
  const format = { ...FORMAT, width };
  const { elements } = layoutParagraph(text, format, createMeasurer(fontSet));
  const { pages } = await readPdf(
    await writePage(story, fontSet, { elements }),
  );
  return pages[0].texts.toSorted(
    (first, second) =>
      Math.round((second.y - first.y) / FORMAT.style.lineHeight) ||
      first.x - second.x,
  );
}

describe('right-to-left text', () => {
  it.each([
    ['a number', 'נולדה 1929 בחיפה', ['בחיפה', '1929', 'נולדה']],
    ['a Latin name', 'עם Walter Hale בחיפה', ['בחיפה', 'Walter Hale', 'עם']],
    ['a full stop', 'سافرت إلى القاهرة.', ['.', 'سافرت إلى القاهرة']],
    ['brackets', 'שרה (כהן)', ['(', 'כהן', ')', 'שרה']],
    ['Arabic digits', 'عام ١٩٤٧', ['١٩٤٧', 'عام']],
    ['an emoji', 'שרה 🎂!', ['!', '🎂', 'שרה']],
    ['English around it', 'She said שלום רב to', ['She said', 'שלום רב', 'to']],
  ])('orders a line with %s', async (_, text, expectedPieces) => {
    const pieces = await printParagraph(text);

    expect(pieces.map(piece => piece.text.trim())).toEqual(expectedPieces);
  });

  it('is flush with the right edge', async () => {
    const [{ x, width }] = await printParagraph('סבתא שרה');

    expect(x + width).toBeCloseTo(FORMAT.x + FORMAT.width, 1);
  });

  it('keeps its direction in a line that starts with a Latin word', async () => {
    const pieces = await printParagraph('סבתא שרה גרה Whitby שנים', 90);

    expect(pieces.slice(-2).map(({ text }) => text.trim())).toEqual([
      'שנים',
      'Whitby',
    ]);
  });

  it('does not turn a line of an English paragraph around', async () => {
    const [, { x }] = await printParagraph('Grandmother שלום', 95);

    expect(x).toBeCloseTo(FORMAT.x, 1);
  });
});

it('joins Arabic letters even in a letter-spaced style', async () => {
  const measureText = await loadMeasurer('فاطمة');
  const style = { ...FORMAT.style, letterSpacing: 3 };

  expect(measureText('فاطمة', style)).toBe(measureText('فاطمة', FORMAT.style));
});

it('forms a Devanagari conjunct', async () => {
  const measureText = await loadMeasurer('क्ष');

  expect(measureText('क्ष', FORMAT.style)).toBeLessThan(
    0.75 * measureText('कष', FORMAT.style),
  );
});

it('finds the words of Thai text', () => {
  expect(splitThaiWords('วันนี้อากาศดี')).toEqual(['วัน', 'นี้', 'อากาศ', 'ดี']);
});

it.each([
  ['Thai', 'ครอบครัวของเราจะกลับไปเยี่ยมบ้านในช่วงเทศกาลสงกรานต์', 'th'],
  [
    'Korean',
    '할머니는 1953년 부산에서 태어나셨고 매년 송편을 빚었습니다',
    'ko',
  ],
])('breaks %s lines between words', async (_, text, locale) => {
  const segmenter = new Intl.Segmenter(locale, { granularity: 'word' });
  const wordIndexes = [...segmenter.segment(text)].map(({ index }) => index);

  const lines = wrapText(
    text,
    { ...FORMAT, width: 80 },
    await loadMeasurer(text),
  );

  expect(lines.length).toBeGreaterThan(2);
  expect(wordIndexes).toEqual(
    expect.arrayContaining(lines.map(line => text.indexOf(line))),
  );
});

it('bundles the fonts of these five scripts in under 5 MB', () => {
  const directory = 'assets/storybook-fonts';
  const fileNames = readdirSync(directory).filter(name =>
    /^(Amiri|FrankRuhlLibre|Martel|NanumMyeongjo|NotoSerifThai)-/.test(name),
  );

  expect(
    sumBy(fileNames, name => statSync(`${directory}/${name}`).size),
  ).toBeLessThan(5_000_000);
});
