import { memoize, partition, sumBy } from 'es-toolkit';
import type { PixelBuffer } from '@/domain/pixels';
import type { Steps } from '@/domain/steps';
import { areInConflict, isNestedIn } from './compare-candidates';
import type { Candidate } from './find-candidates';
import { BLANK, isUniform, PLAIN } from './measure-variety';
import { findMembers, isGroup } from './recognize-group';

const MIN_SCORE = 0.72;
/** A part of a picture, such as the land below a horizon, can outscore the whole print by this much. */
const LARGE_PART = { minAreaRatio: 1.35, maxScoreLead: 0.1 };
/** And a small one, such as a window, by more. */
const SMALL_PART = { minAreaRatio: 2.5, maxScoreLead: 0.3 };
const MAX_REMAINDER_SURFACE_SHARE = 0.45;
/** Two members may be the halves of one picture. */
const MIN_PAGE_MEMBER_COUNT = 3;

/** Greedily keeps the prints that are not in conflict. `candidates` are sorted, best first. */
export function* selectPrints(
  pixels: PixelBuffer,
  candidates: Candidate[],
): Steps<Candidate[]> {
  const getMembers = memoize((outer: Candidate): Candidate[] =>
    findMembers(outer, candidates, isPrint),
  );
  const isPrint = memoize(
    (candidate: Candidate): boolean =>
      // The image's sides complete many rectangles by chance, so those need more varied content.
      !isUniform(
        pixels,
        candidate,
        candidate.frameSideCount > 0 ? PLAIN : BLANK,
      ) && !isGroup(pixels, candidate, getMembers(candidate)),
  );
  let prints: Candidate[] = [];
  const groups: Candidate[][] = [];
  for (const candidate of candidates) {
    if (candidate.score < MIN_SCORE) break;
    yield;
    if (groups.some(members => spansSeveralMembers(candidate, members)))
      continue;
    const [conflicts, others] = partition(prints, print =>
      areInConflict(print, candidate),
    );
    if (!conflicts.every(conflict => isNestedIn(conflict, candidate))) continue;
    if (!isPrint(candidate)) groups.push(getMembers(candidate));
    else if (canReplace(candidate, conflicts)) prints = [...others, candidate];
  }
  return prints;
}

/** A rectangle across several prints of a page is a part of that page. */
function spansSeveralMembers(
  candidate: Candidate,
  members: Candidate[],
): boolean {
  return (
    members.length >= MIN_PAGE_MEMBER_COUNT &&
    members.filter(member => areInConflict(member, candidate)).length > 1
  );
}

/** `conflicts` are nested in `candidate`. Several that fill most of `candidate` are separate prints. */
function canReplace(candidate: Candidate, conflicts: Candidate[]): boolean {
  return (
    conflicts.every(conflict => isPartOf(conflict, candidate)) &&
    (conflicts.length < 2 ||
      sumBy(conflicts, conflict => conflict.area) < candidate.area / 2)
  );
}

function isPartOf(inner: Candidate, outer: Candidate): boolean {
  const { minAreaRatio, maxScoreLead } =
    outer.area > inner.area * SMALL_PART.minAreaRatio ? SMALL_PART : LARGE_PART;
  const remainderSurfaceShare =
    (outer.surfaceShare * outer.area - inner.surfaceShare * inner.area) /
    (outer.area - inner.area);
  return (
    outer.area > inner.area * minAreaRatio &&
    inner.score - outer.score < maxScoreLead &&
    remainderSurfaceShare < MAX_REMAINDER_SURFACE_SHARE
  );
}
