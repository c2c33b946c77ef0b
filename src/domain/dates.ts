import { dropRightWhile } from 'es-toolkit';
import type { z } from 'zod';
import { getSeasonName } from './seasons';
import {
  calendarDateSchema,
  type datePrecisionSchema,
  type partialDateSchema,
} from './schemas/dates';

/** `YYYY-MM-DD`. It is never converted to a Date, so no time zone can shift it. */
export type CalendarDate = string;

export type DatePrecision = z.infer<typeof datePrecisionSchema>;

export type PartialDate = z.infer<typeof partialDateSchema>;

export interface DateParts {
  year: number;
  /** 1 to 12. */
  month: number;
  day: number;
}

export interface MomentDates {
  startDate: CalendarDate;
  endDate: CalendarDate | null;
  precision: DatePrecision;
  isApproximate: boolean;
  isSeasonal?: boolean;
}

export const MONTH_NAMES = [
  'January',
  'February',
  'March',
  'April',
  'May',
  'June',
  'July',
  'August',
  'September',
  'October',
  'November',
  'December',
] as const;

export function getYear(date: CalendarDate): number {
  return Number(date.slice(0, 4));
}

export function getDateParts(date: CalendarDate): DateParts {
  return {
    year: getYear(date),
    month: Number(date.slice(5, 7)),
    day: Number(date.slice(8, 10)),
  };
}

/** Returns null when the parts name no day of the Gregorian calendar. */
export function toCalendarDate(parts: DateParts): CalendarDate | null {
  const date = joinDateParts(parts);
  return calendarDateSchema.safeParse(date).success ? date : null;
}

/** Returns the date that the phone's clock shows at `timestamp`. */
export function getLocalDate(timestamp: number): CalendarDate {
  const date = new Date(timestamp);
  return joinDateParts({
    year: date.getFullYear(),
    month: date.getMonth() + 1,
    day: date.getDate(),
  });
}

export function getDecade(date: CalendarDate): number {
  return Math.floor(getYear(date) / 10) * 10;
}

export function formatDecade(decade: number): string {
  return `${decade}s`;
}

/** Formats "12 May 2004", "May 2004" or "2004". */
export function formatDate(
  date: CalendarDate,
  precision: DatePrecision,
): string {
  const { year, month, day } = getDateParts(date);
  return [
    precision === 'day' ? day : null,
    precision === 'year' ? null : MONTH_NAMES[month - 1],
    year,
  ]
    .filter(part => part !== null)
    .join(' ');
}

export function formatPartialDate(value: PartialDate): string {
  return markAsGuess(formatDate(value.date, value.precision), value);
}

/** Formats a single date, or a range such as "1980 – 1984" or "18 – 30 June 1979". */
export function formatMomentDate(dates: MomentDates): string {
  const { startDate, endDate } = dates;
  const start = formatRangeEnd(startDate, dates);
  if (endDate === null || endDate === startDate)
    return markAsGuess(start, dates);

  const end = formatRangeEnd(endDate, dates);
  const endWords = end.split(' ');
  const distinctStartWords = dropRightWhile(
    start.split(' '),
    (word, index) => index > 0 && word === endWords[index],
  );
  return markAsGuess(`${distinctStartWords.join(' ')} – ${end}`, dates);
}

/** Formats "May 2004", "Summer 1962" or, at year precision, "2004". Only a range that spans years shows its end. */
export function formatCaptionDate(dates: MomentDates): string {
  const precision = dates.precision === 'year' ? 'year' : 'month';
  const spansYears =
    dates.endDate !== null &&
    getYear(dates.endDate) !== getYear(dates.startDate);
  const endDate = spansYears ? dates.endDate : null;
  return formatMomentDate({ ...dates, endDate, precision });
}

/** A season is no more exact than a guess at its middle month. */
export function getStartPartialDate(dates: MomentDates): PartialDate {
  const { startDate, precision, isApproximate, isSeasonal = false } = dates;
  return {
    date: startDate,
    precision,
    isApproximate: isApproximate || isSeasonal,
  };
}

function formatRangeEnd(
  date: CalendarDate,
  { precision, isSeasonal }: MomentDates,
): string {
  if (!isSeasonal || precision !== 'month') return formatDate(date, precision);
  const { year, month } = getDateParts(date);
  return `${getSeasonName(month)} ${year}`;
}

function markAsGuess(
  text: string,
  { isApproximate }: { isApproximate: boolean },
): string {
  return isApproximate ? `About ${text}` : text;
}

function joinDateParts({ year, month, day }: DateParts): string {
  return [
    String(year).padStart(4, '0'),
    String(month).padStart(2, '0'),
    String(day).padStart(2, '0'),
  ].join('-');
}
