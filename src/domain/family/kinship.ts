import { computeGenerations } from './generations';
import { listSiblings, type FamilyGraph, type FamilyNode } from './graph';
import { formatBloodKinship, type BloodKinship } from './kinship-terms';

/**
 * Maps the id of everyone connected to self to what they are to self, in lower
 * case: "grandmother", "half-sibling", "partner’s parent". Self has no entry.
 */
export function computeKinships(graph: FamilyGraph): Map<string, string> {
  const { self } = graph;
  const kinships = new Map<string, string>();
  if (!self) return kinships;
  const setKinship = (node: FamilyNode, kinship: string): void => {
    const { id } = node.person;
    if (node !== self && !kinships.has(id)) kinships.set(id, kinship);
  };

  self.partners.forEach(partner => setKinship(partner, 'partner'));
  const bloodTerms = listBloodTerms(self);
  bloodTerms.forEach(([node, term]) => setKinship(node, term));
  for (const [node, term] of bloodTerms) {
    node.partners.forEach(partner => setKinship(partner, `${term}’s partner`));
  }
  for (const partner of self.partners) {
    for (const [node, term] of listBloodTerms(partner)) {
      setKinship(node, `partner’s ${term}`);
    }
  }
  // One more step covers in-laws such as "daughter’s partner’s mother".
  for (const [id, kinship] of [...kinships]) {
    for (const [node, term] of listImmediateTerms(graph.nodesById.get(id))) {
      setKinship(node, `${kinship}’s ${term}`);
    }
  }
  for (const id of computeGenerations(self).keys()) {
    if (id !== self.person.id && !kinships.has(id))
      kinships.set(id, 'relative');
  }
  return kinships;
}

type NodeTerm = [node: FamilyNode, term: string];

/** Lists the parents, partners, siblings and children of `node`, with what each is to it. */
export function listImmediateTerms(node: FamilyNode | undefined): NodeTerm[] {
  if (!node) return [];
  return [
    ...node.parents.map(parent =>
      toNodeTerm(parent, { upCount: 1, downCount: 0, isHalf: false }),
    ),
    ...node.partners.map((partner): NodeTerm => [partner, 'partner']),
    ...listSiblings(node).map(sibling =>
      toNodeTerm(sibling, {
        upCount: 1,
        downCount: 1,
        isHalf: !haveSameParents(node, sibling),
      }),
    ),
    ...node.children.map(child =>
      toNodeTerm(child, { upCount: 0, downCount: 1, isHalf: false }),
    ),
  ];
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

function toNodeTerm(node: FamilyNode, kinship: BloodKinship): NodeTerm {
  return [node, formatBloodKinship(kinship, node.person.gender)];
}

/** The nearest common ancestor decides where there are several. */
function listBloodTerms(origin: FamilyNode): NodeTerm[] {
  const kinships = new Map<FamilyNode, BloodKinship>([
    [origin, { upCount: 0, downCount: 0, isHalf: false }],
  ]);
  const directLine = [{ ancestor: origin, lineChild: origin, upCount: 0 }];
  for (const { ancestor: lineChild, upCount: childUpCount } of directLine) {
    const upCount = childUpCount + 1;
    for (const ancestor of lineChild.parents) {
      if (kinships.has(ancestor)) continue;
      kinships.set(ancestor, { upCount, downCount: 0, isHalf: false });
      directLine.push({ ancestor, lineChild, upCount });
    }
  }

  for (const { ancestor, lineChild, upCount } of directLine) {
    const queue = ancestor.children.map(node => ({
      node,
      downCount: 1,
      isHalf: upCount > 0 && !haveSameParents(node, lineChild),
    }));
    for (const { node, downCount, isHalf } of queue) {
      if (kinships.has(node)) continue;
      kinships.set(node, { upCount, downCount, isHalf });
      for (const child of node.children) {
        queue.push({ node: child, downCount: downCount + 1, isHalf });
      }
    }
  }
  kinships.delete(origin);
  return [...kinships].map(([node, kinship]) => toNodeTerm(node, kinship));
}
