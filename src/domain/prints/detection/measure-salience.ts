import type { PixelBuffer } from '@/domain/pixels';
import type { EdgeMap } from './find-edges';

/** Returns how far the edge pixel at `index` stands out from its surroundings, from 0 to 1. */
export type MeasureSalience = (index: number) => number;

/** A print's edge has different colours at this distance on its two sides. */
const STEP_OFFSET = 3;
/** A thin line, such as wood grain or a shadow, does not, and its contrast is discounted. */
const THIN_LINE_WEIGHT = 0.5;
/** The contrast for a salience of 1 rises from the first to the second with the texture beside the edge. */
const MIN_FULL_CONTRAST = 4;
const MAX_FULL_CONTRAST = 24;
const TEXTURE_WEIGHT = 3;

/**
 * A faint edge with smooth paper on one side, such as a white border's, is as salient as a strong
 * one. A faint edge among others, as on the ribbed page of a self-adhesive album, is not.
 */
export function createSalienceMeter(
  { data }: PixelBuffer,
  { width, contrasts, orientations }: EdgeMap,
): MeasureSalience {
  const measureTexture = (index: number, step: number): number =>
    Math.max(
      contrasts[index + 2 * step] ?? 0,
      contrasts[index + 3 * step] ?? 0,
      contrasts[index + 4 * step] ?? 0,
    );

  return index => {
    const orientation = orientations[index] ?? 0;
    const step = orientation > 45 && orientation < 135 ? width : 1;
    const before = 4 * (index - STEP_OFFSET * step);
    const after = 4 * (index + STEP_OFFSET * step);
    const contrast = Math.max(
      THIN_LINE_WEIGHT * (contrasts[index] ?? 0),
      Math.abs((data[before] ?? 0) - (data[after] ?? 0)),
      Math.abs((data[before + 1] ?? 0) - (data[after + 1] ?? 0)),
      Math.abs((data[before + 2] ?? 0) - (data[after + 2] ?? 0)),
    );
    if (contrast >= MAX_FULL_CONTRAST) return 1;
    const texture = Math.min(
      measureTexture(index, step),
      measureTexture(index, -step),
    );
    const fullContrast = Math.min(
      MIN_FULL_CONTRAST + TEXTURE_WEIGHT * texture,
      MAX_FULL_CONTRAST,
    );
    return contrast < fullContrast ? contrast / fullContrast : 1;
  };
}
