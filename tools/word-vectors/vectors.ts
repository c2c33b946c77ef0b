export type Vector = Float32Array;

/** Word vectors, in descending order of frequency. */
export type WordVectors = Map<string, Vector>;

export const DIMENSION_COUNT = 100;

export function computeDotProduct(first: Vector, second: Vector): number {
  return first.reduce(
    (sum, value, index) => sum + value * (second[index] ?? 0),
    0,
  );
}

export function addScaledVector(
  target: Vector,
  source: Vector,
  factor: number,
): void {
  source.forEach((value, index) => {
    target[index] = (target[index] ?? 0) + value * factor;
  });
}

export function normalizeVector(vector: Vector): Vector {
  const length = Math.hypot(...vector) || 1;
  return vector.map(value => value / length);
}

/** Returns the weighted sum of `terms`, scaled to unit length. */
export function blendVectors(terms: [Vector, weight: number][]): Vector {
  const sum = new Float32Array(DIMENSION_COUNT);
  for (const [vector, weight] of terms) addScaledVector(sum, vector, weight);
  return normalizeVector(sum);
}
