import type { Database } from '@/db/database';
import { DatabaseFullError } from '@/db/errors';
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
  try {
    if (!isIndexCurrent) await updateKeywordIndex(services);
  } catch (error) {
    // On a full disk, an index that lacks the latest edits still answers.
    if (!(error instanceof DatabaseFullError)) throw error;
  }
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
