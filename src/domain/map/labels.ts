import type { Coordinates } from '../place';
import type { Point, Rectangle } from './projection';

export const LABEL_KINDS = ['country', 'city', 'town'] as const;
export type LabelKind = (typeof LABEL_KINDS)[number];

export interface MapLabel extends Coordinates {
  name: string;
  kind: LabelKind;
  /** The builder chooses it so that no two labels overlap at any zoom. */
  minZoom: number;
}

/** `characterWidth` is an upper estimate of a name's mean advance, in points. */
export const LABEL_METRICS = {
  country: { fontSize: 11, characterWidth: 8.4 },
  city: { fontSize: 13, characterWidth: 7.8 },
  town: { fontSize: 12, characterWidth: 7 },
} satisfies Record<LabelKind, unknown>;

/** The distance from a town's dot to the start of its name. */
export const LABEL_TEXT_OFFSET = 7;

const LABEL_HEIGHT = 16;
const DOT_CLEARANCE = 4;
const MIN_CITY_POPULATION = 100_000;

export function getTownKind(population: number): LabelKind {
  return population >= MIN_CITY_POPULATION ? 'city' : 'town';
}

/** A country's name is centered on `anchor`. A town's follows its dot at `anchor`. */
export function getLabelRectangle(
  { name, kind }: Pick<MapLabel, 'name' | 'kind'>,
  anchor: Point,
): Rectangle {
  const textWidth = name.length * LABEL_METRICS[kind].characterWidth;
  const horizontalExtent =
    kind === 'country'
      ? { x: anchor.x - textWidth / 2, width: textWidth }
      : {
          x: anchor.x - DOT_CLEARANCE,
          width: textWidth + LABEL_TEXT_OFFSET + 2 * DOT_CLEARANCE,
        };
  return {
    ...horizontalExtent,
    y: anchor.y - LABEL_HEIGHT / 2,
    height: LABEL_HEIGHT,
  };
}
