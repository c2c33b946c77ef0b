import { useQuery } from '@tanstack/react-query';
import type { Town } from '@/domain/map/data-format';
import type { Coordinates } from '@/domain/place';
import { listTowns } from '@/lib/map/list-towns';
import { useServices } from '../use-services';

/** In degrees: what a phone's still map shows around its pin. */
const EXTENT = { latRadius: 1, lngRadius: 2 };

/** For labels only, so it returns no towns while they load or when they cannot be read. */
export function useNearbyTowns(coordinates: Coordinates): Town[] {
  const services = useServices();
  const { data: towns = [] } = useQuery({
    queryKey: ['nearbyTowns', coordinates],
    queryFn: () => listTowns(services, { center: coordinates, ...EXTENT }),
    throwOnError: false,
  });
  return towns;
}
