import { upperFirst } from 'es-toolkit';
import { formatDate, getYear, type CalendarDate } from '../../dates';
import { parseSingleDate } from './calendar-periods';
import { parseSeason } from './named-periods';
import { replaceNumberWords } from './number-words';
import { addDuration, createInterval, type Period } from './period';

const UNITS = ['day', 'week', 'month', 'year'] as const;
type Unit = (typeof UNITS)[number];

/** In "my last year at school" and "the last summer of the war", "last" means "final". */
const FINAL_PATTERN =
  /\b(my|his|her|our|their|s) last\b|\blast (?:\S+ )?\S+ of\b/g;

/** Parses "last year", "this month", "3 years ago", "yesterday", "the past 5 years", "last june" or "last summer". */
export function parseRelativePeriod(
  text: string,
  today: CalendarDate,
): Period | null {
  const plainText = replaceNumberWords(text);
  return (
    parseUnitsAgo(plainText, today) ??
    parsePastUnits(plainText, today) ??
    parseLastMonthOrSeason(plainText, today)
  );
}

/** Replaces each "last" that does not count from today, so that no period matches it. */
export function replaceFinalLast(terms: string[]): string[] {
  return terms
    .join(' ')
    .replace(FINAL_PATTERN, match => match.replace('last', 'final'))
    .split(' ');
}

function parseUnitsAgo(text: string, today: CalendarDate): Period | null {
  const plainText = text
    .replace(/^today$/, '0 days ago')
    .replace(/^yesterday$/, '1 day ago')
    .replace(/^this (week|month|year)$/, '0 $1 ago')
    .replace(/^last (week|month|year)$/, '1 $1 ago')
    .replace(/^a /, '1 ');
  const [, count, unitName] = /^(\d\d?) (\w+?)s? ago$/.exec(plainText) ?? [];
  const unit = UNITS.find(name => name === unitName);
  if (!unit) return null;
  const date = addDuration(today, { [`${unit}s`]: -Number(count) });
  const first = getUnitStart(date, unit);
  return {
    label:
      unit === 'week'
        ? `Week of ${formatDate(first, 'day')}`
        : formatDate(first, unit),
    intervals: [createInterval(first, { [`${unit}s`]: 1 })],
  };
}

function parsePastUnits(text: string, today: CalendarDate): Period | null {
  const [, count = '1', unitName] =
    /^(?:the )?(?:last|past) (?:(\d\d?) )?(week|month|year)s?$/.exec(text) ??
    [];
  if (!unitName) return null;
  const first = addDuration(today, { [`${unitName}s`]: -Number(count) });
  return {
    label: `Since ${formatDate(first, 'day')}`,
    intervals: [{ first, last: today }],
  };
}

/** Returns the latest such month or season that ended before `today`. */
function parseLastMonthOrSeason(
  text: string,
  today: CalendarDate,
): Period | null {
  const [, name] = /^last ([a-z]+)$/.exec(text) ?? [];
  if (!name) return null;
  for (const year of [0, 1, 2].map(count => getYear(today) - count)) {
    const period =
      parseSeason(`${name} ${year}`) ??
      (parseSingleDate(name) && parseSingleDate(`${name} ${year}`));
    const interval = period?.intervals.find(({ last }) => last < today);
    if (interval)
      return { label: upperFirst(`${name} ${year}`), intervals: [interval] };
  }
  return null;
}

/** A week starts on Monday. */
function getUnitStart(date: CalendarDate, unit: Unit): CalendarDate {
  if (unit === 'year') return `${date.slice(0, 4)}-01-01`;
  if (unit === 'month') return `${date.slice(0, 7)}-01`;
  if (unit === 'day') return date;
  const daysSinceMonday = (new Date(date).getUTCDay() + 6) % 7;
  return addDuration(date, { days: -daysSinceMonday });
}
