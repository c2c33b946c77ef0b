import { z } from 'zod';
import type { Connection } from '@/db/database';
import { listRecordRows } from '@/db/repositories/record-rows';
import type { Setting } from '@/db/repositories/settings';
import { hashText } from '@/domain/gedcom/plan/import-keys';
import type { RecordKind } from '@/domain/record';
import { listMergeRules } from '@/domain/record-kinds';

/** Bounds the setting's size: one receipt can list thousands of records. */
export const MAX_RECEIPT_COUNT = 5;

export const RECEIVED_KINDS = [
  'photoImage',
  'photo',
  'narration',
  'moment',
  'person',
] as const;

/** From a record's id to the hash of its content, which shows whether it has been edited. */
const hashesSchema = z.record(z.string(), z.number());
type ContentHashes = z.infer<typeof hashesSchema>;

/** What undoing needs. It holds no name or text, so it outlives no purge. */
const receiptSchema = z.object({
  id: z.string(),
  receivedAt: z.number(),
  /** The moments that were added or added to. */
  momentCount: z.number(),
  hashes: z.record(z.enum(RECEIVED_KINDS), hashesSchema),
  /** The keys that it added to `confirmedPersonIds`. */
  confirmedKeys: z.array(z.string()),
});
export type Receipt = z.infer<typeof receiptSchema>;

const historySchema = z.object({
  /** The newest first. */
  receipts: z.array(receiptSchema),
  /** See `ReceiveTarget`. */
  confirmedPersonIds: z.record(z.string(), z.string()),
});

export function getReceiveHistorySetting(
  storyId: string,
): Setting<z.infer<typeof historySchema>> {
  return {
    key: `receivedMoments:${storyId}`,
    schema: historySchema,
    defaultValue: { receipts: [], confirmedPersonIds: {} },
  };
}

/** Hashes those of `ids` that have a row, deleted or not. */
export async function readContentHashes(
  connection: Connection,
  kind: RecordKind,
  ids: string[],
): Promise<ContentHashes> {
  // A photo's order changes when the user only moves their own.
  const fields = listMergeRules(kind)
    .map(([field]) => field)
    .filter(field => field !== 'order');
  const rows = await listRecordRows(connection, kind, ids);
  return Object.fromEntries(
    rows.map(({ record: { id, content } }) => [
      id,
      hashText(JSON.stringify(fields.map(field => content[field]))),
    ]),
  );
}
