import {
  scanEmbeddings,
  selectNearBest,
  type MomentEmbedding,
  type RelatedMoment,
} from '@/domain/search/similarity';
import { throwIfCancelled, yieldToEventLoop } from '../cancellation';

/** Takes well under one frame on Hermes, so a keystroke never waits for the scan. */
const VECTORS_PER_SLICE = 1000;

/** Lists the moments that are related to `queryVector`, the closest first. */
export async function rankEmbeddings(
  embeddings: MomentEmbedding[],
  queryVector: Float32Array,
  signal: AbortSignal,
): Promise<RelatedMoment[]> {
  const related: RelatedMoment[] = [];
  for (const slice of sliceEmbeddings(embeddings)) {
    await yieldToEventLoop();
    throwIfCancelled(signal);
    related.push(...scanEmbeddings(slice, queryVector));
  }
  await yieldToEventLoop();
  throwIfCancelled(signal);
  return selectNearBest(related);
}

function sliceEmbeddings(embeddings: MomentEmbedding[]): MomentEmbedding[][] {
  const slices: MomentEmbedding[][] = [];
  let slice: MomentEmbedding[] = [];
  let vectorCount = 0;
  for (const embedding of embeddings) {
    slice.push(embedding);
    vectorCount += embedding.vectors.length;
    if (vectorCount >= VECTORS_PER_SLICE) {
      slices.push(slice);
      slice = [];
      vectorCount = 0;
    }
  }
  return [...slices, slice];
}
