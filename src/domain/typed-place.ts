import { isSubset } from 'es-toolkit';
import { getCoordinates, type Place } from './place';
import { tokenizeText } from './search/tokens';

/** Whether one label only adds words to the other, and so names the same place. */
function isRewording(first: string, second: string): boolean {
  const listTerms = (label: string): string[] =>
    tokenizeText(label).map(({ term }) => term);
  const [firstTerms, secondTerms] = [listTerms(first), listTerms(second)];
  return isSubset(firstTerms, secondTerms) || isSubset(secondTerms, firstTerms);
}

/** Keeps the coordinates of `pinnedPlace` unless `label` may name somewhere else. */
export function createTypedPlace(
  label: string,
  pinnedPlace: Place | null,
): Place | null {
  if (!label.trim()) return null;
  return pinnedPlace && isRewording(pinnedPlace.label, label)
    ? { ...pinnedPlace, label }
    : { label, lat: null, lng: null, source: 'typed' };
}

/** Returns the typed label at the coordinates that typing removed, or null if none were. */
export function getRepinnedPlace({
  place,
  pinnedPlace,
}: Record<'place' | 'pinnedPlace', Place | null>): Place | null {
  if (!place || !pinnedPlace || getCoordinates(place)) return null;
  return { ...pinnedPlace, label: place.label };
}
