import { deleteRecords, updateRecords } from '@/db/records';
import { pinActiveStory, setActiveStory } from '@/db/repositories/stories';
import { storyNameSchema, type Story } from '@/domain/story';
import type { AppServices } from '../app-services';

type StoryServices = Pick<AppServices, 'database'>;

export function switchStory(
  { database }: StoryServices,
  storyId: string,
): Promise<void> {
  return database.write(transaction => setActiveStory(transaction, storyId));
}

export function renameStory(
  { database }: StoryServices,
  storyId: string,
  name: string,
): Promise<void> {
  return database.write(transaction =>
    updateRecords(transaction, 'story', [storyId], {
      name: storyNameSchema.parse(name),
    }),
  );
}

type CoverChanges = Partial<
  Pick<Story, 'subtitle' | 'dedication' | 'coverPhotoId'>
>;

export function updateStoryCover(
  { database }: StoryServices,
  storyId: string,
  changes: CoverChanges,
): Promise<void> {
  return database.write(transaction =>
    updateRecords(transaction, 'story', [storyId], changes),
  );
}

/** Moves the story to Recently deleted. If it was open, the oldest other story opens. */
export function deleteStory(
  { database }: StoryServices,
  storyId: string,
): Promise<void> {
  return database.write(async transaction => {
    await deleteRecords(transaction, 'story', [storyId]);
    await pinActiveStory(transaction);
  });
}
