// Carries deletions from the current database to a restored snapshot, which may predate them.
import { difference } from 'es-toolkit';
import { z } from 'zod';
import { isOneOf } from '@/db/conditions';
import type { Connection, Transaction } from '@/db/database';
import { purgeRecords } from '@/db/purge';
import { deleteRecords } from '@/db/records';
import { listDeletedIds } from '@/db/repositories/deleted-ids';
import {
  insertFileDeletions,
  removeFileDeletions,
} from '@/db/repositories/file-deletions';
import { findLastErasureId } from '@/db/repositories/pending-erasures';
import { listDependentRows } from '@/db/repositories/record-rows';
import { listStories } from '@/db/repositories/stories';
import { listPurgedIds, removeTombstones } from '@/db/repositories/tombstones';
import { RECORD_KINDS } from '@/domain/record';
import { storeCarriedLinks } from '../family/store-carried-links';

/** The kinds that Recently deleted lists below a story. */
const ITEM_KINDS = [
  'moment',
  'person',
  'photo',
  'photoImage',
  'narration',
] as const;

export const deletionsSchema = z.object({
  deletedStoryIds: z.array(z.string()),
  deletedItemIds: z.array(z.string()),
  /** Empty unless an erasure is pending: after one, no snapshot holds a purged record. */
  purgedIds: z.array(z.string()),
});
type Deletions = z.infer<typeof deletionsSchema>;

export async function readDeletions(
  connection: Connection,
): Promise<Deletions> {
  const itemIdLists: string[][] = [];
  for (const kind of ITEM_KINDS) {
    itemIdLists.push(await listDeletedIds(connection, kind));
  }
  const isErasurePending = (await findLastErasureId(connection)) !== null;
  return {
    deletedStoryIds: await listDeletedIds(connection, 'story'),
    deletedItemIds: itemIdLists.flat(),
    purgedIds: isErasurePending ? await listPurgedIds(connection) : [],
  };
}

/** Skips the ids that have no row. */
export async function applyDeletions(
  transaction: Transaction,
  { deletedStoryIds, deletedItemIds, purgedIds }: Deletions,
): Promise<void> {
  await applyPurges(transaction, purgedIds);
  for (const kind of ITEM_KINDS) {
    await deleteRecords(transaction, kind, deletedItemIds);
  }
  // The snapshot may predate the story that replaced its last one, so that one stays.
  const stories = await listStories(transaction);
  if (stories.some(({ id }) => !deletedStoryIds.includes(id))) {
    await deleteRecords(transaction, 'story', deletedStoryIds);
  }
}

async function applyPurges(
  transaction: Transaction,
  purgedIds: string[],
): Promise<void> {
  if (purgedIds.length === 0) return;
  const dependentRows = await listDependentRows(transaction, column =>
    isOneOf(column, purgedIds),
  );
  await storeCarriedLinks(transaction, purgedIds);
  for (const kind of RECORD_KINDS) {
    await deleteRecords(transaction, kind, purgedIds);
    await purgeRecords(transaction, kind, purgedIds);
  }
  await insertFileDeletions(transaction, purgedIds, 0);

  // These moved to another owner before the purge. Their files become found files.
  const movedIds = difference(
    dependentRows.map(({ record }) => record.id),
    purgedIds,
  );
  await removeTombstones(transaction, movedIds);
  await removeFileDeletions(transaction, movedIds);
}
