import { z } from 'zod';
import { enableWinsFlagSchema } from './enable-wins-flag';
import { idSchema, timestampSchema } from './record';

export const DEFAULT_STORY_NAME = 'My story';
export const MAX_STORY_NAME_LENGTH = 60;

export const storyNameSchema = z
  .string()
  .trim()
  .min(1, 'Give your story a name.')
  .max(
    MAX_STORY_NAME_LENGTH,
    `Keep the name to ${MAX_STORY_NAME_LENGTH} characters.`,
  );

export const storySchema = z.object({
  id: idSchema,
  name: storyNameSchema,
  createdAt: timestampSchema,
  /** Set when uncategorized moments must stay out of the system index. */
  uncategorizedUnsearchableFlag: enableWinsFlagSchema,
  answeredPromptIds: z.array(z.string()),
});
export type Story = z.infer<typeof storySchema>;
