import { getDateParts, getYear, MONTH_NAMES, type PartialDate } from '../dates';
import {
  buildPartialDate,
  convertToGregorian,
  FOREIGN_CALENDARS,
  MONTH_CODES,
} from './calendars';

const QUALIFIER_PATTERN =
  /^(?:ABT|ABOUT|CIRCA|CIR|CA|C|EST|ESTIMATED|CAL|CALCULATED|INT|BEF|BEFORE|AFT|AFTER|FROM|TO)(?: |(?=\d))/;
const RANGE_PATTERN =
  /^(?:(?:BET|BETWEEN|FROM) (.+) (?:AND|TO) (.+)|(?:BET |BETWEEN )?(\d{4}) ?[-–] ?(\d{4}))$/;
const CALENDAR_PATTERN =
  /^(?:@#D([A-Z _]+)@ ?|(GREGORIAN|JULIAN|HEBREW|FRENCH_R) )/;
const DAY_FIRST_PATTERN =
  /^(?:(?:(\d\d?)(?:ST|ND|RD|TH)?[ -])?([A-Z]+)[ -])?(\d{1,4})(?:\/(\d{1,4}))?$/;
const MONTH_FIRST_PATTERN = /^([A-Z]+) (\d\d?)(?:ST|ND|RD|TH)? (\d{3,4})$/;
const ISO_PATTERN = /^(\d{4})-(\d\d)-(\d\d)$/;

const MONTH_NUMBERS = new Map<string, number>([
  ...MONTH_CODES.map((code, index) => [code, index + 1] as const),
  ...MONTH_NAMES.map((name, index) => [name.toUpperCase(), index + 1] as const),
  ['SEPT', 9],
]);

/** Returns null for text that names no date, or could name two, such as 01/02/1950. */
export function parseGedcomDate(value: string): PartialDate | null {
  const text = value
    .toUpperCase()
    .replace(/\(.*\)|[.,\s]+/g, ' ')
    .trim();
  const range = RANGE_PATTERN.exec(text);
  if (range)
    return parseRange(range[1] ?? range[3] ?? '', range[2] ?? range[4] ?? '');

  const unqualifiedText = text.replace(QUALIFIER_PATTERN, '');
  const date = parseSingleDate(unqualifiedText);
  return date && unqualifiedText !== text
    ? { ...date, isApproximate: true }
    : date;
}

export function formatGedcomDate({
  date,
  precision,
  isApproximate,
}: PartialDate): string {
  const { year, month, day } = getDateParts(date);
  return [
    isApproximate && 'ABT',
    precision === 'day' && day,
    precision !== 'year' && MONTH_CODES[month - 1],
    String(year).padStart(4, '0'),
  ]
    .filter(Boolean)
    .join(' ');
}

/** A range becomes the year in its middle, as approximate. */
function parseRange(startText: string, endText: string): PartialDate | null {
  const start = parseSingleDate(startText);
  const end = parseSingleDate(endText);
  if (!start || !end) return null;
  const date = buildPartialDate({
    year: Math.floor((getYear(start.date) + getYear(end.date)) / 2),
  });
  return date && { ...date, isApproximate: true };
}

function parseSingleDate(text: string): PartialDate | null {
  const prefix = CALENDAR_PATTERN.exec(text);
  const calendarName = (prefix?.[1] ?? prefix?.[2] ?? 'GREGORIAN').replace(
    ' ',
    '_',
  );
  const match = DAY_FIRST_PATTERN.exec(
    toDayFirst(text.slice(prefix?.[0].length)),
  );
  if (!match) return null;

  const [, dayText, monthText, yearText = '', dualYearText] = match;
  const year = parseYear(yearText, dualYearText);
  const day = dayText === undefined ? undefined : Number(dayText);
  if (!year || day === 0) return null;

  const calendar = FOREIGN_CALENDARS[calendarName];
  if (calendar) {
    const month =
      monthText === undefined
        ? undefined
        : calendar.monthCodes.indexOf(monthText) + 1;
    return month === 0
      ? null
      : convertToGregorian(calendar, { year, month, day });
  }

  // A year of two digits names no century.
  if (calendarName !== 'GREGORIAN' || yearText.length < 3) return null;
  const month =
    monthText === undefined ? undefined : (MONTH_NUMBERS.get(monthText) ?? 0);
  const date = buildPartialDate({ year, month, day });
  // Without a month, "1731/32" may also mean either year.
  return date && dualYearText && !month
    ? { ...date, isApproximate: true }
    : date;
}

function toDayFirst(text: string): string {
  return text
    .replace(MONTH_FIRST_PATTERN, '$2 $1 $3')
    .replace(ISO_PATTERN, (_, year: string, month: string, day: string) =>
      [day, MONTH_CODES[Number(month) - 1], year].join(' '),
    );
}

/** "1731/32" is a day before 25 March, when the year then began: 1732 by today's count. */
function parseYear(
  yearText: string,
  dualYearText: string | undefined,
): number | null {
  const year = Number(yearText);
  if (dualYearText === undefined) return year;
  return String(year + 1).endsWith(dualYearText) ? year + 1 : null;
}
