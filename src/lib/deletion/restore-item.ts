import type { Transaction } from '@/db/database';
import { restoreRecords, updateRecords } from '@/db/records';
import { listPeople } from '@/db/repositories/people';
import { pinActiveStory } from '@/db/repositories/stories';
import type { DeletedItem } from '@/domain/deleted-item';
import type { AppServices } from '../app-services';

/** What had to change for a restored person to fit the tree as it is now. */
export type RestoreAdjustment = 'selfCleared';

/** Free limits do not apply: a blocked restore would lose the item at its purge. */
export function restoreItem(
  { database }: Pick<AppServices, 'database'>,
  { kind, id }: Pick<DeletedItem, 'kind' | 'id'>,
): Promise<RestoreAdjustment[]> {
  return database.write(async transaction => {
    const activeStoryId = await pinActiveStory(transaction);
    await restoreRecords(transaction, kind, [id]);
    return kind === 'person' && activeStoryId !== null
      ? reconcilePerson(transaction, activeStoryId, id)
      : [];
  });
}

async function reconcilePerson(
  transaction: Transaction,
  storyId: string,
  personId: string,
): Promise<RestoreAdjustment[]> {
  const people = await listPeople(transaction, storyId);
  const selfIds = people.filter(({ isSelf }) => isSelf).map(({ id }) => id);
  if (selfIds.length < 2 || !selfIds.includes(personId)) return [];
  await updateRecords(transaction, 'person', [personId], { isSelf: false });
  return ['selfCleared'];
}
