import { isCameraDatePlausible } from '../date-plausibility';
import type { PartialDate } from '../dates';
import { getPhotoDate, type PhotoMetadata } from '../photo';
import { parseDateText, parseTimeText } from './parse-date-text';
import { parseFileNameDate } from './parse-file-name-date';

/** Stands for an unknown time: it is the nearest to the day's other photos. */
export const DEFAULT_TIME = '12:00:00';

export interface PhotoDates extends Pick<PhotoMetadata, 'takenAt'> {
  /** A year, a month or a guess, for a photo without `takenAt`. It is not stored. */
  inexactDate?: PartialDate;
}

/** What a photo's file says of it. */
export type FileMetadata = PhotoMetadata & PhotoDates;

interface DateSources {
  /** The values of the file's date tags, the most trusted first. */
  tagTexts: string[];
  fileName: string;
}

/** An implausible date is skipped, so that the next source or the user gives one. */
export function selectPhotoDates(
  { tagTexts, fileName }: DateSources,
  currentTime: number,
): PhotoDates {
  for (const text of tagTexts) {
    const parsed = parseDateText(text);
    if (!parsed || !isCameraDatePlausible(parsed, currentTime)) continue;
    return parsed.precision === 'day'
      ? { takenAt: `${parsed.date}T${parseTimeText(text) ?? DEFAULT_TIME}` }
      : { takenAt: null, inexactDate: { ...parsed, isApproximate: false } };
  }
  const guess = parseFileNameDate(fileName);
  return guess && isCameraDatePlausible(guess, currentTime)
    ? { takenAt: null, inexactDate: { ...guess, isApproximate: true } }
    : { takenAt: null };
}

/** The date that `photo` gives a moment. */
export function getTakenDate(photo: PhotoDates): PartialDate | null {
  const date = getPhotoDate(photo);
  return date
    ? { date, precision: 'day', isApproximate: false }
    : (photo.inexactDate ?? null);
}
