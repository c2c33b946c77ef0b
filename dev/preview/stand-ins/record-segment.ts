import { registerAacEncoder } from '@mediabunny/aac-encoder';
import {
  AdtsOutputFormat,
  MediaStreamAudioTrackSource,
  NullTarget,
  Output,
  Quality,
} from 'mediabunny';
import type { RecorderStatus } from '@/services/voice';
import { getPeakLevel } from './audio';

const SAMPLE_RATE = 44_100;
const BITRATE = 64_000;
const LEVEL_SAMPLE_COUNT = 4096;
const SAMPLES_PER_FRAME = 1024;

// Chromium on Linux has no AAC encoder.
registerAacEncoder();

export interface BrowserSegment {
  getStatus(): RecorderStatus;
  stop(): Promise<void>;
}

/** Encodes the microphone to ADTS, and passes the frames to `appendBytes` as they are produced. */
export async function recordSegment(
  appendBytes: (bytes: Uint8Array) => Promise<void>,
): Promise<BrowserSegment> {
  const stream = await navigator.mediaDevices.getUserMedia({
    audio: { echoCancellation: false, noiseSuppression: false },
  });
  const context = new AudioContext({ sampleRate: SAMPLE_RATE });
  const analyser = new AnalyserNode(context, { fftSize: LEVEL_SAMPLE_COUNT });
  const mono = new MediaStreamAudioDestinationNode(context, {
    channelCount: 1,
  });
  context.createMediaStreamSource(stream).connect(analyser).connect(mono);
  const [track] = mono.stream.getAudioTracks();
  if (!track) throw new Error('the audio destination has no track');

  const frames: Uint8Array<ArrayBuffer>[] = [];
  let frameCount = 0;
  let hasFailed = false;
  let lastWrite = Promise.resolve();
  function stopOnError(): void {
    hasFailed = true;
  }
  async function writeFrames(): Promise<void> {
    if (frames.length === 0) return;
    await appendBytes(
      new Uint8Array(await new Blob(frames.splice(0)).arrayBuffer()),
    );
  }
  function onFrame(frame: Uint8Array): void {
    frameCount++;
    frames.push(frame.slice());
    lastWrite = lastWrite.then(writeFrames).catch(stopOnError);
  }

  const source = new MediaStreamAudioTrackSource(track, {
    codec: 'aac',
    quality: new Quality({ bitrate: BITRATE }),
  });
  source.errorPromise.catch(stopOnError);
  const output = new Output({
    format: new AdtsOutputFormat({ onFrame }),
    target: new NullTarget(),
  });
  output.addAudioTrack(source);
  await output.start();

  return {
    getStatus() {
      const samples = new Float32Array(LEVEL_SAMPLE_COUNT);
      analyser.getFloatTimeDomainData(samples);
      return {
        isRecording: stream.active && !hasFailed,
        level: getPeakLevel(samples),
        durationMs: (frameCount * SAMPLES_PER_FRAME * 1000) / SAMPLE_RATE,
      };
    },
    async stop() {
      await output.finalize();
      for (const microphoneTrack of stream.getTracks()) microphoneTrack.stop();
      await context.close();
      await lastWrite;
    },
  };
}
