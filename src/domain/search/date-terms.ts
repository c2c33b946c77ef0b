import { range, uniq } from 'es-toolkit';
import {
  formatDecade,
  getDateParts,
  getYear,
  MONTH_NAMES,
  type MomentDates,
} from '../dates';

/** Lists the terms that find a moment by date: "1979", "1970s", "70s" and "june". */
export function listDateTerms(dates: MomentDates): string[] {
  const { startDate, precision } = dates;
  const endDate = dates.endDate ?? startDate;
  const years = range(getYear(startDate), getYear(endDate) + 1);
  const decades = years.map(year => formatDecade(year - (year % 10)));
  const monthNames =
    precision === 'year'
      ? []
      : [startDate, endDate].flatMap(
          date => MONTH_NAMES[getDateParts(date).month - 1] ?? [],
        );
  return uniq([
    ...years.map(String),
    ...decades.flatMap(decade => [decade, decade.slice(-3)]),
    ...monthNames.map(name => name.toLowerCase()),
  ]);
}
