import { z } from 'zod';

/**
 * A boolean that a stale edit cannot clear. Setting it adds a random id, and
 * clearing it retires only the ids seen so far.
 */
export const enableWinsFlagSchema = z.object({
  activeIds: z.array(z.string()),
  clearedIds: z.array(z.string()),
});
