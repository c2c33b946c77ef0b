import { round } from 'es-toolkit';
import type { Point } from '@/domain/geometry';
import type { TreeConnector } from './layout/route-connectors';

/** SVG path data, for react-native-svg or pdfkit's `path`. */
interface ConnectorPaths {
  solidPath: string;
  /** Adoptions and former partnerships. */
  dashedPath: string;
}

/** The gap between the two lines of a marriage, as a fraction of the corner radius. */
const DOUBLE_LINE_GAP = 0.42;

/** Rounds the corners, and doubles the line of a married couple. */
export function getConnectorPaths(
  connectors: TreeConnector[],
  cornerRadius: number,
): ConnectorPaths {
  const paths = { solidPath: '', dashedPath: '' };
  for (const { lines, qualifiers } of connectors) {
    for (const [index, line] of lines.entries()) {
      const qualifier = qualifiers[index];
      const isDashed = qualifier === 'adoptive' || qualifier === 'former';
      paths[isDashed ? 'dashedPath' : 'solidPath'] += getLinePath(
        line,
        cornerRadius,
      );
      if (qualifier !== 'married') continue;
      const upperLine = line
        .slice(-2)
        .map(({ x, y }) => ({ x, y: y - cornerRadius * DOUBLE_LINE_GAP }));
      paths.solidPath += getLinePath(upperLine, cornerRadius);
    }
  }
  return paths;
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
