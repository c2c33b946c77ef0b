import { upperFirst } from 'es-toolkit';
import type { Token } from '../tokens';
import { parseAge, type Subject } from './age-periods';
import { parseDateRange, parseSingleDate } from './calendar-periods';
import { parseDecade, parseSeason, parseSeasonRange } from './named-periods';
import { addDuration, type DateInterval, type Period } from './period';

/** Fits "between 16th of June 1979 and 2nd of July 1980". */
const MAX_PERIOD_TOKEN_COUNT = 10;
const MIN_DATE = '0001-01-01';
const MAX_DATE = '9999-12-31';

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

interface PeriodMatch {
  period: Period;
  /** Indexes into the tokens, `endIndex` exclusive. */
  startIndex: number;
  endIndex: number;
}

/** Finds the longest run of `tokens` that names a period, preferring one with a year. */
export function findPeriod(
  tokens: Token[],
  subject: Subject,
): PeriodMatch | null {
  const terms = tokens.map(({ term }) => term);
  let annualMatch: PeriodMatch | null = null;
  for (let length = MAX_PERIOD_TOKEN_COUNT; length > 0; length--) {
    for (let endIndex = length; endIndex <= terms.length; endIndex++) {
      const startIndex = endIndex - length;
      const text = terms.slice(startIndex, endIndex).join(' ');
      const period =
        parseOpenPeriod(text, subject) ?? parsePeriod(text, subject);
      if (!period) continue;
      if (!period.isAnnual) return { period, startIndex, endIndex };
      annualMatch ??= { period, startIndex, endIndex };
    }
  }
  return annualMatch;
}

function parsePeriod(text: string, subject: Subject): Period | null {
  return (
    parseSingleDate(text) ??
    parseDateRange(text) ??
    parseSeason(text) ??
    parseSeasonRange(text) ??
    parseDecade(text) ??
    parseAge(text, subject)
  );
}

/** Parses "before 1970", "since the 80s" or "after i turned 50". */
function parseOpenPeriod(text: string, subject: Subject): Period | null {
  const [, word = '', rest = ''] = /^(\w+) (?:the )?(.+)$/.exec(text) ?? [];
  const openInterval = OPEN_INTERVALS.get(word);
  const period = openInterval && parsePeriod(rest, subject);
  if (!period || period.isAnnual) return null;
  const label = period.label.replace(/^(Age|Early|Mid|Late)/, start =>
    start.toLowerCase(),
  );
  return {
    label: `${upperFirst(word)} ${label}`,
    intervals: period.intervals.map(openInterval),
  };
}
