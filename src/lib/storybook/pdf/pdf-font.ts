// pdfkit's text() shapes each line three times, and retains the position of every glyph of
// every distinct word. This file writes the same kind of font (ISO 32000-1, 9.7) without either.
import { memoize, round } from 'es-toolkit';
import type { Glyph, Subset } from 'fontkit';
import type { PDFDocument, Reference } from 'pdfkit';
import type { BookFont, ShapedGlyph } from '../fonts/book-font';
import { splitWords } from '../fonts/characters';
import { formatHexString, formatUnicodeMap } from './unicode-map';

/** PDF measures glyphs in thousandths of an em. */
const GLYPH_UNITS_PER_EM = 1000;
/** The font's glyphs are not limited to the standard Latin set. */
const SYMBOLIC_FLAG = 4;

/** A font inside one PDF: it encodes text, and then embeds the glyphs that the text used. */
export class PdfFont {
  readonly reference: Reference;
  private readonly subset: Subset;
  private readonly subsetName: string;
  /** The index is the glyph's id in the subset, which is also its character code. */
  private readonly subsetGlyphs: Glyph[];
  private readonly getCode = memoize((glyph: Glyph) => this.addGlyph(glyph));
  private readonly encodeWord = memoize((word: string) =>
    this.bookFont
      .shapeWord(word)
      .map(glyph => this.encodeGlyph(glyph))
      .join('')
      .replace(/></g, ''),
  );

  /** `index` is below 26, and differs between the fonts of `document`. */
  constructor(
    private readonly document: PDFDocument,
    private readonly bookFont: BookFont,
    index: number,
  ) {
    // A subset's name starts with a tag of six capital letters.
    this.subsetName = `HWOOD${String.fromCharCode(65 + index)}+${bookFont.name}`;
    this.reference = document.ref({
      Type: 'Font',
      Subtype: 'Type0',
      BaseFont: this.subsetName,
      Encoding: 'Identity-H',
    });
    this.subset = bookFont.font.createSubset();
    // Every subset starts with the font's .notdef glyph.
    this.subsetGlyphs = [bookFont.font.getGlyph(0)];
  }

  /** Returns the operators that show `text` at a font size of 1. */
  encodeText(text: string): string {
    const words = splitWords(text).map(this.encodeWord);
    return `/${this.bookFont.name} 1 Tf [${words.join('')}] TJ`;
  }

  /** Called once, after the last `encodeText`. */
  embedSubset(): void {
    const { document, reference } = this;
    const glyphFont = document.ref({
      Type: 'Font',
      Subtype: 'CIDFontType2',
      BaseFont: this.subsetName,
      CIDSystemInfo: {
        Registry: new String('Adobe'),
        Ordering: new String('Identity'),
        Supplement: 0,
      },
      CIDToGIDMap: 'Identity',
      FontDescriptor: this.writeDescriptor(),
      W: [
        0,
        this.subsetGlyphs.map(glyph => this.toGlyphUnits(glyph.advanceWidth)),
      ],
    });
    glyphFont.end();
    const unicodeMap = document.ref({});
    unicodeMap.end(formatUnicodeMap(this.subsetGlyphs));
    reference.data.DescendantFonts = [glyphFont];
    reference.data.ToUnicode = unicodeMap;
    reference.end();
  }

  private writeDescriptor(): Reference {
    const { font } = this.bookFont;
    const { minX, minY, maxX, maxY } = font.bbox;
    const fontBytes = this.subset.encode();
    const fontFile = this.document.ref({ Length1: fontBytes.length });
    fontFile.end(fontBytes);
    const descriptor = this.document.ref({
      Type: 'FontDescriptor',
      FontName: this.subsetName,
      Flags: SYMBOLIC_FLAG,
      FontBBox: [minX, minY, maxX, maxY].map(value => this.toGlyphUnits(value)),
      ItalicAngle: font.italicAngle,
      Ascent: this.toGlyphUnits(font.ascent),
      Descent: this.toGlyphUnits(font.descent),
      CapHeight: this.toGlyphUnits(font.capHeight),
      StemV: 0,
      FontFile2: fontFile,
    });
    descriptor.end();
    return descriptor;
  }

  /** Returns elements of a TJ array. */
  private encodeGlyph({
    glyph,
    xAdvance,
    xOffset,
    yOffset,
  }: ShapedGlyph): string {
    const elements =
      this.encodeShift(xOffset) +
      this.getCode(glyph) +
      this.encodeShift(xAdvance - xOffset - glyph.advanceWidth);
    if (yOffset === 0) return elements;
    // Only the text rise moves a glyph vertically, and it is set outside the array.
    const rise = round(yOffset / this.bookFont.unitsPerEm, 4);
    return `] TJ ${rise} Ts [${elements}] TJ 0 Ts [`;
  }

  /** A positive number in a TJ array moves left. */
  private encodeShift(distance: number): string {
    return distance === 0 ? '' : ` ${-this.toGlyphUnits(distance)} `;
  }

  private addGlyph(glyph: Glyph): string {
    const subsetId = this.subset.includeGlyph(glyph);
    this.subsetGlyphs[subsetId] = glyph;
    return formatHexString([subsetId]);
  }

  private toGlyphUnits(fontUnits: number): number {
    return round(
      (fontUnits * GLYPH_UNITS_PER_EM) / this.bookFont.unitsPerEm,
      3,
    );
  }
}
