import type { Steps } from '@/domain/steps';
import { throwIfCancelled, yieldToEventLoop } from './cancellation';

/** Shorter than a frame at 60 Hz. */
const SLICE_DURATION_MS = 12;

/** Runs at least one of `steps`, and more until the slice has passed. */
export function runSlice<Result>(
  steps: Steps<Result>,
): IteratorResult<void, Result> {
  const endTime = Date.now() + SLICE_DURATION_MS;
  for (;;) {
    const step = steps.next();
    if (step.done || Date.now() >= endTime) return step;
  }
}

/** Runs `steps` to the end. Between slices it awaits `onPause`, lets the UI run and checks `signal`. */
export async function runInSlices<Result>(
  steps: Steps<Result>,
  signal?: AbortSignal,
  onPause?: () => Promise<void>,
): Promise<Result> {
  for (;;) {
    const step = runSlice(steps);
    if (step.done) return step.value;
    await Promise.all([onPause?.(), yieldToEventLoop()]);
    if (signal) throwIfCancelled(signal);
  }
}
