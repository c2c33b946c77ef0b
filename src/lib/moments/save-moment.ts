import type { Transaction } from '@/db/database';
import { insertRecords, restoreRecords, updateRecords } from '@/db/records';
import { findMoment } from '@/db/repositories/moments';
import { UNSET_FLAG, updateFlag } from '@/domain/enable-wins-flag';
import { assertWithinLimit } from '@/domain/limits';
import { momentInputSchema, type MomentInput } from '@/domain/moment-input';
import type { AppServices } from '../app-services';
import { setOwnerPhotos } from '../photos/set-owner-photos';
import { assertCanAdd, readIsPremium } from '../premium/entitlement';

/** Writes every field of a moment, and its photos, all or nothing. The editor uses `saveEdit`. */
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
  const { photos, isPrivate, ...fields } = momentInputSchema.parse(input);
  await restoreRecords(transaction, 'moment', [fields.id]);
  const existing = await findMoment(transaction, fields.id);
  assertWithinLimit('photos', await readIsPremium(transaction), {
    currentCount: existing?.photos.length ?? 0,
    newCount: photos.length,
  });

  const privateFlag = updateFlag(
    existing?.privateFlag ?? UNSET_FLAG,
    isPrivate,
  );
  if (existing) {
    await updateRecords(transaction, 'moment', [fields.id], {
      ...fields,
      privateFlag,
    });
  } else {
    await assertCanAdd(transaction, fields.storyId, 'moments');
    await insertRecords(transaction, 'moment', [
      {
        ...fields,
        privateFlag,
        sourceId: null,
        createdAt: transaction.clock.getTime(),
      },
    ]);
  }
  await setOwnerPhotos(transaction, fields, photos);
}
