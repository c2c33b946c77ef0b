import { and, eq } from 'drizzle-orm';
import { isOneOf } from '../conditions';
import type { Connection, Transaction } from '../database';
import { appliedBatches } from '../schema/sync';

type AppliedBatch = typeof appliedBatches.$inferSelect;

export function listAppliedBatches(
  connection: Connection,
): Promise<AppliedBatch[]> {
  return connection.select().from(appliedBatches);
}

/** Leaves a batch that is already applied as it is. */
export async function insertAppliedBatch(
  transaction: Transaction,
  key: string,
): Promise<void> {
  await transaction
    .insert(appliedBatches)
    .values({ key, appliedAt: transaction.clock.getTime() })
    .onConflictDoNothing();
}

export async function isBatchObsolete(
  connection: Connection,
  key: string,
): Promise<boolean> {
  const condition = and(
    eq(appliedBatches.key, key),
    eq(appliedBatches.isObsolete, true),
  );
  return (await connection.$count(appliedBatches, condition)) > 0;
}

/** Marks the batches that held records which are now purged. A null key stands for any batch. */
export async function markPurgedContent(
  transaction: Transaction,
  batchKeys: (string | null)[],
): Promise<void> {
  if (batchKeys.length === 0) return;
  const keys = batchKeys.filter(key => key !== null);
  const isEveryKeyKnown = keys.length === batchKeys.length;
  await transaction
    .update(appliedBatches)
    .set({ holdsPurgedContent: true })
    .where(isEveryKeyKnown ? isOneOf(appliedBatches.key, keys) : undefined);
}

export async function markAppliedBatchesObsolete(
  transaction: Transaction,
): Promise<void> {
  await transaction.update(appliedBatches).set({ isObsolete: true });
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
