import { useScrollToTop } from '@react-navigation/native';
import {
  FlashList,
  type FlashListRef,
  type ListRenderItemInfo,
  type ViewToken,
} from '@shopify/flash-list';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import type { MomentFilter } from '@/db/repositories/moments';
import {
  buildTimelineRows,
  getHeaderIndexes,
  type DecadeSummary,
  type TimelineRow,
} from '@/domain/timeline';
import { useRevealMoment } from '@/hooks/timeline/use-reveal-moment';
import { useDecades, usePrefetchMoments } from '@/hooks/timeline/use-timeline';
import { useBottomClearance } from '@/hooks/use-bottom-clearance';
import { showError } from '@/stores/notices';
import { AfterFirstFrame } from '../app/AfterFirstFrame';
import { ScreenBody } from '../ui/Screen';
import { Skeleton } from '../ui/Skeleton';
import { DecadeHeader } from './DecadeHeader';
import { DecadeRail } from './DecadeRail';
import { MomentRow } from './MomentRow';

const DECADE_HEADER_HEIGHT = 48;
/** Without a limit, every jump leaves more cards mounted off screen. */
const MAX_RECYCLED_ROW_COUNT = 8;
const MIN_DECADES_FOR_RAIL = 3;
/** A decade's header comes before it. */
const FIRST_MOMENT_ROW_INDEX = 1;

interface TimelineListProps {
  filter: MomentFilter;
  /** Shown above the first decade, and scrolls away with it. */
  header?: ReactElement;
  emptyState: ReactNode;
}

export function TimelineList({
  filter,
  header,
  emptyState,
}: TimelineListProps): ReactNode {
  const decades = useDecades(filter);
  if (!decades) return <TimelineSkeleton />;
  if (decades.length === 0) return <ScreenBody>{emptyState}</ScreenBody>;
  return (
    <DecadeList
      key={filter.categoryId}
      filter={filter}
      decades={decades}
      header={header}
    />
  );
}

function DecadeList({
  filter,
  decades,
  header,
}: Omit<TimelineListProps, 'emptyState'> & {
  decades: DecadeSummary[];
}): ReactNode {
  const listRef = useRef<FlashListRef<TimelineRow>>(null);
  const [topRowIndex, setTopRowIndex] = useState(FIRST_MOMENT_ROW_INDEX);
  const [isScrolled, setIsScrolled] = useState(false);
  const paddingBottom = useBottomClearance();
  const prefetchMoments = usePrefetchMoments(filter);
  const rows = buildTimelineRows(decades);
  const hasRail = decades.length >= MIN_DECADES_FOR_RAIL;

  async function scrollToMoment(
    isTarget: (row: TimelineRow & { kind: 'moment' }) => boolean,
  ): Promise<void> {
    const index = rows.findIndex(row => row.kind === 'moment' && isTarget(row));
    const row = rows[index];
    if (row?.kind !== 'moment') return;
    await prefetchMoments(row.momentIndex);
    await listRef.current?.scrollToIndex({
      index,
      animated: false,
      viewOffset: -DECADE_HEADER_HEIGHT,
    });
  }

  function handleViewableRows({
    viewableItems,
  }: {
    viewableItems: ViewToken<TimelineRow>[];
  }): void {
    const { item, index } =
      viewableItems.find(token => token.item.kind === 'moment') ?? {};
    if (item?.kind !== 'moment') return;
    setTopRowIndex(index ?? 0);
    prefetchMoments(item.momentIndex).catch(showError);
  }

  function renderRow({
    item,
    index,
    target,
  }: ListRenderItemInfo<TimelineRow>): ReactElement | null {
    // FlashList pins a header only on a scroll, and until then would cover `header` with it.
    if (target === 'StickyHeader' && !isScrolled) return null;
    return (
      <View
        className={hasRail ? 'pl-5 pr-9' : 'px-5'}
        // FlashList's `scrollToIndex` stops short of a container's bottom padding.
        style={index === rows.length - 1 && { paddingBottom }}
      >
        {item.kind === 'decade' ? (
          <DecadeHeader
            decade={item.decade}
            personId={filter.personId}
            isPinned={target === 'StickyHeader'}
          />
        ) : (
          <MomentRow filter={filter} momentIndex={item.momentIndex} />
        )}
      </View>
    );
  }

  useScrollToTop(listRef);
  useRevealMoment(filter, momentIndex =>
    scrollToMoment(row => row.momentIndex === momentIndex),
  );

  return (
    <View className="flex-1">
      <FlashList
        ref={listRef}
        data={rows}
        renderItem={renderRow}
        keyExtractor={getRowKey}
        getItemType={getRowKind}
        maxItemsInRecyclePool={MAX_RECYCLED_ROW_COUNT}
        stickyHeaderIndices={getHeaderIndexes(decades)}
        onViewableItemsChanged={handleViewableRows}
        onScroll={event => setIsScrolled(event.nativeEvent.contentOffset.y > 0)}
        viewabilityConfig={VIEWABILITY}
        ListHeaderComponent={header}
        ListHeaderComponentStyle={hasRail && RAIL_CLEARANCE}
        showsVerticalScrollIndicator={!hasRail}
      />
      {hasRail && (
        <AfterFirstFrame>
          <DecadeRail
            decades={decades.map(({ decade }) => decade)}
            currentDecade={rows[topRowIndex]?.decade ?? 0}
            onSelect={decade =>
              void scrollToMoment(row => row.decade === decade).catch(showError)
            }
          />
        </AfterFirstFrame>
      )}
    </View>
  );
}

/** Added to the margin of `header`, so that it ends where the cards do. */
const RAIL_CLEARANCE = { paddingRight: 16 };

const VIEWABILITY = { itemVisiblePercentThreshold: 50, minimumViewTime: 0 };

function getRowKey(row: TimelineRow): string {
  return row.kind === 'decade'
    ? `decade-${row.decade}`
    : `moment-${row.momentIndex}`;
}

function getRowKind(row: TimelineRow): string {
  return row.kind;
}

function TimelineSkeleton(): ReactNode {
  return (
    <View className="flex-1 gap-3.5 overflow-hidden px-5 pt-2">
      <Skeleton className="h-8 w-24" />
      <Skeleton className="ml-5 h-64" />
      <Skeleton className="ml-5 h-32" />
    </View>
  );
}
