import { v4 as createUuid } from 'uuid';
import { insertRecords } from '@/db/records';
import { setActiveStory } from '@/db/repositories/stories';
import { UNSET_FLAG } from '@/domain/enable-wins-flag';
import { storyNameSchema, type Story } from '@/domain/story';
import { CATEGORY_COLORS } from '@/theme/category-colors';
import type { AppServices } from '../app-services';

const DEFAULT_CATEGORIES = [
  { name: 'Family', color: CATEGORY_COLORS.terracotta.light },
  { name: 'Love', color: CATEGORY_COLORS.rose.light },
  { name: 'Homes', color: CATEGORY_COLORS.ochre.light },
  { name: 'Travel', color: CATEGORY_COLORS.blue.light },
  { name: 'Work', color: CATEGORY_COLORS.violet.light },
  { name: 'Growing up', color: CATEGORY_COLORS.green.light },
];

/** Creates a story with the default categories, and opens it. */
export function createStory(
  { database }: Pick<AppServices, 'database'>,
  name: string,
): Promise<Story> {
  return database.write(async transaction => {
    const story: Story = {
      id: createUuid(),
      name: storyNameSchema.parse(name),
      isOwnLife: true,
      createdAt: transaction.clock.getTime(),
      uncategorizedUnsearchableFlag: UNSET_FLAG,
      answeredPromptIds: [],
      ownQuestions: [],
      subtitle: null,
      dedication: '',
      coverPhotoId: null,
    };
    await insertRecords(transaction, 'story', [story]);
    await insertRecords(
      transaction,
      'category',
      DEFAULT_CATEGORIES.map((category, order) => ({
        ...category,
        id: createUuid(),
        storyId: story.id,
        order,
        unsearchableFlag: UNSET_FLAG,
      })),
    );
    await setActiveStory(transaction, story.id);
    return story;
  });
}
