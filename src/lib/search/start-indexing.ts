import { INDEXED_TABLES } from '@/db/repositories/index-queue';
import { settings } from '@/db/schema/device';
import type { AppServices } from '../app-services';
import { getEmbeddingIndex } from './embedding-index';
import { updateKeywordIndex } from './keyword-search';
import { reconcileSystemIndex, repairSystemIndex } from './system-index';
import { watchTables } from './watch-tables';

/** Prevents indexing from delaying the first screen or a save's transition. */
const SEARCH_INDEX_DELAY_MS = 5000;

/** Keeps the keyword index and the embeddings current. Returns the function that stops it. */
export function startSearchIndexing(
  services: Pick<AppServices, 'database' | 'embedder'>,
): () => void {
  return watchTables(services.database, {
    tables: INDEXED_TABLES,
    delayMs: SEARCH_INDEX_DELAY_MS,
    runTask: async signal => {
      await updateKeywordIndex(services, signal);
      // Search itself reports a model that cannot be loaded.
      await Promise.allSettled([
        getEmbeddingIndex(services).updateEmbeddings(signal),
      ]);
    },
  });
}

/** Keeps the system index current. Returns the function that stops it. */
export function startSystemIndexing(
  services: Pick<AppServices, 'database' | 'systemIndex'>,
): () => void {
  let isRepaired = false;
  return watchTables(services.database, {
    tables: [...INDEXED_TABLES, settings],
    // A moment that became Private must leave the index before the app is suspended.
    delayMs: 0,
    runTask: async signal => {
      await reconcileSystemIndex(services, signal);
      if (isRepaired || signal.aborted) return;
      await repairSystemIndex(services, signal);
      isRepaired = true;
    },
  });
}
