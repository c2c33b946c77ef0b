import { interpolateKeyframes } from '@/domain/present/plan/keyframes';
import type { AudioClip, VideoPlan } from '@/domain/video/video-plan';
import type { FileSystem } from '@/services/file-system';
import { DecodedFiles } from './decoded-files';

const SAMPLE_RATE = 48_000;
const SAMPLES_PER_MS = SAMPLE_RATE / 1000;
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
    const mix = new AudioBuffer({
      numberOfChannels: CHANNEL_COUNT,
      length: (endMs - startMs) * SAMPLES_PER_MS,
      sampleRate: SAMPLE_RATE,
    });
    for (const [clip, sound] of clips) {
      addClip(mix, sound, clip, startMs - clip.startMs);
    }
    return mix;
  };
}

/** `elapsedMs` is the start of `mix`, relative to the start of `clip`. */
function addClip(
  mix: AudioBuffer,
  sound: AudioBuffer,
  clip: AudioClip,
  elapsedMs: number,
): void {
  const offset = elapsedMs * SAMPLES_PER_MS;
  const endIndex = Math.min(
    mix.length,
    clip.durationMs * SAMPLES_PER_MS - offset,
  );
  for (let channel = 0; channel < CHANNEL_COUNT; channel++) {
    const input = sound.getChannelData(channel % sound.numberOfChannels);
    const output = mix.getChannelData(channel);
    for (let index = Math.max(0, -offset); index < endIndex; index++) {
      const gain = interpolateKeyframes(
        clip.gain,
        (offset + index) / SAMPLES_PER_MS,
      );
      output[index] =
        (output[index] ?? 0) + gain * (input[offset + index] ?? 0);
    }
  }
}
