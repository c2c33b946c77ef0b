import { useState } from 'react';

/** Returns the first pages of `results`. A new `query` goes back to one page. */
export function useResultPage<Result>(
  query: string,
  results: Result[],
  pageSize: number,
): { shownResults: Result[]; showMore: (() => void) | undefined } {
  const [expansion, setExpansion] = useState({ query, count: pageSize });
  const count = expansion.query === query ? expansion.count : pageSize;
  return {
    shownResults: results.slice(0, count),
    showMore:
      count < results.length
        ? () => setExpansion({ query, count: count + pageSize })
        : undefined,
  };
}
