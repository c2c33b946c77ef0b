import { range } from 'es-toolkit';
import {
  getLabelRectangle,
  isLabelInZoomRange,
  padRectangle,
  type MapLabel,
} from '@/domain/map/labels';
import type { Rect } from '@/domain/geometry';
import {
  getWorldSize,
  isOverlapping,
  MAX_ZOOM,
  MIN_ZOOM,
  toWorldPoint,
} from '@/domain/map/projection';

const CELL_SIZE = 128;

/** The clear space on each side of a label, in points. It sets the map's density. */
const PADDING = {
  country: { x: 2, y: 0 },
  city: { x: 4, y: 6 },
  town: { x: 10, y: 14 },
};

/**
 * Raises each label's `minZoom` to the first zoom where it is clear of those
 * already shown, taking `labels` in order of priority. Zooming in only moves
 * labels apart, so they stay clear. One that never fits gets MAX_ZOOM + 1.
 */
export function assignLabelZooms(labels: MapLabel[]): void {
  for (const zoom of range(MIN_ZOOM, MAX_ZOOM + 1)) {
    const grid = new CollisionGrid();
    const drawn = labels.filter(label => isLabelInZoomRange(label, zoom));
    for (const label of drawn.filter(({ minZoom }) => minZoom < zoom)) {
      grid.addRectangles(listPaddedRectangles(label, zoom));
    }
    for (const label of drawn.filter(({ minZoom }) => minZoom === zoom)) {
      const rectangles = listPaddedRectangles(label, zoom);
      if (grid.hasCollision(rectangles)) label.minZoom += 1;
      else grid.addRectangles(rectangles);
    }
  }
}

/** Returns the label in this copy of the world, and in the copy across the nearer edge. */
function listPaddedRectangles(label: MapLabel, zoom: number): Rect[] {
  const worldSize = getWorldSize(zoom);
  const point = toWorldPoint(label);
  const padding = PADDING[label.kind];
  return [point.x, point.x + (point.x < 0.5 ? 1 : -1)].map(worldX => {
    const anchor = { x: worldX * worldSize, y: point.y * worldSize };
    return padRectangle(getLabelRectangle({ ...label, ...anchor }), padding);
  });
}

class CollisionGrid {
  private readonly cells = new Map<string, Rect[]>();

  addRectangles(rectangles: Rect[]): void {
    for (const rectangle of rectangles) {
      for (const key of listCellKeys(rectangle)) {
        this.cells.set(key, [...(this.cells.get(key) ?? []), rectangle]);
      }
    }
  }

  hasCollision(rectangles: Rect[]): boolean {
    return rectangles.some(rectangle =>
      listCellKeys(rectangle).some(key =>
        this.cells.get(key)?.some(other => isOverlapping(rectangle, other)),
      ),
    );
  }
}

function listCellKeys({ x, y, width, height }: Rect): string[] {
  const listIndexes = (start: number, length: number): number[] =>
    range(
      Math.floor(start / CELL_SIZE),
      Math.floor((start + length) / CELL_SIZE) + 1,
    );
  return listIndexes(x, width).flatMap(column =>
    listIndexes(y, height).map(row => `${column}/${row}`),
  );
}
