import { sumBy } from 'es-toolkit';
import type { AssetReader } from '@/services/file-system';
import { PRINT_FONTS } from '@/theme/storybook-theme';
import { splitClusters, toVisibleText } from '../storybook/fonts/characters';
import { readFont } from '../storybook/fonts/read-font';
import type { MeasureText } from '../storybook/layout/page';

/** In ems. The system draws what our fonts lack, and its widest glyphs are emoji. */
const FALLBACK_ADVANCE = 1.3;
const NARROW_FALLBACK_ADVANCE = 0.75;
/** Hebrew, Arabic and Thai. */
const NARROW_SCRIPT_PATTERN = /^[\u0590-\u06FF\u0E00-\u0E7F]/;

/** SVG text does not wrap, so the layout measures it with the fonts' own advances. */
export async function loadTextMeasurer(
  assetReader: AssetReader,
): Promise<MeasureText> {
  const fonts = await Promise.all(
    PRINT_FONTS.map(name => readFont(assetReader, 'fonts', name)),
  );
  return (text, style) => {
    const font = fonts[PRINT_FONTS.indexOf(style.font)];
    return sumBy(splitClusters(text), cluster => {
      if (toVisibleText(cluster) === '') return 0;
      const codePoint = cluster.codePointAt(0) ?? 0;
      const advance = font?.hasGlyphForCodePoint(codePoint)
        ? font.glyphForCodePoint(codePoint).advanceWidth / font.unitsPerEm
        : estimateAdvance(cluster);
      return advance * style.size + style.letterSpacing;
    });
  };
}

function estimateAdvance(cluster: string): number {
  return NARROW_SCRIPT_PATTERN.test(cluster)
    ? NARROW_FALLBACK_ADVANCE
    : FALLBACK_ADVANCE;
}
