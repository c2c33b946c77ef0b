import type { CoverStyle } from '@/domain/cover-style';
import { FONT_FAMILIES } from './fonts';

/** Inner pages stay unpainted, so that they take the color of the paper. */
export const PRINT_COLORS = {
  text: '#1C221E',
  mutedText: '#5C6860',
  rule: '#D5D3C6',
  connector: '#A9AA9C',
  card: '#FFFFFF',
} as const;

export interface PrintPalette {
  /** Has a contrast of at least 4.5 on white. */
  accent: string;
  tint: string;
}

/** The colors that each cover lends to the inner pages. */
export const PRINT_PALETTES: Record<CoverStyle, PrintPalette> = {
  antiqueGold: { accent: '#70521A', tint: '#F0E8D4' },
  forestBrass: { accent: '#1F4434', tint: '#E2EAE2' },
  oxbloodSilver: { accent: '#5C1A22', tint: '#EFE4E2' },
  midnightRoseGold: { accent: '#1B2447', tint: '#F4E6E1' },
};

export const PRINT_FONTS = [
  FONT_FAMILIES.serif,
  FONT_FAMILIES.serifItalic,
  FONT_FAMILIES.serifSemibold,
  FONT_FAMILIES.sans,
  FONT_FAMILIES.sansSemibold,
] as const;
export type PrintFont = (typeof PRINT_FONTS)[number];

/** Sizes are in points. */
export interface TextStyle {
  font: PrintFont;
  size: number;
  lineHeight: number;
  letterSpacing: number;
}

function createStyle(
  font: PrintFont,
  size: number,
  lineHeight: number,
  letterSpacing = 0,
): TextStyle {
  return { font, size, lineHeight, letterSpacing };
}

const { serif, serifItalic, serifSemibold, sans, sansSemibold } = FONT_FAMILIES;

export const TEXT_STYLES = {
  coverLabel: createStyle(sansSemibold, 15, 22, 4),
  coverTitle: createStyle(serifSemibold, 62, 72),
  coverSubtitle: createStyle(serifItalic, 26, 34),
  chapterLabel: createStyle(sansSemibold, 13, 20, 3),
  chapterTitle: createStyle(serifSemibold, 92, 112),
  chapterSubtitle: createStyle(serifItalic, 20, 28),
  pageTitle: createStyle(serifSemibold, 34, 44),
  contentsChapter: createStyle(serifSemibold, 16, 28),
  contentsMoment: createStyle(serif, 11.5, 19),
  label: createStyle(sansSemibold, 9.5, 15, 0.8),
  momentTitle: createStyle(serifSemibold, 25, 32),
  asideTitle: createStyle(serifSemibold, 19, 25),
  body: createStyle(serif, 13, 21),
  footer: createStyle(serif, 9.5, 14),
  personDetail: createStyle(serifItalic, 11.5, 17),
  treeTitle: createStyle(serifSemibold, 22, 28),
  treeCaption: createStyle(serifItalic, 10, 14),
  treeInitial: createStyle(serifSemibold, 11, 14),
  treeReference: createStyle(sans, 7, 7.5),
  treeName: createStyle(serifSemibold, 7.5, 9.5),
  treeDetail: createStyle(sans, 7, 9.5),
} satisfies Record<string, TextStyle>;
