import { isEqual, pickBy } from 'es-toolkit';
import type { z } from 'zod';
import type { PartialDate } from '../dates';
import { personSchema, type Person } from '../person';
import { importedPhotoSchema } from '../schemas/photo';
import { isPartialDateBefore } from './life-dates';

export const PLACEHOLDER_NAME = 'Unknown parent';

const DEATH_BEFORE_BIRTH_MESSAGE =
  'The date they died can’t be before the date they were born.';

/** What a caller provides to save a person. */
export const personInputSchema = personSchema
  .omit({ isSelf: true, isPlaceholder: true, importId: true, createdAt: true })
  .extend({ portrait: importedPhotoSchema.nullable() })
  .refine(person => !isDeathBeforeBirth(person), {
    path: ['death'],
    error: DEATH_BEFORE_BIRTH_MESSAGE,
  })
  .overwrite(person => ({
    ...person,
    shortName: person.shortName || null,
    birthName: person.birthName || null,
    birthPlace: person.birthPlace || null,
    listLabel: person.listLabel || null,
  }));
export type PersonInput = z.infer<typeof personInputSchema>;

type RequiredField = 'id' | 'storyId' | 'name';

const EMPTY_DETAILS = {
  shortName: null,
  birthName: null,
  gender: null,
  birth: null,
  birthPlace: null,
  death: null,
  isDeceased: false,
  note: '',
  listLabel: null,
};

/** Fills the optional fields of a person's input with their empty values. */
export function createPersonInput(
  fields: Pick<PersonInput, RequiredField> & Partial<PersonInput>,
): PersonInput {
  return { ...EMPTY_DETAILS, portrait: null, ...fields };
}

/** Fills the optional fields of a person's record with their empty values. */
export function createPerson(
  fields: Pick<Person, RequiredField | 'createdAt'> & Partial<Person>,
): Person {
  return {
    ...EMPTY_DETAILS,
    isSelf: false,
    isPlaceholder: false,
    importId: null,
    ...fields,
  };
}

/** Returns the fields of `next` whose value differs in `previous`. */
export function pickChangedFields<Fields extends Record<string, unknown>>(
  previous: Fields,
  next: Fields,
): Partial<Fields> {
  return pickBy(next, (value, field) => !isEqual(value, previous[field]));
}

export function isDeathBeforeBirth(dates: {
  birth: PartialDate | null;
  death: PartialDate | null;
}): boolean {
  return isPartialDateBefore(dates.death, dates.birth);
}
