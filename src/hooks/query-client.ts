import { QueryClient } from '@tanstack/react-query';
import { showError } from '@/stores/notices';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { tableNames?: string[] };
  }
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        // The data is local: it needs no network, and goes stale only by a write.
        networkMode: 'always',
        staleTime: Infinity,
        retry: false,
        // The screen's ErrorBoundary shows the failure and offers a retry.
        throwOnError: true,
      },
      mutations: { networkMode: 'always', onError: showError },
    },
  });
}

/** Refetches the queries that read any of `tableNames`. */
export function invalidateTables(
  queryClient: QueryClient,
  tableNames: ReadonlySet<string>,
): void {
  const filters = {
    predicate: (query: { meta?: { tableNames?: string[] } }) =>
      query.meta?.tableNames?.some(name => tableNames.has(name)) ?? false,
  };
  // An unused result is dropped, so a screen never opens on data from before the write.
  queryClient.removeQueries({ ...filters, type: 'inactive' });
  // Invalidating leaves a first fetch running, which may have read before the write.
  void queryClient
    .cancelQueries(filters)
    .then(() => queryClient.invalidateQueries(filters));
}
