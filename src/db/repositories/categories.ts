import { and, count, eq, isNull } from 'drizzle-orm';
import type { Category } from '@/domain/category';
import type { Connection } from '../database';
import { categories, moments } from '../schema/records';
import { matchMoments } from './moments';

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

/** The key is the category id, or null for uncategorized moments. */
export async function countMomentsByCategory(
  connection: Connection,
  storyId: string,
): Promise<Map<string | null, number>> {
  const rows = await connection
    .select({ categoryId: moments.categoryId, momentCount: count() })
    .from(moments)
    .where(matchMoments({ storyId }))
    .groupBy(moments.categoryId);
  return new Map(rows.map(row => [row.categoryId, row.momentCount]));
}

/** Includes deleted moments, which may be restored. */
export async function listCategoryMomentIds(
  connection: Connection,
  storyId: string,
  categoryId: string,
): Promise<string[]> {
  const rows = await connection
    .select({ id: moments.id })
    .from(moments)
    .where(
      and(eq(moments.storyId, storyId), eq(moments.categoryId, categoryId)),
    );
  return rows.map(({ id }) => id);
}
