import { deleteRecords, updateRecords } from '@/db/records';
import { deleteDraft } from '@/db/repositories/drafts';
import type { AppServices } from '../app-services';

type EditServices = Pick<AppServices, 'database'>;

/** Moves the moment to Recently deleted. */
export function deleteMoment(
  { database }: EditServices,
  momentId: string,
): Promise<void> {
  return database.write(async transaction => {
    await deleteRecords(transaction, 'moment', [momentId]);
    await deleteDraft(transaction, momentId);
  });
}

export function setPhotoExcluded(
  { database }: EditServices,
  photoId: string,
  excludeFromPresent: boolean,
): Promise<void> {
  return database.write(transaction =>
    updateRecords(transaction, 'photo', [photoId], { excludeFromPresent }),
  );
}
