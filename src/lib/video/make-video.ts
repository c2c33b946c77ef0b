import { getErrorCode, UserFacingError } from '@/domain/errors';
import {
  estimateVideoByteCount,
  type MediaCounts,
  type VideoShape,
} from '@/domain/video/video-format';
import type { VideoPlan } from '@/domain/video/video-plan';
import type { AppServices } from '../app-services';
import { assertFreeSpace } from '../backup/free-space';
import { throwIfCancelled, type TaskOptions } from '../cancellation';
import { createWorkDirectory, toFileName } from '../files/export-files';
import { splitTask } from '../progress';
import { createImagePaths } from './image-paths';
import { prepareVideo, type PreparationServices } from './prepare-video';
import {
  readVideoSource,
  type VideoSource,
  type VideoSubject,
} from './video-source';

const PHASE_WEIGHTS = { media: 1, artwork: 1, encoding: 8 };
/** On iOS the video exists twice while its audio is added, beside the images. */
const PEAK_SPACE_FACTOR = 2.5;

const UNDECODABLE_MESSAGE =
  'Your phone couldn’t read the music, a recording or a photo. Go back, and try other music or fewer moments.';
const ENCODER_STOPPED_MESSAGE =
  'The part of your phone that makes videos stopped. Close any app that is using the camera or playing a video, then try again.';

type VideoServices = PreparationServices &
  Pick<AppServices, 'database' | 'videoEncoder'>;

export type VideoRequest = VideoSubject & { shape: VideoShape };

export interface VideoFile {
  /** Holds only the video. The caller deletes it. */
  directory: string;
  path: string;
  source: VideoSource;
  shape: VideoShape;
  byteCount: number;
  durationMs: number;
  /** What was left out because it could not be decoded. */
  damagedCounts: MediaCounts;
}

/** Leaves no file behind when it fails or is cancelled. */
export async function makeVideo(
  services: VideoServices,
  { shape, ...subject }: VideoRequest,
  task: TaskOptions,
): Promise<VideoFile> {
  const { database, fileSystem } = services;
  const source = await database.read(connection =>
    readVideoSource({ connection, fileSystem }, subject),
  );
  if (source.kind === 'refused') {
    throw new UserFacingError('the video is refused', source.userMessage);
  }
  await assertFreeSpace(
    fileSystem,
    PEAK_SPACE_FACTOR * estimateVideoByteCount(source.durationMs),
  );

  const directory = await createWorkDirectory(fileSystem);
  try {
    const partsDirectory = `${directory}/parts`;
    const encodedPath = `${partsDirectory}/video.mp4`;
    const path = `${directory}/${toFileName(source.title, 'mp4')}`;
    const phases = splitTask(task, PHASE_WEIGHTS);
    await fileSystem.createDirectory(partsDirectory);
    const { plan, damagedCounts } = await prepareVideo(
      services,
      { source, shape, paths: createImagePaths(partsDirectory) },
      phases,
    );
    await encodeVideo(services, plan, encodedPath, phases.encoding);
    await fileSystem.moveFile(encodedPath, path);
    await fileSystem.deletePath(partsDirectory);
    const byteCount = (await fileSystem.getFileInfo(path))?.size ?? 0;
    throwIfCancelled(task.signal);
    const { durationMs } = plan;
    return {
      directory,
      path,
      source,
      shape,
      byteCount,
      durationMs,
      damagedCounts,
    };
  } catch (error) {
    await fileSystem.deletePath(directory);
    throwIfCancelled(task.signal);
    throw error;
  }
}

async function encodeVideo(
  { videoEncoder }: VideoServices,
  plan: VideoPlan,
  outputPath: string,
  task: TaskOptions,
): Promise<void> {
  try {
    await videoEncoder.encodeVideo(plan, outputPath, task);
  } catch (error) {
    const code = getErrorCode(error);
    if (code === 'ENOSPC') throw error;
    throw new UserFacingError(
      `encodeVideo failed: ${String(error)}`,
      code === 'EDECODE' ? UNDECODABLE_MESSAGE : ENCODER_STOPPED_MESSAGE,
    );
  }
}
