import {
  createCluster,
  packBranch,
  placeBeside,
  shiftVertices,
} from './packing';
import { claimPartners } from './place-descendants';
import type { Side, Vertex } from './vertices';

/** A couple spreads out to stand under their own parents, up to this many columns. */
const MAX_COUPLE_DISTANCE = 2;

export interface Pedigree {
  vertex: Vertex;
  /** From left to right. An ancestor reached twice appears the first time only. */
  parents: Pedigree[];
}

/**
 * Marks the ancestors of `vertex` as placed, so that no other block takes them.
 * `outerSide` is the side of the tree that `vertex` is on, or null for the focus.
 */
export function claimPedigree(
  vertex: Vertex,
  outerSide: Side | null,
): Pedigree {
  const [union] = vertex.parentUnions;
  const parents = [union?.first, union?.second].filter(
    (parent): parent is Vertex => parent?.isPlaced === false,
  );
  for (const parent of parents) parent.isPlaced = true;
  orderCouple(parents, outerSide);
  return {
    vertex,
    parents: parents.map((parent, index) =>
      claimPedigree(parent, outerSide ?? (index === 0 ? 'left' : 'right')),
    ),
  };
}

/**
 * Places the ancestors in `pedigree` so that the line down to its vertex is at
 * x = 0, and returns them. A single parent's other relatives go on `outerSide`.
 */
export function placeAncestors(pedigree: Pedigree, outerSide: Side): Vertex[] {
  const [left, right] = pedigree.parents;
  if (!left) return [];
  if (!right) {
    left.vertex.x = 0;
    return placeBlock(left.vertex, outerSide).concat(
      placeAncestors(left, outerSide),
    );
  }

  const upperRows = placeGrandparents(left, right);
  left.vertex.nextInBlock = right.vertex;
  return placeBlock(left.vertex, 'left').concat(
    placeBlock(right.vertex, 'right'),
    upperRows,
  );
}

/** Places the ancestors of a couple side by side, and the couple below them around x = 0. */
function placeGrandparents(left: Pedigree, right: Pedigree): Vertex[] {
  const leftBranch = placeAncestors(left, 'left');
  const rightBranch = placeAncestors(right, 'right');
  const cluster = createCluster();
  shiftVertices(rightBranch, 1);
  const initialX = getRootX(rightBranch);
  packBranch(cluster, leftBranch, 'left');
  packBranch(cluster, rightBranch, 'right');

  const stemDistance = 1 + getRootX(rightBranch) - initialX;
  shiftVertices(cluster.vertices, -stemDistance / 2);
  right.vertex.x = Math.min(stemDistance, MAX_COUPLE_DISTANCE) / 2;
  left.vertex.x = -right.vertex.x;
  return cluster.vertices;
}

function getRootX(branch: Vertex[]): number {
  return branch[0]?.x ?? 0;
}

/** Places an ancestor's other partners beside it, then its siblings if none has children. */
function placeBlock(ancestor: Vertex, side: Side): Vertex[] {
  const others = claimPartners(ancestor);
  const siblings = listSiblingVertices(ancestor);
  if (!siblings.some(hasChildren)) {
    for (const sibling of side === 'left' ? siblings.reverse() : siblings) {
      if (sibling.isPlaced) continue;
      sibling.isPlaced = true;
      others.push(sibling, ...claimPartners(sibling));
    }
  }
  placeBeside(ancestor, others, side);
  return [ancestor, ...others];
}

/** A parent with side branches goes on the outside, where they cross nothing. */
function orderCouple(parents: Vertex[], outerSide: Side | null): void {
  parents.sort(
    (first, second) =>
      getSortKey(first, outerSide) - getSortKey(second, outerSide) ||
      first.node.index - second.node.index,
  );
}

function getSortKey(parent: Vertex, outerSide: Side | null): number {
  const { gender } = parent.node.person;
  const genderKey = Number(gender === 'female') - Number(gender === 'male');
  if (!outerSide || !hasSideBranches(parent)) return genderKey;
  return genderKey + (outerSide === 'left' ? -3 : 3);
}

function hasSideBranches(ancestor: Vertex): boolean {
  return (
    ancestor.unions.filter(union => union.children.length > 0).length > 1 ||
    listSiblingVertices(ancestor).some(hasChildren)
  );
}

function listSiblingVertices(vertex: Vertex): Vertex[] {
  const children = vertex.parentUnions[0]?.children ?? [];
  return children.filter(child => child !== vertex);
}

function hasChildren(vertex: Vertex): boolean {
  return vertex.unions.some(union => union.children.length > 0);
}
