import { interpolateKeyframes } from './plan/keyframes';
import type { SlideRecording } from './plan/slide-content';
import type { SlidePlan } from './plan/slide-plan';

export interface RecordingPosition extends SlideRecording {
  positionMs: number;
}

interface AudioState {
  musicVolume: number;
  /** The last one that has started. It is kept past its end, so that a player's latency cuts nothing off. */
  recording: RecordingPosition | null;
}

/** Samples the plan at `timeMs` from the start of its slide. */
export function getAudioState(plan: SlidePlan, timeMs: number): AudioState {
  const recordings = plan.kind === 'moment' ? plan.recordings : [];
  const started = recordings.filter(({ startMs }) => startMs <= timeMs).at(-1);
  return {
    musicVolume: interpolateKeyframes(plan.musicGain, timeMs),
    recording: started
      ? {
          id: started.id,
          durationMs: started.durationMs,
          positionMs: timeMs - started.startMs,
        }
      : null,
  };
}
