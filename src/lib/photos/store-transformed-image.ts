import { UNEDITED_PHOTO, type ImportedPhoto } from '@/domain/photo';
import type { StoredImage } from '@/domain/photo-image';
import type { TransformRequest } from '@/services/photos';
import type { AppServices } from '../app-services';
import { FULL_SIZE_QUALITY, storeImage } from './import-photo';
import { getPhotoPath } from './photo-files';

export type TransformServices = Pick<
  AppServices,
  'clock' | 'database' | 'fileSystem' | 'imageProcessor'
>;

export function storeTransformedImage(
  services: TransformServices,
  request: Omit<TransformRequest, 'outputPath' | 'quality'>,
): Promise<StoredImage> {
  return storeImage(services, async outputPath => {
    await services.imageProcessor.transformImage({
      ...request,
      outputPath,
      quality: FULL_SIZE_QUALITY,
    });
    return request.outputSize;
  });
}

/** Makes `image` a photo of its own, with none of the metadata of what it was cut from. */
export async function toUndatedPhoto(
  fileSystem: AppServices['fileSystem'],
  image: StoredImage,
): Promise<ImportedPhoto> {
  const path = getPhotoPath(fileSystem, image.id, 'full');
  return {
    ...image,
    ...UNEDITED_PHOTO,
    sha256: await fileSystem.computeSha256(path),
    takenAt: null,
    exifLat: null,
    exifLng: null,
  };
}
