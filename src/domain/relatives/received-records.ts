import { pick } from 'es-toolkit';
import type { StoryRecords } from '../backup/build-manifest';
import { rekeyPhoto } from '../backup/build-records';
import type { BackupPhoto, Manifest } from '../backup/manifest';
import { UNSET_FLAG, updateFlag } from '../enable-wins-flag';
import { isPrivate, type Moment } from '../moment';
import type { Narration } from '../narration';
import type { Person } from '../person';
import { listImages, type StoredImage } from '../photo-image';
import type { Steps } from '../steps';
import { getSentTextHash } from './memories';
import { getOriginId, getPersonOrigin } from './origins';
import { listKeptPhotoGroups, type PlannedMoment } from './plan-moments';
import type { ReceivePlan } from './plan-receive';
import type { ReceiveTarget } from './receive-target';
import type { IdDeriver } from './received-ids';
import { toReceivedPerson } from './received-person';

export type ReceivedRecords = Pick<
  StoryRecords,
  'moments' | 'people' | 'narrations' | 'photos'
>;

interface RecordOptions {
  manifest: Manifest;
  target: ReceiveTarget;
  senderName: string;
  deriveId: IdDeriver;
  time: number;
}

/** From the id of an image or a narration in the file to the id that it is stored under. */
export type AttachmentIdMap = Map<string, string>;

interface RecordContext extends RecordOptions {
  /** Filled as the records are built. */
  attachmentIdMap: AttachmentIdMap;
}

/** Builds only new records: receiving changes none of the story's own. */
export function* buildReceivedRecords(
  plan: ReceivePlan,
  options: RecordOptions,
): Steps<ReceivedRecords & { attachmentIdMap: AttachmentIdMap }> {
  const context: RecordContext = { ...options, attachmentIdMap: new Map() };
  const { manifest, deriveId, attachmentIdMap } = context;
  const addedPeople = plan.people
    .filter(({ outcome }) => outcome === 'added')
    .map(({ fileNode }) => fileNode.person);
  const personIds = new Map([
    ...addedPeople.map(({ id }) => [id, deriveId('person', id)] as const),
    ...plan.people.flatMap(({ fileNode, storyNode }) =>
      storyNode ? [[fileNode.person.id, storyNode.person.id] as const] : [],
    ),
  ]);
  const addedIds = new Set(addedPeople.map(({ id }) => id));
  const groups = [];
  for (const item of plan.moments.filter(({ kind }) => kind !== 'skip')) {
    groups.push(buildMomentRecords(item, personIds, context));
    yield;
  }

  return {
    attachmentIdMap,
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
          buildPhotos(photos, deriveId('person', id), 0, context),
        ),
    ],
  };
}

function buildPerson(
  person: Person,
  { target, senderName, deriveId, time }: RecordContext,
): Person {
  return {
    ...toReceivedPerson(person, senderName),
    id: deriveId('person', person.id),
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
    ...buildMoment(item, [], context),
    personIds: [
      ...new Set(
        arrival.moment.personIds.flatMap(id => personIds.get(id) ?? []),
      ),
    ],
  };
  const extras = listKeptPhotoGroups(item).map(photos => ({
    moment: buildMoment(item, photos, context),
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

/** `extraPhotos` is empty except for a moment that holds further photos, which has the same origin. */
function buildMoment(
  { arrival: { moment }, mergeTarget }: PlannedMoment,
  extraPhotos: BackupPhoto[],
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
    id: context.deriveId(
      'moment',
      moment.id,
      ...extraPhotos.map(({ id }) => id),
    ),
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
  { target, senderName, deriveId, attachmentIdMap, time }: RecordContext,
): Narration[] {
  return memories.map((memory, index) => {
    const { text, recording } = memory;
    const id = deriveId(
      'narration',
      ownerId,
      memory.id,
      text,
      recording?.checksum.sha256 ?? '',
    );
    attachmentIdMap.set(memory.id, id);
    return {
      id,
      storyId: target.storyId,
      ownerId,
      narratorName: memory.narratorName ?? senderName,
      text,
      recording,
      sourceId: memory.originId,
      sourceTextHash: getSentTextHash(memory),
      createdAt: time + index,
    };
  });
}

function buildPhotos(
  photos: BackupPhoto[],
  ownerId: string,
  firstOrder: number,
  { target, deriveId, attachmentIdMap }: RecordContext,
): ReceivedRecords['photos'] {
  return photos.map((photo, index) => {
    const images = listImages<StoredImage>(photo);
    // A file is immutable under its id, so the id depends on the checksums.
    const hashes = images.map(({ checksums }) => checksums?.full.sha256 ?? '');
    const mapId = (fileId: string): string => {
      const id = deriveId('image', ownerId, fileId, ...hashes);
      attachmentIdMap.set(fileId, id);
      return id;
    };
    return {
      ...rekeyPhoto(photo, mapId),
      storyId: target.storyId,
      ownerId,
      order: firstOrder + index,
    };
  });
}
