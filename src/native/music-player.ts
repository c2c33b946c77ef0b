import { AppState } from 'react-native';
import { createSound } from 'react-native-nitro-sound';
import type { MusicPlayer } from '@/services/music-player';

/** On iOS the library sets the `playback` audio session, which the silent switch does not mute. */
export const musicPlayer: MusicPlayer = {
  async playLooping(path) {
    const sound = createSound();
    await sound.startPlayer(path);
    let isPlaying = true;

    async function pause(): Promise<void> {
      isPlaying = false;
      await sound.pausePlayer();
    }
    async function resume(): Promise<void> {
      isPlaying = true;
      await sound.resumePlayer();
    }

    // The library has no loop option. Resuming keeps the volume, which startPlayer resets.
    sound.addPlaybackEndListener(() => {
      sound
        .seekToPlayer(0)
        .then(() => (isPlaying ? resume() : undefined))
        .catch(console.error);
    });
    // Android suspends timers in the background, so a fade-out would never reach its stop.
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'background') pause().catch(console.error);
    });

    return {
      pause,
      resume,
      async setVolume(volume) {
        await sound.setVolume(volume);
      },
      async stop() {
        isPlaying = false;
        subscription.remove();
        sound.removePlaybackEndListener();
        await sound.stopPlayer();
      },
    };
  },
};
