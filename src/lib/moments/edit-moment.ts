import { deleteRecords, updateRecords } from '@/db/records';
import type { AppServices } from '../app-services';

type EditServices = Pick<AppServices, 'database'>;

/** Moves the moment to Recently deleted. Its draft stays, and returns with it. */
export function deleteMoment(
  { database }: EditServices,
  momentId: string,
): Promise<void> {
  return database.write(transaction =>
    deleteRecords(transaction, 'moment', [momentId]),
  );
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
