import type { Point, Size } from './geometry';

/** An upright image. `data` holds 4 bytes for each pixel (red, green, blue, alpha), row by row from the top. */
export interface PixelBuffer extends Size {
  data: Uint8Array;
}

/** Four corners, clockwise from the top left, as fractions of the upright image's width and height. */
export type Quad = [Point, Point, Point, Point];

/** The output channel is `red * r + green * g + blue * b + offset`, clamped to 0..1. */
export type ColorMatrixRow = [
  red: number,
  green: number,
  blue: number,
  offset: number,
];

/** The rows for red, green and blue. Applies to gamma-encoded sRGB values in 0..1, not to linear ones. */
export type ColorMatrix = [ColorMatrixRow, ColorMatrixRow, ColorMatrixRow];
