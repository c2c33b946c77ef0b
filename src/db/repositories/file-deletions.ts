import { lte, sql } from 'drizzle-orm';
import { isOneOf } from '../conditions';
import type { Connection, Transaction } from '../database';
import { fileDeletions } from '../schema/device';

/** Allows the attachments' files to be deleted from `dueAt` on, unless a row or a draft refers to them. */
export async function insertFileDeletions(
  transaction: Transaction,
  attachmentIds: string[],
  dueAt: number,
): Promise<void> {
  await transaction.run(sql`
    insert or replace into ${fileDeletions} (photo_id, due_at)
    select value, ${dueAt} from json_each(${JSON.stringify(attachmentIds)})`);
}

/** Lists the attachments whose deletion is due at or before `time`. */
export async function listFileDeletions(
  connection: Connection,
  time: number,
): Promise<string[]> {
  const rows = await connection
    .select({ photoId: fileDeletions.photoId })
    .from(fileDeletions)
    .where(lte(fileDeletions.dueAt, time));
  return rows.map(({ photoId }) => photoId);
}

export async function removeFileDeletions(
  transaction: Transaction,
  attachmentIds: string[],
): Promise<void> {
  await transaction
    .delete(fileDeletions)
    .where(isOneOf(fileDeletions.photoId, attachmentIds));
}
