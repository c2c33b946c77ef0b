import { z } from 'zod';
import { partialDateSchema } from './dates';
import { createNameSchema } from './name';
import { idSchema, timestampSchema } from './record';

export const MAX_PERSON_NAME_LENGTH = 120;
export const MAX_LIST_LABEL_LENGTH = 60;

export const genderSchema = z.enum(['female', 'male']);
export type Gender = z.infer<typeof genderSchema>;

export const personSchema = z.object({
  id: idSchema,
  storyId: idSchema,
  name: createNameSchema(MAX_PERSON_NAME_LENGTH, 'Type their name.'),
  gender: genderSchema.nullable(),
  birth: partialDateSchema.nullable(),
  death: partialDateSchema.nullable(),
  listLabel: z
    .string()
    .trim()
    .max(
      MAX_LIST_LABEL_LENGTH,
      `Keep the label to ${MAX_LIST_LABEL_LENGTH} characters.`,
    )
    .nullable(),
  isSelf: z.boolean(),
  /** An "Unknown parent", which joins siblings and counts toward no limit. */
  isPlaceholder: z.boolean(),
  /** Identifies the person in an imported file, so a second import adds nobody twice. */
  importId: z.string().nullable(),
  createdAt: timestampSchema,
});
export type Person = z.infer<typeof personSchema>;

/** For kind `parent`, `fromPersonId` is the parent of `toPersonId`. */
export const relationSchema = z.object({
  id: idSchema,
  storyId: idSchema,
  fromPersonId: idSchema,
  toPersonId: idSchema,
  kind: z.enum(['parent', 'partner']),
});
export type Relation = z.infer<typeof relationSchema>;
