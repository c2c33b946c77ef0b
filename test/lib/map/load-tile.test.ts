import { readdirSync, statSync } from 'node:fs';
import path from 'node:path';
import { range, sumBy } from 'es-toolkit';
import sharp from 'sharp';
import { getLabelRectangle, MAX_TEXT_SCALE } from '@/domain/map/labels';
import {
  isOverlapping,
  MAX_ZOOM,
  MIN_ZOOM,
  TILE_SIZE,
  toWorldPoint,
} from '@/domain/map/projection';
import { loadTile } from '@/lib/map/load-tile';
import { PROJECT_DIRECTORY } from '../../../dev/project-directory';
import { createTestServices } from '../../support/create-test-services';

async function loadTileAt(
  lat: number,
  lng: number,
  zoom: number,
  textScale = 1,
) {
  const point = toWorldPoint({ lat, lng });
  const [x, y] = [point.x * 2 ** zoom, point.y * 2 ** zoom];
  const tile = await loadTile(
    await createTestServices(),
    {
      zoom,
      column: Math.floor(x),
      row: Math.floor(y),
    },
    textScale,
  );
  return {
    tile,
    left: Math.floor((x % 1) * TILE_SIZE),
    top: Math.floor((y % 1) * TILE_SIZE),
  };
}

/** Rasterizes the tile, and reads the pixel at the coordinates. */
async function getSurface(lat: number, lng: number, zoom: number) {
  const { tile, left, top } = await loadTileAt(lat, lng, zoom);
  const { shapes, pathOrigin, pathScale } = tile;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${TILE_SIZE}" height="${TILE_SIZE}">
    <g transform="translate(${pathOrigin.x} ${pathOrigin.y}) scale(${pathScale})">
      <path fill="white" d="${shapes.land ?? ''}"/><path fill="black" d="${shapes.lakes ?? ''}"/>
    </g></svg>`;
  const [red] = await sharp(Buffer.from(svg))
    .extract({ left, top, width: 1, height: 1 })
    .raw()
    .toBuffer();
  return red > 127 ? 'land' : 'water';
}

describe.each([3, 6, 10])('loadTile at zoom %d', zoom => {
  it.each([
    ['York', 53.96, -1.087, 'land'],
    ['the North Sea', 55, 3, 'water'],
    ['Lake Victoria', -1, 33, 'water'],
    ['the Caspian Sea', 42, 50.5, 'water'],
    ['Viti Levu', -17.8, 178, 'land'],
    ['the Atlantic at the latitude of Fiji', -16.5, -20, 'water'],
    ['Chukotka, west of the antimeridian', 67, 179.5, 'land'],
    ['Chukotka, east of the antimeridian', 67, -177, 'land'],
    ['the Norwegian Sea at the latitude of Chukotka', 67, 0, 'water'],
    ['Antarctica', -80, 60, 'land'],
  ])('draws %s', async (_, lat, lng, expectedSurface) => {
    expect(await getSurface(lat, lng, zoom)).toBe(expectedSurface);
  });
});

describe('loadTile', () => {
  it('repeats the world to the west', async () => {
    const services = await createTestServices();
    const { shapes, labels } = await loadTile(services, {
      zoom: 8,
      column: 127,
      row: 81,
    });

    const copy = await loadTile(services, {
      zoom: 8,
      column: 127 - 256,
      row: 81,
    });

    expect(copy).toMatchObject({
      shapes,
      labels: labels.map(({ name }) => ({ name })),
    });
  });

  it.each([
    ['Portugal', 39.6, -8, 5],
    ['Lisbon', 38.717, -9.133, 6],
    ['Whitby', 54.488, -0.615, 9],
  ])('labels %s', async (name, lat, lng, zoom) => {
    const { tile } = await loadTileAt(lat, lng, zoom);

    expect(tile.labels).toContainEqual(expect.objectContaining({ name }));
  });

  it('enlarges its labels by textScale', async () => {
    const { tile } = await loadTileAt(38.717, -9.133, 7, 1.5);

    expect(tile.labels).toContainEqual(
      expect.objectContaining({ name: 'Lisbon', textScale: 1.5 }),
    );
  });

  it.each(
    range(MIN_ZOOM, MAX_ZOOM + 1).flatMap(zoom => [
      [zoom, 1],
      [zoom, MAX_TEXT_SCALE],
    ]),
  )(
    'overlaps no labels in the Ruhr at zoom %d and textScale %d',
    async (zoom, textScale) => {
      const { tile } = await loadTileAt(51.45, 7.01, zoom, textScale);

      const rectangles = tile.labels.map(getLabelRectangle);
      const overlapping = rectangles.filter((first, index) =>
        rectangles
          .slice(index + 1)
          .some(second => isOverlapping(first, second)),
      );
      expect(rectangles).not.toEqual([]);
      expect(overlapping).toEqual([]);
    },
  );
});

it('the bundled map is under 15 MB', () => {
  const directory = path.join(PROJECT_DIRECTORY, 'assets', 'map');

  expect(
    sumBy(
      readdirSync(directory),
      name => statSync(path.join(directory, name)).size,
    ),
  ).toBeLessThan(15_000_000);
});
