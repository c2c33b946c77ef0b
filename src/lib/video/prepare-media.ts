import { getErrorCode, UserFacingError } from '@/domain/errors';
import type { PlannedPhoto } from '@/domain/present/plan/photo-plan';
import {
  planSlideshow,
  type Slideshow,
} from '@/domain/present/plan/slideshow-plan';
import { FRAME_SIZES, type MediaCounts } from '@/domain/video/video-format';
import type { AppServices } from '../app-services';
import { throwIfCancelled, type TaskOptions } from '../cancellation';
import { getRecordingPath } from '../narrations/recording-files';
import { getPhotoPath } from '../photos/photo-files';
import { createBackdropImage } from './backdrop-image';
import type { ImagePaths } from './image-paths';
import type { VideoSource } from './video-source';

const PHOTO_QUALITY = 0.92;
/** A shorter file would unroll into thousands of clips. */
const MIN_MUSIC_DURATION_MS = 400;

export type MediaServices = Pick<
  AppServices,
  'audioProcessor' | 'fileSystem' | 'imageProcessor'
>;

/**
 * Writes each photo at the frame's size with its backdrop, and measures the music. Returns the
 * slideshow without the photos and recordings that cannot be decoded.
 */
export async function prepareMedia(
  services: MediaServices,
  { slideshow, musicPath }: VideoSource,
  paths: ImagePaths,
  { signal, onProgress }: TaskOptions,
): Promise<{ slideshow: Slideshow; damagedCounts: MediaCounts }> {
  const musicDurationMs =
    musicPath === null ? null : await measureMusic(services, musicPath);
  const { slides, recordings } = planSlideshow(slideshow);
  const photos = slides.flatMap(slide =>
    slide.kind === 'moment' ? slide.photos : [],
  );
  const damagedPhotoIds = new Set<string>();
  for (const [index, photo] of photos.entries()) {
    throwIfCancelled(signal);
    const isWritten = await isDecodable(writePhoto(services, photo, paths));
    if (!isWritten) damagedPhotoIds.add(photo.id);
    onProgress((index + 1) / photos.length);
  }
  const damagedRecordingIds = new Set<string>();
  for (const { id } of recordings) {
    throwIfCancelled(signal);
    const path = getRecordingPath(services.fileSystem, id);
    const measuring = services.audioProcessor.getDurationMs(path);
    if (!(await isDecodable(measuring))) damagedRecordingIds.add(id);
  }
  onProgress(1);

  const contents = slideshow.contents.map(content => ({
    ...content,
    photos: content.photos.filter(({ id }) => !damagedPhotoIds.has(id)),
    recordings: content.recordings.filter(
      ({ id }) => !damagedRecordingIds.has(id),
    ),
  }));
  return {
    slideshow: { ...slideshow, contents, musicDurationMs },
    damagedCounts: {
      photoCount: damagedPhotoIds.size,
      recordingCount: damagedRecordingIds.size,
    },
  };
}

async function writePhoto(
  { fileSystem, imageProcessor }: MediaServices,
  { id, blurhash }: PlannedPhoto,
  paths: ImagePaths,
): Promise<void> {
  await imageProcessor.resizeImage({
    sourcePath: getPhotoPath(fileSystem, id, 'full'),
    outputPath: paths.getPhotoPath(id),
    maxEdge: FRAME_SIZES.landscape.width,
    quality: PHOTO_QUALITY,
  });
  await fileSystem.writeBytes(
    paths.getBackdropPath(id),
    createBackdropImage(blurhash),
  );
}

async function isDecodable(decoding: Promise<unknown>): Promise<boolean> {
  try {
    await decoding;
    return true;
  } catch (error) {
    if (getErrorCode(error) === 'EDECODE') return false;
    throw error;
  }
}

async function measureMusic(
  { audioProcessor }: MediaServices,
  path: string,
): Promise<number> {
  const createError = (reason: string): UserFacingError =>
    new UserFacingError(
      `music ${path} is unusable: ${reason}`,
      'The music can’t be played. Go back, and choose other music or none.',
    );
  const durationMs = await audioProcessor
    .getDurationMs(path)
    .catch((error: unknown) => {
      throw createError(String(error));
    });
  if (durationMs < MIN_MUSIC_DURATION_MS) {
    throw createError(`durationMs is ${durationMs}`);
  }
  return Math.floor(durationMs);
}
