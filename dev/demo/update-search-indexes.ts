import { getEmbeddingIndex } from '@/lib/search/embedding-index';
import { updateKeywordIndex } from '@/lib/search/keyword-search';
import type { NodeDevice } from '../node/node-device';

/** A phone that holds a seeded story would have indexed it long ago. */
export async function updateSearchIndexes(device: NodeDevice): Promise<void> {
  await updateKeywordIndex(device);
  await getEmbeddingIndex(device).updateEmbeddings(
    new AbortController().signal,
  );
}
