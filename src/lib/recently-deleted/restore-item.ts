import { restoreRecords } from '@/db/records';
import { findDeletedPerson } from '@/db/repositories/people';
import { pinActiveStory } from '@/db/repositories/stories';
import type { DeletedItem } from '@/domain/deleted-item';
import type { AppServices } from '../app-services';
import {
  reconcilePerson,
  type RestoreAdjustment as PersonAdjustment,
} from '../family/reconcile-person';
import { restoreImage, restorePhoto } from './restore-photo';

export type RestoreAdjustment = PersonAdjustment | 'photoReplaced';

/** Free limits do not apply: a blocked restore would lose the item at its purge. */
export function restoreItem(
  { database }: Pick<AppServices, 'database'>,
  { kind, id }: Pick<DeletedItem, 'kind' | 'id'>,
): Promise<RestoreAdjustment[]> {
  return database.write(async transaction => {
    const storyId = await pinActiveStory(transaction);
    if (kind === 'photo' && storyId !== null)
      return restorePhoto(transaction, { id, storyId });
    if (kind === 'photoImage' && storyId !== null)
      return restoreImage(transaction, { id, storyId });
    const person = await findDeletedPerson(transaction, id);
    await restoreRecords(transaction, kind, [id]);
    return person ? reconcilePerson(transaction, person) : [];
  });
}
