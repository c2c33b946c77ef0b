import { v4 as createUuid } from 'uuid';
import type { Transaction } from '@/db/database';
import { insertRecords, restoreRecords, updateRecords } from '@/db/records';
import { findPerson, findSelf } from '@/db/repositories/people';
import { listPhotos } from '@/db/repositories/photos';
import { UserFacingError } from '@/domain/errors';
import { buildFamilyGraph } from '@/domain/family/graph';
import { mergeDetails } from '@/domain/family/merge';
import {
  createPerson,
  personInputSchema,
  pickChangedFields,
  type PersonInput,
} from '@/domain/family/person-input';
import { getSubjectName } from '@/domain/family/subject';
import {
  createUnknownPersonError,
  validateSelf,
} from '@/domain/family/validate-relation';
import type { AppServices } from '../app-services';
import { setOwnerPhotos } from '../photos/set-owner-photos';
import { assertCanAdd } from '../premium/entitlement';
import { recordReplacedWordings } from '../sync/replaced-wordings';
import { writeStandIn } from './links';
import { readFamily } from './read-family';

type Services = Pick<AppServices, 'database'>;

/**
 * Creates or updates a person. With `initialInput`, the values that the editor opened
 * with, it writes only what differs from them, so what sync brought meanwhile survives.
 */
export function savePerson(
  { database }: Services,
  input: PersonInput,
  initialInput?: PersonInput,
): Promise<void> {
  return database.write(transaction =>
    writePerson(transaction, input, initialInput),
  );
}

/** Fills the empty fields and portrait of `personId` from `input`. */
export function addMissingDetails(
  { database }: Services,
  personId: string,
  { portrait, ...fields }: PersonInput,
): Promise<void> {
  return database.write(async transaction => {
    const existing = await findPerson(transaction, personId);
    if (!existing) throw createUnknownPersonError();
    const typed = createPerson({ ...fields, createdAt: 0 });
    const person = mergeDetails(existing, typed, {});
    await updateRecords(
      transaction,
      'person',
      [personId],
      pickChangedFields(existing, person),
    );
    if (portrait && (await listPhotos(transaction, [personId])).length === 0)
      await setOwnerPhotos(transaction, person, [portrait]);
  });
}

/** Creates the person whose life the story tells. */
export function addSelf(
  { database }: Services,
  input: PersonInput,
  isOwnLife = true,
): Promise<void> {
  return database.write(async transaction => {
    await writePerson(transaction, input);
    await writeSelfFlag(transaction, input, isOwnLife);
  });
}

/** Makes an existing person the one whose life the story tells, in a story that has none. */
export function markAsSelf(
  { database }: Services,
  person: { id: string; storyId: string },
  isOwnLife = true,
): Promise<void> {
  return database.write(transaction =>
    writeSelfFlag(transaction, person, isOwnLife),
  );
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

export function setIsOwnLife(
  { database }: Services,
  storyId: string,
  isOwnLife: boolean,
): Promise<void> {
  return database.write(transaction =>
    updateRecords(transaction, 'story', [storyId], { isOwnLife }),
  );
}

/** `savePerson` as one step of a larger transaction. Saving a placeholder adds a person who stands in for it. */
export async function writePerson(
  transaction: Transaction,
  input: PersonInput,
  initialInput?: PersonInput,
): Promise<void> {
  const parsed = personInputSchema.parse(input);
  // Another device may have deleted the person while they were being edited.
  await restoreRecords(transaction, 'person', [parsed.id]);
  const existing = await findPerson(transaction, parsed.id);
  if (!existing) {
    await insertPerson(transaction, parsed);
  } else if (existing.isPlaceholder) {
    const person = { ...parsed, id: createUuid() };
    await insertPerson(transaction, person);
    await writeStandIn(transaction, person.storyId, existing.id, person.id);
  } else {
    const { portrait, ...changes } = initialInput
      ? pickChangedFields(initialInput, parsed)
      : parsed;
    await recordReplacedWordings(transaction, 'person', {
      id: parsed.id,
      base: initialInput ?? existing,
      changes,
    });
    await updateRecords(transaction, 'person', [parsed.id], changes);
    if (portrait !== undefined)
      await setOwnerPhotos(transaction, parsed, portrait ? [portrait] : []);
  }
}

async function insertPerson(
  transaction: Transaction,
  { portrait, ...fields }: PersonInput,
): Promise<void> {
  await assertCanAdd(transaction, fields.storyId, 'people');
  await insertRecords(transaction, 'person', [
    createPerson({ ...fields, createdAt: transaction.clock.getTime() }),
  ]);
  await setOwnerPhotos(transaction, fields, portrait ? [portrait] : []);
}

async function writeSelfFlag(
  transaction: Transaction,
  { id, storyId }: { id: string; storyId: string },
  isOwnLife: boolean,
): Promise<void> {
  const self = await findSelf(transaction, storyId);
  if (self && self.id !== id) {
    throw new UserFacingError(
      `story ${storyId} already has self ${self.id}`,
      `This is already ${self.name}’s story.`,
    );
  }
  const { people, relations } = await readFamily(transaction, storyId);
  const subjectName = getSubjectName(
    { isOwnLife },
    await findPerson(transaction, id),
  );
  const error = validateSelf(
    buildFamilyGraph(people, relations),
    id,
    subjectName,
  );
  if (error) throw error;
  await updateRecords(transaction, 'person', [id], { isSelf: true });
  await updateRecords(transaction, 'story', [storyId], { isOwnLife });
}
