import { updateRecords } from '@/db/records';
import { placeSchema, type Place } from '@/domain/place';
import type { AppServices } from '../app-services';

export function setMomentPlace(
  { database }: Pick<AppServices, 'database'>,
  momentId: string,
  place: Place,
): Promise<void> {
  return database.write(transaction =>
    updateRecords(transaction, 'moment', [momentId], {
      place: placeSchema.parse(place),
    }),
  );
}
