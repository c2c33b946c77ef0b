import { chunk, uniq } from 'es-toolkit';
import { isOneOf } from '../conditions';
import type { Connection, Transaction } from '../database';
import { tombstones } from '../schema/records';
import { clearAppliedBatches } from './applied-batches';

type Tombstone = typeof tombstones.$inferSelect;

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

export async function replaceTombstones(
  transaction: Transaction,
  rows: Tombstone[],
): Promise<void> {
  for (const group of chunk(rows, TOMBSTONES_PER_INSERT)) {
    const ids = group.map(({ id }) => id);
    await transaction.delete(tombstones).where(isOneOf(tombstones.id, ids));
    await transaction.insert(tombstones).values(group);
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
  const condition = isOneOf(tombstones.id, ids);
  const rows = await transaction.select().from(tombstones).where(condition);
  if (rows.length > 0) {
    await transaction.delete(tombstones).where(condition);
    await clearAppliedBatches(transaction);
  }
  return rows;
}
