import {
  listPartnersAndCoParents,
  getQualifier,
  listSiblings,
  type FamilyNode,
} from './graph';
import { createPerson, PLACEHOLDER_NAME } from './person-input';
import { findPlaceholderParent } from './add-links';
import {
  applyPlacement,
  type Placement,
  type PlacementKind,
} from './placement';
import {
  catchRuleError,
  type FamilyRuleError,
  MAX_PARENT_COUNT,
  type Family,
} from './validate-relation';

const PREVIEW_FIELDS = { storyId: '', name: PLACEHOLDER_NAME, createdAt: 0 };

/** Answers a question of the placement only where the tree leaves one likely answer. */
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
      };
    case 'partner':
    case 'sibling':
      return { kind, anchorId };
    case 'child': {
      const [partner, ...others] = listPartnersAndCoParents(anchor);
      const isOnlyChoice =
        partner &&
        others.length === 0 &&
        getQualifier(anchor, partner) !== 'former';
      return {
        kind,
        anchorId,
        otherParentId: isOnlyChoice ? partner.person.id : undefined,
      };
    }
  }
}

/** Returns the request to show while a question of `placement` has no answer, or null. */
export function findUnansweredQuestion(
  anchor: FamilyNode,
  placement: Placement,
  relative: FamilyNode | undefined,
): string | null {
  switch (placement.kind) {
    case 'parent':
    case 'partner':
      return placement.childIds ||
        listPossibleChildren(anchor, placement.kind, relative).length === 0
        ? null
        : 'Choose an answer under “Also the parent of”.';
    case 'child':
      return placement.otherParentId !== undefined ||
        listPartnersAndCoParents(anchor).length === 0
        ? null
        : 'Choose who the other parent is.';
    case 'sibling':
      return null;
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

/**
 * Lists who else could be a child of the anchor's new parent or partner. Leaves out
 * the siblings who get a new parent anyway, through a shared placeholder.
 */
export function listPossibleChildren(
  anchor: FamilyNode,
  kind: 'parent' | 'partner',
  relative: FamilyNode | undefined,
): FamilyNode[] {
  const candidates =
    kind === 'parent'
      ? listSiblings(anchor).filter(sibling => !findPlaceholderParent(sibling))
      : anchor.children;
  return candidates.filter(
    node =>
      node !== relative &&
      node.parents.length < MAX_PARENT_COUNT &&
      !relative?.children.includes(node),
  );
}

/** Applies `placement` without storing it. Throws FamilyRuleError as `applyPlacement` does. */
export function previewPlacement(
  family: Family,
  personId: string,
  placement: Placement,
): Family {
  return applyPlacement(family, personId, placement, () =>
    createPerson({ ...PREVIEW_FIELDS, id: 'placeholder', isPlaceholder: true }),
  );
}

/** Tries `placement` for `personId`, or for a new person when that is null. */
export function findPlacementError(
  family: Family,
  placement: Placement,
  personId: string | null,
): FamilyRuleError | null {
  const newPerson = createPerson({
    ...PREVIEW_FIELDS,
    id: 'new',
    name: 'This person',
  });
  const people = [...family.people, newPerson];
  return catchRuleError(() =>
    previewPlacement(
      { ...family, people },
      personId ?? newPerson.id,
      placement,
    ),
  );
}
