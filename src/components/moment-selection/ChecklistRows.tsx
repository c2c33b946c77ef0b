import { FlashList, type FlashListRef } from '@shopify/flash-list';
import {
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { View } from 'react-native';
import type { Moment } from '@/domain/moment';
import type { DecadeSummary } from '@/domain/timeline';
import { showError } from '@/stores/notices';
import { DecadeRail, useRailWidth } from '../timeline/DecadeRail';
import { CardSegment } from '../ui/CardSegment';
import { Text } from '../ui/Text';
import { ChecklistRow } from './ChecklistRow';

/** Below this count, scrolling is quicker than the rail. */
const MIN_ROW_COUNT_FOR_RAIL = 20;
/** The padding of a CardSegment, which the rail may cover. */
const CARD_MARGIN = 20;
const VIEWABILITY = { itemVisiblePercentThreshold: 50, minimumViewTime: 0 };

interface ChecklistRowsProps {
  /** Scrolls with the rows. */
  header: ReactElement;
  storyId: string;
  decades: DecadeSummary[];
  isSelected: (moment: Moment) => boolean;
  onToggle: (moment: Moment) => void;
}

export function ChecklistRows({
  header,
  decades,
  ...rowProps
}: ChecklistRowsProps): ReactNode {
  const listRef = useRef<FlashListRef<number>>(null);
  const [topRowIndex, setTopRowIndex] = useState(0);
  const railWidth = useRailWidth();
  const rowDecades = useMemo(
    () =>
      decades.flatMap(({ decade, momentCount }) =>
        Array<number>(momentCount).fill(decade),
      ),
    [decades],
  );
  const rowCount = rowDecades.length;
  const hasRail = decades.length > 1 && rowCount >= MIN_ROW_COUNT_FOR_RAIL;

  function scrollToDecade(decade: number): void {
    const index = rowDecades.indexOf(decade);
    listRef.current?.scrollToIndex({ index, animated: false }).catch(showError);
  }

  return (
    <View className="flex-1">
      <FlashList
        ref={listRef}
        data={rowDecades}
        keyExtractor={(_, index) => String(index)}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{
          paddingBottom: 20,
          paddingRight: hasRail ? railWidth - CARD_MARGIN : 0,
        }}
        showsVerticalScrollIndicator={!hasRail}
        viewabilityConfig={VIEWABILITY}
        onViewableItemsChanged={({ viewableItems }) =>
          setTopRowIndex(viewableItems[0]?.index ?? 0)
        }
        ListHeaderComponent={header}
        ListEmptyComponent={
          <Text variant="secondary" className="p-5 text-center">
            There are no moments yet. Add one from the timeline.
          </Text>
        }
        renderItem={({ index }) => (
          <CardSegment isFirst={index === 0} isLast={index === rowCount - 1}>
            <ChecklistRow momentIndex={index} {...rowProps} />
          </CardSegment>
        )}
      />
      {hasRail && (
        <DecadeRail
          decades={decades.map(({ decade }) => decade)}
          currentDecade={rowDecades[topRowIndex] ?? 0}
          top={0}
          onSelect={scrollToDecade}
        />
      )}
    </View>
  );
}
