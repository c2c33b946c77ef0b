import type { Point } from '@/domain/geometry';
import { createLine, getDistance, type Line } from './line';

/** Four corners in pixels, clockwise. */
export type Outline = [Point, Point, Point, Point];

export interface Side extends Line {
  length: number;
}

/** The mean lengths of the two pairs of opposite sides. */
export interface Dimensions {
  longer: number;
  shorter: number;
}

export function getSides([a, b, c, d]: Outline): [Side, Side, Side, Side] {
  const createSide = (start: Point, end: Point): Side => ({
    ...createLine(start, end),
    length: getDistance(start, end),
  });
  return [
    createSide(a, b),
    createSide(b, c),
    createSide(c, d),
    createSide(d, a),
  ];
}

/** Negative if the corners are counterclockwise. */
export function getArea([a, b, c, d]: Outline): number {
  return ((c.x - a.x) * (d.y - b.y) - (c.y - a.y) * (d.x - b.x)) / 2;
}

export function getDimensions([a, b, c, d]: Outline): Dimensions {
  const width = (getDistance(a, b) + getDistance(c, d)) / 2;
  const height = (getDistance(b, c) + getDistance(d, a)) / 2;
  return { longer: Math.max(width, height), shorter: Math.min(width, height) };
}

export function getAspectRatio(outline: Outline): number {
  const { longer, shorter } = getDimensions(outline);
  return longer / shorter;
}

export function containsPoint(outline: Outline, { x, y }: Point): boolean {
  let start = outline[3];
  for (let index = 0; index < 4; index++) {
    const end = outline[index] ?? start;
    if ((end.x - start.x) * (y - start.y) < (end.y - start.y) * (x - start.x)) {
      return false;
    }
    start = end;
  }
  return true;
}

/** The centres of the cells when the outline is divided into `size` rows and columns. */
export function getGridPoints([a, b, c, d]: Outline, size: number): Point[] {
  const points: Point[] = [];
  for (let row = 0.5; row < size; row++) {
    const start = interpolatePoints(a, d, row / size);
    const end = interpolatePoints(b, c, row / size);
    for (let column = 0.5; column < size; column++) {
      points.push(interpolatePoints(start, end, column / size));
    }
  }
  return points;
}

export function getCenter([a, , c]: Outline): Point {
  return interpolatePoints(a, c, 0.5);
}

export function interpolatePoints(
  start: Point,
  end: Point,
  fraction: number,
): Point {
  return {
    x: start.x + (end.x - start.x) * fraction,
    y: start.y + (end.y - start.y) * fraction,
  };
}
