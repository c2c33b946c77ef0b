import { listLocatedMoments } from '@/db/repositories/located-moments';
import { moments, photos } from '@/db/schema/records';
import type { LocatedMoment } from '@/domain/map/clusters';
import { useActiveStory } from '../stories/use-active-story';
import { useDatabaseQuery } from '../use-database-query';

/** The open story's moments that have coordinates, or undefined until they are read. */
export function useLocatedMoments(
  isEnabled = true,
): LocatedMoment[] | undefined {
  const { id: storyId } = useActiveStory();
  return useDatabaseQuery({
    key: ['locatedMoments', storyId],
    tables: [moments, photos],
    read: connection => listLocatedMoments(connection, storyId),
    isEnabled,
  }).data;
}
