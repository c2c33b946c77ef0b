import { sumBy } from 'es-toolkit';
import { formatCount, joinDetails } from './text';

export interface DecadeSummary {
  decade: number;
  momentCount: number;
  firstYear: number;
  /** Counts end dates, so it can lie in a later decade. */
  lastYear: number;
}

/** A moment's row holds only its position: the moment is read when the row is shown. */
export type TimelineRow =
  | { kind: 'decade'; decade: number }
  | { kind: 'moment'; decade: number; momentIndex: number };

export function buildTimelineRows(decades: DecadeSummary[]): TimelineRow[] {
  const rows: TimelineRow[] = [];
  let momentIndex = 0;
  for (const { decade, momentCount } of decades) {
    rows.push({ kind: 'decade', decade });
    for (
      const endIndex = momentIndex + momentCount;
      momentIndex < endIndex;
      momentIndex++
    ) {
      rows.push({ kind: 'moment', decade, momentIndex });
    }
  }
  return rows;
}

/** Returns the index of each decade's header in the rows of `buildTimelineRows`. */
export function getHeaderIndexes(decades: DecadeSummary[]): number[] {
  return decades.map(
    (_, index) =>
      index + sumBy(decades.slice(0, index), ({ momentCount }) => momentCount),
  );
}

/** Formats "1956 to 2026 · 48 moments". Returns undefined for an empty story. */
export function formatStorySpan(decades: DecadeSummary[]): string | undefined {
  const firstYear = decades[0]?.firstYear;
  if (firstYear === undefined) return undefined;
  const lastYear = Math.max(...decades.map(decade => decade.lastYear));
  return joinDetails([
    firstYear === lastYear ? String(firstYear) : `${firstYear} to ${lastYear}`,
    formatCount(
      sumBy(decades, ({ momentCount }) => momentCount),
      'moment',
    ),
  ]);
}
