import { upperFirst } from 'es-toolkit';
import { formatDecade } from '../../dates';
import { replaceNumberWords } from './number-words';
import { addDuration, createInterval, type Period } from './period';

/** Each start is in months from January. "Winter 1962" may begin or end in 1962. */
const SEASON_STARTS = new Map([
  ['spring', [2]],
  ['summer', [5]],
  ['autumn', [8]],
  ['fall', [8]],
  ['winter', [-1, 11]],
]);

export const DECADE_PARTS = new Map([
  ['early', { offset: 0, years: 4 }],
  ['mid', { offset: 3, years: 4 }],
  ['late', { offset: 6, years: 4 }],
]);
export const WHOLE_DECADE = { offset: 0, years: 10 };

/** Up to this, two digits may also name a year of the 2000s. */
const MAX_RECENT_SHORT_YEAR = 29;

/** Parses "summer 1962" or "summer of 69", in the northern hemisphere. */
export function parseSeason(text: string): Period | null {
  const [, season = '', digits] =
    /^(\w+) (?:of )?([1-9]\d{3}|[3-9]\d)$/.exec(text) ?? [];
  const starts = SEASON_STARTS.get(season);
  if (!starts || !digits) return null;
  const [year] = expandYear(digits);
  return {
    label: `${upperFirst(season)} ${year}`,
    intervals: starts.map(months =>
      createInterval(addDuration(`${year}-01-01`, { months }), { months: 3 }),
    ),
  };
}

/** Parses "spring to autumn 1962" or "summer 1962 spring 1963": a dash is not a term. */
export function parseSeasonRange(text: string): Period | null {
  const [, startSeason, startYear, endSeason, endYear] =
    /^([a-z]+) (?:(\d{4}) )?(?:to )?([a-z]+) (\d{4})$/.exec(text) ?? [];
  const start = parseSeason(`${startSeason} ${startYear ?? endYear}`);
  const end = parseSeason(`${endSeason} ${endYear}`);
  const first = start?.intervals[0]?.first;
  const last = end?.intervals.at(-1)?.last;
  if (!start || !end || !first || !last || first > last) return null;
  return {
    label: `${start.label} – ${end.label}`,
    intervals: [{ first, last }],
  };
}

/** Parses "1960s", "60s", "sixties", "nineteen sixties" or "late 60s". */
export function parseDecade(text: string): Period | null {
  const [, part = '', digits] =
    /^(?:(early|mid|late) )?((?:[1-9]\d ?)?\d0) ?s$/.exec(
      replaceNumberWords(text),
    ) ?? [];
  if (!digits) return null;
  const decades = expandYear(digits.replace(' ', ''));
  const { offset, years } = DECADE_PARTS.get(part) ?? WHOLE_DECADE;
  return {
    label: upperFirst(
      `${part} ${decades.map(formatDecade).join(' or ')}`.trim(),
    ),
    intervals: decades.map(decade =>
      createInterval(`${decade + offset}-01-01`, { years }),
    ),
  };
}

export function expandYear(digits: string): number[] {
  const year = Number(digits);
  if (digits.length === 4) return [year];
  return year <= MAX_RECENT_SHORT_YEAR
    ? [1900 + year, 2000 + year]
    : [1900 + year];
}
