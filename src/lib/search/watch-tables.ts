import { getTableName, type Table } from 'drizzle-orm';
import type { Database } from '@/db/database';

interface TableWatcher {
  tables: Table[];
  /** The time from the start, or from a write, to the run. */
  delayMs: number;
  runTask: (signal: AbortSignal) => Promise<void>;
}

/**
 * Runs a task once, and again after each write to `tables`. Runs never overlap,
 * and a failed run is repeated after the next write. Returns the function that stops it.
 */
export function watchTables(
  database: Database,
  { tables, delayMs, runTask }: TableWatcher,
): () => void {
  const controller = new AbortController();
  const { signal } = controller;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let lastRun = Promise.resolve();

  function scheduleRun(): void {
    timer ??= setTimeout(() => {
      lastRun = lastRun
        .then(() => {
          timer = undefined;
          return signal.aborted ? undefined : runTask(signal);
        })
        .catch((error: unknown) => {
          if (!signal.aborted) console.error(error);
        });
    }, delayMs);
  }

  const unsubscribe = database.subscribe(tableNames => {
    if (tables.some(table => tableNames.has(getTableName(table)))) {
      scheduleRun();
    }
  });
  scheduleRun();
  return () => {
    unsubscribe();
    clearTimeout(timer);
    controller.abort();
  };
}
