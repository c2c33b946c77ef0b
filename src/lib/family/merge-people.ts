import { difference } from 'es-toolkit';
import type { Transaction } from '@/db/database';
import { deleteRecords, restoreRecords, updateRecords } from '@/db/records';
import { listPhotos } from '@/db/repositories/photos';
import { listReplacedWordings } from '@/db/repositories/replaced-wordings';
import { listTaggedMomentIds } from '@/db/repositories/tags';
import {
  mergeDetails,
  planMerge,
  type MergeChoices,
  type MergePlan,
} from '@/domain/family/merge';
import { pickChangedFields } from '@/domain/family/person-input';
import { createStandInLink } from '@/domain/family/stand-ins';
import type { Person } from '@/domain/person';
import type { AppServices } from '../app-services';
import { setPhotoOwner } from '../photos/write-photos';
import { insertLinks } from './links';
import { readFamilyWithSubject } from './read-family';
import { writeTags } from './tags';

type Services = Pick<AppServices, 'database'>;

/** What a merge wrote, for `undoMerge`. */
interface MergeResult {
  /** The remaining person, with the merged details. */
  person: Person;
  duplicateId: string;
  replacedFields: Partial<Person>;
  addedRelationIds: string[];
  taggedMomentIds: string[];
  movedWordingIds: string[];
  /** The photos that changed owner, by their previous one. */
  movedPhotoIds: { survivor: string[]; duplicate: string[] };
}

/**
 * Gives one of the two people the other's tags, links and chosen details. The other
 * goes to Recently deleted, with the details and portrait that were not chosen.
 */
export function mergePeople(
  { database }: Services,
  storyId: string,
  personIds: [string, string],
  choices: MergeChoices,
): Promise<MergeResult> {
  return database.write(async transaction => {
    const plan = planMerge(
      await readFamilyWithSubject(transaction, storyId),
      personIds,
    );
    const { survivor, duplicate, links } = plan;
    const person = mergeDetails(survivor, duplicate, choices);
    await updateRecords(
      transaction,
      'person',
      [survivor.id],
      pickChangedFields(survivor, person),
    );

    const taggedMomentIds = difference(
      await listTaggedMomentIds(transaction, duplicate.id),
      await listTaggedMomentIds(transaction, survivor.id),
    );
    await writeTags(transaction, survivor.id, taggedMomentIds, true);
    const addedRelationIds = await insertLinks(transaction, storyId, [
      ...links,
      createStandInLink(survivor.id, duplicate.id),
    ]);
    const movedPhotoIds = await movePortrait(transaction, plan, choices);
    const wordings = await listReplacedWordings(transaction, [duplicate.id]);
    const movedWordingIds = wordings.map(({ id }) => id);
    await updateRecords(transaction, 'replacedWording', movedWordingIds, {
      ownerId: survivor.id,
    });
    await deleteRecords(transaction, 'person', [duplicate.id]);
    return {
      person,
      duplicateId: duplicate.id,
      replacedFields: pickChangedFields(person, survivor),
      addedRelationIds,
      taggedMomentIds,
      movedWordingIds,
      movedPhotoIds,
    };
  });
}

export function undoMerge(
  { database }: Services,
  result: MergeResult,
): Promise<void> {
  const { person, duplicateId, movedPhotoIds } = result;
  return database.write(async transaction => {
    await restoreRecords(transaction, 'person', [duplicateId]);
    await updateRecords(
      transaction,
      'person',
      [person.id],
      result.replacedFields,
    );
    await writeTags(transaction, person.id, result.taggedMomentIds, false);
    await deleteRecords(transaction, 'relation', result.addedRelationIds);
    await updateRecords(
      transaction,
      'replacedWording',
      result.movedWordingIds,
      { ownerId: duplicateId },
    );
    await setPhotoOwner(transaction, movedPhotoIds.survivor, person.id);
    await setPhotoOwner(transaction, movedPhotoIds.duplicate, duplicateId);
  });
}

/** Swaps the two portraits when the duplicate's is chosen, or is the only one. */
async function movePortrait(
  transaction: Transaction,
  { survivor, duplicate }: MergePlan,
  choices: MergeChoices,
): Promise<MergeResult['movedPhotoIds']> {
  const listPhotoIds = async ({ id }: Person): Promise<string[]> =>
    (await listPhotos(transaction, [id])).map(photo => photo.id);
  const photoIds = {
    survivor: await listPhotoIds(survivor),
    duplicate: await listPhotoIds(duplicate),
  };
  const isChosen =
    choices.portrait === duplicate.id || photoIds.survivor.length === 0;
  if (!isChosen || photoIds.duplicate.length === 0)
    return { survivor: [], duplicate: [] };
  await setPhotoOwner(transaction, photoIds.survivor, duplicate.id);
  await setPhotoOwner(transaction, photoIds.duplicate, survivor.id);
  return photoIds;
}
