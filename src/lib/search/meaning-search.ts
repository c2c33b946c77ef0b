import { listMomentIdsInPeriod } from '@/db/repositories/moment-periods';
import { getDateFilter, type SearchQuery } from '@/domain/search/query';
import type {
  MomentEmbedding,
  RelatedMoment,
} from '@/domain/search/similarity';
import type { AppServices } from '../app-services';
import { getEmbeddingIndex } from './embedding-index';
import { searchKeywords } from './keyword-search';
import { rankEmbeddings } from './rank-embeddings';
import { readQuery } from './read-query';

export interface MeaningResult {
  /** False when the model cannot be loaded. */
  isAvailable: boolean;
  /** The closest first, without the keyword matches. */
  related: RelatedMoment[];
}

type MeaningServices = Pick<AppServices, 'clock' | 'database' | 'embedder'>;

export async function searchMeaning(
  services: MeaningServices,
  storyId: string,
  input: string,
  signal: AbortSignal,
): Promise<MeaningResult> {
  const query = await readQuery(services, storyId, input);
  const [embedding] = await Promise.allSettled([
    services.embedder.embedText(query.text),
  ]);
  if (embedding.status === 'rejected') {
    return { isAvailable: false, related: [] };
  }
  if (!embedding.value) return { isAvailable: true, related: [] };

  // A keyword match would score so high that no other moment came near it.
  const matchIds = new Set(await searchKeywords(services, storyId, input));
  const embeddings = (
    await readEmbeddingsInPeriod(services, storyId, query, signal)
  ).filter(({ momentId }) => !matchIds.has(momentId));
  const related = await rankEmbeddings(embeddings, embedding.value, signal);
  return { isAvailable: true, related };
}

async function readEmbeddingsInPeriod(
  services: MeaningServices,
  storyId: string,
  query: SearchQuery,
  signal: AbortSignal,
): Promise<MomentEmbedding[]> {
  const embeddings = await getEmbeddingIndex(services).readEmbeddings(
    storyId,
    signal,
  );
  const period = getDateFilter(query);
  if (!period) return embeddings;
  const periodIds = new Set(
    await services.database.read(connection =>
      listMomentIdsInPeriod(connection, storyId, period),
    ),
  );
  return embeddings.filter(({ momentId }) => periodIds.has(momentId));
}

/** `meaning` may answer an earlier query than `matchIds`, and so repeat one of them. */
export function listUnmatchedRelated(
  meaning: MeaningResult | undefined,
  matchIds: string[],
): RelatedMoment[] {
  const matchIdSet = new Set(matchIds);
  return (meaning?.related ?? []).filter(
    ({ momentId }) => !matchIdSet.has(momentId),
  );
}
