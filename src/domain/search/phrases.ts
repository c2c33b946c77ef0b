import { uniqBy } from 'es-toolkit';
import { groupTokens, isJoinedByApostrophe } from './search-tokens';
import { isUnspacedToken, tokenizeText, type Token } from './tokens';

/**
 * Terms that must occur in a row, the last as a prefix. A word is a phrase of
 * one term, except in a script without spaces, where each character is a term.
 */
export type Phrase = string[];

/** Leaves out function words that are also names, such as "will" and "may". */
const STOP_WORDS = new Set(
  `a about after an and are around as at be been before but by did do does during
  for from get got had has have he her him his how i in into is it its me my of on
  or our she that the their them there they this to us was we went were what when
  where which who why with you your`.split(/\s+/),
);

/** Splits `text` into words. No character is an operator, and a possessive is dropped. */
export function parsePhrases(text: string): Phrase[] {
  const words = groupTokens(
    tokenizeText(text),
    (previous, token) =>
      isUnspacedPair(previous, token) ||
      isJoinedByApostrophe(text, previous, token),
  );
  return uniqBy(words.map(createPhrase), phrase => phrase.join(' '));
}

export function removeStopWords(phrases: Phrase[]): Phrase[] {
  return phrases.filter(phrase => !STOP_WORDS.has(phrase.join(' ')));
}

/** Keeps stop words only where `text` has no other word, as in "The Who". */
export function parseKeywords(text: string): Phrase[] {
  const phrases = parsePhrases(text);
  const keywords = removeStopWords(phrases);
  return keywords.length > 0 ? keywords : phrases;
}

function createPhrase(tokens: Token[]): Phrase {
  const terms = tokens.map(({ term }) => term);
  if (tokens.some(isUnspacedToken)) return terms;
  const isPossessive = terms.length > 1 && terms.at(-1) === 's';
  return [(isPossessive ? terms.slice(0, -1) : terms).join('')];
}

function isUnspacedPair(previous: Token, token: Token): boolean {
  return (
    previous.end === token.start &&
    isUnspacedToken(previous) &&
    isUnspacedToken(token)
  );
}
