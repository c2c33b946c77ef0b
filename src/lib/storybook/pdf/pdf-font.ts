// pdfkit's text() shapes each line three times, and retains the position of every glyph of
// every distinct word. This file writes the same kind of font (ISO 32000-1, 9.7) without either.
import { memoize, round } from 'es-toolkit';
import type { Glyph } from 'fontkit';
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
  private readonly subsetName: string;
  /**
   * The index is the character code. fontkit has one Glyph for each text that a glyph id
   * stands for, such as "fi" and U+FB01, so each text gets a code and is read back as itself.
   */
  private readonly glyphs: Glyph[];
  private readonly getCode = memoize((glyph: Glyph) =>
    formatHexString([this.glyphs.push(glyph) - 1]),
  );
  private readonly encodeWord = memoize((word: string) =>
    this.bookFont
      .shapeWord(word)
      .map(glyph => this.encodeGlyph(glyph))
      .join('')
      // Adjacent hex strings merge into one.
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
    // Code 0 is reserved for the .notdef glyph.
    this.glyphs = [bookFont.font.getGlyph(0)];
  }

  /** Returns the operators that show `text` at a font size of 1. */
  encodeText(text: string): string {
    const words = splitWords(text).map(this.encodeWord);
    return `/${this.bookFont.name} 1 Tf [${words.join('')}] TJ`;
  }

  /** Called once, after the last `encodeText`. */
  embedSubset(): void {
    const { glyphs, reference } = this;
    const subset = this.bookFont.font.createSubset();
    const subsetIds = glyphs.map(glyph => subset.includeGlyph(glyph));
    const cidFont = this.document.ref({
      Type: 'Font',
      Subtype: 'CIDFontType2',
      BaseFont: this.subsetName,
      CIDSystemInfo: {
        Registry: new String('Adobe'),
        Ordering: new String('Identity'),
        Supplement: 0,
      },
      CIDToGIDMap: this.writeStream({}, encodeGlyphIds(subsetIds)),
      FontDescriptor: this.writeDescriptor(subset.encode()),
      W: [0, glyphs.map(glyph => this.toGlyphUnits(glyph.advanceWidth))],
    });
    cidFont.end();
    reference.data.DescendantFonts = [cidFont];
    reference.data.ToUnicode = this.writeStream({}, formatUnicodeMap(glyphs));
    reference.end();
  }

  private writeStream(
    dictionary: Reference['data'],
    content: string | Uint8Array,
  ): Reference {
    const stream = this.document.ref(dictionary);
    stream.end(content);
    return stream;
  }

  private writeDescriptor(fontBytes: Uint8Array): Reference {
    const { font } = this.bookFont;
    const { minX, minY, maxX, maxY } = font.bbox;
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
      FontFile2: this.writeStream({ Length1: fontBytes.length }, fontBytes),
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

  private toGlyphUnits(fontUnits: number): number {
    return round(
      (fontUnits * GLYPH_UNITS_PER_EM) / this.bookFont.unitsPerEm,
      3,
    );
  }
}

/** Each id takes two bytes, the high byte first. */
function encodeGlyphIds(glyphIds: number[]): Uint8Array {
  const view = new DataView(new ArrayBuffer(2 * glyphIds.length));
  for (const [index, id] of glyphIds.entries()) view.setUint16(2 * index, id);
  return new Uint8Array(view.buffer);
}
