// What Lulu and Amazon KDP require of an interior file. docs/storybook.md compares them.
import type { Size } from './geometry';

export const TRIM_SIZES = ['6x9', '7x10', '8.5x8.5', '8.5x11', 'a4'] as const;
export type TrimSize = (typeof TRIM_SIZES)[number];

/** Both shops print each of these. */
export const TRIM_SIZE_INCHES: Record<TrimSize, Size> = {
  '6x9': { width: 6, height: 9 },
  '7x10': { width: 7, height: 10 },
  '8.5x8.5': { width: 8.5, height: 8.5 },
  '8.5x11': { width: 8.5, height: 11 },
  a4: { width: 8.27, height: 11.69 },
};

export const TRIM_SIZE_NAMES: Record<TrimSize, string> = {
  '6x9': '6 × 9 in',
  '7x10': '7 × 10 in',
  '8.5x8.5': '8.5 × 8.5 in',
  '8.5x11': '8.5 × 11 in',
  a4: 'A4',
};

/** Lulu takes bleed on all four edges, and KDP on all but the bound one. */
export const BLEED_STYLES = ['allEdges', 'outerEdges'] as const;
export type BleedStyle = (typeof BLEED_STYLES)[number];

export const BLEED_INCHES = 0.125;

/** No binding at either shop that has a spine takes fewer. Some need more. */
export const MIN_INTERIOR_PAGE_COUNT = 24;
export const MIN_LULU_PAPERBACK_PAGE_COUNT = 32;
/** Below the limit of every trim size and binding with a spine. */
export const MAX_INTERIOR_PAGE_COUNT = 500;

/** Each is at least what the stricter shop asks for up to `maxPageCount`. */
const INSIDE_MARGINS = [
  { maxPageCount: 60, inches: 0.75 },
  { maxPageCount: 150, inches: 0.875 },
  { maxPageCount: 300, inches: 1 },
];
const MAX_INSIDE_MARGIN_INCHES = 1.125;

/** A thicker book hides more of each page in its binding. */
export function getInsideMarginInches(pageCount: number): number {
  return (
    INSIDE_MARGINS.find(({ maxPageCount }) => pageCount <= maxPageCount)
      ?.inches ?? MAX_INSIDE_MARGIN_INCHES
  );
}
