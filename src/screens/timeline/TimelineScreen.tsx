import Bookmark from 'lucide-react-native/icons/bookmark';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { AfterFirstFrame } from '@/components/app/AfterFirstFrame';
import { PresentButton } from '@/components/present/PresentButton';
import { ScanSessionCallout } from '@/components/prints/ScanSessionCallout';
import { RecordingCallout } from '@/components/recording/RecordingCallout';
import { CategoryChips } from '@/components/timeline/CategoryChips';
import { DraftCallout } from '@/components/timeline/DraftCallout';
import { EmptyTimeline } from '@/components/timeline/EmptyTimeline';
import { TimelineList } from '@/components/timeline/TimelineList';
import { TimelineMenu } from '@/components/timeline/TimelineMenu';
import { TimelineSuggestions } from '@/components/timeline/TimelineSuggestions';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { TabActionButton } from '@/components/ui/TabActionButton';
import { TabHeader } from '@/components/ui/TabHeader';
import { formatStorySpan } from '@/domain/timeline';
import { useCategories } from '@/hooks/categories/use-categories';
import { useStartMoment } from '@/hooks/moments/use-start-moment';
import { useActiveStory } from '@/hooks/stories/use-active-story';
import { useCategoryFilter } from '@/hooks/timeline/use-category-filter';
import { useDecades } from '@/hooks/timeline/use-timeline';

export function TimelineScreen(): ReactNode {
  const story = useActiveStory();
  const decades = useDecades({ storyId: story.id }) ?? [];
  const categories = useCategories() ?? [];
  const [category, selectCategory] = useCategoryFilter(categories);
  const startMoment = useStartMoment();
  const addMoment = (): void => startMoment({ categoryId: category?.id });
  const hasMoments = decades.length > 0;

  return (
    <Screen>
      <TabHeader title={story.name} subtitle={formatStorySpan(decades)}>
        {hasMoments && <PresentButton />}
        <TimelineMenu hasMoments={hasMoments} />
      </TabHeader>
      {hasMoments && (
        <CategoryChips
          categories={categories}
          selectedId={category?.id}
          onSelect={selectCategory}
        />
      )}
      {!hasMoments && <RecordingCallout />}
      {!hasMoments && <DraftCallout />}
      {!hasMoments && (
        <AfterFirstFrame>
          <ScanSessionCallout />
        </AfterFirstFrame>
      )}
      <TimelineList
        header={
          category ? undefined : (
            <AfterFirstFrame>
              <TimelineSuggestions />
            </AfterFirstFrame>
          )
        }
        filter={{ storyId: story.id, categoryId: category?.id }}
        emptyState={
          category ? (
            <EmptyCategory
              name={category.name}
              onAdd={addMoment}
              onShowAll={() => selectCategory(undefined)}
            />
          ) : (
            <EmptyTimeline />
          )
        }
      />
      <TabActionButton icon={Plus} label="Add a moment" onPress={addMoment} />
    </Screen>
  );
}

function EmptyCategory({
  name,
  onAdd,
  onShowAll,
}: {
  name: string;
  onAdd: () => void;
  onShowAll: () => void;
}): ReactNode {
  return (
    <EmptyState
      icon={Bookmark}
      title={`No moments in “${name}” yet`}
      message="Write one now, or edit a moment you already have and choose this category."
    >
      <Button label="Write a moment" onPress={onAdd} />
      <Button
        label="Show all moments"
        variant="text"
        size="compact"
        onPress={onShowAll}
      />
    </EmptyState>
  );
}
