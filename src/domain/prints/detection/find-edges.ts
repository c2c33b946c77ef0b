import type { Size } from '@/domain/geometry';
import type { PixelBuffer } from '@/domain/pixels';
import type { Steps } from '@/domain/steps';

/** One value for each pixel, row by row. Edges are one pixel wide. */
export interface EdgeMap extends Size {
  /** The step across the edge in 8-bit levels, or 0 where there is no edge. */
  contrasts: Uint8Array;
  /** The direction of the edge's normal, in whole degrees from 0 to 179. */
  orientations: Uint8Array;
}

interface Gradients {
  x: Int16Array;
  y: Int16Array;
  squaredMagnitudes: Int32Array;
}

/** The Sobel operator's response to a step of one level. */
const SOBEL_GAIN = 4;
const MIN_CONTRAST = 3;
const MIN_SQUARED_MAGNITUDE = (MIN_CONTRAST * SOBEL_GAIN) ** 2;

/** Applies the Sobel operator to each colour channel, keeps the strongest response and thins it. */
export function* findEdges(pixels: PixelBuffer): Steps<EdgeMap> {
  const { width, height } = pixels;
  const pixelCount = width * height;
  const gradients: Gradients = {
    x: new Int16Array(pixelCount),
    y: new Int16Array(pixelCount),
    squaredMagnitudes: new Int32Array(pixelCount),
  };
  for (let row = 1; row < height - 1; row++) {
    for (let channel = 0; channel < 3; channel++) {
      updateGradients(pixels, row, channel, gradients);
    }
    yield;
  }
  const edges: EdgeMap = {
    width,
    height,
    contrasts: new Uint8Array(pixelCount),
    orientations: new Uint8Array(pixelCount),
  };
  for (let row = 1; row < height - 1; row++) {
    suppressNonMaxima(gradients, row, edges);
    yield;
  }
  return edges;
}

/** The kernel is separable, so each column's sum and difference serve three pixels. */
function updateGradients(
  { data, width }: PixelBuffer,
  row: number,
  channel: number,
  { x, y, squaredMagnitudes }: Gradients,
): void {
  const stride = width * 4;
  const rowStart = row * width;
  let leftSum = 0;
  let centerSum = 0;
  let leftDifference = 0;
  let centerDifference = 0;
  let offset = rowStart * 4 + channel;
  for (let column = 0; column < width; column++, offset += 4) {
    const above = data[offset - stride] ?? 0;
    const below = data[offset + stride] ?? 0;
    const rightSum = above + 2 * (data[offset] ?? 0) + below;
    const rightDifference = below - above;
    const gradientX = rightSum - leftSum;
    const gradientY = leftDifference + 2 * centerDifference + rightDifference;
    const squaredMagnitude = gradientX * gradientX + gradientY * gradientY;
    if (squaredMagnitude >= MIN_SQUARED_MAGNITUDE && column >= 2) {
      const index = rowStart + column - 1;
      if (squaredMagnitude > (squaredMagnitudes[index] ?? 0)) {
        squaredMagnitudes[index] = squaredMagnitude;
        x[index] = gradientX;
        y[index] = gradientY;
      }
    }
    leftSum = centerSum;
    centerSum = rightSum;
    leftDifference = centerDifference;
    centerDifference = rightDifference;
  }
}

/** Non-maximum suppression along the axis that is nearer to the gradient. */
function suppressNonMaxima(
  gradients: Gradients,
  row: number,
  { width, contrasts, orientations }: EdgeMap,
): void {
  const { x, y, squaredMagnitudes } = gradients;
  const rowEnd = (row + 1) * width;
  for (let index = row * width; index < rowEnd; index++) {
    const squaredMagnitude = squaredMagnitudes[index] ?? 0;
    if (squaredMagnitude === 0) continue;
    const gradientX = x[index] ?? 0;
    const gradientY = y[index] ?? 0;
    const step = gradientX * gradientX > gradientY * gradientY ? 1 : width;
    if (
      squaredMagnitude > (squaredMagnitudes[index - step] ?? 0) &&
      squaredMagnitude >= (squaredMagnitudes[index + step] ?? 0)
    ) {
      const contrast = Math.sqrt(squaredMagnitude) / SOBEL_GAIN;
      contrasts[index] = contrast > 255 ? 255 : contrast;
      orientations[index] = measureOrientation(
        gradients,
        index,
        step === 1 ? width : 1,
      );
    }
  }
}

/** Includes the two neighbours along the edge, because one pixel of an aliased edge can be 25 degrees off. */
function measureOrientation(
  { x, y }: Gradients,
  index: number,
  alongStep: number,
): number {
  const centerX = x[index] ?? 0;
  const centerY = y[index] ?? 0;
  let sumX = 0;
  let sumY = 0;
  for (let at = index - alongStep; at <= index + alongStep; at += alongStep) {
    const gradientX = x[at] ?? 0;
    const gradientY = y[at] ?? 0;
    // A neighbour's strongest channel may step the other way.
    const sign = gradientX * centerX + gradientY * centerY < 0 ? -1 : 1;
    sumX += sign * gradientX;
    sumY += sign * gradientY;
  }
  return ((Math.atan2(sumY, sumX) * 180) / Math.PI + 180.5) % 180;
}
