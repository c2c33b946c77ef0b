import { and, desc, eq, getTableColumns, isNull } from 'drizzle-orm';
import { difference } from 'es-toolkit';
import type { EditHistory } from '@/domain/sync/record-version';
import type { Connection, Transaction } from '../database';
import { drafts } from '../schema/device';
import { moments } from '../schema/records';
import { insertFileDeletions } from './file-deletions';

type DraftRow = typeof drafts.$inferSelect;

export type StoredDraft = DraftRow & { momentHistory: EditHistory | null };

/** The tables that `listDrafts` reads. */
export const DRAFT_TABLES = [drafts, moments];

/** Lists a story's drafts, the most recent first, without those of deleted moments. */
export function listDrafts(
  connection: Connection,
  storyId: string,
): Promise<StoredDraft[]> {
  return connection
    .select({ ...getTableColumns(drafts), momentHistory: moments.history })
    .from(drafts)
    .leftJoin(moments, eq(moments.id, drafts.momentId))
    .where(and(eq(drafts.storyId, storyId), isNull(moments.deletedAt)))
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
  await releaseDroppedPhotos(transaction, draft.momentId, draft.photoIds);
  await transaction
    .insert(drafts)
    .values(draft)
    .onConflictDoUpdate({ target: drafts.momentId, set: draft });
}

export async function deleteDraft(
  transaction: Transaction,
  momentId: string,
): Promise<void> {
  await releaseDroppedPhotos(transaction, momentId, []);
  await transaction.delete(drafts).where(eq(drafts.momentId, momentId));
}

/** Makes the files that a draft no longer needs due for deletion, so that no copy outlives "Delete for good". */
async function releaseDroppedPhotos(
  transaction: Transaction,
  momentId: string,
  retainedIds: string[],
): Promise<void> {
  const [stored] = await transaction
    .select({ photoIds: drafts.photoIds })
    .from(drafts)
    .where(eq(drafts.momentId, momentId));
  const droppedIds = difference(stored?.photoIds ?? [], retainedIds);
  if (droppedIds.length > 0)
    await insertFileDeletions(transaction, droppedIds, 0);
}
