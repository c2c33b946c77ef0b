import { uniq } from 'es-toolkit';
import { isAncestorOf } from '../graph';
import {
  createCluster,
  getSign,
  packBranch,
  shiftVertices,
  type Cluster,
} from './packing';
import {
  claimPedigree,
  placeAncestors,
  type Pedigree,
} from './place-ancestors';
import { placeDescendants } from './place-descendants';
import { getStemX } from './unions';
import type { Side, Union, Vertex, VertexSet } from './vertices';

/**
 * Sets `x` on every vertex. The direct line goes in the middle, so that it stays
 * compact however large the family. Side branches follow outward, nearest first.
 */
export function placeVertices({ focus, vertices }: VertexSet): void {
  const cluster = createCluster();
  const pedigree = claimPedigree(focus, null);
  const partnerSide = hasCousinPartner(focus, pedigree.parents[0])
    ? 'left'
    : 'right';
  packBranch(cluster, placeDescendants(focus, partnerSide), 'right');
  const ancestors = placeAncestors(pedigree, 'left');
  packBranch(cluster, ancestors, 'right');

  const siblings = focus.parentUnions[0]?.children ?? [];
  const focusIndex = siblings.indexOf(focus);
  packChildren(cluster, siblings.slice(0, focusIndex), 0, 'left');
  packChildren(cluster, siblings.slice(focusIndex + 1), 0, 'right');

  for (let row = focus.row - 1; row >= 0; row--) {
    const unions = ancestors
      .filter(ancestor => ancestor.row === row)
      .flatMap(ancestor => ancestor.unions);
    packSideBranches(cluster, uniq(unions));
  }
  packRemainder(cluster, vertices);
}

/** Whether a partner of `focus` descends from someone in `pedigree`, and so belongs on its side. */
function hasCousinPartner(focus: Vertex, pedigree?: Pedigree): boolean {
  return (
    pedigree !== undefined &&
    (focus.partners.some(
      partner =>
        partner.isBloodRelative &&
        isAncestorOf(pedigree.vertex.node, partner.node),
    ) ||
      pedigree.parents.some(parent => hasCousinPartner(focus, parent)))
  );
}

/** Sends each union's unplaced children to the side where their line crosses least. */
function packSideBranches(cluster: Cluster, unions: Union[]): void {
  const occupiedStems = unions
    .filter(union => union.children.some(child => child.isPlaced))
    .map(getStemX);
  const branches = unions.map(union => {
    const stemX = getStemX(union);
    const leftCount = occupiedStems.filter(x => x < stemX).length;
    const rightCount = occupiedStems.filter(x => x > stemX).length;
    const side = chooseSide(leftCount - rightCount || stemX);
    const crossingCount = Math.min(leftCount, rightCount);
    return { union, stemX, side, crossingCount };
  });
  branches.sort(
    (first, second) =>
      first.crossingCount - second.crossingCount ||
      getSign(first.side) * first.stemX - getSign(second.side) * second.stemX,
  );
  for (const { union, stemX, side } of branches) {
    packChildren(cluster, union.children, stemX, side);
  }
}

/** Packs the unplaced `children` outward from `startX`, keeping their birth order. */
function packChildren(
  cluster: Cluster,
  children: Vertex[],
  startX: number,
  side: Side,
): void {
  for (const child of side === 'left' ? [...children].reverse() : children) {
    if (child.isPlaced) continue;
    const branch = placeDescendants(child, side);
    shiftVertices(branch, startX);
    packBranch(cluster, branch, side);
  }
}

/** Covers vertices that no pedigree or descent reaches, such as a third parent. */
function packRemainder(cluster: Cluster, vertices: Vertex[]): void {
  const remainder = vertices.filter(vertex => !vertex.isPlaced);
  for (const vertex of remainder.sort(
    (first, second) => first.row - second.row,
  )) {
    const childX = vertex.children.find(child => child.isPlaced)?.x ?? 0;
    packChildren(cluster, [vertex], childX, chooseSide(childX));
  }
}

function chooseSide(offset: number): Side {
  return offset > 0 ? 'right' : 'left';
}
