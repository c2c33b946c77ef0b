import { Mutex } from 'async-mutex';
import { noop } from 'es-toolkit';
import { UserFacingError } from '@/domain/errors';
import type { RecordingPosition } from '@/domain/present/audio-state';
import type { Playback } from '@/services/voice';
import type { AppServices } from '../app-services';
import { getRecordingPath } from '../narrations/recording-files';

/** Keeps a late timer or a pause from cutting a word in half. Shorter than the plan's gap after a recording. */
const REWIND_MS = 400;

/** Plays a slideshow's recordings, one at a time. */
export class VoiceChannel {
  private readonly mutex = new Mutex();
  private recordingId: string | undefined;
  private playback: Playback | null = null;

  constructor(
    private readonly services: Pick<AppServices, 'audioPlayer' | 'fileSystem'>,
  ) {}

  /** Does nothing while the recording stays the same. Null stops it. */
  async setRecording(recording: RecordingPosition | null): Promise<void> {
    if (recording?.id === this.recordingId) return;
    this.recordingId = recording?.id;
    await this.mutex.runExclusive(async () => {
      const previousPlayback = this.playback;
      this.playback = null;
      await previousPlayback?.stop();
      if (recording && recording.positionMs < recording.durationMs) {
        this.playback = await this.startPlayback(recording);
      }
    });
  }

  private startPlayback({
    id,
    positionMs,
  }: RecordingPosition): Promise<Playback> {
    const { audioPlayer, fileSystem } = this.services;
    const path = getRecordingPath(fileSystem, id);
    const startMs = Math.max(0, positionMs - REWIND_MS);
    return audioPlayer
      .playFile(path, { startMs, speed: 1, onPosition: noop, onEnd: noop })
      .catch((error: unknown) => {
        throw new UserFacingError(
          `playback of ${path} failed: ${String(error)}`,
          'A recording can’t be played, so the slideshow will go on without it.',
        );
      });
  }
}
