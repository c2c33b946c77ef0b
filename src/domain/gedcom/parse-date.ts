import { getDateParts, getYear, type PartialDate } from '../dates';
import {
  buildApproximateYear,
  buildPartialDate,
  convertToGregorian,
  FOREIGN_CALENDARS,
  MONTH_CODES,
} from './calendars';
import { findMonthNumber, normalizeDateText } from './month-names';

/** How to read a date such as 7/4/1950. */
type DateOrder = 'dayFirst' | 'monthFirst';

const MAX_DATE_LENGTH = 200;

const QUALIFIERS = `ABT ABOUT CIRCA CIR CA C EST ESTIMATED CAL CALCULATED INT BEF BEFORE AFT AFTER FROM TO
  UM ETWA VOR NACH VERS ENV AVANT APRES OMSTREEKS ONG VOOR NA HACIA ANTES DESPUES CERCA OMKRING OKOLO OK`;
const QUALIFIER_PATTERN = new RegExp(
  `^(?:${QUALIFIERS.replace(/\s+/g, '|')})(?: |(?=\\d))|^[~<>] ?| ?\\?$`,
  'g',
);
const RANGE_PATTERN =
  /^(?:(?:BET|BETWEEN|FROM|ZWISCHEN|ENTRE|TUSSEN) (.+) (?:AND|TO|UND|ET|Y|EN) (.+)|(?:BET |BETWEEN )?(\d{4}) ?[-–] ?(\d{4}))$/;
const CALENDAR_PATTERN =
  /^(?:@#D([A-Z _]+)@ ?|(GREGORIAN|JULIAN|HEBREW|FRENCH_R) )/;
const DAY_FIRST_PATTERN =
  /^(?:(?:(\d\d?)(?:ST|ND|RD|TH|ER)?[ /-]?)?([A-ZА-ЯІΑ-Ω]+)[ /-]?)?(\d{1,4})(?:\/(\d{1,4}))?$/;
const MONTH_FIRST_PATTERN = /^([A-Z]+) (\d\d?)(?:ST|ND|RD|TH)? (\d{3,4})$/;
const YEAR_FIRST_PATTERN = /^(\d{4})[ -]([A-Z]{3,})(?:[ -](\d\d?))?$/;
const ISO_PATTERN = /^(\d{4})[ /-](\d\d?)[ /-](\d\d?)$/;
const YEAR_MONTH_PATTERN = /^(\d\d(\d\d))[ /-](0[1-9]|1[0-2])$/;
/** "1800s" usually means the century, so before 1900 a round hundred is no decade. */
const DECADE_PATTERN = /^(?:THE )?(\d\d[1-9]0|1900|2000)(?:['’]?S|ER)$/;
const COMPACT_ISO_PATTERN = /^(\d{4})(\d\d)(\d\d)$/;
const NUMERIC_PATTERN = /^(?:(\d\d?)[ /-])?(\d\d?)[ /-](\d{4})$/;

/** Returns null for text that names no date, or that could name two, as 7/4/1950 does without an `order`. */
export function parseGedcomDate(
  value: string,
  order: DateOrder | null = null,
): PartialDate | null {
  if (value.length > MAX_DATE_LENGTH) return null;
  const text = normalizeDateText(value)
    .replace(/\(.*\)|\b(?:DEL?|OF)\b/g, ' ')
    // An unknown day or month, as in ??.09.1950.
    .replace(/(?:\?\?|__)(?=[./-])/g, '00')
    .replace(/[.,\s]+/g, ' ')
    .trim();
  const range = RANGE_PATTERN.exec(text);
  if (range) {
    return getMiddleYear(
      parseSingleDate(range[1] ?? range[3] ?? '', order),
      parseSingleDate(range[2] ?? range[4] ?? '', order),
    );
  }

  const unqualifiedText = text.replace(QUALIFIER_PATTERN, '');
  const decade = DECADE_PATTERN.exec(unqualifiedText);
  if (decade) return buildApproximateYear(Number(decade[1]) + 5);
  const date = parseSingleDate(unqualifiedText, order);
  return date && unqualifiedText !== text
    ? { ...date, isApproximate: true }
    : date;
}

/** Returns the order of the numeric dates that can be read only one way, unless they disagree. */
export function findDateOrder(values: Iterable<string>): DateOrder | null {
  const orders = new Set<DateOrder>();
  for (const value of values) {
    const match = /(?:^|\D)(\d\d?)[./ -]+(\d\d?)[./ -]+\d{4}/.exec(value);
    if (!match || !parseGedcomDate(value)) continue;
    if (Number(match[1]) > 12) orders.add('dayFirst');
    if (Number(match[2]) > 12) orders.add('monthFirst');
  }
  return orders.size === 1 ? ([...orders][0] ?? null) : null;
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
function getMiddleYear(
  start: PartialDate | null,
  end: PartialDate | null,
): PartialDate | null {
  if (!start || !end) return null;
  return buildApproximateYear(
    Math.floor((getYear(start.date) + getYear(end.date)) / 2),
  );
}

function parseSingleDate(
  text: string,
  order: DateOrder | null,
): PartialDate | null {
  const prefix = CALENDAR_PATTERN.exec(text);
  const calendarName = (prefix?.[1] ?? prefix?.[2] ?? 'GREGORIAN').replace(
    ' ',
    '_',
  );
  const match = DAY_FIRST_PATTERN.exec(
    toDayFirst(text.slice(prefix?.[0].length), order),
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
    monthText === undefined ? undefined : (findMonthNumber(monthText) ?? 0);
  const date = buildPartialDate({ year, month, day });
  // Without a month, "1731/32" may also mean either year.
  return date && dualYearText && !month
    ? { ...date, isApproximate: true }
    : date;
}

/** Rewrites the other forms as "12 JUN 1950". An ambiguous one is returned as it is. */
function toDayFirst(text: string, order: DateOrder | null): string {
  const iso = ISO_PATTERN.exec(text) ?? COMPACT_ISO_PATTERN.exec(text);
  if (iso) return joinNumbers(Number(iso[3]), Number(iso[2]), iso[1]);

  const yearMonth = YEAR_MONTH_PATTERN.exec(text);
  // "1905-09" may also be the years 1905 to 1909.
  if (yearMonth && Number(yearMonth[3]) <= Number(yearMonth[2]))
    return joinNumbers(0, Number(yearMonth[3]), yearMonth[1]);

  const numeric = NUMERIC_PATTERN.exec(text);
  if (!numeric) {
    return text
      .replace(MONTH_FIRST_PATTERN, '$2 $1 $3')
      .replace(YEAR_FIRST_PATTERN, '$3 $2 $1')
      .trim();
  }
  const [first, second] = [Number(numeric[1] ?? 0), Number(numeric[2])];
  if (first === 0 || first === second || first > 12)
    return joinNumbers(first, second, numeric[3]);
  if (second > 12 || order === 'monthFirst')
    return joinNumbers(second, first, numeric[3]);
  return order === 'dayFirst' ? joinNumbers(first, second, numeric[3]) : text;
}

/** A `day` or `month` of 0 is unknown. */
function joinNumbers(day: number, month: number, yearText = ''): string {
  const monthText = month > 0 && (MONTH_CODES[month - 1] ?? String(month));
  return [day, monthText, yearText].filter(Boolean).join(' ');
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
