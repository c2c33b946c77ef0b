import type { PixelBuffer } from '@/domain/pixels';
import {
  getColorDistance,
  getMedianColor,
  readColor,
  type Color,
} from './color';
import type { Candidate } from './find-candidates';
import { getPointAt } from './line';
import {
  containsPoint,
  getGridPoints,
  getSides,
  type Outline,
} from './outline';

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

/** The samples around a candidate: at these fractions of each side, `offset` pixels outside it. */
const SURROUND = {
  fractions: [0.15, 0.29, 0.43, 0.57, 0.71, 0.85],
  offset: 3,
  minVisibleShare: 0.6,
};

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

/** Whether one colour surrounds `candidate`, as a page or a border does. What lies in `neighbors` or beyond `container` does not count. */
export function hasPlainSurround(
  pixels: PixelBuffer,
  candidate: Candidate,
  neighbors: Candidate[],
  container?: Candidate,
): boolean {
  const points = getSides(candidate.outline).flatMap(side =>
    SURROUND.fractions.map(fraction =>
      getPointAt(side, fraction * side.length, SURROUND.offset),
    ),
  );
  const colors = points
    .filter(
      point =>
        (!container || containsPoint(container.outline, point)) &&
        !neighbors.some(other => containsPoint(other.outline, point)),
    )
    .map(point => readColor(pixels, point));
  return (
    colors.length >= points.length * SURROUND.minVisibleShare &&
    removeMainColor(colors, PLAIN.distance).length <=
      colors.length * PLAIN.maxShare
  );
}
