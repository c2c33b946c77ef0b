import { isEqual, pickBy } from 'es-toolkit';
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

const lifeDateSchema = partialDateSchema
  .omit({ date: true })
  .extend({ input: dateInputSchema });
export type LifeDate = z.infer<typeof lifeDateSchema>;

export const EMPTY_LIFE_DATE: LifeDate = {
  input: EMPTY_DATE_INPUT,
  precision: 'year',
  isApproximate: false,
};

/** The editor's values at any point, valid or not. */
const personFormSchema = personSchema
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
  });
export type PersonForm = z.infer<typeof personFormSchema>;

/** The fields that an edit changed. A portrait's files are not kept for a draft. */
export const personDraftSchema = personFormSchema
  .omit({ id: true, storyId: true, portrait: true })
  .partial();
export type PersonDraft = z.infer<typeof personDraftSchema>;

/** Holds only the differences, so that a change from another device to another field survives. */
export function getPersonDraft(
  savedForm: PersonForm,
  form: PersonForm,
): PersonDraft {
  return personDraftSchema.parse(
    pickBy(form, (value, field) => !isEqual(value, savedForm[field])),
  );
}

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

export function toPersonForm(input: PersonInput): PersonForm {
  const emptyDeath = input.isDeceased ? EMPTY_LIFE_DATE : null;
  return personFormSchema.parse({
    ...input,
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
