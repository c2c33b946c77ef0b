import { throwIfCancelled, yieldToEventLoop } from '../cancellation';

/** Shorter than a frame at 60 Hz. */
const SLICE_DURATION_MS = 12;

/** A long computation that yields after each small step. */
export type Steps<Result = void> = Generator<void, Result>;

/** Runs at least one of `steps`, and more until `durationMs` has passed. */
export function runSlice<Result>(
  steps: Steps<Result>,
  durationMs: number,
): IteratorResult<void, Result> {
  const endTime = Date.now() + durationMs;
  for (;;) {
    const step = steps.next();
    if (step.done || Date.now() >= endTime) return step;
  }
}

/** Runs `steps` to the end. Between slices it awaits `onPause`, lets the UI run and checks `signal`. */
export async function runInSlices<Result>(
  steps: Steps<Result>,
  signal: AbortSignal,
  onPause?: () => Promise<void>,
): Promise<Result> {
  for (;;) {
    const step = runSlice(steps, SLICE_DURATION_MS);
    if (step.done) return step.value;
    await Promise.all([onPause?.(), yieldToEventLoop()]);
    throwIfCancelled(signal);
  }
}
