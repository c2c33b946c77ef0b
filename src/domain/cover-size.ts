// The size of a wraparound cover, in inches. docs/storybook.md gives the sources.
import { round } from 'es-toolkit';
import type { Point, Size } from './geometry';
import {
  BLEED_INCHES,
  TRIM_SIZE_INCHES,
  type BleedStyle,
  type TrimSize,
} from './print-shop';

/** The whole sheet: back, spine and front, with the bleed or the wrap. */
export interface CoverSize extends Size {
  spineWidth: number;
}

/** The interior file that a cover encloses. */
export interface CoverInterior {
  trimSize: TrimSize;
  bleedStyle: BleedStyle;
  pageCount: number;
}

/** Lulu's formula, and KDP's for premium color paper. */
const PAPERBACK_SPINES = {
  allEdges: { pageThickness: 1 / 444, coverThickness: 0.06 },
  outerEdges: { pageThickness: 0.002347, coverThickness: 0 },
};
/** A larger margin around the trim is a wrap, which is folded over boards. */
const MAX_PAPERBACK_MARGIN = 0.3;

export function suggestPaperbackSize(interior: CoverInterior): CoverSize {
  const trim = TRIM_SIZE_INCHES[interior.trimSize];
  const { pageThickness, coverThickness } =
    PAPERBACK_SPINES[interior.bleedStyle];
  const spineWidth = round(
    interior.pageCount * pageThickness + coverThickness,
    3,
  );
  return {
    width: 2 * (trim.width + BLEED_INCHES) + spineWidth,
    height: trim.height + 2 * BLEED_INCHES,
    spineWidth,
  };
}

/** Returns how far the sheet extends beyond the trimmed pages on each side. */
export function getCoverMargins(size: CoverSize, trimSize: TrimSize): Point {
  const trim = TRIM_SIZE_INCHES[trimSize];
  return {
    x: (size.width - size.spineWidth) / 2 - trim.width,
    y: (size.height - trim.height) / 2,
  };
}

export function isHardbackSize(size: CoverSize, trimSize: TrimSize): boolean {
  return getCoverMargins(size, trimSize).y > MAX_PAPERBACK_MARGIN;
}
