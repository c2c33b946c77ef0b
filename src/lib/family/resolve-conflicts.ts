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

  for (const { momentId, personId } of await listUncarriedTags(transaction)) {
    for (const { personIds } of await listMomentTags(transaction, [momentId])) {
      await updateRecordsImplicitly(transaction, 'moment', [momentId], {
        personIds: [...personIds, personId],
      });
    }
  }
}
