import { z } from 'zod';
import {
  dateInputSchema,
  EMPTY_DATE_INPUT,
  isDateInputEmpty,
  parseDateInput,
  toDateInput,
} from '../date-input';
import type { PartialDate } from '../dates';
import { partialDateSchema } from '../schemas/dates';
import { personSchema, type Person } from '../person';
import type { ImportedPhoto } from '../photo';
import { importedPhotoSchema } from '../schemas/photo';
import { personInputSchema, type PersonInput } from './person-input';
import { placementSchema } from './placement';

const lifeDateSchema = partialDateSchema
  .omit({ date: true })
  .extend({ input: dateInputSchema });
export type LifeDate = z.infer<typeof lifeDateSchema>;

export const EMPTY_LIFE_DATE: LifeDate = {
  input: EMPTY_DATE_INPUT,
  precision: 'year',
  isApproximate: false,
};

const relationshipSchema = z.object({
  anchorId: z.string(),
  /** Null until the user says how the two are related. */
  placement: placementSchema.nullable(),
  /** Set when the relative is someone who is already in the story. */
  linkedPersonId: z.string().nullable(),
});
export type Relationship = z.infer<typeof relationshipSchema>;

/** The editor's values at any point, valid or not. */
export const personFormSchema = personSchema
  .pick({ id: true, storyId: true, gender: true })
  .extend({
    name: z.string(),
    shortName: z.string(),
    birthName: z.string(),
    birthPlace: z.string(),
    note: z.string(),
    listLabel: z.string(),
    birth: lifeDateSchema,
    /** Null for the living, and empty for a death whose date is unknown. */
    death: lifeDateSchema.nullable(),
    portrait: importedPhotoSchema.nullable(),
    /** Null unless a relative is being added. */
    relationship: relationshipSchema.nullable(),
  });
export type PersonForm = z.infer<typeof personFormSchema>;

/** Turns the form into what the use cases take, with an issue for each invalid field. */
export const validPersonFormSchema = personFormSchema.transform(
  (form, context): PersonInput => {
    const parseField = (field: 'birth' | 'death'): PartialDate | null => {
      const value = form[field];
      if (!value || isLifeDateEmpty(value)) return null;
      const { input, ...rest } = value;
      const { date, userMessage } = parseDateInput(input, value.precision);
      if (date !== undefined) return { ...rest, date };
      context.addIssue({ code: 'custom', path: [field], message: userMessage });
      return null;
    };
    const result = personInputSchema.safeParse({
      ...form,
      birth: parseField('birth'),
      death: parseField('death'),
      isDeceased: form.death !== null,
    });
    if (result.success) return result.data;
    for (const { path, message } of result.error.issues) {
      context.addIssue({ code: 'custom', path, message });
    }
    return z.NEVER;
  },
);

/** Ignores the parts that `precision` hides. */
export function isLifeDateEmpty({ input, precision }: LifeDate): boolean {
  return precision === 'year' ? !input.year.trim() : isDateInputEmpty(input);
}

/** Returns what saving `person` from an unchanged form would write. */
export function toPersonInput(
  person: Person,
  portrait: ImportedPhoto | undefined,
): PersonInput {
  return {
    ...person,
    name: person.isPlaceholder ? '' : person.name,
    isDeceased: person.isDeceased || person.death !== null,
    portrait: portrait ? importedPhotoSchema.parse(portrait) : null,
  };
}

export function toPersonForm(
  input: PersonInput,
  relationship: Relationship | null,
): PersonForm {
  const emptyDeath = input.isDeceased ? EMPTY_LIFE_DATE : null;
  return personFormSchema.parse({
    ...input,
    relationship,
    shortName: input.shortName ?? '',
    birthName: input.birthName ?? '',
    birthPlace: input.birthPlace ?? '',
    listLabel: input.listLabel ?? '',
    birth: input.birth ? toLifeDate(input.birth) : EMPTY_LIFE_DATE,
    death: input.death ? toLifeDate(input.death) : emptyDeath,
  });
}

function toLifeDate({ date, ...rest }: PartialDate): LifeDate {
  return { ...rest, input: toDateInput(date, rest.precision) };
}
