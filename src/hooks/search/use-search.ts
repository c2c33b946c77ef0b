import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { getTableName } from 'drizzle-orm';
import { useMemo } from 'react';
import { INDEXED_TABLES } from '@/db/repositories/index-queue';
import { MOMENT_DETAILS_TABLES } from '@/db/repositories/moments';
import { people } from '@/db/schema/records';
import {
  listPersonEntries,
  type PersonEntry,
} from '@/domain/family/people-list';
import { parseQuery } from '@/domain/search/query';
import { filterEntries } from '@/domain/search/text-filter';
import type { Portraits } from '@/lib/family/read-portraits';
import { searchKeywords } from '@/lib/search/keyword-search';
import { searchMeaning, type MeaningResult } from '@/lib/search/meaning-search';
import {
  readMomentResults,
  type MomentResult,
} from '@/lib/search/search-results';
import { useFamily } from '../family/use-family';
import { useActiveStory } from '../stories/use-active-story';
import { useDatabaseQuery } from '../use-database-query';
import { useServices } from '../use-services';

export interface KeywordResult {
  /** The query that `momentIds` answer, which typing may have left behind. */
  query: string;
  momentIds: string[];
}

export function useKeywordSearch(query: string): KeywordResult | undefined {
  const services = useServices();
  return useSearchQuery('keywordSearch', query, async storyId => ({
    query,
    momentIds: await searchKeywords(services, storyId, query),
  }));
}

/** Runs apart from the keyword search, so that matches never wait for it. */
export function useMeaningSearch(query: string): MeaningResult | undefined {
  const services = useServices();
  return useSearchQuery('meaningSearch', query, (storyId, signal) =>
    searchMeaning(services, storyId, query, signal),
  );
}

/** True until the model fails to load. Asking loads it before the first keystroke. */
export function useIsMeaningAvailable(): boolean {
  return useMeaningSearch('')?.isAvailable ?? true;
}

export interface PersonResult {
  entries: PersonEntry[];
  portraits: Portraits;
}

/** Returns undefined until the people are read. */
export function usePersonSearch(query: string): PersonResult | undefined {
  const {
    graph,
    kinships,
    portraits,
    subjectName = null,
  } = useFamily(useIsFocused()) ?? {};
  // A keystroke must not tokenize every name again.
  const entries = useMemo(
    () =>
      graph && kinships && listPersonEntries({ graph, kinships, subjectName }),
    [graph, kinships, subjectName],
  );
  if (!entries || !portraits) return undefined;
  const hasWords = parseQuery(query).length > 0;
  return { entries: hasWords ? filterEntries(entries, query) : [], portraits };
}

export function useMomentResults(
  momentIds: string[],
): MomentResult[] | undefined {
  return useDatabaseQuery({
    key: ['momentResults', momentIds],
    tables: [...MOMENT_DETAILS_TABLES, people],
    read: connection => readMomentResults(connection, momentIds),
    keepsPreviousData: true,
  }).data;
}

/** Returns the last finished search, or undefined before the first. */
function useSearchQuery<Result extends object>(
  name: string,
  query: string,
  runSearch: (storyId: string, signal: AbortSignal) => Promise<Result>,
): Result | undefined {
  const { id: storyId } = useActiveStory();
  return useQuery({
    queryKey: [name, storyId, query],
    queryFn: ({ signal }) => runSearch(storyId, signal),
    meta: { tableNames: INDEXED_TABLES.map(getTableName) },
    // A save on another screen searches again only when the user comes back.
    enabled: useIsFocused(),
    // Each keystroke makes a new key, and none is worth keeping.
    gcTime: 0,
    placeholderData: keepPreviousData,
  }).data;
}
