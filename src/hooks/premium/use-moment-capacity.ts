import { countMoments } from '@/db/repositories/moments';
import { settings } from '@/db/schema/device';
import { moments } from '@/db/schema/records';
import { ENTITLEMENT, readRemainingCapacity } from '@/lib/premium/entitlement';
import { useActiveStory } from '../stories/use-active-story';
import { useDatabaseQuery } from '../use-database-query';
import { useSetting } from '../use-setting';

/** How many more moments the open story may hold. Returns undefined until it is read. */
export function useMomentCapacity(): number | undefined {
  const { id: storyId } = useActiveStory();
  return useDatabaseQuery({
    key: ['momentCapacity', storyId],
    tables: [moments, settings],
    read: connection => readRemainingCapacity(connection, storyId, 'moments'),
  }).data;
}

/** How many moments count against the free limit. Returns null with Premium. */
export function useFreeMomentCount(): number | null {
  const { id: storyId } = useActiveStory();
  const isFree = useSetting(ENTITLEMENT)?.isPremium === false;
  const { data: momentCount = 0 } = useDatabaseQuery({
    key: ['freeTierMomentCount', storyId],
    tables: [moments],
    read: connection => countMoments(connection, { storyId }),
    isEnabled: isFree,
  });
  return isFree ? momentCount : null;
}
