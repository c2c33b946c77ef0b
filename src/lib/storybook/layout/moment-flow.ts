import { TEXT_STYLES } from '@/theme/storybook-theme';
import type { BookMoment, MomentPhoto } from '../book-moments';
import { ASIDE_PHOTO_FRACTION, layoutMomentAside } from './moment-aside';
import { layoutMomentText, MOMENT_GAP, type MomentText } from './moment-text';
import type { Block, LayoutContext } from './page';
import {
  measureItems,
  stackItems,
  type FlowItem,
  type PageFlow,
} from './page-flow';
import { isRightPage } from './page-geometry';
import { getMaxPhotoSize } from './photo-crop';
import { layoutFigure } from './photo-figure';
import { isTinyPhoto, splitPhotos } from './photo-grid';

const FIGURE_GAP = 16;
/** Fractions of the page's height. A figure grows to `max` when its page has height to spare. */
const FIGURE_FRACTION = {
  min: 0.3,
  minOfGrid: 0.42,
  preferred: 0.58,
  max: 0.84,
};
/** A text up to this fraction of the page's height stays on one page, with its photos. */
const SHORT_TEXT_FRACTION = 0.3;

/** Adds a moment with words or photos to `flow`. */
export function addMoment(
  flow: PageFlow,
  moment: BookMoment,
  context: LayoutContext,
): void {
  new MomentPlacer(flow, moment, context).placeMoment();
}

class MomentPlacer {
  private readonly text: MomentText;
  private readonly textItems: FlowItem[];
  private readonly isShort: boolean;
  /** The height of the text and the tiny photos that share a page with the first photos. */
  private readonly openingHeight: number;
  private readonly pageHeight: number;

  constructor(
    private readonly flow: PageFlow,
    private readonly moment: BookMoment,
    private readonly context: LayoutContext,
  ) {
    const { width, height } = context.contentSize;
    const { momentTitle } = TEXT_STYLES;
    this.pageHeight = height;
    this.text = layoutMomentText(moment, { x: 0, width }, momentTitle, context);
    const { head, body } = this.text;
    this.textItems = [...head, ...body];
    this.isShort = measureItems(body) <= height * SHORT_TEXT_FRACTION;
    this.openingHeight = measureItems(
      this.isShort
        ? [...this.textItems, ...this.listTinyFigures()]
        : [...head, ...body.slice(0, 2)],
    );
  }

  placeMoment(): void {
    const { flow } = this;
    const [photos, ...otherGroups] = splitPhotos(this.moment.photos);
    if (!photos) {
      if (this.openingHeight > flow.freeHeight && !flow.isSparse)
        flow.breakPage();
      flow.addItems(this.textItems);
      return;
    }
    if (flow.isAtTop || !this.tryOnCurrentPage(photos)) {
      flow.breakPage();
      this.placeAtTop(photos);
    }
    for (const group of otherGroups) this.placeFigure(group);
  }

  /** The photos lead, as nothing above them could be taken for their moment. */
  private placeAtTop(photos: MomentPhoto[]): void {
    if (this.hasSmallPhoto() && this.tryAside()) return;
    const { flow, pageHeight } = this;
    const maxHeight = Math.max(
      flow.freeHeight - this.openingHeight,
      pageHeight * FIGURE_FRACTION.min,
    );
    flow.addItems([
      this.createFigure(photos, maxHeight),
      ...addGapAbove(this.textItems),
    ]);
  }

