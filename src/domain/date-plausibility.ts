// A valid date can still be a typing error, or come from a camera whose clock was never set.
import { millisecondsInDay } from 'date-fns/constants';
import {
  formatDate,
  getLocalDate,
  getYear,
  type CalendarDate,
  type MomentDates,
  type PartialDate,
} from './dates';
import { formatNumber } from './text';

const MIN_PLAUSIBLE_YEAR = 1800;

/** Unix time 0 falls on one of these dates in every time zone. */
const UNIX_EPOCH_DATES = ['1969-12-31', '1970-01-01'];

/** Says why the user should check a typed date, or returns null for a plausible one. */
export function describeImplausibleDate(
  { date, precision }: Pick<PartialDate, 'date' | 'precision'>,
  today: CalendarDate,
): string | null {
  const dateText = formatDate(date, precision);
  const subject = precision === 'year' ? `The year ${dateText}` : dateText;
  if (date > today) return `${subject} is in the future.`;
  if (getYear(date) >= MIN_PLAUSIBLE_YEAR) return null;
  const centuryCount = Math.floor((getYear(today) - getYear(date)) / 100);
  return `${subject} was about ${formatNumber(centuryCount * 100)} years ago.`;
}

/** Checks the start of a range, and then its end. */
export function describeImplausibleDates(
  { startDate, endDate, precision }: Omit<MomentDates, 'isApproximate'>,
  today: CalendarDate,
): string | null {
  return (
    describeImplausibleDate({ date: startDate, precision }, today) ??
    (endDate && describeImplausibleDate({ date: endDate, precision }, today))
  );
}

/** Allows one day past `currentTime`, for a camera in a time zone further east. */
export function isCameraDatePlausible(
  { date, precision }: Pick<PartialDate, 'date' | 'precision'>,
  currentTime: number,
): boolean {
  return (
    getYear(date) >= MIN_PLAUSIBLE_YEAR &&
    date <= getLocalDate(currentTime + millisecondsInDay) &&
    !(precision === 'day' && UNIX_EPOCH_DATES.includes(date))
  );
}
