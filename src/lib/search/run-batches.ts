import { yieldToEventLoop } from '../cancellation';

/** Repeats `runBatch` until it returns false, meaning no work was left, or `signal` aborts. */
export async function runBatches(
  runBatch: () => Promise<boolean>,
  signal?: AbortSignal,
): Promise<void> {
  while (!signal?.aborted && (await runBatch())) await yieldToEventLoop();
}
