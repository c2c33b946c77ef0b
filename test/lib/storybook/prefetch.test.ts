import { setImmediate } from 'node:timers/promises';
import { range } from 'es-toolkit';
import { forEachPrefetched } from '@/lib/storybook/prefetch';

async function waitForTurns(turnCount: number) {
  for (let count = 0; count < turnCount; count++) await setImmediate();
}

it('consumes items in order when later ones load first', async () => {
  const consumed: string[] = [];

  await forEachPrefetched(
    [3, 2, 1],
    2,
    turnCount => waitForTurns(turnCount).then(() => `loaded ${turnCount}`),
    async (_, value) => void consumed.push(value),
  );

  expect(consumed).toEqual(['loaded 3', 'loaded 2', 'loaded 1']);
});

it('loads prefetchCount items ahead of the one being consumed', async () => {
  const load = jest.fn(async () => {});
  const loadCounts: number[] = [];

  await forEachPrefetched(
    range(5),
    2,
    load,
    async () => void loadCounts.push(load.mock.calls.length),
  );

  expect(loadCounts).toEqual([3, 4, 5, 5, 5]);
});

it('rejects with the error of a prefetched load', async () => {
  const error = new Error('item 1 is unreadable');

  const running = forEachPrefetched(
    [0, 1],
    1,
    item => (item === 1 ? Promise.reject(error) : waitForTurns(2)),
    async () => {},
  );

  await expect(running).rejects.toBe(error);
});

it('waits for running loads before it rejects', async () => {
  const loaded: number[] = [];

  await forEachPrefetched(
    [0, 5],
    1,
    turnCount => waitForTurns(turnCount).then(() => loaded.push(turnCount)),
    () => Promise.reject(new Error('disk is full')),
  ).catch(() => {});

  expect(loaded).toEqual([0, 5]);
});
