import { round } from 'es-toolkit';
import type { Point } from './layout/geometry';
import type { TreeConnector } from './layout/route-connectors';

/** Returns SVG path data with rounded corners, for react-native-svg or pdfkit's `path`. */
export function getConnectorPath(
  { lines }: Pick<TreeConnector, 'lines'>,
  cornerRadius: number,
): string {
  return lines.map(line => getLinePath(line, cornerRadius)).join('');
}

function getLinePath(points: Point[], cornerRadius: number): string {
  return points
    .map((point, index) => {
      const previous = points[index - 1];
      const next = points[index + 1];
      if (!previous) return `M${formatPoint(point)}`;
      if (!next) return `L${formatPoint(point)}`;
      const start = moveToward(point, previous, cornerRadius);
      const end = moveToward(point, next, cornerRadius);
      return `L${formatPoint(start)}Q${formatPoint(point)} ${formatPoint(end)}`;
    })
    .join('');
}

/** Stops at the midpoint, so that two corners of a short segment do not overlap. */
function moveToward(from: Point, to: Point, maxDistance: number): Point {
  const length = Math.hypot(to.x - from.x, to.y - from.y);
  const fraction = Math.min(maxDistance / length, 0.5);
  return {
    x: from.x + (to.x - from.x) * fraction,
    y: from.y + (to.y - from.y) * fraction,
  };
}

function formatPoint({ x, y }: Point): string {
  return `${round(x, 1)} ${round(y, 1)}`;
}
