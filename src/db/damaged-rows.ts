import { eq } from 'drizzle-orm';
import type { RecordKind } from '@/domain/record';
import { resetUnchangedRevisions } from '@/domain/sync/edit-record';
import { parseIntactRecord } from '@/domain/sync/record-checksum';
import type { EditHistory } from '@/domain/sync/record-version';
import type { ContentRecord } from '@/domain/sync/sync-record';
import type { Connection, Transaction } from './database';
import { RECORD_TABLES } from './record-tables';
import { clearAppliedBatches } from './repositories/applied-batches';
import { listRecordRows, type RecordRow } from './repositories/record-rows';

/** Whether the row has changed, other than by an edit, since a batch held it. */
export function failsChecksum({ record, rowChecksum }: RecordRow): boolean {
  return rowChecksum !== null && !parseIntactRecord(record, rowChecksum);
}

/** A tombstone has no checksum to fail, so it must not inherit a damaged row's deletion count. */
export function getPurgeableRecord(row: RecordRow): ContentRecord {
  const { record } = row;
  if (!failsChecksum(row)) return record;
  const deletionCount = record.version.deletedAt === null ? 0 : 1;
  return { ...record, version: { ...record.version, deletionCount } };
}

export async function hasDamagedRow(
  connection: Connection,
  kind: RecordKind,
  id: string,
): Promise<boolean> {
  return (await listRecordRows(connection, kind, [id])).some(failsChecksum);
}

/**
 * An edit empties the checksum of the damaged `record`, which would make the damage
 * uploadable. This lets the cloud's copy beat all but the revisions that `newHistory` adds.
 */
export async function preferCloudCopy(
  transaction: Transaction,
  { kind, id, version }: ContentRecord,
  newHistory: EditHistory = version.history,
): Promise<void> {
  const table = RECORD_TABLES[kind];
  const history = resetUnchangedRevisions(version.history, newHistory);
  await transaction
    .update(table)
    .set({ history, deletionCount: 0 })
    .where(eq(table.id, id));
  await clearAppliedBatches(transaction);
}
