import { range, sumBy } from 'es-toolkit';
import { concatBytes } from '@/lib/bytes';
import { splitClusters } from '@/lib/storybook/fonts/characters';
import { FontSet } from '@/lib/storybook/fonts/font-set';
import { PAPER_SIZES } from '@/lib/storybook/layout/page';
import { layoutLine } from '@/lib/storybook/layout/text';
import { PdfCanvas } from '@/lib/storybook/pdf/pdf-canvas';
import { TEXT_STYLES } from '@/theme/storybook-theme';
import { createTestStory } from '../../support/factories';
import { readPdf } from '../../support/read-pdf';

const LINE_X = 20;

/** Draws `text` as the only line of a PDF, and reads it back. */
async function drawLine(text: string, style = TEXT_STYLES.body) {
  const fontSet = new FontSet((await createTestStory()).assetReader);
  await fontSet.loadFonts(splitClusters(text));
  const chunks: Uint8Array[] = [];
  const canvas = new PdfCanvas(fontSet, {
    title: 'One line',
    isCompressed: false,
    onData: bytes => chunks.push(bytes),
  });
  const { elements } = layoutLine(
    text,
    { style, color: '#000000', x: LINE_X, width: 500 },
    (part, partStyle) => fontSet.measureText(part, partStyle),
  );
  canvas.drawPage({
    size: PAPER_SIZES.a4,
    elements,
    headings: [],
    hasFooter: false,
  });
  await canvas.endDocument();
  const bytes = concatBytes(chunks);
  const { pages } = await readPdf(bytes);
  return { ...pages[0], bytes, measuredWidth: fontSet.measureText(text, style) };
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
  const { bytes } = await drawLine('J\u030Cane');

  expect(Buffer.from(bytes).toString('latin1')).toMatch(
    /0\.18 Ts \[[^<]*<\w{4}>[^<]*\] TJ 0 Ts/,
  );
});

it('reads a ligature back as its letters', async () => {
  expect((await drawLine('The office waffle')).text).toBe('The office waffle');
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
