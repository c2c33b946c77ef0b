import type { Coordinates } from '@/domain/place';

export interface PlaceSuggestion extends Coordinates {
  label: string;
}

/** The platform's geocoder. It receives the typed text and nothing else. */
export interface PlaceSearch {
  /** Who receives the text, which the place field tells the user. */
  readonly providerName: 'Apple' | 'Google';
  /** Returns the best match first. Rejects when the geocoder is unreachable or refuses. */
  suggestPlaces(text: string): Promise<PlaceSuggestion[]>;
}
