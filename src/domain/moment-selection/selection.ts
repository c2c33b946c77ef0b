import { z } from 'zod';
import { scopeSchema, WHOLE_STORY, type RunScope } from './scope';

/** The moments of one slideshow, video, book or sent file. */
export interface MomentSelection {
  storyId: string;
  scope: RunScope;
  requiresPhoto: boolean;
  /** The user's choice for one run. It is never stored. */
  includesPrivate: boolean;
  /** When set, a photo with `excludeFromPresent` does not satisfy `requiresPhoto`. */
  isForPresent?: boolean;
}

export interface SelectionSummary {
  momentCount: number;
  /** The Private moments in the scope, whether or not they are included. */
  privateMomentCount: number;
  /** The story's subtitle, for the cover. */
  subtitle: string | null;
  /** Undefined for a scope without a name, and for a category or person with no included moment. */
  scopeName: string | undefined;
}

/** The part of a selection that a device may remember. The first release stored a bare scope. */
export const storedSelectionSchema = z.union([
  z.object({ scope: scopeSchema, requiresPhoto: z.boolean() }),
  scopeSchema.transform(scope => ({ scope, requiresPhoto: false })),
]);

/** Without `overrides`, selects every moment that is not Private. */
export function createSelection(
  storyId: string,
  overrides: Partial<Omit<MomentSelection, 'storyId'>> = {},
): MomentSelection {
  return {
    storyId,
    scope: WHOLE_STORY,
    requiresPhoto: false,
    includesPrivate: false,
    ...overrides,
  };
}

export function isWholeStory(selection: MomentSelection): boolean {
  return selection.scope.kind === 'all' && !selection.requiresPhoto;
}

/** In a checklist the user consents to single Private moments, so `includesPrivate` ends with that scope. */
export function replaceScope(
  selection: MomentSelection,
  scope: RunScope,
): MomentSelection {
  const isFromChecklist = 'momentIds' in selection.scope;
  return {
    ...selection,
    scope,
    includesPrivate: selection.includesPrivate && !isFromChecklist,
  };
}
