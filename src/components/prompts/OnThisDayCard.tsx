import { useNavigation } from '@react-navigation/native';
import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import { useState, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { getYear } from '@/domain/dates';
import type { MomentDetails } from '@/domain/moment';
import { formatCount } from '@/domain/text';
import { useAnniversaries } from '@/hooks/prompts/use-prompts';
import { useToday } from '@/hooks/use-today';
import { PhotoImage } from '../photos/PhotoImage';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

const MAX_SHOWN_COUNT = 5;

/** Shows one anniversary until it is expanded, so that the timeline stays in view. */
export function OnThisDayCard(): ReactNode {
  const moments = useAnniversaries().slice(0, MAX_SHOWN_COUNT);
  const [isExpanded, setIsExpanded] = useState(false);
  const shownMoments = isExpanded ? moments : moments.slice(0, 1);
  const hiddenCount = moments.length - shownMoments.length;
  if (moments.length === 0) return null;
  return (
    <View className="mx-5 mb-1 mt-2 rounded-card bg-premium px-4 pb-1.5 pt-3">
      <Text role="heading" variant="label" className="text-premium-foreground">
        On this day
      </Text>
      {shownMoments.map(moment => (
        <AnniversaryRow key={moment.id} moment={moment} />
      ))}
      {hiddenCount > 0 && (
        <Button
          label={`Show ${hiddenCount} more`}
          variant="text"
          size="compact"
          className="self-start px-0"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </View>
  );
}

function AnniversaryRow({ moment }: { moment: MomentDetails }): ReactNode {
  const navigation = useNavigation();
  const timeAgo = `${formatCount(getYear(useToday()) - getYear(moment.startDate), 'year')} ago`;
  const [photo] = moment.photos;
  return (
    <Pressable
      role="button"
      aria-label={`${timeAgo}: ${moment.title}`}
      onPress={() =>
        navigation.navigate('MomentDetail', { momentId: moment.id })
      }
      className="flex-row items-center gap-3 py-2 active:opacity-60"
    >
      {photo ? (
        <PhotoImage
          photo={photo}
          size="thumbnail"
          isCompact
          className="h-12 w-12 rounded-xl"
        />
      ) : (
        <View className="h-12 w-12 items-center justify-center rounded-xl bg-premium-foreground/10">
          <Icon icon={CalendarHeart} color="premiumForeground" />
        </View>
      )}
      <View className="flex-1">
        <Text variant="cardTitle" numberOfLines={2}>
          {moment.title}
        </Text>
        <Text variant="secondary" className="text-premium-foreground">
          {timeAgo}
        </Text>
      </View>
    </Pressable>
  );
}
