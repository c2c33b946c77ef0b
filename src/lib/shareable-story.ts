// The only source of records for anything that is made for other people.
import { chunk } from 'es-toolkit';
import type { Connection } from '@/db/database';
import { listCategories } from '@/db/repositories/categories';
import {
  findSelectedMoment,
  listStoryTags,
  listSelectedIds,
  sampleSelectedIds,
  summarizeSelection,
} from '@/db/repositories/moment-selection';
import { findMoment, listMomentsByIds } from '@/db/repositories/moments';
import { listNarrations } from '@/db/repositories/narrations';
import {
  countPeople,
  findSelf,
  listPeopleByIds,
} from '@/db/repositories/people';
import { listPhotos } from '@/db/repositories/photos';
import { findStory } from '@/db/repositories/stories';
import type { StoryRecords } from '@/domain/backup/build-manifest';
import { buildFamilyGraph } from '@/domain/family/graph';
import type { MomentDetails } from '@/domain/moment';
import { getScopeName } from '@/domain/moment-selection/scope';
import {
  isWholeStory,
  type MomentSelection,
  type SelectionSummary,
} from '@/domain/moment-selection/selection';
import { getExcerpt, type Narration } from '@/domain/narration';
import type { Person } from '@/domain/person';
import {
  collectTaggedIds,
  isShareable,
  redactMoment,
  redactPhoto,
  redactStory,
  selectCategories,
  selectPeople,
  type ShareableMoment,
  type ShareablePhoto,
  type SharingOptions,
} from '@/domain/shareable-story';
import type { Story } from '@/domain/story';
import { getSubtitle } from '@/domain/story-subtitle';
import {
  throwIfCancelled,
  yieldToEventLoop,
  type TaskOptions,
} from './cancellation';
import { readFamily, type StoredFamily } from './family/read-family';

/** Few enough that reading one batch does not stall the UI. */
const BATCH_SIZE = 100;

/**
 * Holds the storyteller, and the people and categories of the selected moments.
 * The whole story also holds the rest of the family.
 */
export async function readShareableStory(
  connection: Connection,
  story: Story,
  selection: MomentSelection,
  task: TaskOptions,
): Promise<StoryRecords & { photos: ShareablePhoto[] }> {
  const moments = await listShareableMoments(connection, selection, task);
  const taggedIds = collectTaggedIds(moments);
  const { people, relations } = isWholeStory(selection)
    ? await readPeople(connection, story.id, id => taggedIds.has(id))
    : filterPeople(
        await readFamily(connection, story.id),
        ({ id, isSelf }) => isSelf || taggedIds.has(id),
      );
  const portraits = await listPhotos(
    connection,
    people.map(({ id }) => id),
  );
  const photos = [
    ...moments.flatMap(moment => moment.photos),
    ...portraits.map(redactPhoto),
  ];
  return {
    story: redactStory(story, photos),
    categories: selectCategories(
      await listCategories(connection, story.id),
      moments,
    ),
    moments,
    people,
    relations,
    photos,
    narrations: await listShareableNarrations(connection, moments),
    replacedWordings: [],
  };
}

/** Lists in timeline order. */
export async function listShareableMoments(
  connection: Connection,
  selection: MomentSelection,
  { signal, onProgress }: TaskOptions,
): Promise<ShareableMoment[]> {
  const momentIds = await listSelectedIds(connection, selection);
  const moments = [];
  for (const batchIds of chunk(momentIds, BATCH_SIZE)) {
    throwIfCancelled(signal);
    const batch = await listMomentsByIds(connection, batchIds);
    moments.push(...batch.map(redactMoment));
    onProgress(moments.length / momentIds.length);
    await yieldToEventLoop();
  }
  return moments;
}

export async function sampleShareableMoments(
  connection: Connection,
  selection: MomentSelection,
  maxCount: number,
): Promise<MomentDetails[]> {
  const momentIds = await sampleSelectedIds(connection, selection, maxCount);
  return (await listMomentsByIds(connection, momentIds)).map(redactMoment);
}

/** A narration is as shareable as its moment. Copy its recording with `stripM4aMetadata`. */
export function listShareableNarrations(
  connection: Connection,
  shareableMoments: MomentDetails[],
): Promise<Narration[]> {
  return listNarrations(
    connection,
    shareableMoments.map(({ id }) => id),
  );
}

