/** The cosine similarity from which a moment is related to a query. */
export const MIN_SIMILARITY = 0.5;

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
  for (const { momentId, vector } of embeddings) {
    const similarity = computeDotProduct(queryValues, vector);
    if (similarity >= MIN_SIMILARITY) related.push({ momentId, similarity });
  }
  return related;
}

/** Takes four terms a step, because Hermes interprets the loop's own instructions too. */
function computeDotProduct(first: number[], second: Float32Array): number {
  let sum = 0;
  let index = first.length;
  while (index >= 4) {
    sum +=
      (first[--index] ?? 0) * (second[index] ?? 0) +
      (first[--index] ?? 0) * (second[index] ?? 0) +
      (first[--index] ?? 0) * (second[index] ?? 0) +
      (first[--index] ?? 0) * (second[index] ?? 0);
  }
  while (index > 0) sum += (first[--index] ?? 0) * (second[index] ?? 0);
  return sum;
}
