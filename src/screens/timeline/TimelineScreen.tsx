import Bookmark from 'lucide-react-native/icons/bookmark';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { AfterFirstFrame } from '@/components/app/AfterFirstFrame';
import { CategoryChips } from '@/components/timeline/CategoryChips';
import { EmptyTimeline } from '@/components/timeline/EmptyTimeline';
import { TimelineHeader } from '@/components/timeline/TimelineHeader';
import { TimelineList } from '@/components/timeline/TimelineList';
import { TimelineSuggestions } from '@/components/timeline/TimelineSuggestions';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { TabActionButton } from '@/components/ui/TabActionButton';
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
      <TimelineList
        header={
          <>
            <TimelineHeader storyName={story.name} decades={decades} />
            {hasMoments && (
              <CategoryChips
                categories={categories}
                selectedId={category?.id}
                onSelect={selectCategory}
              />
            )}
          </>
        }
        suggestions={
          !category && (
            <AfterFirstFrame>
              <TimelineSuggestions hasMoments={hasMoments} />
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
