import { lte, max, notInArray, sql } from 'drizzle-orm';
import type { Connection, Transaction } from '../database';
import { pendingErasures } from '../schema/device';
import { moments } from '../schema/records';
import { embeddings } from '../schema/search';

/** Returns null when every purge has been erased. */
export async function findLastErasureId(
  connection: Connection,
): Promise<number | null> {
  const [row] = await connection
    .select({ id: max(pendingErasures.id) })
    .from(pendingErasures);
  return row?.id ?? null;
}

export async function insertPendingErasure(
  transaction: Transaction,
): Promise<void> {
  await transaction.insert(pendingErasures).values({});
}

export async function removePendingErasures(
  transaction: Transaction,
  lastErasureId: number,
): Promise<void> {
  await transaction
    .delete(pendingErasures)
    .where(lte(pendingErasures.id, lastErasureId));
}

/** Deletes what the search indexes still hold of purged records. Index the keyword queue first. */
export async function deletePurgedRemnants(
  transaction: Transaction,
): Promise<void> {
  const momentIds = transaction.select({ id: moments.id }).from(moments);
  await transaction
    .delete(embeddings)
    .where(notInArray(embeddings.momentId, momentIds));
  // FTS5 only marks a document as deleted, and keeps its terms until segments are merged.
  await transaction.run(
    sql`insert into keyword_index (keyword_index) values ('optimize')`,
  );
}
