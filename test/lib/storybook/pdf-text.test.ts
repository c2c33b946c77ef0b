import { range, sumBy } from 'es-toolkit';
import { layoutLine } from '@/lib/storybook/layout/text';
import { TEXT_STYLES } from '@/theme/storybook-theme';
import { createTestStory } from '../../support/factories';
import { readPdf } from '../../support/read-pdf';
import { loadFontSet, renderPage, writePage } from '../../support/write-page';

const LINE_X = 20;
const LARGE_STYLE = { ...TEXT_STYLES.body, size: 100, lineHeight: 200 };

/** Writes `text` as the only line of a PDF. */
async function writeLine(
  text: string,
  { style = TEXT_STYLES.body, color = '#000000', rotation = 0 } = {},
) {
  const story = await createTestStory();
  const fontSet = await loadFontSet(story, text);
  const { elements } = layoutLine(
    text,
    { style, color, x: LINE_X, width: 500 },
    (part, partStyle) => fontSet.measureText(part, partStyle),
  );
  const bytes = await writePage(story, fontSet, {
    elements: elements.map(element => ({ ...element, y: 50, rotation })),
  });
  return { bytes, measuredWidth: fontSet.measureText(text, style) };
}

async function readLine(text: string, style = TEXT_STYLES.body) {
  const { bytes, measuredWidth } = await writeLine(text, { style });
  const { pages } = await readPdf(bytes);
  return { ...pages[0], measuredWidth };
}

async function measureInk(
  text: string,
  { style = LARGE_STYLE, rotation = 0 } = {},
) {
  const { bytes } = await writeLine(text, { style, rotation });
  return (await renderPage(bytes)).getInkBounds();
}

it.each([
  ['kerned pairs', 'AVERY, Tommy’s way.', TEXT_STYLES.body],
  ['ligatures', 'The office waffle', TEXT_STYLES.momentTitle],
  ['several fonts', 'To 北京 with 🎂 today', TEXT_STYLES.body],
  ['a combining mark', 'Tatya\u030Bna', TEXT_STYLES.body],
  [
    'a font of 2,048 units per em',
    'AVERY',
    { ...TEXT_STYLES.label, letterSpacing: 0 },
  ],
])(
  'draws a line with %s as wide as it was measured',
  async (_, text, style) => {
    const { texts, measuredWidth } = await readLine(text, style);

    const { x, width } = texts[texts.length - 1];
    expect(x + width - LINE_X).toBeCloseTo(measuredWidth, 1);
  },
);

it('adds the letter spacing between the characters', async () => {
  const style = TEXT_STYLES.label;

  const { texts, measuredWidth } = await readLine('WHITBY', style);

  expect(sumBy(texts, ({ width }) => width)).toBeCloseTo(
    measuredWidth - style.letterSpacing,
    1,
  );
});

it('draws a combining mark above its capital', async () => {
  const plain = await measureInk('W');

  const marked = await measureInk('W\u030C');

  expect(marked.width).toBe(plain.width);
  expect(marked.y).toBeLessThan(plain.y - 15);
});

it('turns a line by its rotation', async () => {
  const upright = await measureInk('HH');

  const turned = await measureInk('HH', { rotation: 90 });

  expect(Math.abs(turned.height - upright.width)).toBeLessThanOrEqual(1);
});

it('draws a bold line of Korean thicker, although its font has one weight', async () => {
  const stroke = 'ㅣ';
  const boldStyle = { ...LARGE_STYLE, font: TEXT_STYLES.momentTitle.font };

  const regular = await measureInk(stroke);
  const bold = await measureInk(stroke, { style: boldStyle });

  expect(bold.width).toBeGreaterThan(regular.width + 1);
});

it('fills a line with its color', async () => {
  const { bytes } = await writeLine('I', {
    style: LARGE_STYLE,
    color: '#0000FF',
  });

  const page = await renderPage(bytes);
  const { x, y, width, height } = await page.getInkBounds();
  expect(page.getColor(x + (width >> 1), y + (height >> 1))).toEqual([
    0, 0, 255,
  ]);
});

it.each([
  ['a ligature as its letters', 'The office waffle'],
  ['PDF delimiters as text', '(a) \\b <c> ] TJ >< %d'],
  [
    'all of ASCII and Cyrillic',
    String.fromCodePoint(...range(0x21, 0x7f), ...range(0x410, 0x450)),
  ],
])('reads back %s', async (_, text) => {
  const line = await readLine(text, { ...TEXT_STYLES.body, size: 4 });

  expect(line.text).toBe(text);
});
