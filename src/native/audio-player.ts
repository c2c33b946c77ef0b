import { createSound } from 'react-native-nitro-sound';
import type { AudioPlayer } from '@/services/voice';

const POSITION_INTERVAL_SECONDS = 0.2;

export const audioPlayer: AudioPlayer = {
  async playFile(path, { startMs, speed, onPosition, onEnd }) {
    const sound = createSound();
    async function stop(): Promise<void> {
      sound.removePlayBackListener();
      sound.removePlaybackEndListener();
      await sound.stopPlayer();
    }
    async function seekTo(positionMs: number): Promise<void> {
      await sound.seekToPlayer(positionMs);
    }
    async function setSpeed(value: number): Promise<void> {
      await sound.setPlaybackSpeed(value);
    }

    sound.setSubscriptionDuration(POSITION_INTERVAL_SECONDS);
    sound.addPlayBackListener(event => onPosition(event.currentPosition));
    sound.addPlaybackEndListener(onEnd);
    try {
      // On Android neither the position nor the speed can be set before the start.
      await sound.startPlayer(path);
      await seekTo(startMs);
      await setSpeed(speed);
    } catch (error) {
      await stop();
      throw error;
    }
    return { seekTo, setSpeed, stop };
  },
};
