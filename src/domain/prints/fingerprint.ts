// Recognizes a print that is photographed again, in other light and lying another way.
import { mean, range, sum } from 'es-toolkit';
import type { Size } from '../geometry';
import type { PixelBuffer } from '../pixels';

const GRID_SIZE = 12;
/** A border looks alike on every print, and is cut differently each time. */
const MARGIN = 0.1;
const MIN_CORRELATION = 0.95;
const MAX_SHAPE_DIFFERENCE = 0.08;
/** The norm below which a grid is a plain surface, which resembles nothing. */
const MIN_NORM = 30;

/** The longest edge in pixels that `computeFingerprint` needs. */
export const FINGERPRINT_SOURCE_SIZE = 96;

/** A grid of brightness values, row by row, with a mean of 0 and a norm of 1. */
export type Fingerprint = number[];

export function computeFingerprint(pixels: PixelBuffer): Fingerprint {
  const cells = range(GRID_SIZE ** 2).map(index =>
    getCellBrightness(pixels, index % GRID_SIZE, Math.floor(index / GRID_SIZE)),
  );
  const meanBrightness = mean(cells);
  const centered = cells.map(value => value - meanBrightness);
  const norm = Math.hypot(...centered);
  return centered.map(value => (norm < MIN_NORM ? 0 : value / norm));
}

export function matchFingerprints(
  first: Fingerprint,
  second: Fingerprint,
): boolean {
  let turned = second;
  for (let quarterTurns = 0; quarterTurns < 4; quarterTurns++) {
    const correlation = sum(
      turned.map((value, index) => value * (first[index] ?? 0)),
    );
    if (correlation >= MIN_CORRELATION) return true;
    turned = turnGrid(turned);
  }
  return false;
}

/** Whether two images have the same proportions, either way up. */
export function matchShapes(first: Size, second: Size): boolean {
  const getElongation = ({ width, height }: Size): number =>
    Math.abs(Math.log(width / height));
  return (
    Math.abs(getElongation(first) - getElongation(second)) <=
    MAX_SHAPE_DIFFERENCE
  );
}

function getCellBrightness(
  { data, width, height }: PixelBuffer,
  column: number,
  row: number,
): number {
  const listPositions = (cell: number, length: number): number[] => {
    const getEdge = (index: number): number =>
      Math.round(length * (MARGIN + ((1 - 2 * MARGIN) * index) / GRID_SIZE));
    return range(getEdge(cell), Math.max(getEdge(cell + 1), getEdge(cell) + 1));
  };
  // Green is the channel nearest to brightness.
  return mean(
    listPositions(row, height).flatMap(y =>
      listPositions(column, width).map(x => data[(y * width + x) * 4 + 1] ?? 0),
    ),
  );
}

function turnGrid(grid: Fingerprint): Fingerprint {
  return grid.map((_value, index) => {
    const [column, row] = [index % GRID_SIZE, Math.floor(index / GRID_SIZE)];
    return grid[(GRID_SIZE - 1 - column) * GRID_SIZE + row] ?? 0;
  });
}
