import { APOSTROPHES, tokenizeText, type Token } from './tokens';

/** A family name of one or two syllables comes before a given name of two. */
const KOREAN_NAME_PATTERN = /^[\uAC00-\uD7A3]{3,}$/;
const KOREAN_FAMILY_NAME_LENGTHS = [1, 2];
const KOREAN_GIVEN_NAME_LENGTH = 2;

/**
 * Lists the tokens of `text`, followed by the variants that also find it:
 * "obrien" for O’Brien, and the given name inside a Korean full name.
 */
export function listSearchTokens(text: string): Token[] {
  const tokens = tokenizeText(text);
  const words = groupTokens(tokens, (previous, token) =>
    isJoinedByApostrophe(text, previous, token),
  );
  return [
    ...tokens,
    ...words.filter(parts => parts.length > 1).map(mergeTokens),
    ...tokens.flatMap(listKoreanGivenNames),
  ];
}

/** Returns the terms that find `text`, separated by single spaces. */
export function joinSearchTerms(text: string): string {
  return listSearchTokens(text)
    .map(({ term }) => term)
    .join(' ');
}

/** Groups each run of consecutive tokens for which `isJoined` holds. */
export function groupTokens(
  tokens: Token[],
  isJoined: (previous: Token, token: Token) => boolean,
): Token[][] {
  const groups: Token[][] = [];
  tokens.forEach((token, index) => {
    const previous = tokens[index - 1];
    if (previous && isJoined(previous, token)) groups.at(-1)?.push(token);
    else groups.push([token]);
  });
  return groups;
}

export function isJoinedByApostrophe(
  text: string,
  previous: Token,
  token: Token,
): boolean {
  return (
    token.start === previous.end + 1 &&
    APOSTROPHES.includes(text.charAt(previous.end))
  );
}

function mergeTokens(tokens: Token[]): Token {
  return tokens.reduce((merged, { term, end }) => ({
    term: merged.term + term,
    start: merged.start,
    end,
  }));
}

function listKoreanGivenNames(token: Token): Token[] {
  if (!KOREAN_NAME_PATTERN.test(token.term)) return [];
  return KOREAN_FAMILY_NAME_LENGTHS.map(length => token.term.slice(length))
    .filter(term => term.length >= KOREAN_GIVEN_NAME_LENGTH)
    .map(term => ({ ...token, term }));
}
