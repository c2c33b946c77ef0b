import { listCategories } from '@/db/repositories/categories';
import { categories } from '@/db/schema/records';
import type { Category } from '@/domain/category';
import { useActiveStory } from '../stories/use-active-story';
import { useDatabaseQuery } from '../use-database-query';

/** The open story's categories in order, or undefined until they are read. */
export function useCategories(): Category[] | undefined {
  const { id: storyId } = useActiveStory();
  return useDatabaseQuery({
    key: ['categories', storyId],
    tables: [categories],
    read: connection => listCategories(connection, storyId),
  }).data;
}
