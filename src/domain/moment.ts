import { z } from 'zod';
import type { Category } from './category';
import { calendarDateSchema, datePrecisionSchema } from './dates';
import { enableWinsFlagSchema, isFlagSet } from './enable-wins-flag';
import type { DevicePhoto } from './photo';
import { placeSchema } from './place';
import { idSchema, timestampSchema } from './record';
import { formatNumber } from './text';

export const MAX_TITLE_LENGTH = 120;
export const MAX_TEXT_LENGTH = 2000;

export const momentSchema = z.object({
  id: idSchema,
  storyId: idSchema,
  title: z
    .string()
    .trim()
    .min(1, 'Give this moment a title.')
    .max(MAX_TITLE_LENGTH, `Keep the title to ${MAX_TITLE_LENGTH} characters.`),
  text: z.string().max(
    MAX_TEXT_LENGTH,
    // A function keeps the locale data of formatNumber from loading at import.
    {
      error: () => `Keep this to ${formatNumber(MAX_TEXT_LENGTH)} characters.`,
    },
  ),
  startDate: calendarDateSchema,
  endDate: calendarDateSchema.nullable(),
  precision: datePrecisionSchema,
  isApproximate: z.boolean(),
  /** Whether each month of the dates stands for its season. */
  isSeasonal: z.boolean(),
  place: placeSchema.nullable(),
  categoryId: idSchema.nullable(),
  personIds: z.array(idSchema),
  privateFlag: enableWinsFlagSchema,
  /** Its origin, once it has been received or restored: see `getOriginId`. */
  sourceId: idSchema.nullable(),
  createdAt: timestampSchema,
});
export type Moment = z.infer<typeof momentSchema>;

/** A moment with what it refers to. A deleted or unknown category reads as null. */
export type MomentDetails = Moment & {
  category: Category | null;
  photos: DevicePhoto[];
};

export function isPrivate(moment: Pick<Moment, 'privateFlag'>): boolean {
  return isFlagSet(moment.privateFlag);
}

/** Saving keeps such a text whole as a narration, and leaves the moment's own text empty. */
export function isLongText(text: string): boolean {
  return text.length > MAX_TEXT_LENGTH;
}
