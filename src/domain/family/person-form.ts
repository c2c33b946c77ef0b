import { z } from 'zod';
import {
  dateInputSchema,
  EMPTY_DATE_INPUT,
  isDateInputEmpty,
  parseDateInput,
  toDateInput,
} from '../date-input';
import { partialDateSchema, type PartialDate } from '../dates';
import { personSchema, type Person } from '../person';
import { importedPhotoSchema, type ImportedPhoto } from '../photo';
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
    listLabel: z.string(),
    birth: lifeDateSchema,
    death: lifeDateSchema.nullable(),
    portrait: importedPhotoSchema.nullable(),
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

export function toPersonForm(
  person: Person,
  portrait: ImportedPhoto | undefined,
): PersonForm {
  return personFormSchema.parse({
    ...person,
    name: person.isPlaceholder ? '' : person.name,
    listLabel: person.listLabel ?? '',
    birth: person.birth ? toLifeDate(person.birth) : EMPTY_LIFE_DATE,
    death: person.death && toLifeDate(person.death),
    portrait: portrait ?? null,
  });
}

function toLifeDate({ date, ...rest }: PartialDate): LifeDate {
  return { ...rest, input: toDateInput(date, rest.precision) };
}
