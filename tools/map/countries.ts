import { chunk, maxBy, round, sumBy, uniqBy } from 'es-toolkit';
import type { Position } from 'geojson';
import { getLabelRectangle, type MapLabel } from '@/domain/map/labels';
import {
  MIN_ZOOM,
  TILE_SIZE,
  toCoordinates,
  toWorldPoint,
  type WorldPoint,
} from '@/domain/map/projection';
import { readCountryOutlines } from './natural-earth';
import { getCountryName } from './region-names';

/** A name may be this many times as wide as a square of its country's area. */
const MAX_OVERHANG_RATIO = 2;

interface Edge {
  start: WorldPoint;
  end: WorldPoint;
}

/** Lists a label for each country's mainland, largest first. `minZoom` is where it fits. */
export function listCountryLabels(): MapLabel[] {
  const countries = readCountryOutlines()
    .map(({ code, rings }) => {
      const edges = maxBy(rings.map(listEdges), getArea) ?? [];
      return { name: getCountryName(code), edges, area: getArea(edges) };
    })
    .filter(({ area }) => area > 0)
    .sort((first, second) => second.area - first.area);

  return uniqBy(countries, ({ name }) => name).map(({ name, edges, area }) => {
    const { lat, lng } = toCoordinates(findInteriorPoint(edges));
    const { width } = getLabelRectangle({ name, kind: 'country', x: 0, y: 0 });
    const availableWidth = Math.sqrt(area) * TILE_SIZE * MAX_OVERHANG_RATIO;
    const minZoom = Math.max(
      MIN_ZOOM,
      Math.ceil(Math.log2(width / availableWidth)),
    );
    return {
      name,
      kind: 'country',
      lat: round(lat, 3),
      lng: round(lng, 3),
      minZoom,
    };
  });
}

function listEdges(ring: Position[]): Edge[] {
  const points = ring.map(([lng = 0, lat = 0]) => toWorldPoint({ lat, lng }));
  return points.map((end, index) => ({
    start: points.at(index - 1) ?? end,
    end,
  }));
}

function getCrossProduct({ start, end }: Edge): number {
  return start.x * end.y - end.x * start.y;
}

function getArea(edges: Edge[]): number {
  return Math.abs(sumBy(edges, getCrossProduct)) / 2;
}

/** The middle of the widest span at the centroid's latitude: a centroid can lie abroad. */
function findInteriorPoint(edges: Edge[]): WorldPoint {
  const y =
    sumBy(edges, edge => (edge.start.y + edge.end.y) * getCrossProduct(edge)) /
    (3 * sumBy(edges, getCrossProduct));
  const crossings = edges
    .filter(({ start, end }) => start.y < y !== end.y < y)
    .map(
      ({ start, end }) =>
        start.x + ((y - start.y) / (end.y - start.y)) * (end.x - start.x),
    )
    .sort((first, second) => first - second);
  const [left = 0, right = 0] =
    maxBy(chunk(crossings, 2), ([start = 0, end = 0]) => end - start) ?? [];
  return { x: (left + right) / 2, y };
}
