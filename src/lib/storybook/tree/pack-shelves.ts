import { sumBy } from 'es-toolkit';
import type { Size } from '@/domain/geometry';

const GAP = { x: 34, y: 24 };

/** The items of one page, positioned within their bounding box. */
export interface Packing<Item> extends Size {
  items: { item: Item; x: number; y: number }[];
}

/** Packs `items`, in order, into centered rows, and the rows into pages of `bounds`. */
export function packShelves<Item extends Size>(
  items: Item[],
  bounds: Size,
): Packing<Item>[] {
  const shelves = groupWhileFitting(items, 'width', GAP.x, bounds.width).map(
    row => ({
      row,
      width: sumBy(row, ({ width }) => width + GAP.x) - GAP.x,
      height: Math.max(...row.map(({ height }) => height)),
    }),
  );
  return groupWhileFitting(shelves, 'height', GAP.y, bounds.height).map(
    pageShelves => {
      const width = Math.max(...pageShelves.map(shelf => shelf.width));
      const positioned = [];
      let y = 0;
      for (const shelf of pageShelves) {
        let x = (width - shelf.width) / 2;
        for (const item of shelf.row) {
          positioned.push({ item, x, y });
          x += item.width + GAP.x;
        }
        y += shelf.height + GAP.y;
      }
      return { items: positioned, width, height: y - GAP.y };
    },
  );
}

function groupWhileFitting<Item extends Size>(
  items: Item[],
  axis: keyof Size,
  gap: number,
  maxLength: number,
): Item[][] {
  const groups: Item[][] = [];
  let length = Infinity;
  for (const item of items) {
    length += gap + item[axis];
    if (length > maxLength) {
      groups.push([]);
      length = item[axis];
    }
    groups.at(-1)?.push(item);
  }
  return groups;
}
