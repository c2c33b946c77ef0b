import type { Rect, Size } from '@/domain/geometry';
import { getClosingText } from '@/domain/storybook';
import type { CoverTheme } from '@/theme/cover-styles';
import type { BookCover } from '../book-content';
import { layoutFrame, layoutLogo } from './ornaments';
import {
  createSpacer,
  moveDown,
  stackBlocks,
  type Block,
  type BookPhoto,
  type LayoutContext,
  type MeasureText,
  type Page,
  type PageElement,
} from './page';
import { cropPhoto, getMaxPhotoSize, SHARP_PHOTO_PPI } from './photo-crop';
import { layoutTitleBlock } from './title-block';

const FRAME = { inset: 36, radius: 0, strokeWidth: 1 };
const TEXT_INSET = 62;
const PHOTO_GAP = 30;
/** The arch's height, as a fraction of the cover's, and its width over its height. */
const ARCH = { heightFraction: 0.47, aspectRatio: 0.82, outlineGap: 6 };
const LOGO_FRACTION = 0.14;

/** Sets the front of a cover of `size`, without its background. Its origin is the top left corner. */
export function layoutCoverFront(
  cover: BookCover,
  size: Size,
  theme: CoverTheme,
  measureText: MeasureText,
): Block {
  const title = layoutTitleBlock(
    cover,
    { x: TEXT_INSET, width: size.width - 2 * TEXT_INSET },
    theme,
    measureText,
  );
  const maxArtHeight = size.height - 2 * TEXT_INSET - title.height - PHOTO_GAP;
  const centerX = size.width / 2;
  const art = cover.photo
    ? layoutArch(
        cover.photo,
        centerX,
        Math.min(size.height * ARCH.heightFraction, maxArtHeight),
        theme.accentColor,
      )
    : layoutLogo(centerX, size.height * LOGO_FRACTION, theme.accentColor);
  const content = stackBlocks([art, createSpacer(PHOTO_GAP), title]);
  return {
    height: size.height,
    elements: [
      layoutFrame(size, theme.accentColor, FRAME),
      ...moveDown(content, (size.height - content.height) * 0.46),
    ],
  };
}

/** Sets the first page of a book that has no separate cover. */
export function layoutCoverPage(
  cover: BookCover,
  theme: CoverTheme,
  { geometry: { trimSize }, measureText }: LayoutContext,
): Page {
  const { elements } = layoutCoverFront(cover, trimSize, theme, measureText);
  return {
    size: trimSize,
    elements: [
      layoutCoverBackground({ x: 0, y: 0, ...trimSize }, theme),
      ...elements,
    ],
    headings: [],
    hasFooter: false,
  };
}

/** Sets the last page, which matches the cover. */
export function layoutClosingPage(
  { title }: BookCover,
  theme: CoverTheme,
  context: LayoutContext,
): Page {
  const { eyebrow, footnote = null } = getClosingText(title);
  return layoutCoverPage(
    { title, subtitle: eyebrow, note: footnote, photo: null },
    theme,
    context,
  );
}

export function layoutCoverBackground(
  rect: Rect,
  theme: CoverTheme,
): PageElement {
  return {
    ...rect,
    kind: 'gradient',
    centerColor: theme.gradientCenterColor,
    edgeColor: theme.gradientEdgeColor,
  };
}

function layoutArch(
  photo: BookPhoto,
  centerX: number,
  maxHeight: number,
  color: string,
): Block {
  const { aspectRatio, outlineGap } = ARCH;
  const maxSize = getMaxPhotoSize(photo, SHARP_PHOTO_PPI);
  const height = Math.min(
    maxHeight,
    maxSize.height,
    maxSize.width / aspectRatio,
  );
  const width = height * aspectRatio;
  const x = centerX - width / 2;
  return {
    height,
    elements: [
      {
        ...cropPhoto(photo, { x, y: 0, width, height }),
        clipPath: getArchPath(width, height),
      },
      {
        kind: 'path',
        path: getArchPath(width + 2 * outlineGap, height + 2 * outlineGap),
        x: x - outlineGap,
        y: -outlineGap,
        scale: 1,
        stroke: color,
        strokeWidth: 1,
      },
    ],
  };
}

function getArchPath(width: number, height: number): string {
  const radius = width / 2;
  return `M0 ${height}V${radius}A${radius} ${radius} 0 0 1 ${width} ${radius}V${height}Z`;
}
