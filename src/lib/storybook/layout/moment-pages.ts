import { PRINT_COLORS } from '@/theme/storybook-theme';
import type { BookMoment } from '../book-content';
import {
  layoutCenteredMoment,
  layoutMomentFlow,
  layoutWholeMoment,
  typesetMoment,
  type MomentFlow,
  type TypesetMoment,
} from './moment-blocks';
import { layoutDivider } from './ornaments';
import {
  moveDown,
  stackBlocks,
  type Block,
  type Heading,
  type LayoutContext,
  type Page,
} from './page';

const DIVIDER_HEIGHT = 46;
/** With this share of a page still free, even a long moment starts on it. */
const MOSTLY_FREE_SHARE = 0.62;
/** Absorbs rounding when photos are sized to fill a page exactly. */
const FIT_TOLERANCE = 0.01;

/** Fills the pages of one chapter from the top down, one moment at a time. */
export class MomentPaginator {
  private readonly pages: Page[] = [];
  private freeHeight = 0;
  /** The moment that the current page holds, while it holds nothing else. */
  private soleMoment: BookMoment | null = null;

  constructor(private readonly context: LayoutContext) {}

  addMoment(bookMoment: BookMoment): void {
    const moment = typesetMoment(bookMoment, this.context);
    const { pageSize, body } = this.context;
    const sharedFlow = this.fitOnCurrentPage(moment);
    if (sharedFlow) {
      this.soleMoment = null;
      this.addBlock(
        layoutDivider(
          pageSize.width / 2,
          DIVIDER_HEIGHT,
          PRINT_COLORS.connector,
          1,
        ),
      );
    } else {
      this.startPage();
      this.soleMoment = moment;
    }

    const { head, lineGroups } =
      sharedFlow ??
      layoutMomentFlow(
        moment,
        { height: body.height, startsPage: true },
        this.context,
      );
    this.addBlock(head);
    this.getCurrentPage().headings.push(toMomentHeading(moment));
    for (const lines of lineGroups) {
      if (lines.height > this.freeHeight + FIT_TOLERANCE) this.startPage();
      this.addBlock(lines);
    }
  }

  finishPages(): Page[] {
    this.centerSoleText();
    return this.pages;
  }

  private fitOnCurrentPage(moment: TypesetMoment): MomentFlow | null {
    const maxHeight = this.freeHeight - DIVIDER_HEIGHT;
    if (maxHeight <= 0) return null;
    const block = layoutWholeMoment(moment, maxHeight, this.context);
    if (block) return { head: block, lineGroups: [] };
    if (!this.isMostlyFree(maxHeight)) return null;

    const flow = layoutMomentFlow(
      moment,
      { height: maxHeight, startsPage: false },
      this.context,
    );
    const opening = stackBlocks([flow.head, ...flow.lineGroups.slice(0, 2)]);
    return opening.height <= maxHeight + FIT_TOLERANCE ? flow : null;
  }

  /** A few lines alone at the top of a page would look unfinished. */
  private centerSoleText(): void {
    const moment = this.soleMoment;
    this.soleMoment = null;
    if (moment?.photos.length !== 0 || !this.isMostlyFree(this.freeHeight))
      return;
    const { body } = this.context;
    const block = layoutCenteredMoment(moment, this.context);
    if (block.height > body.height) return;
    this.getCurrentPage().elements = moveDown(
      block,
      body.y + (body.height - block.height) * 0.42,
    );
  }

  private isMostlyFree(height: number): boolean {
    return height >= this.context.body.height * MOSTLY_FREE_SHARE;
  }

  private startPage(): void {
    const { pageSize, body } = this.context;
    this.centerSoleText();
    this.pages.push({
      size: pageSize,
      elements: [],
      headings: [],
      hasFooter: true,
    });
    this.freeHeight = body.height;
  }

  private addBlock(block: Block): void {
    const { body } = this.context;
    const top = body.y + body.height - this.freeHeight;
    this.getCurrentPage().elements.push(...moveDown(block, top));
    this.freeHeight -= block.height;
  }

  private getCurrentPage(): Page {
    const page = this.pages.at(-1);
    if (!page) throw new Error('startPage has not been called');
    return page;
  }
}

export function toMomentHeading({ id, title }: BookMoment): Heading {
  return { id, title, level: 'moment' };
}
