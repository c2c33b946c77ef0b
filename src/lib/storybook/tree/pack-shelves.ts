import type { Point, Size } from '@/domain/geometry';

const GAP = { x: 22, y: 22 };
/** The most that a row's top gap grows, so that a few rows stay near the top of their page. */
const MAX_EXTRA_GAP = 36;

/** The items of one page. `height` is the bottom of its last row. */
export interface PackedPage<Item> {
  items: (Point & { item: Item })[];
  height: number;
}

/** Rectangles in a row or a column. `length` includes the gaps between them. */
interface Group<Member> {
  members: Member[];
  length: number;
}

type Shelf<Item> = Group<Item> & { height: number };

/**
 * Packs `items` into rows, and each row into the first page that has free space for it.
 * The first row holds only the first item, and starts at `firstTop`.
 */
export function packShelves<Item extends Size>(
  items: Item[],
  bounds: Size,
  firstTop: number,
): PackedPage<Item>[] {
  const shelves = [items.slice(0, 1), items.slice(1)]
    .flatMap(part =>
      groupFirstFit(part, ({ width }) => width, GAP.x, bounds.width),
    )
    .map(row => ({
      ...row,
      height: Math.max(...row.members.map(({ height }) => height)),
    }));
  const getHeight = (shelf: Shelf<Item>): number =>
    shelf.height + (shelf === shelves[0] ? firstTop : 0);
  const pages = groupFirstFit(shelves, getHeight, GAP.y, bounds.height);
  return pages.map(({ members, length }, index) => {
    // Another section may follow on the last page.
    const freeHeight = index < pages.length - 1 ? bounds.height - length : 0;
    const extraGap = Math.min(freeHeight / (members.length + 1), MAX_EXTRA_GAP);
    const top = index === 0 ? firstTop : 0;
    return positionShelves(members, bounds.width, top, extraGap);
  });
}

function groupFirstFit<Member>(
  members: Member[],
  getLength: (member: Member) => number,
  gap: number,
  maxLength: number,
): Group<Member>[] {
  const groups: Group<Member>[] = [];
  for (const member of members) {
    const length = getLength(member);
    const group = groups.find(
      other => other.length + gap + length <= maxLength,
    );
    if (group) {
      group.members.push(member);
      group.length += gap + length;
    } else {
      groups.push({ members: [member], length });
    }
  }
  return groups;
}

/** Spreads each row's free width evenly around its items. */
function positionShelves<Item extends Size>(
  shelves: Shelf<Item>[],
  pageWidth: number,
  top: number,
  extraGap: number,
): PackedPage<Item> {
  const items = [];
  let y = top;
  for (const { members, length, height } of shelves) {
    const padding = (pageWidth - length) / (members.length + 1);
    let x = padding;
    y += extraGap;
    for (const item of members) {
      items.push({ item, x, y });
      x += item.width + GAP.x + padding;
    }
    y += height + GAP.y;
  }
  return { items, height: y - GAP.y };
}
