import type { Rect, Size } from '../../geometry';
import { createRamp, interpolateKeyframes, type Keyframe } from './keyframes';
import type { SlidePhoto } from './slide-content';

/** A photo fades in for this long, and only then the previous one fades out, so one is always opaque. */
const PHOTO_FADE_DURATION_MS = 500;

/** A photo is never larger than its area, so no part of it is cut off. */
const MIN_SCALE = 0.93;

interface Framing {
  /** Relative to the largest size that fits the picture area. */
  scale: number;
  /** The horizontal pan, as a fraction of the picture area's width. */
  offset: number;
}

/** Times are relative to the start of the slide. */
export interface PlannedPhoto extends Size {
  id: string;
  blurhash: string;
  caption: string | null;
  /** The range in which it is visible, fades included. */
  startMs: number;
  endMs: number;
  opacity: Keyframe[];
  /** Two captions are never visible together. */
  captionOpacity: Keyframe[];
  startFraming: Framing;
  endFraming: Framing;
}

interface PhotoSequence {
  momentIndex: number;
  durationMs: number;
  showsCaptions: boolean;
}

/** The photos share `durationMs` equally. */
export function planPhotos(
  photos: SlidePhoto[],
  { momentIndex, durationMs, showsCaptions }: PhotoSequence,
): PlannedPhoto[] {
  const fadeMs = PHOTO_FADE_DURATION_MS;
  const getChangeMs = (photoIndex: number): number =>
    Math.round((durationMs * photoIndex) / photos.length);

  return photos.map(({ id, width, height, blurhash, caption }, photoIndex) => {
    const isFirst = photoIndex === 0;
    const isLast = photoIndex === photos.length - 1;
    const entryMs = getChangeMs(photoIndex);
    const exitMs = getChangeMs(photoIndex + 1);
    const createFades = (fadeInMs: number, fadeOutMs: number): Keyframe[] => [
      ...(isFirst ? [] : createRamp(fadeInMs, fadeMs, 0, 1)),
      ...(isLast ? [] : createRamp(fadeOutMs, fadeMs, 1, 0)),
    ];
    return {
      id,
      width,
      height,
      blurhash,
      caption: showsCaptions && caption !== '' ? caption : null,
      startMs: isFirst ? 0 : entryMs - fadeMs,
      endMs: isLast ? durationMs : exitMs + fadeMs,
      opacity: createFades(entryMs - fadeMs, exitMs),
      captionOpacity: createFades(entryMs, exitMs - fadeMs),
      ...planMotion(momentIndex + photoIndex),
    };
  });
}

export function getFraming(photo: PlannedPhoto, timeMs: number): Framing {
  'worklet';
  const interpolate = (key: keyof Framing): number =>
    interpolateKeyframes(
      [
        { timeMs: photo.startMs, value: photo.startFraming[key] },
        { timeMs: photo.endMs, value: photo.endFraming[key] },
      ],
      timeMs,
    );
  return { scale: interpolate('scale'), offset: interpolate('offset') };
}

/** Fits the tallest of `photos` at `areaWidth`, so the text does not move between them. */
export function getPictureHeight(photos: Size[], areaWidth: number): number {
  return Math.max(
    ...photos.map(({ width, height }) => (areaWidth * height) / width),
  );
}

/** Returns where the whole photo is drawn inside `area`. */
export function getPhotoRect(photo: Size, area: Rect, framing: Framing): Rect {
  const scale =
    framing.scale *
    Math.min(area.width / photo.width, area.height / photo.height);
  const width = photo.width * scale;
  const height = photo.height * scale;
  return {
    x: area.x + (area.width - width) / 2 + framing.offset * area.width,
    y: area.y + (area.height - height) / 2,
    width,
    height,
  };
}

/** Alternates zooming in and out, and pans within the margin that the zoom leaves. */
function planMotion(
  sequenceIndex: number,
): Pick<PlannedPhoto, 'startFraming' | 'endFraming'> {
  const direction = sequenceIndex % 4 < 2 ? 1 : -1;
  const zoomedIn = { scale: 1, offset: 0 };
  const zoomedOut = {
    scale: MIN_SCALE,
    offset: (direction * (1 - MIN_SCALE)) / 6,
  };
  return sequenceIndex % 2 === 0
    ? { startFraming: zoomedOut, endFraming: zoomedIn }
    : { startFraming: zoomedIn, endFraming: zoomedOut };
}
