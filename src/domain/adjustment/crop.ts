// A crop is a Rect in fractions of its image, and always lies inside it.
import { clamp } from 'es-toolkit';
import type { Point, Rect, Size } from '../geometry';

export const CROP_CORNERS = [
  'topLeft',
  'topRight',
  'bottomRight',
  'bottomLeft',
] as const;
export type CropCorner = (typeof CROP_CORNERS)[number];
export type CropHandle = CropCorner | 'frame';

export const FULL_CROP: Rect = { x: 0, y: 0, width: 1, height: 1 };

/** About one face in a school photograph. */
const MIN_CROP_FRACTION = 0.05;
const INITIAL_SQUARE_FRACTION = 0.6;

/** Each corner's direction from the center of its crop. */
export const CORNER_DIRECTIONS: Record<CropCorner, Point> = {
  topLeft: { x: -1, y: -1 },
  topRight: { x: 1, y: -1 },
  bottomRight: { x: 1, y: 1 },
  bottomLeft: { x: -1, y: 1 },
};

export function getCropCorner(crop: Rect, corner: CropCorner): Point {
  const direction = CORNER_DIRECTIONS[corner];
  return {
    x: direction.x < 0 ? crop.x : crop.x + crop.width,
    y: direction.y < 0 ? crop.y : crop.y + crop.height,
  };
}

/** Moves the whole crop, or one corner while the opposite corner stays. */
export function dragCrop(crop: Rect, handle: CropHandle, offset: Point): Rect {
  if (handle === 'frame') return moveCrop(crop, offset);
  const direction = CORNER_DIRECTIONS[handle];
  const [x, width] = moveEdge(crop.x, crop.width, direction.x, offset.x);
  const [y, height] = moveEdge(crop.y, crop.height, direction.y, offset.y);
  return { x, y, width, height };
}

/** Like `dragCrop`, but a corner resizes around the center and keeps the shape. */
export function dragFixedShapeCrop(
  crop: Rect,
  handle: CropHandle,
  offset: Point,
): Rect {
  if (handle === 'frame') return moveCrop(crop, offset);
  const direction = CORNER_DIRECTIONS[handle];
  const growth =
    (direction.x * offset.x) / crop.width +
    (direction.y * offset.y) / crop.height;
  return scaleCrop(crop, 1 + growth);
}

/** Keeps the shape, and the center as far as the image's edges allow. */
export function scaleCrop(crop: Rect, factor: number): Rect {
  const allowedFactor = Math.min(
    Math.max(factor, MIN_CROP_FRACTION / Math.min(crop.width, crop.height)),
    1 / Math.max(crop.width, crop.height),
  );
  const width = crop.width * allowedFactor;
  const height = crop.height * allowedFactor;
  return moveCrop(
    { ...crop, width, height },
    { x: (crop.width - width) / 2, y: (crop.height - height) / 2 },
  );
}

/** Returns a crop that is square in pixels, above the center, where faces usually are. */
export function createSquareCrop(imageSize: Size): Rect {
  const edge =
    Math.min(imageSize.width, imageSize.height) * INITIAL_SQUARE_FRACTION;
  const width = edge / imageSize.width;
  const height = edge / imageSize.height;
  return { x: (1 - width) / 2, y: (1 - height) / 3, width, height };
}

function moveCrop(crop: Rect, offset: Point): Rect {
  return {
    ...crop,
    x: clamp(crop.x + offset.x, 0, 1 - crop.width),
    y: clamp(crop.y + offset.y, 0, 1 - crop.height),
  };
}

/** Moves the start of an interval for a negative `direction`, and otherwise its end. */
function moveEdge(
  start: number,
  length: number,
  direction: number,
  offset: number,
): [start: number, length: number] {
  if (direction > 0) {
    return [start, clamp(length + offset, MIN_CROP_FRACTION, 1 - start)];
  }
  const end = start + length;
  const newLength = clamp(length - offset, MIN_CROP_FRACTION, end);
  return [end - newLength, newLength];
}
