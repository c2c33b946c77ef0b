import { MAX_COVER_TEXT_LENGTHS } from '@/domain/story';
import { collapseWhitespace, truncateToLength } from '@/domain/text';
import { BEFORE_CHAPTER_ID } from './book-chapters';
import type { BookContent } from './book-content';

const MAX_PARAGRAPH_COUNT = 6;
const QUOTATION_LENGTH = { min: 30, max: 140 };
/** A period after a capitalized word of up to three letters may end "Mrs." or "St.", not the sentence. */
const FIRST_SENTENCE_PATTERN =
  /^(?:\b[A-Z][a-z]{0,2}\.|[^"“”\n])+?[.!?](?=\s|$)/;

/** Returns the paragraphs of the dedication, or else the first opening sentence that reads well alone. */
export function getBackCoverText({
  dedication,
  chapters,
}: Pick<BookContent, 'dedication' | 'chapters'>): string[] {
  if (dedication !== '') {
    const text = truncateToLength(
      dedication,
      MAX_COVER_TEXT_LENGTHS.dedication,
    );
    const paragraphs = text.split(/\s*\n\s*/);
    return paragraphs.length > MAX_PARAGRAPH_COUNT
      ? [collapseWhitespace(text)]
      : paragraphs;
  }
  const quotation = chapters
    .filter(({ id }) => id !== BEFORE_CHAPTER_ID)
    .flatMap(({ moments }) => moments)
    .map(({ text }) => findFirstSentence(text))
    .find(({ length }) => length >= QUOTATION_LENGTH.min);
  return quotation === undefined ? [] : [`“${quotation}”`];
}

/** Returns an empty string for a sentence that is too long or holds quotation marks. */
function findFirstSentence(text: string): string {
  const opening = text.slice(0, QUOTATION_LENGTH.max + 1);
  const sentence = FIRST_SENTENCE_PATTERN.exec(opening)?.[0] ?? '';
  return sentence.length > QUOTATION_LENGTH.max ? '' : sentence;
}
