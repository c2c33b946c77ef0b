import { z } from 'zod';
import {
  formatDate,
  getDateParts,
  toCalendarDate,
  type CalendarDate,
  type DatePrecision,
} from './dates';

/** A date as it stands in a form, possibly incomplete. */
export const dateInputSchema = z.object({
  day: z.string(),
  month: z.number().nullable(),
  year: z.string(),
});
export type DateInput = z.infer<typeof dateInputSchema>;

export const EMPTY_DATE_INPUT: DateInput = { day: '', month: null, year: '' };

type DateInputResult =
  | { date: CalendarDate; userMessage?: undefined }
  | { date?: undefined; userMessage: string };

export function isDateInputEmpty(input: DateInput): boolean {
  return !input.day.trim() && input.month === null && !input.year.trim();
}

export function toDateInput(
  date: CalendarDate,
  precision: DatePrecision,
): DateInput {
  const { year, month, day } = getDateParts(date);
  return {
    day: precision === 'day' ? String(day) : '',
    month: precision === 'year' ? null : month,
    year: String(year).padStart(4, '0'),
  };
}

/** Returns the year of that birthday, or an empty input until both values are whole numbers. */
export function getDateInputAtAge(birthYear: string, age: string): DateInput {
  if (!/^\d{4}$/.test(birthYear) || !/^\d+$/.test(age)) return EMPTY_DATE_INPUT;
  return { ...EMPTY_DATE_INPUT, year: String(Number(birthYear) + Number(age)) };
}

/** Ignores the parts of `input` that are below `precision`. */
export function parseDateInput(
  input: DateInput,
  precision: DatePrecision,
): DateInputResult {
  if (!/^(?!0000)\d{4}$/.test(input.year.trim())) {
    return { userMessage: 'Type the year in full, such as 1962.' };
  }
  const year = Number(input.year);
  const month = precision === 'year' ? 1 : input.month;
  const monthStart = month && toCalendarDate({ year, month, day: 1 });
  if (!monthStart) {
    return { userMessage: 'Choose the month, or switch to Year.' };
  }
  if (precision !== 'day') return { date: monthStart };

  if (!/^\d{1,2}$/.test(input.day.trim())) {
    return { userMessage: 'Type the day, or switch to Month.' };
  }
  const day = Number(input.day);
  const date = toCalendarDate({ year, month, day });
  return date
    ? { date }
    : { userMessage: `There is no ${day} ${formatDate(monthStart, 'month')}.` };
}
