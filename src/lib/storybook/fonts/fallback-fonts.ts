interface FallbackFamily {
  /** The files in assets/storybook-fonts. The first is the regular weight. */
  fontNames: string[];
  /** Matches the clusters for which the family is read. */
  pattern: RegExp;
  /** False where each character is one unkerned glyph, so that fontkit need not shape it. */
  needsShaping: boolean;
}

export const EMOJI_FONT = 'NotoEmoji-Regular';

/** From the symbols that CJK fonts carry to the full-width forms, without Hangul syllables. */
const CJK_PATTERN = /[\u2190-\u9FFF\uF900-\uFAFF\uFE30-\uFE6F\uFF00-\uFFEF]/;
const KANA_PATTERN = /[\u3041-\u30FA]/;

const SCRIPT_FAMILIES: FallbackFamily[] = [
  createShapedFamily('FrankRuhlLibre', /[\u0590-\u05FF\uFB1D-\uFB4F]/),
  createShapedFamily('Amiri', /[\u0600-\u08FF\uFB50-\uFDFF\uFE70-\uFEFC]/),
  createShapedFamily('Martel', /[\u0900-\u097F]/),
  createShapedFamily('NotoSerifThai', /[\u0E00-\u0E7F]/),
  {
    fontNames: ['NanumMyeongjo-Regular'],
    pattern: /[\u3131-\u318E\uAC00-\uD7A3]/,
    needsShaping: false,
  },
];

/** Lists the families in the order in which they are tried. */
export function listFallbackFamilies(clusters: string[]): FallbackFamily[] {
  // The two fonts draw the same Han characters differently. Kana marks Japanese.
  const cjkFontNames = clusters.some(cluster => KANA_PATTERN.test(cluster))
    ? ['NotoSerifJP-Regular', 'NotoSerifSC-Regular']
    : ['NotoSerifSC-Regular', 'NotoSerifJP-Regular'];
  return [
    ...SCRIPT_FAMILIES,
    ...cjkFontNames.map(name => ({
      fontNames: [name],
      pattern: CJK_PATTERN,
      needsShaping: false,
    })),
  ];
}

export function isBoldFont(fontName: string): boolean {
  return fontName.endsWith('Bold');
}

function createShapedFamily(name: string, pattern: RegExp): FallbackFamily {
  const fontNames = [`${name}-Regular`, `${name}-Bold`];
  return { fontNames, pattern, needsShaping: true };
}
