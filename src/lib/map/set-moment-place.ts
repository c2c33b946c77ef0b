import { updateRecords } from '@/db/records';
import type { Place } from '@/domain/place';
import { placeSchema } from '@/domain/schemas/place';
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
