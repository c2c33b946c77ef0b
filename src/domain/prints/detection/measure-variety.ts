import type { PixelBuffer } from '@/domain/pixels';
import {
  getColorDistance,
  getMedianColor,
  readColor,
  type Color,
} from './color';
import type { Candidate } from './find-candidates';
import { containsPoint, getGridPoints, type Outline } from './outline';

const GRID_SIZE = 8;
/** Uneven light changes lightness more than hue. */
const LIGHTNESS_WEIGHT = 0.4;

/** At most `maxShare` of an area is further than `distance` from its median colour. */
interface Uniformity {
  distance: number;
  maxShare: number;
}

/** Such as a gap between the prints on a page. */
export const BLANK: Uniformity = { distance: 12, maxShare: 0.07 };
/** Such as wood, or a sky. */
export const PLAIN: Uniformity = { distance: 14, maxShare: 0.2 };

export function isUniform(
  pixels: PixelBuffer,
  { outline }: Candidate,
  { distance, maxShare }: Uniformity,
  excluded: Candidate[] = [],
): boolean {
  const colors = readColorsInside(pixels, outline, GRID_SIZE, excluded);
  return removeMainColor(colors, distance).length <= colors.length * maxShare;
}

/** The colours on a grid of `gridSize` rows and columns in `outline`, except those in `excluded`. */
export function readColorsInside(
  pixels: PixelBuffer,
  outline: Outline,
  gridSize: number,
  excluded: Candidate[],
): Color[] {
  return getGridPoints(outline, gridSize)
    .filter(
      point => !excluded.some(other => containsPoint(other.outline, point)),
    )
    .map(point => readColor(pixels, point));
}

/** Returns the colours that are further than `distance` from the median colour. */
export function removeMainColor(colors: Color[], distance: number): Color[] {
  const mainColor = getMedianColor(colors);
  return colors.filter(
    color => getColorDistance(color, mainColor, LIGHTNESS_WEIGHT) > distance,
  );
}
