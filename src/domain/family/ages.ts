import {
  getDateParts,
  getYear,
  type DateParts,
  type PartialDate,
} from '../dates';

/**
 * Formats the storyteller's age on `date` no more exactly than the two precisions
 * allow: "You were 12", "You were 11 or 12" or "You were about 12". Null before the birth.
 */
export function formatAge(
  birth: PartialDate,
  date: PartialDate,
): string | null {
  const birthRange = getDateRange(birth);
  const dateRange = getDateRange(date);
  const maxAge = countFullYears(birthRange.first, dateRange.last);
  const minAge = countFullYears(birthRange.last, dateRange.first);
  const isApproximate = birth.isApproximate || date.isApproximate;
  if (maxAge < 0) return null;
  if (getYear(date.date) === getYear(birth.date)) {
    return `${isApproximate ? 'Around the' : 'The'} year you were born`;
  }
  if (maxAge === 0) return 'You were a baby';
  if (isApproximate || minAge === 0) return `You were about ${maxAge}`;
  return `You were ${minAge === maxAge ? maxAge : `${minAge} or ${maxAge}`}`;
}

/** Formats the birthdays in `decade` up to `currentYear`, as "Age 14 to 23". Null with none. */
export function formatDecadeAges(
  birth: PartialDate,
  decade: number,
  currentYear: number,
): string | null {
  const birthYear = getYear(birth.date);
  const firstAge = decade - birthYear;
  const lastAge = Math.min(decade + 9, currentYear) - birthYear;
  const about = birth.isApproximate ? 'about ' : '';
  if (lastAge < Math.max(firstAge, 0)) return null;
  if (lastAge === 0) return `Born ${about || 'in '}${birthYear}`;
  if (firstAge <= 0) return `Birth to ${about || 'age '}${lastAge}`;
  const ages = firstAge === lastAge ? firstAge : `${firstAge} to ${lastAge}`;
  return `Age ${about}${ages}`;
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
