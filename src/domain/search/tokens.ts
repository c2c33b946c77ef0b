import { deburr } from 'es-toolkit';

export interface Token {
  /** The word in lower case and without accents. */
  term: string;
  /** Offsets into the text, `end` exclusive. */
  start: number;
  end: number;
}

/** Thai, Lao, kana and Han, which are written without spaces between words. */
const UNSPACED_RANGES =
  '\\u0E00-\\u0EFF\\u3005\\u3041-\\u30FA\\u30FC-\\u30FF\\u3400-\\u9FFF\\uF900-\\uFAFF\\uFF66-\\uFF9F\\u{20000}-\\u{3FFFF}';
const UNSPACED_PATTERN = new RegExp(`^[${UNSPACED_RANGES}]`, 'u');

/** The apostrophe, the letters and marks that are typed for it, and the Hebrew geresh and gershayim. */
export const APOSTROPHES =
  "'`\u00B4\u2018\u2019\u201B\u2032\uFF07\u02B9\u02BB\u02BC\u02BD\u02BE\u02BF\u02C8\uA78B\uA78C\u05F3\u05F4";

/** One unspaced character, one emoji or flag, or a run of letters and digits. */
const TOKEN_PATTERN = new RegExp(
  [
    `[${UNSPACED_RANGES}][\\u3099-\\u309A\\uFF9E-\\uFF9F]?`,
    '\\p{Extended_Pictographic}(?:\\uFE0F|\\p{Emoji_Modifier})?',
    '[\\u{1F1E6}-\\u{1F1FF}]{2}',
    `(?:(?![${UNSPACED_RANGES}${APOSTROPHES}]|\\uFE0F|\\u20E3)[\\p{L}\\p{N}\\p{M}])+`,
  ].join('|'),
  'gu',
);

/** Accents, emoji modifiers, and the punctuation that decomposing can produce. */
const IGNORED_PATTERN = /\p{Emoji_Modifier}|\uFE0F|[\u0300-\u036F]|[\p{P}\s]/gu;
/** Hebrew points and cantillation; Arabic vowels, hamza marks and tatweel. */
const VOWEL_MARK_PATTERN =
  /[\u0591-\u05C7\u0610-\u061A\u064B-\u065F\u0670\u06D6-\u06ED]|\u0640/g;
/** Final sigma; alef wasla, alef maksura, teh marbuta, and the Persian yeh and kaf. */
const BASE_LETTERS: Partial<Record<string, string>> = {
  ς: 'σ',
  '\u0671': '\u0627',
  '\u0649': '\u064A',
  '\u0629': '\u0647',
  '\u06CC': '\u064A',
  '\u06A9': '\u0643',
};
const ASCII_WORD_PATTERN = /^\w+$/;

/** The one tokenizer of the keyword index, queries, highlights and the embedder. */
export function tokenizeText(text: string): Token[] {
  return Array.from(text.matchAll(TOKEN_PATTERN), ({ 0: word, index }) => ({
    term: normalizeWord(word),
    start: index,
    end: index + word.length,
  })).filter(({ term }) => term !== '');
}

/** Returns the terms of `text`, separated by single spaces. */
export function joinTerms(text: string): string {
  return tokenizeText(text)
    .map(({ term }) => term)
    .join(' ');
}

export function isUnspacedToken(token: Token): boolean {
  return UNSPACED_PATTERN.test(token.term);
}

function normalizeWord(word: string): string {
  if (ASCII_WORD_PATTERN.test(word)) return word.toLowerCase();
  // deburr covers the letters that do not decompose, such as ø, ł and ß.
  return deburr(word.normalize('NFKD').toLowerCase())
    .replace(IGNORED_PATTERN, '')
    .replace(VOWEL_MARK_PATTERN, '')
    .replace(/\W/g, letter => BASE_LETTERS[letter] ?? letter)
    .normalize('NFC');
}
