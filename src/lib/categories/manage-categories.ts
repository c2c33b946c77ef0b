import { minBy } from 'es-toolkit';
import { v4 as createUuid } from 'uuid';
import type { z } from 'zod';
import type { Transaction } from '@/db/database';
import {
  deleteRecords,
  insertRecords,
  updateRecords,
  updateRecordsImplicitly,
} from '@/db/records';
import {
  listCategories,
  listCategoryMomentIds,
} from '@/db/repositories/categories';
import { findStory } from '@/db/repositories/stories';
import { categorySchema, type Category } from '@/domain/category';
import { isFlagSet, UNSET_FLAG, updateFlag } from '@/domain/enable-wins-flag';
import { UserFacingError } from '@/domain/errors';
import { CATEGORY_COLORS } from '@/theme/category-colors';
import type { AppServices } from '../app-services';

type CategoryServices = Pick<AppServices, 'database'>;

export const categoryFormSchema = categorySchema.pick({
  name: true,
  color: true,
});
export type CategoryForm = z.infer<typeof categoryFormSchema>;

/** Returns the palette color that the fewest of `categories` have. */
export function suggestCategoryColor(categories: Category[]): string {
  const leastUsed = minBy(
    Object.values(CATEGORY_COLORS),
    ({ light }) => categories.filter(({ color }) => color === light).length,
  );
  return (leastUsed ?? CATEGORY_COLORS.stone).light;
}

/** Adds the category at the end of the list, and returns its id. */
export function createCategory(
  { database }: CategoryServices,
  storyId: string,
  form: CategoryForm,
): Promise<string> {
  return database.write(async transaction => {
    const fields = categoryFormSchema.parse(form);
    const categories = await listCategories(transaction, storyId);
    assertNameIsUnused(categories, fields.name);
    const id = createUuid();
    const order = (categories.at(-1)?.order ?? -1) + 1;
    await insertRecords(transaction, 'category', [
      { ...fields, id, storyId, order, unsearchableFlag: UNSET_FLAG },
    ]);
    return id;
  });
}

export function updateCategory(
  { database }: CategoryServices,
  category: Category,
  form: CategoryForm,
): Promise<void> {
  return database.write(async transaction => {
    const fields = categoryFormSchema.parse(form);
    // Sync can produce two categories of one name, and both must stay editable.
    if (!isSameName(fields.name, category.name)) {
      const categories = await listCategories(transaction, category.storyId);
      assertNameIsUnused(categories, fields.name);
    }
    await updateRecords(transaction, 'category', [category.id], fields);
  });
}

export function reorderCategories(
  { database }: CategoryServices,
  storyId: string,
  orderedIds: string[],
): Promise<void> {
  return database.write(async transaction => {
    for (const category of await listCategories(transaction, storyId)) {
      const order = orderedIds.indexOf(category.id);
      if (order !== -1 && order !== category.order) {
        await updateRecords(transaction, 'category', [category.id], { order });
      }
    }
  });
}

/** Leaves the category's moments uncategorized, and no more searchable than they were. */
export function deleteCategory(
  { database }: CategoryServices,
  { id, storyId }: Pick<Category, 'id' | 'storyId'>,
): Promise<{ wasUnsearchable: boolean }> {
  return database.write(async transaction => {
    const categories = await listCategories(transaction, storyId);
    const wasUnsearchable = categories.some(
      category => category.id === id && isFlagSet(category.unsearchableFlag),
    );
    if (wasUnsearchable) await excludeUncategorized(transaction, storyId);
    const momentIds = await listCategoryMomentIds(transaction, storyId, id);
    await updateRecordsImplicitly(transaction, 'moment', momentIds, {
      categoryId: null,
    });
    await deleteRecords(transaction, 'category', [id]);
    return { wasUnsearchable };
  });
}

async function excludeUncategorized(
  transaction: Transaction,
  storyId: string,
): Promise<void> {
  const story = await findStory(transaction, storyId);
  if (!story) return;
  // A new id keeps the flag set even if another device concurrently clears the current one.
  const clearedFlag = updateFlag(story.uncategorizedUnsearchableFlag, false);
  await updateRecords(transaction, 'story', [storyId], {
    uncategorizedUnsearchableFlag: updateFlag(clearedFlag, true),
  });
}

function assertNameIsUnused(categories: Category[], name: string): void {
  const duplicate = categories.find(other => isSameName(other.name, name));
  if (duplicate) {
    throw new UserFacingError(
      `name is already used by category ${duplicate.id}`,
      `You already have a category called “${duplicate.name}”.`,
    );
  }
}

function isSameName(first: string, second: string): boolean {
  return first.toLowerCase() === second.toLowerCase();
}
