import { chunk } from 'es-toolkit';
import {
  scanEmbeddings,
  type MomentEmbedding,
  type RelatedMoment,
} from '@/domain/search/similarity';
import { throwIfCancelled, yieldToEventLoop } from '../cancellation';

/** Takes well under one frame on Hermes, so a keystroke never waits for the scan. */
export const SCAN_CHUNK_SIZE = 2000;

/** Lists the ids of the moments that are related to `queryVector`, the closest first. */
export async function rankEmbeddings(
  embeddings: MomentEmbedding[],
  queryVector: Float32Array,
  signal: AbortSignal,
): Promise<string[]> {
  const related: RelatedMoment[] = [];
  for (const group of chunk(embeddings, SCAN_CHUNK_SIZE)) {
    await yieldToEventLoop();
    throwIfCancelled(signal);
    related.push(...scanEmbeddings(group, queryVector));
  }
  return related
    .sort((first, second) => second.similarity - first.similarity)
    .map(({ momentId }) => momentId);
}
