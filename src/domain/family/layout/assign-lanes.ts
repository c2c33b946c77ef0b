import { getStemX } from './unions';
import type { Union } from './vertices';

/** Lines closer than this, in columns, would look joined. */
const CLEARANCE = 0.12;
const CROSSING_COST = 1;
const MERGE_COST = 100;

/** The horizontal part of a union's line. */
interface Span {
  union: Union;
  stemX: number;
  minX: number;
  maxX: number;
  overlapping: Span[];
  state: 'new' | 'visiting' | 'assigned';
}

/**
 * Gives overlapping lines of one row different lanes, ordered to cross least.
 * Returns the number of lanes used.
 */
export function assignLanes(unions: Union[]): number {
  const spans = unions
    .map(createSpan)
    .filter(span => span.maxX > span.minX)
    .sort((first, second) => first.minX - second.minX);

  let openSpans: Span[] = [];
  for (const span of spans) {
    openSpans = openSpans.filter(open => open.maxX + CLEARANCE > span.minX);
    for (const open of openSpans) {
      open.overlapping.push(span);
      span.overlapping.push(open);
    }
    openSpans.push(span);
  }
  spans.forEach(assignLane);
  return spans.reduce((count, span) => Math.max(count, span.union.lane + 1), 1);
}

function createSpan(union: Union): Span {
  const stemX = getStemX(union);
  const columns = [stemX, ...union.children.map(({ x }) => x)];
  const minX = Math.min(...columns);
  const maxX = Math.max(...columns);
  return { union, stemX, minX, maxX, overlapping: [], state: 'new' };
}

/** Assigns the spans that belong above `span` first, then the first free lane below them. */
function assignLane(span: Span): void {
  if (span.state !== 'new') return;
  span.state = 'visiting';
  let lane = 0;
  for (const other of span.overlapping) {
    if (getStackingCost(other, span) < getStackingCost(span, other)) {
      assignLane(other);
      lane = Math.max(lane, other.union.lane + 1);
    }
  }
  while (isLaneOccupied(span.overlapping, lane)) lane++;
  span.union.lane = lane;
  span.state = 'assigned';
}

function isLaneOccupied(spans: Span[], lane: number): boolean {
  return spans.some(
    ({ state, union }) => state === 'assigned' && union.lane === lane,
  );
}

/** The lower stem passes through the upper lane, and the upper children's lines through the lower. */
function getStackingCost(upper: Span, lower: Span): number {
  let cost = containsX(upper, lower.stemX) ? CROSSING_COST : 0;
  for (const { x } of upper.union.children) {
    if (Math.abs(x - lower.stemX) < CLEARANCE) cost += MERGE_COST;
    else if (containsX(lower, x)) cost += CROSSING_COST;
  }
  return cost;
}

function containsX(span: Span, x: number): boolean {
  return x >= span.minX && x <= span.maxX;
}
