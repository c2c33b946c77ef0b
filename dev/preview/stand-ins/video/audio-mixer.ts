import { sliceKeyframes } from '@/domain/present/plan/keyframes';
import type { VideoPlan } from '@/domain/video/video-plan';
import type { FileSystem } from '@/services/file-system';
import { DecodedFiles } from './decoded-files';

const SAMPLE_RATE = 48_000;
const CHANNEL_COUNT = 2;

/** Returns the function that mixes the plan's audio from `startMs` until `endMs`. */
export function createAudioMixer(
  fileSystem: FileSystem,
  plan: VideoPlan,
): (startMs: number, endMs: number) => Promise<AudioBuffer> {
  const sounds = new DecodedFiles(async path => {
    const { buffer } = new Uint8Array(await fileSystem.readBytes(path));
    return new OfflineAudioContext(1, 1, SAMPLE_RATE).decodeAudioData(buffer);
  });

  return async (startMs, endMs) => {
    const clips = await sounds.loadOnly(
      plan.audioTracks
        .flat()
        .filter(
          clip =>
            clip.startMs < endMs && clip.startMs + clip.durationMs > startMs,
        ),
    );
    const sampleCount = ((endMs - startMs) * SAMPLE_RATE) / 1000;
    const context = new OfflineAudioContext(
      CHANNEL_COUNT,
      sampleCount,
      SAMPLE_RATE,
    );
    for (const [clip, buffer] of clips) {
      const elapsedMs = startMs - clip.startMs;
      const node = new GainNode(context);
      const gain = sliceKeyframes(clip.gain, elapsedMs, endMs - clip.startMs);
      for (const { timeMs, value } of gain) {
        node.gain.linearRampToValueAtTime(value, timeMs / 1000);
      }
      const source = new AudioBufferSourceNode(context, { buffer });
      source.connect(node).connect(context.destination);
      source.start(
        Math.max(0, -elapsedMs) / 1000,
        Math.max(0, elapsedMs) / 1000,
      );
      source.stop((clip.durationMs - elapsedMs) / 1000);
    }
    return context.startRendering();
  };
}
