import { range } from 'es-toolkit';
import {
  buildTimelineRows,
  getHeaderIndexes,
  selectRailStops,
  type DecadeSummary,
} from '@/domain/timeline';

const DECADES: DecadeSummary[] = [
  { decade: 1950, momentCount: 4, firstYear: 1950, lastYear: 1959 },
  { decade: 1970, momentCount: 1, firstYear: 1971, lastYear: 1971 },
];

describe('buildTimelineRows', () => {
  it('starts a new row of the grid at each decade', () => {
    expect(buildTimelineRows(DECADES, 3)).toEqual([
      { kind: 'decade', decade: 1950 },
      { kind: 'moments', decade: 1950, startIndex: 0, endIndex: 3 },
      { kind: 'moments', decade: 1950, startIndex: 3, endIndex: 4 },
      { kind: 'decade', decade: 1970 },
      { kind: 'moments', decade: 1970, startIndex: 4, endIndex: 5 },
    ]);
  });
});

describe('getHeaderIndexes', () => {
  it.each([
    [1, [0, 5]],
    [3, [0, 3]],
    [4, [0, 2]],
  ])('finds the headers when columnCount is %i', (columnCount, expected) => {
    expect(getHeaderIndexes(DECADES, columnCount)).toEqual(expected);
  });
});

describe('selectRailStops', () => {
  it.each([
    [6, [1950, 1960, 1970, 1980, 1990, 2000]],
    [5, [1950, 1970, 1990]],
    [0, [1950]],
  ])('spaces the stops evenly when maxStopCount is %i', (count, expected) => {
    expect(selectRailStops(range(1950, 2010, 10), count)).toEqual(expected);
  });
});
