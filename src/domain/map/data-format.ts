// The files of assets/map/, as tools/map/ writes them and the app reads them.
import { z } from 'zod';
import { coordinatesSchema } from '../schemas/place';
import { LABEL_KINDS } from './labels';

/** Deeper zooms scale these shapes, and take their labels from the town files. */
export const MAX_DATA_ZOOM = 6;

/** The edge of a tile in path units. */
export const TILE_EXTENT = 2048;

/** A pack holds a square of this many tiles on each side. */
const PACK_SIZE = 8;

export const TOWN_INDEX_FILE_NAME = 'town-index.json';
export const OVERVIEW_LABELS_FILE_NAME = 'overview-labels.json';

export interface TileAddress {
  zoom: number;
  column: number;
  row: number;
}

export function getTileKey({ zoom, column, row }: TileAddress): string {
  return `${zoom}/${column}/${row}`;
}

export function getPackFileName({ zoom, column, row }: TileAddress): string {
  return `tiles-${zoom}-${Math.floor(column / PACK_SIZE)}-${Math.floor(row / PACK_SIZE)}.json`;
}

export const shapeLayerSchema = z.enum([
  'land',
  'rivers',
  'lakes',
  'states',
  'borders',
]);
/** @public Used by tools/map/. */
export type ShapeLayer = z.infer<typeof shapeLayerSchema>;

/** The SVG path data of each layer that the tile has. */
const tileShapesSchema = z.partialRecord(shapeLayerSchema, z.string());
export type TileShapes = z.infer<typeof tileShapesSchema>;

/** By tile key. A tile of open sea has no entry. */
export const tilePackSchema = z.record(z.string(), tileShapesSchema);

export const townIndexSchema = z.array(
  z.object({
    fileName: z.string(),
    bounds: z.object({
      center: coordinatesSchema,
      latRadius: z.number(),
      lngRadius: z.number(),
    }),
  }),
);

export const townFileSchema = z
  .array(
    z.tuple([
      z.string(),
      z.string(),
      z.number(),
      z.number(),
      z.number(),
      z.number(),
    ]),
  )
  .transform(rows =>
    rows.map(([name, region, lat, lng, population, minZoom]) => ({
      name,
      region,
      lat,
      lng,
      population,
      minZoom,
    })),
  );
export type Town = z.output<typeof townFileSchema>[number];

export const overviewLabelsSchema = z
  .array(
    z.tuple([
      z.string(),
      z.enum(LABEL_KINDS),
      z.number(),
      z.number(),
      z.number(),
    ]),
  )
  .transform(rows =>
    rows.map(([name, kind, lat, lng, minZoom]) => ({
      name,
      kind,
      lat,
      lng,
      minZoom,
    })),
  );
