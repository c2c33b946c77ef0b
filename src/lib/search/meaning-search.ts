import { difference } from 'es-toolkit';
import type { AppServices } from '../app-services';
import { getEmbeddingIndex } from './embedding-index';
import { rankEmbeddings } from './rank-embeddings';

export interface MeaningResult {
  /** False when the model cannot be loaded. */
  isAvailable: boolean;
  /** The closest first. */
  momentIds: string[];
}

export async function searchMeaning(
  services: Pick<AppServices, 'database' | 'embedder'>,
  storyId: string,
  query: string,
  signal: AbortSignal,
): Promise<MeaningResult> {
  const [embedding] = await Promise.allSettled([
    services.embedder.embedText(query),
  ]);
  if (embedding.status === 'rejected') {
    return { isAvailable: false, momentIds: [] };
  }
  if (!embedding.value) return { isAvailable: true, momentIds: [] };

  const embeddings = await getEmbeddingIndex(services).readEmbeddings(storyId);
  const momentIds = await rankEmbeddings(embeddings, embedding.value, signal);
  return { isAvailable: true, momentIds };
}

/** Keyword matches are shown first, and not repeated as related. */
export function listRelatedIds(
  meaning: MeaningResult | undefined,
  matchIds: string[],
): string[] {
  return difference(meaning?.momentIds ?? [], matchIds);
}
