import { clamp } from 'es-toolkit';
import type { Point, Size } from '@/domain/geometry';
import type { Quad } from '@/domain/pixels';
import { createLine } from './line';
import type { Outline } from './outline';

/** Starts the outline at its top left corner, and scales it to fractions of the image. */
export function convertToQuad(outline: Outline, size: Size): Quad {
  // An outline's whole coordinates are the centres of pixels.
  const scalePoint = ({ x, y }: Point): Point => ({
    x: clamp((x + 0.5) / size.width, 0, 1),
    y: clamp((y + 0.5) / size.height, 0, 1),
  });
  const [a, b, c, d] = startAtTopLeft(outline);
  return [scalePoint(a), scalePoint(b), scalePoint(c), scalePoint(d)];
}

/** The top side is the one that points most nearly to the right. */
function startAtTopLeft([a, b, c, d]: Outline): Outline {
  const rotations: Outline[] = [
    [a, b, c, d],
    [b, c, d, a],
    [c, d, a, b],
    [d, a, b, c],
  ];
  const getRightwardComponent = ([start, end]: Outline): number =>
    createLine(start, end).direction.x;
  return rotations.reduce((best, rotation) =>
    getRightwardComponent(rotation) > getRightwardComponent(best)
      ? rotation
      : best,
  );
}
