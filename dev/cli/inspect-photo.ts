import { getTakenDate } from '@/domain/photo-dates/photo-date';
import { importPhoto } from '@/lib/photos/import-photo';
import { readFileMetadata } from '@/lib/photos/read-photo-metadata';
import type { NodeDevice } from '../node/node-device';

export async function inspectPhoto(
  device: NodeDevice,
  path: string,
  fileName: string,
): Promise<unknown> {
  // Refuses a file whose metadata is readable and whose pixels are not.
  await importPhoto(device, path);
  const metadata = await readFileMetadata(device, path, fileName);
  const taken = getTakenDate(metadata);
  return {
    date: taken?.date ?? null,
    precision: taken?.precision ?? null,
    isApproximate: taken?.isApproximate ?? false,
    lat: metadata.exifLat,
    lng: metadata.exifLng,
  };
}
