import {
  getQualifier,
  type FamilyNode,
  type RelationLink,
  type RelationQualifier,
} from './graph';

export function createParentLink(
  parentId: string,
  childId: string,
  qualifier: RelationQualifier = null,
): RelationLink {
  return {
    kind: 'parent',
    fromPersonId: parentId,
    toPersonId: childId,
    qualifier,
  };
}

export function createPartnerLink(
  firstId: string,
  secondId: string,
  qualifier: RelationQualifier = null,
): RelationLink {
  return {
    kind: 'partner',
    fromPersonId: firstId,
    toPersonId: secondId,
    qualifier,
  };
}

/** Lists the links to the parents, partners and children of `node`, in that order. */
export function listNodeLinks(node: FamilyNode): RelationLink[] {
  const { id } = node.person;
  return [
    ...node.parents.map(parent =>
      createParentLink(parent.person.id, id, getQualifier(node, parent)),
    ),
    ...node.partners.map(partner =>
      createPartnerLink(id, partner.person.id, getQualifier(node, partner)),
    ),
    ...node.children.map(child =>
      createParentLink(id, child.person.id, getQualifier(node, child)),
    ),
  ];
}

/** Returns `link` with `personId` in the position of `replacedId`. */
export function redirectLink(
  link: RelationLink,
  replacedId: string,
  personId: string,
): RelationLink {
  const redirectId = (id: string): string =>
    id === replacedId ? personId : id;
  return {
    ...link,
    fromPersonId: redirectId(link.fromPersonId),
    toPersonId: redirectId(link.toPersonId),
  };
}
