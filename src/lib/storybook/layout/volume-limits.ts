import { sumBy } from 'es-toolkit';
import { MAX_INTERIOR_PAGE_COUNT } from '@/domain/print-shop';
import {
  MAX_EMAIL_BYTE_COUNT,
  type StorybookPreferences,
} from '@/domain/storybook';
import type { Page, PageElement, PhotoElement } from './page';
import { getUncroppedRect, MIN_PHOTO_PPI, POINTS_PER_INCH } from './photo-crop';
import type { VolumeLimit } from './split-volume';

/** Estimates for an email. `makeStorybook` splits again when a file turns out larger. */
const BYTE_COUNTS = {
  page: 600,
  element: 40,
  character: 1.5,
  photoHeader: 1000,
  pixel: 0.13,
};
/** The bytes per pixel of a downsampled photo, over those of its stored file. */
const RECOMPRESSION_RATIO = 0.75;
/** Left for the fonts and the cover. */
const RESERVED_BYTE_COUNT = 1_000_000;

export function getVolumeLimit({ quality }: StorybookPreferences): VolumeLimit {
  switch (quality) {
    case 'print':
      return { maxCost: Infinity, getPageCost: () => 1 };
    case 'printShop':
      // The title page is added to each volume.
      return { maxCost: MAX_INTERIOR_PAGE_COUNT - 1, getPageCost: () => 1 };
    case 'email':
      return {
        maxCost: MAX_EMAIL_BYTE_COUNT - RESERVED_BYTE_COUNT,
        getPageCost: estimatePageBytes,
      };
  }
}

function estimatePageBytes({ elements }: Page): number {
  return BYTE_COUNTS.page + sumBy(elements, estimateElementBytes);
}

function estimateElementBytes(element: PageElement): number {
  if (element.kind === 'photo') return estimatePhotoBytes(element);
  const characterCount = element.kind === 'text' ? element.text.length : 0;
  return BYTE_COUNTS.element + characterCount * BYTE_COUNTS.character;
}

function estimatePhotoBytes(element: PhotoElement): number {
  const { byteCount, width, height } = element.photo;
  const bytesPerPixel =
    byteCount === undefined
      ? BYTE_COUNTS.pixel
      : (RECOMPRESSION_RATIO * byteCount) / (width * height);
  const rect = getUncroppedRect(element);
  const pixelCount =
    rect.width * rect.height * (MIN_PHOTO_PPI / POINTS_PER_INCH) ** 2;
  return BYTE_COUNTS.photoHeader + pixelCount * bytesPerPixel;
}
