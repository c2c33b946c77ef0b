import { minBy } from 'es-toolkit';
import { getCenter, type Outline } from './outline';

/** Row by row from the top, and from the left within a row. */
export function sortInReadingOrder(outlines: Outline[]): Outline[] {
  const highest = minBy(outlines, outline => getCenter(outline).y);
  if (!highest) return [];
  const rowBottom = Math.max(...highest.map(corner => corner.y));
  const row = outlines.filter(outline => getCenter(outline).y <= rowBottom);
  return [
    ...row.sort((first, second) => getCenter(first).x - getCenter(second).x),
    ...sortInReadingOrder(outlines.filter(outline => !row.includes(outline))),
  ];
}
