import { desc, eq } from 'drizzle-orm';
import type { Connection, Transaction } from '../database';
import { drafts } from '../schema/device';

type DraftRow = typeof drafts.$inferSelect;

/** Lists a story's drafts, the most recent first. */
export function listDrafts(
  connection: Connection,
  storyId: string,
): Promise<DraftRow[]> {
  return connection
    .select()
    .from(drafts)
    .where(eq(drafts.storyId, storyId))
    .orderBy(desc(drafts.updatedAt));
}

export async function listDraftPhotoIds(
  connection: Connection,
): Promise<string[]> {
  const rows = await connection
    .select({ photoIds: drafts.photoIds })
    .from(drafts);
  return rows.flatMap(row => row.photoIds);
}

export async function upsertDraft(
  transaction: Transaction,
  draft: DraftRow,
): Promise<void> {
  await transaction
    .insert(drafts)
    .values(draft)
    .onConflictDoUpdate({ target: drafts.momentId, set: draft });
}

export async function deleteDraft(
  transaction: Transaction,
  momentId: string,
): Promise<void> {
  await transaction.delete(drafts).where(eq(drafts.momentId, momentId));
}
