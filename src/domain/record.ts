import { z } from 'zod';

export const idSchema = z.uuid();

/** Milliseconds since 1970. */
export const timestampSchema = z.number().int();

/** The unit of sync. A moment's record includes its place and tagged people. */
export const RECORD_KINDS = [
  'story',
  'category',
  'moment',
  'person',
  'relation',
  'photo',
] as const;
export type RecordKind = (typeof RECORD_KINDS)[number];

export const recordVersionSchema = z.object({
  updatedAt: timestampSchema,
  revisionId: z.string(),
  deletedAt: timestampSchema.nullable(),
  /** Incremented by each deletion and each restore. */
  deletionCount: z.number().int().nonnegative(),
});
export type RecordVersion = z.infer<typeof recordVersionSchema>;

/** How long a deleted record stays in Recently deleted. */
export const RETENTION_DAYS = 30;
export const RETENTION_MS = RETENTION_DAYS * 24 * 60 * 60 * 1000;
