import type { Steps } from '@/domain/steps';
import { areInConflict } from './compare-candidates';
import type { Candidate } from './find-candidates';
import { getDimensions, type Dimensions } from './outline';

const MATCH_BONUS = 0.08;
const MAX_MATCH_COUNT = 2;
/** Allows for perspective and a narrow border. */
const SIZE_TOLERANCE = 0.1;
/** A chequered cloth has rectangles of every size. */
const MAX_SURFACE_SHARE = 0.8;

/** Raises the scores of the candidates that have the size of other `prints`, as those of one film do. Returns the best first. */
export function* favorRepeatedSizes(
  candidates: Candidate[],
  prints: Candidate[],
): Steps<Candidate[]> {
  // A print at a side of the image may be cut off, so its size is unknown.
  const references = prints
    .filter(print => print.frameSideCount === 0)
    .map(print => ({
      print,
      dimensions: getDimensions(print.outline),
    }));
  const rescored: Candidate[] = [];
  for (const candidate of candidates) {
    const dimensions = getDimensions(candidate.outline);
    const matchCount = references.filter(
      reference =>
        areSimilar(reference.dimensions, dimensions) &&
        !areInConflict(reference.print, candidate),
    ).length;
    const bonus =
      candidate.surfaceShare > MAX_SURFACE_SHARE
        ? 0
        : Math.min(matchCount, MAX_MATCH_COUNT) * MATCH_BONUS;
    rescored.push({ ...candidate, score: candidate.score + bonus });
    yield;
  }
  return rescored.sort((first, second) => second.score - first.score);
}

function areSimilar(first: Dimensions, second: Dimensions): boolean {
  return (
    Math.abs(first.longer / second.longer - 1) < SIZE_TOLERANCE &&
    Math.abs(first.shorter / second.shorter - 1) < SIZE_TOLERANCE
  );
}
