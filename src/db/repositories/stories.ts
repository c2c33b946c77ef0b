import { eq, isNull, sql } from 'drizzle-orm';
import type { Story } from '@/domain/story';
import type { Connection, Transaction } from '../database';
import { settings } from '../schema/device';
import { stories } from '../schema/records';
import { countMoments, findMoment } from './moments';
import { writeSetting, type Setting } from './settings';

export type StoredStory = Story & { deletedAt: number | null };
export type StorySummary = Story & { momentCount: number };

/** Every launch reads it, so SQLite decodes it and zod stays unloaded. */
const ACTIVE_STORY_ID: Omit<Setting<string | null>, 'schema'> = {
  key: 'activeStoryId',
  defaultValue: null,
};

export function listStories(connection: Connection): Promise<StoredStory[]> {
  return connection
    .select()
    .from(stories)
    .where(isNull(stories.deletedAt))
    .orderBy(stories.createdAt, stories.id);
}

/** Returns null for a story that is deleted or unknown. */
export async function findStory(
  connection: Connection,
  storyId: string,
): Promise<Story | null> {
  const allStories = await listStories(connection);
  return allStories.find(({ id }) => id === storyId) ?? null;
}

export async function listStorySummaries(
  connection: Connection,
): Promise<StorySummary[]> {
  const allStories = await listStories(connection);
  return Promise.all(
    allStories.map(async story => ({
      ...story,
      momentCount: await countMoments(connection, { storyId: story.id }),
    })),
  );
}

export async function readActiveStoryId(
  connection: Connection,
): Promise<string | null> {
  const [row] = await connection
    .select({ storyId: sql<string | null>`${settings.json} ->> '$'` })
    .from(settings)
    .where(eq(settings.key, ACTIVE_STORY_ID.key));
  return row?.storyId ?? ACTIVE_STORY_ID.defaultValue;
}

/** Returns the chosen story even when it is deleted. */
export async function findChosenStory(
  connection: Connection,
): Promise<StoredStory | null> {
  const activeId = await readActiveStoryId(connection);
  if (activeId === null) return null;
  const [story] = await connection
    .select()
    .from(stories)
    .where(eq(stories.id, activeId));
  return story ?? null;
}

/** Falls back to the oldest story when none was chosen or the chosen one is deleted. */
export async function findActiveStory(
  connection: Connection,
): Promise<StoredStory | null> {
  const activeId = await readActiveStoryId(connection);
  const allStories = await listStories(connection);
  return allStories.find(({ id }) => id === activeId) ?? allStories[0] ?? null;
}

export function setActiveStory(
  transaction: Transaction,
  storyId: string,
): Promise<void> {
  return writeSetting(transaction, ACTIVE_STORY_ID, storyId);
}

/**
 * Stores the open story as the chosen one, so that another story's return does
 * not change the fallback. Returns its id, or null when there is no story.
 */
export async function pinActiveStory(
  transaction: Transaction,
): Promise<string | null> {
  const storyId = (await findActiveStory(transaction))?.id ?? null;
  await writeSetting(transaction, ACTIVE_STORY_ID, storyId);
  return storyId;
}

export async function findStoryOfMoment(
  connection: Connection,
  momentId: string,
): Promise<Story | null> {
  const moment = await findMoment(connection, momentId);
  return moment && findStory(connection, moment.storyId);
}