/** Returns null for a moment that is unknown, deleted or withheld. An empty `text` is taken from its narrations. */
export async function findShareableMoment(
  connection: Connection,
  momentId: string,
  options: SharingOptions,
): Promise<ShareableMoment | null> {
  const moment = await findMoment(connection, momentId);
  if (!moment || !isShareable(moment, options)) return null;
  const narrations = await listShareableNarrations(connection, [moment]);
  return { ...redactMoment(moment), text: getExcerpt(moment, narrations) };
}

/** Returns the moment at `momentIndex` of the selection, without reading the others. */
export async function findShareableMomentAt(
  connection: Connection,
  selection: MomentSelection,
  momentIndex: number,
): Promise<ShareableMoment | null> {
  const moment = await findSelectedMoment(connection, selection, momentIndex);
  return moment && redactMoment(moment);
}

export async function summarizeShareableMoments(
  connection: Connection,
  selection: MomentSelection,
): Promise<SelectionSummary> {
  const summary = await summarizeSelection(connection, selection);
  const { storyId, scope } = selection;
  const story = await findStory(connection, storyId);
  const scopeName = getScopeName(scope, {
    categories: await listCategories(connection, storyId),
    people:
      scope.kind === 'person'
        ? await listPeopleByIds(connection, [scope.personId])
        : [],
  });
  return {
    ...summary,
    subtitle: story && getSubtitle(story, await findSelf(connection, storyId)),
    scopeName: summary.momentCount > 0 ? scopeName : undefined,
  };
}

/** Holds no friend. */
export function readShareableFamily(
  connection: Connection,
  storyId: string,
): Promise<StoredFamily> {
  return readPeople(connection, storyId, () => false);
}

/** For a book, which prints the whole tree whichever moments it holds. */
export async function readFamilyAndTaggedFriends(
  connection: Connection,
  storyId: string,
  shareableMoments: ShareableMoment[],
): Promise<StoredFamily & { portraits: ShareablePhoto[] }> {
  const taggedIds = collectTaggedIds(shareableMoments);
  const family = await readPeople(connection, storyId, id => taggedIds.has(id));
  const portraits = await listPhotos(
    connection,
    family.people.map(({ id }) => id),
  );
  return { ...family, portraits: portraits.map(redactPhoto) };
}

/** For a file of people: everyone but the friends who are only in Private or deleted moments. */
export async function readShareablePeople(
  connection: Connection,
  storyId: string,
): Promise<StoredFamily & { omittedCount: number }> {
  const moments = await listStoryTags(connection, storyId);
  const taggedIds = collectTaggedIds(moments);
  const shareableIds = collectTaggedIds(
    moments.filter(
      moment =>
        moment.deletedAt === null &&
        isShareable(moment, { includesPrivate: false }),
    ),
  );
  const family = await readPeople(
    connection,
    storyId,
    id => shareableIds.has(id) || !taggedIds.has(id),
  );
  const namedPeople = family.people.filter(person => !person.isPlaceholder);
  const totalCount = await countPeople(connection, storyId);
  return { ...family, omittedCount: totalCount - namedPeople.length };
}

async function readPeople(
  connection: Connection,
  storyId: string,
  isFriendShareable: (personId: string) => boolean,
): Promise<StoredFamily> {
  const { people, relations } = await readFamily(connection, storyId);
  const graph = buildFamilyGraph(people, relations);
  return {
    people: selectPeople(graph, isFriendShareable),
    // A person in Recently deleted keeps their relations.
    relations: relations.filter(({ fromPersonId, toPersonId }) =>
      [fromPersonId, toPersonId].every(id => graph.nodesById.has(id)),
    ),
  };
}

/** Returns the people for whom `predicate` holds, and the relations between them. */
function filterPeople(
  family: StoredFamily,
  predicate: (person: Person) => boolean,
): StoredFamily {
  const people = family.people.filter(predicate);
  const personIds = new Set(people.map(({ id }) => id));
  return {
    people,
    relations: family.relations.filter(
      ({ fromPersonId, toPersonId }) =>
        personIds.has(fromPersonId) && personIds.has(toPersonId),
    ),
  };
}
