/** The share of a photo's time that it spends fading in over the one before. */
const FADE_SHARE = 0.4;

/** A photo is never larger than its frame, so no part of it is cut off. */
const MIN_SCALE = 0.93;

interface PhotoTurn {
  photoIndex: number;
  photoCount: number;
}

/** The photos of a slide share its time equally. `progress` runs from 0 to 1. */
export function getPhotoOpacity(
  progress: number,
  { photoIndex, photoCount }: PhotoTurn,
): number {
  'worklet';
  const position = progress * photoCount;
  const fadeIn =
    photoIndex === 0 ? 1 : (position - photoIndex) / FADE_SHARE + 0.5;
  const fadeOut =
    photoIndex === photoCount - 1
      ? 1
      : (photoIndex + 1 - position) / FADE_SHARE + 0.5;
  // Doubled, so that one of two overlapping photos is always opaque.
  return Math.max(0, Math.min(1, 2 * fadeIn, 2 * fadeOut));
}

/**
 * Alternates zooming in and out from one slide to the next. `offset` is the
 * horizontal pan as a share of the frame's width, within the room that the zoom leaves.
 */
export function getPanAndZoom(
  progress: number,
  momentIndex: number,
): { scale: number; offset: number } {
  'worklet';
  const zoom = momentIndex % 2 === 0 ? progress : 1 - progress;
  const scale = MIN_SCALE + (1 - MIN_SCALE) * zoom;
  const direction = momentIndex % 4 < 2 ? 1 : -1;
  return { scale, offset: (direction * (1 - scale)) / 6 };
}
