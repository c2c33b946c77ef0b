import { difference, groupBy, mapValues, pick, uniq } from 'es-toolkit';
import type { StoryRecords } from '../backup/build-manifest';
import type { BackupPhoto } from '../backup/manifest';
import { UNSET_FLAG, updateFlag } from '../enable-wins-flag';
import { isPrivate, type Moment } from '../moment';
import type { Person } from '../person';
import type { Steps } from '../steps';
import { getOriginId, getPersonOrigin } from './origins';
import { listIncludedPhotoGroups, type PlannedMoment } from './plan-moments';
import type { PlannedPerson } from './plan-people';
import type { ReceivePlan } from './plan-receive';
import {
  buildNarrations,
  buildPhotos,
  type AttachmentIdMap,
  type RecordContext,
} from './received-attachments';
import { toReceivedPerson } from './received-person';

/** Person ids by moment id. */
export type MomentTags = Record<string, string[]>;

export interface ReceivedRecords extends Pick<
  StoryRecords,
  'moments' | 'people' | 'narrations' | 'photos'
> {
  /** The tags that the story's own moments gain. */
  addedTags: MomentTags;
  /** The moments of the file from which the story gains anything. */
  momentCount: number;
  attachmentIdMap: AttachmentIdMap;
}

interface MomentRecords extends Pick<
  StoryRecords,
  'moments' | 'narrations' | 'photos'
> {
  addedTags: { momentId: string; personId: string }[];
}

export function* buildReceivedRecords(
  plan: ReceivePlan,
  options: Omit<RecordContext, 'attachmentIdMap'>,
): Steps<ReceivedRecords> {
  const context: RecordContext = { ...options, attachmentIdMap: new Map() };
  const { manifest, deriveId, attachmentIdMap } = context;
  const addedPeople = plan.people
    .filter(({ outcome }) => outcome === 'added')
    .map(({ fileNode }) => fileNode.person);
  const addedIds = new Set(addedPeople.map(({ id }) => id));
  const personIdMap = createPersonIdMap(plan.people, context);
  const groups = [];
  for (const item of plan.moments.filter(({ kind }) => kind !== 'skip')) {
    groups.push(buildMomentRecords(item, personIdMap, context));
    yield;
  }

  return {
    attachmentIdMap,
    momentCount: groups.filter(hasRecords).length,
    people: addedPeople.map(person => buildPerson(person, context)),
    // On one date, the timeline then keeps the file's order.
    moments: groups
      .flatMap(group => group.moments)
      .map((moment, index) => ({
        ...moment,
        createdAt: moment.createdAt + index,
      })),
    addedTags: mapValues(
      groupBy(
        groups.flatMap(group => group.addedTags),
        tag => tag.momentId,
      ),
      tags => uniq(tags.map(tag => tag.personId)),
    ),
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

/** From a person's id in the file to their id in the story, which is undefined if they are left out. */
function createPersonIdMap(
  people: PlannedPerson[],
  { deriveId }: RecordContext,
): Map<string, string | undefined> {
  return new Map(
    people.map(({ outcome, fileNode: { person }, storyNode }) => [
      person.id,
      outcome === 'added'
        ? deriveId('person', person.id)
        : storyNode?.person.id,
    ]),
  );
}

function hasRecords({
  moments,
  narrations,
  photos,
  addedTags,
}: MomentRecords): boolean {
  return [moments, narrations, photos, addedTags].some(list => list.length > 0);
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
  personIdMap: Map<string, string | undefined>,
  context: RecordContext,
): MomentRecords {
  const { mergeTarget } = item;
  const personIds = uniq(
    item.personIds.flatMap(id => personIdMap.get(id) ?? []),
  );
  const owner = mergeTarget ?? { ...buildMoment(item, [], context), personIds };
  const extras = listIncludedPhotoGroups(item).map(photos => ({
    moment: buildMoment(item, photos, context),
    photos,
  }));
  return {
    moments: [
      ...(mergeTarget ? [] : [owner]),
      ...extras.map(({ moment }) => moment),
    ],
    addedTags: difference(personIds, owner.personIds).map(personId => ({
      momentId: owner.id,
      personId,
    })),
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
