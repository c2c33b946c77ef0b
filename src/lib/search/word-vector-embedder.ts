import { tokenizeText } from '@/domain/search/tokens';
import { MIN_SIMILARITY } from '@/domain/search/similarity';
import type { AssetReader } from '@/services/file-system';
import type { Embedder } from '@/services/search';
import {
  decodeWordVectors,
  WORD_DIMENSION_COUNT,
  WORD_VECTORS_ASSET_NAME,
  type WordVectorLookup,
} from './word-vector-file';

/** Change it with the asset or the calibration, so that stored embeddings are redone. */
const MODEL_VERSION = 'glove-wordnet-2';

/** The least length of a title's vector, relative to that of the text below it. */
const MIN_TITLE_RATIO = 0.6;

/** The cosine of two word-vector means above which their texts are related. */
const RELATED_COSINE = 0.185;

/**
 * The share of an embedding's squared length that one constant dimension holds.
 * It maps a cosine c to share + (1 - share) * c, and RELATED_COSINE to MIN_SIMILARITY.
 */
const CONSTANT_SHARE = (MIN_SIMILARITY - RELATED_COSINE) / (1 - RELATED_COSINE);

/** Embeds a text as the weighted mean of its words' vectors. */
export function createWordVectorEmbedder(assetReader: AssetReader): Embedder {
  let lookupPromise: Promise<WordVectorLookup> | undefined;

  async function loadModel(): Promise<WordVectorLookup> {
    lookupPromise ??= assetReader
      .readAsset(WORD_VECTORS_ASSET_NAME)
      .then(decodeWordVectors);
    try {
      return await lookupPromise;
    } catch (error) {
      lookupPromise = undefined;
      throw error;
    }
  }

  return {
    modelVersion: MODEL_VERSION,
    embedText: async text => calibrateVector(sumLines(await loadModel(), text)),
  };
}

/** The first line is a title, which a long text must not outweigh. */
function sumLines(findVector: WordVectorLookup, text: string): Float32Array {
  const [firstLine = '', ...otherLines] = text.split('\n');
  const title = sumWordVectors(findVector, firstLine);
  const body = sumWordVectors(findVector, otherLines.join(' '));
  const lengthRatio = Math.hypot(...body) / (Math.hypot(...title) || 1);
  const titleWeight = Math.max(1, MIN_TITLE_RATIO * lengthRatio);
  return title.map((value, index) => value * titleWeight + (body[index] ?? 0));
}

function sumWordVectors(
  findVector: WordVectorLookup,
  text: string,
): Float32Array {
  const sum = new Float32Array(WORD_DIMENSION_COUNT);
  for (const { term } of tokenizeText(text)) {
    const vector = findVector(term);
    if (!vector) continue;
    const { scale, components } = vector;
    for (let index = 0; index < WORD_DIMENSION_COUNT; index++) {
      sum[index] = (sum[index] ?? 0) + scale * (components[index] ?? 0);
    }
  }
  return sum;
}

function calibrateVector(vector: Float32Array): Float32Array | null {
  const length = Math.hypot(...vector);
  if (length === 0) return null;
  const scale = Math.sqrt(1 - CONSTANT_SHARE) / length;
  return Float32Array.of(
    ...vector.map(value => value * scale),
    Math.sqrt(CONSTANT_SHARE),
  );
}
