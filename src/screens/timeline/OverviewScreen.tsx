import { clamp } from 'es-toolkit';
import Images from 'lucide-react-native/icons/images';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { MomentTiles } from '@/components/timeline/MomentTiles';
import { TimelineList } from '@/components/timeline/TimelineList';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { useStartMoment } from '@/hooks/moments/use-start-moment';
import { useActiveStory } from '@/hooks/stories/use-active-story';

/** The window width that each column needs at a fontScale of 1. */
const COLUMN_WIDTH = 120;
const COLUMN_COUNTS = { min: 2, max: 4 };

/** The whole story as a grid, with one tile for each moment. */
export function OverviewScreen(): ReactNode {
  const { id: storyId } = useActiveStory();
  const startMoment = useStartMoment();
  const { width, fontScale } = useWindowDimensions();
  const filter = { storyId };
  const columnCount = clamp(
    Math.floor(width / fontScale / COLUMN_WIDTH),
    COLUMN_COUNTS.min,
    COLUMN_COUNTS.max,
  );
  return (
    <Screen>
      <StackHeader title="Year by year" />
      <TimelineList
        filter={filter}
        grid={{
          columnCount,
          renderRow: row => (
            <MomentTiles filter={filter} row={row} columnCount={columnCount} />
          ),
        }}
        emptyState={
          <EmptyState
            icon={Images}
            title="No moments yet"
            message="Each moment that you add appears here, with its year and its photo."
          >
            <Button label="Write a moment" onPress={() => startMoment({})} />
          </EmptyState>
        }
      />
    </Screen>
  );
}
