import { useIsFocused } from '@react-navigation/native';
import { compact, uniq, uniqBy } from 'es-toolkit';
import type { Connection } from '@/db/database';
import {
  countMomentsByCategory,
  listCategories,
} from '@/db/repositories/categories';
import {
  listFrequentPersonNames,
  listFrequentPlaces,
} from '@/db/repositories/search';
import { listDecades } from '@/db/repositories/timeline';
import { categories, moments, people } from '@/db/schema/records';
import type { Category } from '@/domain/category';
import { getPlaceLabel } from '@/domain/place';
import { useActiveStory } from '../stories/use-active-story';
import { useDatabaseQuery } from '../use-database-query';

const SUGGESTION_COUNT = 6;

interface SearchSuggestions {
  personNames: string[];
  placeNames: string[];
  decades: number[];
  categories: Category[];
}

/** Reads only while the screen is focused, so that it adds nothing to a save elsewhere. */
export function useSearchSuggestions(): SearchSuggestions | undefined {
  const { id: storyId } = useActiveStory();
  return useDatabaseQuery({
    key: ['searchSuggestions', storyId],
    tables: [categories, moments, people],
    isEnabled: useIsFocused(),
    keepsPreviousData: true,
    read: async connection => ({
      personNames: await listFrequentPersonNames(
        connection,
        storyId,
        SUGGESTION_COUNT,
      ),
      placeNames: await listPlaceNames(connection, storyId),
      decades: (await listDecades(connection, { storyId })).map(
        ({ decade }) => decade,
      ),
      categories: await listUsedCategories(connection, storyId),
    }),
  }).data;
}

async function listPlaceNames(
  connection: Connection,
  storyId: string,
): Promise<string[]> {
  const places = await listFrequentPlaces(
    connection,
    storyId,
    SUGGESTION_COUNT,
  );
  return uniq(compact(places.map(getPlaceLabel)));
}

/** Two phones can each add a category of the same name, and one query finds both. */
async function listUsedCategories(
  connection: Connection,
  storyId: string,
): Promise<Category[]> {
  const momentCounts = await countMomentsByCategory(connection, storyId);
  const allCategories = await listCategories(connection, storyId);
  return uniqBy(
    allCategories.filter(({ id }) => momentCounts.has(id)),
    ({ name }) => name,
  );
}
