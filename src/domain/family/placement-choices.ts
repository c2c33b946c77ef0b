import {
  listPartnersAndCoParents,
  listSiblings,
  type FamilyNode,
} from './graph';
import { haveSameParents } from './kinship';
import { createPerson, PLACEHOLDER_NAME } from './person-input';
import {
  applyPlacement,
  findPlaceholderParent,
  type Placement,
  type PlacementKind,
} from './placement';
import {
  FamilyRuleError,
  MAX_PARENT_COUNT,
  type Family,
} from './validate-relation';

/** Answers each question of the placement with the most common case. */
export function createDefaultPlacement(
  anchor: FamilyNode,
  kind: PlacementKind,
): Placement {
  const anchorId = anchor.person.id;
  switch (kind) {
    case 'parent':
      return {
        kind,
        anchorId,
        partnerId: findOnlyKnownParent(anchor)?.person.id,
        siblingIds: listSiblingsMissingParent(anchor)
          .filter(sibling => haveSameParents(sibling, anchor))
          .map(({ person }) => person.id),
      };
    case 'partner':
    case 'sibling':
      return { kind, anchorId };
    case 'child':
      return {
        kind,
        anchorId,
        otherParentId: listPartnersAndCoParents(anchor).at(-1)?.person.id,
      };
  }
}

/** Returns the first placement that the rules allow for a new relative of `anchor`. */
export function suggestPlacement(
  family: Family,
  anchor: FamilyNode,
): Placement {
  const placements = (['parent', 'child'] as const).map(kind =>
    createDefaultPlacement(anchor, kind),
  );
  return (
    placements.find(
      placement => !findPlacementError(family, placement, null),
    ) ?? createDefaultPlacement(anchor, 'partner')
  );
}

export function findOnlyKnownParent(node: FamilyNode): FamilyNode | undefined {
  const knownParents = node.parents.filter(
    ({ person }) => !person.isPlaceholder,
  );
  return knownParents.length === 1 ? knownParents[0] : undefined;
}

/** Leaves out the siblings who get the new parent anyway, through a shared placeholder. */
export function listSiblingsMissingParent(node: FamilyNode): FamilyNode[] {
  return listSiblings(node).filter(
    sibling =>
      sibling.parents.length < MAX_PARENT_COUNT &&
      !findPlaceholderParent(sibling),
  );
}

/** Tries `placement` for `personId`, or for a new person when that is null. */
export function findPlacementError(
  family: Family,
  placement: Placement,
  personId: string | null,
): FamilyRuleError | null {
  const fields = { storyId: '', name: PLACEHOLDER_NAME, createdAt: 0 };
  const newPerson = createPerson({ ...fields, id: 'new', name: 'This person' });
  try {
    applyPlacement(
      { ...family, people: [...family.people, newPerson] },
      personId ?? newPerson.id,
      placement,
      () => createPerson({ ...fields, id: 'placeholder', isPlaceholder: true }),
    );
    return null;
  } catch (error) {
    if (error instanceof FamilyRuleError) return error;
    throw error;
  }
}
