import { pick, unionBy } from 'es-toolkit';
import { v4 as createUuid } from 'uuid';
import { findMoment } from '@/db/repositories/moments';
import {
  readScanSession,
  updateScanSession,
} from '@/db/repositories/scan-sessions';
import { UserFacingError } from '@/domain/errors';
import { assertWithinLimit } from '@/domain/limits';
import { isPrivate } from '@/domain/moment';
import { createMomentInput } from '@/domain/moment-input';
import type { ImportedPhoto } from '@/domain/photo';
import { getDefaultTitle } from '@/domain/prints/print-form';
import { getPrint, updatePrint } from '@/domain/prints/scan-session';
import type { AppServices } from '../app-services';
import { writeMoment } from '../moments/save-moment';
import { setOwnerPhotos } from '../photos/set-owner-photos';
import { setPhotoOwner } from '../photos/write-photos';
import { readIsPremium } from '../premium/entitlement';
import { findPrintMoment, type PrintKey } from './open-print';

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

/**
 * Undoes a join: `photo` moves to a new moment with the date and the privacy of the one
 * that it leaves. A repeated call does nothing.
 */
export function separatePrint(
  { database }: Pick<AppServices, 'database'>,
  { storyId, printIndex }: PrintKey,
  photo: ImportedPhoto,
): Promise<void> {
  return database.write(async transaction => {
    const print = getPrint(
      await readScanSession(transaction, storyId),
      printIndex,
    );
    const joined = await findPrintMoment(transaction, print);
    if (!joined || joined.id === print.cutout?.momentId) return;

    const momentId = createUuid();
    const input = createMomentInput({
      ...pick(joined, [
        'startDate',
        'precision',
        'isApproximate',
        'isSeasonal',
      ]),
      id: momentId,
      storyId,
      title: getDefaultTitle(joined.startDate.slice(0, 4)),
      isPrivate: isPrivate(joined),
    });
    await writeMoment(transaction, input);
    await setPhotoOwner(transaction, [photo.id], momentId);
    await setOwnerPhotos(transaction, input, [photo]);
    await setOwnerPhotos(
      transaction,
      joined,
      joined.photos.filter(({ id }) => id !== photo.id),
    );
    await updateScanSession(transaction, storyId, session =>
      updatePrint(session, printIndex, {
        cutout: { momentId, photoId: photo.id },
        joinsPrevious: false,
      }),
    );
  });
}
