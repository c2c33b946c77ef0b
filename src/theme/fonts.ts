/** Each weight is its own family, named as its file and its PostScript name. */
export const FONT_FAMILIES = {
  sans: 'Inter-Regular',
  sansMedium: 'Inter-Medium',
  sansSemibold: 'Inter-SemiBold',
  serif: 'Literata-Regular',
  serifItalic: 'Literata-Italic',
  serifSemibold: 'Literata-SemiBold',
} as const;

/** In points. Only artwork has smaller text. */
export const MIN_FONT_SIZE = 12;
