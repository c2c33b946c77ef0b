import { getPhotoDate } from '@/domain/photo';
import { importPhoto } from '@/lib/photos/import-photo';
import type { NodeDevice } from '../node/node-device';

export async function inspectPhoto(
  device: NodeDevice,
  path: string,
): Promise<unknown> {
  const photo = await importPhoto(device, path);
  return { date: getPhotoDate(photo), lat: photo.exifLat, lng: photo.exifLng };
}
