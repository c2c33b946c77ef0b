import { pick } from 'es-toolkit';
import { v4 as createUuid } from 'uuid';
import type { StoryRecords } from '../backup/build-manifest';
import { rekeyPhoto, type IdMapper } from '../backup/build-records';
import type { BackupPhoto, Manifest } from '../backup/manifest';
import { UNSET_FLAG, updateFlag } from '../enable-wins-flag';
import { isPrivate, type Moment } from '../moment';
import type { Narration } from '../narration';
import type { Person } from '../person';
import { getSentTextHash } from './memories';
import { getOriginId, getPersonOrigin } from './origins';
import { listKeptPhotoGroups, type PlannedMoment } from './plan-moments';
import type { ReceivePlan } from './plan-receive';
import type { ReceiveTarget } from './receive-target';
import { toReceivedPerson } from './received-person';

export type ReceivedRecords = Pick<
  StoryRecords,
  'moments' | 'people' | 'narrations' | 'photos'
>;

interface RecordContext {
  manifest: Manifest;
  target: ReceiveTarget;
  senderName: string;
  /** Gives the id under which a person, photo or narration of the file is stored. */
  mapId: IdMapper;
  time: number;
}

/** Builds only new records: receiving changes none of the story's own. */
export function buildReceivedRecords(
  plan: ReceivePlan,
  context: RecordContext,
): ReceivedRecords {
  const { manifest, mapId } = context;
  const addedPeople = plan.people
    .filter(({ outcome }) => outcome === 'added')
    .map(({ fileNode }) => fileNode.person);
  const personIds = new Map([
    ...addedPeople.map(({ id }) => [id, mapId(id)] as const),
    ...plan.people.flatMap(({ fileNode, storyNode }) =>
      storyNode ? [[fileNode.person.id, storyNode.person.id] as const] : [],
    ),
  ]);
  const addedIds = new Set(addedPeople.map(({ id }) => id));
  const groups = plan.moments
    .filter(({ kind }) => kind !== 'skip')
    .map(item => buildMomentRecords(item, personIds, context));

  return {
    people: addedPeople.map(person => buildPerson(person, context)),
    // On one date, the timeline then keeps the file's order.
    moments: groups
      .flatMap(group => group.moments)
      .map((moment, index) => ({
        ...moment,
        createdAt: moment.createdAt + index,
      })),
    narrations: groups.flatMap(group => group.narrations),
    photos: [
      ...groups.flatMap(group => group.photos),
      ...manifest.people
        .filter(({ id }) => addedIds.has(id))
        .flatMap(({ id, photos }) =>
          buildPhotos(photos, mapId(id), 0, context),
        ),
    ],
  };
}

function buildPerson(
  person: Person,
  { target, senderName, mapId, time }: RecordContext,
): Person {
  return {
    ...toReceivedPerson(person, senderName),
    id: mapId(person.id),
    storyId: target.storyId,
    importId: getPersonOrigin(person),
    createdAt: time,
  };
}

function buildMomentRecords(
  item: PlannedMoment,
  personIds: Map<string, string>,
  context: RecordContext,
): Omit<ReceivedRecords, 'people'> {
  const { arrival, mergeTarget } = item;
  const owner = mergeTarget ?? {
    ...buildMoment(item, context),
    personIds: [
      ...new Set(
        arrival.moment.personIds.flatMap(id => personIds.get(id) ?? []),
      ),
    ],
  };
  const extras = listKeptPhotoGroups(item).map(photos => ({
    moment: buildMoment(item, context),
    photos,
  }));
  return {
    moments: [
      ...(mergeTarget ? [] : [owner]),
      ...extras.map(({ moment }) => moment),
    ],
    narrations: buildNarrations(item, owner.id, context),
    photos: [
      ...buildPhotos(item.photos, owner.id, item.firstPhotoOrder, context),
      ...extras.flatMap(({ moment, photos }) =>
        buildPhotos(photos, moment.id, 0, context),
      ),
    ],
  };
}

/** The moments that hold its further photos have the same origin. */
function buildMoment(
  { arrival: { moment }, mergeTarget }: PlannedMoment,
  context: RecordContext,
): Moment {
  return {
    ...pick(moment, [
      'title',
      'startDate',
      'endDate',
      'precision',
      'isApproximate',
      'isSeasonal',
      'place',
    ]),
    id: createUuid(),
    storyId: context.target.storyId,
    text: '',
    categoryId: findCategoryId(moment.categoryId, context),
    personIds: [],
    privateFlag: updateFlag(
      UNSET_FLAG,
      moment.isPrivate || (mergeTarget !== null && isPrivate(mergeTarget)),
    ),
    sourceId: getOriginId(moment),
    // `getTextOriginId` needs it to differ from the sender's.
    createdAt: Math.max(context.time, moment.createdAt + 1),
  };
}

function findCategoryId(
  fileCategoryId: string | null,
  { manifest, target }: RecordContext,
): string | null {
  const name = manifest.categories
    .find(({ id }) => id === fileCategoryId)
    ?.name.toLowerCase();
  return (
    target.categories.find(category => category.name.toLowerCase() === name)
      ?.id ?? null
  );
}

function buildNarrations(
  { memories }: PlannedMoment,
  ownerId: string,
  { target, senderName, mapId, time }: RecordContext,
): Narration[] {
  return memories.map((memory, index) => ({
    id: mapId(memory.id),
    storyId: target.storyId,
    ownerId,
    narratorName: memory.narratorName ?? senderName,
    text: memory.text,
    recording: memory.recording,
    sourceId: memory.originId,
    sourceTextHash: getSentTextHash(memory),
    createdAt: time + index,
  }));
}

function buildPhotos(
  photos: BackupPhoto[],
  ownerId: string,
  firstOrder: number,
  { target, mapId }: RecordContext,
): ReceivedRecords['photos'] {
  return photos.map((photo, index) => ({
    ...rekeyPhoto(photo, mapId),
    storyId: target.storyId,
    ownerId,
    order: firstOrder + index,
  }));
}
