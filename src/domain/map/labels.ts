import type { Coordinates } from '../place';
import type { Point, Rect } from '@/domain/geometry';

export const LABEL_KINDS = ['country', 'city', 'town'] as const;
export type LabelKind = (typeof LABEL_KINDS)[number];

export interface MapLabel extends Coordinates {
  name: string;
  kind: LabelKind;
  /** The builder chooses it so that no two labels overlap at any zoom. */
  minZoom: number;
}

/** A label with its anchor in points. */
export interface PlacedLabel extends Point {
  name: string;
  kind: LabelKind;
  /** Puts a town's name to the left of its dot. */
  isFlipped?: boolean;
  /** Lowers the name from its dot, by at most `MAX_TEXT_SHIFT`. */
  textShiftY?: number;
  /** Enlarges the name. Defaults to 1. */
  textScale?: number;
}

/** `characterWidth` is an upper estimate of a name's mean advance, in points. */
export const LABEL_METRICS = {
  country: { fontSize: 12, characterWidth: 8.4 },
  city: { fontSize: 13, characterWidth: 7.8 },
  town: { fontSize: 12, characterWidth: 7 },
} satisfies Record<LabelKind, unknown>;

/** Closer in, a country's name would only displace its cities. */
const MAX_COUNTRY_ZOOM = 5;

/** The distance from a town's dot to the start of its name. */
export const LABEL_TEXT_OFFSET = 7;

/** At most 2, the enlargement that `getLabelZoom` makes space for. */
export const MAX_TEXT_SCALE = 1.6;
/** A name that is further from its dot would read as another place's. */
export const MAX_TEXT_SHIFT = 20;

const LABEL_HEIGHT = 16;
const DOT_CLEARANCE = 4;
const MIN_CITY_POPULATION = 100_000;

export function isLabelInZoomRange(
  { kind, minZoom }: MapLabel,
  zoom: number,
): boolean {
  return minZoom <= zoom && (kind !== 'country' || zoom <= MAX_COUNTRY_ZOOM);
}

/** Enlarged text takes the labels of the zoom below, which have twice the space at `zoom`. */
export function getLabelZoom(zoom: number, textScale: number): number {
  return textScale > 1 ? zoom - 1 : zoom;
}

export function getTownKind(population: number): LabelKind {
  return population >= MIN_CITY_POPULATION ? 'city' : 'town';
}

/** A country's name is centered on its anchor. A town's stands beside its dot there. */
export function getLabelRectangle(label: PlacedLabel): Rect {
  const { textScale = 1, textShiftY = 0 } = label;
  const textWidth =
    label.name.length * LABEL_METRICS[label.kind].characterWidth * textScale;
  const height = LABEL_HEIGHT * textScale;
  const row = { y: label.y + textShiftY - height / 2, height };
  if (label.kind === 'country') {
    return { ...row, x: label.x - textWidth / 2, width: textWidth };
  }
  const width = textWidth + LABEL_TEXT_OFFSET + 2 * DOT_CLEARANCE;
  const x = label.isFlipped
    ? label.x + DOT_CLEARANCE - width
    : label.x - DOT_CLEARANCE;
  return { ...row, x, width };
}

export function padRectangle(rectangle: Rect, padding: Point): Rect {
  return {
    x: rectangle.x - padding.x,
    y: rectangle.y - padding.y,
    width: rectangle.width + 2 * padding.x,
    height: rectangle.height + 2 * padding.y,
  };
}
