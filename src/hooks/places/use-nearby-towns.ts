import { useQuery } from '@tanstack/react-query';
import type { Town } from '@/domain/map/data-format';
import { getBoundsAround } from '@/domain/map/geography';
import type { Coordinates } from '@/domain/place';
import { listTowns } from '@/lib/places/list-towns';
import { useServices } from '../use-services';

/** Half the width of a phone's still map at the equator, where it covers the most. */
const RADIUS_KM = 110;

/** For labels only, so it returns no towns while they load or when they cannot be read. */
export function useNearbyTowns(coordinates: Coordinates): Town[] {
  const services = useServices();
  const { data: towns = [] } = useQuery({
    queryKey: ['nearbyTowns', coordinates],
    queryFn: () => listTowns(services, getBoundsAround(coordinates, RADIUS_KM)),
    throwOnError: false,
  });
  return towns;
}
