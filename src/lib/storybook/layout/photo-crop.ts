import type { Rect, Size } from '@/domain/geometry';
import type { BookPhoto, PhotoElement } from './page';

export const POINTS_PER_INCH = 72;
/** No photo is enlarged below this resolution. */
export const MIN_PHOTO_PPI = 150;
/** Below this resolution a print looks soft, so a cover or an opener keeps above it. */
export const SHARP_PHOTO_PPI = 180;
/** The fraction of the excess height that is cut from the top, where heads usually are. */
const TOP_CROP_FRACTION = 0.25;

/** Fills `frame` with `photo`, and crops the excess. */
export function cropPhoto(photo: BookPhoto, frame: Rect): PhotoElement {
  const scale = Math.max(
    frame.width / photo.width,
    frame.height / photo.height,
  );
  const width = frame.width / (photo.width * scale);
  const height = frame.height / (photo.height * scale);
  const x = (1 - width) / 2;
  const y = (1 - height) * TOP_CROP_FRACTION;
  return { ...frame, kind: 'photo', photo, crop: { x, y, width, height } };
}

/** Returns the size in points at which `photo` has the resolution `ppi`. */
export function getMaxPhotoSize(photo: Size, ppi = MIN_PHOTO_PPI): Size {
  const scale = POINTS_PER_INCH / ppi;
  return { width: photo.width * scale, height: photo.height * scale };
}

/** Returns where the whole photo lies, including the parts that `crop` hides. */
export function getUncroppedRect({ crop, ...frame }: PhotoElement): Rect {
  const width = frame.width / (crop?.width ?? 1);
  const height = frame.height / (crop?.height ?? 1);
  return {
    x: frame.x - width * (crop?.x ?? 0),
    y: frame.y - height * (crop?.y ?? 0),
    width,
    height,
  };
}

export function getPhotoPpi(element: PhotoElement): number {
  return (
    (element.photo.width / getUncroppedRect(element).width) * POINTS_PER_INCH
  );
}
