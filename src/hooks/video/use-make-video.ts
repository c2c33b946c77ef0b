import { useState } from 'react';
import { AppState } from 'react-native';
import { UserFacingError } from '@/domain/errors';
import type { TaskOptions } from '@/lib/cancellation';
import {
  makeVideo,
  type VideoFile,
  type VideoRequest,
} from '@/lib/video/make-video';
import type { WriteArtwork } from '@/lib/video/prepare-video';
import type { Artwork } from '@/lib/video/slide-layout';
import { useServices } from '../use-services';
import { useTask, type Task } from '../use-task';
import { useTemporaryPath } from '../use-temporary-path';

/** An image that only a mounted view can write. */
export interface ArtworkJob {
  artwork: Artwork;
  path: string;
  resolve: () => void;
  reject: (error: unknown) => void;
}

/** The screen renders `artworkJob` in an ArtworkExporter. The file lives until the screen closes. */
export function useMakeVideo(): {
  task: Task<VideoRequest, VideoFile>;
  artworkJob: ArtworkJob | null;
} {
  const services = useServices();
  const [artworkJob, setArtworkJob] = useState<ArtworkJob | null>(null);
  const writeArtwork: WriteArtwork = (artwork, path) =>
    new Promise<void>((resolve, reject) =>
      setArtworkJob({ artwork, path, resolve, reject }),
    ).finally(() => setArtworkJob(null));
  const task = useTask((request: VideoRequest, options) =>
    runInForeground(options, foregroundOptions =>
      makeVideo({ ...services, writeArtwork }, request, foregroundOptions),
    ),
  );
  useTemporaryPath(task.data?.directory);
  return { task, artworkJob };
}

/** In the background, iOS stops the encoder and Android may take it away, so the task stops at once. */
async function runInForeground<Output>(
  { signal, onProgress }: TaskOptions,
  run: (options: TaskOptions) => Promise<Output>,
): Promise<Output> {
  const controller = new AbortController();
  signal.addEventListener('abort', () => controller.abort());
  const subscription = AppState.addEventListener('change', appState => {
    if (appState === 'background') controller.abort();
  });
  try {
    return await run({ signal: controller.signal, onProgress });
  } catch (error) {
    if (signal.aborted || !controller.signal.aborted) throw error;
    throw new UserFacingError(
      'the app entered the background',
      'A video can only be made while Heartwood is on the screen. Try again, and leave it open until the video is ready.',
    );
  } finally {
    subscription.remove();
  }
}
