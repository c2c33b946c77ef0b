import { z } from 'zod';
import {
  dateInputSchema,
  EMPTY_DATE_INPUT,
  isDateInputEmpty,
  parseDateInput,
  toDateInput,
} from './date-input';
import { isPrivate, momentSchema, type MomentDetails } from './moment';
import {
  editBaseSchema,
  momentInputSchema,
  type MomentInput,
} from './moment-input';
import { getPhotoDate, importedPhotoSchema } from './photo';
import type { Prompt } from './prompts/prompts';

/** The editor's values at any point, valid or not. A draft stores exactly this. */
export const momentFormSchema = momentSchema
  .pick({
    id: true,
    storyId: true,
    precision: true,
    isApproximate: true,
    place: true,
    categoryId: true,
    personIds: true,
  })
  .extend({
    title: z.string(),
    text: z.string(),
    startDate: dateInputSchema,
    endDate: dateInputSchema.nullable(),
    /** Until it is true, a photo's date may fill the moment's. */
    isDateSetByUser: z.boolean(),
    isPrivate: z.boolean(),
    photos: z.array(importedPhotoSchema),
    editBase: editBaseSchema.optional(),
    /** The question that this moment answers. */
    prompt: z.object({ id: z.string(), question: z.string() }).optional(),
  });
export type MomentForm = z.infer<typeof momentFormSchema>;

/** Turns the form into what `saveMoment` takes, with an issue for each invalid field. */
export const validMomentFormSchema = momentFormSchema.transform(
  (form, context): MomentInput => {
    const start = parseDateInput(form.startDate, form.precision);
    const end =
      form.endDate && !isDateInputEmpty(form.endDate)
        ? parseDateInput(form.endDate, form.precision)
        : null;
    const result = momentInputSchema.safeParse({
      ...form,
      startDate: start.date,
      endDate: end?.date ?? null,
    });

    // The first issue of a field is the one shown, so the specific messages come first.
    const issues = [
      { path: ['startDate'], message: start.userMessage },
      { path: ['endDate'], message: end?.userMessage },
      ...(result.error?.issues ?? []),
    ];
    for (const { path, message } of issues) {
      if (message) context.addIssue({ code: 'custom', path, message });
    }
    return result.success ? result.data : z.NEVER;
  },
);

/** What a new moment starts with. */
export interface MomentPreset {
  prompt?: Prompt;
  categoryId?: string;
}

export function createEmptyMomentForm(
  id: string,
  storyId: string,
  { prompt, categoryId }: MomentPreset = {},
): MomentForm {
  return {
    id,
    storyId,
    prompt,
    title: prompt?.momentTitle ?? '',
    text: '',
    startDate: EMPTY_DATE_INPUT,
    endDate: null,
    precision: 'year',
    isApproximate: false,
    isDateSetByUser: false,
    place: null,
    categoryId: categoryId ?? null,
    personIds: prompt?.personId ? [prompt.personId] : [],
    isPrivate: false,
    photos: [],
  };
}

export function toMomentForm(moment: MomentDetails): MomentForm {
  const { startDate, endDate, precision, privateFlag, photos } = moment;
  return momentFormSchema.parse({
    ...moment,
    startDate: toDateInput(startDate, precision),
    endDate: endDate === null ? null : toDateInput(endDate, precision),
    isDateSetByUser: true,
    isPrivate: isPrivate(moment),
    editBase: { privateFlag, photoIds: photos.map(({ id }) => id) },
  });
}

/** Returns the date that the photos give the form, or null when the user has set one. */
export function getDateFromPhotos(
  form: MomentForm,
): Pick<MomentForm, 'startDate' | 'precision'> | null {
  if (form.isDateSetByUser && !isDateInputEmpty(form.startDate)) return null;
  const date = form.photos.map(getPhotoDate).find(Boolean);
  if (date) return { startDate: toDateInput(date, 'day'), precision: 'day' };
  return form.isDateSetByUser
    ? null
    : { startDate: EMPTY_DATE_INPUT, precision: 'year' };
}
