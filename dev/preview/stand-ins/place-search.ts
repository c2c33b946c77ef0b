import { deburr, once } from 'es-toolkit';
import { WORLD_BOUNDS } from '@/domain/map/geography';
import { formatTownName } from '@/domain/map/place-name';
import { listTowns } from '@/lib/map/list-towns';
import type { AssetReader } from '@/services/file-system';
import type { PlaceSearch } from '@/services/place-search';

const MAX_MATCH_COUNT = 10;

function normalizeText(text: string): string {
  return deburr(text).toLowerCase();
}

/** Answers from the bundled towns, largest first, where a phone asks Apple or Google. */
export function createTownPlaceSearch(assetReader: AssetReader): PlaceSearch {
  const loadEntries = once(async () => {
    const towns = await listTowns({ assetReader }, WORLD_BOUNDS);
    return towns
      .sort((first, second) => second.population - first.population)
      .map(town => ({ town, searchText: normalizeText(formatTownName(town)) }));
  });

  return {
    providerName: 'Apple',
    suggestPlaces: async text => {
      const prefix = normalizeText(text);
      return (await loadEntries())
        .filter(({ searchText }) => searchText.startsWith(prefix))
        .slice(0, MAX_MATCH_COUNT)
        .map(({ town }) => ({
          label: formatTownName(town),
          lat: town.lat,
          lng: town.lng,
        }));
    },
  };
}
