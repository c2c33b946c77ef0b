// The files that the app and the iOS Share Extension exchange. ShareQueue.swift mirrors them.
import { z } from 'zod';
import { formatDate, type CalendarDate } from './dates';
import { momentSchema } from './moment';
import { idSchema, timestampSchema } from './record';

export const PHOTO_DOWNLOADING_MESSAGE =
  'Photo still downloading — try again shortly';

/** One share. Its photos are the files `0`, `1`, … beside it. */
export const shareEntrySchema = z.object({
  version: z.literal(1),
  storyId: idSchema,
  /** Absent for no category. */
  categoryId: idSchema.optional(),
  /** Absent when each moment takes its own date as its title. */
  title: momentSchema.shape.title.optional().catch(undefined),
  sharedAt: timestampSchema,
  photoCount: z.number().int().positive(),
});
export type ShareEntry = z.infer<typeof shareEntrySchema>;

/** What the Share Extension knows of the open story. */
export interface ShareDestination {
  storyId: string;
  storyName: string;
  photosPerMoment: number;
  categories: { id: string; name: string }[];
}

export function getDefaultTitle(date: CalendarDate): string {
  return formatDate(date, 'day');
}
