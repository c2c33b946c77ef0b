import type { EdgeMap } from './find-edges';
import type { Line } from './line';

export const NO_EDGE = -1;
const MAX_DEVIATION_DEGREES = 22;

/**
 * Returns a function that looks at a position on `line`, and one pixel to each side, for an edge
 * that runs along the line. That function returns the edge pixel's index, or `NO_EDGE`.
 */
export function createLineScanner(
  { width, height, contrasts, orientations }: EdgeMap,
  { origin, direction }: Line,
): (position: number) => number {
  const { x: directionX, y: directionY } = direction;
  // The half makes the truncation below round to the nearest pixel.
  const originX = origin.x + 0.5;
  const originY = origin.y + 0.5;
  const normalDegrees = (Math.atan2(directionX, -directionY) * 180) / Math.PI;
  const sideStep = Math.abs(directionX) > Math.abs(directionY) ? width : 1;

  const isAligned = (index: number): boolean =>
    ((orientations[index] ?? 0) - normalDegrees + MAX_DEVIATION_DEGREES + 360) %
      180 <=
    2 * MAX_DEVIATION_DEGREES;

  return position => {
    const x = originX + position * directionX;
    const y = originY + position * directionY;
    if (x < 0 || y < 0 || x >= width || y >= height) return NO_EDGE;
    const index = (y | 0) * width + (x | 0);
    if (contrasts[index] && isAligned(index)) return index;
    const before = index - sideStep;
    if (contrasts[before] && isAligned(before)) return before;
    const after = index + sideStep;
    return contrasts[after] && isAligned(after) ? after : NO_EDGE;
  };
}
