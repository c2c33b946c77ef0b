import { orderBy } from 'es-toolkit';
import { getNearestCopy, toViewportPoint, type Camera } from './camera';
import type { Town } from './data-format';
import {
  getLabelRectangle,
  getTownKind,
  padRectangle,
  type PlacedLabel,
} from './labels';
import type { Rect, Size } from '@/domain/geometry';
import { isOverlapping, toWorldPoint } from './projection';

const MAX_LABEL_COUNT = 4;
const LABEL_PADDING = { x: 20, y: 18 };
const EDGE_PADDING = { x: 4, y: 5 };

/**
 * Labels the largest `towns` that fit whole in a small map that does not move,
 * clear of `obstacle` and of each other. A name may go on either side of its dot.
 */
export function layOutStillLabels(
  towns: Town[],
  camera: Camera,
  viewport: Size,
  obstacle: Rect,
  textScale = 1,
): PlacedLabel[] {
  const labels: PlacedLabel[] = [];
  const occupied = [obstacle];

  function isFitting(label: PlacedLabel): boolean {
    const rectangle = getLabelRectangle(label);
    const { x, y, width, height } = padRectangle(rectangle, EDGE_PADDING);
    const isInside =
      x >= 0 &&
      y >= 0 &&
      x + width <= viewport.width &&
      y + height <= viewport.height;
    return isInside && !occupied.some(other => isOverlapping(rectangle, other));
  }

  const prominentTowns = towns.filter(town => town.minZoom <= camera.zoom + 1);
  for (const town of orderBy(prominentTowns, ['population'], ['desc'])) {
    const anchor = toViewportPoint(
      getNearestCopy(toWorldPoint(town), camera),
      camera,
      viewport,
    );
    const label = [false, true]
      .map(isFlipped => ({
        name: town.name,
        kind: getTownKind(town.population),
        ...anchor,
        isFlipped,
        textScale,
      }))
      .find(isFitting);
    if (!label) continue;
    labels.push(label);
    occupied.push(padRectangle(getLabelRectangle(label), LABEL_PADDING));
    if (labels.length === MAX_LABEL_COUNT) break;
  }
  return labels;
}
