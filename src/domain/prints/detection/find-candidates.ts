import type { Size } from '@/domain/geometry';
import type { Steps } from '@/domain/steps';
import { getPairKey, type ScoredSide } from './find-sides';
import { getAbsoluteCosine, intersectLines } from './line';
import { getArea, type Outline } from './outline';

/** A near-rectangle that may be a print. */
export interface Candidate {
  outline: Outline;
  area: number;
  /** About 1 for a certain print. */
  score: number;
  /** The score by edges and shape alone, which later steps do not change. */
  edgeScore: number;
  /** The support of the side that has least. */
  minSupport: number;
  /** How many of the sides are sides of the image. */
  frameSideCount: number;
  /** The share of the area that has the surface's colours, or 0 until those are known. */
  surfaceShare: number;
}

interface Rectangle {
  /** In order around the rectangle. */
  sides: [ScoredSide, ScoredSide, ScoredSide, ScoredSide];
  score: number;
}

interface SideIndex {
  /** Each line's sides by their `crossingKey`. */
  byLine: Map<number, ScoredSide>[];
  /** Sides with the same `crossingKey` are opposite each other. */
  byCrossing: Map<number, ScoredSide[]>;
}

/** Perspective makes opposite sides converge, but a line within the picture usually converges more. */
const CONVERGENCE = {
  freeDegrees: 1.5,
  maxDegrees: 12,
  penaltyPerDegree: 0.008,
};
const MIN_AREA_FRACTION = 0.012;
const USUAL_ASPECT_RATIO = 1.6;
const ELONGATION_PENALTY = 0.2;
const MAX_ASPECT_RATIO = 2.3;
const MAX_FRAME_SIDE_COUNT = 2;
const WORST_SIDE_WEIGHT = 0.25;
const MIN_SCORE = 0.57;
const MAX_CANDIDATE_COUNT = 3000;

/** Enumerates the near-rectangles that four sides form, best first. */
export function* findCandidates(
  sidesByLine: ScoredSide[][],
  { width, height }: Size,
): Steps<Candidate[]> {
  const minArea = width * height * MIN_AREA_FRACTION;
  const index: SideIndex = { byLine: [], byCrossing: new Map() };
  const rectangles: Rectangle[] = [];
  // Each rectangle is found once: when the last of its four lines is added to the index.
  for (const sides of sidesByLine) {
    sides.forEach(side => {
      rectangles.push(...completeRectangles(side, index, minArea));
    });
    addToIndex(index, sides);
    yield;
  }
  rectangles.sort((first, second) => second.score - first.score);
  const candidates: Candidate[] = [];
  for (const rectangle of rectangles.slice(0, MAX_CANDIDATE_COUNT)) {
    yield;
    candidates.push(createCandidate(rectangle));
  }
  return candidates.filter(
    candidate => candidate.frameSideCount <= MAX_FRAME_SIDE_COUNT,
  );
}

function addToIndex(
  { byLine, byCrossing }: SideIndex,
  sides: ScoredSide[],
): void {
  const lineSides = new Map<number, ScoredSide>();
  byLine.push(lineSides);
  sides.forEach(side => {
    lineSides.set(side.crossingKey, side);
    const opposites = byCrossing.get(side.crossingKey);
    if (opposites) opposites.push(side);
    else byCrossing.set(side.crossingKey, [side]);
  });
}

/** The rectangles that `side` forms with three sides from the index. */
function completeRectangles(
  side: ScoredSide,
  { byLine, byCrossing }: SideIndex,
  minArea: number,
): Rectangle[] {
  const startSides = byLine[side.startLineIndex];
  const endSides = byLine[side.endLineIndex];
  const rectangles: Rectangle[] = [];
  if (!startSides || !endSides) return rectangles;
  byCrossing.get(side.crossingKey)?.forEach(opposite => {
    const key = getPairKey(side.lineIndex, opposite.lineIndex);
    const start = startSides.get(key);
    const end = start && endSides.get(key);
    if (!start || !end || start.length * side.length < minArea) return;
    const score = scoreRectangle(side, start, opposite, end);
    if (score < MIN_SCORE) return;
    const penalty =
      getConvergencePenalty(side, opposite) + getConvergencePenalty(start, end);
    if (score - penalty >= MIN_SCORE) {
      rectangles.push({
        sides: [side, start, opposite, end],
        score: score - penalty,
      });
    }
  });
  return rectangles;
}

function scoreRectangle(
  a: ScoredSide,
  b: ScoredSide,
  c: ScoredSide,
  d: ScoredSide,
): number {
  const aspectRatio =
    a.length > b.length ? a.length / b.length : b.length / a.length;
  if (aspectRatio > MAX_ASPECT_RATIO) return 0;
  const meanScore = (a.score + b.score + c.score + d.score) / 4;
  return (
    (1 - WORST_SIDE_WEIGHT) * meanScore +
    WORST_SIDE_WEIGHT * Math.min(a.score, b.score, c.score, d.score) -
    ELONGATION_PENALTY * Math.max(aspectRatio - USUAL_ASPECT_RATIO, 0)
  );
}

function getConvergencePenalty(first: ScoredSide, second: ScoredSide): number {
  const cosine = Math.min(getAbsoluteCosine(first.line, second.line), 1);
  const degrees = (Math.acos(cosine) * 180) / Math.PI;
  if (degrees > CONVERGENCE.maxDegrees) return Infinity;
  return (
    Math.max(degrees - CONVERGENCE.freeDegrees, 0) *
    CONVERGENCE.penaltyPerDegree
  );
}

function createCandidate({ sides, score }: Rectangle): Candidate {
  const [a, b, c, d] = sides;
  const outline = orientClockwise([
    intersectLines(d.line, a.line),
    intersectLines(a.line, b.line),
    intersectLines(b.line, c.line),
    intersectLines(c.line, d.line),
  ]);
  return {
    outline,
    area: getArea(outline),
    score,
    edgeScore: score,
    minSupport: Math.min(a.support, b.support, c.support, d.support),
    frameSideCount: sides.filter(side => side.line.isFrame).length,
    surfaceShare: 0,
  };
}

function orientClockwise(corners: Outline): Outline {
  const [a, b, c, d] = corners;
  return getArea(corners) > 0 ? corners : [a, d, c, b];
}
