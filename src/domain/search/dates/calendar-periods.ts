import { range } from 'es-toolkit';
import {
  formatDate,
  formatMomentDate,
  MONTH_NAMES,
  toCalendarDate,
  type DateParts,
  type DatePrecision,
} from '../../dates';
import { createInterval, type DateInterval, type Period } from './period';

/** Stands for the year of an annual date. It has a 29 February. */
const LEAP_YEAR = 2000;
const MIN_MONTH_PREFIX_LENGTH = 3;
const MONTH_TERMS = MONTH_NAMES.map(name => name.toLowerCase());
const RANGE_SEPARATORS = ['to', 'until', 'till', 'and'];

/** The parts that each sequence of a number (n), a month's name (m) and a year (y) gives. */
const PART_ORDERS: Partial<Record<string, (keyof DateParts)[]>> = {
  n: ['day'],
  m: ['month'],
  y: ['year'],
  nm: ['day', 'month'],
  mn: ['month', 'day'],
  my: ['month', 'year'],
  nmy: ['day', 'month', 'year'],
  mny: ['month', 'day', 'year'],
  nny: ['day', 'month', 'year'],
  ynn: ['year', 'month', 'day'],
};

interface ResolvedDate extends DateInterval {
  precision: DatePrecision;
}

/** Parses "1979", "sept 1995", "16 june 1979", "16 6 1979", "16 june" or "june". */
export function parseSingleDate(text: string): Period | null {
  const parts = parseParts(text.split(' '));
  if (!parts) return null;
  // Alone, "jan" and "mar" are more likely the start of a name.
  const isAnnual = parts.year === undefined;
  if (isAnnual && parts.day === undefined && !MONTH_TERMS.includes(text))
    return null;

  const date = resolveParts({ year: LEAP_YEAR, ...parts });
  if (!date) return null;
  const label = formatDate(date.first, date.precision);
  return {
    label: isAnnual ? label.replace(` ${LEAP_YEAR}`, ', any year') : label,
    intervals: [{ first: date.first, last: date.last }],
    isAnnual,
  };
}

/** Parses "1980 to 1984", "1939 45" or "18 30 june 1979": a dash is not a term. */
export function parseDateRange(text: string): Period | null {
  const terms = text
    .replace(/^(between|from) /, '')
    .replace(/^(\d\d)(\d\d) (\d\d)$/, '$1$2 $1$3')
    .split(' ');
  const periods = range(1, Math.max(terms.length, 1)).map(index => {
    const hasSeparator = RANGE_SEPARATORS.includes(terms[index] ?? '');
    return joinDates(
      parseParts(terms.slice(0, index)),
      parseParts(terms.slice(hasSeparator ? index + 1 : index)),
    );
  });
  return periods.find(period => period !== null) ?? null;
}

/** The start takes the month and the year that it lacks from the end. */
function joinDates(
  startParts: Partial<DateParts> | null,
  endParts: Partial<DateParts> | null,
): Period | null {
  if (!startParts || !endParts) return null;
  const inheritedParts = startParts.year
    ? {}
    : { year: endParts.year, month: endParts.month };
  const start = resolveParts({ ...inheritedParts, ...startParts });
  const end = resolveParts(endParts);
  if (!start || !end || start.first > end.first) return null;
  if (!startParts.year && start.precision !== end.precision) return null;
  const label =
    start.precision === end.precision
      ? formatMomentDate({
          startDate: start.first,
          endDate: end.first,
          precision: start.precision,
          isApproximate: false,
        })
      : [start, end]
          .map(({ first, precision }) => formatDate(first, precision))
          .join(' – ');
  return { label, intervals: [{ first: start.first, last: end.last }] };
}

function parseParts(terms: string[]): Partial<DateParts> | null {
  const values = terms
    .filter(
      (term, index) =>
        !['of', 'the'].includes(term) ||
        index === 0 ||
        index === terms.length - 1,
    )
    .map(parseTerm);
  const partNames = PART_ORDERS[values.map(({ kind }) => kind).join('')];
  if (!partNames) return null;
  return Object.fromEntries(
    partNames.map((name, index) => [name, values[index]?.value]),
  );
}

function parseTerm(term: string): { kind: string; value: number } {
  const value = parseInt(term, 10);
  if (/^[1-9]\d{3}$/.test(term)) return { kind: 'y', value };
  if (/^\d\d?(st|nd|rd|th)?$/.test(term)) return { kind: 'n', value };
  const month = parseMonthName(term);
  return month ? { kind: 'm', value: month } : { kind: '?', value };
}

/** Returns the month, from 1 to 12, whose name starts with `term`. */
export function parseMonthName(term: string): number | null {
  const month = MONTH_TERMS.findIndex(name => name.startsWith(term)) + 1;
  return month > 0 && term.length >= MIN_MONTH_PREFIX_LENGTH ? month : null;
}

function resolveParts({
  year,
  month,
  day,
}: Partial<DateParts>): ResolvedDate | null {
  const hasDay = day !== undefined;
  if (year === undefined || (hasDay && month === undefined)) return null;
  const first = toCalendarDate({ year, month: month ?? 1, day: day ?? 1 });
  if (!first) return null;
  const precision = hasDay ? 'day' : month === undefined ? 'year' : 'month';
  return { ...createInterval(first, { [`${precision}s`]: 1 }), precision };
}
