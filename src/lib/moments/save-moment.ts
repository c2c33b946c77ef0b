import { unionBy } from 'es-toolkit';
import type { Transaction } from '@/db/database';
import { insertRecords, restoreRecords, updateRecords } from '@/db/records';
import { findMoment } from '@/db/repositories/moments';
import { mergeFlags, UNSET_FLAG, updateFlag } from '@/domain/enable-wins-flag';
import { assertWithinLimit } from '@/domain/limits';
import { momentInputSchema, type MomentInput } from '@/domain/moment-input';
import type { AppServices } from '../app-services';
import { setOwnerPhotos } from '../photos/set-owner-photos';
import { assertCanAdd, readIsPremium } from '../premium/entitlement';

/** Creates or updates a moment with its photos, all or nothing. */
export function saveMoment(
  { database }: Pick<AppServices, 'database'>,
  input: MomentInput,
): Promise<void> {
  return database.write(transaction => writeMoment(transaction, input));
}

/** `saveMoment` as one step of a larger transaction. */
export async function writeMoment(
  transaction: Transaction,
  input: MomentInput,
): Promise<void> {
  const { photos, isPrivate, editBase, ...fields } =
    momentInputSchema.parse(input);
  // Another device may have deleted the moment while it was being edited.
  await restoreRecords(transaction, 'moment', [fields.id]);
  const existing = await findMoment(transaction, fields.id);
  assertWithinLimit('photos', await readIsPremium(transaction), {
    currentCount: existing?.photos.length ?? 0,
    newCount: photos.length,
  });

  const storedFlag = existing?.privateFlag ?? UNSET_FLAG;
  const privateFlag = mergeFlags(
    storedFlag,
    updateFlag(editBase?.privateFlag ?? storedFlag, isPrivate),
  );
  if (existing) {
    await updateRecords(transaction, 'moment', [fields.id], {
      ...fields,
      privateFlag,
    });
  } else {
    await assertCanAdd(transaction, fields.storyId, 'moments');
    await insertRecords(transaction, 'moment', [
      { ...fields, privateFlag, createdAt: transaction.clock.getTime() },
    ]);
  }
  const photosAddedElsewhere = (existing?.photos ?? []).filter(
    ({ id }) => editBase && !editBase.photoIds.includes(id),
  );
  await setOwnerPhotos(
    transaction,
    fields,
    unionBy(photos, photosAddedElsewhere, ({ id }) => id),
  );
}
