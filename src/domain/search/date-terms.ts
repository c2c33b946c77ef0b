import { range, uniq } from 'es-toolkit';
import {
  formatDecade,
  getDateParts,
  getYear,
  MONTH_NAMES,
  type MomentDates,
} from '../dates';
import type { Phrase } from './query';

const MONTH_TERMS = MONTH_NAMES.map(name => name.toLowerCase());

/** Lists the terms that find a moment by date: "1979", "1970s", "70s" and "june". */
export function listDateTerms(dates: MomentDates): string[] {
  const { startDate, precision } = dates;
  const endDate = dates.endDate ?? startDate;
  const years = range(getYear(startDate), getYear(endDate) + 1);
  const decades = years.map(year => formatDecade(year - (year % 10)));
  const months =
    precision === 'year'
      ? []
      : [startDate, endDate].flatMap(
          date => MONTH_TERMS[getDateParts(date).month - 1] ?? [],
        );
  return uniq([
    ...years.map(String),
    ...decades.flatMap(decade => [decade, decade.slice(-3)]),
    ...months,
  ]);
}

/** True when every word of the query is a year, a decade or the name of a month. */
export function isDateQuery(phrases: Phrase[]): boolean {
  return phrases
    .flat()
    .every(term => /^(\d{4}|\d+0s)$/.test(term) || MONTH_TERMS.includes(term));
}
