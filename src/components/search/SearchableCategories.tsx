import type { ReactNode } from 'react';
import { isFlagSet } from '@/domain/enable-wins-flag';
import { useCategories } from '@/hooks/categories/use-categories';
import { useSetSearchable } from '@/hooks/search/use-system-search';
import { useActiveStory } from '@/hooks/stories/use-active-story';
import { CategoryDot } from '../ui/CategoryDot';
import { ListGroup } from '../ui/ListGroup';
import { Skeleton } from '../ui/Skeleton';
import { SwitchRow } from '../ui/SwitchRow';

/** These switches work while the index is off, so a category can be excluded before anything is sent. */
export function SearchableCategories(): ReactNode {
  const story = useActiveStory();
  const categories = useCategories();
  const setSearchable = useSetSearchable();
  if (!categories) return <Skeleton className="h-64" />;

  const uncategorized = {
    id: null,
    name: 'Uncategorised',
    color: undefined,
    unsearchableFlag: story.uncategorizedUnsearchableFlag,
  };
  return (
    <ListGroup
      title="What it may find"
      footer="Heartwood’s own Search tab always looks through everything."
    >
      {[...categories, uncategorized].map(category => (
        <SwitchRow
          key={category.id ?? 'uncategorized'}
          title={category.name}
          leading={<CategoryDot color={category.color} />}
          isOn={!isFlagSet(category.unsearchableFlag)}
          onChange={isSearchable =>
            setSearchable({
              storyId: story.id,
              categoryId: category.id,
              isSearchable,
            })
          }
        />
      ))}
    </ListGroup>
  );
}
