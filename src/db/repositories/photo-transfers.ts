import { eq } from 'drizzle-orm';
import type { DevicePhoto, PhotoStatus } from '@/domain/photo';
import { isOneOf } from '../conditions';
import type { Connection, Transaction } from '../database';
import { photos } from '../schema/records';
import { appliedBatches } from '../schema/sync';

export type TransferablePhoto = Pick<
  DevicePhoto,
  'id' | 'storyId' | 'ownerId' | 'checksums' | 'status'
> & {
  /** When this device applied the batch that holds the photo's record. */
  receivedAt: number | null;
};

/** Includes deleted photos, which any device can restore until they are purged. */
export function listTransferablePhotos(
  connection: Connection,
): Promise<TransferablePhoto[]> {
  return connection
    .select({
      id: photos.id,
      storyId: photos.storyId,
      ownerId: photos.ownerId,
      checksums: photos.checksums,
      status: photos.status,
      receivedAt: appliedBatches.appliedAt,
    })
    .from(photos)
    .leftJoin(appliedBatches, eq(appliedBatches.key, photos.batchKey));
}

export function countDownloadingPhotos(
  connection: Connection,
): Promise<number> {
  return connection.$count(photos, eq(photos.status, 'downloading'));
}

/** `status` belongs to the device, so setting it is not an edit. */
export async function setPhotoStatus(
  transaction: Transaction,
  photoIds: string[],
  status: PhotoStatus,
): Promise<void> {
  if (photoIds.length === 0) return;
  await transaction
    .update(photos)
    .set({ status })
    .where(isOneOf(photos.id, photoIds));
}

export async function markDownloadingPhotosMissing(
  transaction: Transaction,
): Promise<void> {
  await transaction
    .update(photos)
    .set({ status: 'missing' })
    .where(eq(photos.status, 'downloading'));
}
