import type { Steps } from '@/domain/steps';
import type { Candidate } from './find-candidates';
import { getSurfaceShare, type SurfaceMap } from './map-surface';
import { interpolatePoints, type Outline } from './outline';

const STRIP_OFFSET = 6;
const BOUNDARY_WEIGHT = 0.2;
/** Low, because a white border or a pale sky has the colours of a pale page. */
const WORST_SIDE_WEIGHT = 0.03;
/** A picture shares some colours with the surface by chance. */
const TOLERATED_SHARE = 0.45;
const TOLERATED_SHARE_AT_FRAME = 0.3;
const INTERIOR_WEIGHT = 0.8;
/** The boundary cannot raise a lower score enough to matter. */
const MIN_SCORE = 0.5;
const ROW_FRACTIONS = [0.15, 0.38, 0.62, 0.85];

/** Favours the candidates that have the surface outside their sides and not inside. Returns the best first. */
export function* rescoreCandidates(
  candidates: Candidate[],
  surface: SurfaceMap,
): Steps<Candidate[]> {
  const rescored: Candidate[] = [];
  for (const candidate of candidates) {
    const { outline, frameSideCount } = candidate;
    const surfaceShare = measureInterior(outline, surface);
    const tolerance =
      frameSideCount > 0 ? TOLERATED_SHARE_AT_FRAME : TOLERATED_SHARE;
    const score =
      candidate.score - INTERIOR_WEIGHT * Math.max(surfaceShare - tolerance, 0);
    if (score > MIN_SCORE)
      rescored.push({
        ...candidate,
        surfaceShare,
        score: score + scoreBoundary(outline, surface),
      });
    yield;
  }
  return rescored.sort((first, second) => second.score - first.score);
}

function measureInterior(outline: Outline, surface: SurfaceMap): number {
  const [a, b, c, d] = outline;
  return (
    ROW_FRACTIONS.reduce(
      (total, fraction) =>
        total +
        getSurfaceShare(
          surface,
          interpolatePoints(a, d, fraction),
          interpolatePoints(b, c, fraction),
        ),
      0,
    ) / ROW_FRACTIONS.length
  );
}

function scoreBoundary(outline: Outline, surface: SurfaceMap): number {
  let contrast = 0;
  let worstInsideShare = 0;
  let start = outline[3];
  outline.forEach(end => {
    const insideShare = getSurfaceShare(surface, start, end, -STRIP_OFFSET);
    contrast +=
      getSurfaceShare(surface, start, end, STRIP_OFFSET) - insideShare;
    worstInsideShare = Math.max(worstInsideShare, insideShare);
    start = end;
  });
  return (
    (BOUNDARY_WEIGHT * contrast) / 4 - WORST_SIDE_WEIGHT * worstInsideShare
  );
}
