import { updateRecords } from '@/db/records';
import { listCategories } from '@/db/repositories/categories';
import { findStory } from '@/db/repositories/stories';
import { updateFlag } from '@/domain/enable-wins-flag';
import type { AppServices } from '../app-services';

export interface SearchableChange {
  storyId: string;
  /** Null stands for the story's uncategorized moments. */
  categoryId: string | null;
  isSearchable: boolean;
}

/** Sets whether a category's moments may enter the system index. */
export function setSearchable(
  { database }: Pick<AppServices, 'database'>,
  { storyId, categoryId, isSearchable }: SearchableChange,
): Promise<void> {
  return database.write(async transaction => {
    if (categoryId === null) {
      const story = await findStory(transaction, storyId);
      if (!story) return;
      await updateRecords(transaction, 'story', [storyId], {
        uncategorizedUnsearchableFlag: updateFlag(
          story.uncategorizedUnsearchableFlag,
          !isSearchable,
        ),
      });
    } else {
      const categories = await listCategories(transaction, storyId);
      const category = categories.find(({ id }) => id === categoryId);
      if (!category) return;
      await updateRecords(transaction, 'category', [categoryId], {
        unsearchableFlag: updateFlag(category.unsearchableFlag, !isSearchable),
      });
    }
  });
}
