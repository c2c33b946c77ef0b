import { parseDate, type DateDuration } from '@internationalized/date';
import type { CalendarDate } from '../../dates';

/** Both ends are inclusive. */
export interface DateInterval {
  first: CalendarDate;
  last: CalendarDate;
}

/** The time that a query names. */
export interface Period {
  /** What was understood, as the user reads it. */
  label: string;
  /** A moment must overlap one. Empty for an age when the birth date is unknown. */
  intervals: DateInterval[];
  /** True for "June" and "16 June", whose intervals apply to every year. */
  isAnnual?: boolean;
}

export function createInterval(
  first: CalendarDate,
  duration: DateDuration,
): DateInterval {
  return {
    first,
    last: addDuration(addDuration(first, duration), { days: -1 }),
  };
}

export function addDuration(
  date: CalendarDate,
  duration: DateDuration,
): CalendarDate {
  return parseDate(date).add(duration).toString();
}
