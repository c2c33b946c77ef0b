import { compact, upperFirst } from 'es-toolkit';
import type { Size } from '@/domain/geometry';
import { PRINT_COLORS, TEXT_STYLES } from '@/theme/storybook-theme';
import type { MomentPhoto } from '../book-moments';
import { isolateDirection } from '../fonts/direction';
import {
  createSpacer,
  stackBlocks,
  moveElements,
  type Block,
  type LayoutContext,
  type PhotoElement,
} from './page';
import { layoutPhotoGrid } from './photo-grid';
import { layoutParagraph } from './text';

const CAPTION_GAP = 6;
/** How near to the edge of its grid a photo counts as touching it. */
const EDGE_TOLERANCE = 0.5;
/** Photos keep this fraction of the bounds, however long their captions are. */
const MIN_PHOTO_FRACTION = 0.5;

interface FigureBounds extends Size {
  x: number;
}

/**
 * Centers a grid of whole photos in `bounds`, above their captions.
 * The result is taller than `bounds` only when the captions take half of it.
 */
export function layoutFigure(
  photos: MomentPhoto[],
  bounds: FigureBounds,
  context: LayoutContext,
): Block {
  const figure = layoutCaptionedGrid(photos, bounds, context);
  if (figure.height <= bounds.height) return figure;
  // A smaller grid can have other position words, which may take another line.
  const captionHeight = figure.captionHeight + TEXT_STYLES.caption.lineHeight;
  const height = Math.max(
    bounds.height - captionHeight,
    bounds.height * MIN_PHOTO_FRACTION,
  );
  return layoutCaptionedGrid(photos, { ...bounds, height }, context);
}

function layoutCaptionedGrid(
  photos: MomentPhoto[],
  bounds: FigureBounds,
  { measureText }: LayoutContext,
): Block & { captionHeight: number } {
  const grid = layoutPhotoGrid(photos, bounds);
  const indent = (bounds.width - grid.width) / 2;
  const captionText = grid.elements
    .flatMap((element, index) => {
      const caption = photos[index]?.caption;
      if (!caption) return [];
      return photos.length === 1
        ? caption
        : `${formatPosition(element, grid)}: ${isolateDirection(caption)}`;
    })
    .join(' · ');
  const caption = stackBlocks(
    captionText === ''
      ? []
      : [
          createSpacer(CAPTION_GAP),
          layoutParagraph(
            captionText,
            {
              x: bounds.x,
              width: bounds.width,
              style: TEXT_STYLES.caption,
              color: PRINT_COLORS.mutedText,
              align: indent > EDGE_TOLERANCE ? 'center' : undefined,
            },
            measureText,
          ),
        ],
  );
  const elements = moveElements(grid.elements, {
    x: bounds.x + indent,
    y: 0,
  });
  return {
    ...stackBlocks([{ height: grid.height, elements }, caption]),
    captionHeight: caption.height,
  };
}

/** Formats "Left", "Top right" or "Centre". */
function formatPosition(element: PhotoElement, grid: Size): string {
  const words = compact([
    getSideName(element.y, grid.height - element.y - element.height, [
      'top',
      'middle',
      'bottom',
    ]),
    getSideName(element.x, grid.width - element.x - element.width, [
      'left',
      'centre',
      'right',
    ]),
  ]);
  return upperFirst(words.join(' '));
}

/** Returns null for a photo that spans the whole axis. */
function getSideName(
  spaceBefore: number,
  spaceAfter: number,
  [first, middle, last]: [string, string, string],
): string | null {
  const isFirst = spaceBefore < EDGE_TOLERANCE;
  const isLast = spaceAfter < EDGE_TOLERANCE;
  if (isFirst) return isLast ? null : first;
  return isLast ? last : middle;
}
