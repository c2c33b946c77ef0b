import { z } from 'zod';
import {
  dateInputSchema,
  EMPTY_DATE_INPUT,
  isDateInputEmpty,
  parseDateInput,
  toDateInput,
} from './date-input';
import { UNSET_FLAG } from './enable-wins-flag';
import { isLongText, isPrivate, type MomentDetails } from './moment';
import { momentSchema } from './schemas/moment';
import { momentInputSchema, type MomentInput } from './moment-input';
import { narrationFormSchema } from './narration-form';
import { importedPhotoSchema } from './schemas/photo';
import { placeSchema } from './schemas/place';
import type { Prompt } from './prompts/prompts';

/** A name added under "Who was there". Saving the moment creates the person. */
const newPersonSchema = z.object({ id: z.string(), name: z.string() });
export type NewPerson = z.infer<typeof newPersonSchema>;

/** The editor's values at any point, valid or not. */
const momentFormSchema = momentSchema
  .pick({
    id: true,
    storyId: true,
    precision: true,
    isApproximate: true,
    isSeasonal: true,
    place: true,
    categoryId: true,
    personIds: true,
    privateFlag: true,
  })
  .extend({
    title: z.string(),
    text: z.string(),
    startDate: dateInputSchema,
    endDate: dateInputSchema.nullable(),
    /** What a photo filled during this edit follows that photo until the user changes it. */
    isDateFromPhoto: z.boolean(),
    isPlaceFromPhoto: z.boolean(),
    /** The place with coordinates that the user is typing over. */
    pinnedPlace: placeSchema.nullable(),
    newPeople: z.array(newPersonSchema),
    /** The switch. `privateFlag` stays as it was read. */
    isPrivate: z.boolean(),
    photos: z.array(importedPhotoSchema),
    /** The question that this moment answers. */
    prompt: z.object({ id: z.string(), question: z.string() }).optional(),
  });
export type MomentForm = z.infer<typeof momentFormSchema>;

/** Turns the form into a MomentInput, with an issue for each invalid field. */
export const validMomentFormSchema = momentFormSchema.transform(
  (form, context): MomentInput => {
    const start = parseDateInput(form.startDate, form.precision);
    const end =
      form.endDate && !isDateInputEmpty(form.endDate)
        ? parseDateInput(form.endDate, form.precision)
        : null;
    const result = momentInputSchema.safeParse({
      ...form,
      text: isLongText(form.text) ? '' : form.text,
      startDate: start.date,
      endDate: end?.date ?? null,
      isSeasonal: form.isSeasonal && form.precision === 'month',
    });
    const textError = narrationFormSchema.shape.text.safeParse(form.text).error;

    // The first issue of a field is the one shown, so the specific messages come first.
    const issues = [
      { path: ['startDate'], message: start.userMessage },
      { path: ['endDate'], message: end?.userMessage },
      { path: ['text'], message: textError?.issues[0]?.message },
      ...(result.error?.issues ?? []),
    ];
    for (const { path, message } of issues) {
      if (message) context.addIssue({ code: 'custom', path, message });
    }
    return result.success && !textError ? result.data : z.NEVER;
  },
);

const INITIAL_EDIT_STATE = {
  isDateFromPhoto: false,
  isPlaceFromPhoto: false,
  pinnedPlace: null,
  newPeople: [],
};

/** What a new moment starts with. */
export interface MomentPreset {
  prompt?: Prompt;
  /** An approximate year. */
  year?: number | null;
  categoryId?: string;
}

export function createEmptyMomentForm(
  id: string,
  storyId: string,
  { prompt, year = null, categoryId }: MomentPreset = {},
): MomentForm {
  return {
    id,
    storyId,
    prompt,
    title: prompt?.momentTitle ?? '',
    text: '',
    startDate: { ...EMPTY_DATE_INPUT, year: String(year ?? '') },
    endDate: null,
    precision: 'year',
    isApproximate: year !== null,
    isSeasonal: false,
    place: null,
    categoryId: categoryId ?? null,
    personIds: prompt?.personId ? [prompt.personId] : [],
    privateFlag: UNSET_FLAG,
    isPrivate: false,
    photos: [],
    ...INITIAL_EDIT_STATE,
  };
}

export function toMomentForm(moment: MomentDetails): MomentForm {
  const { startDate, endDate, precision } = moment;
  return momentFormSchema.parse({
    ...moment,
    startDate: toDateInput(startDate, precision),
    endDate: endDate === null ? null : toDateInput(endDate, precision),
    isPrivate: isPrivate(moment),
    ...INITIAL_EDIT_STATE,
  });
}
