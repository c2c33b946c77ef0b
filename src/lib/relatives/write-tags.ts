import { difference, groupBy, union } from 'es-toolkit';
import type { Transaction } from '@/db/database';
import { updateDerivedRecords, updateRecords } from '@/db/records';
import { listMomentTags } from '@/db/repositories/tags';
import type { MomentTags } from '@/domain/relatives/received-records';

/** The tags lose to a removal on a device that received the file earlier. */
export function addTags(
  transaction: Transaction,
  tags: MomentTags,
): Promise<void> {
  return updateTags(transaction, tags, union, updateDerivedRecords);
}

export function removeTags(
  transaction: Transaction,
  tags: MomentTags,
): Promise<void> {
  return updateTags(transaction, tags, difference, updateRecords);
}

async function updateTags(
  transaction: Transaction,
  tags: MomentTags,
  combineIds: (storedIds: string[], changedIds: string[]) => string[],
  updateRows: typeof updateRecords,
): Promise<void> {
  const moments = await listMomentTags(transaction, Object.keys(tags));
  const edits = moments.map(({ id, personIds }) => ({
    id,
    personIds: combineIds(personIds, tags[id] ?? []),
  }));
  // Moments with equal tags are read in one query.
  const groups = groupBy(edits, edit => edit.personIds.join());
  for (const group of Object.values(groups)) {
    const ids = group.map(({ id }) => id);
    const personIds = group[0]?.personIds;
    await updateRows(transaction, 'moment', ids, { personIds });
  }
}
