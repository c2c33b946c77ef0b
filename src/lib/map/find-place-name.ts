import { getBoundsAround } from '@/domain/map/geography';
import { describeLocation, formatCoordinates } from '@/domain/map/place-name';
import type { Coordinates } from '@/domain/place';
import type { AppServices } from '../app-services';
import { listTowns } from './list-towns';

/** The first exceeds the radius of a very large city. */
const SEARCH_RADII_KM = [50, 400];

/**
 * Names a location offline: "Lisbon, Portugal", "Near Whitby, England",
 * "60 miles north of Alice Springs, Australia" or, in mid-ocean, its coordinates.
 */
export async function findPlaceName(
  services: Pick<AppServices, 'assetReader'>,
  coordinates: Coordinates,
): Promise<string> {
  for (const radiusKm of SEARCH_RADII_KM) {
    const towns = await listTowns(
      services,
      getBoundsAround(coordinates, radiusKm),
    );
    const name = describeLocation(coordinates, towns);
    if (name !== null) return name;
  }
  return formatCoordinates(coordinates);
}
