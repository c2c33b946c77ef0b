import { useQuery, type UseMutationResult } from '@tanstack/react-query';
import { getTableName } from 'drizzle-orm';
import { fileDeletions } from '@/db/schema/device';
import { narrations } from '@/db/schema/records';
import { formatCount } from '@/domain/text';
import {
  addFoundRecordings,
  listFoundRecordings,
} from '@/lib/recovery/found-recordings';
import { RECOVERY_STEP } from '@/lib/recovery/recovery-step';
import { showNotice } from '@/stores/notices';
import { runWithPremiumOffer } from '@/stores/premium-store';
import { useActiveStory } from '../stories/use-active-story';
import { useMutation } from '../use-mutation';
import { useServices } from '../use-services';
import { useSetting } from '../use-setting';

/** 0 while loading, and on a device that has never lost its database. */
export function useFoundRecordingCount(): number {
  const services = useServices();
  const step = useSetting(RECOVERY_STEP);
  const { data: files = [] } = useQuery({
    queryKey: ['foundRecordings'],
    queryFn: () => listFoundRecordings(services),
    meta: { tableNames: [narrations, fileDeletions].map(getTableName) },
    enabled: Boolean(step),
  });
  return files.length;
}

export function useAddFoundRecordings(): UseMutationResult<
  unknown,
  Error,
  void
> {
  const services = useServices();
  const { id: storyId } = useActiveStory();
  return useMutation({
    mutationFn: () =>
      runWithPremiumOffer(async () => {
        const addedCount = await addFoundRecordings(services, storyId);
        showNotice(
          `${formatCount(addedCount, 'recording is', 'recordings are')} on your timeline.`,
        );
      }),
  });
}
