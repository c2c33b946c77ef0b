import { clamp } from 'es-toolkit';
import type { ColorMatrix, PixelBuffer } from '../pixels';

const TAIL_FRACTION = 0.005;
const MAX_GAIN = 3;

/** Returns the colour transform that corrects a faded print's cast and contrast. */
export function computeReviveMatrix(pixels: PixelBuffer): ColorMatrix {
  const red = stretchChannel(pixels, 0);
  const green = stretchChannel(pixels, 1);
  const blue = stretchChannel(pixels, 2);
  return [
    [red.gain, 0, 0, red.offset],
    [0, green.gain, 0, green.offset],
    [0, 0, blue.gain, blue.offset],
  ];
}

function stretchChannel(
  { data }: PixelBuffer,
  channel: number,
): { gain: number; offset: number } {
  const values = data.filter((_, index) => index % 4 === channel).sort();
  const tailCount = Math.floor(values.length * TAIL_FRACTION);
  const low = (values[tailCount] ?? 0) / 255;
  const high = (values[values.length - 1 - tailCount] ?? 255) / 255;
  const gain = clamp(1 / (high - low), 1, MAX_GAIN);
  return { gain, offset: -low * gain };
}
