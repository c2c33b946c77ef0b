import { TEXT_STYLES } from '@/theme/storybook-theme';
import type { BookMoment } from '../book-moments';
import { layoutMomentText, MOMENT_GAP, toMomentHeading } from './moment-text';
import { moveDown, type LayoutContext } from './page';
import { stackItems, type FlowItem } from './page-flow';
import { isRightPage } from './page-geometry';
import { layoutFigure } from './photo-figure';
import { layoutPhotoGrid } from './photo-grid';

export const ASIDE_PHOTO_FRACTION = 0.48;
const COLUMN_GAP = 20;
const MIN_PHOTO_HEIGHT = 110;
/** The text's height over its width. A longer text would be a tall, narrow column. */
const MAX_TEXT_RATIO = 1.1;

/**
 * Sets a moment's only photo at the outer edge of the page, beside its text.
 * Returns null when they do not fit `maxHeight`.
 */
export function layoutMomentAside(
  moment: BookMoment,
  { pageNumber, maxHeight }: { pageNumber: number; maxHeight: number },
  context: LayoutContext,
): FlowItem | null {
  if (moment.photos.length !== 1 || maxHeight < MIN_PHOTO_HEIGHT) return null;
  const { width } = context.contentSize;
  const photoWidth = layoutPhotoGrid(moment.photos, {
    width: width * ASIDE_PHOTO_FRACTION,
    height: maxHeight,
  }).width;
  // A caption needs more width than a tiny photo has.
  const figureWidth = moment.photos.some(({ caption }) => caption !== '')
    ? Math.max(photoWidth, width * 0.3)
    : photoWidth;
  const textWidth = width - figureWidth - COLUMN_GAP;
  const isRight = isRightPage(pageNumber);
  const figure = layoutFigure(
    moment.photos,
    {
      x: isRight ? width - figureWidth : 0,
      width: figureWidth,
      height: maxHeight,
    },
    context,
  );
  const { head, body } = layoutMomentText(
    moment,
    { x: isRight ? 0 : width - textWidth, width: textWidth },
    TEXT_STYLES.asideTitle,
    context,
  );
  const text = stackItems([...head, ...body]);
  const height = Math.max(figure.height, text.height);
  if (height > maxHeight || text.height > textWidth * MAX_TEXT_RATIO)
    return null;
  return {
    height,
    elements: [
      ...moveDown(text, (height - text.height) / 2),
      ...figure.elements,
    ],
    gapAbove: MOMENT_GAP,
    isGapStretchable: true,
    heading: toMomentHeading(moment),
  };
}
