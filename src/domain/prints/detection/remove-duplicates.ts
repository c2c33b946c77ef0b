import type { Steps } from '@/domain/steps';
import type { Candidate } from './find-candidates';
import { getCenter, getDimensions, type Outline } from './outline';

const MAX_CANDIDATE_COUNT = 700;
const MAX_COUNT_PER_BIN = 3;
const CENTER_BIN_SIZE = 24;
const LOG_LENGTH_BIN_SIZE = 0.14;
const BIN_COUNT = 64;

/**
 * A page's edges and a print's border form hundreds of similar rectangles, which would displace a
 * faint print. Returns the best few of each position and size. `candidates` are sorted, best first.
 */
export function* removeDuplicates(candidates: Candidate[]): Steps<Candidate[]> {
  const countsByBin = new Map<number, number>();
  const distinct: Candidate[] = [];
  for (const candidate of candidates) {
    const bin = getShapeBin(candidate.outline);
    const count = countsByBin.get(bin) ?? 0;
    countsByBin.set(bin, count + 1);
    if (count < MAX_COUNT_PER_BIN) distinct.push(candidate);
    if (distinct.length === MAX_CANDIDATE_COUNT) break;
    yield;
  }
  return distinct;
}

function getShapeBin(outline: Outline): number {
  const { x, y } = getCenter(outline);
  const { longer, shorter } = getDimensions(outline);
  return [
    x / CENTER_BIN_SIZE,
    y / CENTER_BIN_SIZE,
    Math.log(longer) / LOG_LENGTH_BIN_SIZE,
    Math.log(shorter) / LOG_LENGTH_BIN_SIZE,
  ].reduce((bin, value) => bin * BIN_COUNT + Math.round(value), 0);
}
