import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { getTableName } from 'drizzle-orm';
import { delay } from 'es-toolkit';
import { useMemo } from 'react';
import { INDEXED_TABLES } from '@/db/repositories/index-queue';
import { MOMENT_DETAILS_TABLES } from '@/db/repositories/moments';
import { narrations, people } from '@/db/schema/records';
import {
  listPersonEntries,
  type PersonEntry,
} from '@/domain/family/people-list';
import { parsePhrases } from '@/domain/search/phrases';
import type { SearchQuery } from '@/domain/search/query';
import { filterEntries } from '@/domain/search/text-filter';
import type { Portraits } from '@/lib/family/read-portraits';
import { searchKeywords } from '@/lib/search/keyword-search';
import { searchMeaning, type MeaningResult } from '@/lib/search/meaning-search';
import { readQuery } from '@/lib/search/read-query';
import {
  readMomentResults,
  type MomentResult,
} from '@/lib/search/search-results';
import { suggestSpelling } from '@/lib/search/suggest-spelling';
import { useFamily } from '../family/use-family';
import { useActiveStory } from '../stories/use-active-story';
import { useDatabaseQuery } from '../use-database-query';
import { useServices } from '../use-services';

/** The scan's cost grows with the story, so it waits for a pause in typing. */
const MEANING_DEBOUNCE_MS = 300;

export interface KeywordResult {
  /** The text that `momentIds` answer, which may be older than the field's text. */
  input: string;
  query: SearchQuery;
  momentIds: string[];
}

export function useKeywordSearch(input: string): KeywordResult | undefined {
  const services = useServices();
  return useSearchQuery(['keywordSearch', input], async storyId => ({
    input,
    query: await readQuery(services, storyId, input),
    momentIds: await searchKeywords(services, storyId, input),
  }));
}

/** Runs apart from the keyword search, so that matches never wait for it. The result's `input` may be an earlier one. */
export function useMeaningSearch(
  input: string,
): (MeaningResult & { input: string }) | undefined {
  const services = useServices();
  return useSearchQuery(['meaningSearch', input], async (storyId, signal) => {
    // The next keystroke or write aborts `signal`, which ends the delay or the scan.
    await delay(MEANING_DEBOUNCE_MS, { signal });
    return {
      ...(await searchMeaning(services, storyId, input, signal)),
      input,
    };
  });
}

export function useSpellingSuggestion(
  { input, query }: KeywordResult,
  skipsKnownWords: boolean,
): string | null {
  const services = useServices();
  const request = { input, phrases: query.phrases, skipsKnownWords };
  const result = useSearchQuery(['spelling', request], async storyId => ({
    input,
    suggestion: await suggestSpelling(services, storyId, request),
  }));
  return result?.input === input ? result.suggestion : null;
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
  const hasWords = parsePhrases(query).length > 0;
  return { entries: hasWords ? filterEntries(entries, query) : [], portraits };
}

export function useMomentResults(
  momentIds: string[],
): MomentResult[] | undefined {
  return useDatabaseQuery({
    key: ['momentResults', momentIds],
    tables: [...MOMENT_DETAILS_TABLES, narrations, people],
    read: connection => readMomentResults(connection, momentIds),
    keepsPreviousData: true,
  }).data;
}

/** Returns the last finished search, or undefined before the first. */
function useSearchQuery<Result extends object>(
  key: unknown[],
  runSearch: (storyId: string, signal: AbortSignal) => Promise<Result>,
): Result | undefined {
  const { id: storyId } = useActiveStory();
  return useQuery({
    queryKey: [...key, storyId],
    queryFn: ({ signal }) => runSearch(storyId, signal),
    meta: { tableNames: INDEXED_TABLES.map(getTableName) },
    // A save on another screen searches again only when the user comes back.
    enabled: useIsFocused(),
    // Each keystroke makes a new key, and no earlier result is reused.
    gcTime: 0,
    placeholderData: keepPreviousData,
  }).data;
}
