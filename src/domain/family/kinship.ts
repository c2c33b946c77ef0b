import {
  listImmediateTerms,
  listPartnerTerms,
  type NodeTerm,
} from './close-kinship';
import { computeGenerations } from './generations';
import { haveSameParents, type FamilyGraph, type FamilyNode } from './graph';
import { formatBloodKinship, type BloodKinship } from './kinship-terms';
import { listMarriageTerms } from './marriage-kinship';

/**
 * Maps the id of everyone connected to self to what they are to self, in lower
 * case: "grandmother", "stepfather", "partner’s parent". Self has no entry.
 */
export function computeKinships(graph: FamilyGraph): Map<string, string> {
  const { self } = graph;
  const kinships = new Map<string, string>();
  if (!self) return kinships;
  const setKinship = (node: FamilyNode, kinship: string): void => {
    const { id } = node.person;
    if (node !== self && !kinships.has(id)) kinships.set(id, kinship);
  };

  const partnerTerms = listPartnerTerms(self);
  const bloodTerms = listBloodTerms(self);
  for (const [node, term] of [
    ...partnerTerms,
    ...listImmediateTerms(self),
    ...bloodTerms,
    ...listMarriageTerms(self),
  ]) {
    setKinship(node, term);
  }
  for (const [node, term] of bloodTerms) {
    for (const [partner, partnerTerm] of listPartnerTerms(node)) {
      setKinship(partner, `${term}’s ${partnerTerm}`);
    }
  }
  for (const [partner, partnerTerm] of partnerTerms) {
    for (const [node, term] of listBloodTerms(partner)) {
      setKinship(node, `${partnerTerm}’s ${term}`);
    }
  }
  // One more step covers "son-in-law’s mother".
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
  return [...kinships].map(([node, kinship]) => [
    node,
    formatBloodKinship(kinship, node.person.gender),
  ]);
}
