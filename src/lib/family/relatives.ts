import { difference } from 'es-toolkit';
import { v4 as createUuid } from 'uuid';
import type { Transaction } from '@/db/database';
import { purgeRecords } from '@/db/purge';
import { deleteRecords, insertRecords } from '@/db/records';
import { listRelations } from '@/db/repositories/people';
import { isSameLink, type RelationLink } from '@/domain/family/graph';
import {
  createPerson,
  PLACEHOLDER_NAME,
  type PersonInput,
} from '@/domain/family/person-input';
import { applyPlacement, type Placement } from '@/domain/family/placement';
import type { AppServices } from '../app-services';
import { readFamily } from './read-family';
import { writePerson } from './save-person';

type Services = Pick<AppServices, 'database'>;

/** Creates a person and places them. Writes nothing when that breaks a rule or a limit. */
export function addRelative(
  { database }: Services,
  input: PersonInput,
  placement: Placement,
): Promise<void> {
  return database.write(async transaction => {
    await writePerson(transaction, input);
    await writePlacement(transaction, input, placement);
  });
}

/** Places a person who is already in the story. */
export function linkRelative(
  { database }: Services,
  person: { id: string; storyId: string },
  placement: Placement,
): Promise<void> {
  return database.write(transaction =>
    writePlacement(transaction, person, placement),
  );
}

/** Removes a relation, including any copy of it that another device added. */
export function unlinkRelatives(
  { database }: Services,
  storyId: string,
  link: RelationLink,
): Promise<void> {
  return database.write(async transaction => {
    const relations = await listRelations(transaction, storyId);
    const matches = relations.filter(relation => isSameLink(relation, link));
    await deleteRecords(transaction, 'relation', matches.map(getId));
  });
}

async function writePlacement(
  transaction: Transaction,
  { id, storyId }: { id: string; storyId: string },
  placement: Placement,
): Promise<void> {
  const family = await readFamily(transaction, storyId);
  const next = applyPlacement(family, id, placement, () =>
    createPerson({
      id: createUuid(),
      storyId,
      name: PLACEHOLDER_NAME,
      isPlaceholder: true,
      createdAt: transaction.clock.getTime(),
    }),
  );
  const addedLinks = difference(next.relations, family.relations);
  await insertRecords(
    transaction,
    'person',
    difference(next.people, family.people),
  );
  await insertRecords(
    transaction,
    'relation',
    addedLinks.map(link => ({
      qualifier: null,
      ...link,
      id: createUuid(),
      storyId,
    })),
  );

  // A filled-in placeholder is purged at once, so Recently deleted never lists it.
  const placeholderIds = difference(family.people, next.people).map(getId);
  if (placeholderIds.length === 0) return;
  await deleteRecords(transaction, 'person', placeholderIds);
  await purgeRecords(transaction, 'person', placeholderIds);
}

function getId({ id }: { id: string }): string {
  return id;
}
