import { range } from 'es-toolkit';
import type { PixelBuffer } from '../pixels';

/** Red, green and blue, each from 0 to 1. */
export type Rgb = [number, number, number];

const GRID_SIZE = 64;
/** A cut-out print may have a sliver of the table along its edges. */
const MARGIN = 2;
const MAX_BORDER_WIDTH = 16;
const MIN_PAPER_VALUE = 0.6;
const MAX_PAPER_VARIATION = 0.08;
const MIN_PAPER_FRACTION = 0.9;

/** Returns a grid of the picture's colors, without the print's white border if it has one. */
export function samplePicture({ data, width, height }: PixelBuffer): Rgb[] {
  const readCell = (column: number, row: number): Rgb => {
    const x = Math.floor(((column + 0.5) * width) / GRID_SIZE);
    const y = Math.floor(((row + 0.5) * height) / GRID_SIZE);
    const offset = (y * width + x) * 4;
    return [
      (data[offset] ?? 0) / 255,
      (data[offset + 1] ?? 0) / 255,
      (data[offset + 2] ?? 0) / 255,
    ];
  };
  const last = GRID_SIZE - 1;
  const borderWidths = [
    measureBorder((position, depth) => readCell(position, depth)),
    measureBorder((position, depth) => readCell(last - depth, position)),
    measureBorder((position, depth) => readCell(position, last - depth)),
    measureBorder((position, depth) => readCell(depth, position)),
  ];
  // Paper on only some sides is a pale sky or wall.
  const hasBorder = borderWidths.every(borderWidth => borderWidth > MARGIN);
  const [top = MARGIN, right = MARGIN, bottom = MARGIN, left = MARGIN] =
    hasBorder ? borderWidths.map(borderWidth => borderWidth + 1) : [];
  return range(top, GRID_SIZE - bottom).flatMap(row =>
    range(left, GRID_SIZE - right).map(column => readCell(column, row)),
  );
}

/** The depth, in cells from one side, of the first line after the margin that is not paper. */
function measureBorder(
  readCell: (position: number, depth: number) => Rgb,
): number {
  const positions = range(MARGIN, GRID_SIZE - MARGIN, 2);
  const [, paperGreen] = readCell(GRID_SIZE / 2, MARGIN);
  const isPaper = ([, green]: Rgb): boolean =>
    green > MIN_PAPER_VALUE &&
    Math.abs(green - paperGreen) < MAX_PAPER_VARIATION;
  return (
    range(MARGIN, MAX_BORDER_WIDTH).find(
      depth =>
        positions.filter(position => isPaper(readCell(position, depth)))
          .length <
        positions.length * MIN_PAPER_FRACTION,
    ) ?? MAX_BORDER_WIDTH
  );
}
