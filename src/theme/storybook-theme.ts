import type { CoverStyle } from '@/domain/cover-style';
import { FONT_FAMILIES } from './fonts';

/** Inner pages stay unpainted, so that they take the color of the paper. */
export const PRINT_COLORS = {
  text: '#1C221E',
  mutedText: '#5C6860',
  /** Sets a second narrator apart. */
  highlight: '#8A6A1F',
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
  forestBrass: { accent: '#1E6B4A', tint: '#E2EAE2' },
  oxbloodSilver: { accent: '#8A2432', tint: '#EFE4E2' },
  midnightRoseGold: { accent: '#33427F', tint: '#F4E6E1' },
};

export const FAN_COLORS = {
  /** One for each grandparent's line, from left to right. */
  lines: ['#D3E5D9', '#E3F0E7', '#F6ECD0', '#F5E0D8'],
  unknown: '#F4F3EE',
} as const;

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

export function createStyle(
  font: PrintFont,
  size: number,
  lineHeight: number,
  letterSpacing = 0,
): TextStyle {
  return { font, size, lineHeight, letterSpacing };
}

const { serif, serifItalic, serifSemibold, sans, sansSemibold } = FONT_FAMILIES;

export const TEXT_STYLES = {
  coverLabel: createStyle(sansSemibold, 11, 16, 1),
  coverTitle: createStyle(serifSemibold, 46, 54),
  coverSubtitle: createStyle(serifItalic, 20, 27),
  backCover: createStyle(serifItalic, 15, 23),
  spine: createStyle(serifSemibold, 16, 19),
  dedication: createStyle(serifItalic, 16, 25),
  chapterTitle: createStyle(serifSemibold, 52, 62),
  chapterHeading: createStyle(serifSemibold, 32, 41),
  chapterSubtitle: createStyle(serifItalic, 14, 20),
  pageTitle: createStyle(serifSemibold, 28, 36),
  contentsChapter: createStyle(serifSemibold, 13, 21),
  contentsMoment: createStyle(serif, 11, 17),
  label: createStyle(sansSemibold, 8.5, 14, 0.7),
  momentTitle: createStyle(serifSemibold, 21, 27),
  asideTitle: createStyle(serifSemibold, 17, 22),
  note: createStyle(serifItalic, 10.5, 16),
  body: createStyle(serif, 12.5, 19.5),
  quotation: createStyle(serifItalic, 12.5, 19.5),
  caption: createStyle(serifItalic, 9.5, 13.5),
  listDate: createStyle(serifSemibold, 12, 17),
  listTitle: createStyle(serif, 12, 17),
  listDetail: createStyle(serifItalic, 9.5, 13.5),
  footer: createStyle(serif, 8.5, 13),
  treeTitle: createStyle(serifSemibold, 22, 28),
  treeCaption: createStyle(serifItalic, 10, 14),
  treeKey: createStyle(serifItalic, 8, 11),
  treeName: createStyle(serifSemibold, 9, 11),
  treeDetail: createStyle(sans, 7.5, 10),
  treeReference: createStyle(sansSemibold, 7.5, 10),
  indexName: createStyle(serifSemibold, 12, 16),
  indexDetail: createStyle(serifItalic, 9.5, 13),
  indexNote: createStyle(serif, 10.5, 15.5),
  indexNumbers: createStyle(sans, 9, 14),
} satisfies Record<string, TextStyle>;
