import {
  keepPreviousData,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import {
  listTileAddresses,
  type Tile,
  type TileRange,
} from '@/domain/map/tiles';
import { loadTile } from '@/lib/map/load-tile';
import { useServices } from '../use-services';
import { useMapTextScale } from './use-map-text-scale';

const TILE_OPTIONS = { gcTime: 30_000, structuralSharing: false };

/**
 * Returns the last range's tiles until all of `tileRange` has loaded. A tile keeps
 * its identity from one range to the next, so it is not drawn again.
 */
export function useTiles(
  tileRange: TileRange,
  options: { throwOnError: boolean },
): Tile[] {
  const services = useServices();
  const queryClient = useQueryClient();
  const textScale = useMapTextScale();
  const { data: tiles = [] } = useQuery({
    ...TILE_OPTIONS,
    ...options,
    queryKey: ['mapTiles', tileRange, textScale],
    placeholderData: keepPreviousData,
    queryFn: () =>
      Promise.all(
        listTileAddresses(tileRange).map(address =>
          queryClient.query({
            ...TILE_OPTIONS,
            queryKey: ['mapTile', address, textScale],
            queryFn: () => loadTile(services, address, textScale),
          }),
        ),
      ),
  });
  return tiles;
}
