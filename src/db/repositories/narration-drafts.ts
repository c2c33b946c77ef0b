import { and, desc, eq, getTableColumns, isNull } from 'drizzle-orm';
import type { Connection, Transaction } from '../database';
import { narrationDrafts } from '../schema/device';
import { narrations } from '../schema/records';

type DraftRow = typeof narrationDrafts.$inferSelect;

/** The tables that `listNarrationDrafts` reads. */
export const NARRATION_DRAFT_TABLES = [narrationDrafts, narrations];

/** Lists a moment's drafts, the most recent first, without those of deleted narrations. */
export function listNarrationDrafts(
  connection: Connection,
  momentId: string,
): Promise<DraftRow[]> {
  return connection
    .select(getTableColumns(narrationDrafts))
    .from(narrationDrafts)
    .leftJoin(narrations, eq(narrations.id, narrationDrafts.narrationId))
    .where(
      and(eq(narrationDrafts.momentId, momentId), isNull(narrations.deletedAt)),
    )
    .orderBy(desc(narrationDrafts.updatedAt));
}

export async function upsertNarrationDraft(
  transaction: Transaction,
  draft: DraftRow,
): Promise<void> {
  await transaction
    .insert(narrationDrafts)
    .values(draft)
    .onConflictDoUpdate({ target: narrationDrafts.narrationId, set: draft });
}

export async function deleteNarrationDraft(
  transaction: Transaction,
  narrationId: string,
): Promise<void> {
  await transaction
    .delete(narrationDrafts)
    .where(eq(narrationDrafts.narrationId, narrationId));
}
