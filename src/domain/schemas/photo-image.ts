import { z } from 'zod';
import { idSchema } from '../record';

export const checksumSchema = z.object({
  byteCount: z.number().int().nonnegative(),
  sha256: z.string(),
});

/** A full-size file and a thumbnail, which never change. */
export const storedImageSchema = z.object({
  id: idSchema,
  width: z.number().int().positive(),
  height: z.number().int().positive(),
  blurhash: z.string(),
  /** Null for a photo that format 1 stored. */
  checksums: z
    .object({ full: checksumSchema, thumbnail: checksumSchema })
    .nullable(),
});

/** What was applied to the original, in this order. */
export const photoAdjustmentSchema = z.object({
  /** Clockwise. */
  quarterTurns: z.number().int().min(0).max(3),
  straightenDegrees: z.number(),
  /** In fractions of the turned and straightened image. */
  crop: z.object({
    x: z.number(),
    y: z.number(),
    width: z.number(),
    height: z.number(),
  }),
  isRevived: z.boolean(),
});

export const adjustedImageSchema = storedImageSchema.extend({
  adjustment: photoAdjustmentSchema,
});
