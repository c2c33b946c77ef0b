import { MOMENT_DETAILS_TABLES } from '@/db/repositories/moments';
import {
  listPortraitSources,
  type PortraitSource,
} from '@/db/repositories/portrait-sources';
import { useActiveStory } from '../stories/use-active-story';
import { useDatabaseQuery } from '../use-database-query';

/** Undefined while loading. */
export function usePortraitSources(
  personId: string,
): PortraitSource[] | undefined {
  const { id: storyId } = useActiveStory();
  return useDatabaseQuery({
    key: ['portraitSources', storyId, personId],
    tables: MOMENT_DETAILS_TABLES,
    read: connection => listPortraitSources(connection, storyId, personId),
  }).data;
}
