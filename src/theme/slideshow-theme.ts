/** Captions over a photo's darkened blur, the same in every cover style and color scheme. */
export const PHOTO_CAPTION_COLORS = {
  accentColor: '#F0D79B',
  titleColor: '#FBF5E6',
};
