import { findMoment, MOMENT_DETAILS_TABLES } from '@/db/repositories/moments';
import type { MomentDetails } from '@/domain/moment';
import { useActiveStory } from '../stories/use-active-story';
import { useDatabaseQuery } from '../use-database-query';

/** Returns undefined while loading, and null when the open story has no such moment. */
export function useMoment(momentId: string): MomentDetails | null | undefined {
  const { id: storyId } = useActiveStory();
  const { data: moment } = useDatabaseQuery({
    key: ['moment', momentId],
    tables: MOMENT_DETAILS_TABLES,
    read: connection => findMoment(connection, momentId),
  });
  return moment && moment.storyId !== storyId ? null : moment;
}
