import {
  planSlideshow,
  type SlideshowPlan,
} from '@/domain/present/plan/slideshow-plan';
import {
  FRAME_SIZES,
  VIDEO_ENCODING,
  type MediaCounts,
  type VideoShape,
} from '@/domain/video/video-format';
import type {
  AudioClip,
  VideoLayer,
  VideoPlan,
} from '@/domain/video/video-plan';
import type { AssetReader, FileSystem } from '@/services/file-system';
import { throwIfCancelled, type TaskOptions } from '../cancellation';
import { getRecordingPath } from '../narrations/recording-files';
import { loadTextMeasurer } from '../share-card/measure-card-text';
import type { ImagePaths } from './image-paths';
import { layoutSlide } from './layout-slide';
import { planLayers } from './plan-layers';
import { prepareMedia, type MediaServices } from './prepare-media';
import type { Artwork, LayoutContext } from './slide-layout';
import type { VideoSource } from './video-source';

/** Writes `artwork` as a PNG of its shape's frame size. */
export type WriteArtwork = (artwork: Artwork, path: string) => Promise<void>;

export type PreparationServices = MediaServices & {
  assetReader: AssetReader;
  writeArtwork: WriteArtwork;
};

/** Writes every image, and returns the plan that refers to them. */
export async function prepareVideo(
  services: PreparationServices,
  {
    source,
    shape,
    paths,
  }: { source: VideoSource; shape: VideoShape; paths: ImagePaths },
  phases: Record<'media' | 'artwork', TaskOptions>,
): Promise<{ plan: VideoPlan; damagedCounts: MediaCounts }> {
  const { slideshow, damagedCounts } = await prepareMedia(
    services,
    source,
    paths,
    phases.media,
  );
  const slideshowPlan = planSlideshow(slideshow);
  const measureText = await loadTextMeasurer(services.assetReader);
  const context = { shape, coverStyle: source.coverStyle, measureText };
  const plan = {
    ...FRAME_SIZES[shape],
    ...VIDEO_ENCODING,
    durationMs: slideshowPlan.durationMs,
    layers: await drawSlides(
      services.writeArtwork,
      slideshowPlan,
      { ...context, paths },
      phases.artwork,
    ),
    audioTracks: planAudioTracks(
      services.fileSystem,
      slideshowPlan,
      source.musicPath,
    ),
  };
  return { plan, damagedCounts };
}

async function drawSlides(
  writeArtwork: WriteArtwork,
  { slides }: SlideshowPlan,
  { paths, ...context }: LayoutContext & { paths: ImagePaths },
  { signal, onProgress }: TaskOptions,
): Promise<VideoLayer[]> {
  const layers = [];
  for (const [slideIndex, slide] of slides.entries()) {
    const layout = layoutSlide(slide, context);
    throwIfCancelled(signal);
    await writeArtwork(layout.artwork, paths.getArtworkPath(slideIndex));
    for (const [photoId, caption] of layout.captionsByPhotoId) {
      throwIfCancelled(signal);
      await writeArtwork(caption, paths.getCaptionPath(photoId));
    }
    layers.push(...planLayers(slide, slideIndex, layout, paths));
    onProgress((slideIndex + 1) / slides.length);
  }
  return layers;
}

function planAudioTracks(
  fileSystem: FileSystem,
  { musicClips, recordings }: SlideshowPlan,
  musicPath: string | null,
): AudioClip[][] {
  const music =
    musicPath === null
      ? []
      : musicClips.map(clip => ({ ...clip, path: musicPath }));
  const voice = recordings.map(({ id, startMs, durationMs }) => ({
    path: getRecordingPath(fileSystem, id),
    startMs,
    durationMs,
    gain: [],
  }));
  return [music, voice].filter(clips => clips.length > 0);
}
