import { z } from 'zod';

export function createNameSchema(
  maxLength: number,
  emptyMessage: string,
): z.ZodString {
  return z
    .string()
    .trim()
    .min(1, emptyMessage)
    .max(maxLength, `Keep the name to ${maxLength} characters.`);
}
