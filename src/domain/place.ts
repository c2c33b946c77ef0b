import { isSubset } from 'es-toolkit';
import { z } from 'zod';
import { tokenizeText } from './search/tokens';

export const MAX_PLACE_LABEL_LENGTH = 200;

export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);

export const coordinatesSchema = z.object({
  lat: latitudeSchema,
  lng: longitudeSchema,
});
export type Coordinates = z.infer<typeof coordinatesSchema>;

export const placeSchema = z.object({
  label: z.string().trim().max(MAX_PLACE_LABEL_LENGTH),
  lat: latitudeSchema.nullable(),
  lng: longitudeSchema.nullable(),
  source: z.enum(['photo', 'search', 'pin', 'typed']),
});
export type Place = z.infer<typeof placeSchema>;

export function getCoordinates(place: Place | null): Coordinates | null {
  if (!place || place.lat === null || place.lng === null) return null;
  return { lat: place.lat, lng: place.lng };
}

/** The whole label, as no part of "12, Church Street, Whitby" can stand for it. Null when blank. */
export function getPlaceLabel(place: Place | null): string | null {
  return place?.label.trim() || null;
}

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
