import { uniqBy } from 'es-toolkit';
import { toViewportPoint, type Camera } from './camera';
import { getLabelRectangle } from './labels';
import { isOverlapping, type Rectangle, type Size } from './projection';
import { getTileCorner, type PlacedLabel, type Tile } from './tiles';

const EDGE_MARGIN = 4;

/** Lists the labels of a still map that are neither cut by its edge nor under `obstacle`. */
export function listWholeLabels(
  tiles: Tile[],
  camera: Camera,
  viewport: Size,
  obstacle: Rectangle,
): PlacedLabel[] {
  const labels = tiles.flatMap(tile => {
    const corner = toViewportPoint(
      getTileCorner(tile.address),
      camera,
      viewport,
    );
    return tile.labels.map(label => ({
      ...label,
      x: corner.x + label.x,
      y: corner.y + label.y,
    }));
  });
  return uniqBy(labels, label => label.name).filter(label => {
    const rectangle = getLabelRectangle(label, label);
    return (
      rectangle.x >= EDGE_MARGIN &&
      rectangle.y >= EDGE_MARGIN &&
      rectangle.x + rectangle.width <= viewport.width &&
      rectangle.y + rectangle.height <= viewport.height - EDGE_MARGIN &&
      !isOverlapping(rectangle, obstacle)
    );
  });
}
