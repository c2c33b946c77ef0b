import { sumBy } from 'es-toolkit';
import type { AssetReader } from '@/services/file-system';
import { PRINT_FONTS } from '@/theme/storybook-theme';
import { splitClusters, toVisibleText } from '../storybook/fonts/characters';
import { readFont } from '../storybook/fonts/read-font';
import type { MeasureText } from '../storybook/layout/page';

/** In ems. The system draws what our fonts lack, and its widest glyphs are emoji. */
const FALLBACK_ADVANCE = 1.3;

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
        : FALLBACK_ADVANCE;
      return advance * style.size + style.letterSpacing;
    });
  };
}
