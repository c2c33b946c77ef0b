// The original is turned, then rotated and enlarged until it covers a frame of the
// turned size, so no corner is empty. The crop is in fractions of that frame.
import type { Point, Size } from '../geometry';
import { toRadians } from '../map/projection';
import type { PhotoAdjustment } from '../photo-image';
import type { Quad } from '../pixels';
import { getCropCorner, type CropCorner } from './crop';

export function getTurnedSize(
  { width, height }: Size,
  quarterTurns: number,
): Size {
  return quarterTurns % 2 === 0
    ? { width, height }
    : { width: height, height: width };
}

/** Returns the least enlargement at which an image rotated by `degrees` covers its own frame. */
export function getStraightenScale(
  { width, height }: Size,
  degrees: number,
): number {
  const radians = Math.abs(toRadians(degrees));
  const aspectRatio = Math.max(width / height, height / width);
  return Math.cos(radians) + aspectRatio * Math.sin(radians);
}

/** Returns the size in the original's pixels, so that nothing is enlarged. */
export function getAdjustedSize(
  originalSize: Size,
  { quarterTurns, straightenDegrees, crop }: PhotoAdjustment,
): Size {
  const { width, height } = getTurnedSize(originalSize, quarterTurns);
  const scale = getStraightenScale(originalSize, straightenDegrees);
  return {
    width: Math.max(1, Math.round((width * crop.width) / scale)),
    height: Math.max(1, Math.round((height * crop.height) / scale)),
  };
}

/** Returns the part of the original that the adjusted image shows. */
export function getAdjustedQuad(
  originalSize: Size,
  { quarterTurns, straightenDegrees, crop }: PhotoAdjustment,
): Quad {
  const frameSize = getTurnedSize(originalSize, quarterTurns);
  const scale = getStraightenScale(originalSize, straightenDegrees);
  const radians = toRadians(quarterTurns * 90 + straightenDegrees);
  const cosine = Math.cos(radians) / scale;
  const sine = Math.sin(radians) / scale;

  function locateCorner(corner: CropCorner): Point {
    const point = getCropCorner(crop, corner);
    const x = (point.x - 0.5) * frameSize.width;
    const y = (point.y - 0.5) * frameSize.height;
    return {
      x: 0.5 + (x * cosine + y * sine) / originalSize.width,
      y: 0.5 + (y * cosine - x * sine) / originalSize.height,
    };
  }

  return [
    locateCorner('topLeft'),
    locateCorner('topRight'),
    locateCorner('bottomRight'),
    locateCorner('bottomLeft'),
  ];
}

/** Returns the largest size of the same shape inside `bounds`. */
export function fitSize(size: Size, bounds: Size): Size {
  const scale = Math.min(
    bounds.width / size.width,
    bounds.height / size.height,
  );
  return { width: size.width * scale, height: size.height * scale };
}
