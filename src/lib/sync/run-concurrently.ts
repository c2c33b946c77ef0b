import { range } from 'es-toolkit';

const MAX_CONCURRENT_REQUESTS = 4;

/**
 * Runs `callback` on a few items at a time. After a failure it starts no more,
 * and rejects once the running ones have settled, so no work outlives the call.
 */
export async function runConcurrently<Item>(
  items: Item[],
  callback: (item: Item) => Promise<void>,
): Promise<void> {
  const queue = items.values();
  const errors: unknown[] = [];
  async function runWorker(): Promise<void> {
    for (const item of queue) {
      if (errors.length > 0) return;
      await callback(item).catch((error: unknown) => errors.push(error));
    }
  }
  await Promise.all(range(MAX_CONCURRENT_REQUESTS).map(runWorker));
  if (errors.length > 0) throw errors[0];
}
