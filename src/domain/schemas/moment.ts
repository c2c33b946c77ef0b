import { z } from 'zod';
import { calendarDateSchema, datePrecisionSchema } from './dates';
import { enableWinsFlagSchema } from './enable-wins-flag';
import { placeSchema } from './place';
import { idSchema, timestampSchema } from '../record';
import { formatNumber } from '../text';
import { MAX_TITLE_LENGTH, MAX_TEXT_LENGTH } from '../moment';

export const momentSchema = z.object({
  id: idSchema,
  storyId: idSchema,
  title: z
    .string()
    .trim()
    .min(1, 'Give this moment a title.')
    .max(MAX_TITLE_LENGTH, `Keep the title to ${MAX_TITLE_LENGTH} characters.`),
  text: z.string().max(MAX_TEXT_LENGTH, {
    error: () => `Keep this to ${formatNumber(MAX_TEXT_LENGTH)} characters.`,
  }),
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
