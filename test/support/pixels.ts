import type { Size } from '@/domain/geometry';
import type { PixelBuffer } from '@/domain/pixels';

/** Red, green and blue from 0 to 255. */
export type PixelColor = [number, number, number];

export function buildPixels(
  { width, height }: Size,
  getColor: (x: number, y: number) => PixelColor,
): PixelBuffer {
  const data = new Uint8Array(width * height * 4);
  for (let index = 0; index < width * height; index++) {
    const color = getColor(index % width, Math.floor(index / width));
    data.set([...color, 255], index * 4);
  }
  return { width, height, data };
}
