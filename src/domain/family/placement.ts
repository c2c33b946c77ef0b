import { z } from 'zod';
import { relationSchema, type Person } from '../person';
import { addLink, addMissingLinks } from './add-links';
import { computeGenerations, isGenerationAllowed } from './generations';
import {
  buildFamilyGraph,
  listSiblings,
  type FamilyNode,
  type RelationLink,
} from './graph';
import { createParentLink, createPartnerLink } from './links';
import { getShortName } from './person-text';
import {
  createUnknownPersonError,
  FamilyRuleError,
  formatGenerationLimit,
  type Family,
} from './validate-relation';

export const PLACEMENT_KINDS = [
  'parent',
  'partner',
  'sibling',
  'child',
] as const;
export type PlacementKind = (typeof PLACEMENT_KINDS)[number];

const qualifierSchema = relationSchema.shape.qualifier.optional();
const idsSchema = z.array(z.string()).optional();
const anchorSchema = z.object({
  anchorId: z.string(),
  /** Of the link that places the person. */
  qualifier: qualifierSchema,
});

/** What a person is to the anchor. */
export const placementSchema = z.discriminatedUnion('kind', [
  anchorSchema.extend({
    kind: z.literal('parent'),
    /** The anchor's other parent, when the two are or were a couple. */
    partnerId: z.string().optional(),
    partnerQualifier: qualifierSchema,
    /** The anchor's siblings who have this parent too. */
    childIds: idsSchema,
  }),
  anchorSchema.extend({
    kind: z.literal('partner'),
    /** The anchor's children who have this parent too. */
    childIds: idsSchema,
  }),
  anchorSchema.extend({
    kind: z.literal('sibling'),
    /** Defaults to all of `listShareableParents`. */
    sharedParentIds: idsSchema,
  }),
  anchorSchema.extend({
    kind: z.literal('child'),
    otherParentId: z.string().nullish(),
  }),
]);
export type Placement = z.infer<typeof placementSchema>;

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
