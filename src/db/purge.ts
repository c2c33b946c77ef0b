import { lte, sql } from 'drizzle-orm';
import type { RecordKind } from '@/domain/record';
import { purgeDependent, purgeRecord } from '@/domain/sync/purge-record';
import { groupByOwnerId, toTombstone } from '@/domain/sync/sync-record';
import { isOneOf } from './conditions';
import { getPurgeableRecord } from './damaged-rows';
import type { Connection, Transaction } from './database';
import { RECORD_TABLES } from './record-tables';
import { UNSYNCED } from './repositories/batch-keys';
import { markPurgedContent } from './repositories/applied-batches';
import { listDependentRows, listRecordRows } from './repositories/record-rows';
import {
  listDependentTombstones,
  writeTombstones,
} from './repositories/tombstones';
import { tombstones } from './schema/records';

/** Replaces those of `ids` that are deleted, and what belongs to them, with tombstones. */
export async function purgeRecords(
  transaction: Transaction,
  kind: RecordKind,
  ids: string[],
): Promise<void> {
  const records = (await listRecordRows(transaction, kind, ids))
    .map(getPurgeableRecord)
    .filter(({ version }) => version.deletedAt !== null);
  if (records.length === 0) return;

  const purgedIds = records.map(({ id }) => id);
  const dependents = (
    await listDependentRows(transaction, column => isOneOf(column, purgedIds))
  ).map(getPurgeableRecord);
  const dependentsByOwnerId = groupByOwnerId([
    ...dependents,
    ...(await listDependentTombstones(transaction, purgedIds)),
  ]);
  const newTombstones = [
    ...records.map(record =>
      purgeRecord(record, dependentsByOwnerId.get(record.id) ?? []),
    ),
    ...dependents.map(purgeDependent),
  ];
  await writeTombstones(
    transaction,
    newTombstones.map(record => ({ record, ...UNSYNCED })),
  );
  // Any batch may hold an earlier state of these records.
  await markPurgedContent(transaction, [null]);
}

/** Replaces every record whose owner has a tombstone with a tombstone of its own. */
export async function dropDependentRecords(
  transaction: Transaction,
): Promise<void> {
  const rows = await listDependentRows(
    transaction,
    column => sql`${column} in (select ${tombstones.id} from ${tombstones})`,
  );
  await writeTombstones(
    transaction,
    rows.map(row => ({
      record: toTombstone(getPurgeableRecord(row)),
      ...UNSYNCED,
    })),
  );
  await markPurgedContent(
    transaction,
    rows.map(({ batchKey }) => batchKey),
  );
}

/** Lists the records whose deletion this device first saw at or before `time`. */
export async function listIdsDeletedBefore(
  connection: Connection,
  kind: RecordKind,
  time: number,
): Promise<string[]> {
  const table = RECORD_TABLES[kind];
  const rows = await connection
    .select({ id: table.id })
    .from(table)
    .where(lte(table.deletionSeenAt, time));
  return rows.map(({ id }) => id);
}
