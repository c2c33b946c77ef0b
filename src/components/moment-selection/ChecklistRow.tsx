import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { formatMomentDate } from '@/domain/dates';
import { isPrivate, type Moment } from '@/domain/moment';
import { joinDetails } from '@/domain/text';
import { useTimelineMoment } from '@/hooks/timeline/use-timeline';
import { MomentThumbnail } from '../photos/MomentThumbnail';
import { ChoiceRow } from '../ui/ChoiceRow';
import { Skeleton } from '../ui/Skeleton';

/** The window width, at fontScale 1, that leaves a title enough space beside a thumbnail. */
const MIN_THUMBNAIL_ROW_WIDTH = 260;

interface ChecklistRowProps {
  storyId: string;
  momentIndex: number;
  isSelected: (moment: Moment) => boolean;
  onToggle: (moment: Moment) => void;
}

export function ChecklistRow({
  storyId,
  momentIndex,
  isSelected,
  onToggle,
}: ChecklistRowProps): ReactNode {
  const moment = useTimelineMoment({ storyId }, momentIndex);
  const { width, fontScale } = useWindowDimensions();
  if (!moment) return <Skeleton className="mx-4 my-2 h-[52px]" />;
  const dateText = formatMomentDate(moment);
  return (
    <ChoiceRow
      role="checkbox"
      title={moment.title}
      subtitle={
        isPrivate(moment) ? joinDetails([dateText, 'Private']) : dateText
      }
      leading={
        width / fontScale >= MIN_THUMBNAIL_ROW_WIDTH && (
          <View className="py-2">
            <MomentThumbnail
              moment={moment}
              className="h-[52px] w-[52px] rounded-[10px]"
            />
          </View>
        )
      }
      isSelected={isSelected(moment)}
      onPress={() => onToggle(moment)}
    />
  );
}
