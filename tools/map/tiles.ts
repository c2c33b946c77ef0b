import { range } from 'es-toolkit';
import GeoJSONVT, { type LegacyTile } from 'geojson-vt';
import {
  getPackFileName,
  getTileKey,
  MAX_DATA_ZOOM,
  shapeLayerSchema,
  TILE_EXTENT,
  type ShapeLayer,
  type TileAddress,
  type TileShapes,
} from '@/domain/map/data-format';
import { MIN_ZOOM } from '@/domain/map/projection';
import { readLayerGeometries } from './natural-earth';

const POLYGON_TYPE = 3;

const LAYER_MIN_ZOOMS: Record<ShapeLayer, number> = {
  land: MIN_ZOOM,
  borders: 2,
  lakes: 2,
  states: 3,
  rivers: 4,
};

/** Returns the content of every pack by file name, empty packs included. */
export function buildTilePacks(): Map<string, Record<string, TileShapes>> {
  const tileIndex = createTileIndex();
  const packs = new Map<string, Record<string, TileShapes>>();
  for (const address of listTileAddresses()) {
    const pack = packs.get(getPackFileName(address)) ?? {};
    packs.set(getPackFileName(address), pack);
    const tile = tileIndex.getTile(address.zoom, address.column, address.row);
    if (tile?.features.length) {
      pack[getTileKey(address)] = toTileShapes(tile, address.zoom);
    }
  }
  return packs;
}

function createTileIndex(): GeoJSONVT {
  const features = Object.entries(readLayerGeometries()).map(
    ([layer, geometry]) => ({
      type: 'Feature' as const,
      properties: { layer },
      geometry,
    }),
  );
  return new GeoJSONVT(
    { type: 'FeatureCollection', features },
    // The buffer keeps the stroke of a clipped edge outside the tile.
    { maxZoom: MAX_DATA_ZOOM, extent: TILE_EXTENT, tolerance: 4, buffer: 32 },
  );
}

function listTileAddresses(): TileAddress[] {
  return range(MIN_ZOOM, MAX_DATA_ZOOM + 1).flatMap(zoom =>
    range(2 ** zoom).flatMap(column =>
      range(2 ** zoom).map(row => ({ zoom, column, row })),
    ),
  );
}

function toTileShapes(tile: LegacyTile, zoom: number): TileShapes {
  const shapes: TileShapes = {};
  for (const feature of tile.features) {
    const layer = shapeLayerSchema.parse(feature.tags?.layer);
    if (feature.type === 1 || zoom < LAYER_MIN_ZOOMS[layer]) continue;
    const ending = feature.type === POLYGON_TYPE ? 'z' : '';
    const pathData = feature.geometry
      .map(line => toPathData(line, ending))
      .join('');
    shapes[layer] = (shapes[layer] ?? '') + pathData;
  }
  return shapes;
}

/** Uses relative steps, which are about half as long as absolute positions. */
function toPathData(line: [number, number][], ending: string): string {
  const [start, ...steps] = line
    .map(([x, y], index) => {
      const [previousX, previousY] = line[index - 1] ?? [0, 0];
      return `${x - previousX} ${y - previousY}`;
    })
    .filter((step, index) => index === 0 || step !== '0 0');
  if (steps.length === 0) return '';
  return `M${start}l${steps.join(' ')}${ending}`.replaceAll(' -', '-');
}
