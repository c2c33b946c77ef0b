import { z } from 'zod';

export const calendarDateSchema = z.iso.date();

export const datePrecisionSchema = z.enum(['day', 'month', 'year']);

/** The parts of `date` below its precision are stored as 01. */
export const partialDateSchema = z.object({
  date: calendarDateSchema,
  precision: datePrecisionSchema,
  isApproximate: z.boolean(),
});
