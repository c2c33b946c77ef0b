import type { Connection } from '@/db/database';
import { listCategories } from '@/db/repositories/categories';
import { readSetting } from '@/db/repositories/settings';
import { findActiveStory } from '@/db/repositories/stories';
import type { ShareDestination } from '@/domain/share-queue';
import { IS_APP_LOCK_ENABLED } from '../app-lock/app-lock-setting';

/** The Share Extension opens without the app lock, so it gets no names while that is on. */
export async function readDestination(
  connection: Connection,
): Promise<ShareDestination | null> {
  const story = await findActiveStory(connection);
  if (!story) return null;
  const isLocked = await readSetting(connection, IS_APP_LOCK_ENABLED);
  const categories = isLocked ? [] : await listCategories(connection, story.id);
  return {
    storyId: story.id,
    storyName: isLocked ? 'Your story' : story.name,
    categories: categories.map(({ id, name }) => ({ id, name })),
  };
}
