import { registerAacEncoder } from '@mediabunny/aac-encoder';
import { range } from 'es-toolkit';
import {
  AudioBufferSource,
  CanvasSource,
  Mp4OutputFormat,
  Output,
  Quality,
  StreamTarget,
  type StreamTargetChunk,
} from 'mediabunny';
import type { VideoPlan } from '@/domain/video/video-plan';
import type { FileSystem } from '@/services/file-system';
import type { EncodingOptions } from '@/services/video-encoder';
import { createAudioMixer } from './audio-mixer';
import { createFrameRenderer } from './frame-renderer';

/** Audio and video are encoded in turns of this length, so that neither waits in memory. */
const WINDOW_DURATION_MS = 4000;

// Chromium on Linux has no AAC encoder.
registerAacEncoder();

export async function encodeVideo(
  fileSystem: FileSystem,
  plan: VideoPlan,
  outputPath: string,
  { signal, onProgress }: EncodingOptions,
): Promise<void> {
  const canvas = new OffscreenCanvas(plan.width, plan.height);
  const renderFrame = createFrameRenderer(fileSystem, plan, canvas);
  const mixAudio = createAudioMixer(fileSystem, plan);
  const video = new CanvasSource(canvas, {
    codec: 'avc',
    quality: new Quality({ bitrate: plan.videoBitrate }),
  });
  const audio = new AudioBufferSource({
    codec: 'aac',
    quality: new Quality({ bitrate: plan.audioBitrate }),
  });
  const output = new Output({
    format: new Mp4OutputFormat({ fastStart: false }),
    target: new StreamTarget(createFileStream(fileSystem, outputPath)),
  });
  output.addVideoTrack(video, { frameRate: plan.frameRate });
  output.addAudioTrack(audio);

  const frameDurationMs = 1000 / plan.frameRate;
  try {
    await output.start();
    let frameIndex = 0;
    for (const startMs of range(0, plan.durationMs, WINDOW_DURATION_MS)) {
      const endMs = Math.min(startMs + WINDOW_DURATION_MS, plan.durationMs);
      await audio.add(await mixAudio(startMs, endMs));
      for (; frameIndex * frameDurationMs < endMs; frameIndex++) {
        signal.throwIfAborted();
        const timeMs = frameIndex * frameDurationMs;
        await renderFrame(timeMs);
        await video.add(timeMs / 1000, frameDurationMs / 1000);
        onProgress(timeMs / plan.durationMs);
      }
    }
  } catch (error) {
    await output.cancel();
    throw error;
  }
  await output.finalize();
}

/** FileSystem cannot seek, so the muxer's correction of the mdat size rewrites the file. */
function createFileStream(
  fileSystem: FileSystem,
  path: string,
): WritableStream<StreamTargetChunk> {
  let byteCount = 0;
  return new WritableStream({
    async write({ data, position }) {
      if (position === byteCount) {
        await fileSystem.appendBytes(path, data);
      } else {
        const oldPath = `${path}.old`;
        await fileSystem.moveFile(path, oldPath);
        const head = await fileSystem.readRange(oldPath, 0, position);
        await fileSystem.writeBytes(path, head);
        await fileSystem.appendBytes(path, data);
        await fileSystem.appendFile(path, oldPath, position + data.length);
        await fileSystem.deletePath(oldPath);
      }
      byteCount = Math.max(byteCount, position + data.length);
    },
  });
}
