import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef, ViewToken } from '@shopify/flash-list';
import { useRef, useState, type RefObject } from 'react';
import type { MomentFilter } from '@/db/repositories/moments';
import type { MomentsRow, TimelineRow } from '@/domain/timeline';
import { showError } from '@/stores/notices';
import { useRevealMoment } from './use-reveal-moment';
import { usePrefetchMoments } from './use-timeline';

/** A decade's header comes before it. */
const FIRST_MOMENTS_ROW_INDEX = 1;

interface TimelineScroll {
  listRef: RefObject<FlashListRef<TimelineRow> | null>;
  /** The decade of the topmost visible moment. */
  currentDecade: number;
  scrollToDecade: (decade: number) => void;
  handleViewableRows: (info: {
    viewableItems: ViewToken<TimelineRow>[];
  }) => void;
}

/** Moves the list to a decade or to a saved moment, and loads the pages around its position. */
export function useTimelineScroll(
  filter: MomentFilter,
  rows: TimelineRow[],
  pinnedHeaderHeight: number,
): TimelineScroll {
  const listRef = useRef<FlashListRef<TimelineRow>>(null);
  const [topRowIndex, setTopRowIndex] = useState(FIRST_MOMENTS_ROW_INDEX);
  const prefetchMoments = usePrefetchMoments(filter);

  async function scrollToRow(
    isTarget: (row: MomentsRow) => boolean,
  ): Promise<void> {
    const index = rows.findIndex(
      row => row.kind === 'moments' && isTarget(row),
    );
    const row = rows[index];
    if (row?.kind !== 'moments') return;
    if (index === FIRST_MOMENTS_ROW_INDEX) {
      listRef.current?.scrollToTop({ animated: false });
      return;
    }
    await prefetchMoments(row.startIndex);
    await listRef.current?.scrollToIndex({
      index,
      animated: false,
      viewOffset: -pinnedHeaderHeight,
    });
  }

  useScrollToTop(listRef);
  useRevealMoment(filter, momentIndex =>
    scrollToRow(row => momentIndex < row.endIndex),
  );

  return {
    listRef,
    currentDecade: rows[topRowIndex]?.decade ?? 0,
    scrollToDecade: decade =>
      void scrollToRow(row => row.decade === decade).catch(showError),
    handleViewableRows: ({ viewableItems }) => {
      const { item, index } =
        viewableItems.find(token => token.item.kind === 'moments') ?? {};
      if (item?.kind !== 'moments') return;
      setTopRowIndex(index ?? 0);
      prefetchMoments(item.startIndex).catch(showError);
    },
  };
}
