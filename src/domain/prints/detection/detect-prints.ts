import { without } from 'es-toolkit';
import type { PixelBuffer, Quad } from '@/domain/pixels';
import type { Steps } from '@/domain/steps';
import { convertToQuad } from './convert-to-quad';
import { favorRepeatedSizes } from './favor-repeated-sizes';
import { findCandidates, type Candidate } from './find-candidates';
import { findEdges } from './find-edges';
import { findSides } from './find-sides';
import { includeBorder } from './include-border';
import { joinSegments } from './join-segments';
import { mapSurface } from './map-surface';
import { createSalienceMeter } from './measure-salience';
import { measureSupport } from './measure-support';
import type { Outline } from './outline';
import { rejectOutliers } from './reject-outliers';
import { removeDuplicates } from './remove-duplicates';
import { rescoreCandidates } from './rescore-candidates';
import { selectPrints } from './select-prints';
import { sortInReadingOrder } from './sort-in-reading-order';
import { traceSegments } from './trace-segments';
import { trimMargins } from './trim-margins';

/** The longer side, in pixels, of the buffer to pass to `detectPrints`. The steps' lengths assume it. */
export const DETECTION_SIZE = 512;
const MAX_PRINT_COUNT = 8;

/** Finds the paper prints in a picture of a table, an album page or a scanner's glass, in reading order. */
export function* detectPrints(pixels: PixelBuffer): Steps<Quad[]> {
  const candidates = yield* findRectangles(pixels);
  const prints = yield* choosePrints(pixels, candidates);
  const found = prints.map(print => print.outline);
  const outlines: Outline[] = [];
  for (const outline of found.slice(0, MAX_PRINT_COUNT)) {
    outlines.push(
      yield* includeBorder(pixels, outline, without(found, outline)),
    );
  }
  return sortInReadingOrder(outlines).map(outline =>
    convertToQuad(outline, pixels),
  );
}

function* findRectangles(pixels: PixelBuffer): Steps<Candidate[]> {
  const edges = yield* findEdges(pixels);
  const segments = yield* traceSegments(edges);
  const measureSalience = createSalienceMeter(pixels, edges);
  const lines = yield* joinSegments(edges, segments, measureSalience);
  const supportedLines = yield* measureSupport(edges, lines, measureSalience);
  const sides = yield* findSides(supportedLines);
  const candidates = yield* findCandidates(sides, pixels);
  return yield* removeDuplicates(candidates);
}

/** The first selection, by edges alone, shows where the surface is. The second shows the prints' sizes. The third uses both. */
function* choosePrints(
  pixels: PixelBuffer,
  candidates: Candidate[],
): Steps<Candidate[]> {
  const roughPrints = yield* selectPrints(pixels, candidates);
  const surface = yield* mapSurface(
    pixels,
    roughPrints.map(print => print.outline),
  );
  const rescored = yield* rescoreCandidates(candidates, surface);
  const likelyPrints = yield* selectPrints(pixels, rescored);
  const ranked = yield* favorRepeatedSizes(rescored, likelyPrints);
  const prints = yield* selectPrints(pixels, ranked);
  const inliers = rejectOutliers(prints, pixels, surface);
  return yield* trimMargins(pixels, inliers, candidates);
}
