// Sync never closes the open story. One that another device deleted stays open,
// with its unsaved work, until the user has chosen what becomes of it.
import type { Connection } from '@/db/database';
import { restoreRecords } from '@/db/records';
import {
  findActiveStory,
  findChosenStory,
  listStories,
  pinActiveStory,
  readActiveStoryId,
  setActiveStory,
  type StoredStory,
} from '@/db/repositories/stories';
import type { Story } from '@/domain/story';
import type { AppServices } from '../app-services';

type StoryServices = Pick<AppServices, 'database'>;

/** A deletion on this device chooses another story, so `deletedAt` is set only by sync. */
export async function findOpenStory(
  connection: Connection,
): Promise<StoredStory | null> {
  return (await findChosenStory(connection)) ?? findActiveStory(connection);
}

/**
 * Stores the fallback story as the chosen one, so that sync cannot change it.
 * Returns the id of the chosen story if that has been purged, and otherwise null.
 */
export async function pinOpenStory({
  database,
}: StoryServices): Promise<string | null> {
  const chosenId = await database.read(readActiveStoryId);
  const story = await database.read(findOpenStory);
  if (chosenId === (story?.id ?? null)) return null;
  await database.write(pinActiveStory);
  return chosenId;
}

/** A story that was restored from a backup of `story` has the same `createdAt`. */
export async function findReplacement(
  connection: Connection,
  story: Story,
): Promise<Story | null> {
  const stories = await listStories(connection);
  return (
    stories.find(
      ({ id, createdAt }) => id !== story.id && createdAt === story.createdAt,
    ) ?? null
  );
}

export function restoreDeletedStory(
  { database }: StoryServices,
  story: Story,
): Promise<void> {
  return database.write(transaction =>
    restoreRecords(transaction, 'story', [story.id]),
  );
}

export function closeDeletedStory(
  { database }: StoryServices,
  story: Story,
): Promise<void> {
  return database.write(async transaction => {
    const replacement = await findReplacement(transaction, story);
    if (replacement) await setActiveStory(transaction, replacement.id);
    else await pinActiveStory(transaction);
  });
}
