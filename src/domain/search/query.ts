import { takeRightWhile } from 'es-toolkit';
import { truncateToLength } from '../text';
import { expandFigures } from './dates/expand-figures';
import { findPeriod, type DateContext } from './dates/find-period';
import type { Period } from './dates/period';
import {
  parseKeywords,
  parsePhrases,
  removeStopWords,
  type Phrase,
} from './phrases';
import { tokenizeText } from './tokens';

export const MAX_QUERY_LENGTH = 200;

/** They belong to the date that follows them. */
const DATE_PREFIXES =
  `about around at c circa during early from in late mid of on the
  monday tuesday wednesday thursday friday saturday sunday`.split(/\s+/);

/** The opening of "show me photos of Mum" or "what happened in 1976", which no moment need hold. */
const REQUEST_PATTERN =
  /^(?:(?:show me|tell me|find me|what happened|everything|anything|all about) +|(?:moments|memories|stories|photos|pictures) +(?=(?:of|with|from|about|in) ))+(?=\S)/i;

interface QueryDate extends Period {
  /** The date as typed. A moment that holds these words matches whatever its own date. */
  phrase: Phrase;
  /** True for the month in "June Smith" or "protest march", which may be a mere word. */
  isAmbiguous: boolean;
}

export interface SearchQuery {
  /** The typed text without its opening request, and without its date unless that is ambiguous. */
  text: string;
  /** A match must hold every one. */
  phrases: Phrase[];
  date: QueryDate | null;
}

/** Splits what the user typed into words and a date. */
export function parseQuery(input: string, context: DateContext): SearchQuery {
  const text = truncateToLength(input, MAX_QUERY_LENGTH).replace(
    REQUEST_PATTERN,
    '',
  );
  const tokens = tokenizeText(text);
  const match = findPeriod(tokenizeText(expandFigures(text)), context);
  if (!match) return { text, phrases: parseKeywords(text), date: null };

  const { period, startIndex, endIndex } = match;
  const dateTokens = tokens.slice(startIndex, endIndex);
  const prefixTokens = takeRightWhile(tokens.slice(0, startIndex), ({ term }) =>
    DATE_PREFIXES.includes(term),
  );
  const otherText = [
    text
      .slice(0, (prefixTokens[0] ?? dateTokens[0])?.start)
      .replace(/[\s'‘’]+$/, ''),
    text.slice(dateTokens.at(-1)?.end).trim(),
  ]
    .join(' ')
    .trim();
  const phrases = removeStopWords(parsePhrases(otherText));
  const isAmbiguous =
    period.isAnnual === true &&
    dateTokens.length === 1 &&
    phrases.length > 0 &&
    !prefixTokens.some(({ term }) => term === 'in' || term === 'during');
  return {
    text: isAmbiguous ? text : otherText,
    phrases,
    date: {
      ...period,
      phrase: dateTokens.map(({ term }) => term),
      isAmbiguous,
    },
  };
}

/** Returns the date that every result must overlap, and that the user is shown. */
export function getDateFilter({ date }: SearchQuery): QueryDate | null {
  return date && !date.isAmbiguous ? date : null;
}

/** Lists the query's words and its date as typed. */
export function listAllPhrases({ phrases, date }: SearchQuery): Phrase[] {
  return date ? [...phrases, date.phrase] : phrases;
}
