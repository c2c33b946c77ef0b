import { useState } from 'react';
import {
  categories,
  moments,
  people,
  photos,
  stories,
} from '@/db/schema/records';
import {
  getScopeName,
  WHOLE_STORY,
  type RunScope,
} from '@/domain/moment-selection/scope';
import {
  storedSelectionSchema,
  type MomentSelection,
  type SelectionSummary,
} from '@/domain/moment-selection/selection';
import { summarizeShareableMoments } from '@/lib/shareable-story';
import { useCategories } from '../categories/use-categories';
import { usePeople } from '../family/use-people';
import { useActiveStory } from '../stories/use-active-story';
import { useDatabaseQuery } from '../use-database-query';
import { useEditableSetting } from '../use-editable-setting';

export function useSelectionSummary(
  selection: MomentSelection,
): SelectionSummary | undefined {
  return useDatabaseQuery({
    key: ['selectionSummary', selection],
    tables: [moments, categories, people, photos, stories],
    read: connection => summarizeShareableMoments(connection, selection),
    keepsPreviousData: true,
  }).data;
}

/** `isDangling` is set when the scope's category or person has been deleted. */
export function useScopeName(scope: RunScope): {
  name: string | undefined;
  isDangling: boolean;
} {
  const storyCategories = useCategories();
  const entries = usePeople(scope.kind === 'person' ? [scope.personId] : []);
  if (!storyCategories || !entries)
    return { name: undefined, isDangling: false };
  const name = getScopeName(scope, {
    categories: storyCategories,
    people: entries.map(({ person }) => person),
  });
  const hasReference = scope.kind === 'category' || scope.kind === 'person';
  return { name, isDangling: hasReference && name === undefined };
}

/**
 * A selection that the device remembers for the open story under `settingName`,
 * except for `includesPrivate`. Undefined while loading.
 */
export function useStoredSelection(
  settingName: string,
): [MomentSelection | undefined, (selection: MomentSelection) => void] {
  const { id: storyId } = useActiveStory();
  const [includesPrivate, setIncludesPrivate] = useState(false);
  const [stored, setStored] = useEditableSetting({
    key: `${settingName}:${storyId}`,
    schema: storedSelectionSchema,
    defaultValue: { scope: WHOLE_STORY, requiresPhoto: false },
  });
  const { isDangling } = useScopeName(stored?.scope ?? WHOLE_STORY);

  function setSelection(selection: MomentSelection): void {
    const { scope, requiresPhoto } = selection;
    setIncludesPrivate(selection.includesPrivate);
    if (scope.kind !== 'fromMoment') setStored({ scope, requiresPhoto });
  }

  return [
    stored && {
      storyId,
      scope: isDangling ? WHOLE_STORY : stored.scope,
      requiresPhoto: stored.requiresPhoto,
      includesPrivate,
    },
    setSelection,
  ];
}
