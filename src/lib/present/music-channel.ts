import { Mutex } from 'async-mutex';
import { delay } from 'es-toolkit';
import { UserFacingError } from '@/domain/errors';
import type { MusicPlayer, MusicTrack } from '@/services/music-player';

const FADE_STEP_COUNT = 30;
const FADE_STEP_DURATION_MS = 60;
/** For each call of `playAt`. Skipping a recording would otherwise jump to full volume. */
const MAX_VOLUME_INCREASE = 0.05;

/** Plays a slideshow's music, one player call at a time. A method rejects once on failure, and none acts after that. */
export class MusicChannel {
  private readonly mutex = new Mutex();
  private track: MusicTrack | null = null;
  private volume = 1;
  private isPaused = false;
  private hasFailed = false;

  constructor(
    private readonly player: MusicPlayer,
    private readonly path: string,
  ) {}

  /** A `targetVolume` of 0 stops the music, which later starts from its beginning. */
  playAt(targetVolume: number): Promise<void> {
    return this.enqueue(async () => {
      if (targetVolume === 0) return this.stopTrack();
      const track = this.track ?? (await this.startTrack());
      if (this.isPaused) await track.resume();
      this.isPaused = false;
      const volume = Math.min(targetVolume, this.volume + MAX_VOLUME_INCREASE);
      if (volume !== this.volume) await track.setVolume(volume);
      this.volume = volume;
    });
  }

  pause(): Promise<void> {
    return this.enqueue(async () => {
      if (!this.track || this.isPaused) return;
      this.isPaused = true;
      await this.track.pause();
    });
  }

  /** For a slideshow that is closed before its end. */
  fadeOut(): Promise<void> {
    return this.enqueue(async () => {
      const { track, volume } = this;
      if (track && !this.isPaused) {
        for (let step = FADE_STEP_COUNT - 1; step >= 0; step--) {
          await track.setVolume(volume * (step / FADE_STEP_COUNT) ** 2);
          await delay(FADE_STEP_DURATION_MS);
        }
      }
      await this.stopTrack();
    });
  }

  private async startTrack(): Promise<MusicTrack> {
    this.track = await this.player.playLooping(this.path);
    this.volume = 1;
    this.isPaused = false;
    return this.track;
  }

  private async stopTrack(): Promise<void> {
    const { track } = this;
    this.track = null;
    await track?.stop();
  }

  private enqueue(operation: () => Promise<void>): Promise<void> {
    return this.mutex.runExclusive(async () => {
      if (this.hasFailed) return;
      try {
        await operation();
      } catch (error) {
        this.hasFailed = true;
        await this.stopTrack();
        throw new UserFacingError(
          `playback of ${this.path} failed: ${String(error)}`,
          'That music can’t be played, so the slideshow will go on without it.',
        );
      }
    });
  }
}
