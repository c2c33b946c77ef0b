import type { AssetReader } from '@/services/file-system';
import type { Embedder } from '@/services/search';
import { loadWordVectorModel, type WordVectorModel } from './word-vector-model';

/** Change it with the asset, the model's code or the passages, so that stored embeddings are redone. */
const MODEL_VERSION = 'glove-wordnet-5';

/** Loads the model on first use, and again after a failure. */
export function createWordVectorEmbedder(assetReader: AssetReader): Embedder {
  let modelPromise: Promise<WordVectorModel> | undefined;

  async function loadModel(): Promise<WordVectorModel> {
    modelPromise ??= loadWordVectorModel(assetReader);
    try {
      return await modelPromise;
    } catch (error) {
      modelPromise = undefined;
      throw error;
    }
  }

  return {
    modelVersion: MODEL_VERSION,
    embedText: async text => (await loadModel())(text),
  };
}
