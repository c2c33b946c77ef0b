import type { Size } from '@/domain/geometry';
import type { Quad } from '@/domain/pixels';
import {
  DETECTION_SIZE,
  detectPrints,
} from '@/domain/prints/detection/detect-prints';
import type { AppServices } from '../app-services';
import { rethrowImageError } from '../photos/photo-errors';
import { runInSlices } from '../time-slicing';

/** Returns the prints in the picture at `path`, which may be none, and the picture's upright size. */
export async function findPrints(
  { imageProcessor }: Pick<AppServices, 'imageProcessor'>,
  path: string,
  signal: AbortSignal,
): Promise<{ quads: Quad[]; sourceSize: Size }> {
  const pixels = await imageProcessor
    .readPixels(path, DETECTION_SIZE)
    .catch((error: unknown) => rethrowImageError(error, path));
  const quads = await runInSlices(detectPrints(pixels), signal);
  return { quads, sourceSize: pixels.sourceSize };
}
