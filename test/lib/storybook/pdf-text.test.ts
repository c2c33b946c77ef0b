import { range, sumBy } from 'es-toolkit';
import { concatBytes } from '@/lib/bytes';
import { splitClusters } from '@/lib/storybook/fonts/characters';
import { FontSet } from '@/lib/storybook/fonts/font-set';
import { PAPER_SIZES, type PageElement } from '@/lib/storybook/layout/page';
import { layoutLine } from '@/lib/storybook/layout/text';
import { PdfCanvas } from '@/lib/storybook/pdf/pdf-canvas';
import { TEXT_STYLES } from '@/theme/storybook-theme';
import { createTestStory } from '../../support/factories';
import { listGlyphOutlines, readPdf } from '../../support/read-pdf';

const LINE_X = 20;

async function loadFontSet(text: string) {
  const fontSet = new FontSet((await createTestStory()).assetReader);
  await fontSet.loadFonts(splitClusters(text));
  return fontSet;
}

function layoutText(
  fontSet: FontSet,
  text: string,
  { style = TEXT_STYLES.body, color = '#000000' },
) {
  return layoutLine(
    text,
    { style, color, x: LINE_X, width: 500 },
    (part, partStyle) => fontSet.measureText(part, partStyle),
  ).elements;
}

/** Returns an uncompressed PDF of one page. */
async function drawPage(fontSet: FontSet, elements: PageElement[]) {
  const chunks: Uint8Array[] = [];
  const canvas = new PdfCanvas(fontSet, {
    title: 'One page',
    isCompressed: false,
    onData: bytes => chunks.push(bytes),
  });
  canvas.drawPage({
    size: PAPER_SIZES.a4,
    elements,
    headings: [],
    hasFooter: false,
  });
  await canvas.endDocument();
  const bytes = concatBytes(chunks);
  return { bytes, source: Buffer.from(bytes).toString('latin1') };
}

/** Draws `text` as the only line of a PDF, and reads it back. */
async function drawLine(text: string, style = TEXT_STYLES.body) {
  const fontSet = await loadFontSet(text);
  const pdf = await drawPage(fontSet, layoutText(fontSet, text, { style }));
  const { pages } = await readPdf(pdf.bytes);
  const measuredWidth = fontSet.measureText(text, style);
  return { ...pages[0], ...pdf, fontSet, measuredWidth };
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
    const { texts, measuredWidth } = await drawLine(text, style);

    const { x, width } = texts[texts.length - 1];
    expect(x + width - LINE_X).toBeCloseTo(measuredWidth, 1);
  },
);

it('adds the letter spacing between the characters', async () => {
  const style = TEXT_STYLES.label;

  const { texts, measuredWidth } = await drawLine('WHITBY', style);

  expect(sumBy(texts, ({ width }) => width)).toBeCloseTo(
    measuredWidth - style.letterSpacing,
    1,
  );
});

it('raises only the combining mark above a capital', async () => {
  const { source } = await drawLine('J\u030Cane');

  expect(source).toMatch(/0\.18 Ts \[[^<]*<\w{4}>[^<]*\] TJ 0 Ts/);
});

it('moves a combining mark left over its letter, and then back', async () => {
  const { source } = await drawLine('J\u030Cane');

  expect(source).toMatch(/Ts \[ (\d+) <\w{4}> -\1 \]/);
});

it('fills each line with its own color, whatever was drawn before it', async () => {
  const fontSet = await loadFontSet('');
  const [redLine, blueLine] = ['#FF0000', '#0000FF'].flatMap(color =>
    layoutText(fontSet, 'Whitby', { color }),
  );
  const greenBox = {
    kind: 'box',
    x: 0,
    y: 0,
    width: 9,
    height: 9,
    radius: 0,
    fill: '#00FF00',
  } as const;

  const { source } = await drawPage(fontSet, [
    redLine,
    blueLine,
    greenBox,
    blueLine,
  ]);

  const colors = [...source.matchAll(/^(.*) scn\nBT/gm)].map(([, rgb]) => rgb);
  expect(colors).toEqual(['1 0 0', '0 0 1', '0 0 1']);
});

it('reads a ligature back as its letters', async () => {
  expect((await drawLine('The office waffle')).text).toBe('The office waffle');
});

it.each([
  ['a Turkish and a stressed Ukrainian letter', 'kız сі\u0301м'],
  ['an emoji with and without a skin tone', '👍👍🏽'],
])('reads back %s, which share a glyph', async (_, text) => {
  expect((await drawLine(text)).text).toBe(text);
});

it('embeds the outline of each character under its code', async () => {
  // The two ligatures share a glyph, so later codes differ from their glyph ids.
  const text = 'first \uFB01ne Huế Ωж';
  const { bytes, fontSet } = await drawLine(text);

  const [{ font }] = fontSet.splitRuns(text, TEXT_STYLES.body.font);
  expect(await listGlyphOutlines(bytes)).toEqual(
    font.font.layout(text).glyphs.map(({ path }) => path.toSVG()),
  );
});

it('prints PDF delimiters as text', async () => {
  const text = '(a) \\b <c> ] TJ >< %d';

  expect((await drawLine(text)).text).toBe(text);
});

it('reads back more characters than one block of the Unicode map holds', async () => {
  const cyrillic = range(0x410, 0x450);
  const text = String.fromCodePoint(...range(0x21, 0x7f), ...cyrillic);

  const line = await drawLine(text, { ...TEXT_STYLES.body, size: 4 });

  expect(line.text).toBe(text);
});

it('writes at most 100 entries in a block of the Unicode map', async () => {
  const { source } = await drawLine(
    String.fromCodePoint(...range(0x21, 0x7f), ...range(0x410, 0x420)),
  );

  expect(source.match(/\d+(?= beginbfchar)/g)).toEqual(['100', '10']);
});
