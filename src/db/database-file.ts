// Operations on the whole file. SQLite refuses most of them inside a transaction.
import { getTableColumns, sql } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';
import type { Connection } from './database';
import { DamagedDatabaseError } from './errors';
import { RECORD_TABLES } from './record-tables';
import { drafts, settings } from './schema/device';

/** Reads every page, and rejects with DamagedDatabaseError when one is damaged. */
export async function assertIntegrity(connection: Connection): Promise<void> {
  // A zeroed last overflow page passes integrity_check, so the values are checked too.
  for (const column of listJsonColumns()) {
    const rows = await connection.values(
      sql`select 1 from ${column.table} where not json_valid(${column}) limit 1`,
    );
    if (rows.length > 0) {
      throw new DamagedDatabaseError(`column ${column.name} is not JSON`);
    }
  }
  const rows = await connection.values<[string]>(
    sql`pragma integrity_check(1)`,
  );
  const result = String(rows[0]?.[0]);
  if (result !== 'ok') throw new DamagedDatabaseError(result);
}

/** Writes a copy without free pages. The file `fileName` must not exist. */
export async function writeDatabaseCopy(
  connection: Connection,
  fileName: string,
): Promise<void> {
  const databaseList = await connection.values(sql`pragma database_list`);
  const path = resolveFileName(databaseList, fileName);
  await connection.run(sql`vacuum into ${path}`);
}

/** Resolves `fileName` in the directory of the main file, which `pragma database_list` lists first. */
export function resolveFileName(
  databaseList: unknown[][],
  fileName: string,
): string {
  return String(databaseList[0]?.[2]).replace(/[^/\\]*$/, fileName);
}

/** Rewrites the file and empties the write-ahead log, so that neither holds a deleted row. */
export async function eraseFreePages(connection: Connection): Promise<void> {
  await connection.run(sql`vacuum`);
  const rows = await connection.values<[number]>(
    sql`pragma wal_checkpoint(truncate)`,
  );
  if (rows[0]?.[0] !== 0) {
    throw new Error('wal_checkpoint is blocked by another connection');
  }
}

function listJsonColumns(): SQLiteColumn[] {
  const columns = [...Object.values(RECORD_TABLES), drafts].flatMap(table =>
    Object.values<SQLiteColumn>(getTableColumns(table)),
  );
  return [
    settings.json,
    ...columns.filter(({ dataType }) => dataType === 'json'),
  ];
}
