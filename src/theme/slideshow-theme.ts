// What the live show and the video draw alike.

/** Captions over a photo's darkened blur, the same in every cover style and color scheme. */
export const PHOTO_CAPTION_COLORS = {
  accentColor: '#F0D79B',
  titleColor: '#FBF5E6',
};

/** The brightness of a photo's blur behind the text. */
export const BACKDROP_BRIGHTNESS = 0.34;

/** The logo behind a slide without photos. `overhang` is the fraction of it beyond the corner. */
export const WATERMARK = { opacity: 0.07, overhang: 0.3 };
