import { NO_ADJUSTMENT } from '@/domain/adjustment/edit-adjustment';
import type { Rect } from '@/domain/geometry';
import type { ImportedPhoto } from '@/domain/photo';
import { getShownImage, type StoredImage } from '@/domain/photo-image';
import { renderImage } from './render-adjusted-image';
import {
  toUndatedPhoto,
  type TransformServices,
} from './store-transformed-image';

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
  return toUndatedPhoto(fileSystem, image);
}
