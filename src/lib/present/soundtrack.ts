import { Mutex } from 'async-mutex';
import { delay } from 'es-toolkit';
import { UserFacingError } from '@/domain/errors';
import type { MusicPlayer, MusicTrack } from '@/services/music-player';

const FADE_STEP_COUNT = 30;
const FADE_STEP_DURATION_MS = 60;

export type SoundtrackStatus = 'playing' | 'paused' | 'ended';

/** Brings the player to the latest requested status, one player call at a time. */
export class Soundtrack {
  private readonly mutex = new Mutex();
  private track: MusicTrack | null = null;
  private targetStatus: SoundtrackStatus = 'ended';
  private isAudible = false;
  private hasFailed = false;

  constructor(
    private readonly player: MusicPlayer,
    private readonly path: string,
  ) {}

  /** Rejects once when the music cannot be played, and does nothing after that. */
  setStatus(status: SoundtrackStatus): Promise<void> {
    this.targetStatus = status;
    return this.mutex.runExclusive(async () => {
      if (this.hasFailed) return;
      try {
        await this.applyTargetStatus();
      } catch (error) {
        this.hasFailed = true;
        await this.track?.stop();
        throw new UserFacingError(
          `playback of ${this.path} failed: ${String(error)}`,
          'That music can’t be played, so the slideshow will go on without it.',
        );
      }
    });
  }

  private async applyTargetStatus(): Promise<void> {
    const { track, targetStatus } = this;
    if (targetStatus === 'playing') {
      if (track) await track.resume();
      else this.track = await this.player.playLooping(this.path);
    } else if (targetStatus === 'paused') {
      await track?.pause();
    } else if (track) {
      if (this.isAudible) await this.fadeOut(track);
      this.track = null;
      await track.stop();
    }
    this.isAudible = targetStatus === 'playing';
  }

  /** A later status cuts the fade short. */
  private async fadeOut(track: MusicTrack): Promise<void> {
    for (let step = FADE_STEP_COUNT - 1; step >= 0; step--) {
      if (this.targetStatus !== 'ended') return;
      // Loudness is heard logarithmically, so a linear fade would seem to end abruptly.
      await track.setVolume((step / FADE_STEP_COUNT) ** 2);
      await delay(FADE_STEP_DURATION_MS);
    }
  }
}
