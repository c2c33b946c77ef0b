import { Mutex } from 'async-mutex';
import { sumBy } from 'es-toolkit';
import { createStore } from 'zustand';
import {
  listOpenSessions,
  type RecordingSession,
} from '@/db/repositories/recording-sessions';
import { getErrorCode } from '@/domain/errors';
import { MAX_RECORDING_MS } from '@/domain/recording/duration';
import { LEVEL_WINDOW_MS } from '@/domain/recording/levels';
import type { AppServices } from '../app-services';
import {
  INITIAL_RECORDER_STATE,
  type PauseReason,
  type RecorderPhase,
  type RecorderState,
} from './recorder-state';
import { saveSession, type SaveServices } from './save-recording';
import {
  createSegmentPath,
  createSession,
  deleteSession,
  listSegments,
} from './sessions';

const BYTES_PER_MS = 8;
/** Beyond the M4A copy that Finish writes, for the database and the next seconds of speech. */
const RESERVED_BYTE_COUNT = 5_000_000;
const SPACE_CHECK_INTERVAL_MS = 5000;

interface RecorderOptions {
  storyId: string;
  momentId: string;
  onError: (error: unknown) => void;
}

/** Records one narration. Its operations run one at a time, and each is ignored in the wrong phase. */
export class RecordingController {
  readonly store = createStore<RecorderState>(() => INITIAL_RECORDER_STATE);

  private readonly mutex = new Mutex();
  private session: RecordingSession | undefined;
  private pollTimer: ReturnType<typeof setTimeout> | undefined;
  private segmentStartMs = 0;
  private spaceCheckedAtMs = 0;

  constructor(
    private readonly services: SaveServices &
      Pick<AppServices, 'voiceRecorder'>,
    private readonly options: RecorderOptions,
  ) {}

  /** Loads the moment's unfinished recording, if it has one. */
  load(): Promise<void> {
    return this.runInPhase(['loading'], async () => {
      const { storyId, momentId } = this.options;
      const sessions = await this.services.database.read(connection =>
        listOpenSessions(connection, storyId),
      );
      this.session = sessions.find(session => session.momentId === momentId);
      const elapsedMs = await this.measureSession();
      if (elapsedMs === 0) return this.reset();
      this.store.setState({
        phase: 'paused',
        pauseReason: 'recovered',
        elapsedMs,
      });
    });
  }

  start(): Promise<void> {
    return this.runInPhase(['ready', 'paused', 'denied'], async () => {
      if ((await this.services.voiceRecorder.requestAccess()) === 'denied') {
        this.store.setState({ phase: 'denied' });
        return;
      }
      if (!(await this.hasFreeSpace())) {
        this.showStopped('storageFull');
        return;
      }
      try {
        await this.startSegment();
      } catch (error) {
        if ((await this.measureSession()) === 0) await this.reset();
        const code = getErrorCode(error);
        if (code !== 'EBUSY' && code !== 'ENOSPC') throw error;
        this.showStopped(code === 'EBUSY' ? 'microphoneBusy' : 'storageFull');
      }
    });
  }

  pause(reason: PauseReason = 'user'): Promise<void> {
    return this.runInPhase(['recording'], () => this.stopSegment(reason));
  }

  /** Called again in the `silent` phase, it keeps the silent recording. */
  finish(): Promise<void> {
    return this.runInPhase(['recording', 'paused', 'denied', 'silent'], () =>
      this.save(),
    );
  }

  discard(): Promise<void> {
    return this.runInPhase(
      ['recording', 'paused', 'denied', 'silent'],
      async () => {
        await this.stopSegment('user');
        await this.reset();
      },
    );
  }

  private runInPhase(
    phases: RecorderPhase[],
    operation: () => Promise<void>,
  ): Promise<void> {
    return this.mutex
      .runExclusive(async () => {
        if (phases.includes(this.store.getState().phase)) await operation();
      })
      .catch(this.options.onError);
  }

  private async startSegment(): Promise<void> {
    const { fileSystem, voiceRecorder } = this.services;
    const { storyId, momentId } = this.options;
    this.session ??= await createSession(this.services, { storyId, momentId });
    await voiceRecorder.startSegment(
      await createSegmentPath(fileSystem, this.session.id),
    );
    this.segmentStartMs = this.store.getState().elapsedMs;
    this.store.setState({ phase: 'recording', pauseReason: null });
    this.schedulePoll();
  }

  private async stopSegment(pauseReason: PauseReason): Promise<void> {
    if (this.store.getState().phase !== 'recording') return;
    clearTimeout(this.pollTimer);
    this.store.setState({ phase: 'paused', pauseReason });
    await this.services.voiceRecorder.stopSegment();
  }

  private schedulePoll(): void {
    this.pollTimer = setTimeout(() => {
      void this.runInPhase(['recording'], () => {
        this.schedulePoll();
        return this.pollRecorder();
      });
    }, LEVEL_WINDOW_MS);
  }

  private async pollRecorder(): Promise<void> {
    const { isRecording, level, durationMs } =
      await this.services.voiceRecorder.getStatus();
    if (!isRecording) {
      return this.stopSegment(
        (await this.hasFreeSpace()) ? 'interrupted' : 'storageFull',
      );
    }
    const elapsedMs = this.segmentStartMs + durationMs;
    this.store.setState(({ levels }) => ({
      elapsedMs,
      levels: [...levels.slice(1), level],
    }));
    if (elapsedMs >= MAX_RECORDING_MS) return this.save();
    if (elapsedMs - this.spaceCheckedAtMs < SPACE_CHECK_INTERVAL_MS) return;
    if (!(await this.hasFreeSpace())) await this.stopSegment('storageFull');
  }

  private async save(): Promise<void> {
    const { session } = this;
    if (!session) return;
    const allowsSilence = this.store.getState().phase === 'silent';
    await this.stopSegment('user');
    this.store.setState({ phase: 'saving' });
    try {
      const outcome = await saveSession(this.services, session, {
        allowsSilence,
      });
      if (outcome === 'empty') await this.reset();
      else this.store.setState({ phase: outcome, narrationId: session.id });
    } catch (error) {
      const isStorageFull = getErrorCode(error) === 'ENOSPC';
      this.store.setState({
        phase: 'paused',
        pauseReason: isStorageFull ? 'storageFull' : 'user',
      });
      if (!isStorageFull) throw error;
    }
  }

  private async reset(): Promise<void> {
    if (this.session) await deleteSession(this.services, this.session.id);
    this.session = undefined;
    this.store.setState({ ...INITIAL_RECORDER_STATE, phase: 'ready' });
  }

  private showStopped(pauseReason: PauseReason): void {
    this.store.setState({
      phase: this.session ? 'paused' : 'ready',
      pauseReason,
    });
  }

  private async measureSession(): Promise<number> {
    if (!this.session) return 0;
    const segments = await listSegments(
      this.services.fileSystem,
      this.session.id,
    );
    return sumBy(segments, segment => segment.durationMs);
  }

  /** Recording stops while there is still enough space to finish. */
  private async hasFreeSpace(): Promise<boolean> {
    const { elapsedMs } = this.store.getState();
    this.spaceCheckedAtMs = elapsedMs;
    const freeByteCount = await this.services.fileSystem.getFreeByteCount();
    return freeByteCount >= elapsedMs * BYTES_PER_MS + RESERVED_BYTE_COUNT;
  }
}
