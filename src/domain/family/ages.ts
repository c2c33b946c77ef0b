import { upperFirst } from 'es-toolkit';
import {
  getDateParts,
  getYear,
  type DateParts,
  type PartialDate,
} from '../dates';
import type { Person } from '../person';
import { isPartialDateBefore } from './life-dates';
import type { SubjectName } from './subject';

const UNDER_ONE_YEAR = 'a baby';

type LifeDates = Pick<Person, 'birth' | 'death'>;

/**
 * Formats a person's age on `date` no more exactly than the two precisions allow:
 * "You were 12", "You were 11 or 12" or, with `name`, "Edith was about 12".
 * Null outside their life.
 */
export function formatAge(
  { birth, death }: LifeDates,
  date: PartialDate,
  name: SubjectName = null,
): string | null {
  if (!birth || isPartialDateBefore(death, date)) return null;
  const age = formatYearsBetween(birth, date);
  if (age === null) return null;
  const subject = name === null ? 'you were' : `${name} was`;
  if (getYear(date.date) === getYear(birth.date)) {
    const isApproximate = birth.isApproximate || date.isApproximate;
    return `${isApproximate ? 'Around the' : 'The'} year ${subject} born`;
  }
  return upperFirst(`${subject} ${age}`);
}

/** Formats "aged 86" or "aged 85 or 86". Null without both dates, or for a baby. */
export function formatAgeAtDeath({ birth, death }: LifeDates): string | null {
  const age = birth && death && formatYearsBetween(birth, death);
  return age === null || age === UNDER_ONE_YEAR ? null : `aged ${age}`;
}

function formatYearsBetween(
  birth: PartialDate,
  date: PartialDate,
): string | null {
  const birthRange = getDateRange(birth);
  const dateRange = getDateRange(date);
  const maxAge = countFullYears(birthRange.first, dateRange.last);
  const minAge = countFullYears(birthRange.last, dateRange.first);
  if (maxAge < 0) return null;
  if (maxAge === 0) return UNDER_ONE_YEAR;
  if (birth.isApproximate || date.isApproximate || minAge === 0)
    return `about ${maxAge}`;
  return minAge === maxAge ? `${maxAge}` : `${minAge} or ${maxAge}`;
}

/** Formats the birthdays in `decade` up to `currentYear` or the death, as "Age 14 to 23". Null with none. */
export function formatDecadeAges(
  { birth, death }: LifeDates,
  decade: number,
  currentYear: number,
): string | null {
  if (!birth) return null;
  const lastYear = death ? getYear(death.date) : currentYear;
  const birthYear = getYear(birth.date);
  const firstAge = decade - birthYear;
  const lastAge = Math.min(decade + 9, lastYear) - birthYear;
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
