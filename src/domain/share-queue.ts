// The files that the app and the iOS Share Extension exchange. ShareQueue.swift mirrors them.
import { z } from 'zod';
import { formatMomentDate, type MomentDates } from './dates';
import { MAX_TITLE_LENGTH } from './moment';
import { truncateToLength } from './text';

export const PHOTO_DOWNLOADING_MESSAGE =
  'Photo still downloading — try again shortly';

/**
 * One share. Its photos are the files `0`, `1`, … beside it. Version 1 is released
 * and frozen: a new shape needs a new version, and an upgrade step from this one.
 */
export const shareEntrySchema = z.object({
  version: z.literal(1),
  storyId: z.string(),
  /** Absent for no category. */
  categoryId: z.string().optional(),
  /** Absent when each moment takes its own date as its title. */
  title: z.string().optional(),
  /** Milliseconds since 1970. */
  sharedAt: z.number().int(),
  photoCount: z.number().int().positive(),
});
export type ShareEntry = z.infer<typeof shareEntrySchema>;

/** The photos' original names, by index, in a file beside an entry. A name can hold a date. */
export const shareFileNamesSchema = z.array(z.string());

/** Written by the app beside an entry. Once confirmed, its details replace the entry's. */
export const shareReviewSchema = shareEntrySchema
  .pick({ categoryId: true, title: true })
  .extend({ status: z.enum(['pending', 'confirmed']) });
export type ShareReview = z.infer<typeof shareReviewSchema>;

/** What the Share Extension knows of the open story. */
export interface ShareDestination {
  storyId: string;
  storyName: string;
  categories: { id: string; name: string }[];
}

/** The title of a shared moment: `title` within today's limit, or else the start of `dates`. */
export function getShareTitle(
  title: string | undefined,
  dates: MomentDates,
): string {
  return (
    truncateToLength(title?.trim() ?? '', MAX_TITLE_LENGTH) ||
    formatMomentDate({ ...dates, endDate: null })
  );
}
