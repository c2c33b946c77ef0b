import type { Category } from '../category';
import { isFlagSet } from '../enable-wins-flag';
import { isPrivate, type Moment } from '../moment';
import type { Story } from '../story';

/**
 * The one rule for what the phone's search and assistant may see. `categories`
 * are those of `activeStory` that are not deleted.
 */
export function isSystemIndexable(
  moment: Moment & { deletedAt: number | null },
  activeStory: Story,
  categories: Category[],
): boolean {
  const { storyId, categoryId, deletedAt } = moment;
  if (storyId !== activeStory.id || deletedAt !== null || isPrivate(moment)) {
    return false;
  }
  if (categoryId === null) {
    return !isFlagSet(activeStory.uncategorizedUnsearchableFlag);
  }
  // An unknown category, such as one that sync has yet to deliver, may be unsearchable.
  const category = categories.find(({ id }) => id === categoryId);
  return category !== undefined && !isFlagSet(category.unsearchableFlag);
}
