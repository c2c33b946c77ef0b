import type { Transaction } from '@/db/database';
import { insertRecords, restoreRecords, updateRecords } from '@/db/records';
import { findPerson, findSelf } from '@/db/repositories/people';
import { UserFacingError } from '@/domain/errors';
import {
  createPerson,
  personInputSchema,
  type PersonInput,
} from '@/domain/family/person-input';
import type { AppServices } from '../app-services';
import { setOwnerPhotos } from '../photos/set-owner-photos';
import { assertCanAdd } from '../premium/entitlement';

type Services = Pick<AppServices, 'database'>;

/** Creates or updates a person, and leaves their relations as they are. */
export function savePerson(
  { database }: Services,
  input: PersonInput,
): Promise<void> {
  return database.write(transaction => writePerson(transaction, input));
}

/** Creates the storyteller's own person. */
export function addSelf(
  { database }: Services,
  input: PersonInput,
): Promise<void> {
  return database.write(async transaction => {
    await writePerson(transaction, input);
    await writeSelfFlag(transaction, input);
  });
}

/** Makes an existing person the storyteller, in a story that has none. */
export function markAsSelf(
  { database }: Services,
  person: { id: string; storyId: string },
): Promise<void> {
  return database.write(transaction => writeSelfFlag(transaction, person));
}

/** Leaves the story without a storyteller, so that another person can be marked. */
export function unmarkAsSelf(
  { database }: Services,
  personId: string,
): Promise<void> {
  return database.write(transaction =>
    updateRecords(transaction, 'person', [personId], { isSelf: false }),
  );
}

/** `savePerson` as one step of a larger transaction. Saving a placeholder fills it in. */
export async function writePerson(
  transaction: Transaction,
  input: PersonInput,
): Promise<void> {
  const { portrait, listLabel, ...parsed } = personInputSchema.parse(input);
  const fields = { ...parsed, listLabel: listLabel || null };
  // Another device may have deleted the person while they were being edited.
  await restoreRecords(transaction, 'person', [fields.id]);
  const existing = await findPerson(transaction, fields.id);
  if (!existing || existing.isPlaceholder) {
    await assertCanAdd(transaction, fields.storyId, 'people');
  }
  if (existing) {
    await updateRecords(transaction, 'person', [fields.id], {
      ...fields,
      isPlaceholder: false,
    });
  } else {
    await insertRecords(transaction, 'person', [
      createPerson({ ...fields, createdAt: transaction.clock.getTime() }),
    ]);
  }
  await setOwnerPhotos(transaction, fields, portrait ? [portrait] : []);
}

async function writeSelfFlag(
  transaction: Transaction,
  person: { id: string; storyId: string },
): Promise<void> {
  const self = await findSelf(transaction, person.storyId);
  if (self && self.id !== person.id) {
    throw new UserFacingError(
      `story ${person.storyId} already has self ${self.id}`,
      `You’re already in the tree, as ${self.name}.`,
    );
  }
  await updateRecords(transaction, 'person', [person.id], { isSelf: true });
}
