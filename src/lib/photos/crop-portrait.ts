import { NO_ADJUSTMENT } from '@/domain/adjustment/edit-adjustment';
import type { Rect } from '@/domain/geometry';
import { UNEDITED_PHOTO, type ImportedPhoto } from '@/domain/photo';
import { getShownImage, type StoredImage } from '@/domain/photo-image';
import { getPhotoPath } from './photo-files';
import { renderImage } from './render-adjusted-image';
import type { TransformServices } from './store-transformed-image';

/** Returns a new photo that holds only `crop` of the image that `source` shows, and none of its details. */
export async function cropPortrait(
  services: TransformServices,
  source: ImportedPhoto,
  crop: Rect,
): Promise<ImportedPhoto> {
  const { fileSystem } = services;
  const image = await renderImage(
    services,
    getShownImage<StoredImage>(source),
    { ...NO_ADJUSTMENT, crop },
  );
  return {
    ...image,
    ...UNEDITED_PHOTO,
    sha256: await fileSystem.computeSha256(
      getPhotoPath(fileSystem, image.id, 'full'),
    ),
    takenAt: null,
    exifLat: null,
    exifLng: null,
  };
}
