import { medianBy } from 'es-toolkit';
import type { Point } from '@/domain/geometry';
import type { PixelBuffer } from '@/domain/pixels';

/** Opponent channels in 8-bit levels. They separate lightness, which shadows change, from hue. */
export interface Color {
  lightness: number;
  redness: number;
  yellowness: number;
}

/** The colour of the pixel that is nearest to `point`. */
export function readColor(
  { data, width, height }: PixelBuffer,
  { x, y }: Point,
): Color {
  const column = x < 0 ? 0 : x > width - 1 ? width - 1 : (x + 0.5) | 0;
  const row = y < 0 ? 0 : y > height - 1 ? height - 1 : (y + 0.5) | 0;
  const offset = (row * width + column) * 4;
  const red = data[offset] ?? 0;
  const green = data[offset + 1] ?? 0;
  const blue = data[offset + 2] ?? 0;
  return {
    lightness: (red + green + blue) / 3,
    redness: red - green,
    yellowness: (red + green) / 2 - blue,
  };
}

export function getColorDistance(
  first: Color,
  second: Color,
  lightnessWeight = 1,
): number {
  const lightness = (first.lightness - second.lightness) * lightnessWeight;
  const redness = first.redness - second.redness;
  const yellowness = first.yellowness - second.yellowness;
  return Math.sqrt(
    lightness * lightness + redness * redness + yellowness * yellowness,
  );
}

export function subtractColors(first: Color, second: Color): Color {
  return {
    lightness: first.lightness - second.lightness,
    redness: first.redness - second.redness,
    yellowness: first.yellowness - second.yellowness,
  };
}

export function getColorNorm({
  lightness,
  redness,
  yellowness,
}: Color): number {
  return Math.hypot(lightness, redness, yellowness);
}

export function getMedianColor(colors: Color[]): Color {
  return {
    lightness: medianBy(colors, color => color.lightness),
    redness: medianBy(colors, color => color.redness),
    yellowness: medianBy(colors, color => color.yellowness),
  };
}
