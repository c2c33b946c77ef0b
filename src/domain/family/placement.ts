import type { Person } from '../person';
import { computeGenerations, isGenerationAllowed } from './generations';
import {
  buildFamilyGraph,
  getQualifier,
  isSameLink,
  listSiblings,
  type FamilyNode,
  type RelationLink,
  type RelationQualifier,
} from './graph';
import { getShortName } from './person-text';
import { createStandInLink } from './stand-ins';
import {
  createUnknownPersonError,
  FamilyRuleError,
  formatGenerationLimit,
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

/** What a person is to the anchor. `qualifier` is that of the link which places them. */
export type Placement = { anchorId: string; qualifier?: RelationQualifier } & (
  | {
      kind: 'parent';
      /** The anchor's other parent, when the two are or were a couple. */
      partnerId?: string;
      partnerQualifier?: RelationQualifier;
      /** The anchor's siblings who have this parent too. */
      childIds?: string[];
    }
  | {
      kind: 'partner';
      /** The anchor's children who have this parent too. */
      childIds?: string[];
    }
  | {
      kind: 'sibling';
      /** Defaults to all of `listShareableParents`. */
      sharedParentIds?: string[];
    }
  | { kind: 'child'; otherParentId?: string | null }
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
  const { anchorId, qualifier } = placement;
  const createChildLinks = (childIds: string[] = []): RelationLink[] =>
    childIds.map(id => createParentLink(personId, id));
  switch (placement.kind) {
    case 'partner':
      return addMissingLinks(
        addLink(family, createPartnerLink(anchorId, personId, qualifier)),
        createChildLinks(placement.childIds),
      );
    case 'parent': {
      const { partnerId, partnerQualifier, childIds } = placement;
      return addMissingLinks(
        addLink(family, createParentLink(personId, anchorId, qualifier)),
        [
          ...createChildLinks(childIds),
          ...(partnerId
            ? [createPartnerLink(partnerId, personId, partnerQualifier)]
            : []),
        ],
      );
    }
    case 'child': {
      const { otherParentId } = placement;
      return addMissingLinks(
        addLink(family, createParentLink(anchorId, personId, qualifier)),
        otherParentId
          ? [createParentLink(otherParentId, personId, qualifier)]
          : [],
      );
    }
    case 'sibling':
      return addSibling(family, personId, placement, createPlaceholder);
  }
}

/** Gives `personId` the links of a placeholder, and records that they stand in for it. */
export function replacePlaceholder(
  family: Family,
  placeholderId: string,
  personId: string,
): Family {
  const { nodesById } = buildFamilyGraph(family.people, family.relations);
  const placeholder = nodesById.get(placeholderId);
  return addMissingLinks(
    {
      ...family,
      people: family.people.filter(({ id }) => id !== placeholderId),
      relations: [
        ...family.relations,
        createStandInLink(personId, placeholderId),
      ],
    },
    (placeholder ? listNodeLinks(placeholder) : []).map(link =>
      redirectLink(link, placeholderId, personId),
    ),
  );
}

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
  {
    anchorId,
    sharedParentIds,
    qualifier,
  }: Extract<Placement, { kind: 'sibling' }>,
  createPlaceholder: () => Person,
): Family {
  const { nodesById, self } = buildFamilyGraph(family.people, family.relations);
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
  const generation = computeGenerations(self).get(anchorId) ?? 0;
  if (generation < 0 && !isGenerationAllowed(generation - 1)) {
    throw new FamilyRuleError(
      'generationLimit',
      `Brothers and sisters are joined through a parent, and ${getShortName(anchor.person)}’s parents would be one generation too far back. ${formatGenerationLimit(family.subjectName)}`,
    );
  }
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
      createParentLink(id, personId, qualifier),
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
    const replaced = replacePlaceholder(
      family,
      placeholder.person.id,
      link.fromPersonId,
    );
    const relations = replaced.relations.map(relation =>
      isSameLink(relation, link) ? link : relation,
    );
    return { ...replaced, relations };
  }
  const error = validateRelation(family, link);
  if (error) throw error;
  return { ...family, relations: [...family.relations, link] };
}
