import { compact, isEqual, omit, pickBy } from 'es-toolkit';
import type { z } from 'zod';
import type { FamilyGraph } from './graph';
import {
  personFormSchema,
  type PersonForm,
  type Relationship,
} from './person-form';
import type { Placement } from './placement';

/** The fields that an edit changed. */
export const personDraftSchema = personFormSchema
  .omit({ id: true, storyId: true })
  .partial();
export type PersonDraft = z.infer<typeof personDraftSchema>;

/** Holds only the differences, so that a change from another device to another field survives. */
export function getPersonDraft(
  savedForm: PersonForm,
  form: PersonForm,
): PersonDraft {
  return personDraftSchema.parse(
    pickBy(form, (value, field) => !isEqual(value, savedForm[field])),
  );
}

/** Drops a relationship that names someone who is no longer in `graph`. */
export function reconcileDraft(
  draft: PersonDraft,
  graph: FamilyGraph,
): PersonDraft {
  const personIds = draft.relationship ? listPersonIds(draft.relationship) : [];
  return personIds.every(id => graph.nodesById.has(id))
    ? draft
    : omit(draft, ['relationship']);
}

function listPersonIds({
  anchorId,
  linkedPersonId,
  placement,
}: Relationship): string[] {
  return compact([
    anchorId,
    linkedPersonId,
    ...(placement ? listAnswerIds(placement) : []),
  ]);
}

function listAnswerIds(placement: Placement): (string | null | undefined)[] {
  switch (placement.kind) {
    case 'parent':
      return [placement.partnerId, ...(placement.childIds ?? [])];
    case 'partner':
      return placement.childIds ?? [];
    case 'sibling':
      return placement.sharedParentIds ?? [];
    case 'child':
      return [placement.otherParentId];
  }
}
