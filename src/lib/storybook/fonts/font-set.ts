import { memoize, sumBy } from 'es-toolkit';
import { strFromU8 } from 'fflate';
import type { AssetReader } from '@/services/file-system';
import { FONT_FAMILIES } from '@/theme/fonts';
import {
  PRINT_FONTS,
  type PrintFont,
  type TextStyle,
} from '@/theme/storybook-theme';
import { reverseRun, splitBidiSpans } from './bidi-spans';
import { BookFont } from './book-font';
import {
  isEmoji,
  isPlainText,
  listCodePoints,
  splitClusters,
  toVisibleText,
} from './characters';
import { EMOJI_FONT, isBoldFont, listFallbackFamilies } from './fallback-fonts';
import {
  EMPTY_KERNING_TABLE,
  getKerningAssetName,
  kerningTableSchema,
} from './kerning-table';
import { readFont } from './read-font';

/** A stretch of text that one font draws. */
interface TextRun {
  font: BookFont;
  text: string;
}

/** Hebrew to Devanagari, Thai and Hangul, whose fonts have a space of their own. */
const SPACED_SCRIPT_PATTERN = /[\u0590-\u097F\u0E00-\u0E7F\uAC00-\uD7A3]/;
const PICTOGRAPH_PATTERN = /\p{Extended_Pictographic}/u;

/** The fonts of one storybook, and the choice among them for each character. */
export class FontSet {
  private readonly fonts = new Map<string, BookFont>();
  /** Only `splitRuns` uses this cache, once `loadFonts` has finished. */
  private readonly getRunFinder = memoize((preferredFont: PrintFont) =>
    memoize((cluster: string) => this.findRun(cluster, preferredFont)),
  );

  constructor(private readonly assetReader: AssetReader) {}

  /** Reads the text fonts, and only those fallbacks that `clusters` need. */
  async loadFonts(clusters: string[]): Promise<void> {
    for (const name of PRINT_FONTS) await this.loadTextFont(name);

    const needsEmojiFont = clusters.some(
      cluster =>
        isEmoji(cluster) || this.isMissing(cluster, PICTOGRAPH_PATTERN),
    );
    if (needsEmojiFont) await this.loadFallbackFont(EMOJI_FONT, true);

    for (const family of listFallbackFamilies(clusters)) {
      if (!clusters.some(cluster => this.isMissing(cluster, family.pattern))) {
        continue;
      }
      for (const name of family.fontNames) {
        await this.loadFallbackFont(name, family.needsShaping);
      }
    }
  }

  canPrint(cluster: string): boolean {
    return this.findRun(cluster, FONT_FAMILIES.serif) !== null;
  }

  /** Returns the width in points. */
  measureText(text: string, style: TextStyle): number {
    return sumBy(this.splitRuns(text, style.font), run =>
      run.font.measureText(run.text, style),
    );
  }

  /** Splits one line into runs, ordered from left to right. */
  splitRuns(text: string, preferredFont: PrintFont): TextRun[] {
    if (isPlainText(text)) return [{ font: this.getFont(preferredFont), text }];
    return splitBidiSpans(text).flatMap(span => {
      const runs = this.splitByFont(span.text, preferredFont);
      return span.isReversed
        ? runs.reverse().map(run => ({ ...run, text: reverseRun(run.text) }))
        : runs;
    });
  }

  /** Leaves out the clusters that no font covers, which would print as boxes. */
  private splitByFont(text: string, preferredFont: PrintFont): TextRun[] {
    const findCachedRun = this.getRunFinder(preferredFont);
    const runs: TextRun[] = [];
    for (const cluster of splitClusters(text)) {
      const run = findCachedRun(cluster);
      const lastRun = runs.at(-1);
      if (!run) continue;
      const isWordSpace =
        cluster === ' ' &&
        lastRun &&
        SPACED_SCRIPT_PATTERN.test(lastRun.text.slice(-1));
      if (isWordSpace || lastRun?.font === run.font) lastRun.text += run.text;
      else runs.push({ ...run });
    }
    return runs.filter(run => run.text !== '');
  }

  private findRun(cluster: string, preferredFont: PrintFont): TextRun | null {
    const text = toVisibleText(cluster);
    const codePoints = listCodePoints(text);
    const coveringFonts = [...this.fonts.values()].filter(({ font }) =>
      codePoints.every(codePoint => font.hasGlyphForCodePoint(codePoint)),
    );
    const emojiFont = coveringFonts.find(({ name }) => name === EMOJI_FONT);
    // The emoji font needs the invisible joiners, to form a family or a flag.
    if (emojiFont && isEmoji(cluster))
      return { font: emojiFont, text: cluster };
    const font =
      coveringFonts.find(({ name }) => name === preferredFont) ??
      coveringFonts.find(
        ({ name }) => isBoldFont(name) === isBoldFont(preferredFont),
      ) ??
      coveringFonts[0];
    return font ? { font, text } : null;
  }

  private getFont(name: PrintFont): BookFont {
    const font = this.fonts.get(name);
    if (!font) throw new Error(`font ${name} is not loaded`);
    return font;
  }

  private isMissing(cluster: string, pattern: RegExp): boolean {
    return pattern.test(cluster) && !this.canPrint(cluster);
  }

  private async loadTextFont(name: PrintFont): Promise<void> {
    const [font, tableBytes] = await Promise.all([
      readFont(this.assetReader, 'fonts', name),
      this.assetReader.readAsset(getKerningAssetName(name)),
    ]);
    const table = kerningTableSchema.parse(JSON.parse(strFromU8(tableBytes)));
    this.fonts.set(name, new BookFont(name, font, table));
  }

  private async loadFallbackFont(
    name: string,
    needsShaping: boolean,
  ): Promise<void> {
    const font = await readFont(this.assetReader, 'storybook-fonts', name);
    const table = needsShaping ? null : EMPTY_KERNING_TABLE;
    this.fonts.set(name, new BookFont(name, font, table));
  }
}
