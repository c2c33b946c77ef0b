import { updateRecords } from '@/db/records';
import {
  deleteEarlierVersion,
  insertEarlierVersion,
  type EarlierVersion,
} from '@/db/repositories/earlier-versions';
import { listStoredRecords } from '@/db/repositories/sync-records';
import type { AppServices } from '../app-services';

/** Swaps a moment's wording with `earlierVersion`, so that neither is lost. */
export function restoreEarlierVersion(
  { database }: Pick<AppServices, 'database'>,
  { id, momentId, title, text }: EarlierVersion,
): Promise<void> {
  return database.write(async transaction => {
    const [current] = await listStoredRecords(transaction, 'moment', [
      momentId,
    ]);
    if (!current?.content || !('title' in current.content)) {
      throw new Error(`momentId ${momentId} has no moment`);
    }
    await insertEarlierVersion(transaction, {
      momentId,
      title: current.content.title,
      text: current.content.text,
      writtenAt: current.version.updatedAt,
    });
    await deleteEarlierVersion(transaction, id);
    await updateRecords(transaction, 'moment', [momentId], { title, text });
  });
}
