import type { Vertex, VertexSet } from './vertices';

/**
 * Links the vertices so that parents are above children and partners share a
 * row, with the top row at 0. A link that contradicts earlier ones, such as the
 * last of a cycle, is left out. Parent links go first, so they take priority.
 */
export function assignRows({ vertices, verticesByNode }: VertexSet): void {
  for (const parent of vertices) {
    for (const node of parent.node.children) {
      const child = verticesByNode.get(node);
      if (child && moveDown(child, parent.row + 1, parent)) {
        parent.children.push(child);
        child.parents.push(parent);
      }
    }
  }
  for (const vertex of vertices) {
    linkPartners(vertex.parents[0], vertex.parents[1]);
    for (const node of vertex.node.partners) {
      linkPartners(vertex, verticesByNode.get(node));
    }
  }
  const topRow = vertices.reduce(
    (top, { row }) => Math.min(top, row),
    Infinity,
  );
  for (const vertex of vertices) vertex.row -= topRow;
}

function linkPartners(first?: Vertex, second?: Vertex): void {
  if (!first || !second || first.partners.includes(second)) return;
  if (
    moveDown(first, second.row, second) &&
    moveDown(second, first.row, first)
  ) {
    first.partners.push(second);
    second.partners.push(first);
  }
}

/**
 * Moves `start` down to at least `minRow`, along with the vertices linked to it.
 * Returns false, and changes nothing, when that would move `fixed`.
 */
function moveDown(start: Vertex, minRow: number, fixed: Vertex): boolean {
  if (start.row >= minRow) return true;
  const newRows = new Map<Vertex, number>();
  const queue = [{ vertex: start, row: minRow }];
  for (const { vertex, row } of queue) {
    if ((newRows.get(vertex) ?? vertex.row) >= row) continue;
    if (vertex === fixed) return false;
    newRows.set(vertex, row);
    for (const child of vertex.children) {
      queue.push({ vertex: child, row: row + 1 });
    }
    for (const partner of vertex.partners) queue.push({ vertex: partner, row });
  }
  for (const [vertex, row] of newRows) vertex.row = row;
  return true;
}
