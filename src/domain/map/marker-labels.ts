import type { Rect, Size } from '@/domain/geometry';
import { getNearestCopy } from './camera';
import { getLabelRectangle, MAX_TEXT_SHIFT, type PlacedLabel } from './labels';
import { getWorldSize, isOverlapping, type WorldPoint } from './projection';
import { getTileCorner, type Tile } from './tiles';

export interface Marker {
  /** The middle of the marker's bottom edge. */
  anchor: WorldPoint;
}

/** A tile is scaled down by up to half a zoom level, while a marker keeps its size. */
const MAX_MARKER_SCALE = Math.SQRT2;

/** Near its anchor a marker is only a tip, beside which a name can stand. */
const TIP_HEIGHT = 8;

/** The shifts to try, smallest first. */
const TEXT_SHIFTS = [0, 0.25, 0.5, 0.75, 1].map(
  ratio => ratio * MAX_TEXT_SHIFT,
);

/**
 * Lowers each name that a marker would cover, or omits it where that is not enough.
 * Each label is decided independently, so the tiles that share a label agree on it.
 */
export function listUncoveredLabels(
  { address, labels }: Pick<Tile, 'address' | 'labels'>,
  markers: Marker[],
  markerSize: Size,
): PlacedLabel[] {
  const corner = getTileCorner(address);
  const worldSize = getWorldSize(address.zoom);
  const width = markerSize.width * MAX_MARKER_SCALE;
  const height = markerSize.height * MAX_MARKER_SCALE;
  const markerRectangles = markers.map(({ anchor }): Rect => {
    const { x, y } = getNearestCopy(anchor, corner);
    return {
      x: (x - corner.x) * worldSize - width / 2,
      y: (y - corner.y) * worldSize - height,
      width,
      height: height - TIP_HEIGHT,
    };
  });

  function isUncovered(label: PlacedLabel): boolean {
    const rectangle = getLabelRectangle(label);
    return !markerRectangles.some(other => isOverlapping(rectangle, other));
  }

  return labels.flatMap(
    label =>
      TEXT_SHIFTS.map(textShiftY => ({ ...label, textShiftY })).find(
        isUncovered,
      ) ?? [],
  );
}
