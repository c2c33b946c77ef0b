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
  movedPhotoIds: { kept: string[]; duplicate: string[] };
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
    const { kept, duplicate, links } = plan;
    const person = mergeDetails(kept, duplicate, choices);
    await updateRecords(
      transaction,
      'person',
      [kept.id],
      pickChangedFields(kept, person),
    );

    const taggedMomentIds = difference(
      await listTaggedMomentIds(transaction, duplicate.id),
      await listTaggedMomentIds(transaction, kept.id),
    );
    await writeTags(transaction, kept.id, taggedMomentIds, true);
    const addedRelationIds = await insertLinks(transaction, storyId, [
      ...links,
      createStandInLink(kept.id, duplicate.id),
    ]);
    const movedPhotoIds = await movePortrait(transaction, plan, choices);
    const wordings = await listReplacedWordings(transaction, [duplicate.id]);
    const movedWordingIds = wordings.map(({ id }) => id);
    await updateRecords(transaction, 'replacedWording', movedWordingIds, {
      ownerId: kept.id,
    });
    await deleteRecords(transaction, 'person', [duplicate.id]);
    return {
      person,
      duplicateId: duplicate.id,
      replacedFields: pickChangedFields(person, kept),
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
    await setPhotoOwner(transaction, movedPhotoIds.kept, person.id);
    await setPhotoOwner(transaction, movedPhotoIds.duplicate, duplicateId);
  });
}

/** Swaps the two portraits when the duplicate's is chosen, or is the only one. */
async function movePortrait(
  transaction: Transaction,
  { kept, duplicate }: MergePlan,
  choices: MergeChoices,
): Promise<MergeResult['movedPhotoIds']> {
  const listPhotoIds = async ({ id }: Person): Promise<string[]> =>
    (await listPhotos(transaction, [id])).map(photo => photo.id);
  const photoIds = {
    kept: await listPhotoIds(kept),
    duplicate: await listPhotoIds(duplicate),
  };
  const isChosen =
    choices.portrait === duplicate.id || photoIds.kept.length === 0;
  if (!isChosen || photoIds.duplicate.length === 0)
    return { kept: [], duplicate: [] };
  await setPhotoOwner(transaction, photoIds.kept, duplicate.id);
  await setPhotoOwner(transaction, photoIds.duplicate, kept.id);
  return photoIds;
}
