import { sum } from 'es-toolkit';

/** Combines the progress of several stages, which may run at the same time. */
export function createProgressReporter<Stage extends string>(
  weights: Record<Stage, number>,
  onProgress: (progress: number) => void,
): (stage: Stage, stageProgress: number) => void {
  const totalWeight = sum(Object.values<number>(weights));
  const finishedWeights = new Map<Stage, number>();
  let reportedPercent = 0;
  return (stage, stageProgress) => {
    finishedWeights.set(stage, weights[stage] * Math.min(stageProgress, 1));
    const progress = sum([...finishedWeights.values()]) / totalWeight;
    // Whole percents spare the screen a render for each of thousands of steps.
    const percent = Math.round(100 * progress);
    if (percent <= reportedPercent) return;
    reportedPercent = percent;
    onProgress(percent / 100);
  };
}
