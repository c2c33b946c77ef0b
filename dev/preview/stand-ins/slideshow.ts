import type { FileSystem } from '@/services/file-system';
import type { MusicPlayer } from '@/services/music-player';
import type { ScreenWake } from '@/services/screen-wake';
import { loadAudioElement, releaseAudioElement } from './audio';

/** Each track is an audio element in the document, where a journey can observe it. */
export function createBrowserMusicPlayer(fileSystem: FileSystem): MusicPlayer {
  return {
    async playLooping(path) {
      const audio = await loadAudioElement(fileSystem, path);
      audio.loop = true;
      await audio.play();
      document.body.append(audio);
      return {
        pause() {
          audio.pause();
          return Promise.resolve();
        },
        resume: () => audio.play(),
        setVolume(volume) {
          audio.volume = volume;
          return Promise.resolve();
        },
        stop: () => releaseAudioElement(audio),
      };
    },
  };
}

export function createBrowserScreenWake(): ScreenWake {
  let wakeLock: Promise<WakeLockSentinel | null> | null = null;
  return {
    setKeepAwake(isEnabled) {
      void wakeLock?.then(sentinel => sentinel?.release());
      // A headless browser and a hidden tab refuse the lock, and have no display to keep on.
      wakeLock = isEnabled
        ? navigator.wakeLock.request().catch(() => null)
        : null;
    },
  };
}
