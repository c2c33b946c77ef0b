import type { Steps } from '@/domain/steps';
import type { EdgeMap } from './find-edges';
import type { Line } from './line';
import type { MeasureSalience } from './measure-salience';
import { createLineScanner, NO_EDGE } from './scan-line';
import type { Segment } from './trace-segments';

const MAX_SEGMENT_COUNT = 600;
const MAX_LINE_COUNT = 140;
const MIN_PIXEL_COUNT = 20;
const MAX_GAP = 20;
/** A longer line ranks no higher, or the ribs of a page would displace the sides of its prints. */
const FULL_WEIGHT_LENGTH = 100;
const SALIENCE_SAMPLE_SPACING = 4;
/** Fewer consecutive edge pixels than this occur by chance in a texture. */
const MIN_RUN_LENGTH = 3;
/** A segment that shares more of its pixels with earlier lines is a duplicate. */
const MAX_SHARED_FRACTION = 0.7;
const MAX_PASS_COUNT = 4;
const EXTENSION_FACTOR = 2.5;

/** Extends each segment across gaps into a line. Returns the most salient lines. */
export function* joinSegments(
  edges: EdgeMap,
  segments: Segment[],
  measureSalience: MeasureSalience,
): Steps<Line[]> {
  const isJoined = new Uint8Array(edges.contrasts.length);
  const isNew = (indexes: Segment): boolean =>
    indexes.filter(index => isJoined[index]).length <
    indexes.length * MAX_SHARED_FRACTION;
  const joined: Segment[] = [];
  const seeds = selectMostSalient(segments, MAX_SEGMENT_COUNT, measureSalience);
  yield;
  for (const segment of seeds) {
    if (!isNew(segment)) continue;
    const extended = extendSegment(edges, segment);
    if (extended.length >= MIN_PIXEL_COUNT && isNew(extended)) {
      extended.forEach(index => (isJoined[index] = 1));
      joined.push(extended);
    }
    yield;
  }
  return selectMostSalient(joined, MAX_LINE_COUNT, measureSalience).map(
    segment => fitLine(segment, edges.width),
  );
}

function selectMostSalient(
  segments: Segment[],
  count: number,
  measureSalience: MeasureSalience,
): Segment[] {
  const getWeight = (segment: Segment): number => {
    let sum = 0;
    for (let at = 0; at < segment.length; at += SALIENCE_SAMPLE_SPACING) {
      sum += measureSalience(segment[at] ?? 0);
    }
    return sum / Math.max(segment.length, FULL_WEIGHT_LENGTH);
  };
  return segments
    .map(segment => ({ segment, weight: getWeight(segment) }))
    .sort((first, second) => second.weight - first.weight)
    .slice(0, count)
    .map(({ segment }) => segment);
}

/** A short segment's direction is inexact, so each pass refits the line before extending it. */
function extendSegment(edges: EdgeMap, segment: Segment): Segment {
  let current = segment;
  for (let passIndex = 0; passIndex < MAX_PASS_COUNT; passIndex++) {
    const findEdge = createLineScanner(edges, fitLine(current, edges.width));
    const maxLength = current.length * EXTENSION_FACTOR;
    const next = [
      ...collectRuns(findEdge, 1, maxLength),
      ...collectRuns(findEdge, -1, maxLength),
    ];
    if (next.length < current.length * 1.1)
      return next.length > current.length ? next : current;
    current = next;
  }
  return current;
}

/** A total least squares fit. The line's origin is the centroid of the pixels. */
function fitLine(segment: Segment, width: number): Line {
  const count = segment.length;
  let [sumX, sumY, sumXX, sumXY, sumYY] = [0, 0, 0, 0, 0];
  for (let position = 0; position < count; position++) {
    const index = segment[position] ?? 0;
    const x = index % width;
    const y = (index - x) / width;
    sumX += x;
    sumY += y;
    sumXX += x * x;
    sumXY += x * y;
    sumYY += y * y;
  }
  const covariance = sumXY - (sumX * sumY) / count;
  const varianceExcess = sumXX - sumYY - (sumX * sumX - sumY * sumY) / count;
  const angle = Math.atan2(2 * covariance, varianceExcess) / 2;
  return {
    origin: { x: sumX / count, y: sumY / count },
    direction: { x: Math.cos(angle), y: Math.sin(angle) },
  };
}

/** Walks from the line's origin for `maxLength` or until a long gap, and returns the edge pixels on the way. */
function collectRuns(
  findEdge: (position: number) => number,
  sign: number,
  maxLength: number,
): number[] {
  const indexes: number[] = [];
  let runLength = 0;
  let gapStart = 0;
  for (let step = 0; step < maxLength && step - gapStart < MAX_GAP; step++) {
    const index = findEdge(sign * step);
    runLength = index === NO_EDGE ? 0 : runLength + 1;
    if (runLength >= MIN_RUN_LENGTH) {
      indexes.push(index);
      gapStart = step;
    }
  }
  return indexes;
}
