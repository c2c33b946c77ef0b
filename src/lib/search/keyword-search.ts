import type { Database } from '@/db/database';
import {
  dequeueBatch,
  isQueueEmpty,
  readQueueBatch,
} from '@/db/repositories/index-queue';
import {
  findKeywordMatches,
  replaceKeywordDocuments,
} from '@/db/repositories/keyword-index';
import { parseQuery } from '@/domain/search/query';
import type { AppServices } from '../app-services';
import { runBatches } from './run-batches';

/** Lists the ids of the moments that hold every word of `query`, the best first. */
export async function searchKeywords(
  services: Pick<AppServices, 'database'>,
  storyId: string,
  query: string,
): Promise<string[]> {
  // An update opens a write transaction, which most searches do not need.
  const isIndexCurrent = await services.database.read(connection =>
    isQueueEmpty(connection, 'keywords'),
  );
  if (!isIndexCurrent) await updateKeywordIndex(services);
  return services.database.read(connection =>
    findKeywordMatches(connection, storyId, parseQuery(query)),
  );
}

export function updateKeywordIndex(
  { database }: Pick<AppServices, 'database'>,
  signal?: AbortSignal,
): Promise<void> {
  return runBatches(() => indexNextBatch(database), signal);
}

function indexNextBatch(database: Database): Promise<boolean> {
  return database.write(async transaction => {
    const batch = await readQueueBatch(transaction, 'keywords');
    if (!batch) return false;
    await replaceKeywordDocuments(transaction, batch);
    await dequeueBatch(transaction, batch);
    return true;
  });
}
