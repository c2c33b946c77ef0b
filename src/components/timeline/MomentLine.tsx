import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatMomentDate } from '@/domain/dates';
import { isPrivate, type MomentDetails } from '@/domain/moment';
import { useCategoryColor } from '@/hooks/use-theme';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { MomentButton } from './MomentButton';

/** A moment that is only a title and a date. They wrap where both do not fit. */
export function MomentLine({ moment }: { moment: MomentDetails }): ReactNode {
  const color = useCategoryColor(moment.category?.color);
  return (
    <MomentButton
      moment={moment}
      className="min-h-11 flex-row items-center gap-2 rounded-field border border-border bg-card px-3.5 py-2 active:opacity-70"
    >
      <View className="flex-1 flex-row flex-wrap items-baseline gap-x-2">
        <Text
          className="shrink font-sans-semibold text-[13px] leading-[18px]"
          style={{ color }}
        >
          {formatMomentDate(moment)}
        </Text>
        <Text
          numberOfLines={3}
          className="shrink font-serif-semibold text-[16px] leading-[22px]"
        >
          {moment.title}
        </Text>
      </View>
      {isPrivate(moment) && (
        <Icon icon={Lock} size={15} color="mutedForeground" />
      )}
    </MomentButton>
  );
}
