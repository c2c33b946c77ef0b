import type { Person, Relation } from '../person';

export interface FamilyNode {
  person: Person;
  /** The position in `FamilyGraph.nodes`. */
  index: number;
  parents: FamilyNode[];
  /** In birth order. */
  children: FamilyNode[];
  partners: FamilyNode[];
  /** By relative. Null until a link has a qualifier, which saves a Map for each node of a large tree. */
  qualifiers: Map<FamilyNode, RelationQualifier> | null;
}

/** Sync can merge a cycle or a third parent into a graph, so readers tolerate both. */
export interface FamilyGraph {
  nodes: FamilyNode[];
  nodesById: Map<string, FamilyNode>;
  /** The first person marked `isSelf`. */
  self: FamilyNode | null;
}

/** A relation without its record fields. */
export type RelationLink = Omit<Relation, 'id' | 'storyId' | 'qualifier'> & {
  qualifier?: RelationQualifier;
};
export type RelationQualifier = Relation['qualifier'];

/** Ignores relations that are dangling, repeated or from a person to themselves. */
export function buildFamilyGraph(
  people: readonly Person[],
  relations: readonly RelationLink[],
): FamilyGraph {
  const nodesById = new Map<string, FamilyNode>();
  const nodes = people.map((person, index) => {
    const node = {
      person,
      index,
      parents: [],
      children: [],
      partners: [],
      qualifiers: null,
    };
    nodesById.set(person.id, node);
    return node;
  });
  for (const { kind, fromPersonId, toPersonId, qualifier } of relations) {
    const from = nodesById.get(fromPersonId);
    const to = nodesById.get(toPersonId);
    if (!from || !to || from === to) continue;
    connectNodes(kind, from, to);
    if (qualifier) {
      (from.qualifiers ??= new Map()).set(to, qualifier);
      (to.qualifiers ??= new Map()).set(from, qualifier);
    }
  }

  const self = nodes.find(node => node.person.isSelf) ?? null;
  return { nodes, nodesById, self };
}

/** Lists self and everyone who has a link. The others are friends. */
export function listFamilyNodes({ nodes, self }: FamilyGraph): FamilyNode[] {
  return nodes.filter(
    node =>
      node === self ||
      node.parents.length + node.children.length + node.partners.length > 0,
  );
}

/** Orders by birth date, with undated people last in the order they were added. */
export function compareByBirth(first: FamilyNode, second: FamilyNode): number {
  const firstDate = first.person.birth?.date;
  const secondDate = second.person.birth?.date;
  if (firstDate === secondDate) return first.index - second.index;
  if (firstDate === undefined) return 1;
  return secondDate === undefined || firstDate < secondDate ? -1 : 1;
}

/** Lists everyone who shares at least one parent with `node`, in birth order. */
export function listSiblings(node: FamilyNode): FamilyNode[] {
  const siblings = new Set(node.parents.flatMap(parent => parent.children));
  siblings.delete(node);
  return [...siblings].sort(compareByBirth);
}

/** Lists the parents, partners, siblings and children of `node`. */
export function listCloseRelatives(node: FamilyNode): FamilyNode[] {
  const { parents, partners, children } = node;
  return [
    ...new Set([...parents, ...partners, ...listSiblings(node), ...children]),
  ];
}

/** The order of the two nodes does not matter. */
export function getQualifier(
  first: FamilyNode,
  second: FamilyNode,
): RelationQualifier {
  return first.qualifiers?.get(second) ?? null;
}

export function haveSameParents(
  first: FamilyNode,
  second: FamilyNode,
): boolean {
  return (
    first.parents.length === second.parents.length &&
    first.parents.every(parent => second.parents.includes(parent))
  );
}

/** Lists partners, then the other parents of `node`'s children. */
export function listPartnersAndCoParents(node: FamilyNode): FamilyNode[] {
  const others = new Set([
    ...node.partners,
    ...node.children.flatMap(child => child.parents),
  ]);
  others.delete(node);
  return [...others];
}

export function isAncestorOf(candidate: FamilyNode, node: FamilyNode): boolean {
  const ancestors = new Set(node.parents);
  for (const ancestor of ancestors) {
    ancestor.parents.forEach(parent => ancestors.add(parent));
  }
  return ancestors.has(candidate);
}

/** A partner relation has no direction, so it matches either way round. */
export function isSameLink(first: RelationLink, second: RelationLink): boolean {
  if (first.kind !== second.kind) return false;
  const isSameDirection =
    first.fromPersonId === second.fromPersonId &&
    first.toPersonId === second.toPersonId;
  const isReversed =
    first.fromPersonId === second.toPersonId &&
    first.toPersonId === second.fromPersonId;
  return isSameDirection || (first.kind === 'partner' && isReversed);
}

export function connectNodes(
  kind: Relation['kind'],
  from: FamilyNode,
  to: FamilyNode,
): void {
  if (kind === 'parent' && !to.parents.includes(from)) {
    insertSorted(to.parents, from, compareByIndex);
    insertSorted(from.children, to, compareByBirth);
  } else if (kind === 'partner' && !to.partners.includes(from)) {
    insertSorted(to.partners, from, compareByIndex);
    insertSorted(from.partners, to, compareByIndex);
  }
}

/** Sorted lists make the graph independent of the order of its relations. */
function insertSorted(
  nodes: FamilyNode[],
  node: FamilyNode,
  compare: (first: FamilyNode, second: FamilyNode) => number,
): void {
  const index = nodes.findIndex(other => compare(node, other) < 0);
  if (index === -1) nodes.push(node);
  else nodes.splice(index, 0, node);
}

function compareByIndex(first: FamilyNode, second: FamilyNode): number {
  return first.index - second.index;
}
