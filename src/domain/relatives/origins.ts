// Every story gives a record its own id. An origin is the same in all of them.
import { v5 as deriveUuid } from 'uuid';
import { hashText, toUidKey } from '../gedcom/plan/import-keys';
import type { Moment } from '../moment';
import type { Person } from '../person';

type Sourced = Pick<Moment, 'id' | 'sourceId'>;

/** The id that a moment or a narration was created with. Receiving and restoring both keep it. */
export function getOriginId({ id, sourceId }: Sourced): string {
  return sourceId ?? id;
}

/**
 * The origin of a moment's own text. Each storyteller can write one on their copy of
 * a moment, so it includes `createdAt`, which a restore keeps and receiving does not.
 */
export function getTextOriginId(
  moment: Sourced & Pick<Moment, 'createdAt'>,
): string {
  return deriveUuid(
    `${getOriginId(moment)} ${moment.createdAt}`,
    deriveUuid.URL,
  );
}

export function getPersonOrigin({
  id,
  importId,
}: Pick<Person, 'id' | 'importId'>): string {
  return importId ?? toUidKey(id);
}

/** Two people are one when their keys overlap. A GEDCOM export names a person by `id` alone. */
export function listPersonKeys(
  person: Pick<Person, 'id' | 'importId'>,
): string[] {
  return [toUidKey(person.id), getPersonOrigin(person)];
}

/** The key of a file's person in `confirmedPersonIds`. It is a hash, because an `importId` can hold a name. */
export function getConfirmationKey(
  person: Pick<Person, 'id' | 'importId'>,
): string {
  return String(hashText(getPersonOrigin(person)));
}
