import { z } from 'zod';
import { enableWinsFlagSchema } from './schemas/enable-wins-flag';
import { createNameSchema } from './name';
import { idSchema } from './record';

const MAX_NAME_LENGTH = 40;

export const categorySchema = z.object({
  id: idSchema,
  storyId: idSchema,
  name: createNameSchema(MAX_NAME_LENGTH, 'Give the category a name.'),
  color: z.string().regex(/^#[0-9A-F]{6}$/i),
  order: z.number().int(),
  /** Set when the category's moments must stay out of the system index. */
  unsearchableFlag: enableWinsFlagSchema,
});
export type Category = z.infer<typeof categorySchema>;
