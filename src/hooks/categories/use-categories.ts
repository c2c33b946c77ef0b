import { listCategories } from '@/db/repositories/categories';
import { categories } from '@/db/schema/records';
import type { Category } from '@/domain/category';
import { useActiveStory } from '../stories/use-active-story';
import { useDatabaseQuery, type DatabaseQuery } from '../use-database-query';

/** The open story's categories in order, or undefined until they are read. */
export function useCategories(): Category[] | undefined {
  return useDatabaseQuery(createCategoriesQuery(useActiveStory().id)).data;
}

export function createCategoriesQuery(
  storyId: string,
): DatabaseQuery<Category[]> {
  return {
    key: ['categories', storyId],
    tables: [categories],
    read: connection => listCategories(connection, storyId),
  };
}
