import { z } from 'zod';
import type { CoverInterior } from './cover-size';
import { storedSelectionSchema } from './moment-selection/selection';
import { BLEED_STYLES, TRIM_SIZE_NAMES, TRIM_SIZES } from './print-shop';
import { formatCount } from './text';

/** What the covers need to know of interior files that went to a shop, perhaps days ago. */
export const printOrderSchema = z.object({
  trimSize: z.enum(TRIM_SIZES),
  bleedStyle: z.enum(BLEED_STYLES),
  /** One for each volume. */
  pageCounts: z.array(z.number().int().positive()),
  /** The moments that can give a cover its photo and its quotation. */
  selection: storedSelectionSchema,
});
export type PrintOrder = z.infer<typeof printOrderSchema>;
export type Interiors = Omit<PrintOrder, 'selection'>;

export function getCoverInterior(
  { trimSize, bleedStyle, pageCounts }: Interiors,
  volumeIndex: number,
): CoverInterior {
  const pageCount = pageCounts[volumeIndex];
  if (pageCount === undefined) {
    throw new Error(
      `volumeIndex ${volumeIndex} exceeds ${pageCounts.length} volumes`,
    );
  }
  return { trimSize, bleedStyle, pageCount };
}

export function describePrintOrder({
  trimSize,
  pageCounts,
}: Interiors): string {
  const [pageCount = 0] = pageCounts;
  const extent =
    pageCounts.length > 1
      ? formatCount(pageCounts.length, 'volume')
      : formatCount(pageCount, 'page');
  return `${extent} of ${TRIM_SIZE_NAMES[trimSize]}`;
}
