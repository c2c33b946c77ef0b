import { clamp, round } from 'es-toolkit';
import type { PhotoAdjustment } from '../photo-image';
import { FULL_CROP } from './crop';

export const MAX_STRAIGHTEN_DEGREES = 20;
export const STRAIGHTEN_STEP_DEGREES = 0.5;

/** Far below one pixel, and above the rounding error of a few turns and drags. */
const CROP_TOLERANCE = 1e-6;

export const NO_ADJUSTMENT: PhotoAdjustment = {
  quarterTurns: 0,
  straightenDegrees: 0,
  crop: FULL_CROP,
  isRevived: false,
};

/** Turns a quarter clockwise. The crop turns along, so it keeps its part of the photo. */
export function turnAdjustment(adjustment: PhotoAdjustment): PhotoAdjustment {
  const { x, y, width, height } = adjustment.crop;
  return {
    ...adjustment,
    quarterTurns: (adjustment.quarterTurns + 1) % 4,
    crop: { x: 1 - y - height, y: x, width: height, height: width },
  };
}

export function straightenAdjustment(
  adjustment: PhotoAdjustment,
  degrees: number,
): PhotoAdjustment {
  const limit = MAX_STRAIGHTEN_DEGREES;
  return {
    ...adjustment,
    straightenDegrees: round(clamp(degrees, -limit, limit), 1),
  };
}

export function isSameAdjustment(
  first: PhotoAdjustment,
  second: PhotoAdjustment,
): boolean {
  return (
    first.quarterTurns === second.quarterTurns &&
    first.straightenDegrees === second.straightenDegrees &&
    first.isRevived === second.isRevived &&
    (['x', 'y', 'width', 'height'] as const).every(
      key => Math.abs(first.crop[key] - second.crop[key]) < CROP_TOLERANCE,
    )
  );
}
