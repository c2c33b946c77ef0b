import { StackActions, useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';
import { isPrivate, type Moment } from '@/domain/moment';
import { useAdjacentMoments } from '@/hooks/timeline/use-timeline';
import { mergeClassNames } from '../ui/class-names';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

/** Divided by the font scale, a narrower window breaks the titles of two links in a row. */
const MIN_ROW_WIDTH = 280;

/** Links to the moments before and after `moment`, so that a story can be read through. */
export function AdjacentMoments({ moment }: { moment: Moment }): ReactNode {
  const { earlier, later } = useAdjacentMoments(moment) ?? {};
  const { width, fontScale } = useWindowDimensions();
  const isRow = width / fontScale >= MIN_ROW_WIDTH;
  if (!earlier && !later) return null;
  return (
    <View className={mergeClassNames('gap-2', isRow && 'flex-row')}>
      {earlier && (
        <MomentLink moment={earlier} label="Earlier" isInRow={isRow} />
      )}
      {later && <MomentLink moment={later} label="Later" isInRow={isRow} />}
    </View>
  );
}

function MomentLink({
  moment,
  label,
  isInRow,
}: {
  moment: Moment;
  label: 'Earlier' | 'Later';
  isInRow: boolean;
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
      className={mergeClassNames(
        'gap-1 rounded-card bg-secondary px-4 py-3 active:opacity-60',
        isInRow && 'flex-1',
      )}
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
        <Text variant="label" className="text-primary">
          {label}
        </Text>
      </View>
      <Text
        variant="cardTitle"
        numberOfLines={2}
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
