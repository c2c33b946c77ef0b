import type { PixelBuffer, Quad } from '@/domain/pixels';
import type { Steps } from '@/domain/steps';
import { convertToQuad } from './convert-to-quad';
import { findCandidates } from './find-candidates';
import { findEdges } from './find-edges';
import { joinSegments } from './join-segments';
import { measureSupport } from './measure-support';
import { selectPrints } from './select-prints';
import { sortInReadingOrder } from './sort-in-reading-order';
import { traceSegments } from './trace-segments';

/** The longer side, in pixels, of the buffer to pass to `detectPrints`. The steps' lengths assume it. */
export const DETECTION_SIZE = 512;
const MAX_PRINT_COUNT = 8;

/** Finds the paper prints in a picture of a table, an album page or a scanner's glass, in reading order. */
export function* detectPrints(pixels: PixelBuffer): Steps<Quad[]> {
  const edges = yield* findEdges(pixels);
  const segments = yield* traceSegments(edges);
  const lines = yield* joinSegments(edges, segments);
  const supportedLines = yield* measureSupport(edges, lines);
  const candidates = yield* findCandidates(supportedLines, pixels);
  const prints = yield* selectPrints(pixels, candidates);
  const outlines = prints.slice(0, MAX_PRINT_COUNT).map(print => print.outline);
  return sortInReadingOrder(outlines).map(outline =>
    convertToQuad(outline, pixels),
  );
}
