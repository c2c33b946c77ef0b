import type { Size } from '../geometry';
import type { Quad } from '../pixels';
import { getDistance } from '../prints/detection/line';

/** About 120 MB of pixels at 4:3, whatever the size of the scan. */
const MAX_DECODE_EDGE = 6400;
/** A distance in fractions ignores the source's aspect ratio, which understates the size for a tilted quad. */
const TILT_MARGIN = 1.25;

/**
 * Returns the longest edge at which to decode a source so that `quad` covers about
 * `outputSize` pixels. A bilinear warp aliases when it reduces by more than half.
 */
export function getDecodeEdge(
  [topLeft, topRight, , bottomLeft]: Quad,
  outputSize: Size,
): number {
  const edge = Math.max(
    outputSize.width / getDistance(topLeft, topRight),
    outputSize.height / getDistance(topLeft, bottomLeft),
  );
  return Math.min(MAX_DECODE_EDGE, Math.ceil(edge * TILT_MARGIN));
}
