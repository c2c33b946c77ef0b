import { useIsFocused } from '@react-navigation/native';
import { compact, uniq } from 'es-toolkit';
import {
  listDecades,
  listFrequentPersonNames,
  listFrequentPlaces,
} from '@/db/repositories/search';
import type { Connection } from '@/db/database';
import { getShortPlaceName } from '@/domain/place';
import { moments, people } from '@/db/schema/records';
import { useActiveStory } from '../stories/use-active-story';
import { useDatabaseQuery } from '../use-database-query';

const SUGGESTION_COUNT = 6;

export interface SearchSuggestions {
  personNames: string[];
  placeNames: string[];
  decades: number[];
}

/** Reads only while the screen is focused, so that it adds nothing to a save elsewhere. */
export function useSearchSuggestions(): SearchSuggestions | undefined {
  const { id: storyId } = useActiveStory();
  return useDatabaseQuery({
    key: ['searchSuggestions', storyId],
    tables: [moments, people],
    isEnabled: useIsFocused(),
    keepsPreviousData: true,
    read: async connection => ({
      personNames: await listFrequentPersonNames(
        connection,
        storyId,
        SUGGESTION_COUNT,
      ),
      placeNames: await listPlaceNames(connection, storyId),
      decades: await listDecades(connection, storyId),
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
  return uniq(compact(places.map(getShortPlaceName)));
}
