import { throwIfCancelled, yieldToEventLoop } from '../cancellation';

/** Shorter than a frame at 60 Hz. */
const SLICE_DURATION_MS = 12;

/** Runs `steps` to the end, pausing for the UI and checking `signal` between slices. */
export async function runInSlices<Result>(
  steps: Generator<void, Result>,
  signal: AbortSignal,
): Promise<Result> {
  let sliceStartTime = Date.now();
  for (;;) {
    const step = steps.next();
    if (step.done) return step.value;
    if (Date.now() - sliceStartTime >= SLICE_DURATION_MS) {
      await yieldToEventLoop();
      throwIfCancelled(signal);
      sliceStartTime = Date.now();
    }
  }
}
