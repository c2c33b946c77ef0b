import type { z } from 'zod';
import type { coordinatesSchema, placeSchema } from './schemas/place';

export const MAX_PLACE_LABEL_LENGTH = 200;

export type Coordinates = z.infer<typeof coordinatesSchema>;

export type Place = z.infer<typeof placeSchema>;

export function getCoordinates(place: Place | null): Coordinates | null {
  if (!place || place.lat === null || place.lng === null) return null;
  return { lat: place.lat, lng: place.lng };
}

/** The whole label, as no part of "12, Church Street, Whitby" can stand for it. Null when blank. */
export function getPlaceLabel(place: Place | null): string | null {
  return place?.label.trim() || null;
}
