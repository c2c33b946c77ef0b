import type { Steps } from '@/domain/steps';
import { getAbsoluteCosine, getCrossingPosition } from './line';
import { getMeanSupport, type SupportedLine } from './measure-support';

/** The part of a line between two lines that cross it, which may be a side of a print. */
export interface ScoredSide {
  line: SupportedLine;
  lineIndex: number;
  startLineIndex: number;
  endLineIndex: number;
  /** The `getPairKey` of the start and end lines. */
  crossingKey: number;
  length: number;
  support: number;
  /** 1 for a clear edge that reaches both corners and ends there. */
  score: number;
}

/** Where another line crosses a line, and the line's support just before and after that. */
interface Corner {
  lineIndex: number;
  position: number;
  supportBefore: number;
  supportAfter: number;
}

/** A picture that is taken at an angle skews a print. */
const MAX_CORNER_COSINE = Math.sin((14 * Math.PI) / 180);
/** Both lines must have some support within this distance of a corner. */
const NEARBY_LENGTH = 60;
const MIN_NEARBY_SUPPORT = 0.12;
const MIN_LENGTH = 36;
const MIN_SUPPORT = 0.35;
const CORNER_LENGTH = 14;
const CORNER_WEIGHT = 0.2;
/** A side continues past one corner where two prints are aligned. */
const OVERSHOOT_PENALTY = 0.12;
/** One that continues past both is more likely a stripe of the surface. */
const DOUBLE_OVERSHOOT_PENALTY = 0.22;

/** Returns the possible sides on each of `lines`, at the same index. */
export function* findSides(lines: SupportedLine[]): Steps<ScoredSide[][]> {
  const sidesByLine: ScoredSide[][] = [];
  for (const [lineIndex, line] of lines.entries()) {
    sidesByLine.push(pairCorners(line, lineIndex, findCorners(line, lines)));
    yield;
  }
  return sidesByLine;
}

/** Identifies two line indexes, in either order. */
export function getPairKey(first: number, second: number): number {
  return first < second ? (first << 16) | second : (second << 16) | first;
}

/** In their order along `line`. */
function findCorners(line: SupportedLine, lines: SupportedLine[]): Corner[] {
  const corners: Corner[] = [];
  lines.forEach((other, lineIndex) => {
    if (getAbsoluteCosine(line, other) > MAX_CORNER_COSINE) return;
    const position = getCrossingPosition(line, other);
    if (
      hasNearbySupport(line, position) &&
      hasNearbySupport(other, getCrossingPosition(other, line))
    ) {
      corners.push({
        lineIndex,
        position,
        supportBefore: getMeanSupport(
          line,
          position - CORNER_LENGTH,
          position - 2,
        ),
        supportAfter: getMeanSupport(
          line,
          position + 2,
          position + CORNER_LENGTH,
        ),
      });
    }
  });
  return corners.sort((first, second) => first.position - second.position);
}

function hasNearbySupport(line: SupportedLine, position: number): boolean {
  return (
    getMeanSupport(line, position - NEARBY_LENGTH, position + NEARBY_LENGTH) >=
    MIN_NEARBY_SUPPORT
  );
}

function pairCorners(
  line: SupportedLine,
  lineIndex: number,
  corners: Corner[],
): ScoredSide[] {
  const sides: ScoredSide[] = [];
  corners.forEach((start, index) => {
    corners.slice(index + 1).forEach(end => {
      const length = end.position - start.position;
      if (length < MIN_LENGTH) return;
      const support = getMeanSupport(line, start.position, end.position);
      if (support < MIN_SUPPORT) return;
      sides.push({
        line,
        lineIndex,
        startLineIndex: start.lineIndex,
        endLineIndex: end.lineIndex,
        crossingKey: getPairKey(start.lineIndex, end.lineIndex),
        length,
        support,
        score: line.isFrame ? support : scoreSide(support, start, end),
      });
    });
  });
  return sides;
}

function scoreSide(support: number, start: Corner, end: Corner): number {
  return (
    (1 - CORNER_WEIGHT) * support +
    (CORNER_WEIGHT * (start.supportAfter + end.supportBefore)) / 2 -
    OVERSHOOT_PENALTY * (start.supportBefore + end.supportAfter) -
    DOUBLE_OVERSHOOT_PENALTY * start.supportBefore * end.supportAfter
  );
}
