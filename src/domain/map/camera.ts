// The worklets run on the UI thread. Each is declared before the ones that call it.
import { maxBy, minBy } from 'es-toolkit';
import type { Point, Size } from '@/domain/geometry';
import {
  getWorldSize,
  MAX_ZOOM,
  MIN_ZOOM,
  TILE_SIZE,
  wrapOffset,
  type WorldPoint,
} from './projection';

/** The point in the middle of the viewport. `x` is unbounded, as the world repeats. */
export interface Camera extends WorldPoint {
  zoom: number;
}

/** Shows a town among its neighbors, at the detail that the data suits best. */
export const TOWN_ZOOM = 8;

const WORLD_CAMERA: Camera = { x: 0.5, y: 0.45, zoom: MIN_ZOOM };

/** Space for the markers and the controls around fitted points. */
const FIT_PADDING = { x: 44, y: 135 };

export function clampZoom(zoom: number): number {
  'worklet';
  return Math.max(MIN_ZOOM, Math.min(MAX_ZOOM, zoom));
}

/** Keeps the poles at or beyond the viewport's edges, where the world is tall enough. */
export function clampCamera(camera: Camera, viewport: Size): Camera {
  'worklet';
  const margin = Math.min(0.5, viewport.height / 2 / getWorldSize(camera.zoom));
  return { ...camera, y: Math.max(margin, Math.min(1 - margin, camera.y)) };
}

/** Returns the position of `point` in the viewport, in the copy of the world given by its `x`. */
export function toViewportPoint(
  point: WorldPoint,
  camera: Camera,
  viewport: Size,
): Point {
  'worklet';
  const worldSize = getWorldSize(camera.zoom);
  return {
    x: (point.x - camera.x) * worldSize + viewport.width / 2,
    y: (point.y - camera.y) * worldSize + viewport.height / 2,
  };
}

export function fromViewportPoint(
  point: Point,
  camera: Camera,
  viewport: Size,
): WorldPoint {
  'worklet';
  const worldSize = getWorldSize(camera.zoom);
  return {
    x: camera.x + (point.x - viewport.width / 2) / worldSize,
    y: camera.y + (point.y - viewport.height / 2) / worldSize,
  };
}

/** Moves `point` into the copy of the world that is nearest to `reference`. */
export function getNearestCopy(
  point: WorldPoint,
  reference: WorldPoint,
): WorldPoint {
  'worklet';
  return { x: reference.x + wrapOffset(point.x - reference.x), y: point.y };
}

/** Moves `point` by `offset`, which is in points at `zoom`. It stops at the poles. */
export function offsetWorldPoint(
  point: WorldPoint,
  offset: Point,
  zoom: number,
): WorldPoint {
  'worklet';
  const worldSize = getWorldSize(zoom);
  return {
    x: point.x + offset.x / worldSize,
    y: Math.max(0, Math.min(1, point.y + offset.y / worldSize)),
  };
}

/** Drags the map by `offset`, in points. */
export function panCamera(camera: Camera, offset: Point): Camera {
  'worklet';
  const worldSize = getWorldSize(camera.zoom);
  return {
    x: camera.x - offset.x / worldSize,
    y: camera.y - offset.y / worldSize,
    zoom: camera.zoom,
  };
}

/** Changes the zoom while the world point under the viewport point `focus` stays there. */
export function zoomCamera(
  camera: Camera,
  zoom: number,
  focus: Point,
  viewport: Size,
): Camera {
  'worklet';
  return panCamera(
    { ...fromViewportPoint(focus, camera, viewport), zoom: clampZoom(zoom) },
    { x: focus.x - viewport.width / 2, y: focus.y - viewport.height / 2 },
  );
}

/** The center moves in step with the visible span, so every point moves in a straight line. */
export function interpolateCamera(
  from: Camera,
  to: Camera,
  progress: number,
): Camera {
  'worklet';
  if (progress === 1) return to;
  const zoomChange = to.zoom - from.zoom;
  const weight =
    Math.abs(zoomChange) < 0.001
      ? progress
      : (1 - 2 ** (-zoomChange * progress)) / (1 - 2 ** -zoomChange);
  return {
    x: from.x + (to.x - from.x) * weight,
    y: from.y + (to.y - from.y) * weight,
    zoom: from.zoom + zoomChange * progress,
  };
}

/** Returns the closest whole zoom, up to `maxZoom`, that shows all of `points`. */
export function fitCamera(
  points: WorldPoint[],
  viewport: Size,
  maxZoom: number,
): Camera {
  const top = minBy(points, point => point.y);
  const bottom = maxBy(points, point => point.y);
  if (!top || !bottom) return WORLD_CAMERA;

  const { left, width } = findNarrowestSpan(points);
  const scale = Math.min(
    Math.max(viewport.width - 2 * FIT_PADDING.x, 1) / width,
    Math.max(viewport.height - 2 * FIT_PADDING.y, 1) / (bottom.y - top.y),
  );
  return {
    x: left + width / 2,
    y: (top.y + bottom.y) / 2,
    zoom: clampZoom(
      Math.min(maxZoom, Math.floor(Math.log2(scale / TILE_SIZE))),
    ),
  };
}

/** The span is what the widest gap between points leaves, and may cross the antimeridian. */
function findNarrowestSpan(points: WorldPoint[]): {
  left: number;
  width: number;
} {
  const positions = Float64Array.from(points, point => point.x).sort();
  let span = { left: 0, width: 1 };
  let right = (positions.at(-1) ?? 0) - 1;
  for (const left of positions) {
    const width = Math.max(0, right + 1 - left);
    if (width < span.width) span = { left, width };
    right = left;
  }
  return span;
}
