import { z } from 'zod';

/** Only the fields that the user changed: see `NarrationChanges`. */
export const narrationDraft = z.object({
  format: z.literal(2),
  changes: z
    .object({
      narratorName: z.string(),
      text: z.object({ base: z.string(), value: z.string() }),
    })
    .partial(),
});
