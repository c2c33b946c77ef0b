import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import type { MomentFilter } from '@/db/repositories/moments';
import {
  buildTimelineRows,
  getHeaderIndexes,
  type MomentsRow,
  type TimelineRow,
} from '@/domain/timeline';
import { useDecades } from '@/hooks/timeline/use-timeline';
import { useTimelineScroll } from '@/hooks/timeline/use-timeline-scroll';
import { useBottomClearance } from '@/hooks/use-bottom-clearance';
import { AfterFirstFrame } from '../app/AfterFirstFrame';
import { Skeleton } from '../ui/Skeleton';
import { DecadeHeader, useDecadeHeaderHeight } from './DecadeHeader';
import { DecadeRail, useRailWidth } from './DecadeRail';
import { MomentRow } from './MomentRow';

/** Without a limit, every jump leaves more cards mounted off screen. */
const MAX_RECYCLED_ROW_COUNT = 8;
const MIN_DECADES_FOR_RAIL = 3;
const SCREEN_PADDING = 20;
const VIEWABILITY = { itemVisiblePercentThreshold: 50, minimumViewTime: 0 };

interface TimelineListProps {
  filter: MomentFilter;
  /** Spans the full width above the rail, and scrolls away. */
  header?: ReactNode;
  /** Shown below `header`, as wide as the rows. */
  suggestions?: ReactNode;
  emptyState: ReactNode;
  /** Without it, each row is one moment's card. */
  grid?: { columnCount: number; renderRow: (row: MomentsRow) => ReactNode };
}

/** The moments of `filter` under their decades, beside the decade rail. */
export function TimelineList({
  filter,
  header,
  suggestions,
  emptyState,
  grid,
}: TimelineListProps): ReactNode {
  const loadedDecades = useDecades(filter);
  const decades = loadedDecades ?? [];
  const columnCount = grid?.columnCount ?? 1;
  const rows = buildTimelineRows(decades, columnCount);
  const { listRef, currentDecade, scrollToDecade, handleViewableRows } =
    useTimelineScroll(filter, rows, useDecadeHeaderHeight());
  const [isScrolled, setIsScrolled] = useState(false);
  const [headerHeight, setHeaderHeight] = useState(0);
  const paddingBottom = useBottomClearance();
  const railWidth = useRailWidth();
  const hasRail = decades.length >= MIN_DECADES_FOR_RAIL;
  const paddingRight = hasRail ? railWidth : SCREEN_PADDING;

  function renderRow({
    item,
    index,
    target,
  }: ListRenderItemInfo<TimelineRow>): ReactElement | null {
    // FlashList pins a header only on a scroll, and until then would cover `header` with it.
    if (target === 'StickyHeader' && !isScrolled) return null;
    return (
      <View
        style={{
          paddingLeft: SCREEN_PADDING,
          paddingRight,
          // FlashList's `scrollToIndex` stops short of a container's bottom padding.
          paddingBottom: index === rows.length - 1 ? paddingBottom : 0,
        }}
      >
        {item.kind === 'decade' ? (
          <DecadeHeader
            decade={item.decade}
            personId={filter.personId}
            isPinned={target === 'StickyHeader'}
          />
        ) : (
          (grid?.renderRow(item) ?? (
            <MomentRow filter={filter} momentIndex={item.startIndex} />
          ))
        )}
      </View>
    );
  }

  return (
    <View className="flex-1">
      <FlashList
        ref={listRef}
        data={rows}
        renderItem={renderRow}
        // FlashList scrolls to keep a visible key in position, so no key survives a change of category.
        keyExtractor={row => `${filter.categoryId}-${getRowKey(row)}`}
        getItemType={row => row.kind}
        maxItemsInRecyclePool={MAX_RECYCLED_ROW_COUNT}
        stickyHeaderIndices={getHeaderIndexes(decades, columnCount)}
        onViewableItemsChanged={handleViewableRows}
        onScroll={event => setIsScrolled(event.nativeEvent.contentOffset.y > 0)}
        viewabilityConfig={VIEWABILITY}
        showsVerticalScrollIndicator={!hasRail}
        contentContainerStyle={rows.length === 0 && { flexGrow: 1 }}
        ListHeaderComponent={
          <>
            <View
              onLayout={event =>
                setHeaderHeight(event.nativeEvent.layout.height)
              }
            >
              {header}
            </View>
            <View style={{ paddingRight: paddingRight - SCREEN_PADDING }}>
              {suggestions}
            </View>
          </>
        }
        ListEmptyComponent={
          <View className="grow px-5 pt-2" style={{ paddingBottom }}>
            {loadedDecades ? emptyState : <TimelineSkeleton />}
          </View>
        }
      />
      {hasRail && (
        <AfterFirstFrame>
          <DecadeRail
            decades={decades.map(({ decade }) => decade)}
            currentDecade={currentDecade}
            top={headerHeight}
            onSelect={scrollToDecade}
          />
        </AfterFirstFrame>
      )}
    </View>
  );
}

function getRowKey(row: TimelineRow): string {
  return row.kind === 'decade'
    ? `decade-${row.decade}`
    : `moments-${row.startIndex}`;
}

function TimelineSkeleton(): ReactNode {
  return (
    <View className="gap-2.5">
      <Skeleton className="h-8 w-24" />
      <Skeleton className="h-40" />
      <Skeleton className="h-32" />
    </View>
  );
}
