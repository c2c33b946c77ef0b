import { chunk, groupBy, uniq } from 'es-toolkit';
import {
  getQualifier,
  type FamilyGraph,
  type FamilyNode,
  type RelationLink,
} from '@/domain/family/graph';
import { createParentLink, createPartnerLink } from '@/domain/family/links';

/** Parents with their children, a couple without any, or self before anyone is linked. */
export interface Household {
  parents: FamilyNode[];
  children: FamilyNode[];
}

/** Returns how many of a household's children fit side by side. */
type CountColumns = (members: FamilyNode[]) => number;

export function listMembers({ parents, children }: Household): FamilyNode[] {
  return [...children, ...parents];
}

export function listLinks({ parents, children }: Household): RelationLink[] {
  return parents.flatMap(parent => [
    ...children.map(child =>
      createParentLink(
        parent.person.id,
        child.person.id,
        getQualifier(parent, child),
      ),
    ),
    ...parents
      .filter(other => parent.partners.includes(other))
      .map(other =>
        createPartnerLink(
          parent.person.id,
          other.person.id,
          getQualifier(parent, other),
        ),
      ),
  ]);
}

/** Maps each person to their households, the one they were born into first. */
export function indexHouseholds(
  graph: FamilyGraph,
  countColumns: CountColumns,
): Map<FamilyNode, Household[]> {
  const households = listHouseholds(graph, countColumns);
  const index = new Map(
    graph.nodes.map(node => [node, new Array<Household>()]),
  );
  for (const role of ['children', 'parents'] as const) {
    for (const household of households) {
      for (const node of household[role]) index.get(node)?.push(household);
    }
  }
  for (const [node, ownHouseholds] of index) {
    if (ownHouseholds.length === 0) {
      ownHouseholds.push({ parents: [node], children: [] });
    }
  }
  return index;
}

function listHouseholds(
  { nodes }: FamilyGraph,
  countColumns: CountColumns,
): Household[] {
  const siblingGroups = groupBy(
    uniq(nodes.flatMap(node => node.children)),
    child => getKey(child.parents),
  );
  // A wide household is printed in parts of equal size, each of which repeats the parents.
  const withChildren = Object.values(siblingGroups).flatMap(siblings => {
    const parents = siblings[0]?.parents ?? [];
    const partCount = Math.ceil(
      siblings.length / countColumns([...parents, ...siblings]),
    );
    return chunk(siblings, Math.ceil(siblings.length / partCount)).map(
      children => ({ parents, children }),
    );
  });
  const withoutChildren = nodes
    .flatMap(node =>
      node.partners
        .filter(partner => partner.index > node.index)
        .map(partner => [node, partner]),
    )
    .filter(parents => !(getKey(parents) in siblingGroups))
    .map(parents => ({ parents, children: [] }));
  return [...withChildren, ...withoutChildren];
}

function getKey(parents: FamilyNode[]): string {
  return `parents ${parents.map(({ index }) => index).join()}`;
}
