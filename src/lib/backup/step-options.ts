import type { TaskOptions } from '../cancellation';

/** Maps one step's progress onto `start` to `end`, in whole percents to limit renders. */
export function createStepOptions(
  { signal, onProgress }: TaskOptions,
  start: number,
  end: number,
): TaskOptions {
  return {
    signal,
    onProgress: progress =>
      onProgress(Math.round((start + progress * (end - start)) * 100) / 100),
  };
}
