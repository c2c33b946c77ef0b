import type { Size } from '@/domain/geometry';
import type { VideoShape } from '@/domain/video/video-format';
import { FONT_FAMILIES } from './fonts';
import { createStyle } from './storybook-theme';

/** A slide is laid out at this size, and scaled to the frame. */
export const CANVAS_SIZES: Record<VideoShape, Size> = {
  landscape: { width: 1920, height: 1080 },
  portrait: { width: 1080, height: 1920 },
};

const { sansSemibold, serif, serifItalic, serifSemibold } = FONT_FAMILIES;

export const COVER_TEXT_STYLES = {
  eyebrow: createStyle(sansSemibold, 32, 48, 6.4),
  title: createStyle(serifSemibold, 112, 134),
  footnote: createStyle(serifItalic, 48, 68),
};

export const PHOTO_CAPTION_STYLE = createStyle(serifItalic, 40, 54);

export const MOMENT_TEXT_STYLES = {
  withPhotos: {
    date: createStyle(sansSemibold, 34, 46, 5),
    title: createStyle(serifSemibold, 74, 92),
    place: createStyle(serifItalic, 44, 56),
    words: createStyle(serif, 42, 60),
  },
  withoutPhotos: {
    date: createStyle(sansSemibold, 40, 54, 5),
    title: createStyle(serifSemibold, 100, 124),
    place: createStyle(serifItalic, 50, 64),
    words: createStyle(serif, 52, 76),
  },
};
