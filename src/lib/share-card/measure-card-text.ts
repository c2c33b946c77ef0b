import { sumBy } from 'es-toolkit';
import type { AssetReader } from '@/services/file-system';
import { splitClusters } from '../storybook/fonts/characters';
import { FontSet } from '../storybook/fonts/font-set';
import type { MeasureText } from '../storybook/layout/page';

/** In ems. The system draws what our fonts lack, and its widest glyphs are emoji. */
const FALLBACK_ADVANCE = 1.3;

/** SVG text does not wrap, so the layout measures it with the fonts' own advances. */
export async function loadTextMeasurer(
  assetReader: AssetReader,
): Promise<MeasureText> {
  const fontSet = new FontSet(assetReader);
  await fontSet.loadFonts([]);
  return (text, style) => {
    const font = fontSet.files.find(({ name }) => name === style.font)?.font;
    return sumBy(splitClusters(text), cluster => {
      const codePoint = cluster.codePointAt(0) ?? 0;
      const advance = font?.hasGlyphForCodePoint(codePoint)
        ? font.glyphForCodePoint(codePoint).advanceWidth / font.unitsPerEm
        : FALLBACK_ADVANCE;
      return advance * style.size + style.letterSpacing;
    });
  };
}
