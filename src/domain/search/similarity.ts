import { chunk, maxBy } from 'es-toolkit';

/** The cosine similarity from which a moment is related to a query. */
export const MIN_SIMILARITY = 0.5;
/** Below this, the best moment was more often wrong than right on the calibration sets. */
export const MIN_CLOSE_SIMILARITY = 0.58;
/** How far a moment may score below the best one, and still be shown. */
const MAX_SIMILARITY_GAP = 0.18;

const QUANTIZATION_SCALE = 127;
const EMPTY_VECTOR = new Int8Array(0);

export interface MomentEmbedding {
  momentId: string;
  /** From `quantizeVector`: the whole moment's, then each passage's if it has several. */
  vectors: Int8Array[];
}

export interface RelatedMoment {
  momentId: string;
  /** That of the whole moment or of its best passage, whichever is higher. */
  similarity: number;
  passageIndex: number;
}

/** Stores a vector of unit length in a quarter of the memory. */
export function quantizeVector(vector: Float32Array): Int8Array {
  return Int8Array.from(vector, value =>
    Math.round(value * QUANTIZATION_SCALE),
  );
}

export function scanEmbeddings(
  embeddings: MomentEmbedding[],
  queryVector: Float32Array,
): RelatedMoment[] {
  // Hermes reads a plain array faster than a typed one.
  const queryValues = Array.from(
    queryVector,
    value => value / QUANTIZATION_SCALE,
  );
  const similarities = chunk(
    embeddings.flatMap(({ vectors }) => vectors),
    4,
  ).flatMap(group => computeFourDotProducts(queryValues, group));

  const related: RelatedMoment[] = [];
  let offset = 0;
  for (const { momentId, vectors } of embeddings) {
    const scores = similarities.slice(offset, offset + vectors.length);
    offset += vectors.length;
    const similarity = Math.max(...scores);
    if (similarity < MIN_SIMILARITY) continue;
    related.push({
      momentId,
      similarity,
      passageIndex: findMaxIndex(scores.slice(1)),
    });
  }
  return related;
}

/** Keeps the moments that score near the best one, the closest first. */
export function selectNearBest(related: RelatedMoment[]): RelatedMoment[] {
  const best = maxBy(related, ({ similarity }) => similarity);
  const minSimilarity = (best?.similarity ?? 0) - MAX_SIMILARITY_GAP;
  return related
    .filter(({ similarity }) => similarity >= minSimilarity)
    .sort((first, second) => second.similarity - first.similarity);
}

/** Returns 0 when `values` is empty. */
function findMaxIndex(values: number[]): number {
  return Math.max(0, values.indexOf(Math.max(...values)));
}

/**
 * Hermes interprets every instruction, so four vectors share one loop and one
 * read of each of `queryValues`. A vector that `group` lacks has the product 0.
 */
function computeFourDotProducts(
  queryValues: number[],
  group: Int8Array[],
): number[] {
  const first = group[0] ?? EMPTY_VECTOR;
  const second = group[1] ?? EMPTY_VECTOR;
  const third = group[2] ?? EMPTY_VECTOR;
  const fourth = group[3] ?? EMPTY_VECTOR;
  let firstSum = 0;
  let secondSum = 0;
  let thirdSum = 0;
  let fourthSum = 0;
  for (let index = queryValues.length - 1; index >= 0; index--) {
    const queryValue = queryValues[index] ?? 0;
    firstSum += queryValue * (first[index] ?? 0);
    secondSum += queryValue * (second[index] ?? 0);
    thirdSum += queryValue * (third[index] ?? 0);
    fourthSum += queryValue * (fourth[index] ?? 0);
  }
  return [firstSum, secondSum, thirdSum, fourthSum];
}
