// A record's batchKey names a cloud batch that holds exactly its current state.
import { and, isNotNull, isNull, not, sql, type SQL } from 'drizzle-orm';
import { RECORD_KINDS, type RecordKind } from '@/domain/record';
import { computeRecordChecksum } from '@/domain/sync/record-checksum';
import type { SyncRecord } from '@/domain/sync/sync-record';
import { isOneOf } from '../conditions';
import type { Connection, Transaction } from '../database';
import { RECORD_TABLES, type RecordTable } from '../record-tables';
import { tombstones } from '../schema/records';

type SyncedTable = RecordTable | typeof tombstones;

export const SYNCED_TABLES: SyncedTable[] = [
  ...Object.values(RECORD_TABLES),
  tombstones,
];

/** The device's columns of a state that no batch has held. */
export const UNSYNCED = { batchKey: null, rowChecksum: null };

export interface RecordKey {
  kind: RecordKind;
  id: string;
}

export async function countRecords(connection: Connection): Promise<number> {
  let recordCount = 0;
  for (const table of SYNCED_TABLES) {
    recordCount += await connection.$count(table);
  }
  return recordCount;
}

export async function countUnsyncedRecords(
  connection: Connection,
): Promise<number> {
  let recordCount = 0;
  for (const table of SYNCED_TABLES) {
    recordCount += await connection.$count(table, isNull(table.batchKey));
  }
  return recordCount;
}

/** Lists the records that no batch holds. */
export function listUnsyncedKeys(connection: Connection): Promise<RecordKey[]> {
  return listRecordKeys(connection, table => isNull(table.batchKey));
}

/** Lists tombstones, then owners before their dependents. */
export async function listRecordKeys(
  connection: Connection,
  createCondition: (table: SyncedTable) => SQL | undefined,
): Promise<RecordKey[]> {
  const keyGroups: RecordKey[][] = [
    await connection
      .select({ kind: tombstones.kind, id: tombstones.id })
      .from(tombstones)
      .where(createCondition(tombstones)),
  ];
  for (const kind of RECORD_KINDS) {
    const table = RECORD_TABLES[kind];
    const rows = await connection
      .select({ id: table.id })
      .from(table)
      .where(createCondition(table));
    keyGroups.push(rows.map(({ id }) => ({ kind, id })));
  }
  return keyGroups.flat();
}

export async function setBatchKey(
  transaction: Transaction,
  records: SyncRecord[],
  batchKey: string,
): Promise<void> {
  for (const table of SYNCED_TABLES) {
    const group = records.filter(record => getTable(record) === table);
    if (group.length === 0) continue;
    const checksumsById = Object.fromEntries(
      group.map(record => [record.id, computeRecordChecksum(record)]),
    );
    await transaction
      .update(table)
      .set({ batchKey, rowChecksum: sql`entry.value` })
      .from(sql`json_each(${JSON.stringify(checksumsById)}) as entry`)
      .where(sql`${table.id} = entry.key`);
  }
}

/** Queues for upload every record whose batch is not one of `keptKeys`. */
export async function clearBatchKeysExcept(
  transaction: Transaction,
  keptKeys: string[],
): Promise<void> {
  for (const table of SYNCED_TABLES) {
    const condition = and(
      isNotNull(table.batchKey),
      not(isOneOf(table.batchKey, keptKeys)),
    );
    // An update that matches no row would still make the screens refetch.
    if ((await transaction.$count(table, condition)) === 0) continue;
    await transaction.update(table).set({ batchKey: null }).where(condition);
  }
}

function getTable({ kind, content }: SyncRecord): SyncedTable {
  return content ? RECORD_TABLES[kind] : tombstones;
}
