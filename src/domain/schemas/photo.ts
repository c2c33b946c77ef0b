import { z } from 'zod';
import { adjustedImageSchema, storedImageSchema } from './photo-image';
import { latitudeSchema, longitudeSchema } from './place';
import { idSchema } from '../record';

const photoFieldsSchema = storedImageSchema.extend({
  /** Of the picked file, so that a second import can recognize it. */
  sha256: z.string(),
  /** The camera's wall-clock time, `YYYY-MM-DDTHH:MM:SS`, without a zone. */
  takenAt: z.iso.datetime({ local: true }).nullable(),
  exifLat: latitudeSchema.nullable(),
  exifLng: longitudeSchema.nullable(),
  caption: z.string(),
});

/** A photo whose files are stored, before a moment or a person owns it. */
export const importedPhotoSchema = photoFieldsSchema.extend({
  adjusted: adjustedImageSchema.nullable(),
  back: storedImageSchema.nullable(),
});

export const photoSchema = photoFieldsSchema.extend({
  storyId: idSchema,
  /** The id of a moment, or of a person for a portrait. */
  ownerId: idSchema,
  order: z.number().int().nonnegative(),
  excludeFromPresent: z.boolean(),
});
