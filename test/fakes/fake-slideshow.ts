import type { MusicPlayer } from '@/services/music-player';
import type { ScreenWake } from '@/services/screen-wake';

export class FakeMusicPlayer implements MusicPlayer {
  canDecode = true;
  status: 'stopped' | 'playing' | 'paused' = 'stopped';
  playedPaths: string[] = [];
  volumes: number[] = [];

  async playLooping(path: string) {
    if (!this.canDecode) throw new Error(`${path} is not decodable`);
    this.playedPaths.push(path);
    this.status = 'playing';
    return {
      pause: async () => void (this.status = 'paused'),
      resume: async () => void (this.status = 'playing'),
      setVolume: async (volume: number) => void this.volumes.push(volume),
      stop: async () => void (this.status = 'stopped'),
    };
  }
}

export class FakeScreenWake implements ScreenWake {
  isKeptAwake = false;

  setKeepAwake(isEnabled: boolean) {
    this.isKeptAwake = isEnabled;
  }
}
