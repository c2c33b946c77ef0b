import { difference } from 'es-toolkit';
import { v4 as createUuid } from 'uuid';
import type { Transaction } from '@/db/database';
import { insertRecords } from '@/db/records';
import type { RelationLink } from '@/domain/family/graph';
import {
  createPerson,
  PLACEHOLDER_NAME,
  type PersonInput,
} from '@/domain/family/person-input';
import { applyPlacement, type Placement } from '@/domain/family/placement';
import type { AppServices } from '../app-services';
import { deleteLink, insertLinks, writeQualifier } from './links';
import { readFamilyWithSubject } from './read-family';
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
  return database.write(transaction => deleteLink(transaction, storyId, link));
}

/** Marks an existing link as adoptive, married or former, or as none of them. */
export function qualifyLink(
  { database }: Services,
  storyId: string,
  link: RelationLink,
): Promise<void> {
  return database.write(transaction =>
    writeQualifier(transaction, storyId, link),
  );
}

async function writePlacement(
  transaction: Transaction,
  { id, storyId }: { id: string; storyId: string },
  placement: Placement,
): Promise<void> {
  const family = await readFamilyWithSubject(transaction, storyId);
  const next = applyPlacement(family, id, placement, () =>
    createPerson({
      id: createUuid(),
      storyId,
      name: PLACEHOLDER_NAME,
      isPlaceholder: true,
      createdAt: transaction.clock.getTime(),
    }),
  );
  await insertRecords(
    transaction,
    'person',
    difference(next.people, family.people),
  );
  await insertLinks(
    transaction,
    storyId,
    difference(next.relations, family.relations),
  );
}
