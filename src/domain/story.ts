import { z } from 'zod';
import { enableWinsFlagSchema } from './schemas/enable-wins-flag';
import { createNameSchema } from './name';
import { idSchema, timestampSchema } from './record';

export const DEFAULT_STORY_NAME = 'My story';
const MAX_NAME_LENGTH = 60;
/** The most that the user can type. Both fit a cover of the smallest trim size. */
export const MAX_COVER_TEXT_LENGTHS = { subtitle: 60, dedication: 300 };

export const storyNameSchema = createNameSchema(
  MAX_NAME_LENGTH,
  'Give your story a name.',
);

export const storySchema = z.object({
  id: idSchema,
  name: storyNameSchema,
  /** False when the story tells someone else's life. */
  isOwnLife: z.boolean(),
  createdAt: timestampSchema,
  /** Set when uncategorized moments must stay out of the system index. */
  uncategorizedUnsearchableFlag: enableWinsFlagSchema,
  answeredPromptIds: z.array(z.string()),
  /** The text of each question that the user added, oldest first. */
  ownQuestions: z.array(z.string()),
  /** Null for the default, which follows the storyteller's birth. */
  subtitle: z.string().nullable(),
  dedication: z.string(),
  /** Null, or a photo that is gone, gives the default cover. */
  coverPhotoId: idSchema.nullable(),
});
export type Story = z.infer<typeof storySchema>;
