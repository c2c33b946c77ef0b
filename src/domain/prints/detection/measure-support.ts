import type { Size } from '@/domain/geometry';
import type { Steps } from '@/domain/steps';
import type { EdgeMap } from './find-edges';
import { createLine, getPointAt, type Line } from './line';
import type { MeasureSalience } from './measure-salience';
import { createLineScanner, NO_EDGE } from './scan-line';

/** A line whose origin is where it enters the image. Its support at a position is the evidence, from 0 to 1, of an edge there. */
export interface SupportedLine extends Line {
  /** The element at `position` is the sum of the support before that position. */
  supportSums: Float32Array;
  /** Whether the line is a side of the image, which may cut off a print. */
  isFrame: boolean;
}

/** The support of an edge pixel with a salience of 0. */
const MIN_EDGE_SUPPORT = 0.4;
const FRAME_SUPPORT = 0.75;

/** Measures the support along each line, and adds the four sides of the image. */
export function* measureSupport(
  edges: EdgeMap,
  lines: Line[],
  measureSalience: MeasureSalience,
): Steps<SupportedLine[]> {
  const supportedLines: SupportedLine[] = [];
  for (const line of lines) {
    supportedLines.push(measureLine(edges, line, measureSalience));
    yield;
  }
  return [...supportedLines, ...createFrameLines(edges)];
}

/** The mean support between two positions, where `start` < `end`. There is none outside the image. */
export function getMeanSupport(
  { supportSums }: SupportedLine,
  start: number,
  end: number,
): number {
  const last = supportSums.length - 1;
  const startSum = supportSums[start < last ? start | 0 : last] ?? 0;
  const endSum = supportSums[end < last ? end | 0 : last] ?? 0;
  return (endSum - startSum) / ((end | 0) - (start | 0));
}

function measureLine(
  edges: EdgeMap,
  line: Line,
  measureSalience: MeasureSalience,
): SupportedLine {
  const { start, end } = clipLine(line, edges);
  const clipped = { ...line, origin: getPointAt(line, start) };
  const findEdge = createLineScanner(edges, clipped);
  const length = Math.ceil(end - start);
  const supportSums = new Float32Array(length + 1);
  let sum = 0;
  for (let position = 0; position < length; position++) {
    const index = findEdge(position);
    if (index !== NO_EDGE) {
      sum += MIN_EDGE_SUPPORT + (1 - MIN_EDGE_SUPPORT) * measureSalience(index);
    }
    supportSums[position + 1] = sum;
  }
  return { ...clipped, supportSums, isFrame: false };
}

/** The positions at which `line` enters and leaves the image. */
function clipLine(
  { origin, direction }: Line,
  { width, height }: Size,
): { start: number; end: number } {
  const atColumns = [0, width - 1].map(x => (x - origin.x) / direction.x);
  const atRows = [0, height - 1].map(y => (y - origin.y) / direction.y);
  return {
    start: Math.max(Math.min(...atColumns), Math.min(...atRows)),
    end: Math.min(Math.max(...atColumns), Math.max(...atRows)),
  };
}

function createFrameLines({ width, height }: Size): SupportedLine[] {
  const topLeft = { x: 0, y: 0 };
  const topRight = { x: width - 1, y: 0 };
  const bottomLeft = { x: 0, y: height - 1 };
  const bottomRight = { x: width - 1, y: height - 1 };
  const supportSums = Float32Array.from(
    { length: Math.max(width, height) },
    (_, position) => position * FRAME_SUPPORT,
  );
  return [
    createLine(topLeft, topRight),
    createLine(bottomLeft, bottomRight),
    createLine(topLeft, bottomLeft),
    createLine(topRight, bottomRight),
  ].map(line => ({ ...line, supportSums, isFrame: true }));
}
