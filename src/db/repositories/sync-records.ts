// Reads and writes records with the versions that they have, unlike db/records.ts.
import { sql, type SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import { chunk, mapValues, omit } from 'es-toolkit';
import { RECORD_KINDS, type RecordKind } from '@/domain/record';
import { KIND_DESCRIPTIONS } from '@/domain/record-kinds';
import {
  computeRecordChecksum,
  parseIntactRecord,
} from '@/domain/sync/record-checksum';
import type { SyncRecord } from '@/domain/sync/sync-record';
import type { Connection, Transaction } from '../database';
import { getColumns, RECORD_TABLES, type RecordTable } from '../record-tables';
import type { RecordKey } from './batch-keys';
import { filterStoredIds, listRecordRows, type RecordRow } from './record-rows';
import {
  filterPurgedIds,
  listTombstones,
  removeTombstones,
  writeTombstones,
} from './tombstones';

/** A record with the columns that belong to this device. */
export interface StoredRecord {
  record: SyncRecord;
  batchKey: string | null;
  deletionSeenAt: number | null;
}

/** Small enough that building one statement does not drop frames on a phone. */
const ROWS_PER_STATEMENT = 100;

/** Leaves out each row that is invalid or fails its checksum, so that damage stays on this device. */
export async function listStoredRecords(
  connection: Connection,
  keys: RecordKey[],
): Promise<StoredRecord[]> {
  const ids = keys.map(({ id }) => id);
  const tombstones = await listTombstones(connection, ids);
  const rowGroups: (Omit<RecordRow, 'record'> & { record: unknown })[][] = [
    tombstones.map(stored => ({ ...stored, deletionSeenAt: null })),
  ];
  for (const kind of RECORD_KINDS) {
    const kindIds = keys.filter(key => key.kind === kind).map(({ id }) => id);
    if (kindIds.length === 0) continue;
    rowGroups.push(await listRecordRows(connection, kind, kindIds));
  }
  return rowGroups.flat().flatMap(row => {
    const record = parseIntactRecord(row.record, row.rowChecksum);
    return record ? { ...row, record } : [];
  });
}

/** Whether any of `ids` has a row or a tombstone, damaged or not. */
export async function hasAnyRow(
  connection: Connection,
  kind: RecordKind,
  ids: string[],
): Promise<boolean> {
  return (
    (await filterStoredIds(connection, kind, ids)).length > 0 ||
    (await filterPurgedIds(connection, ids)).size > 0
  );
}

/** Inserts or replaces records of one kind. */
export async function writeStoredRecords(
  transaction: Transaction,
  kind: RecordKind,
  stored: StoredRecord[],
): Promise<void> {
  const table: RecordTable = RECORD_TABLES[kind];
  const status = KIND_DESCRIPTIONS[kind].hasFiles ? 'downloading' : undefined;
  const rows = [];
  const tombstones = [];
  for (const { record, batchKey, deletionSeenAt } of stored) {
    const rowChecksum = batchKey && computeRecordChecksum(record);
    if (record.content) {
      const { content, version } = record;
      rows.push({
        ...content,
        ...version,
        batchKey,
        rowChecksum,
        deletionSeenAt,
        status,
      });
    } else {
      tombstones.push({ record, batchKey, rowChecksum });
    }
  }

  await writeTombstones(transaction, tombstones);
  await removeTombstones(
    transaction,
    rows.map(({ id }) => id),
  );
  for (const group of chunk(rows, ROWS_PER_STATEMENT)) {
    await transaction
      .insert(table)
      .values(group)
      .onConflictDoUpdate({ target: table.id, set: getReplacedColumns(kind) });
  }
}

/** An existing row keeps its `status`, because the device keeps its files. */
function getReplacedColumns(kind: RecordKind): Record<string, SQL> {
  return mapValues(
    omit(getColumns(kind), ['id', 'status']),
    (_, name) => sql`excluded.${sql.identifier(toSnakeCase(name))}`,
  );
}
