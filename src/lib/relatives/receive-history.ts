import { z } from 'zod';
import type { Connection } from '@/db/database';
import { listRecordRows } from '@/db/repositories/record-rows';
import type { Setting } from '@/db/repositories/settings';
import { isFlagSet } from '@/domain/enable-wins-flag';
import { hashText } from '@/domain/gedcom/plan/import-keys';
import type { RecordKind } from '@/domain/record';
import { getContentFlag, listMergeRules } from '@/domain/record-kinds';

/** Bounds the setting's size: one receipt can list thousands of records. */
export const MAX_RECEIPT_COUNT = 5;

/** Owners come first: a record that is purged with its owner also returns with it. */
export const RECEIVED_KINDS = [
  'person',
  'moment',
  'narration',
  'photo',
  'photoImage',
] as const;

/**
 * A photo's `order` changes when the user only moves their own. `createdAt` and a flag's
 * ids change when sync merges another device's copy.
 */
const UNHASHED_FIELDS = ['order', 'createdAt', 'privateFlag'];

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
  /** See `ReceivedRecords`. */
  addedTags: z.record(z.string(), z.array(z.string())).default({}),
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
  const fields = listMergeRules(kind)
    .map(([field]) => field)
    .filter(field => !UNHASHED_FIELDS.includes(field));
  const rows = await listRecordRows(connection, kind, ids);
  return Object.fromEntries(
    rows.map(({ record: { id, content } }) => [
      id,
      hashText(
        JSON.stringify([
          ...fields.map(field => content[field]),
          isFlagSet(getContentFlag(kind, content)),
        ]),
      ),
    ]),
  );
}
