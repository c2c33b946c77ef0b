import { chunk } from 'es-toolkit';

/** The cosine similarity from which a moment is related to a query. */
export const MIN_SIMILARITY = 0.5;

const EMPTY_VECTOR = new Float32Array(0);

export interface MomentEmbedding {
  momentId: string;
  /** Has unit length, so a dot product is a cosine. */
  vector: Float32Array;
}

export interface RelatedMoment {
  momentId: string;
  similarity: number;
}

export function scanEmbeddings(
  embeddings: MomentEmbedding[],
  queryVector: Float32Array,
): RelatedMoment[] {
  const related: RelatedMoment[] = [];
  // Hermes reads a plain array faster than a typed one.
  const queryValues = Array.from(queryVector);
  for (const group of chunk(embeddings, 4)) {
    const similarities = computeFourDotProducts(queryValues, group);
    group.forEach(({ momentId }, index) => {
      const similarity = similarities[index] ?? 0;
      if (similarity >= MIN_SIMILARITY) related.push({ momentId, similarity });
    });
  }
  return related;
}

/**
 * Hermes interprets every instruction, so four vectors share one loop and one
 * read of each of `queryValues`. A vector that `group` lacks has the product 0.
 */
function computeFourDotProducts(
  queryValues: number[],
  group: MomentEmbedding[],
): number[] {
  const first = group[0]?.vector ?? EMPTY_VECTOR;
  const second = group[1]?.vector ?? EMPTY_VECTOR;
  const third = group[2]?.vector ?? EMPTY_VECTOR;
  const fourth = group[3]?.vector ?? EMPTY_VECTOR;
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
