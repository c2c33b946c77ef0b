import type { Connection } from '@/db/database';
import { listCategories } from '@/db/repositories/categories';
import { findActiveStory } from '@/db/repositories/stories';
import { getLimit } from '@/domain/limits';
import type { ShareDestination } from '@/domain/share-queue';
import { readIsPremium } from '../premium/entitlement';

export async function readDestination(
  connection: Connection,
): Promise<ShareDestination | null> {
  const story = await findActiveStory(connection);
  if (!story) return null;
  const categories = await listCategories(connection, story.id);
  return {
    storyId: story.id,
    storyName: story.name,
    photosPerMoment: getLimit('photos', await readIsPremium(connection)),
    categories: categories.map(({ id, name }) => ({ id, name })),
  };
}
