import { z } from 'zod';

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
