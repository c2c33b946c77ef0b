import { StackActions, useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { isPrivate, type Moment } from '@/domain/moment';
import { useAdjacentMoments } from '@/hooks/timeline/use-timeline';
import { mergeClassNames } from '../ui/class-names';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

/** Links to the moments before and after `moment`, so that a story can be read through. */
export function AdjacentMoments({ moment }: { moment: Moment }): ReactNode {
  const { earlier, later } = useAdjacentMoments(moment) ?? {};
  if (!earlier && !later) return null;
  return (
    <View className="flex-row gap-2">
      {earlier && <MomentLink moment={earlier} label="Earlier" />}
      {later && <MomentLink moment={later} label="Later" />}
    </View>
  );
}

function MomentLink({
  moment,
  label,
}: {
  moment: Moment;
  label: 'Earlier' | 'Later';
}): ReactNode {
  const navigation = useNavigation();
  const isLater = label === 'Later';
  // Someone else may be reading the moment that is open.
  const title = isPrivate(moment) ? 'A Private moment' : moment.title;
  return (
    <Pressable
      role="button"
      aria-label={`${label}: ${title}`}
      onPress={() =>
        navigation.dispatch(
          StackActions.replace('MomentDetail', { momentId: moment.id }),
        )
      }
      className="flex-1 gap-1 rounded-card bg-secondary px-4 py-3 active:opacity-60"
    >
      <View
        className={mergeClassNames(
          '-mx-1 items-center gap-0.5',
          isLater ? 'flex-row-reverse' : 'flex-row',
        )}
      >
        <Icon
          icon={isLater ? ChevronRight : ChevronLeft}
          size={16}
          color="primary"
        />
        <Text
          variant="label"
          maxFontSizeMultiplier={1.4}
          className="text-primary"
        >
          {label}
        </Text>
      </View>
      <Text
        variant="cardTitle"
        numberOfLines={2}
        maxFontSizeMultiplier={1.4}
        className={mergeClassNames(
          'text-[15px] leading-[21px]',
          isLater && 'text-right',
        )}
      >
        {title}
      </Text>
    </Pressable>
  );
}
