import type { z } from 'zod';
import type { DatePrecision, PartialDate } from '../dates';
import { personSchema, type Person } from '../person';
import { importedPhotoSchema } from '../photo';

export const PLACEHOLDER_NAME = 'Unknown parent';

const DEATH_BEFORE_BIRTH_MESSAGE =
  'The date they died can’t be before the date they were born.';

/** What a caller provides to save a person. */
export const personInputSchema = personSchema
  .pick({
    id: true,
    storyId: true,
    name: true,
    gender: true,
    birth: true,
    death: true,
    listLabel: true,
  })
  .extend({ portrait: importedPhotoSchema.nullable() })
  .refine(person => !isDeathBeforeBirth(person), {
    path: ['death'],
    error: DEATH_BEFORE_BIRTH_MESSAGE,
  });
export type PersonInput = z.infer<typeof personInputSchema>;

type RequiredField = 'id' | 'storyId' | 'name';

const EMPTY_DETAILS = {
  gender: null,
  birth: null,
  death: null,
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
    shortName: null,
    birthName: null,
    birthPlace: null,
    isDeceased: false,
    note: '',
    isSelf: false,
    isPlaceholder: false,
    importId: null,
    ...fields,
  };
}

const PREFIX_LENGTHS: Record<DatePrecision, number> = {
  year: 'YYYY'.length,
  month: 'YYYY-MM'.length,
  day: 'YYYY-MM-DD'.length,
};

/** Compares at the coarser precision, so "1950" is not before "3 May 1950". */
export function isDeathBeforeBirth(dates: {
  birth: PartialDate | null;
  death: PartialDate | null;
}): boolean {
  const { birth, death } = dates;
  if (!birth || !death) return false;
  const length = Math.min(
    PREFIX_LENGTHS[birth.precision],
    PREFIX_LENGTHS[death.precision],
  );
  return death.date.slice(0, length) < birth.date.slice(0, length);
}
