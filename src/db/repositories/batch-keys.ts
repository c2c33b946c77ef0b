// A record's batchKey names a cloud batch that holds exactly its current state.
import {
  and,
  eq,
  gt,
  isNotNull,
  isNull,
  not,
  or,
  type Column,
} from 'drizzle-orm';
import type { SyncRecord } from '@/domain/sync-record';
import { isOneOf } from '../conditions';
import type { Connection, Transaction } from '../database';
import { RECORD_TABLES, type RecordTable } from '../records';
import { moments, people, photos, tombstones } from '../schema/records';

type SyncedTable = RecordTable | typeof tombstones;

export const SYNCED_TABLES: SyncedTable[] = [
  ...Object.values(RECORD_TABLES),
  tombstones,
];

/** The tables whose edits outlast a purge, with the columns that name a row or its owners. */
const EDITED_TABLES: [RecordTable, Column[]][] = [
  [moments, [moments.id, moments.storyId]],
  [people, [people.id, people.storyId]],
  [photos, [photos.ownerId, photos.storyId]],
];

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

/**
 * Whether the record `id`, or a moment, person or photo that belongs to it, is in
 * no batch or was edited after `time`. iCloud accepts a batch while the device is offline.
 */
export async function hasUnsyncedOrLaterEdits(
  connection: Connection,
  id: string,
  time: number,
): Promise<boolean> {
  for (const [table, idColumns] of EDITED_TABLES) {
    const condition = and(
      or(...idColumns.map(column => eq(column, id))),
      or(isNull(table.batchKey), gt(table.updatedAt, time)),
      isNull(table.deletedAt),
    );
    if ((await connection.$count(table, condition)) > 0) return true;
  }
  return false;
}

/** Skips a record that was edited or purged after it was read. */
export async function setBatchKey(
  transaction: Transaction,
  records: SyncRecord[],
  batchKey: string,
): Promise<void> {
  for (const table of SYNCED_TABLES) {
    const group = records.filter(record => getTable(record) === table);
    if (group.length === 0) continue;
    const ids = group.map(({ id }) => id);
    const revisionIds = group.map(({ version }) => version.revisionId);
    await transaction
      .update(table)
      .set({ batchKey })
      .where(
        and(isOneOf(table.id, ids), isOneOf(table.revisionId, revisionIds)),
      );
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
