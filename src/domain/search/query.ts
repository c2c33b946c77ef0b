import { uniqBy } from 'es-toolkit';
import { truncateToLength } from '../text';
import { isUnspacedToken, tokenizeText, type Token } from './tokens';

export const MAX_QUERY_LENGTH = 200;

/**
 * Terms that must occur in a row, the last as a prefix. A phrase has several
 * terms only in a script without spaces, where each character is a term.
 */
export type Phrase = string[];

/** A result must match every phrase. No character of `query` is an operator. */
export function parseQuery(query: string): Phrase[] {
  const text = truncateToLength(query, MAX_QUERY_LENGTH)
    .replace(/(\d0)['’]s\b/gi, '$1s')
    .replace(/(\S)['’]s\b/gi, '$1');
  const phrases: Phrase[] = [];
  tokenizeText(text).forEach((token, index, tokens) => {
    if (isContinuation(tokens[index - 1], token)) {
      phrases.at(-1)?.push(token.term);
    } else {
      phrases.push([token.term]);
    }
  });
  return uniqBy(phrases, phrase => phrase.join(' '));
}

function isContinuation(previous: Token | undefined, token: Token): boolean {
  return (
    previous?.end === token.start &&
    isUnspacedToken(previous) &&
    isUnspacedToken(token)
  );
}
