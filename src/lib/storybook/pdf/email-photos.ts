import { getErrorCode } from '@/domain/errors';
import type { AppServices } from '../../app-services';
import { readStrippedJpeg } from '../../photos/stripped-jpeg';
import type { PhotoElement } from '../layout/page';
import {
  getUncroppedRect,
  MIN_PHOTO_PPI,
  POINTS_PER_INCH,
} from '../layout/photo-crop';
import type { LoadJpeg } from './jpeg';

const EMAIL_JPEG_QUALITY = 0.65;

/** Returns a loader that resizes each photo into `outputDirectory`, for the largest of its `elements`. */
export function createPhotoDownsampler(
  services: Pick<AppServices, 'fileSystem' | 'imageProcessor'>,
  elements: PhotoElement[],
  outputDirectory: string,
): LoadJpeg {
  const maxEdgesByPath = new Map<string, number>();
  for (const element of elements) {
    const { path } = element.photo;
    maxEdgesByPath.set(
      path,
      Math.max(getMaxEdge(element), maxEdgesByPath.get(path) ?? 0),
    );
  }
  let fileCount = 0;
  return async sourcePath => {
    const maxEdge = maxEdgesByPath.get(sourcePath);
    if (!maxEdge) throw new Error(`photo ${sourcePath} is on no page`);
    const outputPath = `${outputDirectory}/${++fileCount}.jpg`;
    try {
      await services.imageProcessor.resizeImage({
        sourcePath,
        outputPath,
        maxEdge,
        quality: EMAIL_JPEG_QUALITY,
      });
    } catch (error) {
      if (getErrorCode(error) === 'EDECODE') return null;
      throw error;
    }
    return readStrippedJpeg(services.fileSystem, outputPath);
  };
}

/** Returns the photo's longer edge, in pixels at `MIN_PHOTO_PPI`. */
function getMaxEdge(element: PhotoElement): number {
  const { width, height } = getUncroppedRect(element);
  return Math.ceil((Math.max(width, height) / POINTS_PER_INCH) * MIN_PHOTO_PPI);
}
