import { updateRecords } from '@/db/records';
import { findActiveStory } from '@/db/repositories/stories';
import { isFlagSet, UNSET_FLAG, updateFlag } from '@/domain/enable-wins-flag';
import {
  createCategory,
  deleteCategory,
  reorderCategories,
  suggestCategoryColor,
} from '@/lib/categories/manage-categories';
import { CATEGORY_COLORS } from '@/theme/category-colors';
import {
  addMoment,
  createTestStory,
  readMoment,
} from '../../support/factories';
import { readCategories } from '../../support/search';

it('createCategory appends the category with a trimmed name', async () => {
  const story = await createTestStory();

  await createCategory(story, story.storyId, {
    name: ' School days ',
    color: CATEGORY_COLORS.teal.light,
  });

  expect((await readCategories(story)).at(-1).name).toBe('School days');
});

it('suggestCategoryColor returns a color that no category has', async () => {
  const categories = await readCategories(await createTestStory());

  expect(categories.map(({ color }) => color)).not.toContain(
    suggestCategoryColor(categories),
  );
});

it('reorderCategories leaves the categories that did not move unwritten', async () => {
  const story = await createTestStory();
  const [first, second, ...others] = await readCategories(story);
  const orderedIds = [second, first, ...others].map(({ id }) => id);

  await reorderCategories(story, story.storyId, orderedIds);

  expect((await readCategories(story)).slice(2)).toEqual(others);
});

it('deleteCategory leaves its moments uncategorized', async () => {
  const story = await createTestStory();
  const [category] = await readCategories(story);
  const { id } = await addMoment(story, { categoryId: category.id });

  await deleteCategory(story, category);

  expect(await readMoment(story, id)).toMatchObject({ categoryId: null });
});

it.each([true, false])(
  'deleteCategory passes an unsearchable flag of %s on to uncategorized moments',
  async isUnsearchable => {
    const story = await createTestStory();
    const [category] = await readCategories(story);
    await story.database.write(transaction =>
      updateRecords(transaction, 'category', [category.id], {
        unsearchableFlag: updateFlag(UNSET_FLAG, isUnsearchable),
      }),
    );

    await deleteCategory(story, category);

    const { uncategorizedUnsearchableFlag } =
      await story.database.read(findActiveStory);
    expect(isFlagSet(uncategorizedUnsearchableFlag)).toBe(isUnsearchable);
  },
);
