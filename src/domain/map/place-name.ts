import { minBy } from 'es-toolkit';
import type { Coordinates } from '../place';
import type { Town } from './data-format';
import { getCompassDirection, getDistanceKm } from './geography';

const PEOPLE_PER_SQUARE_KM = 2000;
/** Allows for a village's spread, and for its listed position being off-center. */
const MIN_TOWN_RADIUS_KM = 1.5;
const MAX_NEAR_DISTANCE_KM = 30;
const KM_PER_MILE = 1.609;

/** Formats "Lisbon, Portugal", and "Singapore" where both names are the same. */
export function formatTownName({ name, region }: Town): string {
  return name === region ? name : `${name}, ${region}`;
}

/** Formats "48.9° S 123.4° W". */
export function formatCoordinates({ lat, lng }: Coordinates): string {
  const latitude = `${Math.abs(lat).toFixed(1)}° ${lat < 0 ? 'S' : 'N'}`;
  const longitude = `${Math.abs(lng).toFixed(1)}° ${lng < 0 ? 'W' : 'E'}`;
  return `${latitude} ${longitude}`;
}

/**
 * Names `coordinates` after one of `towns`, or returns null when it is empty.
 * Each town is a disc whose area follows its population, so that a city wins
 * against a nearer suburb, and a village just outside the city keeps its name.
 */
export function describeLocation(
  coordinates: Coordinates,
  towns: Town[],
): string | null {
  const candidates = towns.map(town => ({
    town,
    distanceKm: getDistanceKm(town, coordinates),
    radiusKm:
      MIN_TOWN_RADIUS_KM +
      Math.sqrt(town.population / PEOPLE_PER_SQUARE_KM / Math.PI),
  }));
  const enclosing = minBy(
    candidates.filter(({ distanceKm, radiusKm }) => distanceKm <= radiusKm),
    ({ distanceKm, radiusKm }) => distanceKm / radiusKm,
  );
  if (enclosing) return formatTownName(enclosing.town);

  const nearest = minBy(
    candidates,
    ({ distanceKm, radiusKm }) => distanceKm - radiusKm,
  );
  if (!nearest) return null;
  const { town, distanceKm, radiusKm } = nearest;
  if (distanceKm - radiusKm <= MAX_NEAR_DISTANCE_KM) {
    return `Near ${formatTownName(town)}`;
  }
  const mileCount = Math.round(distanceKm / KM_PER_MILE / 10) * 10;
  const direction = getCompassDirection(town, coordinates);
  return `${mileCount} miles ${direction} of ${formatTownName(town)}`;
}
