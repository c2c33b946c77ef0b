import type { ImportedPhoto } from '@/domain/photo';
import type { Place } from '@/domain/place';
import type { AppServices } from '../app-services';
import { findPlaceName } from './find-place-name';

/** Returns the place of the first of `photos` that has a location. */
export async function findPhotoPlace(
  services: Pick<AppServices, 'assetReader'>,
  photos: Pick<ImportedPhoto, 'exifLat' | 'exifLng'>[],
): Promise<Place | null> {
  for (const { exifLat: lat, exifLng: lng } of photos) {
    if (lat === null || lng === null) continue;
    return {
      label: await findPlaceName(services, { lat, lng }),
      lat,
      lng,
      source: 'photo',
    };
  }
  return null;
}
