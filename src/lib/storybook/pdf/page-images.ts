import { clamp, sumBy } from 'es-toolkit';
import { getErrorCode } from '@/domain/errors';
import { MAX_EMAIL_BYTE_COUNT } from '@/domain/storybook';
import type { AppServices } from '../../app-services';
import type { Page, PhotoElement } from '../layout/page';
import { stripJpegMetadata } from './jpeg';
import type { PageImages } from './pdf-canvas';

const POINTS_PER_INCH = 72;
const EMAIL_DPI = { min: 50, max: 150 };
const EMAIL_JPEG_QUALITY = 0.65;
/** A detailed photo at EMAIL_JPEG_QUALITY. Most need less. */
const EMAIL_BYTES_PER_PIXEL = 0.2;

type ImageServices = Pick<AppServices, 'fileSystem' | 'imageProcessor'>;

/** Resizes each photo to `dpi` on the page, through the file at `scratchPath`. */
export interface Downsampling {
  dpi: number;
  scratchPath: string;
}

export function listPhotoElements(page: Page): PhotoElement[] {
  return page.elements.filter(element => element.kind === 'photo');
}

/** Returns the resolution at which all the photos of `pages` fit into an email. */
export function computeEmailDpi(pages: Page[]): number {
  const squareInches =
    sumBy(
      pages.flatMap(listPhotoElements),
      ({ width, height }) => width * height,
    ) /
    POINTS_PER_INCH ** 2;
  const pixelBudget = MAX_EMAIL_BYTE_COUNT / EMAIL_BYTES_PER_PIXEL;
  return clamp(
    Math.sqrt(pixelBudget / squareInches),
    EMAIL_DPI.min,
    EMAIL_DPI.max,
  );
}

/** Without `downsampling`, the stored JPEGs are embedded as they are, undecoded. */
export async function readPageImages(
  services: ImageServices,
  page: Page,
  downsampling: Downsampling | null,
): Promise<PageImages> {
  const images: PageImages = new Map();
  for (const element of listPhotoElements(page)) {
    const bytes = downsampling
      ? await readDownsampledPhoto(services, element, downsampling)
      : await services.fileSystem.readBytes(element.photo.path);
    const jpeg = bytes && stripJpegMetadata(bytes);
    if (jpeg) images.set(element, jpeg);
  }
  return images;
}

/** Returns null when the photo's file cannot be decoded. */
async function readDownsampledPhoto(
  { fileSystem, imageProcessor }: ImageServices,
  { photo, width, height }: PhotoElement,
  { dpi, scratchPath }: Downsampling,
): Promise<Uint8Array | null> {
  try {
    await imageProcessor.resizeImage({
      sourcePath: photo.path,
      outputPath: scratchPath,
      maxEdge: Math.ceil((Math.max(width, height) / POINTS_PER_INCH) * dpi),
      quality: EMAIL_JPEG_QUALITY,
    });
    return await fileSystem.readBytes(scratchPath);
  } catch (error) {
    if (getErrorCode(error) === 'EDECODE') return null;
    throw error;
  } finally {
    await fileSystem.deletePath(scratchPath);
  }
}
