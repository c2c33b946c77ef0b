import { maxBy } from 'es-toolkit';

/** The cosine similarity from which a moment is related to a query. */
export const MIN_SIMILARITY = 0.5;
/** Below this, the best moment was more often wrong than right on the calibration sets. */
export const MIN_CLOSE_SIMILARITY = 0.58;
/** How far a moment may score below the best one, and still be shown. */
const MAX_SIMILARITY_GAP = 0.18;

const QUANTIZATION_SCALE = 127;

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
  const queryValues = Array.from(
    queryVector,
    value => value / QUANTIZATION_SCALE,
  );
  const related: RelatedMoment[] = [];
  for (const { momentId, vectors } of embeddings) {
    const scores = vectors.map(vector =>
      computeDotProduct(queryValues, vector),
    );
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

function computeDotProduct(first: number[], second: Int8Array): number {
  const { length } = first;
  let sum = 0;
  for (let index = 0; index < length; index++) {
    sum += (first[index] ?? 0) * (second[index] ?? 0);
  }
  return sum;
}
