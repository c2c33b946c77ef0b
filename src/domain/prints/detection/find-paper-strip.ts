import { median, range, zipWith } from 'es-toolkit';
import type { PixelBuffer } from '@/domain/pixels';
import {
  getColorDistance,
  getColorNorm,
  getMedianColor,
  readColor,
  subtractColors,
  type Color,
} from './color';
import { getPointAt } from './line';
import type { Side } from './outline';

/** A band of light, even colour that adjoins a side. */
export interface PaperStrip {
  width: number;
  lightness: number;
  /** How much lighter than the strip the area beyond it is. Negative if that is darker. */
  lightnessStep: number;
  /** Whether it ends at a faint dark line, as white paper does on a scanner's white lid. */
  endsAtShadow: boolean;
}

type Direction = typeof INWARD | typeof OUTWARD;
export const INWARD = -1;
export const OUTWARD = 1;

const SAMPLE_COUNT = 15;
/** The first offset from a side that its edge does not blur. */
const FIRST_OFFSET = 2;
/** Low, because white paper is grey in a dim corner. */
const MIN_PAPER_LIGHTNESS = 105;
const MAX_PAPER_SATURATION = 0.35;
const MAX_WHITE_SATURATION = 0.17;
const MAX_PAPER_VARIATION = 20;
/** White paper on a pale page is only this much lighter, but the page beyond it stays darker. */
const MIN_STEP = 3;
const MIN_SHADOW_CHANGE = 4;
const MIN_COLOR_CHANGE = 7;
const STRONG_CHANGE = 30;
/** On a patterned cloth, only part of the paper's edge shows. */
const MIN_STRONG_SHARE = 0.4;

/** Returns `null` if there is no paper beside `side`, or if it is wider than `maxWidth`. */
export function findPaperStrip(
  pixels: PixelBuffer,
  side: Side,
  direction: Direction,
  maxWidth: number,
): PaperStrip | null {
  const readRow = (offset: number): Color[] =>
    readColorsAlong(pixels, side, direction * offset);
  const firstRow = readRow(FIRST_OFFSET);
  const paper = getMedianColor(firstRow);
  if (!isPaper(paper) || !isEven(firstRow, paper)) return null;
  const noise = median(
    zipWith(firstRow.slice(1), firstRow.slice(0, -1), (a, b) =>
      getColorDistance(a, b),
    ),
  );

  let rows = [firstRow];
  for (let offset = FIRST_OFFSET + 1; offset <= maxWidth; offset++) {
    const row = readRow(offset);
    // A blurred or deckled edge spreads over about three rows.
    const changes = zipWith(row, rows.at(-3) ?? rows[0] ?? row, subtractColors);
    const change = getMedianColor(changes);
    const strongCount = changes.filter(
      each => getColorNorm(each) > STRONG_CHANGE,
    ).length;
    const isStrong = strongCount > SAMPLE_COUNT * MIN_STRONG_SHARE;
    const isDarker = -change.lightness > 0.8 * getColorNorm(change);
    const minChange = Math.max(
      2 * noise,
      isDarker ? MIN_SHADOW_CHANGE : MIN_COLOR_CHANGE,
    );
    const readBeyond = (): Color => getMedianColor(readRow(offset + 4));
    const isFaintStep =
      -change.lightness > Math.max(noise, MIN_STEP) &&
      paper.lightness - readBeyond().lightness > MIN_STEP;

    if (offset === FIRST_OFFSET + 1 && change.lightness > 0) {
      // The first row was still in the side's blur or shadow.
      rows = [row];
    } else if (isStrong || isFaintStep || getColorNorm(change) > minChange) {
      const beyond = readBeyond();
      const isThinLine = !isStrong && getColorDistance(beyond, paper) < 12;
      // White paper can lie on a white lid, but a line on a tinted page is its pattern.
      if (isThinLine && getSaturation(paper) > MAX_WHITE_SATURATION)
        return null;
      return {
        width: offset - 0.3,
        lightness: paper.lightness,
        lightnessStep: beyond.lightness - paper.lightness,
        endsAtShadow:
          isThinLine && isDarker && -change.lightness > MIN_SHADOW_CHANGE,
      };
    } else {
      rows.push(row);
    }
  }
  return null;
}

/** The typical colour next to `side`. */
export function readAdjoiningColor(
  pixels: PixelBuffer,
  side: Side,
  direction: Direction,
): Color {
  return getMedianColor(
    readColorsAlong(pixels, side, direction * FIRST_OFFSET),
  );
}

export function isPaper(color: Color): boolean {
  return (
    color.lightness > MIN_PAPER_LIGHTNESS &&
    getSaturation(color) < MAX_PAPER_SATURATION
  );
}

function getSaturation({ lightness, redness, yellowness }: Color): number {
  return Math.hypot(redness, yellowness) / lightness;
}

/** Uneven light and a few blemishes are allowed. */
function isEven(colors: Color[], typical: Color): boolean {
  const blemishes = colors.filter(
    color => getColorDistance(color, typical, 0.4) > MAX_PAPER_VARIATION,
  );
  return blemishes.length <= colors.length / 5;
}

function readColorsAlong(
  pixels: PixelBuffer,
  side: Side,
  offset: number,
): Color[] {
  const spacing = side.length / (SAMPLE_COUNT + 1);
  return range(1, SAMPLE_COUNT + 1).map(index =>
    readColor(pixels, getPointAt(side, index * spacing, offset)),
  );
}
