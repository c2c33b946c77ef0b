import { CloudError } from '../sync/cloud-error';

export const REQUEST_TIMEOUT_MS = 30_000;
/** Long enough for four photos at once on a slow mobile connection. */
export const TRANSFER_TIMEOUT_MS = 180_000;

/** Rejects as `unreachable`, and aborts `signal`, once `timeoutMs` has passed. */
export function runWithTimeout<T>(
  timeoutMs: number,
  operation: (signal: AbortSignal) => Promise<T>,
): Promise<T> {
  return new Promise((resolve, reject) => {
    const controller = new AbortController();
    const timer = setTimeout(() => {
      reject(new CloudError('unreachable', `no result in ${timeoutMs} ms`));
      controller.abort();
    }, timeoutMs);
    void operation(controller.signal)
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}
