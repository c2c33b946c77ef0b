import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { MomentFilter } from '@/db/repositories/moments';
import type { TimelineMoment } from '@/db/repositories/timeline';
import { useHasDraft } from '@/hooks/moments/use-drafts';
import { useTimelineMoment } from '@/hooks/timeline/use-timeline';
import { useCategoryColor } from '@/hooks/use-theme';
import { Skeleton } from '../ui/Skeleton';
import { MomentCard } from './MomentCard';
import { MomentLine } from './MomentLine';

/** A moment beside its segment of the timeline's vertical line: a card, or one line if it is only a title. */
export function MomentRow({
  filter,
  momentIndex,
}: {
  filter: MomentFilter;
  momentIndex: number;
}): ReactNode {
  const moment = useTimelineMoment(filter, momentIndex);
  const backgroundColor = useCategoryColor(moment?.category?.color);
  return (
    <View className="ml-1 border-l border-control/60 pb-2.5 pl-3">
      <View
        className="absolute -left-[5px] top-[18px] h-[9px] w-[9px] rounded-full"
        style={{ backgroundColor }}
      />
      {moment ? <MomentEntry moment={moment} /> : <Skeleton className="h-36" />}
    </View>
  );
}

function MomentEntry({ moment }: { moment: TimelineMoment }): ReactNode {
  const hasDraft = useHasDraft(moment.id);
  const isTitleOnly =
    moment.photos.length === 0 &&
    moment.excerpt === '' &&
    moment.recordingDurationMs === null;
  return isTitleOnly && !hasDraft ? (
    <MomentLine moment={moment} />
  ) : (
    <MomentCard moment={moment} hasDraft={hasDraft} />
  );
}
