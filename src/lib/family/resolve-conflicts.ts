import type { Transaction } from '@/db/database';
import { deleteRecords, updateRecordsImplicitly } from '@/db/records';
import {
  listSurplusPortraitIds,
  listUncarriedTags,
} from '@/db/repositories/family-conflicts';
import { listMomentTags } from '@/db/repositories/tags';

/**
 * Follows a pull. It leaves each person one portrait, and gives the tags that another
 * device added to a merged person to the remaining one. Every device writes the same.
 */
export async function resolveFamilyConflicts(
  transaction: Transaction,
): Promise<void> {
  const portraitIds = await listSurplusPortraitIds(transaction);
  await deleteRecords(transaction, 'photo', portraitIds);
  await carryTags(transaction);
}

/** Repeats, because the person who gains a tag may have been merged in turn. */
async function carryTags(transaction: Transaction): Promise<void> {
  let hasCarried = false;
  for (const { momentId, personId } of await listUncarriedTags(transaction)) {
    for (const { personIds } of await listMomentTags(transaction, [momentId])) {
      if (personIds.includes(personId)) continue;
      await updateRecordsImplicitly(transaction, 'moment', [momentId], {
        personIds: [...personIds, personId],
      });
      hasCarried = true;
    }
  }
  if (hasCarried) await carryTags(transaction);
}
