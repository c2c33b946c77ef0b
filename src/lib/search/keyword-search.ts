import { intersection, union } from 'es-toolkit';
import type { Connection, Database } from '@/db/database';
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
import { listMomentIdsInPeriod } from '@/db/repositories/moment-periods';
import { listAllPhrases, type SearchQuery } from '@/domain/search/query';
import type { AppServices } from '../app-services';
import { readQuery } from './read-query';
import { runBatches } from './run-batches';

/** Lists the ids of the moments that match the words and the date of `input`, the best first. */
export async function searchKeywords(
  services: Pick<AppServices, 'clock' | 'database'>,
  storyId: string,
  input: string,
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
  const query = await readQuery(services, storyId, input);
  return services.database.read(connection =>
    findMatches(connection, storyId, query),
  );
}

async function findMatches(
  connection: Connection,
  storyId: string,
  query: SearchQuery,
): Promise<string[]> {
  const { phrases, date } = query;
  const literalIds = await findKeywordMatches(
    connection,
    storyId,
    listAllPhrases(query),
  );
  if (!date) return literalIds;

  const periodIds = await listMomentIdsInPeriod(connection, storyId, date);
  const datedIds =
    phrases.length > 0
      ? intersection(
          await findKeywordMatches(connection, storyId, phrases),
          periodIds,
        )
      : periodIds;
  // Without a year, "June" is as likely to be a person.
  return date.isAnnual
    ? union(literalIds, datedIds)
    : union(datedIds, literalIds);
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
