// Programs write a photo's date in many forms besides EXIF's `1974:08:17 12:00:00`.
import {
  MONTH_NAMES,
  toCalendarDate,
  type CalendarDate,
  type DatePrecision,
} from '../dates';

export interface ParsedDate {
  date: CalendarDate;
  precision: DatePrecision;
}

const COMPACT_PATTERN = /^(\d{4})(\d\d)(\d\d)(?:\d{4,6})?(?!\d)/;
const YEAR_FIRST_PATTERN =
  /^(\d{4})(?!\d)(?:[^\dT]+(\d\d?)(?!\d)(?:[^\dT]+(\d\d?)(?!\d))?)?/;
/** EXIF fills an unknown month or day with spaces, so a time left in place would read as one. */
const TIME_SUFFIX_PATTERN = /[ T]\d\d?:\d\d:\d\d.*/;
const YEAR_LAST_PATTERN = /^(\d\d?) *[-./: ] *(\d\d?) *[-./: ] *(\d{4})(?!\d)/;
const MONTH_AND_YEAR_PATTERN = /^(\d\d?) *[-./] *(\d{4})$/;
const TIME_PATTERN =
  /(?<!:)[\sT]([01]?\d|2[0-3])[:.]([0-5]\d)(?:[:.]([0-5]\d))?(?!\d)(?:\s*([ap])m)?/i;
const COMPACT_TIME_PATTERN = /^\d{8}\D?([01]\d|2[0-3])([0-5]\d)([0-5]\d)/;

/** Returns the date at the precision that `text` gives for certain, or null for none. */
export function parseDateText(text: string): ParsedDate | null {
  const trimmed = text.replace(/[\s\0]+/g, ' ').trim();
  return (
    parseNamedMonth(trimmed) ??
    parseNumericDate(trimmed.replace(TIME_SUFFIX_PATTERN, ''))
  );
}

/** Returns the wall-clock time in `text` as `HH:MM:SS`. A zone is ignored. */
export function parseTimeText(text: string): string | null {
  const match = COMPACT_TIME_PATTERN.exec(text) ?? TIME_PATTERN.exec(text);
  if (!match) return null;
  const [, hour, minute, second = '00', meridiem] = match;
  const hour24 = meridiem
    ? (Number(hour) % 12) + (meridiem.toLowerCase() === 'p' ? 12 : 0)
    : Number(hour);
  return [String(hour24).padStart(2, '0'), minute, second].join(':');
}

/** Reads forms such as "Sat, 17 Aug 1974 12:00:00 GMT" and "August 1974". */
export function parseNamedMonth(text: string): ParsedDate | null {
  const tokens =
    text
      .replace(TIME_PATTERN, ' ')
      .toLowerCase()
      .match(/\p{L}+|\d+/gu) ?? [];
  const monthIndex = tokens.findIndex(token => getMonthNumber(token) > 0);
  const year = tokens.find(token => /^\d{4}$/.test(token));
  if (monthIndex < 0 || !year) return null;
  const day = tokens
    .slice(Math.max(monthIndex - 2, 0), monthIndex + 2)
    .find(token => /^\d\d?$/.test(token));
  return toParsedDate(year, getMonthNumber(tokens[monthIndex] ?? ''), day);
}

function parseNumericDate(text: string): ParsedDate | null {
  const yearFirst = COMPACT_PATTERN.exec(text) ?? YEAR_FIRST_PATTERN.exec(text);
  if (yearFirst) {
    const [, year, month, day] = yearFirst;
    return toParsedDate(year, month, day);
  }
  const monthAndYear = MONTH_AND_YEAR_PATTERN.exec(text);
  if (monthAndYear) return toParsedDate(monthAndYear[2], monthAndYear[1]);

  const [, first, second, year] = YEAR_LAST_PATTERN.exec(text) ?? [];
  const dayFirst = toParsedDate(year, second, first);
  const monthFirst = toParsedDate(year, first, second);
  // 01/02/1974 is January or February, so only its year is certain.
  return dayFirst && monthFirst && dayFirst.date !== monthFirst.date
    ? toParsedDate(year)
    : (dayFirst ?? monthFirst);
}

/** A `month` or `day` that is absent or zero is unknown. */
function toParsedDate(
  year: string | undefined,
  month: string | number = 0,
  day: string | number = 0,
): ParsedDate | null {
  const hasMonth = Number(month) > 0;
  const hasDay = hasMonth && Number(day) > 0;
  const date = toCalendarDate({
    year: Number(year),
    month: hasMonth ? Number(month) : 1,
    day: hasDay ? Number(day) : 1,
  });
  if (!date) return null;
  if (hasDay) return { date, precision: 'day' };
  return { date, precision: hasMonth ? 'month' : 'year' };
}

/** Returns 0 for a `word` that is neither a month's name nor its abbreviation. */
function getMonthNumber(word: string): number {
  const index = MONTH_NAMES.findIndex(name =>
    [name, name.slice(0, 3), name.replace('tember', 't')].some(
      spelling => spelling.toLowerCase() === word,
    ),
  );
  return index + 1;
}
