import { collapseWhitespace, truncateToLength } from '../../text';

/** Slower than television subtitles, at about 17 and 9, because many viewers are old. */
const CHARACTERS_PER_SECOND = { alphabetic: 14, syllabic: 7 };
/** Kana, Han and Hangul, in which a character is a whole syllable. */
const SYLLABIC_CHARACTER = /[\u3040-\u30FF\u3400-\u9FFF\uAC00-\uD7A3]/;
/** The time to notice the slide and read its date. */
const ORIENTATION_DURATION_MS = 1500;

/** A text this much longer than can be read is still shown whole, so it does not lose its last word. */
const WHOLE_TEXT_TOLERANCE = 1.15;

const UP_TO_LAST_SENTENCE_END = /^.*(?:[.!?…؟।]['"’”)]?(?= )|[。！？])/u;
/** A longer run without a space is a phrase of a script that does not separate words. */
const LAST_PARTIAL_WORD = /[,;:–—-]? \S{0,20}$/u;

/** Returns whole sentences of at most `maxLength` characters, or else whole words and an ellipsis. */
export function getOpeningWords(text: string, maxLength: number): string {
  const words = collapseWhitespace(text);
  if (words.length <= maxLength) return words;
  const prefix = truncateToLength(words, maxLength);
  const sentences = UP_TO_LAST_SENTENCE_END.exec(prefix)?.[0] ?? '';
  // A shorter match says too little, and often ends in an abbreviation such as "Mr."
  return sentences.length >= maxLength / 3
    ? sentences
    : `${prefix.replace(LAST_PARTIAL_WORD, '')}…`;
}

/** Returns the opening words that can be read in `durationMs`. */
export function getReadableWords(text: string, durationMs: number): string {
  const maxLength = Math.floor((durationMs / 1000) * getReadingSpeed(text));
  const isShownWhole = text.length <= maxLength * WHOLE_TEXT_TOLERANCE;
  return getOpeningWords(text, isShownWhole ? text.length : maxLength);
}

export function getReadingDurationMs(text: string): number {
  return (
    ORIENTATION_DURATION_MS +
    Math.round((1000 * text.length) / getReadingSpeed(text))
  );
}

/** In characters a second. */
function getReadingSpeed(text: string): number {
  return SYLLABIC_CHARACTER.test(text)
    ? CHARACTERS_PER_SECOND.syllabic
    : CHARACTERS_PER_SECOND.alphabetic;
}
