import { unionBy } from 'es-toolkit';
import { findMoment } from '@/db/repositories/moments';
import { UserFacingError } from '@/domain/errors';
import { assertWithinLimit } from '@/domain/limits';
import type { ImportedPhoto } from '@/domain/photo';
import type { AppServices } from '../app-services';
import { setOwnerPhotos } from '../photos/set-owner-photos';
import { readIsPremium } from '../premium/entitlement';

/** Appends `photos` to a saved moment. A repeated call adds nothing. */
export function joinMoment(
  { database }: Pick<AppServices, 'database'>,
  momentId: string,
  photos: ImportedPhoto[],
): Promise<void> {
  return database.write(async transaction => {
    const moment = await findMoment(transaction, momentId);
    if (!moment) {
      throw new UserFacingError(
        `momentId ${momentId} is deleted`,
        'The last print’s moment has been deleted. Give this print one of its own.',
      );
    }
    const allPhotos = unionBy(moment.photos, photos, ({ id }) => id);
    assertWithinLimit('photos', await readIsPremium(transaction), {
      currentCount: moment.photos.length,
      newCount: allPhotos.length,
    });
    await setOwnerPhotos(transaction, moment, allPhotos);
  });
}
