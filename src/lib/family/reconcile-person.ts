import { partition } from 'es-toolkit';
import type { Transaction } from '@/db/database';
import { deleteRecords, updateRecords } from '@/db/records';
import { listRelations } from '@/db/repositories/people';
import { buildFamilyGraph } from '@/domain/family/graph';
import { findPlaceholderParent } from '@/domain/family/add-links';
import { createStandInLink } from '@/domain/family/stand-ins';
import {
  validateRelation,
  type FamilyRule,
} from '@/domain/family/validate-relation';
import type { Relation } from '@/domain/person';
import { deleteLink, insertLinks } from './links';
import { readFamily, type StoredFamily } from './read-family';

/** What had to change for a restored person to fit the tree as it is now. */
export type RestoreAdjustment =
  'selfCleared' | 'relationRemoved' | 'placeholderReplaced';

/** Other violations are harmless, such as a relation to someone who is still deleted. */
const CONFLICT_RULES: FamilyRule[] = [
  'cycle',
  'directLinePartner',
  'parentCount',
];

interface RestoredPerson {
  id: string;
  storyId: string;
  deletedAt: number;
}

/** Edits made to the tree since the deletion win over the restored person, but a placeholder does not. */
export async function reconcilePerson(
  transaction: Transaction,
  person: RestoredPerson,
): Promise<RestoreAdjustment[]> {
  const { id: personId, storyId } = person;
  const adjustments: RestoreAdjustment[] = [];
  await deleteStandIns(transaction, person);
  if (await replaceNewPlaceholders(transaction, person))
    adjustments.push('placeholderReplaced');

  const family = await readFamily(transaction, storyId);
  const selves = family.people.filter(({ isSelf }) => isSelf);
  if (selves.length > 1 && selves.some(({ id }) => id === personId)) {
    await updateRecords(transaction, 'person', [personId], { isSelf: false });
    adjustments.push('selfCleared');
  }

  const conflicts = findConflictingRelations(family, personId);
  for (const relation of conflicts)
    await deleteLink(transaction, storyId, relation);
  if (conflicts.length > 0) adjustments.push('relationRemoved');
  return adjustments;
}

/** A restored person is no longer merged into another. */
async function deleteStandIns(
  transaction: Transaction,
  { id, storyId }: RestoredPerson,
): Promise<void> {
  const relations = await listRelations(transaction, storyId);
  const standIns = relations.filter(
    ({ kind, toPersonId }) => kind === 'standIn' && toPersonId === id,
  );
  await deleteRecords(
    transaction,
    'relation',
    standIns.map(relation => relation.id),
  );
}

/** Stands in for each placeholder that the person's children got since the deletion. */
async function replaceNewPlaceholders(
  transaction: Transaction,
  { id, storyId, deletedAt }: RestoredPerson,
): Promise<boolean> {
  const { people, relations } = await readFamily(transaction, storyId);
  const node = buildFamilyGraph(people, relations).nodesById.get(id);
  if (!node || node.person.isPlaceholder) return false;
  const placeholders = [
    ...new Set(
      node.children.flatMap(child => findPlaceholderParent(child) ?? []),
    ),
  ].filter(
    placeholder =>
      placeholder.person.createdAt >= deletedAt &&
      !node.partners.includes(placeholder),
  );
  await insertLinks(
    transaction,
    storyId,
    placeholders.map(({ person }) => createStandInLink(id, person.id)),
  );
  return placeholders.length > 0;
}

function findConflictingRelations(
  { people, relations }: StoredFamily,
  personId: string,
): Relation[] {
  const isOwnRelation = (relation: Relation): boolean =>
    relation.fromPersonId === personId || relation.toPersonId === personId;
  const [ownRelations, accepted] = partition(relations, isOwnRelation);
  const conflicts: Relation[] = [];
  for (const relation of ownRelations) {
    const error = validateRelation({ people, relations: accepted }, relation);
    (error && CONFLICT_RULES.includes(error.rule) ? conflicts : accepted).push(
      relation,
    );
  }
  return conflicts;
}
