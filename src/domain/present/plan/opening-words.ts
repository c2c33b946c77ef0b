import { collapseWhitespace, truncateToLength } from '../../text';

/** Slower than television subtitles, at about 17, because many viewers are old. */
const CHARACTERS_PER_SECOND = 14;
/** The time to notice the slide and read its date. */
const ORIENTATION_DURATION_MS = 1500;

const UP_TO_LAST_SENTENCE_END = /^.*(?:[.!?…]['"’”)]?(?= )|[。！？])/u;
const LAST_PARTIAL_WORD = /[,;:–—-]? \S*$/u;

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

export function getReadingDurationMs(text: string): number {
  return (
    ORIENTATION_DURATION_MS +
    Math.round((1000 * text.length) / CHARACTERS_PER_SECOND)
  );
}
