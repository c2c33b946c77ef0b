import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { formatMomentDate } from '@/domain/dates';
import { isPrivate } from '@/domain/moment';
import { getPlaceLabel } from '@/domain/place';
import { joinDetails } from '@/domain/text';
import { useMoment } from '@/hooks/moments/use-moment';
import { MomentThumbnail } from '../photos/MomentThumbnail';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Skeleton } from '../ui/Skeleton';
import { Text } from '../ui/Text';

export function PlaceMomentRow({ momentId }: { momentId: string }): ReactNode {
  const navigation = useNavigation();
  const moment = useMoment(momentId);
  if (moment === null) return null;
  if (!moment) return <Skeleton className="mb-3 h-[90px]" />;

  const details = joinDetails([
    formatMomentDate(moment),
    getPlaceLabel(moment.place),
  ]);
  return (
    <Pressable
      role="button"
      aria-label={joinDetails([
        moment.title,
        details,
        isPrivate(moment) ? 'Private' : null,
      ])}
      onPress={() => navigation.navigate('MomentDetail', { momentId })}
      className="pb-3 active:opacity-70"
    >
      <Card className="flex-row items-center gap-3 p-3">
        <MomentThumbnail moment={moment} className="h-16 w-16 rounded-field" />
        <View className="flex-1 gap-0.5">
          <Text
            variant="cardTitle"
            numberOfLines={2}
            className="text-[17px] leading-[22px]"
          >
            {moment.title}
          </Text>
          <Text variant="secondary">{details}</Text>
        </View>
        <Icon
          icon={isPrivate(moment) ? Lock : ChevronRight}
          size={18}
          color="mutedForeground"
        />
      </Card>
    </Pressable>
  );
}
