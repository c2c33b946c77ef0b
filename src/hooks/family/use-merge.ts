import { useMemo } from 'react';
import type { FamilyGraph } from '@/domain/family/graph';
import { listDuplicatePairs } from '@/domain/family/matching/find-matches';
import type { MergeChoices } from '@/domain/family/merge';
import type { Person } from '@/domain/person';
import {
  DISTINCT_PAIR_KEYS,
  getPairKey,
  markAsDistinct,
} from '@/lib/family/distinct-people';
import { mergePeople, undoMerge } from '@/lib/family/merge-people';
import { showError, showNotice } from '@/stores/notices';
import { useActiveStory } from '../stories/use-active-story';
import { useMutation } from '../use-mutation';
import { useServices } from '../use-services';
import { useSetting } from '../use-setting';

/** Finds two people who may be one, leaving out the pairs that the user has told apart. */
export function useDuplicatePair(
  graph: FamilyGraph,
): [Person, Person] | undefined {
  const distinctKeys = useSetting(DISTINCT_PAIR_KEYS);
  const pairs = useMemo(() => listDuplicatePairs(graph), [graph]);
  const pair = pairs.find(
    ([first, second]) =>
      distinctKeys &&
      !distinctKeys.includes(getPairKey([first.person.id, second.person.id])),
  );
  return pair && [pair[0].person, pair[1].person];
}

export function useMarkAsDistinct(): (personIds: [string, string]) => void {
  const services = useServices();
  return useMutation({
    mutationFn: (personIds: [string, string]) =>
      markAsDistinct(services, personIds),
  }).mutate;
}

/** Merges, passes the remaining person's id to `onMerged`, and offers Undo. */
export function useMergePeople(
  personIds: [string, string],
  onMerged: (personId: string) => void,
): { merge: (choices: MergeChoices) => void; isMerging: boolean } {
  const services = useServices();
  const { id: storyId } = useActiveStory();
  const { mutate, isPending } = useMutation({
    mutationFn: async (choices: MergeChoices) => {
      const result = await mergePeople(services, storyId, personIds, choices);
      onMerged(result.person.id);
      showNotice(`${result.person.name} is now one person`, {
        label: 'Undo',
        onPress: () => void undoMerge(services, result).catch(showError),
      });
    },
  });
  return { merge: mutate, isMerging: isPending };
}
