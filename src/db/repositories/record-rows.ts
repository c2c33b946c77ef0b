// Reads the rows of any record kind, without validating their content.
import { or, type Column, type SQL } from 'drizzle-orm';
import { RECORD_KINDS, type RecordKind } from '@/domain/record';
import type { ContentRecord } from '@/domain/sync/sync-record';
import { isOneOf } from '../conditions';
import type { Connection } from '../database';
import { selectDecodableRows } from '../decodable-rows';
import {
  listOwnerColumns,
  RECORD_TABLES,
  type RecordTable,
} from '../record-tables';

/** A record with the columns that belong to this device. */
export interface RecordRow {
  record: ContentRecord;
  batchKey: string | null;
  rowChecksum: string | null;
  deletionSeenAt: number | null;
}

export function listRecordRows(
  connection: Connection,
  kind: RecordKind,
  ids: string[],
): Promise<RecordRow[]> {
  const condition = isOneOf(RECORD_TABLES[kind].id, ids);
  return selectRecordRows(connection, kind, condition);
}

/** Returns those of `ids` that have a row, even a deleted or damaged one. */
export async function filterStoredIds(
  connection: Connection,
  kind: RecordKind,
  ids: string[],
): Promise<string[]> {
  const table = RECORD_TABLES[kind];
  const rows = await connection
    .select({ id: table.id })
    .from(table)
    .where(isOneOf(table.id, ids));
  return rows.map(({ id }) => id);
}

/** Lists the records of every kind that have an owner for which `matchOwner` holds. */
export async function listDependentRows(
  connection: Connection,
  matchOwner: (ownerColumn: Column) => SQL,
): Promise<RecordRow[]> {
  const rowGroups: RecordRow[][] = [];
  for (const kind of RECORD_KINDS) {
    const condition = or(...listOwnerColumns(kind).map(matchOwner));
    if (!condition) continue;
    rowGroups.push(await selectRecordRows(connection, kind, condition));
  }
  return rowGroups.flat();
}

export async function selectRecordRows(
  connection: Connection,
  kind: RecordKind,
  condition: SQL | undefined,
): Promise<RecordRow[]> {
  const table = RECORD_TABLES[kind];
  const rows = await selectDecodableRows<RecordTable['$inferSelect']>(
    connection,
    table,
    condition,
    where => connection.select().from(table).where(where),
  );
  return rows.map(row => {
    const { id, deletedAt, deletionCount, history } = row;
    const version = { deletedAt, deletionCount, history };
    return {
      record: { kind, id, version, content: row },
      batchKey: row.batchKey,
      rowChecksum: row.rowChecksum,
      deletionSeenAt: row.deletionSeenAt,
    };
  });
}
