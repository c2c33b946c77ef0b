import { partition } from 'es-toolkit';
import { useMemo } from 'react';
import type { PlannedMoment } from '@/domain/relatives/plan-moments';
import { toSearchEntry } from '@/domain/relatives/search-entry';
import { filterEntries } from '@/domain/search/text-filter';
import type { ReceivedFile } from '@/lib/relatives/read-received-file';

/** Lists those that match `query`, and last those that the story has. Titles are tokenized only for a search. */
export function useShownArrivals(
  { manifest }: ReceivedFile,
  items: PlannedMoment[],
  query: string,
): PlannedMoment[] {
  const isSearching = query !== '';
  const entries = useMemo(
    () => (isSearching ? manifest.moments.map(toSearchEntry) : null),
    [manifest, isSearching],
  );
  return useMemo(() => {
    const matches =
      entries &&
      new Set(filterEntries(entries, query).map(({ moment }) => moment));
    return partition(
      items.filter(({ arrival }) => matches?.has(arrival.moment) ?? true),
      ({ arrival }) => arrival.status !== 'present',
    ).flat();
  }, [items, entries, query]);
}
