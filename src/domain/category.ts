import { z } from 'zod';
import { enableWinsFlagSchema } from './enable-wins-flag';
import { idSchema } from './record';

export const MAX_CATEGORY_NAME_LENGTH = 40;

export const categoryNameSchema = z
  .string()
  .trim()
  .min(1, 'Give the category a name.')
  .max(
    MAX_CATEGORY_NAME_LENGTH,
    `Keep the name to ${MAX_CATEGORY_NAME_LENGTH} characters.`,
  );

export const categorySchema = z.object({
  id: idSchema,
  storyId: idSchema,
  name: categoryNameSchema,
  color: z.string().regex(/^#[0-9A-F]{6}$/i),
  order: z.number().int(),
  /** Set when the category's moments must stay out of the system index. */
  unsearchableFlag: enableWinsFlagSchema,
});
export type Category = z.infer<typeof categorySchema>;
