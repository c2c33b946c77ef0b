import type { Side, Vertex } from './vertices';

/** The least distance, in columns, between the descendants of two siblings. */
const BRANCH_DISTANCE = 1.25;

/** Placed vertices, with how far each row extends outward on either side. */
export interface Cluster {
  vertices: Vertex[];
  extents: Record<Side, (number | undefined)[]>;
}

export function createCluster(): Cluster {
  return { vertices: [], extents: { left: [], right: [] } };
}

export function getSign(side: Side): number {
  return side === 'left' ? -1 : 1;
}

export function shiftVertices(vertices: Vertex[], distance: number): void {
  for (const vertex of vertices) vertex.x += distance;
}

/**
 * Adds `branch` to `cluster`, moved toward `side` just far enough to clear it.
 * `branch[0]` is in the row where the two may be a single column apart.
 */
export function packBranch(
  cluster: Cluster,
  branch: Vertex[],
  side: Side,
): void {
  const sign = getSign(side);
  const rootRow = branch[0]?.row;
  const { left, right } = cluster.extents;
  const extents = cluster.extents[side];
  let shift = 0;
  for (const { row, x } of branch) {
    const extent = extents[row];
    if (extent === undefined) continue;
    const distance = row === rootRow ? 1 : BRANCH_DISTANCE;
    shift = Math.max(shift, extent + distance - sign * x);
  }
  for (const vertex of branch) {
    const { row } = vertex;
    vertex.x += sign * shift;
    left[row] = Math.max(left[row] ?? -Infinity, -vertex.x);
    right[row] = Math.max(right[row] ?? -Infinity, vertex.x);
    cluster.vertices.push(vertex);
  }
}

/** Places `vertices` one column apart, going from `start` toward `side`. */
export function placeBeside(
  start: Vertex,
  vertices: Vertex[],
  side: Side,
): void {
  let previous = start;
  for (const vertex of vertices) {
    vertex.x = previous.x + getSign(side);
    if (side === 'left') vertex.nextInBlock = previous;
    else previous.nextInBlock = vertex;
    previous = vertex;
  }
}
