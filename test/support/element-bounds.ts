import type { Point, Rect } from '@/domain/geometry';

type RotatedRect = Rect & { rotation?: number };

const TOLERANCE = 0.01;

/** Lists the corners in order, turned by the rotation of a text element. */
function listCorners({ x, y, width, height, rotation = 0 }: RotatedRect) {
  const cos = Math.cos((rotation * Math.PI) / 180);
  const sin = Math.sin((rotation * Math.PI) / 180);
  return [
    [-1, -1],
    [1, -1],
    [1, 1],
    [-1, 1],
  ].map(([signX, signY]) => ({
    x: x + (width + signX * width * cos - signY * height * sin) / 2,
    y: y + (height + signX * width * sin + signY * height * cos) / 2,
  }));
}

export function isInside(element: RotatedRect, area: Rect) {
  return listCorners(element).every(
    ({ x, y }) =>
      x > area.x - TOLERANCE &&
      y > area.y - TOLERANCE &&
      x < area.x + area.width + TOLERANCE &&
      y < area.y + area.height + TOLERANCE,
  );
}

/** Tests whether one edge of `polygon` has all of `points` on its outer side. */
function isSeparated(polygon: Point[], points: Point[]) {
  return polygon.some((start, index) => {
    const end = polygon[(index + 1) % polygon.length];
    const length = Math.hypot(end.x - start.x, end.y - start.y);
    return points.every(
      ({ x, y }) =>
        (end.y - start.y) * (x - start.x) - (end.x - start.x) * (y - start.y) >=
        -TOLERANCE * length,
    );
  });
}

export function listOverlappingPairs<Element extends RotatedRect>(
  elements: Element[],
) {
  const corners = elements.map(listCorners);
  return elements.flatMap((first, firstIndex) =>
    elements
      .filter(
        (_, index) =>
          index > firstIndex &&
          !isSeparated(corners[firstIndex], corners[index]) &&
          !isSeparated(corners[index], corners[firstIndex]),
      )
      .map(second => [first, second]),
  );
}
