import { eq } from 'drizzle-orm';
import {
  importedPhotoSchema,
  type DevicePhoto,
  type PhotoStatus,
} from '@/domain/photo';
import { isOneOf } from '../conditions';
import type { Connection, Transaction } from '../database';
import { selectDecodableRows } from '../decodable-rows';
import { photos } from '../schema/records';
import { appliedBatches } from '../schema/sync';

export type TransferablePhoto = Pick<
  DevicePhoto,
  'id' | 'storyId' | 'ownerId' | 'checksums' | 'status'
> & {
  /** When this device applied the batch that holds the photo's record. */
  receivedAt: number | null;
};

/** Includes deleted photos, which any device can restore, but none with invalid `checksums`. */
export async function listTransferablePhotos(
  connection: Connection,
): Promise<TransferablePhoto[]> {
  const rows = await selectDecodableRows(connection, photos, undefined, where =>
    connection
      .select({
        id: photos.id,
        storyId: photos.storyId,
        ownerId: photos.ownerId,
        checksums: photos.checksums,
        status: photos.status,
        receivedAt: appliedBatches.appliedAt,
      })
      .from(photos)
      .leftJoin(appliedBatches, eq(appliedBatches.key, photos.batchKey))
      .where(where),
  );
  return rows.filter(
    ({ checksums }) =>
      importedPhotoSchema.shape.checksums.safeParse(checksums).success,
  );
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
