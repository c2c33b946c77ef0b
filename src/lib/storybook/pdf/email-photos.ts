import { clamp, sumBy } from 'es-toolkit';
import { getErrorCode } from '@/domain/errors';
import { MAX_EMAIL_BYTE_COUNT } from '@/domain/storybook';
import type { AppServices } from '../../app-services';
import {
  readStrippedJpeg,
  type StrippedJpeg,
} from '../../photos/stripped-jpeg';
import type { Page, PhotoElement } from '../layout/page';
import type { LoadJpeg } from './jpeg';

const POINTS_PER_INCH = 72;
const EMAIL_DPI = { min: 50, max: 150 };
const EMAIL_JPEG_QUALITY = 0.65;
/** A detailed photo at EMAIL_JPEG_QUALITY. Most need less. */
const EMAIL_BYTES_PER_PIXEL = 0.2;

type PhotoServices = Pick<AppServices, 'fileSystem' | 'imageProcessor'>;

/** Returns a loader that resizes each photo of `pages` into `outputDirectory`. */
export function createPhotoDownsampler(
  services: PhotoServices,
  pages: Page[],
  outputDirectory: string,
): LoadJpeg {
  const elements = pages.flatMap(page =>
    page.elements.filter(element => element.kind === 'photo'),
  );
  const elementsByPhoto = new Map(
    elements.map(element => [element.photo, element]),
  );
  const dpi = computeEmailDpi(elements);
  let fileCount = 0;
  return async photo => {
    const element = elementsByPhoto.get(photo);
    if (!element) return null;
    const outputPath = `${outputDirectory}/${++fileCount}.jpg`;
    return downsamplePhoto(services, element, { dpi, outputPath });
  };
}

/** Returns the resolution at which all of `elements` fit into an email. */
function computeEmailDpi(elements: PhotoElement[]): number {
  const squareInches =
    sumBy(elements, ({ width, height }) => width * height) /
    POINTS_PER_INCH ** 2;
  const pixelBudget = MAX_EMAIL_BYTE_COUNT / EMAIL_BYTES_PER_PIXEL;
  return clamp(
    Math.sqrt(pixelBudget / squareInches),
    EMAIL_DPI.min,
    EMAIL_DPI.max,
  );
}

/** Resizes a photo to `dpi` on the page. Returns null when it cannot be decoded. */
async function downsamplePhoto(
  services: PhotoServices,
  { photo, width, height }: PhotoElement,
  { dpi, outputPath }: { dpi: number; outputPath: string },
): Promise<StrippedJpeg | null> {
  try {
    await services.imageProcessor.resizeImage({
      sourcePath: photo.path,
      outputPath,
      maxEdge: Math.ceil((Math.max(width, height) / POINTS_PER_INCH) * dpi),
      quality: EMAIL_JPEG_QUALITY,
    });
  } catch (error) {
    if (getErrorCode(error) === 'EDECODE') return null;
    throw error;
  }
  return readStrippedJpeg(services.fileSystem, outputPath);
}
