import {
  TOWN_INDEX_FILE_NAME,
  townFileSchema,
  townIndexSchema,
  type Town,
} from '@/domain/map/data-format';
import {
  containsCoordinates,
  intersectsBounds,
  type GeoBounds,
} from '@/domain/map/geography';
import type { AppServices } from '../app-services';
import { createMapFileReader } from './map-files';

const readTownIndex = createMapFileReader(townIndexSchema, 1);
const readTownFile = createMapFileReader(townFileSchema, 48);

/** Lists the bundled towns within `bounds`, reading only the files that intersect it. */
export async function listTowns(
  { assetReader }: Pick<AppServices, 'assetReader'>,
  bounds: GeoBounds,
): Promise<Town[]> {
  const index = await readTownIndex(assetReader, TOWN_INDEX_FILE_NAME);
  const files = await Promise.all(
    index
      .filter(entry => intersectsBounds(entry.bounds, bounds))
      .map(entry => readTownFile(assetReader, entry.fileName)),
  );
  return files.flatMap(towns =>
    towns.filter(town => containsCoordinates(bounds, town)),
  );
}
