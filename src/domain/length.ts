import { round } from 'es-toolkit';

export const LENGTH_UNITS = ['in', 'mm'] as const;
export type LengthUnit = (typeof LENGTH_UNITS)[number];

const UNITS_PER_INCH = { in: 1, mm: 25.4, cm: 2.54 };
const FRACTION_DIGIT_COUNTS = { in: 3, mm: 2 };

const NUMBER_PATTERN = /\d*[.,]?\d+/g;
/** A fraction, a negative number, or a number with two separators. */
const AMBIGUOUS_PATTERN = /\d\s*\/\s*\d|[¼-¾⅛-⅞]|^\s*[-−]|[.,]\d*[.,]\d/;
const PAIR_PATTERN = /^\D*[\d.,]+[^\d(]*[x×]\s*[\d.,]/i;
/** The first unit after a digit. A shop often repeats a length in a second unit. */
const UNIT_PATTERN = /\d\s*(?:(mm|milli)|(cm|centi)|(in|["”″]))/i;

/**
 * Returns the inches in typed or pasted `text`, or null. A unit in the text
 * overrides `defaultUnit`. Of a pair such as "12.5 x 9.25 in", `pairIndex` is read.
 */
export function parseLength(
  text: string,
  defaultUnit: LengthUnit,
  pairIndex: 0 | 1 = 0,
): number | null {
  const digits =
    text.match(NUMBER_PATTERN)?.[isLengthPair(text) ? pairIndex : 0];
  if (digits === undefined || AMBIGUOUS_PATTERN.test(text)) return null;
  const unit = findUnit(text) ?? defaultUnit;
  return Number(digits.replace(',', '.')) / UNITS_PER_INCH[unit];
}

export function isLengthPair(text: string): boolean {
  return PAIR_PATTERN.test(text);
}

function findUnit(text: string): keyof typeof UNITS_PER_INCH | null {
  const match = UNIT_PATTERN.exec(text);
  if (!match) return null;
  if (match[1]) return 'mm';
  return match[2] ? 'cm' : 'in';
}

/** Returns the number alone. */
export function formatLength(inches: number, unit: LengthUnit): string {
  return String(
    round(inches * UNITS_PER_INCH[unit], FRACTION_DIGIT_COUNTS[unit]),
  );
}
