// Reads and writes records with the versions that they have, unlike db/records.ts.
import { and, eq, isNull, type SQL } from 'drizzle-orm';
import { chunk, omit, pick } from 'es-toolkit';
import { RECORD_KINDS, type RecordKind } from '@/domain/record';
import type { SyncContent, SyncRecord } from '@/domain/sync-record';
import { isOneOf } from '../conditions';
import type { Connection, Transaction } from '../database';
import { RECORD_TABLES, type RecordTable } from '../records';
import { tombstones } from '../schema/records';
import { removeTombstones, replaceTombstones } from './tombstones';

/** A record with the columns that belong to this device. */
export type StoredRecord = SyncRecord & {
  batchKey: string | null;
  deletionSeenAt: number | null;
};

/** Small enough that building one statement does not drop frames on a phone. */
const ROWS_PER_STATEMENT = 100;

export async function listStoredRecords(
  connection: Connection,
  kind: RecordKind,
  ids: string[],
): Promise<StoredRecord[]> {
  const condition = isOneOf(RECORD_TABLES[kind].id, ids);
  return [
    ...(await selectRecords(connection, kind, condition, ids.length)),
    ...(await selectTombstones(
      connection,
      and(eq(tombstones.kind, kind), isOneOf(tombstones.id, ids)),
      ids.length,
    )),
  ];
}

/** Lists up to `limit` records that no batch holds, owners before what belongs to them. */
export async function listUnsyncedRecords(
  connection: Connection,
  limit: number,
): Promise<StoredRecord[]> {
  const records = await selectTombstones(
    connection,
    isNull(tombstones.batchKey),
    limit,
  );
  for (const kind of RECORD_KINDS) {
    const condition = isNull(RECORD_TABLES[kind].batchKey);
    const remainingCount = limit - records.length;
    records.push(
      ...(await selectRecords(connection, kind, condition, remainingCount)),
    );
  }
  return records;
}

/** Writes records of one kind. `previousById` holds those that this device already has. */
export async function writeStoredRecords(
  transaction: Transaction,
  kind: RecordKind,
  records: StoredRecord[],
  previousById: ReadonlyMap<string, StoredRecord>,
): Promise<void> {
  const table: RecordTable = RECORD_TABLES[kind];
  const newRows = [];
  const newTombstones = [];
  for (const { id, version, content, batchKey, deletionSeenAt } of records) {
    const hasRow = Boolean(previousById.get(id)?.content);
    if (!content) {
      if (hasRow) await transaction.delete(table).where(eq(table.id, id));
      newTombstones.push({ ...version, id, kind, batchKey });
      continue;
    }
    const row = { ...content, ...version, batchKey, deletionSeenAt };
    if (hasRow)
      await transaction.update(table).set(row).where(eq(table.id, id));
    else newRows.push(kind === 'photo' ? markDownloading(row) : row);
  }

  await replaceTombstones(transaction, newTombstones);
  await removeTombstones(
    transaction,
    newRows.map(({ id }) => id),
  );
  for (const group of chunk(newRows, ROWS_PER_STATEMENT)) {
    await transaction.insert(table).values(group);
  }
}

function markDownloading<Row>(row: Row): Row & { status: 'downloading' } {
  return { ...row, status: 'downloading' };
}

async function selectRecords(
  connection: Connection,
  kind: RecordKind,
  condition: SQL,
  limit: number,
): Promise<StoredRecord[]> {
  const rows: RecordTable['$inferSelect'][] = await selectRows(
    connection,
    kind,
    condition,
    limit,
  );
  return rows.map(row => {
    const {
      updatedAt,
      revisionId,
      deletedAt,
      deletionCount,
      batchKey,
      deletionSeenAt,
      ...fields
    } = row;
    const content: SyncContent =
      'status' in fields ? omit(fields, ['status']) : fields;
    const version = { updatedAt, revisionId, deletedAt, deletionCount };
    return { kind, id: row.id, version, content, batchKey, deletionSeenAt };
  });
}

function selectRows(
  connection: Connection,
  kind: RecordKind,
  condition: SQL,
  limit: number,
): Promise<RecordTable['$inferSelect'][]> {
  return connection
    .select()
    .from(RECORD_TABLES[kind])
    .where(condition)
    .limit(limit);
}

async function selectTombstones(
  connection: Connection,
  condition: SQL | undefined,
  limit: number,
): Promise<StoredRecord[]> {
  const rows = await connection
    .select()
    .from(tombstones)
    .where(condition)
    .limit(limit);
  return rows.map(row => ({
    ...pick(row, ['kind', 'id', 'batchKey']),
    version: omit(row, ['kind', 'id', 'batchKey']),
    content: null,
    deletionSeenAt: null,
  }));
}
