import { z } from 'zod';
import { partialDateSchema } from './schemas/dates';
import { createNameSchema } from './name';
import { MAX_PLACE_LABEL_LENGTH } from './place';
import { idSchema, timestampSchema } from './record';

export const MAX_PERSON_NAME_LENGTH = 120;
export const MAX_LIST_LABEL_LENGTH = 60;
export const MAX_NOTE_LENGTH = 2000;

export const genderSchema = z.enum(['female', 'male']);
export type Gender = z.infer<typeof genderSchema>;

export const personSchema = z.object({
  id: idSchema,
  storyId: idSchema,
  name: createNameSchema(MAX_PERSON_NAME_LENGTH, 'Type their name.'),
  /** What the family calls them, such as "Dot". */
  shortName: createOptionalTextSchema('name', MAX_PERSON_NAME_LENGTH),
  birthName: createOptionalTextSchema('name', MAX_PERSON_NAME_LENGTH),
  gender: genderSchema.nullable(),
  birth: partialDateSchema.nullable(),
  birthPlace: createOptionalTextSchema('place', MAX_PLACE_LABEL_LENGTH),
  death: partialDateSchema.nullable(),
  /** Says that they have died when `death` is unknown. */
  isDeceased: z.boolean(),
  note: z.string().max(MAX_NOTE_LENGTH, 'Keep the note to 2,000 characters.'),
  listLabel: createOptionalTextSchema('label', MAX_LIST_LABEL_LENGTH),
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
  /** `standIn` is only stored: `resolveStandIns` applies it, and no reader of a family sees one. */
  kind: z.enum(['parent', 'partner', 'standIn']),
  /** `adoptive` for a parent, `married` or `former` for a partner. Null is a birth parent, or simply a partner. */
  qualifier: z.enum(['adoptive', 'married', 'former']).nullable(),
});
export type Relation = z.infer<typeof relationSchema>;

function createOptionalTextSchema(
  noun: string,
  maxLength: number,
): z.ZodNullable<z.ZodString> {
  return z
    .string()
    .trim()
    .max(maxLength, `Keep the ${noun} to ${maxLength} characters.`)
    .nullable();
}
