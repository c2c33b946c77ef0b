import { isOneOf } from '../conditions';
import type { Connection, Transaction } from '../database';
import { appliedBatches } from '../schema/sync';

type AppliedBatch = typeof appliedBatches.$inferSelect;

export function listAppliedBatches(
  connection: Connection,
): Promise<AppliedBatch[]> {
  return connection.select().from(appliedBatches);
}

export async function insertAppliedBatch(
  transaction: Transaction,
  batch: Pick<AppliedBatch, 'key' | 'holdsPurgedContent'>,
): Promise<void> {
  await transaction
    .insert(appliedBatches)
    .values({ ...batch, appliedAt: transaction.clock.getTime() });
}

export async function updateAllAppliedBatches(
  transaction: Transaction,
  changes: { holdsPurgedContent: true } | { isObsolete: true },
): Promise<void> {
  await transaction.update(appliedBatches).set(changes);
}

export async function deleteAppliedBatches(
  transaction: Transaction,
  keys: string[],
): Promise<void> {
  await transaction
    .delete(appliedBatches)
    .where(isOneOf(appliedBatches.key, keys));
}

/** Makes the next pull merge every batch again. */
export async function clearAppliedBatches(
  transaction: Transaction,
): Promise<void> {
  await transaction.delete(appliedBatches);
}
