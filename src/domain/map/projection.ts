import type { Point, Rect } from '../geometry';
import type { Coordinates } from '../place';

/** The edge of a tile in points. At zoom z the world is 2^z tiles wide. */
export const TILE_SIZE = 256;
export const MIN_ZOOM = 1;
export const MAX_ZOOM = 11;

/** Web Mercator reaches infinity at the poles, so the world's square ends here. */
const MAX_LATITUDE = 85.0511;

/** A Web Mercator position: 0 to 1 eastwards from 180° W, and 0 to 1 southwards. */
export type WorldPoint = Point;

export function getWorldSize(zoom: number): number {
  'worklet';
  return TILE_SIZE * 2 ** zoom;
}

/** Returns the shortest equivalent of a horizontal world offset, from -0.5 to 0.5. */
export function wrapOffset(offset: number): number {
  'worklet';
  return offset - Math.round(offset);
}

/** Wraps a column of a grid that circles the world into 0 to `columnCount` - 1. */
export function wrapColumn(column: number, columnCount: number): number {
  return ((column % columnCount) + columnCount) % columnCount;
}

export function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

export function toWorldPoint({ lat, lng }: Coordinates): WorldPoint {
  const latitude = Math.max(-MAX_LATITUDE, Math.min(MAX_LATITUDE, lat));
  return {
    x: lng / 360 + 0.5,
    y: 0.5 - Math.asinh(Math.tan(toRadians(latitude))) / (2 * Math.PI),
  };
}

/** `point.x` may lie in any copy of the world. */
export function toCoordinates(point: WorldPoint): Coordinates {
  const radians = Math.atan(Math.sinh((0.5 - point.y) * 2 * Math.PI));
  return {
    lat: (radians * 180) / Math.PI,
    lng: wrapOffset(point.x - 0.5) * 360,
  };
}

export function isOverlapping(first: Rect, second: Rect): boolean {
  return (
    first.x < second.x + second.width &&
    second.x < first.x + first.width &&
    first.y < second.y + second.height &&
    second.y < first.y + first.height
  );
}
