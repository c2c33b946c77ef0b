import { lowerFirst, upperFirst } from 'es-toolkit';
import type { CalendarDate } from '../../dates';
import type { Token } from '../tokens';
import { parseAge, type Subject } from './age-periods';
import { parseDateRange, parseSingleDate } from './calendar-periods';
import { parseDecade, parseSeason, parseSeasonRange } from './named-periods';
import { replaceOrdinalDay } from './number-words';
import { addDuration, type DateInterval, type Period } from './period';
import { parseRelativePeriod, replaceFinalLast } from './relative-periods';

/** Fits "between 16th of June 1979 and 2nd of July 1980". */
const MAX_PERIOD_TOKEN_COUNT = 10;
const MIN_DATE = '0001-01-01';
const MAX_DATE = '9999-12-31';

const PAIR_PATTERN = /^(.+?) ((?:and |but )?before|and|or|to) (?:the )?(.+)$/;

const OPEN_INTERVALS = new Map<
  string,
  (interval: DateInterval) => DateInterval
>([
  [
    'before',
    ({ first }) => ({
      first: MIN_DATE,
      last: addDuration(first, { days: -1 }),
    }),
  ],
  ['until', ({ last }) => ({ first: MIN_DATE, last })],
  [
    'after',
    ({ last }) => ({ first: addDuration(last, { days: 1 }), last: MAX_DATE }),
  ],
  ['since', ({ first }) => ({ first, last: MAX_DATE })],
]);

/** What an age and a relative date count from. */
export interface DateContext {
  subject: Subject;
  today: CalendarDate;
}

interface PeriodMatch {
  period: Period;
  /** Indexes into the tokens, `endIndex` exclusive. */
  startIndex: number;
  endIndex: number;
}

/** Finds the longest run of `tokens` that names a period, preferring one with a year. */
export function findPeriod(
  tokens: Token[],
  context: DateContext,
): PeriodMatch | null {
  const terms = replaceFinalLast(tokens.map(({ term }) => term));
  let annualMatch: PeriodMatch | null = null;
  for (let length = MAX_PERIOD_TOKEN_COUNT; length > 0; length--) {
    for (let endIndex = length; endIndex <= terms.length; endIndex++) {
      const startIndex = endIndex - length;
      const text = terms.slice(startIndex, endIndex).join(' ');
      const period =
        parseOpenPeriod(text, context) ??
        parsePeriod(text, context) ??
        parsePeriodPair(text, context);
      if (!period) continue;
      if (!period.isAnnual) return { period, startIndex, endIndex };
      annualMatch ??= { period, startIndex, endIndex };
    }
  }
  return annualMatch;
}

function parsePeriod(text: string, context: DateContext): Period | null {
  return (
    parseSingleDate(replaceOrdinalDay(text)) ??
    parseDateRange(text) ??
    parseSeason(text) ??
    parseSeasonRange(text) ??
    parseDecade(text) ??
    parseAge(text, context.subject) ??
    parseRelativePeriod(text, context.today)
  );
}

/** Parses "60s and 70s", "1960s to the 1980s" or "after 1970 and before 1980". */
function parsePeriodPair(text: string, context: DateContext): Period | null {
  const plainText = text
    .replace(/^between (?:the )?(.+) and /, '$1 to ')
    .replace(/^(\d+s) (\d+s)$/, '$1 to $2');
  const [, firstText = '', conjunction, secondText = ''] =
    PAIR_PATTERN.exec(plainText) ?? [];
  const isBounded = conjunction?.endsWith('before');
  const first = isBounded
    ? parseOpenPeriod(firstText, context)
    : parsePeriod(firstText, context);
  const second = isBounded
    ? parseOpenPeriod(`before ${secondText}`, context)
    : parsePeriod(secondText, context);
  if (!first || !second || first.isAnnual || second.isAnnual) return null;
  if (conjunction === 'and' || conjunction === 'or') {
    return {
      label: `${first.label} ${conjunction} ${second.label}`,
      intervals: [...first.intervals, ...second.intervals],
    };
  }
  const start = first.intervals[0]?.first;
  const end = second.intervals[0]?.last;
  if (!start || !end || start > end) return null;
  return {
    label: isBounded
      ? `${first.label}, ${lowerFirst(second.label)}`
      : `${first.label} – ${second.label}`,
    intervals: [{ first: start, last: end }],
  };
}

/** Parses "before 1970", "since the 80s", "1970 onwards" or "after i turned 50". */
function parseOpenPeriod(text: string, context: DateContext): Period | null {
  const plainText = text
    .replace(/^(pre|prior to|earlier than) /, 'before ')
    .replace(/^(up to|up until|till) /, 'until ')
    .replace(/^later than /, 'after ')
    .replace(/^(.+) onwards?$/, 'since $1');
  const [, word = '', rest = ''] =
    /^(\w+) (?:the )?(.+)$/.exec(plainText) ?? [];
  const openInterval = OPEN_INTERVALS.get(word);
  const period = openInterval && parsePeriod(rest, context);
  if (!period || period.isAnnual) return null;
  const label = period.label.replace(/^(Age|Early|Mid|Late)/, start =>
    start.toLowerCase(),
  );
  return {
    label: `${upperFirst(word)} ${label}`,
    intervals: period.intervals.map(openInterval),
  };
}
