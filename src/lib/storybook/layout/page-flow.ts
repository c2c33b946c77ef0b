import { sumBy, takeRightWhile } from 'es-toolkit';
import {
  createPage,
  createSpacer,
  moveDown,
  stackBlocks,
  type Block,
  type Heading,
  type LayoutContext,
  type Page,
} from './page';
import { isSparse } from './sparse-page';

/** Absorbs rounding when photos are sized to fill a page exactly. */
const FIT_TOLERANCE = 0.01;
/** The most that spare height widens the gap above a moment. */
const MAX_GAP_STRETCH = 16;

/** A block that no page break splits. */
export interface FlowItem extends Block {
  /** Dropped at the top of a page. */
  gapAbove: number;
  /** Whether spare height on the page may widen `gapAbove`. */
  isGapStretchable?: boolean;
  keepsWithNext?: boolean;
  /** Limits the `gapAbove` of the next item, which then does not stretch. */
  maxGapBelow?: number;
  heading?: Heading;
  /** Lays the item out again, to use spare height on its page. */
  resize?: (maxHeight: number) => Block;
}

/** Returns the height of `items` below other content. */
export function measureItems(items: FlowItem[]): number {
  return sumBy(items, ({ gapAbove, height }) => gapAbove + height);
}

/** Joins `items` into one block, without the gap above the first. */
export function stackItems(items: FlowItem[]): Block {
  return stackBlocks(
    items.flatMap((item, index) => [
      createSpacer(index === 0 ? 0 : item.gapAbove),
      item,
    ]),
  );
}

/** Keeps enough of the last `items` together that they are not a sparse page of their own. */
export function keepEndTogether(items: FlowItem[]): FlowItem[] {
  let startIndex = items.length - 1;
  while (
    startIndex > 0 &&
    isSparse(items.slice(startIndex).flatMap(({ elements }) => elements))
  ) {
    startIndex--;
  }
  return items.map((item, index) =>
    index >= startIndex && index < items.length - 1
      ? { ...item, keepsWithNext: true }
      : item,
  );
}

/** Fills consecutive pages from the top down. */
export class PageFlow {
  private readonly pages: Page[] = [];
  private items: FlowItem[] = [];
  private usedHeight = 0;

  constructor(
    private readonly firstPageNumber: number,
    private readonly context: LayoutContext,
  ) {}

  get pageNumber(): number {
    return this.firstPageNumber + this.pages.length;
  }

  get freeHeight(): number {
    return this.context.contentSize.height - this.usedHeight;
  }

  /** True while the page holds nothing, or only headings that await their content. */
  get isAtTop(): boolean {
    return this.items.every(item => item.keepsWithNext);
  }

  /** True when a break here would leave a page with next to nothing on it. */
  get isSparse(): boolean {
    const settledItems = this.items.slice(
      0,
      this.items.length - this.listKeptItems().length,
    );
    return (
      !this.isAtTop && isSparse(settledItems.flatMap(item => item.elements))
    );
  }

  canFit(item: FlowItem): boolean {
    return (
      this.getGapAbove(item) + item.height <= this.freeHeight + FIT_TOLERANCE
    );
  }

  addItems(items: FlowItem[]): void {
    for (const item of items) {
      if (!this.canFit(item)) this.breakPage();
      // The headings that moved to this page can be too tall to stay with the item.
      if (!this.canFit(item)) this.closePage();
      const gapAbove = this.getGapAbove(item);
      this.items.push({ ...item, gapAbove });
      this.usedHeight += gapAbove + item.height;
    }
  }

  /** Starts a new page, and moves trailing headings on to it. Does nothing at the top of a page. */
  breakPage(): void {
    if (this.isAtTop) return;
    const keptItems = this.listKeptItems();
    this.items.length -= keptItems.length;
    this.closePage();
    this.addItems(keptItems);
  }

  /** Adds a page that is laid out as a whole. */
  addPage(layoutPage: (pageNumber: number) => Page): void {
    this.closePage();
    this.pages.push(layoutPage(this.pageNumber));
  }

  finishPages(): Page[] {
    this.closePage();
    return this.pages;
  }

  private getGapAbove({ gapAbove }: FlowItem): number {
    const previous = this.items.at(-1);
    return previous ? Math.min(gapAbove, previous.maxGapBelow ?? Infinity) : 0;
  }

  private listKeptItems(): FlowItem[] {
    return takeRightWhile(this.items, item => item.keepsWithNext === true);
  }

  private closePage(): void {
    if (this.items.length === 0) return;
    const { height } = this.context.contentSize;
    const items = stretchGaps(enlargePhotos(this.items, height), height);
    let bottom = 0;
    const elements = items.flatMap(item => {
      const top = bottom + item.gapAbove;
      bottom = top + item.height;
      return moveDown(item, top);
    });
    const headings = items.flatMap(({ heading }) => heading ?? []);
    this.pages.push(
      createPage({ elements, headings }, this.pageNumber, this.context),
    );
    this.items = [];
    this.usedHeight = 0;
  }
}

function enlargePhotos(items: FlowItem[], pageHeight: number): FlowItem[] {
  let spareHeight = pageHeight - measureItems(items);
  return items.map(item => {
    if (!item.resize || spareHeight < 1) return item;
    const block = item.resize(item.height + spareHeight);
    const growth = block.height - item.height;
    if (growth <= 0 || growth > spareHeight + FIT_TOLERANCE) return item;
    spareHeight -= growth;
    return { ...item, height: block.height, elements: block.elements };
  });
}

function stretchGaps(items: FlowItem[], pageHeight: number): FlowItem[] {
  const canStretch = (item: FlowItem, index: number): boolean =>
    index > 0 &&
    item.isGapStretchable === true &&
    items[index - 1]?.maxGapBelow === undefined;
  const stretch = Math.min(
    (pageHeight - measureItems(items)) / items.filter(canStretch).length,
    MAX_GAP_STRETCH,
  );
  return items.map((item, index) =>
    canStretch(item, index)
      ? { ...item, gapAbove: item.gapAbove + stretch }
      : item,
  );
}
