import { uniqBy, withTimeout } from 'es-toolkit';
import { MAX_PLACE_LABEL_LENGTH, type Place } from '@/domain/place';
import { truncateToLength } from '@/domain/text';
import type { AppServices } from '../app-services';

export const SUGGESTION_TIMEOUT_MS = 5000;

const MAX_SUGGESTION_COUNT = 5;

/** Returns null when the geocoder is offline, slow or refuses. */
export async function suggestPlaces(
  { placeSearch }: Pick<AppServices, 'placeSearch'>,
  text: string,
): Promise<Place[] | null> {
  const suggestions = await withTimeout(
    () => placeSearch.suggestPlaces(text),
    SUGGESTION_TIMEOUT_MS,
  ).catch(() => null);
  if (!suggestions) return null;

  const places = suggestions.map(({ label, lat, lng }): Place => ({
    label: truncateToLength(label.trim(), MAX_PLACE_LABEL_LENGTH),
    lat,
    lng,
    source: 'search',
  }));
  return uniqBy(places, place => place.label)
    .filter(place => place.label !== '')
    .slice(0, MAX_SUGGESTION_COUNT);
}
