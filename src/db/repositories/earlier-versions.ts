import { desc, eq } from 'drizzle-orm';
import { v4 as createUuid } from 'uuid';
import type { Connection, Transaction } from '../database';
import { earlierVersions } from '../schema/device';

export type EarlierVersion = typeof earlierVersions.$inferSelect;

/** Lists a moment's replaced wording, the most recently written first. */
export function listEarlierVersions(
  connection: Connection,
  momentId: string,
): Promise<EarlierVersion[]> {
  return connection
    .select()
    .from(earlierVersions)
    .where(eq(earlierVersions.momentId, momentId))
    .orderBy(desc(earlierVersions.writtenAt));
}

export async function insertEarlierVersion(
  transaction: Transaction,
  version: Omit<EarlierVersion, 'id' | 'replacedAt'>,
): Promise<void> {
  await transaction.insert(earlierVersions).values({
    ...version,
    id: createUuid(),
    replacedAt: transaction.clock.getTime(),
  });
}

export async function deleteEarlierVersion(
  transaction: Transaction,
  id: string,
): Promise<void> {
  await transaction.delete(earlierVersions).where(eq(earlierVersions.id, id));
}
