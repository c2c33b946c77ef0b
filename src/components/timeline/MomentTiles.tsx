import { range } from 'es-toolkit';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { MomentFilter } from '@/db/repositories/moments';
import { getYear } from '@/domain/dates';
import { isPrivate, type MomentDetails } from '@/domain/moment';
import type { DevicePhoto } from '@/domain/photo';
import type { MomentsRow } from '@/domain/timeline';
import { useTimelineMoment } from '@/hooks/timeline/use-timeline';
import { useCategoryColor } from '@/hooks/use-theme';
import { PhotoImage } from '../photos/PhotoImage';
import { Icon } from '../ui/Icon';
import { Skeleton } from '../ui/Skeleton';
import { Text } from '../ui/Text';
import { MomentButton } from './MomentButton';

/** One row of the overview's grid. A decade's last row keeps its empty columns. */
export function MomentTiles({
  filter,
  row: { startIndex, endIndex },
  columnCount,
}: {
  filter: MomentFilter;
  row: MomentsRow;
  columnCount: number;
}): ReactNode {
  return (
    <View className="flex-row gap-1.5 pb-1.5">
      {range(startIndex, startIndex + columnCount).map(momentIndex => (
        <View key={momentIndex - startIndex} className="flex-1">
          {momentIndex < endIndex && (
            <MomentTile filter={filter} momentIndex={momentIndex} />
          )}
        </View>
      ))}
    </View>
  );
}

function MomentTile({
  filter,
  momentIndex,
}: {
  filter: MomentFilter;
  momentIndex: number;
}): ReactNode {
  const moment = useTimelineMoment(filter, momentIndex);
  if (!moment) return <Skeleton className="aspect-[4/5] w-full" />;
  const [photo] = moment.photos;
  return (
    <MomentButton
      moment={moment}
      testID="moment-tile"
      className="grow overflow-hidden rounded-field border border-border bg-card active:opacity-70"
    >
      <TileYear moment={moment} />
      <TileContent photo={photo} title={moment.title} />
    </MomentButton>
  );
}

function TileYear({ moment }: { moment: MomentDetails }): ReactNode {
  const color = useCategoryColor(moment.category?.color);
  return (
    <View className="flex-row items-center justify-between px-1.5 py-1">
      <Text
        className="font-sans-semibold text-[14px] leading-[20px]"
        style={{ color }}
      >
        {getYear(moment.startDate)}
      </Text>
      {isPrivate(moment) && (
        <Icon icon={Lock} size={15} color="mutedForeground" />
      )}
    </View>
  );
}

function TileContent({
  photo,
  title,
}: {
  photo: DevicePhoto | undefined;
  title: string;
}): ReactNode {
  if (photo) {
    return (
      <PhotoImage
        photo={photo}
        size="thumbnail"
        isCompact
        className="aspect-square w-full"
      />
    );
  }
  return (
    <Text
      numberOfLines={5}
      maxFontSizeMultiplier={1.5}
      className="mb-2 ml-1.5 font-serif text-[13px] leading-[18px]"
    >
      {title}
    </Text>
  );
}
