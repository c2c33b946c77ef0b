import { str as computeCrc32 } from 'crc-32';
import { z } from 'zod';
import { MAX_TITLE_LENGTH } from '../moment';
import type { Prompt } from './prompts';

/** The question becomes the title of its answer, so it has a title's limit. */
export const ownQuestionFormSchema = z.object({
  question: z
    .string()
    .overwrite(text => text.replace(/\s+/g, ' '))
    .trim()
    .min(1, 'Type the question first.')
    .max(
      MAX_TITLE_LENGTH,
      `Keep the question to ${MAX_TITLE_LENGTH} characters.`,
    ),
});

/** The id derives from the text, so every device computes the same one. */
export function toOwnPrompt(question: string): Prompt {
  return {
    id: `own:${computeCrc32(question)}`,
    question,
    momentTitle: question,
  };
}
