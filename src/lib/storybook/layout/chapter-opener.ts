import type { Rect } from '@/domain/geometry';
import {
  PRINT_COLORS,
  TEXT_STYLES,
  type TextStyle,
} from '@/theme/storybook-theme';
import type { BookChapter } from '../book-chapters';
import {
  createPage,
  createSpacer,
  getBaseline,
  moveDown,
  stackBlocks,
  type Block,
  type BookPhoto,
  type Heading,
  type LayoutContext,
  type Page,
} from './page';
import type { FlowItem } from './page-flow';
import { getBleed, getSafeArea } from './page-geometry';
import { cropPhoto, getMaxPhotoSize, SHARP_PHOTO_PPI } from './photo-crop';
import { layoutLine, layoutParagraph, truncateText } from './text';

const HEADING_GAP = { above: 42, below: 14 };
const PHOTO_GAP = 26;
/** Fractions of the page's height. A photo that cannot fill `min` stays inside the margins. */
const OPENER_PHOTO_FRACTION = { min: 0.4, max: 0.68 };
const BANNER_PHOTO_FRACTION = 0.36;
/** A wide photo keeps at least this fraction of its width. */
const MIN_VISIBLE_FRACTION = 0.62;

export function toChapterHeading({ id, title }: BookChapter): Heading {
  return { id, title, level: 'chapter' };
}

/** Sets a page of its own: `photo` across the top, to the edges of the paper, above the title. */
export function layoutChapterOpener(
  chapter: BookChapter,
  photo: BookPhoto,
  pageNumber: number,
  context: LayoutContext,
): Page {
  const safeArea = getSafeArea(context.geometry, pageNumber);
  const text = layoutOpenerText(chapter, context);
  const maxBottom = safeArea.height - text.height - PHOTO_GAP;
  const frame = getOpenerFrame(photo, maxBottom, pageNumber, context);
  const photoBottom = frame.y + frame.height;
  const textTop = photoBottom + PHOTO_GAP + (maxBottom - photoBottom) * 0.3;
  const page = createPage(
    {
      elements: [cropPhoto(photo, frame), ...moveDown(text, textTop)],
      headings: [toChapterHeading(chapter)],
    },
    pageNumber,
    context,
  );
  return { ...page, hasFooter: false };
}

/** Sets a heading that the chapter's first moment follows on the same page. */
export function layoutChapterHeading(
  chapter: BookChapter,
  context: LayoutContext,
): FlowItem {
  const { contentSize, measureText } = context;
  const { chapterHeading, chapterSubtitle } = TEXT_STYLES;
  const subtitle = layoutLine(
    chapter.subtitle,
    {
      x: 0,
      width: contentSize.width,
      style: chapterSubtitle,
      color: PRINT_COLORS.mutedText,
      align: 'right',
    },
    measureText,
  );
  const titleWidth =
    contentSize.width - measureText(`${chapter.subtitle} `, chapterSubtitle);
  const title = layoutTitle(chapter, chapterHeading, titleWidth, context);
  const subtitleTop =
    getBaseline(chapterHeading) - getBaseline(chapterSubtitle);
  return {
    ...stackBlocks([
      layoutLabel(chapter, context),
      {
        height: title.height,
        elements: [...title.elements, ...moveDown(subtitle, subtitleTop)],
      },
    ]),
    gapAbove: HEADING_GAP.above,
    maxGapBelow: HEADING_GAP.below,
    isGapStretchable: true,
    keepsWithNext: true,
    heading: toChapterHeading(chapter),
  };
}

/** Sets `photo` as a strip, for a chapter that opens part way down a page. */
export function layoutChapterBanner(
  photo: BookPhoto,
  { contentSize }: LayoutContext,
): FlowItem {
  const maxSize = getMaxPhotoSize(photo, SHARP_PHOTO_PPI);
  const width = Math.min(contentSize.width, maxSize.width);
  const height = Math.min(
    contentSize.height * BANNER_PHOTO_FRACTION,
    maxSize.height,
  );
  return {
    height,
    elements: [cropPhoto(photo, { x: 0, y: 0, width, height })],
    gapAbove: 10,
  };
}

/** The frame's origin is that of the safe area. */
function getOpenerFrame(
  photo: BookPhoto,
  maxBottom: number,
  pageNumber: number,
  { geometry }: LayoutContext,
): Rect {
  const { trimSize } = geometry;
  const safeArea = getSafeArea(geometry, pageNumber);
  const bleed = getBleed(geometry, pageNumber);
  const maxSize = getMaxPhotoSize(photo, SHARP_PHOTO_PPI);
  const fitFrame = (x: number, y: number, width: number): Rect => {
    const height = Math.min(
      maxSize.height,
      (width * photo.height) / photo.width / MIN_VISIBLE_FRACTION,
      trimSize.height * OPENER_PHOTO_FRACTION.max - safeArea.y - y,
      maxBottom - y,
    );
    return { x, y, width, height };
  };
  const fullBleed = fitFrame(
    -safeArea.x - bleed.left,
    -safeArea.y - bleed.top,
    bleed.left + trimSize.width + bleed.right,
  );
  const canBleed =
    fullBleed.width <= maxSize.width &&
    fullBleed.height >= trimSize.height * OPENER_PHOTO_FRACTION.min;
  if (canBleed) return fullBleed;
  const frame = fitFrame(0, 0, Math.min(safeArea.width, maxSize.width));
  return { ...frame, y: (maxBottom - frame.height) * 0.5 };
}

function layoutOpenerText(chapter: BookChapter, context: LayoutContext): Block {
  const { contentSize, measureText } = context;
  const { chapterTitle, chapterHeading, chapterSubtitle } = TEXT_STYLES;
  const { width } = contentSize;
  const isLong = measureText(chapter.title, chapterTitle) > width;
  return stackBlocks([
    layoutLabel(chapter, context),
    createSpacer(2),
    layoutTitle(
      chapter,
      isLong ? chapterHeading : chapterTitle,
      width,
      context,
    ),
    layoutParagraph(
      chapter.subtitle,
      { x: 0, width, style: chapterSubtitle, color: PRINT_COLORS.mutedText },
      measureText,
    ),
  ]);
}

function layoutLabel(
  { label }: BookChapter,
  { contentSize, palette, measureText }: LayoutContext,
): Block {
  return layoutLine(
    label.toUpperCase(),
    {
      x: 0,
      width: contentSize.width,
      style: TEXT_STYLES.label,
      color: palette.accent,
    },
    measureText,
  );
}

function layoutTitle(
  { title }: BookChapter,
  style: TextStyle,
  width: number,
  { measureText }: LayoutContext,
): Block {
  const format = { x: 0, width, style, color: PRINT_COLORS.text };
  return layoutLine(
    truncateText(title, format, measureText),
    format,
    measureText,
  );
}
