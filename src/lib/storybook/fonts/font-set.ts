import { memoize } from 'es-toolkit';
import { create as parseFont, type Font } from 'fontkit';
import type { AssetReader } from '@/services/file-system';
import { FONT_FAMILIES } from '@/theme/fonts';
import { PRINT_FONTS, type PrintFont } from '@/theme/storybook-theme';
import {
  isEmoji,
  isPlainText,
  splitClusters,
  toVisibleText,
} from './characters';
import { withPairShaping } from './pair-shaping';

interface FontFile {
  name: string;
  font: Font;
}

/** A stretch of text that one font draws. */
export interface TextRun {
  fontName: string;
  text: string;
}

const EMOJI_FONT = 'NotoEmoji-Regular';
const CHINESE_FONT = 'NotoSerifSC-Regular';
const JAPANESE_FONT = 'NotoSerifJP-Regular';

const PICTOGRAPH_PATTERN = /\p{Extended_Pictographic}/u;
/** From the symbols that CJK fonts carry to the full-width forms, without Hangul. */
const CJK_PATTERN = /[\u2190-\u9FFF\uF900-\uFAFF\uFE30-\uFE6F\uFF00-\uFFEF]/;
const KANA_PATTERN = /[\u3041-\u30FA]/;

/** The fonts of one storybook, and the choice among them for each character. */
export class FontSet {
  readonly files: FontFile[] = [];
  /** Only `splitRuns` uses this cache, once `loadFonts` has finished. */
  private readonly getRunFinder = memoize((preferredFont: PrintFont) =>
    memoize((cluster: string) => this.findRun(cluster, preferredFont)),
  );

  constructor(private readonly assetReader: AssetReader) {}

  /** Reads the text fonts, and only those fallbacks that `clusters` need. */
  async loadFonts(clusters: string[]): Promise<void> {
    for (const name of PRINT_FONTS) await this.loadFont('fonts', name);

    const needsEmojiFont = clusters.some(
      cluster =>
        isEmoji(cluster) || this.isMissing(cluster, PICTOGRAPH_PATTERN),
    );
    if (needsEmojiFont) await this.loadFont('storybook-fonts', EMOJI_FONT);

    // The two fonts draw the same Han characters differently. Kana marks Japanese.
    const cjkFonts = clusters.some(cluster => KANA_PATTERN.test(cluster))
      ? [JAPANESE_FONT, CHINESE_FONT]
      : [CHINESE_FONT, JAPANESE_FONT];
    for (const name of cjkFonts) {
      if (clusters.some(cluster => this.isMissing(cluster, CJK_PATTERN))) {
        await this.loadFont('storybook-fonts', name);
      }
    }
  }

  canPrint(cluster: string): boolean {
    return this.findRun(cluster, FONT_FAMILIES.serif) !== null;
  }

  /** Leaves out the clusters that no font covers, which would print as boxes. */
  splitRuns(text: string, preferredFont: PrintFont): TextRun[] {
    if (isPlainText(text)) return [{ fontName: preferredFont, text }];
    const findCachedRun = this.getRunFinder(preferredFont);
    const runs: TextRun[] = [];
    for (const cluster of splitClusters(text)) {
      const run = findCachedRun(cluster);
      const lastRun = runs.at(-1);
      if (!run) continue;
      if (lastRun?.fontName === run.fontName) lastRun.text += run.text;
      else runs.push({ ...run });
    }
    return runs;
  }

  private findRun(cluster: string, preferredFont: PrintFont): TextRun | null {
    const text = toVisibleText(cluster);
    const codePoints = Array.from(text, character => character.codePointAt(0));
    const coveringNames = this.files
      .filter(({ font }) =>
        codePoints.every(codePoint =>
          font.hasGlyphForCodePoint(codePoint ?? 0),
        ),
      )
      .map(({ name }) => name);
    // The emoji font needs the invisible joiners, to form a family or a flag.
    if (isEmoji(cluster) && coveringNames.includes(EMOJI_FONT)) {
      return { fontName: EMOJI_FONT, text: cluster };
    }
    const fontName = coveringNames.includes(preferredFont)
      ? preferredFont
      : coveringNames[0];
    return fontName === undefined ? null : { fontName, text };
  }

  private isMissing(cluster: string, pattern: RegExp): boolean {
    return pattern.test(cluster) && !this.canPrint(cluster);
  }

  private async loadFont(directory: string, name: string): Promise<void> {
    const bytes = await this.assetReader.readAsset(`${directory}/${name}.ttf`);
    const font = parseFont(bytes);
    if ('fonts' in font) throw new Error(`${name} is a font collection`);
    this.files.push({ name, font: chooseShaping(name, font) });
  }
}

/** An emoji can be a ligature of many code points, and CJK glyphs are not kerned. */
function chooseShaping(name: string, font: Font): Font {
  if (name === EMOJI_FONT) return font;
  const isCjk = name === CHINESE_FONT || name === JAPANESE_FONT;
  return withPairShaping(font, { isKerned: !isCjk });
}
