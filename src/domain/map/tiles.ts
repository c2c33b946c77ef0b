import { range } from 'es-toolkit';
import { fromViewportPoint, type Camera } from './camera';
import type { TileAddress, TileShapes } from './data-format';
import type { PlacedLabel } from './labels';
import type { Point, Size } from '@/domain/geometry';
import { wrapColumn, type WorldPoint } from './projection';

/** The columns are unbounded, as the world repeats. */
export interface TileRange {
  zoom: number;
  firstColumn: number;
  lastColumn: number;
  firstRow: number;
  lastRow: number;
}

export interface Tile {
  address: TileAddress;
  shapes: TileShapes;
  /** Points for each unit of the shapes' paths. */
  pathScale: number;
  /** Where the paths' origin lies, in points from the tile's corner. */
  pathOrigin: Point;
  /** Every label that overlaps the tile, anchored from the tile's corner. */
  labels: PlacedLabel[];
}

/** Returns the tiles that cover the viewport and `margin` points around it. */
export function getTileRange(
  camera: Camera,
  viewport: Size,
  margin: number,
): TileRange {
  'worklet';
  const zoom = Math.round(camera.zoom);
  const start = fromViewportPoint({ x: -margin, y: -margin }, camera, viewport);
  const end = fromViewportPoint(
    { x: viewport.width + margin, y: viewport.height + margin },
    camera,
    viewport,
  );
  return {
    zoom,
    firstColumn: Math.floor(start.x * 2 ** zoom),
    lastColumn: Math.floor(end.x * 2 ** zoom),
    firstRow: Math.max(0, Math.floor(start.y * 2 ** zoom)),
    lastRow: Math.floor(end.y * 2 ** zoom),
  };
}

export function listTileAddresses(tileRange: TileRange): TileAddress[] {
  const { zoom, firstColumn, lastColumn, firstRow, lastRow } = tileRange;
  return range(firstRow, lastRow + 1).flatMap(row =>
    range(firstColumn, lastColumn + 1).map(column => ({ zoom, column, row })),
  );
}

export function getTileCorner({ zoom, column, row }: TileAddress): WorldPoint {
  'worklet';
  return { x: column / 2 ** zoom, y: row / 2 ** zoom };
}

/** Tests `point` in whichever copy of the world `tileRange` covers. */
export function isInTileRange(
  point: WorldPoint,
  tileRange: TileRange,
): boolean {
  const tileCount = 2 ** tileRange.zoom;
  const row = Math.floor(point.y * tileCount);
  const columnOffset = wrapColumn(
    Math.floor(point.x * tileCount) - tileRange.firstColumn,
    tileCount,
  );
  return (
    row >= tileRange.firstRow &&
    row <= tileRange.lastRow &&
    columnOffset <= tileRange.lastColumn - tileRange.firstColumn
  );
}
