import type { Point } from '@/domain/geometry';

/** An infinite line. A "position" on it is a signed distance from `origin`, in pixels. */
export interface Line {
  origin: Point;
  /** A unit vector. */
  direction: Point;
}

export function createLine(start: Point, end: Point): Line {
  const length = getDistance(start, end);
  return {
    origin: start,
    direction: { x: (end.x - start.x) / length, y: (end.y - start.y) / length },
  };
}

export function getDistance(first: Point, second: Point): number {
  return Math.hypot(second.x - first.x, second.y - first.y);
}

/** A positive `offset` is to the left of the line's direction: outside, for a side of a clockwise polygon. */
export function getPointAt(
  { origin, direction }: Line,
  position: number,
  offset = 0,
): Point {
  return {
    x: origin.x + position * direction.x + offset * direction.y,
    y: origin.y + position * direction.y - offset * direction.x,
  };
}

/** The position on `line` at which `other` crosses it. The lines must not be parallel. */
export function getCrossingPosition(line: Line, other: Line): number {
  const { x, y } = other.direction;
  return (
    ((other.origin.x - line.origin.x) * y -
      (other.origin.y - line.origin.y) * x) /
    (line.direction.x * y - line.direction.y * x)
  );
}

export function intersectLines(line: Line, other: Line): Point {
  return getPointAt(line, getCrossingPosition(line, other));
}

/** 1 for parallel lines and 0 for perpendicular ones. */
export function getAbsoluteCosine(
  { direction: first }: Line,
  { direction: second }: Line,
): number {
  return Math.abs(first.x * second.x + first.y * second.y);
}
