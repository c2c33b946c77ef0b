export const FONT_SCALE_PROPERTY = '--font-scale';
export const MAX_FONT_SCALE_PROPERTY = '--max-font-scale';

/** Multiplies a CSS length by the system's text size, up to the element's limit. */
export function scaleFontLength(length: string): string {
  return `calc(${length} * min(var(${FONT_SCALE_PROPERTY}, 1), var(${MAX_FONT_SCALE_PROPERTY}, infinity)))`;
}
