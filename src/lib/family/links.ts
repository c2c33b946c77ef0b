import { difference } from 'es-toolkit';
import { v4 as createUuid } from 'uuid';
import type { Transaction } from '@/db/database';
import { deleteRecords, insertRecords, updateRecords } from '@/db/records';
import { listRelations } from '@/db/repositories/people';
import { isSameLink, type RelationLink } from '@/domain/family/graph';
import { replacePlaceholder } from '@/domain/family/add-links';
import { createRedirector, resolveStandIns } from '@/domain/family/stand-ins';
import { readFamilyWithSubject, readUnresolvedFamily } from './read-family';

/** Returns the ids of the new relations. */
export async function insertLinks(
  transaction: Transaction,
  storyId: string,
  links: RelationLink[],
): Promise<string[]> {
  const relations = links.map(
    ({ kind, fromPersonId, toPersonId, qualifier = null }) => ({
      id: createUuid(),
      storyId,
      kind,
      fromPersonId,
      toPersonId,
      qualifier,
    }),
  );
  await insertRecords(transaction, 'relation', relations);
  return relations.map(({ id }) => id);
}

/** Gives `personId` the placeholder's position in the tree. The placeholder stays stored. */
export async function writeStandIn(
  transaction: Transaction,
  storyId: string,
  placeholderId: string,
  personId: string,
): Promise<void> {
  const family = await readFamilyWithSubject(transaction, storyId);
  const { relations } = replacePlaceholder(family, placeholderId, personId);
  await insertLinks(
    transaction,
    storyId,
    difference(relations, family.relations),
  );
}

/** Deletes every stored relation that reads as `link`, such as another device's copy. */
export async function deleteLink(
  transaction: Transaction,
  storyId: string,
  link: RelationLink,
): Promise<void> {
  const stored = await readUnresolvedFamily(transaction, storyId);
  const redirectRelation = createRedirector(stored);
  const sources = stored.relations.filter(relation =>
    redirectRelation(relation).some(other => isSameLink(other, link)),
  );
  await deleteRecords(
    transaction,
    'relation',
    sources.map(({ id }) => id),
  );

  // A placeholder's relation may also have carried over to its other stand-in.
  const carriedIds = sources.flatMap(redirectRelation).map(({ id }) => id);
  const otherLinks = resolveStandIns(stored).relations.filter(
    relation => carriedIds.includes(relation.id) && !isSameLink(relation, link),
  );
  await insertLinks(transaction, storyId, otherLinks);
}

/** Stores the qualifier of `link`. A link that is only carried over gets a relation of its own. */
export async function writeQualifier(
  transaction: Transaction,
  storyId: string,
  link: RelationLink,
): Promise<void> {
  const relations = await listRelations(transaction, storyId);
  const ids = relations
    .filter(relation => isSameLink(relation, link))
    .map(({ id }) => id);
  if (ids.length === 0) await insertLinks(transaction, storyId, [link]);
  else
    await updateRecords(transaction, 'relation', ids, {
      qualifier: link.qualifier,
    });
}
