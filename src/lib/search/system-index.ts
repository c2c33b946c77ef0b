import { compact, difference, uniq } from 'es-toolkit';
import { z } from 'zod';
import type { Connection } from '@/db/database';
import { listCategories } from '@/db/repositories/categories';
import {
  clearQueue,
  dequeueBatch,
  enqueueMoments,
  readQueueBatch,
  type IndexedMoment,
  type QueueBatch,
} from '@/db/repositories/index-queue';
import { matchMoments } from '@/db/repositories/moments';
import {
  readSetting,
  writeSetting,
  type Setting,
} from '@/db/repositories/settings';
import { findActiveStory } from '@/db/repositories/stories';
import { formatMomentDate } from '@/domain/dates';
import { MAX_TEXT_LENGTH } from '@/domain/moment';
import { listLifeEventKeywords } from '@/domain/search/life-event-keywords';
import { formatMomentUrl } from '@/domain/search/moment-link';
import { isSystemIndexable } from '@/domain/search/system-index-policy';
import { truncateToLength } from '@/domain/text';
import type { SystemIndexItem } from '@/services/search';
import type { AppServices } from '../app-services';
import { runBatches } from './run-batches';

export const IS_SYSTEM_INDEX_ENABLED: Setting<boolean> = {
  key: 'isSystemIndexEnabled',
  schema: z.boolean(),
  defaultValue: false,
};

/** The story whose moments the system index holds, or null when it is empty. */
const INDEXED_STORY_ID: Setting<string | null> = {
  key: 'systemIndexStoryId',
  schema: z.string().nullable(),
  defaultValue: null,
};

type SystemIndexServices = Pick<AppServices, 'database' | 'systemIndex'>;

type Step =
  | { kind: 'none' }
  | { kind: 'reset'; storyId: string | null }
  | { kind: 'update'; batch: QueueBatch; items: SystemIndexItem[] };

/** Applies every change since the last call. Calls must not overlap. */
export function reconcileSystemIndex(
  services: SystemIndexServices,
  signal?: AbortSignal,
): Promise<void> {
  return runBatches(async () => {
    const step = await services.database.read(readNextStep);
    if (step.kind === 'reset') await resetIndex(services, step.storyId);
    if (step.kind === 'update') await sendBatch(services, step);
    return step.kind !== 'none';
  }, signal);
}

/**
 * Sends every permitted moment again, because the system may drop its index,
 * as when a phone is restored. It does not clear first: the assistant may have
 * launched the app to read the index.
 */
export async function repairSystemIndex(
  services: SystemIndexServices,
  signal?: AbortSignal,
): Promise<void> {
  const { database, systemIndex } = services;
  const storyId = await database.read(connection =>
    readSetting(connection, INDEXED_STORY_ID),
  );
  if (storyId === null) return systemIndex.clearIndex();
  await database.write(transaction =>
    enqueueMoments(transaction, 'system', matchMoments({ storyId })),
  );
  await reconcileSystemIndex(services, signal);
}

async function readNextStep(connection: Connection): Promise<Step> {
  const isEnabled = await readSetting(connection, IS_SYSTEM_INDEX_ENABLED);
  const story = isEnabled ? await findActiveStory(connection) : null;
  const storyId = story?.id ?? null;
  if (storyId !== (await readSetting(connection, INDEXED_STORY_ID))) {
    return { kind: 'reset', storyId };
  }
  const batch = story && (await readQueueBatch(connection, 'system'));
  if (!batch) return { kind: 'none' };
  const categories = await listCategories(connection, story.id);
  const items = batch.moments
    .filter(moment => isSystemIndexable(moment, story, categories))
    .map(createItem);
  return { kind: 'update', batch, items };
}

async function resetIndex(
  { database, systemIndex }: SystemIndexServices,
  storyId: string | null,
): Promise<void> {
  await systemIndex.clearIndex();
  await database.write(async transaction => {
    await writeSetting(transaction, INDEXED_STORY_ID, storyId);
    await clearQueue(transaction, 'system');
    if (storyId === null) return;
    await enqueueMoments(transaction, 'system', matchMoments({ storyId }));
  });
}

async function sendBatch(
  { database, systemIndex }: SystemIndexServices,
  { batch, items }: { batch: QueueBatch; items: SystemIndexItem[] },
): Promise<void> {
  const itemIds = items.map(item => item.id);
  const removedIds = difference(batch.momentIds, itemIds);
  // Both calls start now, before another write can make one of `items` forbidden.
  await Promise.all([
    removedIds.length > 0 && systemIndex.removeItems(removedIds),
    items.length > 0 && systemIndex.upsertItems(items),
  ]);
  await database.write(transaction => dequeueBatch(transaction, batch));
}

function createItem(moment: IndexedMoment): SystemIndexItem {
  const { id, title, text, place, categoryName, people } = moment;
  const keywords = [
    place?.label,
    categoryName,
    ...people.map(person => person.name),
    ...listLifeEventKeywords(title),
  ];
  return {
    id,
    title,
    dateText: formatMomentDate(moment),
    text: truncateToLength(text, MAX_TEXT_LENGTH),
    keywords: uniq(compact(keywords)),
    url: formatMomentUrl(id),
  };
}
