import { and, eq, isNull } from 'drizzle-orm';
import type { Category } from '@/domain/category';
import type { Connection } from '../database';
import { categories } from '../schema/records';

export function listCategories(
  connection: Connection,
  storyId: string,
): Promise<Category[]> {
  return connection
    .select()
    .from(categories)
    .where(and(eq(categories.storyId, storyId), isNull(categories.deletedAt)))
    .orderBy(categories.order, categories.id);
}
