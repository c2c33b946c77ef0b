import { createVertex, type Union, type Vertex } from './vertices';

/**
 * Groups the links of `vertices` into unions. Where a child is more than one row
 * below its parents, appends a waypoint to `vertices` for each row between.
 */
export function buildUnions(vertices: Vertex[]): Union[] {
  const unions: Union[] = [];
  const getUnion = (first: Vertex, second: Vertex | null): Union => {
    const existing = first.unions.find(
      union => getOtherPartner(union, first) === second,
    );
    if (existing) return existing;
    const union = { first, second, children: [], lane: 0 };
    first.unions.push(union);
    second?.unions.push(union);
    unions.push(union);
    return union;
  };
  const addDescent = (parentUnion: Union, child: Vertex): void => {
    let union = parentUnion;
    for (let row = union.first.row + 1; row < child.row; row++) {
      const waypoint = createVertex(child.node, row);
      waypoint.isWaypoint = true;
      vertices.push(waypoint);
      addChild(union, waypoint);
      union = getUnion(waypoint, null);
    }
    addChild(union, child);
  };

  for (const vertex of vertices) {
    for (const child of vertex.children) {
      const coParent = findCoParent(vertex, child);
      // A couple's child is added once, through its first parent.
      if (coParent !== child.parents[0]) {
        addDescent(getUnion(vertex, coParent), child);
      }
    }
    for (const partner of vertex.partners) getUnion(vertex, partner);
  }
  return unions;
}

export function getOtherPartner(union: Union, vertex: Vertex): Vertex | null {
  return union.first === vertex ? union.second : union.first;
}

export function isSideBySide(first: Vertex, second: Vertex): boolean {
  return first.nextInBlock === second || second.nextInBlock === first;
}

/** Of a couple who are not side by side, `hub` is the one with more partners. */
export function getHubAndSpoke(
  first: Vertex,
  second: Vertex,
): { hub: Vertex; spoke: Vertex } {
  return first.partners.length >= second.partners.length
    ? { hub: first, spoke: second }
    : { hub: second, spoke: first };
}

/** Under 0.5, so that a spoke's stem misses that of a couple who share its gap. */
const SHARED_GAP_OFFSET = 0.45;

/** Returns where the line to the children leaves the parents' row. */
export function getStemX({ first, second }: Union): number {
  if (!second) return first.x;
  if (isSideBySide(first, second)) return (first.x + second.x) / 2;
  const { hub, spoke } = getHubAndSpoke(first, second);
  const offset = spoke.partners.length > 1 ? SHARED_GAP_OFFSET : 0.5;
  return spoke.x + Math.sign(hub.x - spoke.x) * offset;
}

function addChild(union: Union, child: Vertex): void {
  union.children.push(child);
  if (union.second) child.parentUnions.unshift(union);
  else child.parentUnions.push(union);
}

/** A third parent, or one in another row, has no co-parent and gets its own line. */
function findCoParent(parent: Vertex, child: Vertex): Vertex | null {
  const [first, second] = child.parents;
  if (!first || !second || !first.partners.includes(second)) return null;
  if (parent === first) return second;
  return parent === second ? first : null;
}
