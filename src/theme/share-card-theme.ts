import { FONT_FAMILIES } from './fonts';
import type { TextStyle } from './storybook-theme';

/** Sizes are in the card's pixels. A title shrinks from its style's size until it fits. */
export const CARD_TEXT_STYLES = {
  label: {
    font: FONT_FAMILIES.sansSemibold,
    size: 29,
    lineHeight: 44,
    letterSpacing: 5,
  },
  photoTitle: {
    font: FONT_FAMILIES.serifSemibold,
    size: 76,
    lineHeight: 92,
    letterSpacing: 0,
  },
  textTitle: {
    font: FONT_FAMILIES.serifSemibold,
    size: 104,
    lineHeight: 124,
    letterSpacing: 0,
  },
  photoExcerpt: {
    font: FONT_FAMILIES.serifItalic,
    size: 34,
    lineHeight: 50,
    letterSpacing: 0,
  },
  excerpt: {
    font: FONT_FAMILIES.serifItalic,
    size: 38,
    lineHeight: 58,
    letterSpacing: 0,
  },
} as const satisfies Record<string, TextStyle>;
