import { delay } from 'es-toolkit';

/** What every long-running use case takes. */
export interface TaskOptions {
  signal: AbortSignal;
  /** `progress` runs from 0 to 1. */
  onProgress: (progress: number) => void;
}

export class CancelledError extends Error {
  constructor() {
    super('the task was cancelled');
  }
}

/** React Native's AbortSignal has no `throwIfAborted`. */
export function throwIfCancelled(signal: AbortSignal): void {
  if (signal.aborted) throw new CancelledError();
}

/** Lets the UI handle input and draw between two steps of a long task. */
export function yieldToEventLoop(): Promise<void> {
  return delay(0);
}
