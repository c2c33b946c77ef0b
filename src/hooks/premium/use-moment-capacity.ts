import { settings } from '@/db/schema/device';
import { moments } from '@/db/schema/records';
import { readRemainingCapacity } from '@/lib/premium/entitlement';
import { useActiveStory } from '../stories/use-active-story';
import { useDatabaseQuery } from '../use-database-query';

/** How many more moments the open story may hold. Returns undefined until it is read. */
export function useMomentCapacity(): number | undefined {
  const { id: storyId } = useActiveStory();
  return useDatabaseQuery({
    key: ['momentCapacity', storyId],
    tables: [moments, settings],
    read: connection => readRemainingCapacity(connection, storyId, 'moments'),
  }).data;
}
