import { sortBy, uniqBy } from 'es-toolkit';
import type { Phrase } from './phrases';
import { listSearchTokens } from './search-tokens';
import { tokenizeText, type Token } from './tokens';

interface TextSegment {
  text: string;
  isMatch: boolean;
}

type Range = Pick<Token, 'start' | 'end'>;

/** Short enough that the match shows in the first two lines on a small phone. */
const MAX_PREFIX_LENGTH = 20;
const MAX_SNIPPET_LENGTH = 200;

/** Splits `text` into the words that match one of `phrases` and the text between. */
export function highlightMatches(
  text: string,
  phrases: Phrase[],
): TextSegment[] {
  const segments: TextSegment[] = [];
  let offset = 0;
  for (const { start, end } of findMatches(text, phrases)) {
    segments.push(
      { text: text.slice(offset, start), isMatch: false },
      { text: text.slice(Math.max(start, offset), end), isMatch: true },
    );
    offset = Math.max(offset, end);
  }
  segments.push({ text: text.slice(offset), isMatch: false });
  return segments.filter(segment => segment.text !== '');
}

/** Returns a line of `text` that starts shortly before its first match. */
export function createSnippet(
  text: string,
  phrases: Phrase[],
  maxLength = MAX_SNIPPET_LENGTH,
): string {
  const line = text.replace(/\s+/g, ' ').trim();
  const tokens = tokenizeText(line);
  const matchStart = findMatches(line, phrases)[0]?.start ?? 0;
  // The "t" of "didn’t" is a token, but not a word boundary.
  const wordTokens = tokens.filter(
    ({ start }) =>
      start === matchStart || !/['’-]/.test(line.charAt(start - 1)),
  );
  const start =
    matchStart > MAX_PREFIX_LENGTH
      ? findTokenStart(wordTokens, matchStart - MAX_PREFIX_LENGTH)
      : 0;
  const end = findTokenStart(wordTokens, (start ?? 0) + maxLength);
  return [
    start ? '…' : '',
    line.slice(start, end).trimEnd(),
    end ? '…' : '',
  ].join('');
}

export function matchesAnyPhrase(text: string, phrases: Phrase[]): boolean {
  return findMatches(text, phrases).length > 0;
}

function findTokenStart(tokens: Token[], offset: number): number | undefined {
  return tokens.find(token => token.start >= offset)?.start;
}

function findMatches(text: string, phrases: Phrase[]): Range[] {
  const tokens = listSearchTokens(text);
  const matches = phrases.flatMap(phrase => {
    const ranges = tokens.flatMap(({ start }, firstIndex) => {
      const lastToken = tokens[firstIndex + phrase.length - 1];
      const isMatch = phrase.every((term, index) =>
        tokens[firstIndex + index]?.term.startsWith(term),
      );
      return isMatch && lastToken ? [{ start, end: lastToken.end }] : [];
    });
    // A variant such as "toms" counts only where its first part does not match.
    return uniqBy(ranges, ({ start }) => start);
  });
  return sortBy(matches, ['start']);
}
