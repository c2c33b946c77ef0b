import type { Rect, Size } from '@/domain/geometry';

// Lengths are in points, from the top left corner of the trimmed page.

export type Insets = Record<'top' | 'right' | 'bottom' | 'left', number>;

/** `inside` is the bound edge: the left of an odd page, and the right of an even one. */
type MirroredInsets = Record<'top' | 'bottom' | 'inside' | 'outside', number>;

/** Every page of a volume has the same geometry. */
export interface PageGeometry {
  trimSize: Size;
  /** Paper beyond the trim, which a print shop cuts off. */
  bleed: MirroredInsets;
  margins: MirroredInsets;
}

export function isRightPage(pageNumber: number): boolean {
  return pageNumber % 2 === 1;
}

/** The size of the safe area, which is equal on left and right pages. */
export function getContentSize({ trimSize, margins }: PageGeometry): Size {
  return {
    width: trimSize.width - margins.inside - margins.outside,
    height: trimSize.height - margins.top - margins.bottom,
  };
}

/** The page inside its margins. Only the footer and full-bleed art lie outside it. */
export function getSafeArea(geometry: PageGeometry, pageNumber: number): Rect {
  const { left, top } = resolveInsets(geometry.margins, pageNumber);
  return { x: left, y: top, ...getContentSize(geometry) };
}

export function getBleed({ bleed }: PageGeometry, pageNumber: number): Insets {
  return resolveInsets(bleed, pageNumber);
}

function resolveInsets(
  { top, bottom, inside, outside }: MirroredInsets,
  pageNumber: number,
): Insets {
  return isRightPage(pageNumber)
    ? { top, bottom, left: inside, right: outside }
    : { top, bottom, left: outside, right: inside };
}