  /** Below another moment the title leads, or the photos would seem to belong to that moment. */
  private tryOnCurrentPage(photos: MomentPhoto[]): boolean {
    const { flow, text } = this;
    if (this.openingHeight > flow.freeHeight && !flow.isSparse) return false;
    if (this.hasSmallPhoto() && this.tryAside()) return true;
    const maxHeight = flow.freeHeight - this.openingHeight - FIGURE_GAP;
    const isPreferredSize =
      this.createFigure(photos, this.pageHeight).height <= maxHeight;
    if (!isPreferredSize && this.tryAside()) return true;
    if (isPreferredSize || maxHeight >= this.getMinFigureHeight(photos)) {
      const figure = this.createFigure(photos, maxHeight);
      flow.addItems(
        this.isShort
          ? [...this.textItems, figure]
          : [...text.head, figure, ...addGapAbove(text.body)],
      );
      return true;
    }
    // A long text can begin on a left page, while its photos are in view on the right.
    const canFacePhotos =
      !isRightPage(flow.pageNumber) &&
      measureItems(this.textItems) > flow.freeHeight;
    if (!canFacePhotos && !flow.isSparse) return false;
    this.placeFigureAfterBreak(photos);
    return true;
  }

  /** Fills the current page with text, and opens the next with the photos. */
  private placeFigureAfterBreak(photos: MomentPhoto[]): void {
    const { flow, textItems } = this;
    let placedCount = 0;
    for (const item of textItems) {
      if (!flow.canFit(item)) break;
      flow.addItems([item]);
      placedCount++;
    }
    flow.breakPage();
    this.placeFigure(photos);
    flow.addItems(addGapAbove(textItems.slice(placedCount)));
  }

  private placeFigure(photos: MomentPhoto[]): void {
    const { flow } = this;
    // A figure that does not fit at this height moves to the next page, and grows there.
    const maxHeight = Math.max(
      flow.freeHeight - FIGURE_GAP,
      this.getMinFigureHeight(photos),
    );
    flow.addItems([this.createFigure(photos, maxHeight)]);
  }

  private tryAside(): boolean {
    if (!this.isShort) return false;
    const { pageNumber, freeHeight } = this.flow;
    const item = layoutMomentAside(
      this.moment,
      { pageNumber, maxHeight: freeHeight - MOMENT_GAP },
      this.context,
    );
    if (!item) return false;
    // With height to spare on the page, the photo is better large and below the text.
    const resize = (height: number): Block => {
      const { photos } = this.moment;
      const maxHeight = height - this.openingHeight + MOMENT_GAP - FIGURE_GAP;
      return this.hasSmallPhoto() || maxHeight < this.getMinFigureHeight(photos)
        ? item
        : stackItems([...this.textItems, this.createFigure(photos, maxHeight)]);
    };
    this.flow.addItems([{ ...item, resize }]);
    return true;
  }

  private hasSmallPhoto(): boolean {
    const maxWidth = this.context.contentSize.width * ASIDE_PHOTO_FRACTION;
    return this.moment.photos.some(
      photo => getMaxPhotoSize(photo).width <= maxWidth,
    );
  }

  /** Alone on the next page, these would seem to belong to no moment. */
  private listTinyFigures(): FlowItem[] {
    return splitPhotos(this.moment.photos)
      .slice(1, 2)
      .filter(group => group.every(isTinyPhoto))
      .map(group => this.createFigure(group, this.getMinFigureHeight(group)));
  }

  private getMinFigureHeight(photos: MomentPhoto[]): number {
    const { min, minOfGrid } = FIGURE_FRACTION;
    return this.pageHeight * (photos.length > 2 ? minOfGrid : min);
  }

  private createFigure(photos: MomentPhoto[], maxHeight: number): FlowItem {
    const { context, pageHeight } = this;
    const layoutWithin = (height: number, fraction: number): Block =>
      layoutFigure(
        photos,
        {
          x: 0,
          width: context.contentSize.width,
          height: Math.min(height, pageHeight * fraction),
        },
        context,
      );
    return {
      ...layoutWithin(maxHeight, FIGURE_FRACTION.preferred),
      gapAbove: FIGURE_GAP,
      resize: height => layoutWithin(height, FIGURE_FRACTION.max),
    };
  }
}

/** Separates `items` from the figure above them. */
function addGapAbove(items: FlowItem[]): FlowItem[] {
  return items.map((item, index) =>
    index === 0
      ? { ...item, gapAbove: FIGURE_GAP, isGapStretchable: false }
      : item,
  );
}
