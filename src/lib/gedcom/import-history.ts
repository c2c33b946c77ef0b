import { z } from 'zod';
import type { Setting } from '@/db/repositories/settings';
import { gainedDetailsSchema } from '@/domain/gedcom/plan/gained-details';
import { hashText } from '@/domain/gedcom/plan/import-keys';
import type { Moment } from '@/domain/moment';
import { momentSchema } from '@/domain/schemas/moment';
import { personSchema, type Person } from '@/domain/person';

/** From a record's id to the hash of its content, which shows whether it has been edited. */
const contentHashesSchema = z.record(z.string(), z.number());

/** What undoing an import needs. It holds no name or note, so a purge need not clear it. */
const receiptSchema = z.object({
  importedAt: z.number(),
  people: contentHashesSchema,
  moments: contentHashesSchema,
  relationIds: z.array(z.string()),
  changes: z.array(
    z.object({
      personId: z.string(),
      contentHash: z.number(),
      previous: gainedDetailsSchema,
    }),
  ),
  /** What the import added to `importedHashes`. */
  importedHashes: z.array(z.number()),
});
export type ImportReceipt = z.infer<typeof receiptSchema>;

const historySchema = z.object({
  /** See `ImportTarget`. */
  importedHashes: z.array(z.number()),
  lastReceipt: receiptSchema.nullable(),
});

export function getImportHistorySetting(
  storyId: string,
): Setting<z.infer<typeof historySchema>> {
  return {
    key: `gedcomImports:${storyId}`,
    schema: historySchema,
    defaultValue: { importedHashes: [], lastReceipt: null },
  };
}

export function hashPerson(person: Person): number {
  return hashFields(person, personSchema.keyof().options);
}

export function hashMoment(moment: Moment): number {
  return hashFields(moment, momentSchema.keyof().options);
}

function hashFields<Content>(
  content: Content,
  keys: (keyof Content)[],
): number {
  return hashText(JSON.stringify(keys.map(key => content[key])));
}
