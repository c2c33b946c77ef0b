import { clamp, meanBy } from 'es-toolkit';
import type { Point, Size } from '../geometry';
import type { Quad } from '../pixels';

/** A phone's main camera: about 26 mm on a frame whose diagonal is 43 mm. */
const FOCAL_LENGTH_PER_DIAGONAL = 0.6;
/** Twice the area of the smallest triangle that three corners may span, as a fraction of the picture. */
const MIN_CORNER_CROSS_PRODUCT = 0.001;

/** A rectangle with `margin`, a fraction of the picture, on every side. */
export function createInsetQuad(margin: number): Quad {
  return [
    { x: margin, y: margin },
    { x: 1 - margin, y: margin },
    { x: 1 - margin, y: 1 - margin },
    { x: margin, y: 1 - margin },
  ];
}

function mapQuad(
  [a, b, c, d]: Quad,
  mapCorner: (corner: Point, index: number) => Point,
): Quad {
  return [mapCorner(a, 0), mapCorner(b, 1), mapCorner(c, 2), mapCorner(d, 3)];
}

export function getQuadCenter(quad: Quad): Point {
  return { x: meanBy(quad, ({ x }) => x), y: meanBy(quad, ({ y }) => y) };
}

/** Reorders the corners, so that the image cut from `quad` is turned clockwise. */
export function turnQuad(quad: Quad, quarterTurns: number): Quad {
  const [a, b, c, d] = quad;
  return quarterTurns === 0 ? quad : turnQuad([d, a, b, c], quarterTurns - 1);
}

/** Keeps the corner inside the picture. Returns null when the quad would no longer be convex. */
export function moveCorner(
  quad: Quad,
  cornerIndex: number,
  { x, y }: Point,
): Quad | null {
  const moved = mapQuad(quad, (corner, index) =>
    index === cornerIndex ? { x: clamp(x, 0, 1), y: clamp(y, 0, 1) } : corner,
  );
  const isConvex = moved.every((_corner, index) => {
    const [a, b, c] = turnQuad(moved, index);
    return getCrossProduct(a, b, c) > MIN_CORNER_CROSS_PRODUCT;
  });
  return isConvex ? moved : null;
}

/** The size in pixels to cut `quad` at: the print's true proportions, with a longest edge of at most `maxEdge`. */
export function getPrintSize(
  quad: Quad,
  sourceSize: Size,
  maxEdge: number,
): Size {
  const { width, height } = sourceSize;
  const corners = mapQuad(quad, ({ x, y }) => ({
    x: (x - 0.5) * width,
    y: (y - 0.5) * height,
  }));
  const focalLength = FOCAL_LENGTH_PER_DIAGONAL * Math.hypot(width, height);
  const size = unprojectRectangle(corners, focalLength);
  const scale = Math.min(1, maxEdge / Math.max(size.width, size.height));
  return {
    width: Math.max(1, Math.round(size.width * scale)),
    height: Math.max(1, Math.round(size.height * scale)),
  };
}

/**
 * Returns the size of the rectangle that projects to `corners`, in pixels at the depth of
 * its center. Each corner's depth follows from the rectangle's diagonals bisecting each
 * other. In a flatbed scan the depths are equal, so `focalLength` has no effect.
 */
function unprojectRectangle([a, b, c, d]: Quad, focalLength: number): Size {
  const unproject = (
    corner: Point,
    weight: number,
    opposite: number,
  ): Vector => {
    const depth = (2 * weight) / (weight + opposite);
    return [corner.x * depth, corner.y * depth, focalLength * depth];
  };
  const weightOfA = getCrossProduct(b, c, d);
  const weightOfB = getCrossProduct(c, d, a);
  const weightOfC = getCrossProduct(d, a, b);
  const weightOfD = getCrossProduct(a, b, c);
  const topLeft = unproject(a, weightOfA, weightOfC);
  return {
    width: getLength(topLeft, unproject(b, weightOfB, weightOfD)),
    height: getLength(topLeft, unproject(d, weightOfD, weightOfB)),
  };
}

type Vector = [x: number, y: number, z: number];

function getLength([x, y, z]: Vector, [endX, endY, endZ]: Vector): number {
  return Math.hypot(endX - x, endY - y, endZ - z);
}

/** Twice the area of the triangle, positive when it runs clockwise. */
function getCrossProduct(a: Point, b: Point, c: Point): number {
  return (b.x - a.x) * (c.y - b.y) - (b.y - a.y) * (c.x - b.x);
}
