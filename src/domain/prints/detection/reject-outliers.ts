import { sumBy, without } from 'es-toolkit';
import type { PixelBuffer } from '@/domain/pixels';
import type { Candidate } from './find-candidates';
import type { SurfaceMap } from './map-surface';
import { BLANK, isUniform } from './measure-variety';

const MAX_SURFACE_CLUTTER = 0.25;
const MIN_COVERAGE_IN_CLUTTER = 0.12;
const MIN_SUPPORT_IN_CLUTTER = 0.8;
/** A doubtful rectangle beside a better one, and much smaller than it, is part of the surface's pattern. */
const MAX_DOUBTFUL_SCORE = 0.85;
const MIN_SCORE_LEAD = 0.1;
const MIN_AREA_RATIO = 0.35;

/** Drops the rectangles that do not fit the rest of the picture. Returns the best first. */
export function rejectOutliers(
  prints: Candidate[],
  pixels: PixelBuffer,
  { clutter }: SurfaceMap,
): Candidate[] {
  const coverage =
    sumBy(prints, print => print.area) / (pixels.width * pixels.height);
  // Small or incomplete rectangles in a varied scene are the doors and windows of an ordinary photo.
  if (
    clutter > MAX_SURFACE_CLUTTER &&
    (coverage < MIN_COVERAGE_IN_CLUTTER ||
      prints.every(print => print.minSupport < MIN_SUPPORT_IN_CLUTTER))
  ) {
    return [];
  }
  const isOutlier = (print: Candidate): boolean =>
    (print.score < MAX_DOUBTFUL_SCORE || print.frameSideCount > 0) &&
    prints.some(
      other =>
        other.score > print.score + MIN_SCORE_LEAD &&
        print.area < other.area * MIN_AREA_RATIO,
    );
  // A gap between prints can seem varied because it includes a sliver of one.
  const isGap = (print: Candidate): boolean =>
    isUniform(pixels, print, BLANK, without(prints, print));
  return prints
    .filter(print => !isOutlier(print) && !isGap(print))
    .sort((first, second) => second.score - first.score);
}
