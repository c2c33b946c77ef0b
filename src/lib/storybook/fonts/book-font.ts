import { escapeRegExp, memoize, sumBy } from 'es-toolkit';
import type { Font, Glyph } from 'fontkit';
import { listCodePoints, splitWords } from './characters';
import { getKerning, type KerningTable } from './kerning-table';

const MARK_PATTERN = /\p{M}/u;

/** Lengths are in font units. */
export interface ShapedGlyph {
  glyph: Glyph;
  xAdvance: number;
  xOffset: number;
  yOffset: number;
}

/**
 * Shapes and measures text in one font. fontkit takes about 0.3 ms to shape a word, and a book
 * has thousands, so a word that needs only kerning and ligatures is shaped from `kerningTable`.
 */
export class BookFont {
  /** Cached, because fontkit's getter looks up a table on each read. */
  readonly unitsPerEm: number;
  private readonly glyphTextPattern: RegExp;
  private readonly getGlyph = memoize((text: string) => this.findGlyph(text));
  private readonly getWordAdvance = memoize((word: string) =>
    sumBy(this.shapeWord(word), ({ xAdvance }) => xAdvance),
  );

  /** With a null `kerningTable`, fontkit shapes every word. */
  constructor(
    readonly name: string,
    readonly font: Font,
    private readonly kerningTable: KerningTable | null,
  ) {
    this.unitsPerEm = font.unitsPerEm;
    this.glyphTextPattern = createGlyphTextPattern(
      Object.keys(kerningTable?.ligatures ?? {}),
    );
  }

  /** Returns the width in ems. */
  measureText(text: string): number {
    return sumBy(splitWords(text), this.getWordAdvance) / this.unitsPerEm;
  }

  shapeWord(word: string): ShapedGlyph[] {
    const { kerningTable } = this;
    if (!kerningTable || MARK_PATTERN.test(word)) {
      return this.shapeWithFontkit(word);
    }
    const glyphs = (word.match(this.glyphTextPattern) ?? []).map(this.getGlyph);
    return glyphs.map((glyph, index) => {
      const next = glyphs[index + 1];
      const kerning = next ? getKerning(kerningTable, glyph.id, next.id) : 0;
      const xAdvance = glyph.advanceWidth + kerning;
      return { glyph, xAdvance, xOffset: 0, yOffset: 0 };
    });
  }

  private shapeWithFontkit(word: string): ShapedGlyph[] {
    const { glyphs, positions } = this.font.layout(word);
    return glyphs.map((glyph, index) => {
      const { xAdvance = 0, xOffset = 0, yOffset = 0 } = positions[index] ?? {};
      return { glyph, xAdvance, xOffset, yOffset };
    });
  }

  /** `text` is one character or one ligature. */
  private findGlyph(text: string): Glyph {
    const codePoints = listCodePoints(text);
    const ligatureId = this.kerningTable?.ligatures[text];
    return ligatureId === undefined
      ? this.font.glyphForCodePoint(codePoints[0] ?? 0)
      : this.font.getGlyph(ligatureId, codePoints);
  }
}

/** Matches the longest of `ligatures`, or else one character. */
function createGlyphTextPattern(ligatures: string[]): RegExp {
  const ligaturePatterns = [...ligatures]
    .sort((first, second) => second.length - first.length)
    .map(escapeRegExp);
  return new RegExp([...ligaturePatterns, '[^]'].join('|'), 'gu');
}
