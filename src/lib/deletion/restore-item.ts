import { partition } from 'es-toolkit';
import type { Transaction } from '@/db/database';
import { deleteRecords, restoreRecords, updateRecords } from '@/db/records';
import { pinActiveStory } from '@/db/repositories/stories';
import type { DeletedItem } from '@/domain/deleted-item';
import {
  validateRelation,
  type FamilyRule,
} from '@/domain/family/validate-relation';
import type { Relation } from '@/domain/person';
import type { AppServices } from '../app-services';
import { readFamily, type StoredFamily } from '../family/read-family';

/** What had to change for a restored person to fit the tree as it is now. */
export type RestoreAdjustment = 'selfCleared' | 'relationRemoved';

/** Other violations are harmless, such as a relation to someone who is still deleted. */
const CONFLICT_RULES: FamilyRule[] = [
  'cycle',
  'directLinePartner',
  'parentCount',
];

/** Free limits do not apply: a blocked restore would lose the item at its purge. */
export function restoreItem(
  { database }: Pick<AppServices, 'database'>,
  { kind, id }: Pick<DeletedItem, 'kind' | 'id'>,
): Promise<RestoreAdjustment[]> {
  return database.write(async transaction => {
    const activeStoryId = await pinActiveStory(transaction);
    await restoreRecords(transaction, kind, [id]);
    return kind === 'person' && activeStoryId !== null
      ? reconcilePerson(transaction, activeStoryId, id)
      : [];
  });
}

/** Edits made to the tree since the deletion win over the restored person. */
async function reconcilePerson(
  transaction: Transaction,
  storyId: string,
  personId: string,
): Promise<RestoreAdjustment[]> {
  const adjustments: RestoreAdjustment[] = [];
  const family = await readFamily(transaction, storyId);

  const selves = family.people.filter(({ isSelf }) => isSelf);
  if (selves.length > 1 && selves.some(({ id }) => id === personId)) {
    await updateRecords(transaction, 'person', [personId], { isSelf: false });
    adjustments.push('selfCleared');
  }

  const relationIds = findConflictingRelationIds(family, personId);
  if (relationIds.length > 0) {
    await deleteRecords(transaction, 'relation', relationIds);
    adjustments.push('relationRemoved');
  }
  return adjustments;
}

function findConflictingRelationIds(
  { people, relations }: StoredFamily,
  personId: string,
): string[] {
  const isOwnRelation = (relation: Relation): boolean =>
    relation.fromPersonId === personId || relation.toPersonId === personId;
  const [ownRelations, accepted] = partition(relations, isOwnRelation);
  const conflictingIds: string[] = [];
  for (const relation of ownRelations) {
    const error = validateRelation({ people, relations: accepted }, relation);
    if (error && CONFLICT_RULES.includes(error.rule)) {
      conflictingIds.push(relation.id);
    } else {
      accepted.push(relation);
    }
  }
  return conflictingIds;
}
