import type { Size } from '@/domain/geometry';
import {
  BLEED_INCHES,
  getInsideMarginInches,
  TRIM_SIZE_INCHES,
} from '@/domain/print-shop';
import type { StorybookPreferences } from '@/domain/storybook';
import type { PageGeometry } from './page-geometry';
import { POINTS_PER_INCH } from './photo-crop';

const PAPER_SIZES: Record<StorybookPreferences['paperSize'], Size> = {
  a4: { width: 595.28, height: 841.89 },
  letter: { width: 612, height: 792 },
};

/** The inside margin leaves space for a hole punch. */
const PAPER_MARGINS = { top: 60, bottom: 74, inside: 70, outside: 60 };
const NO_BLEED = { top: 0, bottom: 0, inside: 0, outside: 0 };
/** The outside margin as a fraction of the trim's width: 0.6 in at 6 × 9. */
const OUTSIDE_MARGIN_FRACTION = 0.1;

/** Only a print shop's geometry depends on `pageCount`. */
export function getPageGeometry(
  { quality, paperSize, trimSize, bleedStyle }: StorybookPreferences,
  pageCount: number,
): PageGeometry {
  if (quality !== 'printShop') {
    return {
      trimSize: PAPER_SIZES[paperSize],
      bleed: NO_BLEED,
      margins: PAPER_MARGINS,
    };
  }
  const width = TRIM_SIZE_INCHES[trimSize].width * POINTS_PER_INCH;
  const height = TRIM_SIZE_INCHES[trimSize].height * POINTS_PER_INCH;
  const bleed = BLEED_INCHES * POINTS_PER_INCH;
  return {
    trimSize: { width, height },
    bleed: {
      top: bleed,
      bottom: bleed,
      outside: bleed,
      inside: bleedStyle === 'allEdges' ? bleed : 0,
    },
    margins: {
      top: 50,
      bottom: 70,
      outside: width * OUTSIDE_MARGIN_FRACTION,
      inside: getInsideMarginInches(pageCount) * POINTS_PER_INCH,
    },
  };
}
