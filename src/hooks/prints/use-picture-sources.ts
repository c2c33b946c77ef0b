import type { PictureOrigin } from '@/domain/prints/scan-session';
import type { PictureSource } from '@/lib/prints/picture-source';
import type { PickedPhoto } from '@/services/photos';
import { useCamera } from '../photos/use-camera';
import { useServices } from '../use-services';

/** Photos that were picked already, or where to get some. */
export type PictureRequest = PictureOrigin | PickedPhoto[];

/**
 * Returns a function that opens the camera or the picker, and resolves to no source after
 * Cancel. It asks for no photo access, which only a photo's location would need.
 */
export function usePictureSources(
  maxCount: number,
): (request: PictureRequest) => Promise<PictureSource[]> {
  const { photoPicker } = useServices();
  const capturePhoto = useCamera();

  return async request => {
    if (request === 'camera') {
      const path = await capturePhoto();
      if (path === null) return [];
      const copyToCache = (): Promise<string> => Promise.resolve(path);
      return [{ origin: 'camera', fileName: 'The picture', copyToCache }];
    }
    const photos =
      request === 'library' ? await photoPicker.pickPhotos(maxCount) : request;
    return photos.map(photo => ({
      origin: 'library',
      fileName: photo.fileName,
      copyToCache: () => photoPicker.copyPhotoToCache(photo),
    }));
  };
}
