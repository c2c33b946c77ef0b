import { z } from 'zod';
import { MAX_PLACE_LABEL_LENGTH } from '../place';

export const latitudeSchema = z.number().min(-90).max(90);

export const longitudeSchema = z.number().min(-180).max(180);

export const coordinatesSchema = z.object({
  lat: latitudeSchema,
  lng: longitudeSchema,
});

export const placeSchema = z.object({
  label: z.string().trim().max(MAX_PLACE_LABEL_LENGTH),
  lat: latitudeSchema.nullable(),
  lng: longitudeSchema.nullable(),
  source: z.enum(['photo', 'search', 'pin', 'typed']),
});
