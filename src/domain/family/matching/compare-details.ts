import { getYear, type PartialDate } from '../../dates';
import { isPartialDateBefore } from '../life-dates';
import { areGivenNameVariants, areSpellingVariants } from './name-variants';
import type { ParsedNames } from './parse-names';

/** `similar` is too close to rule a match out, and too far apart to confirm one. */
export type Agreement = 'equal' | 'similar' | 'unknown' | 'conflict';

const EXACT_TOLERANCE_YEARS = 1;
const APPROXIMATE_TOLERANCE_YEARS = 5;

/** Dates are equal when they agree at the coarser precision. */
export function compareDates(
  first: PartialDate | null,
  second: PartialDate | null,
): Agreement {
  if (!first || !second) return 'unknown';
  const tolerance =
    first.isApproximate || second.isApproximate
      ? APPROXIMATE_TOLERANCE_YEARS
      : EXACT_TOLERANCE_YEARS;
  if (Math.abs(getYear(first.date) - getYear(second.date)) > tolerance)
    return 'conflict';
  return isPartialDateBefore(first, second) ||
    isPartialDateBefore(second, first)
    ? 'similar'
    : 'equal';
}

export function compareGivenNames(
  first: ParsedNames,
  second: ParsedNames,
): Agreement {
  if (first.firstNames.length === 0 || second.firstNames.length === 0)
    return 'unknown';
  if (first.firstNames.some(name => second.firstNames.includes(name)))
    return haveConflictingMiddleNames(first, second) ? 'similar' : 'equal';
  return isKnownBy(first, second) || isKnownBy(second, first)
    ? 'similar'
    : 'conflict';
}

export function compareSurnames(
  first: ParsedNames,
  second: ParsedNames,
): Agreement {
  if (first.surnames.length === 0 || second.surnames.length === 0)
    return 'unknown';
  if (first.surnames.some(name => second.surnames.includes(name)))
    return 'equal';
  return hasSimilarSurname(first, second) || hasSimilarSurname(second, first)
    ? 'similar'
    : 'conflict';
}

/** True when a first name of `names` is a variant of the other's, or is their middle name. */
function isKnownBy(names: ParsedNames, other: ParsedNames): boolean {
  return names.firstNames.some(
    name =>
      other.middleNames.includes(name) ||
      other.firstNames.some(otherName => isVariantOrInitial(name, otherName)),
  );
}

function haveConflictingMiddleNames(
  first: ParsedNames,
  second: ParsedNames,
): boolean {
  const isCovered = (names: ParsedNames, other: ParsedNames): boolean =>
    names.middleNames.every(name =>
      [...other.middleNames, ...other.surnames].some(otherName =>
        isVariantOrInitial(name, otherName),
      ),
    );
  return !isCovered(first, second) && !isCovered(second, first);
}

function isVariantOrInitial(name: string, otherName: string): boolean {
  return name === otherName[0] || areGivenNameVariants(name, otherName);
}

/** Covers "Clark" and "Clarke", half of a double surname, and "Mary Ann" typed without one. */
function hasSimilarSurname(names: ParsedNames, other: ParsedNames): boolean {
  return names.surnames.some(
    name =>
      other.middleNames.includes(name) ||
      other.surnames.some(otherName => areSpellingVariants(name, otherName)),
  );
}
