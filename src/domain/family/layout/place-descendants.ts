import { uniq } from 'es-toolkit';
import { compareByBirth } from '../graph';
import {
  createCluster,
  packBranch,
  placeBeside,
  shiftVertices,
} from './packing';
import { getOtherPartner, getStemX } from './unions';
import type { Side, Union, Vertex } from './vertices';

/**
 * Places `root` at x = 0, its partners beside it, and its unplaced descendants
 * below. Returns them all, `root` first. An only partner goes on `partnerSide`.
 */
export function placeDescendants(root: Vertex, partnerSide: Side): Vertex[] {
  root.isPlaced = true;
  root.x = 0;
  const block = placePartners(root, partnerSide);

  const cluster = createCluster();
  let offsetSum = 0;
  let placedUnionCount = 0;
  for (const union of listUnionsFromLeft(block)) {
    const children: Vertex[] = [];
    for (const child of union.children) {
      if (child.isPlaced) continue;
      const side = choosePartnerSide(child, union);
      packBranch(cluster, placeDescendants(child, side), 'right');
      children.push(child);
    }
    const [firstChild] = children;
    const lastChild = children.at(-1);
    if (!firstChild || !lastChild) continue;
    offsetSum += getStemX(union) - (firstChild.x + lastChild.x) / 2;
    placedUnionCount++;
  }
  shiftVertices(cluster.vertices, offsetSum / Math.max(placedUnionCount, 1));
  return [...block, ...cluster.vertices];
}

/** Marks the unplaced partners of `vertex`, and theirs, as placed. Lists them outward. */
export function claimPartners(vertex: Vertex): Vertex[] {
  return claimPartnerChains(vertex).flat();
}

/** Lists one chain for each partner: that partner, then their other partners. */
function claimPartnerChains(vertex: Vertex): Vertex[][] {
  const partners: Vertex[] = [];
  for (const union of sortByFirstChild(vertex.unions)) {
    const partner = getOtherPartner(union, vertex);
    if (!partner || partner.isPlaced) continue;
    partner.isPlaced = true;
    partners.push(partner);
  }
  return partners.map(partner => [partner, ...claimPartners(partner)]);
}

/** With several partners, the first goes on the left and the rest on the right. */
function placePartners(root: Vertex, partnerSide: Side): Vertex[] {
  const chains = claimPartnerChains(root);
  const firstChain = chains[0] ?? [];
  if (chains.length < 2) {
    placeBeside(root, firstChain, partnerSide);
    return [root, ...firstChain];
  }
  const others = chains.slice(1).flat();
  placeBeside(root, firstChain, 'left');
  placeBeside(root, others, 'right');
  return [root, ...firstChain, ...others];
}

/** The eldest's partner goes on the outside, which keeps the siblings' line short. */
function choosePartnerSide(child: Vertex, { children }: Union): Side {
  const isEldest = children.length > 1 && child === children[0];
  const hasPartnerWithParents = child.partners.some(
    partner => partner.parents.length > 0,
  );
  return isEldest && !hasPartnerWithParents ? 'left' : 'right';
}

function sortByFirstChild(unions: Union[]): Union[] {
  return [...unions].sort(({ children: [first] }, { children: [second] }) =>
    first && second
      ? compareByBirth(first.node, second.node)
      : Number(!first) - Number(!second),
  );
}

function listUnionsFromLeft(block: Vertex[]): Union[] {
  const unions = uniq(block.flatMap(vertex => vertex.unions));
  return unions.sort((first, second) => getStemX(first) - getStemX(second));
}
