import { sortBy } from 'es-toolkit';
import computeEditDistance from 'leven';
import { tokenizeText } from './tokens';

export const MAX_EDIT_DISTANCE = 2;
/** A shorter word is one edit from too many others. */
const CORRECTABLE_PATTERN = /^\p{L}{4,}$/u;
const MIN_LENGTH_FOR_TWO_EDITS = 7;

export function isCorrectable(term: string): boolean {
  return CORRECTABLE_PATTERN.test(term);
}

/** Lists the `candidates` that `term` may be a misspelling of, the nearest first. Ties keep their order. */
export function listNearestTerms(term: string, candidates: string[]): string[] {
  const maxDistance =
    term.length >= MIN_LENGTH_FOR_TWO_EDITS ? MAX_EDIT_DISTANCE : 1;
  const nearTerms = candidates
    .map(candidate => ({ candidate, distance: countEdits(term, candidate) }))
    .filter(({ distance }) => distance <= maxDistance);
  return sortBy(nearTerms, ['distance']).map(({ candidate }) => candidate);
}

/** Replaces the words of `text` whose term is `term`. */
export function replaceTerm(
  text: string,
  term: string,
  replacement: string,
): string {
  return tokenizeText(text)
    .filter(token => token.term === term)
    .reduceRight(
      (result, { start, end }) =>
        result.slice(0, start) + replacement + result.slice(end),
      text,
    );
}

/** Two swapped letters count as one edit. */
function countEdits(first: string, second: string): number {
  const distance = computeEditDistance(first, second);
  return distance === 2 && sortLetters(first) === sortLetters(second)
    ? 1
    : distance;
}

function sortLetters(term: string): string {
  return Array.from(term).sort().join('');
}
