import { delay, range } from 'es-toolkit';
import type { FileSystem } from '@/services/file-system';
import type {
  AudioPlayer,
  AudioProcessor,
  SpeechTranscriber,
} from '@/services/voice';

const ANALYSIS_SAMPLE_RATE = 8000;
const SCRIPTED_DELAY_MS = 1500;
const SCRIPTED_TRANSCRIPT =
  'This text is scripted: the browser preview has no speech recogniser. A phone writes out your own words here.';

export function getPeakLevel(samples: Float32Array): number {
  return Math.min(
    1,
    samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0),
  );
}

export function createBrowserAudioProcessor(
  fileSystem: FileSystem,
): AudioProcessor {
  async function decodeFile(path: string): Promise<AudioBuffer> {
    const { buffer } = new Uint8Array(await fileSystem.readBytes(path));
    return new OfflineAudioContext(1, 1, ANALYSIS_SAMPLE_RATE)
      .decodeAudioData(buffer)
      .catch((error: unknown) => {
        throw Object.assign(new Error(String(error)), { code: 'EDECODE' });
      });
  }
  return {
    async joinSegments(segmentPaths, outputPath) {
      const { remuxAdts } = await import('../../remux-adts');
      const segments = await Promise.all(
        segmentPaths.map(path => fileSystem.readBytes(path)),
      );
      await fileSystem.writeBytes(outputPath, await remuxAdts(segments));
    },
    getDurationMs: async path => (await decodeFile(path)).duration * 1000,
    async measureLevels(path, windowMs) {
      const samples = (await decodeFile(path)).getChannelData(0);
      const windowLength = (ANALYSIS_SAMPLE_RATE * windowMs) / 1000;
      return range(0, samples.length, windowLength).map(index =>
        getPeakLevel(samples.subarray(index, index + windowLength)),
      );
    },
  };
}

/** Plays through an audio element in the document, where a journey can observe it. */
export function createBrowserAudioPlayer(fileSystem: FileSystem): AudioPlayer {
  return {
    async playFile(path, { startMs, speed, onPosition, onEnd }) {
      const audio = await loadAudioElement(fileSystem, path);
      audio.currentTime = startMs / 1000;
      audio.playbackRate = speed;
      audio.ontimeupdate = () => onPosition(audio.currentTime * 1000);
      audio.onended = onEnd;
      await audio.play();
      document.body.append(audio);
      return {
        seekTo(positionMs) {
          audio.currentTime = positionMs / 1000;
          return Promise.resolve();
        },
        setSpeed(value) {
          audio.playbackRate = value;
          return Promise.resolve();
        },
        stop() {
          audio.ontimeupdate = null;
          return releaseAudioElement(audio);
        },
      };
    },
  };
}

export async function loadAudioElement(
  fileSystem: FileSystem,
  path: string,
): Promise<HTMLAudioElement> {
  const bytes = new Uint8Array(await fileSystem.readBytes(path));
  return new Audio(URL.createObjectURL(new Blob([bytes])));
}

export function releaseAudioElement(audio: HTMLAudioElement): Promise<void> {
  audio.pause();
  audio.remove();
  URL.revokeObjectURL(audio.src);
  return Promise.resolve();
}

/** The browser's own recogniser would send the audio to a server. */
export const scriptedTranscriber: SpeechTranscriber = {
  listLanguages: () =>
    Promise.resolve({
      installed: ['en-GB', 'en-US', 'de-DE', 'es-ES', 'fr-FR'],
      downloadable: [],
    }),
  requestAccess: () => Promise.resolve('granted'),
  downloadLanguage: () => Promise.resolve(),
  async transcribeRange() {
    await delay(SCRIPTED_DELAY_MS);
    return SCRIPTED_TRANSCRIPT;
  },
};
