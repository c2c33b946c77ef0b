import createBidi from 'bidi-js';
import { once } from 'es-toolkit';
import { splitClusters } from './characters';
import { hasRightToLeftText, isRightToLeft } from './direction';

/** Its `text` is in logical order. */
interface BidiSpan {
  text: string;
  isReversed: boolean;
}

const SURROGATE_PATTERN = /[\uD800-\uDFFF]/g;
const NEUTRAL_CHARACTER = '\uFFFC';

const getBidi = once(createBidi);

/** Splits one line into spans of one embedding level, ordered from left to right. */
export function splitBidiSpans(line: string): BidiSpan[] {
  if (!hasRightToLeftText(line)) return [{ text: line, isReversed: false }];
  const bidi = getBidi();
  // bidi-js reads UTF-16 code units, and would take half an emoji for a letter.
  const embedding = bidi.getEmbeddingLevels(
    line.replace(SURROGATE_PATTERN, NEUTRAL_CHARACTER),
    isRightToLeft(line) ? 'rtl' : 'ltr',
  );
  const spans: (BidiSpan & { level: number })[] = [];
  for (const index of bidi.getReorderedIndices(line, embedding)) {
    const level = embedding.levels[index] ?? 0;
    const character = line.charAt(index);
    const span = spans.at(-1);
    if (span?.level !== level) {
      spans.push({ text: character, level, isReversed: level % 2 === 1 });
    } else if (span.isReversed) {
      span.text = character + span.text;
    } else {
      span.text += character;
    }
  }
  return spans;
}

/**
 * Puts a run of a reversed span in the order that pdfkit draws, which is a word at a time from
 * left to right. The shaper reverses the letters of each word.
 */
export function reverseRun(text: string): string {
  if (isRightToLeft(text)) return text.split(' ').reverse().join(' ');
  return splitClusters(text)
    .map(cluster => getBidi().getMirroredCharacter(cluster) ?? cluster)
    .reverse()
    .join('');
}
