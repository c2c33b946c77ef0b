import { sumBy } from 'es-toolkit';
import { formatCount, joinDetails } from './text';

export interface DecadeSummary {
  decade: number;
  momentCount: number;
  firstYear: number;
  /** Counts end dates, so it can lie in a later decade. */
  lastYear: number;
}

/** Holds only indexes: the moments are read when the row is shown. */
export interface MomentsRow {
  kind: 'moments';
  decade: number;
  startIndex: number;
  /** Exclusive. */
  endIndex: number;
}

export type TimelineRow = { kind: 'decade'; decade: number } | MomentsRow;

/** Returns each decade's header, followed by its moments in rows of at most `columnCount`. */
export function buildTimelineRows(
  decades: DecadeSummary[],
  columnCount: number,
): TimelineRow[] {
  const rows: TimelineRow[] = [];
  let startIndex = 0;
  for (const { decade, momentCount } of decades) {
    rows.push({ kind: 'decade', decade });
    const decadeEndIndex = startIndex + momentCount;
    while (startIndex < decadeEndIndex) {
      const endIndex = Math.min(startIndex + columnCount, decadeEndIndex);
      rows.push({ kind: 'moments', decade, startIndex, endIndex });
      startIndex = endIndex;
    }
  }
  return rows;
}

/** Returns the index of each decade's header in the rows of `buildTimelineRows`. */
export function getHeaderIndexes(
  decades: DecadeSummary[],
  columnCount: number,
): number[] {
  return decades.map((_, index) =>
    sumBy(
      decades.slice(0, index),
      ({ momentCount }) => 1 + Math.ceil(momentCount / columnCount),
    ),
  );
}

/** Returns at most `maxStopCount` of `decades`, evenly spaced from the first. */
export function selectRailStops(
  decades: number[],
  maxStopCount: number,
): number[] {
  const step = Math.ceil(decades.length / Math.max(maxStopCount, 1));
  return decades.filter((_, index) => index % step === 0);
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
