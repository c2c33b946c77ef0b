import { sql, type SQL } from 'drizzle-orm';
import { chunk, uniq } from 'es-toolkit';
import type { Tombstone } from '@/domain/sync/sync-record';
import { isOneOf } from '../conditions';
import type { Connection, Transaction } from '../database';
import { selectDecodableRows } from '../decodable-rows';
import { RECORD_TABLES } from '../record-tables';
import { tombstones } from '../schema/records';
import { clearAppliedBatches } from './applied-batches';

interface StoredTombstone {
  record: Tombstone;
  batchKey: string | null;
  rowChecksum: string | null;
}

const TOMBSTONES_PER_INSERT = 1000;

export async function listPurgedIds(connection: Connection): Promise<string[]> {
  const rows = await connection.select({ id: tombstones.id }).from(tombstones);
  return rows.map(({ id }) => id);
}

/** Returns those of `ids` that have a tombstone. */
export async function filterPurgedIds(
  connection: Connection,
  ids: string[],
): Promise<Set<string>> {
  const rows = await connection
    .select({ id: tombstones.id })
    .from(tombstones)
    .where(isOneOf(tombstones.id, uniq(ids)));
  return new Set(rows.map(({ id }) => id));
}

export function listTombstones(
  connection: Connection,
  ids: string[],
): Promise<StoredTombstone[]> {
  return selectTombstones(connection, isOneOf(tombstones.id, ids));
}

/** Lists the tombstones of the records that belonged to any of `ownerIds`. */
export async function listDependentTombstones(
  connection: Connection,
  ownerIds: string[],
): Promise<Tombstone[]> {
  const isOwned = isOneOf(sql`owner.value`, ownerIds);
  const stored = await selectTombstones(
    connection,
    sql`exists (select 1 from json_each(${tombstones.ownerIds}) as owner where ${isOwned})`,
  );
  return stored.map(({ record }) => record);
}

/** Writes tombstones in place of their records' rows. */
export async function writeTombstones(
  transaction: Transaction,
  stored: StoredTombstone[],
): Promise<void> {
  for (const kind of uniq(stored.map(({ record }) => record.kind))) {
    const table = RECORD_TABLES[kind];
    const ids = stored.map(({ record }) => record.id);
    await transaction.delete(table).where(isOneOf(table.id, ids));
  }
  for (const group of chunk(stored, TOMBSTONES_PER_INSERT)) {
    const rows = group.map(({ record, batchKey, rowChecksum }) => ({
      ...record,
      ...record.version,
      batchKey,
      rowChecksum,
    }));
    const ids = rows.map(({ id }) => id);
    await transaction.delete(tombstones).where(isOneOf(tombstones.id, ids));
    await transaction.insert(tombstones).values(rows);
  }
}

/**
 * Removes the tombstones of records that are coming back, and returns them.
 * What belonged to those records was dropped, so the next pull rereads every batch.
 */
export async function removeTombstones(
  transaction: Transaction,
  ids: string[],
): Promise<Tombstone[]> {
  if ((await filterPurgedIds(transaction, ids)).size === 0) return [];
  const stored = await listTombstones(transaction, ids);
  await transaction.delete(tombstones).where(isOneOf(tombstones.id, ids));
  await clearAppliedBatches(transaction);
  return stored.map(({ record }) => record);
}

async function selectTombstones(
  connection: Connection,
  condition: SQL,
): Promise<StoredTombstone[]> {
  const rows = await selectDecodableRows(
    connection,
    tombstones,
    condition,
    where => connection.select().from(tombstones).where(where),
  );
  return rows.map(
    ({ kind, id, flag, ownerIds, batchKey, rowChecksum, ...version }) => ({
      record: { kind, id, version, content: null, flag, ownerIds },
      batchKey,
      rowChecksum,
    }),
  );
}
