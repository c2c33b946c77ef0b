// Thai has no spaces between words, and Hermes has no Intl.Segmenter. The boundaries come
// from BudouX's Thai model. Its npm package is not bundled, because it depends on a DOM.
import { once, sum, sumBy } from 'es-toolkit';
import thaiModel from './thai-word-model.json';

/** By feature name, the score of each n-gram. */
const SCORES: Record<string, Record<string, number>> = thaiModel;

/** UW, BW and TW are the n-grams of one, two and three characters. `offset` is from the boundary. */
const FEATURES = ['UW', 'BW', 'TW'].flatMap((prefix, index) =>
  Object.entries(SCORES)
    .filter(([name]) => name.startsWith(prefix))
    .map(([name, scores]) => ({
      scores,
      length: index + 1,
      offset: Number(name.slice(prefix.length)) - (prefix === 'BW' ? 3 : 4),
    })),
);

/** Matches a Thai character that is followed by a consonant or a leading vowel. */
const CANDIDATE_PATTERN = /[\u0E01-\u0E4E](?=[\u0E01-\u0E2E\u0E40-\u0E44])/g;

const getThreshold = once(
  () => sumBy(FEATURES, ({ scores }) => sum(Object.values(scores))) / 2,
);

/** Returns any other text whole. */
export function splitThaiWords(text: string): string[] {
  const words = [];
  let start = 0;
  for (const { index } of text.matchAll(CANDIDATE_PATTERN)) {
    const end = index + 1;
    if (scoreBoundary(text, end) <= getThreshold()) continue;
    words.push(text.slice(start, end));
    start = end;
  }
  return [...words, text.slice(start)];
}

function scoreBoundary(text: string, index: number): number {
  return sumBy(FEATURES, ({ scores, offset, length }) => {
    const start = index + offset;
    return scores[text.substring(start, start + length)] ?? 0;
  });
}
