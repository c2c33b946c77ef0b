import { difference, groupBy, union } from 'es-toolkit';
import type { Transaction } from '@/db/database';
import { updateRecords } from '@/db/records';
import { listMomentTags } from '@/db/repositories/tags';
import type { MomentTags } from '@/domain/relatives/received-records';

export function addTags(
  transaction: Transaction,
  tags: MomentTags,
): Promise<void> {
  return updateTags(transaction, tags, union);
}

export function removeTags(
  transaction: Transaction,
  tags: MomentTags,
): Promise<void> {
  return updateTags(transaction, tags, difference);
}

async function updateTags(
  transaction: Transaction,
  tags: MomentTags,
  combineIds: (storedIds: string[], changedIds: string[]) => string[],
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
    await updateRecords(transaction, 'moment', ids, { personIds });
  }
}
