import type { Steps } from '@/domain/steps';
import type { EdgeMap } from './find-edges';

/** The indexes in the edge map of connected pixels that share an orientation. */
export type Segment = number[];

const MIN_PIXEL_COUNT = 6;
const MAX_TURN_DEGREES = 18;

/** Groups the edge pixels into straight segments. */
export function* traceSegments(edges: EdgeMap): Steps<Segment[]> {
  const untraced = edges.contrasts.slice();
  const segments: Segment[] = [];
  for (let row = 1; row < edges.height - 1; row++) {
    segments.push(...traceFromRow(edges, row, untraced));
    yield;
  }
  return segments;
}

function traceFromRow(
  edges: EdgeMap,
  row: number,
  untraced: Uint8Array,
): Segment[] {
  const segments: Segment[] = [];
  const rowEnd = (row + 1) * edges.width;
  for (let index = row * edges.width; index < rowEnd; index++) {
    if (untraced[index] === 0) continue;
    untraced[index] = 0;
    const segment = [index];
    followEdge(edges, segment, 1, untraced);
    followEdge(edges, segment, -1, untraced);
    if (segment.length >= MIN_PIXEL_COUNT) segments.push(segment);
  }
  return segments;
}

/** Appends the pixels that follow the segment's first one along the nearer axis, forwards or backwards. */
function followEdge(
  { width, orientations }: EdgeMap,
  segment: Segment,
  sign: 1 | -1,
  untraced: Uint8Array,
): void {
  let index = segment[0] ?? 0;
  let meanOrientation = orientations[index] ?? 0;
  const isHorizontal = meanOrientation > 45 && meanOrientation < 135;
  const forwardStep = sign * (isHorizontal ? 1 : width);
  const sideStep = isHorizontal ? width : 1;
  for (;;) {
    index += forwardStep;
    if (!untraced[index]) {
      if (untraced[index - sideStep]) index -= sideStep;
      else if (untraced[index + sideStep]) index += sideStep;
      else return;
    }
    const turn =
      (((orientations[index] ?? 0) - meanOrientation + 450) % 180) - 90;
    if (turn > MAX_TURN_DEGREES || turn < -MAX_TURN_DEGREES) return;
    untraced[index] = 0;
    meanOrientation += turn / segment.push(index);
  }
}
