import type { FileSystem } from '@/services/file-system';
import type { MusicPlayer } from '@/services/music-player';
import type { ScreenWake } from '@/services/screen-wake';

/** Each track is an audio element in the document, where a journey can observe it. */
export function createBrowserMusicPlayer(fileSystem: FileSystem): MusicPlayer {
  return {
    async playLooping(path) {
      const bytes = new Uint8Array(await fileSystem.readBytes(path));
      const audio = new Audio(URL.createObjectURL(new Blob([bytes])));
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
        stop() {
          audio.pause();
          audio.remove();
          URL.revokeObjectURL(audio.src);
          return Promise.resolve();
        },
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
