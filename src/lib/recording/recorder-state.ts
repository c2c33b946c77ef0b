const LIVE_LEVEL_COUNT = 40;

export type RecorderPhase =
  | 'loading'
  | 'ready'
  | 'recording'
  | 'paused'
  | 'saving'
  | 'saved'
  | 'denied'
  | 'silent';

export type PauseReason =
  | 'user'
  | 'background'
  | 'interrupted'
  | 'microphoneBusy'
  | 'storageFull'
  | 'recovered';

export interface RecorderState {
  phase: RecorderPhase;
  /** In the `ready` phase, why the last start failed. */
  pauseReason: PauseReason | null;
  elapsedMs: number;
  /** The most recent levels, the newest last. */
  levels: number[];
  /** The id of the saved narration, in the `saved` phase. */
  narrationId: string | null;
}

export const INITIAL_RECORDER_STATE: RecorderState = {
  phase: 'loading',
  pauseReason: null,
  elapsedMs: 0,
  levels: new Array<number>(LIVE_LEVEL_COUNT).fill(0),
  narrationId: null,
};

/** True from the start of a recording until it is discarded, even before any time has elapsed. */
export function hasRecording({ phase, elapsedMs }: RecorderState): boolean {
  if (phase === 'denied') return elapsedMs > 0;
  return phase !== 'loading' && phase !== 'ready';
}
