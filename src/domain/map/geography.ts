import type { Coordinates } from '../place';
import { toRadians, wrapOffset } from './projection';

const EARTH_RADIUS_KM = 6371;
const KM_PER_DEGREE = toRadians(EARTH_RADIUS_KM);
const COMPASS_DIRECTIONS = [
  'north',
  'north-east',
  'east',
  'south-east',
  'south',
  'south-west',
  'west',
  'north-west',
];

/** An area in degrees. It may extend past the antimeridian on either side. */
export interface GeoBounds {
  center: Coordinates;
  latRadius: number;
  lngRadius: number;
}

export const WORLD_BOUNDS: GeoBounds = {
  center: { lat: 0, lng: 0 },
  latRadius: 90,
  lngRadius: 180,
};

function getLongitudeOffset(from: Coordinates, to: Coordinates): number {
  return wrapOffset((to.lng - from.lng) / 360) * 360;
}

/** The great-circle distance, by the haversine formula. */
export function getDistanceKm(from: Coordinates, to: Coordinates): number {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(Math.min(haversine, 1)));
}

export function getCompassDirection(
  from: Coordinates,
  to: Coordinates,
): string {
  const eastOffset =
    getLongitudeOffset(from, to) * Math.cos(toRadians(from.lat));
  const octant = Math.round(
    Math.atan2(eastOffset, to.lat - from.lat) / (Math.PI / 4),
  );
  return COMPASS_DIRECTIONS.at(octant) ?? 'north';
}

export function getBoundsAround(
  center: Coordinates,
  radiusKm: number,
): GeoBounds {
  const latRadius = radiusKm / KM_PER_DEGREE;
  const lngRadius = latRadius / Math.cos(toRadians(center.lat));
  return { center, latRadius, lngRadius };
}

export function containsCoordinates(
  bounds: GeoBounds,
  coordinates: Coordinates,
): boolean {
  return (
    Math.abs(coordinates.lat - bounds.center.lat) <= bounds.latRadius &&
    Math.abs(getLongitudeOffset(bounds.center, coordinates)) <= bounds.lngRadius
  );
}

export function intersectsBounds(first: GeoBounds, second: GeoBounds): boolean {
  const grownBounds = {
    center: first.center,
    latRadius: first.latRadius + second.latRadius,
    lngRadius: first.lngRadius + second.lngRadius,
  };
  return containsCoordinates(grownBounds, second.center);
}
