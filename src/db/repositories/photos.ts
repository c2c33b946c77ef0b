import { and, eq, isNull } from 'drizzle-orm';
import { groupBy } from 'es-toolkit';
import {
  toDeviceImage,
  type DeviceImage,
  type DevicePhoto,
} from '@/domain/photo';
import type { PhotoImageRecord } from '@/domain/photo-image';
import { isOneOf } from '../conditions';
import type { Connection } from '../database';
import { photoImages, photos } from '../schema/records';

/** The tables that a DevicePhoto is read from. */
export const PHOTO_TABLES = [photos, photoImages];

type PhotoRow = typeof photos.$inferSelect;

/** Lists the photos of the given moments or people, each owner's in order. */
export async function listPhotos(
  connection: Connection,
  ownerIds: string[],
): Promise<DevicePhoto[]> {
  const rows = await connection
    .select()
    .from(photos)
    .where(and(isOneOf(photos.ownerId, ownerIds), isNull(photos.deletedAt)))
    .orderBy(photos.order, photos.id);
  return attachImages(connection, rows);
}

/** Finds a deleted photo too. */
export async function findPhoto(
  connection: Connection,
  photoId: string,
): Promise<DevicePhoto | null> {
  const rows = await connection
    .select()
    .from(photos)
    .where(eq(photos.id, photoId));
  const [photo] = await attachImages(connection, rows);
  return photo ?? null;
}

/** Gives each photo its adjusted version and its back. */
export async function attachImages<Row extends PhotoRow>(
  connection: Connection,
  rows: Row[],
): Promise<(Row & DevicePhoto)[]> {
  if (rows.length === 0) return [];
  const images = await listPhotoImages(
    connection,
    rows.map(({ id }) => id),
  );
  const imagesByPhotoId = groupBy(images, image => image.photoId);
  return rows.map(row => {
    const photo: Row & DevicePhoto = { ...row, adjusted: null, back: null };
    for (const { adjustment, ...record } of imagesByPhotoId[row.id] ?? []) {
      const image = toDeviceImage(record);
      if (adjustment) photo.adjusted = { ...image, adjustment };
      else photo.back = image;
    }
    return photo;
  });
}

/** Lists those that are not deleted, the newest last. Two devices can each add one of a role. */
export function listPhotoImages(
  connection: Connection,
  photoIds: string[],
): Promise<(PhotoImageRecord & DeviceImage)[]> {
  return connection
    .select()
    .from(photoImages)
    .where(
      and(
        isOneOf(photoImages.photoId, photoIds),
        isNull(photoImages.deletedAt),
      ),
    )
    .orderBy(photoImages.createdAt, photoImages.id);
}
