import { maxBy, medianBy, sumBy } from 'es-toolkit';
import type { PixelBuffer } from '@/domain/pixels';
import type { Steps } from '@/domain/steps';
import {
  findPaperStrip,
  INWARD,
  isPaper,
  OUTWARD,
  readAdjoiningColor,
  type PaperStrip,
} from './find-paper-strip';
import { getPointAt, intersectLines, type Line } from './line';
import {
  containsPoint,
  getAspectRatio,
  getSides,
  type Outline,
  type Side,
} from './outline';

interface SideStrip extends PaperStrip {
  side: Side;
  isInside: boolean;
}

/** As fractions of the outline's shorter side. An instant print is square, with one wide margin. */
const MAX_WIDTH_FRACTION = 0.13;
const MAX_INSTANT_MARGIN_FRACTION = 0.34;
const MAX_INSTANT_ASPECT_RATIO = 1.1;
const MIN_INSTANT_MARGIN_RATIO = 2.5;
const MAX_BORDER_DARKNESS = 8;
const NEIGHBOR_DEPTH = 3;
/** What the strips of a page's margins exceed: in pixels, and in 8-bit levels. */
const PAGE_MARGINS = { minWidthRange: 1.5, minLightnessStep: 6 };

/** Moves each side that lies on the inner edge of a light paper border to the outer edge. */
export function* includeBorder(
  pixels: PixelBuffer,
  outline: Outline,
  neighbors: Outline[],
): Steps<Outline> {
  const sides = getSides(outline);
  const shorterLength = Math.min(...sides.map(side => side.length));
  const strips: SideStrip[] = [];
  for (const side of sides) {
    const strip = findLighterStrip(
      pixels,
      side,
      shorterLength * MAX_WIDTH_FRACTION + 2,
    );
    if (strip) strips.push(strip);
    yield;
  }
  const border = selectCommonWidth(strips);
  if (!isBorder(pixels, sides, border, neighbors)) return outline;

  const borderWidth = medianBy(border, strip => strip.width);
  const mayBeInstant =
    border.length === 3 && getAspectRatio(outline) < MAX_INSTANT_ASPECT_RATIO;
  const getOffset = (side: Side): number => {
    const strip = border.find(each => each.side === side);
    if (strip) return strip.isInside ? 0 : strip.width;
    if (!isLighterOutside(pixels, side)) return 0;
    const margin = mayBeInstant
      ? findPaperStrip(
          pixels,
          side,
          OUTWARD,
          shorterLength * MAX_INSTANT_MARGIN_FRACTION,
        )
      : null;
    return margin && margin.width > borderWidth * MIN_INSTANT_MARGIN_RATIO
      ? margin.width
      : borderWidth;
  };
  const moveSide = (side: Side): Line => ({
    ...side,
    origin: getPointAt(side, 0, getOffset(side)),
  });
  const a = moveSide(sides[0]);
  const b = moveSide(sides[1]);
  const c = moveSide(sides[2]);
  const d = moveSide(sides[3]);
  return [
    intersectLines(d, a),
    intersectLines(a, b),
    intersectLines(b, c),
    intersectLines(c, d),
  ];
}

/** A side may be on either edge of the border, so the paper may be inside it or outside. */
function findLighterStrip(
  pixels: PixelBuffer,
  side: Side,
  maxWidth: number,
): SideStrip | null {
  const inner = findPaperStrip(pixels, side, INWARD, maxWidth);
  const outer = findPaperStrip(pixels, side, OUTWARD, maxWidth);
  if (inner && (!outer || inner.lightness > outer.lightness)) {
    return { ...inner, side, isInside: true };
  }
  return outer && { ...outer, side, isInside: false };
}

/** The largest set of strips that have about the same width. */
function selectCommonWidth(strips: SideStrip[]): SideStrip[] {
  const sets = strips.map(({ width }) =>
    strips.filter(other => Math.abs(other.width - width) <= 1.5 + 0.15 * width),
  );
  return maxBy(sets, set => set.length) ?? [];
}

/** A strip that ends at a neighbouring print may be the gap to it, or its border, so two others must confirm it. */
function isBorder(
  pixels: PixelBuffer,
  sides: Side[],
  strips: SideStrip[],
  neighbors: Outline[],
): boolean {
  if (arePageMargins(strips)) return false;
  if (strips.length === sides.length) return true;
  const ownStrips = strips.filter(
    ({ isInside, side, width }) =>
      isInside || !facesNeighbor(side, width, neighbors),
  );
  if (ownStrips.length < 2) return false;
  if (strips.length > 2) return true;
  // Where two bordered prints touch, their borders form one strip of twice the width.
  const doubleWidth = sumBy(strips, strip => strip.width);
  const areOthersShared = sides.every(
    side =>
      strips.some(strip => strip.side === side) ||
      facesNeighbor(side, doubleWidth, neighbors),
  );
  return areOthersShared || isWhiteOnWhite(pixels, sides, strips);
}

/** A border has one width and lies on one surface. Margins vary in width, and end at both lighter and darker areas. */
function arePageMargins(strips: SideStrip[]): boolean {
  const widths = strips.map(strip => strip.width);
  const steps = strips
    .filter(strip => !strip.isInside)
    .map(strip => strip.lightnessStep);
  return (
    Math.max(...widths) - Math.min(...widths) > PAGE_MARGINS.minWidthRange &&
    steps.some(step => step > PAGE_MARGINS.minLightnessStep) &&
    steps.some(step => step < -PAGE_MARGINS.minLightnessStep)
  );
}

/** On a scanner's white lid, a border shows only by the shadow that it casts on two sides. */
function isWhiteOnWhite(
  pixels: PixelBuffer,
  sides: Side[],
  strips: SideStrip[],
): boolean {
  return (
    strips.every(strip => strip.endsAtShadow && !strip.isInside) &&
    sides.every(side => isPaper(readAdjoiningColor(pixels, side, OUTWARD)))
  );
}

/** Whether a neighbour lies along most of `side`, just beyond `distance` from it. */
function facesNeighbor(
  side: Side,
  distance: number,
  neighbors: Outline[],
): boolean {
  const coveredPoints = [0.25, 0.5, 0.75]
    .map(fraction =>
      getPointAt(side, fraction * side.length, distance + NEIGHBOR_DEPTH),
    )
    .filter(point => neighbors.some(other => containsPoint(other, point)));
  return coveredPoints.length > 1;
}

function isLighterOutside(pixels: PixelBuffer, side: Side): boolean {
  const outside = readAdjoiningColor(pixels, side, OUTWARD);
  const inside = readAdjoiningColor(pixels, side, INWARD);
  return outside.lightness > inside.lightness - MAX_BORDER_DARKNESS;
}
