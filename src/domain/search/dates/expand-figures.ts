import { MONTH_NAMES } from '../../dates';
import { parseMonthName } from './calendar-periods';
import { expandYear } from './named-periods';

const DAY_MONTH_YEAR_PATTERN = /\b(\d\d?)[/.-](\d\d?)[/.-](\d{4}|\d\d)\b/g;
const YEAR_MONTH_PATTERN = /\b(\d{4})[/-](\d\d)\b(?![/-]\d)/g;
const MONTH_YEAR_PATTERN = /\b(\d\d?)[/.-](\d{4})\b/g;
const DAY_MONTH_PATTERN = /(^|\s)(\d\d?)\/(\d\d?)\b/g;
const ELIDED_YEAR_PATTERN = /(^|\s)['‘’](\d\d)\b/g;
/** A number above 31 cannot be a day. */
const NAME_YEAR_PATTERN = /\b([a-z]+) (3[2-9]|[4-9]\d)\b/gi;

/**
 * Spells out the dates that depend on their punctuation, which the tokenizer drops:
 * "16/6/79", "6/1979", "1979-06", "16/6" and "’79". The result has as many tokens as `text`.
 */
export function expandFigures(text: string): string {
  return text
    .replace(
      DAY_MONTH_YEAR_PATTERN,
      (_match, first: string, second: string, year: string) =>
        `${formatDayAndMonth(first, second)} ${formatYear(year)}`,
    )
    .replace(YEAR_MONTH_PATTERN, (match, year: string, month: string) =>
      // "2008-09" is a range of years.
      month > year.slice(2) ? match : `${formatMonth(month)} ${year}`,
    )
    .replace(
      MONTH_YEAR_PATTERN,
      (_match, month: string, year: string) => `${formatMonth(month)} ${year}`,
    )
    .replace(
      DAY_MONTH_PATTERN,
      (_match, space: string, first: string, second: string) =>
        space + formatDayAndMonth(first, second),
    )
    .replace(
      ELIDED_YEAR_PATTERN,
      (_match, space: string, year: string) => space + formatYear(year),
    )
    .replace(NAME_YEAR_PATTERN, (match, name: string, year: string) =>
      parseMonthName(name.toLowerCase())
        ? `${name} ${formatYear(year)}`
        : match,
    );
}

/** The day is `first`, unless `second` cannot be a month. */
function formatDayAndMonth(first: string, second: string): string {
  return Number(second) > MONTH_NAMES.length
    ? `${second} ${formatMonth(first)}`
    : `${first} ${formatMonth(second)}`;
}

/** Returns `digits` when they name no month. */
function formatMonth(digits: string): string {
  return MONTH_NAMES[Number(digits) - 1] ?? digits;
}

/** Of the years that two digits may name, returns the latest. */
function formatYear(digits: string): string {
  return String(Math.max(...expandYear(digits)));
}
