import { z } from 'zod';
import {
  getCoverMargins,
  isHardbackSize,
  type CoverInterior,
  type CoverSize,
} from './cover-size';
import {
  formatLength,
  isLengthPair,
  LENGTH_UNITS,
  parseLength,
  type LengthUnit,
} from './length';
import { BLEED_INCHES, TRIM_SIZE_INCHES, TRIM_SIZE_NAMES } from './print-shop';
import { formatCount } from './text';

// All in inches.
/** A metric shop's bleed is 3 mm, which is a little under BLEED_INCHES. */
const MIN_MARGIN = 0.1;
const MAX_MARGIN = 1.25;
/** How much wider than tall the margins may be. A hardback's hinges add width. */
const MARGIN_DIFFERENCES = {
  paperback: { min: -0.02, max: 0.02 },
  hardback: { min: -0.15, max: 0.6 },
};
const PAGE_THICKNESS = { min: 0.0015, max: 0.005 };
const MAX_BOARD_THICKNESS = 0.6;
/** No cover is this wide in inches, or this narrow in millimeters. */
const UNIT_THRESHOLD = 60;

const inputSchema = z.object({
  unit: z.enum(LENGTH_UNITS),
  width: z.string(),
  height: z.string(),
  spineWidth: z.string(),
});
export type CoverSizeInput = z.infer<typeof inputSchema>;

interface SizeProblem {
  field: keyof CoverSize;
  message: string;
}

/** Parses the size that a shop states, and refuses one that cannot enclose `interior`. */
export function createCoverSizeSchema(
  interior: CoverInterior,
): z.ZodType<CoverSize, CoverSizeInput> {
  return inputSchema.transform((input, context) => {
    const report = ({ field, message }: SizeProblem): void =>
      context.addIssue({ code: 'custom', path: [field], message });
    const parseField = (
      field: keyof CoverSize,
      text: string,
    ): number | null => {
      const inches = parseLength(text, input.unit, field === 'height' ? 1 : 0);
      if (inches === null) report({ field, message: describeUnreadable(text) });
      return inches;
    };
    const width = parseField('width', input.width);
    const height = parseField(
      'height',
      input.height || (isLengthPair(input.width) ? input.width : ''),
    );
    const spineWidth = parseField('spineWidth', input.spineWidth);
    if (width === null || height === null || spineWidth === null)
      return z.NEVER;

    const size = { width, height, spineWidth };
    const problem =
      findEntryProblem(size, input.unit) ??
      findHeightProblem(size, interior, input.unit) ??
      findSpineProblem(size, interior) ??
      findWidthProblem(size, interior, input.unit);
    if (problem) report(problem);
    return size;
  });
}

function describeUnreadable(text: string): string {
  return text.trim() === ''
    ? 'Type the figure that your shop gives.'
    : 'Type this as one number, such as 9.25.';
}

function findEntryProblem(
  { width, height }: CoverSize,
  unit: LengthUnit,
): SizeProblem | null {
  const field = 'width';
  if (unit === 'in' && width > UNIT_THRESHOLD && height > UNIT_THRESHOLD) {
    return {
      field,
      message: 'These look like millimetres. Choose Millimetres above.',
    };
  }
  if (unit === 'mm' && Number(formatLength(width, unit)) < UNIT_THRESHOLD) {
    return {
      field,
      message:
        'That’s too small for millimetres. If your shop gives inches, choose Inches above.',
    };
  }
  return null;
}

function findHeightProblem(
  size: CoverSize,
  { trimSize }: CoverInterior,
  unit: LengthUnit,
): SizeProblem | null {
  const field = 'height';
  const name = TRIM_SIZE_NAMES[trimSize];
  const trim = TRIM_SIZE_INCHES[trimSize];
  const margin = getCoverMargins(size, trimSize).y;
  if (margin < MIN_MARGIN) {
    const minHeight = formatLength(trim.height + 2 * BLEED_INCHES, unit);
    return {
      field,
      message: `Too short for ${name} pages, which need at least ${minHeight} ${unit}. Use the total size, with the edge that is trimmed off.`,
    };
  }
  if (margin <= MAX_MARGIN) return null;
  return {
    field,
    message:
      size.height > size.width
        ? 'The width and the height look swapped. The whole cover is wider than it is tall.'
        : `Too tall for ${name} pages. Check that you chose this book size at the shop.`,
  };
}

/** A stapled or coil-bound book has no spine, so 0 is valid. */
function findSpineProblem(
  { spineWidth }: CoverSize,
  { pageCount }: CoverInterior,
): SizeProblem | null {
  const isThin = spineWidth > 0 && spineWidth < pageCount * PAGE_THICKNESS.min;
  const isThick =
    spineWidth > pageCount * PAGE_THICKNESS.max + MAX_BOARD_THICKNESS;
  if (!isThin && !isThick) return null;
  return {
    field: 'spineWidth',
    message: `Too ${isThin ? 'thin' : 'thick'} for ${formatCount(pageCount, 'page')}. Check the figure and its unit.`,
  };
}

function findWidthProblem(
  size: CoverSize,
  { trimSize }: CoverInterior,
  unit: LengthUnit,
): SizeProblem | null {
  const { x, y } = getCoverMargins(size, trimSize);
  const { min, max } =
    MARGIN_DIFFERENCES[
      isHardbackSize(size, trimSize) ? 'hardback' : 'paperback'
    ];
  if (x - y >= min && x - y <= max) return null;
  const expectedWidth = formatLength(size.width + 2 * (y - x), unit);
  const cause = `for ${TRIM_SIZE_NAMES[trimSize]} pages with this spine, which need about ${expectedWidth} ${unit}`;
  return {
    field: 'width',
    message:
      x < y
        ? `Too narrow ${cause}. Use the width of the back, spine and front together.`
        : `Too wide ${cause}. Check the spine too. Heartwood can’t make a jacket with flaps.`,
  };
}
