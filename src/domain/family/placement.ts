import type { Person } from '../person';
import {
  buildFamilyGraph,
  isSameLink,
  listSiblings,
  type FamilyNode,
  type RelationLink,
} from './graph';
import {
  createUnknownPersonError,
  FamilyRuleError,
  validateRelation,
  type Family,
} from './validate-relation';

export const PLACEMENT_KINDS = [
  'parent',
  'partner',
  'sibling',
  'child',
] as const;
export type PlacementKind = (typeof PLACEMENT_KINDS)[number];

/** What a person is to the anchor. */
export type Placement = { anchorId: string } & (
  | {
      kind: 'parent';
      /** The anchor's other parent, when the two are partners. */
      partnerId?: string;
      /** The anchor's siblings who have this parent too. */
      siblingIds?: string[];
    }
  | { kind: 'partner' }
  | {
      kind: 'sibling';
      /** Defaults to all of `listShareableParents`. */
      sharedParentIds?: string[];
    }
  | { kind: 'child'; otherParentId?: string }
);

/**
 * Returns `family` with the relations that `placement` implies for `personId`.
 * Throws FamilyRuleError when one of them breaks a rule.
 */
export function applyPlacement(
  family: Family,
  personId: string,
  placement: Placement,
  createPlaceholder: () => Person,
): Family {
  const { anchorId } = placement;
  switch (placement.kind) {
    case 'partner':
      return addLink(family, createPartnerLink(anchorId, personId));
    case 'parent': {
      const { partnerId, siblingIds = [] } = placement;
      return addMissingLinks(
        addLink(family, createParentLink(personId, anchorId)),
        [
          ...siblingIds.map(id => createParentLink(personId, id)),
          ...(partnerId ? [createPartnerLink(partnerId, personId)] : []),
        ],
      );
    }
    case 'child': {
      const { otherParentId } = placement;
      return addMissingLinks(
        addLink(family, createParentLink(anchorId, personId)),
        otherParentId ? [createParentLink(otherParentId, personId)] : [],
      );
    }
    case 'sibling':
      return addSibling(family, personId, placement, createPlaceholder);
  }
}

export function createParentLink(
  parentId: string,
  childId: string,
): RelationLink {
  return { kind: 'parent', fromPersonId: parentId, toPersonId: childId };
}

export function createPartnerLink(
  firstId: string,
  secondId: string,
): RelationLink {
  return { kind: 'partner', fromPersonId: firstId, toPersonId: secondId };
}

export function findPlaceholderParent(
  node: FamilyNode | undefined,
): FamilyNode | undefined {
  return node?.parents.find(parent => parent.person.isPlaceholder);
}

/** The anchor's parents or, when it has none, those of a sibling who is already in the tree. */
export function listShareableParents(
  anchor: FamilyNode,
  sibling: FamilyNode | undefined,
): FamilyNode[] {
  return anchor.parents.length > 0 ? anchor.parents : (sibling?.parents ?? []);
}

function addSibling(
  family: Family,
  personId: string,
  { anchorId, sharedParentIds }: Extract<Placement, { kind: 'sibling' }>,
  createPlaceholder: () => Person,
): Family {
  const { nodesById } = buildFamilyGraph(family.people, family.relations);
  const anchor = nodesById.get(anchorId);
  const sibling = nodesById.get(personId);
  if (!anchor || !sibling) throw createUnknownPersonError();
  if (anchor === sibling || listSiblings(anchor).includes(sibling)) {
    throw new FamilyRuleError(
      'duplicate',
      `${anchor.person.name} and ${sibling.person.name} already share a parent.`,
    );
  }

  const knownParents = listShareableParents(anchor, sibling);
  const placeholders = knownParents.length > 0 ? [] : [createPlaceholder()];
  const parents = [
    ...knownParents.map(({ person }) => person),
    ...placeholders,
  ];
  const sharedParents =
    sharedParentIds && knownParents.length > 0
      ? parents.filter(({ id }) => sharedParentIds.includes(id))
      : parents;
  if (sharedParents.length === 0) {
    throw new FamilyRuleError(
      'noSharedParent',
      'Choose at least one parent that they share.',
    );
  }
  return addMissingLinks(
    { ...family, people: [...family.people, ...placeholders] },
    sharedParents.flatMap(({ id }) => [
      createParentLink(id, anchorId),
      createParentLink(id, personId),
    ]),
  );
}

function addMissingLinks(family: Family, links: RelationLink[]): Family {
  return links.reduce(
    (current, link) =>
      current.relations.some(relation => isSameLink(relation, link))
        ? current
        : addLink(current, link),
    family,
  );
}

/** A parent fills in the child's placeholder parent, unless they are its partner. */
function addLink(family: Family, link: RelationLink): Family {
  const { nodesById } = buildFamilyGraph(family.people, family.relations);
  const child = nodesById.get(link.toPersonId);
  const placeholder = findPlaceholderParent(child);
  const isLinkedPerson = ({ person }: FamilyNode): boolean =>
    person.id === link.fromPersonId;
  const isNewParent =
    link.kind === 'parent' && !child?.parents.some(isLinkedPerson);
  if (
    isNewParent &&
    placeholder &&
    !placeholder.partners.some(isLinkedPerson)
  ) {
    return replacePlaceholder(family, placeholder, link.fromPersonId);
  }
  const error = validateRelation(family, link);
  if (error) throw error;
  return { ...family, relations: [...family.relations, link] };
}

function replacePlaceholder(
  family: Family,
  placeholder: FamilyNode,
  personId: string,
): Family {
  const people = family.people.filter(person => person !== placeholder.person);
  const { children, parents, partners } = placeholder;
  return addMissingLinks({ ...family, people }, [
    ...children.map(({ person }) => createParentLink(personId, person.id)),
    ...parents.map(({ person }) => createParentLink(person.id, personId)),
    ...partners.map(({ person }) => createPartnerLink(person.id, personId)),
  ]);
}
