import type { Size } from '@/domain/geometry';
import type { Steps } from '@/domain/steps';
import { getAbsoluteCosine, getCrossingPosition, getPointAt } from './line';
import { getMeanSupport, type SupportedLine } from './measure-support';
import { getArea, type Outline } from './outline';

/** A near-rectangle that may be a print. */
export interface Candidate {
  outline: Outline;
  area: number;
  /** 1 if every side is a clear edge that ends at its corners. */
  score: number;
  frameSideCount: number;
}

/** A side that joins two opposite lines, with its positions on them. */
interface Connector {
  line: SupportedLine;
  firstPosition: number;
  secondPosition: number;
  length: number;
  score: number;
}

/** A picture that is taken at an angle skews a print. */
const MIN_OPPOSITE_COSINE = Math.cos((14 * Math.PI) / 180);
const MAX_ADJACENT_COSINE = Math.sin((14 * Math.PI) / 180);
const MIN_SIDE_LENGTH = 36;
const MIN_AREA_FRACTION = 0.012;
const MAX_ASPECT_RATIO = 2.3;
const MIN_SIDE_SUPPORT = 0.4;
const MIN_SCORE = 0.6;
const MAX_CANDIDATE_COUNT = 400;
/** The distance from a corner within which an edge is checked to reach it, and to stop at it. */
const CORNER_LENGTH = 14;
const CORNER_WEIGHT = 0.2;
const OVERSHOOT_PENALTY = 0.3;

/** Enumerates the near-rectangles whose sides are on `lines`, best first. */
export function* findCandidates(
  lines: SupportedLine[],
  { width, height }: Size,
): Steps<Candidate[]> {
  const minArea = width * height * MIN_AREA_FRACTION;
  const candidates: Candidate[] = [];
  // `first` precedes the other three sides in `lines`, so each rectangle is found once.
  for (const [index, first] of lines.entries()) {
    const laterLines = lines.slice(index + 1);
    const adjacentLines = laterLines.filter(
      line => getAbsoluteCosine(first, line) < MAX_ADJACENT_COSINE,
    );
    const oppositeLines = laterLines.filter(
      line => getAbsoluteCosine(first, line) > MIN_OPPOSITE_COSINE,
    );
    const crossings = findCrossings(first, adjacentLines);
    for (const second of oppositeLines) {
      const connectors = findConnectors(crossings, second);
      candidates.push(...pairConnectors(first, second, connectors));
      yield;
    }
  }
  return candidates
    .filter(({ area, frameSideCount }) => area >= minArea && frameSideCount < 3)
    .sort((first, second) => second.score - first.score)
    .slice(0, MAX_CANDIDATE_COUNT);
}

interface Crossing {
  line: SupportedLine;
  position: number;
  firstPosition: number;
}

/** The crossings of `first` near which both lines have an edge, in their order along `first`. */
function findCrossings(
  first: SupportedLine,
  adjacentLines: SupportedLine[],
): Crossing[] {
  const hasEdgeNear = (line: SupportedLine, position: number): boolean =>
    getMeanSupport(line, position - 80, position + 80) > 0.12;
  return adjacentLines
    .map(line => ({
      line,
      position: getCrossingPosition(line, first),
      firstPosition: getCrossingPosition(first, line),
    }))
    .filter(
      ({ line, position, firstPosition }) =>
        hasEdgeNear(line, position) && hasEdgeNear(first, firstPosition),
    )
    .sort((a, b) => a.firstPosition - b.firstPosition);
}

function findConnectors(
  crossings: Crossing[],
  second: SupportedLine,
): Connector[] {
  const connectors: Connector[] = [];
  crossings.forEach(({ line, position, firstPosition }) => {
    const endPosition = getCrossingPosition(line, second);
    const score = scoreSide(line, position, endPosition);
    if (score > 0 && getAbsoluteCosine(line, second) < MAX_ADJACENT_COSINE) {
      const secondPosition = getCrossingPosition(second, line);
      const length = Math.abs(endPosition - position);
      connectors.push({ line, firstPosition, secondPosition, length, score });
    }
  });
  return connectors;
}

function pairConnectors(
  first: SupportedLine,
  second: SupportedLine,
  connectors: Connector[],
): Candidate[] {
  const candidates: Candidate[] = [];
  connectors.forEach((start, index) => {
    connectors.slice(index + 1).forEach(end => {
      const ratio = (end.firstPosition - start.firstPosition) / start.length;
      if (ratio > MAX_ASPECT_RATIO || ratio < 1 / MAX_ASPECT_RATIO) return;
      const a = scoreSide(first, start.firstPosition, end.firstPosition);
      if (a === 0) return;
      const b = scoreSide(second, start.secondPosition, end.secondPosition);
      const meanScore = (a + b + start.score + end.score) / 4;
      const score =
        0.75 * meanScore + 0.25 * Math.min(a, b, start.score, end.score);
      if (b === 0 || score < MIN_SCORE) return;
      if (getAbsoluteCosine(start.line, end.line) < MIN_OPPOSITE_COSINE) return;
      const outline = orientClockwise([
        getPointAt(first, start.firstPosition),
        getPointAt(first, end.firstPosition),
        getPointAt(second, end.secondPosition),
        getPointAt(second, start.secondPosition),
      ]);
      const frameSideCount = [first, second, start.line, end.line].filter(
        line => line.isFrame,
      ).length;
      candidates.push({
        outline,
        area: getArea(outline),
        score,
        frameSideCount,
      });
    });
  });
  return candidates;
}

/** Rewards an edge between two corners, and penalises one that continues past them. 0 rules the side out. */
function scoreSide(line: SupportedLine, from: number, to: number): number {
  const start = from < to ? from : to;
  const end = from < to ? to : from;
  if (end - start < MIN_SIDE_LENGTH) return 0;
  const support = getMeanSupport(line, start, end);
  if (support < MIN_SIDE_SUPPORT) return 0;
  if (line.isFrame) return support;
  const cornerSupport =
    getMeanSupport(line, start + 2, start + CORNER_LENGTH) +
    getMeanSupport(line, end - CORNER_LENGTH, end - 2);
  const overshoot =
    getMeanSupport(line, start - CORNER_LENGTH, start - 2) +
    getMeanSupport(line, end + 2, end + CORNER_LENGTH);
  return (
    (1 - CORNER_WEIGHT) * support +
    (CORNER_WEIGHT * cornerSupport - OVERSHOOT_PENALTY * overshoot) / 2
  );
}

function orientClockwise(corners: Outline): Outline {
  const [a, b, c, d] = corners;
  return getArea(corners) > 0 ? corners : [a, d, c, b];
}
