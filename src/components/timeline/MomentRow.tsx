import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { MomentFilter } from '@/db/repositories/moments';
import { useTimelineMoment } from '@/hooks/timeline/use-timeline';
import { CategoryDot } from '../ui/CategoryDot';
import { Skeleton } from '../ui/Skeleton';
import { MomentCard } from './MomentCard';

/** A card beside its stretch of the timeline's thread. */
export function MomentRow({
  filter,
  momentIndex,
}: {
  filter: MomentFilter;
  momentIndex: number;
}): ReactNode {
  const moment = useTimelineMoment(filter, momentIndex);
  return (
    <View className="flex-row gap-2.5">
      <View className="w-[9px] items-center">
        <View className="absolute h-full w-px bg-control/60" />
        <View className="mt-4 bg-background py-1">
          <CategoryDot color={moment?.category?.color} />
        </View>
      </View>
      <View className="flex-1 pb-3.5">
        {moment ? (
          <MomentCard moment={moment} />
        ) : (
          <Skeleton className="h-44" />
        )}
      </View>
    </View>
  );
}
