import {
  getDateParts,
  getYear,
  type DateParts,
  type PartialDate,
} from '../dates';

/**
 * Formats the age on `date` no more exactly than the two precisions allow:
 * "Aged 12", "Aged 11 or 12" or "Aged about 12". Returns null before the birth.
 */
export function formatAge(
  birth: PartialDate,
  date: PartialDate,
): string | null {
  const birthRange = getDateRange(birth);
  const dateRange = getDateRange(date);
  const maxAge = countFullYears(birthRange.first, dateRange.last);
  const minAge = countFullYears(birthRange.last, dateRange.first);
  if (maxAge < 0) return null;
  if (maxAge === 0) return 'As a baby';
  if (birth.isApproximate || date.isApproximate) return `Aged about ${maxAge}`;
  if (minAge === maxAge) return `Aged ${maxAge}`;
  return minAge === 0 ? 'Aged 1 or under' : `Aged ${minAge} or ${maxAge}`;
}

/** Formats the birthdays that fall in `decade`, as "Ages 4–13". Null before the birth. */
export function formatDecadeAges(
  birth: PartialDate,
  decade: number,
): string | null {
  const firstAge = decade - getYear(birth.date);
  const lastAge = firstAge + 9;
  if (lastAge < 0) return null;
  if (lastAge === 0) return 'As a baby';
  const prefix = birth.isApproximate ? 'Ages about' : 'Ages';
  return `${prefix} ${Math.max(firstAge, 0)}–${lastAge}`;
}

/** `last.day` may exceed the month's length, which no comparison depends on. */
function getDateRange({ date, precision }: PartialDate): {
  first: DateParts;
  last: DateParts;
} {
  const first = getDateParts(date);
  const last = {
    year: first.year,
    month: precision === 'year' ? 12 : first.month,
    day: precision === 'day' ? first.day : 31,
  };
  return { first, last };
}

function countFullYears(start: DateParts, end: DateParts): number {
  const isBeforeAnniversary =
    end.month < start.month ||
    (end.month === start.month && end.day < start.day);
  return end.year - start.year - (isBeforeAnniversary ? 1 : 0);
}
