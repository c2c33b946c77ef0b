// fontkit takes about 0.3 ms and retains 7 KB to shape one word, and a book has
// thousands of distinct words. They hold only a few hundred distinct pairs of
// characters, so each pair is shaped once and the words are assembled from them.
import { memoize, sumBy } from 'es-toolkit';
import type { Font, Glyph, GlyphPosition, GlyphRun } from 'fontkit';

type ShapedText = Pick<GlyphRun, 'glyphs' | 'positions' | 'advanceWidth'>;

/** Returns null when `first` and `second` need more than kerning, as a ligature does. */
type GetKerning = (first: string, second: string) => number | null;

const MARK_PATTERN = /\p{M}/u;

/** Leaves kerning and ligatures. fontkit never parses the tables of a disabled feature. */
const UNMARKED_TEXT_FEATURES = {
  calt: false,
  ccmp: false,
  dnom: false,
  frac: false,
  mark: false,
  mkmk: false,
  numr: false,
};

/** Returns `font` with a faster `layout`, which takes only the text. pdfkit shapes through it. */
export function withPairShaping(
  font: Font,
  options: { isKerned: boolean },
): Font {
  const shapeText = createPairShaper(font, options);
  return new Proxy(font, {
    get: (target, key): unknown =>
      key === 'layout' ? shapeText : Reflect.get(target, key),
  });
}

/** Text with a ligature or a combining mark is shaped whole, by `font.layout`. */
function createPairShaper(
  font: Font,
  { isKerned }: { isKerned: boolean },
): (text: string) => ShapedText {
  const getGlyph = memoize((character: string) =>
    font.glyphForCodePoint(character.codePointAt(0) ?? 0),
  );
  const getPairKerning = memoize((pair: string) => measureKerning(font, pair));
  const getKerning: GetKerning = isKerned
    ? (first, second) => getPairKerning(first + second)
    : () => 0;

  return text => {
    if (MARK_PATTERN.test(text)) return font.layout(text);
    const characters = Array.from(text);
    const glyphs = [];
    const positions = [];
    for (const [index, character] of characters.entries()) {
      const next = characters[index + 1];
      const kerning = next === undefined ? 0 : getKerning(character, next);
      if (kerning === null) return font.layout(text, UNMARKED_TEXT_FEATURES);
      const glyph = getGlyph(character);
      glyphs.push(glyph);
      positions.push(createPosition(glyph.advanceWidth + kerning));
    }
    return new AssembledRun(glyphs, positions);
  };
}

/** Returns what shaping adds to the advance of the first character of `pair`. */
function measureKerning(font: Font, pair: string): number | null {
  const plainGlyphs = font.glyphsForString(pair);
  const { glyphs, positions, advanceWidth } = font.layout(
    pair,
    UNMARKED_TEXT_FEATURES,
  );
  const isOnlyKerned =
    glyphs.length === plainGlyphs.length &&
    glyphs.every(({ id }, index) => id === plainGlyphs[index]?.id) &&
    positions.every(({ xOffset, yOffset }) => xOffset === 0 && yOffset === 0);
  return isOnlyKerned
    ? advanceWidth - sumBy(glyphs, glyph => glyph.advanceWidth)
    : null;
}

function createPosition(xAdvance: number): GlyphPosition {
  return { xAdvance, yAdvance: 0, xOffset: 0, yOffset: 0 };
}

class AssembledRun implements ShapedText {
  constructor(
    readonly glyphs: Glyph[],
    readonly positions: GlyphPosition[],
  ) {}

  /** Follows changes to `positions`, as that of fontkit's GlyphRun does. */
  get advanceWidth(): number {
    return sumBy(this.positions, position => position.xAdvance);
  }
}
