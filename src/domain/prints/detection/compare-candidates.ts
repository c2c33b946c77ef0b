import type { Candidate } from './find-candidates';
import { containsPoint, getCenter, interpolatePoints } from './outline';

/** How far a corner may lie inside a neighbouring print, as a fraction of the way to its own centre. */
const MAX_OVERLAP = 0.4;
/** Likewise, how far a nested candidate's corner may protrude. */
const MAX_PROTRUSION = 0.08;

/** Whether the two cover so much of the same area that only one can be a print. */
export function areInConflict(first: Candidate, second: Candidate): boolean {
  return overlapsInterior(first, second) || overlapsInterior(second, first);
}

export function isNestedIn(inner: Candidate, outer: Candidate): boolean {
  if (inner.area >= outer.area) return false;
  const center = getCenter(inner.outline);
  return inner.outline.every(corner =>
    containsPoint(
      outer.outline,
      interpolatePoints(corner, center, MAX_PROTRUSION),
    ),
  );
}

function overlapsInterior({ outline }: Candidate, other: Candidate): boolean {
  const center = getCenter(outline);
  return (
    containsPoint(other.outline, center) ||
    outline.some(corner =>
      containsPoint(
        other.outline,
        interpolatePoints(corner, center, MAX_OVERLAP),
      ),
    )
  );
}
