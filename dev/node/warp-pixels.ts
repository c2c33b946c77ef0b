import { clamp } from 'es-toolkit';
import type { Point, Size } from '@/domain/geometry';
import type { ColorMatrix, PixelBuffer, Quad } from '@/domain/pixels';

/** Maps `quad` of `source` onto a rectangle of `size`, with bilinear sampling. */
export function warpPixels(
  source: PixelBuffer,
  quad: Quad,
  { width, height }: Size,
): PixelBuffer {
  const projectPoint = createProjection(quad);
  const data = new Uint8Array(width * height * 4);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const point = projectPoint((x + 0.5) / width, (y + 0.5) / height);
      samplePixel(source, point, data, (y * width + x) * 4);
    }
  }
  return { width, height, data };
}

/** Changes `data` in place. */
export function applyColorMatrix(data: Uint8Array, matrix: ColorMatrix): void {
  const channels = new Uint8ClampedArray(
    data.buffer,
    data.byteOffset,
    data.length,
  );
  for (let index = 0; index < data.length; index += 4) {
    const red = data[index] ?? 0;
    const green = data[index + 1] ?? 0;
    const blue = data[index + 2] ?? 0;
    matrix.forEach((row, channel) => {
      channels[index + channel] =
        row[0] * red + row[1] * green + row[2] * blue + row[3] * 255;
    });
  }
}

/** The homography from the unit square to `quad` (Heckbert, 1989). */
export function createProjection([p0, p1, p2, p3]: Quad): (
  u: number,
  v: number,
) => Point {
  const sumX = p0.x - p1.x + p2.x - p3.x;
  const sumY = p0.y - p1.y + p2.y - p3.y;
  const determinant =
    (p1.x - p2.x) * (p3.y - p2.y) - (p3.x - p2.x) * (p1.y - p2.y);
  const g = (sumX * (p3.y - p2.y) - sumY * (p3.x - p2.x)) / determinant;
  const h = (sumY * (p1.x - p2.x) - sumX * (p1.y - p2.y)) / determinant;
  return (u, v) => {
    const weight = g * u + h * v + 1;
    const weight0 = (1 - u - v) / weight;
    const weight1 = ((g + 1) * u) / weight;
    const weight3 = ((h + 1) * v) / weight;
    return {
      x: weight0 * p0.x + weight1 * p1.x + weight3 * p3.x,
      y: weight0 * p0.y + weight1 * p1.y + weight3 * p3.y,
    };
  };
}

/** Beyond its edges, `source` repeats its outermost pixels. */
function samplePixel(
  { data, width, height }: PixelBuffer,
  point: Point,
  output: Uint8Array,
  outputIndex: number,
): void {
  const x = clamp(point.x * width - 0.5, 0, width - 1);
  const y = clamp(point.y * height - 0.5, 0, height - 1);
  const rightWeight = x % 1;
  const lowerWeight = y % 1;
  const start = ((y - lowerWeight) * width + x - rightWeight) * 4;
  const interpolateRow = (index: number): number =>
    (data[index] ?? 0) * (1 - rightWeight) +
    (data[index + 4] ?? 0) * rightWeight;
  for (let channel = 0; channel < 4; channel++) {
    const index = Math.round(start) + channel;
    output[outputIndex + channel] =
      interpolateRow(index) * (1 - lowerWeight) +
      interpolateRow(index + width * 4) * lowerWeight +
      0.5;
  }
}
