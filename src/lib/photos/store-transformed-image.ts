import type { StoredImage } from '@/domain/photo-image';
import type { TransformRequest } from '@/services/photos';
import type { AppServices } from '../app-services';
import { FULL_SIZE_QUALITY, storeImage } from './import-photo';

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
