import { mapValues, sum } from 'es-toolkit';
import type { TaskOptions } from './cancellation';

/** Gives each phase of `task` its own options. Phases may run at the same time, and one may be skipped. */
export function splitTask<Phase extends string>(
  { signal, onProgress }: TaskOptions,
  weights: Record<Phase, number>,
): Record<Phase, TaskOptions> {
  const totalWeight = sum(Object.values<number>(weights));
  const finishedWeights = new Map<Phase, number>();
  let reportedPercent = 0;
  return mapValues(weights, (weight, phase) => ({
    signal,
    onProgress: (progress: number) => {
      finishedWeights.set(phase, weight * Math.min(progress, 1));
      const finishedWeight = sum([...finishedWeights.values()]);
      // Whole percents spare the screen a render for each of thousands of steps.
      const percent = Math.round((100 * finishedWeight) / totalWeight);
      if (percent <= reportedPercent) return;
      reportedPercent = percent;
      onProgress(percent / 100);
    },
  }));
}
