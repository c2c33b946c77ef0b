import { z } from 'zod';

export const idSchema = z.uuid();

/** Milliseconds since 1970. */
export const timestampSchema = z.number().int();

/** The units of sync, owners before what belongs to them. */
export const RECORD_KINDS = [
  'story',
  'category',
  'moment',
  'person',
  'relation',
  'photo',
  'photoImage',
  'narration',
  'replacedWording',
] as const;
export type RecordKind = (typeof RECORD_KINDS)[number];

/** How long a deleted record stays in Recently deleted. */
export const RETENTION_DAYS = 30;
export const RETENTION_MS = RETENTION_DAYS * 24 * 60 * 60 * 1000;
