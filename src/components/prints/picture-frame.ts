import { fitSize } from '@/domain/adjustment/adjustment-geometry';
import type { Point, Rect, Size } from '@/domain/geometry';
import type { Quad } from '@/domain/pixels';

/** Centers the largest rectangle with the proportions of `size` in `area`, `margin` from its edges. */
export function fitFrame(size: Size, area: Size, margin: number): Rect {
  const { width, height } = fitSize(size, {
    width: area.width - 2 * margin,
    height: area.height - 2 * margin,
  });
  const [x, y] = [(area.width - width) / 2, (area.height - height) / 2];
  return { x, y, width, height };
}

/** Converts fractions of the picture to a position in the view that `frame` is in. */
export function toViewPoint({ x, y }: Point, frame: Rect): Point {
  return { x: frame.x + x * frame.width, y: frame.y + y * frame.height };
}

/** The value of an SVG polygon's `points`. */
export function toPolygonPoints(quad: Quad, frame: Rect): string {
  return quad
    .map(corner => toViewPoint(corner, frame))
    .map(({ x, y }) => `${x},${y}`)
    .join(' ');
}
