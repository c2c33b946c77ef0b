import { FONT_FAMILIES } from './fonts';
import { createStyle } from './storybook-theme';

const { sansSemibold, serifItalic, serifSemibold } = FONT_FAMILIES;

/** Sizes are in the card's pixels. A title shrinks from its style's size until it fits. */
export const CARD_TEXT_STYLES = {
  label: createStyle(sansSemibold, 29, 44, 5),
  photoTitle: createStyle(serifSemibold, 76, 92),
  textTitle: createStyle(serifSemibold, 104, 124),
  photoExcerpt: createStyle(serifItalic, 34, 50),
  excerpt: createStyle(serifItalic, 38, 58),
};
