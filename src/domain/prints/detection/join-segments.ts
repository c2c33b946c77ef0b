import type { Steps } from '@/domain/steps';
import type { EdgeMap } from './find-edges';
import { LineFit, type Line } from './line';
import { createLineScanner, NO_EDGE } from './scan-line';
import type { Segment } from './trace-segments';

const MAX_SEGMENT_COUNT = 500;
const MAX_LINE_COUNT = 140;
const MIN_PIXEL_COUNT = 24;
const MAX_GAP = 20;
/** Fewer consecutive edge pixels than this occur by chance in a texture. */
const MIN_RUN_LENGTH = 4;
/** Each pass refits the line, and can double its length. */
const MAX_PASS_COUNT = 5;

/** Extends each segment across gaps into a line. Returns the lines with the most edge pixels. */
export function* joinSegments(
  edges: EdgeMap,
  segments: Segment[],
): Steps<Line[]> {
  const isJoined = new Uint8Array(edges.contrasts.length);
  const fits: LineFit[] = [];
  for (const segment of segments.slice(0, MAX_SEGMENT_COUNT)) {
    const freeIndexes = segment.filter(index => !isJoined[index]);
    if (freeIndexes.length < segment.length / 2) continue;
    const fit = extendSegment(edges, segment, isJoined);
    if (fit.pointCount >= MIN_PIXEL_COUNT) fits.push(fit);
    yield;
  }
  return fits
    .sort((first, second) => second.pointCount - first.pointCount)
    .slice(0, MAX_LINE_COUNT)
    .map(fit => fit.getLine());
}

function extendSegment(
  edges: EdgeMap,
  segment: Segment,
  isJoined: Uint8Array,
): LineFit {
  const fit = new LineFit();
  const addPixel = (index: number): void => {
    isJoined[index] = 1;
    const x = index % edges.width;
    fit.addPoint(x, (index - x) / edges.width);
  };
  segment.forEach(addPixel);
  for (let passIndex = 0; passIndex < MAX_PASS_COUNT; passIndex++) {
    const previousCount = fit.pointCount;
    const findEdge = createLineScanner(edges, fit.getLine());
    const reach = previousCount + MAX_GAP;
    for (const sign of [1, -1]) {
      collectRuns(findEdge, sign, reach).forEach(index => {
        if (!isJoined[index]) addPixel(index);
      });
    }
    if (fit.pointCount < previousCount * 1.15) break;
  }
  return fit;
}

/** Walks from the line's origin until `reach` or a long gap, and returns the edge pixels on the way. */
function collectRuns(
  findEdge: (position: number) => number,
  sign: number,
  reach: number,
): number[] {
  const indexes: number[] = [];
  let runLength = 0;
  let gapStart = 0;
  for (let step = 0; step < reach && step - gapStart < MAX_GAP; step++) {
    const index = findEdge(sign * step);
    runLength = index === NO_EDGE ? 0 : runLength + 1;
    if (runLength >= MIN_RUN_LENGTH) {
      indexes.push(index);
      gapStart = step;
    }
  }
  return indexes;
}
