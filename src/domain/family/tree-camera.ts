import { minBy } from 'es-toolkit';
import type { Point, Size } from '../geometry';

export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** The tree point at the middle of the viewport, and the zoom. */
export type Camera = Point & { scale: number };

export type Edge = keyof Box;

/** Below this, a node's caption is under the app's minimum font size. */
const MIN_READABLE_SCALE = 1;
const MAX_FIT_SCALE = 1.3;
/** Bounds the number of nodes that the viewport can hold. */
export const MIN_SCALE = 0.3;
export const MAX_SCALE = 2.5;
const PADDING = 12;
const TOP_ARROW_HEIGHT = 32;

/** What the camera needs to know of a tree, all in one coordinate system. */
export interface TreeOutline {
  bounds: Box;
  /** The center of the focus's avatar. */
  focusPoint: Point;
  rowTops: number[];
}

/**
 * Fits the whole tree when its text stays readable. Otherwise frames the focus,
 * with a whole row at the top of the viewport.
 */
export function getOpeningCamera(
  { bounds, focusPoint, rowTops }: TreeOutline,
  viewport: Size,
  fontScale: number,
): Camera {
  const fitScale = getFitScale(bounds, viewport);
  const isReadable = fitScale >= MIN_READABLE_SCALE * fontScale;
  const scale = isReadable ? fitScale : fontScale;
  const centerOffset = (viewport.height / 2 - TOP_ARROW_HEIGHT) / scale;
  const y = minBy(
    rowTops.map(top => top + centerOffset),
    candidate => Math.abs(candidate - focusPoint.y),
  );
  return frameBounds(
    { x: focusPoint.x, y: y ?? focusPoint.y, scale },
    bounds,
    viewport,
  );
}

/** Shows as much of the tree around `center` as MIN_SCALE allows. */
export function getOverviewCamera(
  bounds: Box,
  center: Point,
  viewport: Size,
): Camera {
  const scale = Math.max(getFitScale(bounds, viewport), MIN_SCALE);
  return frameBounds({ ...center, scale }, bounds, viewport);
}

export function isScaleReadable(scale: number): boolean {
  'worklet';
  return scale >= MIN_READABLE_SCALE;
}

/** Returns the part of the tree within `margin` screen points of the viewport. */
export function getVisibleBox(
  camera: Camera,
  viewport: Size,
  margin: number,
): Box {
  'worklet';
  const halfWidth = (viewport.width / 2 + margin) / camera.scale;
  const halfHeight = (viewport.height / 2 + margin) / camera.scale;
  return {
    left: camera.x - halfWidth,
    right: camera.x + halfWidth,
    top: camera.y - halfHeight,
    bottom: camera.y + halfHeight,
  };
}

/** Lists the edges at which `inner` extends beyond `outer`. */
export function listOverflowEdges(inner: Box, outer: Box): Edge[] {
  'worklet';
  const edges: Edge[] = [];
  if (inner.left < outer.left) edges.push('left');
  if (inner.top < outer.top) edges.push('top');
  if (inner.right > outer.right) edges.push('right');
  if (inner.bottom > outer.bottom) edges.push('bottom');
  return edges;
}

/** Returns null when the boxes do not touch. */
export function intersectBoxes(first: Box, second: Box): Box | null {
  const left = Math.max(first.left, second.left);
  const top = Math.max(first.top, second.top);
  const right = Math.min(first.right, second.right);
  const bottom = Math.min(first.bottom, second.bottom);
  return left <= right && top <= bottom ? { left, top, right, bottom } : null;
}

function getFitScale(bounds: Box, viewport: Size): number {
  return Math.min(
    (viewport.width - 2 * PADDING) / (bounds.right - bounds.left),
    (viewport.height - 2 * PADDING) / (bounds.bottom - bounds.top),
    MAX_FIT_SCALE,
  );
}

/** Moves `camera` just enough to leave no empty space beyond the tree's edges. */
function frameBounds(camera: Camera, bounds: Box, viewport: Size): Camera {
  const frameAxis = (
    value: number,
    min: number,
    max: number,
    length: number,
  ): number => {
    const halfLength = (length / 2 - PADDING) / camera.scale;
    if (max - min <= 2 * halfLength) return (min + max) / 2;
    return Math.min(Math.max(value, min + halfLength), max - halfLength);
  };
  return {
    x: frameAxis(camera.x, bounds.left, bounds.right, viewport.width),
    y: frameAxis(camera.y, bounds.top, bounds.bottom, viewport.height),
    scale: camera.scale,
  };
}
