import { mapValues } from 'es-toolkit';
import type { Rect } from '@/domain/geometry';
import {
  createRamp,
  shiftKeyframes,
  type Keyframe,
} from '@/domain/present/plan/keyframes';
import {
  getPhotoRect,
  type PlannedPhoto,
} from '@/domain/present/plan/photo-plan';
import { CROSS_FADE_DURATION_MS } from '@/domain/present/plan/slide-plan';
import type { TimedSlide } from '@/domain/present/plan/slideshow-plan';
import { FRAME_SIZES } from '@/domain/video/video-format';
import type { VideoLayer } from '@/domain/video/video-plan';
import { CANVAS_SIZES } from '@/theme/video-theme';
import type { ImagePaths } from './image-paths';
import type { SlideLayout } from './slide-layout';

const FADE_IN = createRamp(0, CROSS_FADE_DURATION_MS, 0, 1);

/** Lists a slide's layers in drawing order. They stay under the next slide while it fades in. */
export function planLayers(
  slide: TimedSlide,
  slideIndex: number,
  { artwork: { shape }, pictureArea }: SlideLayout,
  paths: ImagePaths,
): VideoLayer[] {
  const frame = { x: 0, y: 0, ...FRAME_SIZES[shape] };
  const scale = frame.width / CANVAS_SIZES[shape].width;
  const area: Rect = mapValues(pictureArea, length => length * scale);
  const photos = slide.kind === 'moment' ? slide.photos : [];

  /** `range` and `opacity` are relative to the slide. */
  function createLayer(
    path: string,
    range: Pick<PlannedPhoto, 'startMs' | 'endMs'>,
    opacity: Keyframe[],
  ): VideoLayer {
    // The first frame is the video's thumbnail, so the first slide does not fade in.
    const fadesIn = range.startMs === 0 && slideIndex > 0;
    const overlapMs =
      range.endMs === slide.durationMs ? CROSS_FADE_DURATION_MS : 0;
    return {
      path,
      startMs: slide.startMs + range.startMs,
      endMs: slide.startMs + range.endMs + overlapMs,
      startRect: frame,
      endRect: frame,
      opacity: [
        ...(fadesIn ? FADE_IN : []),
        ...shiftKeyframes(opacity, -range.startMs),
      ],
    };
  }

  return [
    ...photos.map(photo =>
      createLayer(paths.getBackdropPath(photo.id), photo, photo.opacity),
    ),
    ...photos.map(photo => ({
      ...createLayer(paths.getPhotoPath(photo.id), photo, photo.opacity),
      startRect: getPhotoRect(photo, area, photo.startFraming),
      endRect: getPhotoRect(photo, area, photo.endFraming),
    })),
    createLayer(
      paths.getArtworkPath(slideIndex),
      { startMs: 0, endMs: slide.durationMs },
      [],
    ),
    ...photos
      .filter(photo => photo.caption !== null)
      .map(photo =>
        createLayer(
          paths.getCaptionPath(photo.id),
          photo,
          photo.captionOpacity,
        ),
      ),
  ];
}
