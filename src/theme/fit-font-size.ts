import { clamp } from 'es-toolkit';

/** A little over the average advance of Literata SemiBold, in ems. */
const SERIF_CHARACTER_WIDTH = 0.58;
const MIN_SIZE_RATIO = 0.6;

/** Reduces `fontSize` until the longest word of a serif heading fits `width` unbroken. */
export function fitFontSize(
  text: string,
  fontSize: number,
  width: number,
): number {
  const wordLength = Math.max(...text.split(/[\s-]/).map(word => word.length));
  return clamp(
    width / (wordLength * SERIF_CHARACTER_WIDTH),
    fontSize * MIN_SIZE_RATIO,
    fontSize,
  );
}
