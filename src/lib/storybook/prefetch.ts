import { noop } from 'es-toolkit';

/**
 * Passes each item and its loaded value to `consume`, in order, while up to
 * `prefetchCount` later items load. It settles only when no load is running.
 */
export async function forEachPrefetched<Item, Value>(
  items: Item[],
  prefetchCount: number,
  load: (item: Item) => Promise<Value>,
  consume: (item: Item, value: Value) => Promise<void>,
): Promise<void> {
  const queue: { item: Item; loading: Promise<Value> }[] = [];
  const consumeFirst = async (): Promise<void> => {
    const first = queue.shift();
    if (first) await consume(first.item, await first.loading);
  };
  try {
    for (const item of items) {
      const loading = load(item);
      // A rejection is thrown by consumeFirst, and is not unhandled until then.
      loading.catch(noop);
      queue.push({ item, loading });
      if (queue.length > prefetchCount) await consumeFirst();
    }
    while (queue.length > 0) await consumeFirst();
  } finally {
    await Promise.allSettled(queue.map(({ loading }) => loading));
  }
}
