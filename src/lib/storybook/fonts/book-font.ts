import { escapeRegExp, memoize, sumBy } from 'es-toolkit';
import type { Font, Glyph } from 'fontkit';
import type { TextStyle } from '@/theme/storybook-theme';
import { listCodePoints, splitWords } from './characters';
import { isRightToLeft } from './direction';
import { getKerning, type KerningTable } from './kerning-table';

const MARK_PATTERN = /\p{M}/u;

/** The part of fontkit's GlyphRun that pdfkit reads. Lengths are in font units. */
interface ShapedWord {
  glyphs: Glyph[];
  /** pdfkit retains these for each distinct word, so zero offsets are omitted. */
  positions: { xAdvance: number; xOffset?: number; yOffset?: number }[];
  readonly advanceWidth: number;
}

/** A class, so that the thousands of words which pdfkit retains share one getter. */
class KernedWord implements ShapedWord {
  readonly positions: ShapedWord['positions'];

  constructor(
    readonly glyphs: Glyph[],
    kerningTable: KerningTable,
  ) {
    this.positions = glyphs.map((glyph, index) => {
      const next = glyphs[index + 1];
      const kerning = next ? getKerning(kerningTable, glyph.id, next.id) : 0;
      return { xAdvance: glyph.advanceWidth + kerning };
    });
  }

  /** pdfkit scales `positions` in place before it reads this. */
  get advanceWidth(): number {
    return sumBy(this.positions, ({ xAdvance }) => xAdvance);
  }
}

/**
 * Shapes and measures text in one font. fontkit takes about 0.3 ms to shape a word, and a book
 * has thousands, so a word that needs only kerning and ligatures is shaped from `kerningTable`.
 */
export class BookFont {
  /** The fontkit font for pdfkit, whose `layout` is `shapeWord`. */
  readonly shapingFont: Font;
  /** Cached, because fontkit's getter looks up a table on each read. */
  private readonly unitsPerEm: number;
  private readonly glyphTextPattern: RegExp;
  private readonly getGlyph = memoize((text: string) => this.findGlyph(text));
  private readonly getWordAdvance = memoize(
    (word: string) => this.shapeWord(word).advanceWidth,
  );

  /** With a null `kerningTable`, fontkit shapes every word. */
  constructor(
    readonly name: string,
    readonly font: Font,
    private readonly kerningTable: KerningTable | null,
  ) {
    const layout = (word: string): ShapedWord => this.shapeWord(word);
    this.shapingFont = new Proxy(font, {
      get: (target, key): unknown =>
        key === 'layout' ? layout : Reflect.get(target, key),
    });
    this.unitsPerEm = font.unitsPerEm;
    this.glyphTextPattern = createGlyphTextPattern(
      Object.keys(kerningTable?.ligatures ?? {}),
    );
  }

  /** Returns the width in points. */
  measureText(text: string, style: TextStyle): number {
    const advance = sumBy(splitWords(text), this.getWordAdvance);
    const spacing = this.getLetterSpacing(style) * text.length;
    return (advance / this.unitsPerEm) * style.size + spacing;
  }

  /** Spacing would part the joined letters and the marks of a script that fontkit shapes. */
  getLetterSpacing({ letterSpacing }: TextStyle): number {
    return this.kerningTable ? letterSpacing : 0;
  }

  shapeWord(word: string): ShapedWord {
    const { kerningTable } = this;
    if (!kerningTable || MARK_PATTERN.test(word)) {
      return this.shapeWithFontkit(word);
    }
    const glyphs = (word.match(this.glyphTextPattern) ?? []).map(this.getGlyph);
    return new KernedWord(glyphs, kerningTable);
  }

  private shapeWithFontkit(word: string): ShapedWord {
    // Without a direction, fontkit would also reverse Arabic digits.
    if (!isRightToLeft(word))
      return this.font.layout(word, [], null, null, 'ltr');
    // The trailing space must end up on the right, before the next word that is drawn.
    const text = word.endsWith(' ') ? ` ${word.slice(0, -1)}` : word;
    return this.font.layout(text, [], null, null, 'rtl');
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
