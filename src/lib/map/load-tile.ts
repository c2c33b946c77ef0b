import {
  getPackFileName,
  getTileKey,
  MAX_DATA_ZOOM,
  OVERVIEW_LABELS_FILE_NAME,
  overviewLabelsSchema,
  TILE_EXTENT,
  tilePackSchema,
  type TileAddress,
  type TileShapes,
} from '@/domain/map/data-format';
import { containsCoordinates, type GeoBounds } from '@/domain/map/geography';
import {
  getLabelRectangle,
  getLabelZoom,
  getTownKind,
  isLabelInZoomRange,
  MAX_TEXT_SHIFT,
  type MapLabel,
  type PlacedLabel,
} from '@/domain/map/labels';
import {
  getWorldSize,
  MIN_ZOOM,
  isOverlapping,
  TILE_SIZE,
  toCoordinates,
  toWorldPoint,
  wrapColumn,
  wrapOffset,
} from '@/domain/map/projection';
import { getTileCorner, type Tile } from '@/domain/map/tiles';
import type { AppServices } from '../app-services';
import { listTowns } from './list-towns';
import { createMapFileReader } from './map-files';

type MapServices = Pick<AppServices, 'assetReader'>;

/** In tiles: how far outside a tile a label can be anchored and still overlap it. */
const LABEL_MARGIN = { x: 1.5, y: 0.12 };

/** A viewport taller than the world shows Antarctica continuing below it. */
const SOLID_LAND: TileShapes = { land: 'M-32-32h2112v2112h-2112z' };

const readTilePack = createMapFileReader(tilePackSchema, 16);
const readOverviewLabels = createMapFileReader(overviewLabelsSchema, 1);

export async function loadTile(
  services: MapServices,
  address: TileAddress,
  textScale = 1,
): Promise<Tile> {
  const dataZoom = Math.min(address.zoom, MAX_DATA_ZOOM);
  const magnification = 2 ** (address.zoom - dataZoom);
  const [shapes, labels] = await Promise.all([
    loadShapes(services, {
      zoom: dataZoom,
      column: wrapColumn(
        Math.floor(address.column / magnification),
        2 ** dataZoom,
      ),
      row: Math.floor(address.row / magnification),
    }),
    // No zoom below MIN_ZOOM has labels to enlarge.
    loadLabels(services, address, address.zoom > MIN_ZOOM ? textScale : 1),
  ]);
  return {
    address,
    shapes,
    pathScale: (TILE_SIZE * magnification) / TILE_EXTENT,
    pathOrigin: {
      x: -wrapColumn(address.column, magnification) * TILE_SIZE,
      y: -(address.row % magnification) * TILE_SIZE,
    },
    labels,
  };
}

async function loadShapes(
  { assetReader }: MapServices,
  address: TileAddress,
): Promise<TileShapes> {
  if (address.row >= 2 ** address.zoom) return SOLID_LAND;
  const pack = await readTilePack(assetReader, getPackFileName(address));
  return pack[getTileKey(address)] ?? {};
}

async function loadLabels(
  services: MapServices,
  address: TileAddress,
  textScale: number,
): Promise<PlacedLabel[]> {
  const labels = await listLabels(
    services,
    getLabelBounds(address, textScale),
    getLabelZoom(address.zoom, textScale),
  );
  const worldSize = getWorldSize(address.zoom);
  const center = getTileCorner({
    ...address,
    column: address.column + 0.5,
    row: address.row + 0.5,
  });
  // A name that is lowered clear of a marker can overlap the tile below its own.
  const tileRectangle = {
    x: 0,
    y: -MAX_TEXT_SHIFT,
    width: TILE_SIZE,
    height: TILE_SIZE + MAX_TEXT_SHIFT,
  };
  return labels
    .map(({ name, kind, lat, lng }) => {
      const point = toWorldPoint({ lat, lng });
      const x = wrapOffset(point.x - center.x) * worldSize + TILE_SIZE / 2;
      const y = (point.y - center.y) * worldSize + TILE_SIZE / 2;
      return { name, kind, x, y, textScale };
    })
    .filter(label => isOverlapping(getLabelRectangle(label), tileRectangle));
}

async function listLabels(
  services: MapServices,
  bounds: GeoBounds,
  zoom: number,
): Promise<MapLabel[]> {
  if (zoom <= MAX_DATA_ZOOM) {
    const labels = await readOverviewLabels(
      services.assetReader,
      OVERVIEW_LABELS_FILE_NAME,
    );
    return labels.filter(
      label =>
        isLabelInZoomRange(label, zoom) && containsCoordinates(bounds, label),
    );
  }
  const towns = await listTowns(services, bounds);
  return towns
    .filter(town => town.minZoom <= zoom)
    .map(town => ({ ...town, kind: getTownKind(town.population) }));
}

function getLabelBounds(
  { zoom, column, row }: TileAddress,
  textScale: number,
): GeoBounds {
  const marginY = LABEL_MARGIN.y * textScale;
  const [north, south] = [row - marginY, row + 1 + marginY];
  const top = toCoordinates(
    getTileCorner({ zoom, column: column + 0.5, row: north }),
  );
  const bottom = toCoordinates(getTileCorner({ zoom, column, row: south }));
  return {
    center: { lat: (top.lat + bottom.lat) / 2, lng: top.lng },
    latRadius: (top.lat - bottom.lat) / 2,
    lngRadius: ((0.5 + LABEL_MARGIN.x * textScale) * 360) / 2 ** zoom,
  };
}
