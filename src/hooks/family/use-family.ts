import { useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import { PHOTO_TABLES } from '@/db/repositories/photos';
import { people, relations } from '@/db/schema/records';
import { buildFamilyGraph, type FamilyGraph } from '@/domain/family/graph';
import { computeKinships } from '@/domain/family/kinship';
import { getSubjectName, type SubjectName } from '@/domain/family/subject';
import { readFamily, type StoredFamily } from '@/lib/family/read-family';
import { readPortraits, type Portraits } from '@/lib/family/read-portraits';
import { useActiveStory } from '../stories/use-active-story';
import { useDatabaseQuery } from '../use-database-query';

const QUERY_NAME = 'family';

export interface FamilyDetails extends StoredFamily {
  graph: FamilyGraph;
  kinships: Map<string, string>;
  portraits: Portraits;
  subjectName: SubjectName;
}

/**
 * Reads everyone in the open story; `usePeople` reads only a few. A tab stays
 * mounted, so it passes false while hidden, or every saved photo would read them again.
 */
export function useFamily(isEnabled = true): FamilyDetails | undefined {
  const { id: storyId, isOwnLife } = useActiveStory();
  // The graph is built outside the query, whose cache compares results recursively.
  const { data } = useDatabaseQuery({
    key: [QUERY_NAME, storyId],
    tables: [people, relations, ...PHOTO_TABLES],
    isEnabled,
    read: async connection => {
      const family = await readFamily(connection, storyId);
      return {
        family,
        portraits: await readPortraits(connection, family.people),
      };
    },
  });
  const family = data?.family;
  const portraits = data?.portraits;
  // The tree is laid out again whenever the identity of `graph` changes.
  const details = useMemo(() => {
    if (!family) return undefined;
    const graph = buildFamilyGraph(family.people, family.relations);
    return { ...family, graph, kinships: computeKinships(graph) };
  }, [family]);
  const subjectName = getSubjectName(
    { isOwnLife },
    details?.graph.self?.person,
  );
  return details && portraits && { ...details, portraits, subjectName };
}

/** Returns a function that resolves once `useFamily` has the latest writes. */
export function useRefetchFamily(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({ queryKey: [QUERY_NAME] });
}
