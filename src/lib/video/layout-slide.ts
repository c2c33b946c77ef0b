import type {
  MomentSlidePlan,
  SlidePlan,
} from '@/domain/present/plan/slide-plan';
import type { BookCoverText } from '@/domain/storybook';
import { COVER_THEMES } from '@/theme/cover-styles';
import { WATERMARK } from '@/theme/slideshow-theme';
import {
  COVER_TEXT_STYLES,
  MOMENT_TEXT_STYLES,
  CANVAS_SIZES,
} from '@/theme/video-theme';
import {
  layoutDivider,
  layoutFrame,
  layoutLogo,
} from '../storybook/layout/ornaments';
import { moveDown, type PageElement } from '../storybook/layout/page';
import { layoutPhotoSlide } from './layout-photo-slide';
import type { SlideLayout, LayoutContext } from './slide-layout';
import {
  joinBlocks,
  layoutHeading,
  layoutWholeText,
  type TextColumn,
} from './slide-text';

const FRAMES = [
  { inset: 54, radius: 16, strokeWidth: 3 },
  { inset: 70, radius: 8, strokeWidth: 1.5 },
];
const LOGO_SIZE = 200;
const DIVIDER_HEIGHT = 24;
const DIVIDER_SCALE = 3.4;
const WATERMARK_SIZE = 1200;
/** A suffix for a hexadecimal color. */
const WATERMARK_ALPHA = Math.round(WATERMARK.opacity * 255)
  .toString(16)
  .padStart(2, '0');

const METRICS = {
  landscape: { textWidth: 1440, maxLineCounts: { title: 2, words: 5 } },
  portrait: { textWidth: 860, maxLineCounts: { title: 4, words: 10 } },
};

/** Lays out for a video what the live show draws with views. */
export function layoutSlide(
  slide: SlidePlan,
  context: LayoutContext,
): SlideLayout {
  if (slide.kind === 'moment' && slide.photos.length > 0) {
    return layoutPhotoSlide(slide, context);
  }
  const { shape, coverStyle } = context;
  const elements =
    slide.kind === 'card'
      ? layoutCard(slide.text, context)
      : layoutTypographicSlide(slide, context);
  return {
    artwork: { shape, background: coverStyle, elements },
    pictureArea: { x: 0, y: 0, ...CANVAS_SIZES[shape] },
    captionsByPhotoId: new Map(),
  };
}

function layoutCard(
  { eyebrow, title, footnote = '' }: BookCoverText,
  context: LayoutContext,
): PageElement[] {
  const canvas = CANVAS_SIZES[context.shape];
  const { accentColor, titleColor } = COVER_THEMES[context.coverStyle];
  const column = createColumn(context);
  const styles = COVER_TEXT_STYLES;
  const maxLineCount = METRICS[context.shape].maxLineCounts.title;
  const text = joinBlocks(34, [
    layoutLogo(canvas.width / 2, LOGO_SIZE, accentColor),
    layoutWholeText(
      eyebrow.toUpperCase(),
      { style: styles.eyebrow, color: accentColor, maxLineCount: 2 },
      column,
    ),
    layoutWholeText(
      title,
      { style: styles.title, color: titleColor, maxLineCount },
      column,
    ),
    layoutDivider(canvas.width / 2, DIVIDER_HEIGHT, accentColor, DIVIDER_SCALE),
    layoutWholeText(
      footnote,
      { style: styles.footnote, color: accentColor, maxLineCount: 2 },
      column,
    ),
  ]);
  return [
    ...FRAMES.map(frame => layoutFrame(canvas, accentColor, frame)),
    ...moveDown(text, (canvas.height - text.height) / 2),
  ];
}

function layoutTypographicSlide(
  slide: MomentSlidePlan,
  context: LayoutContext,
): PageElement[] {
  const canvas = CANVAS_SIZES[context.shape];
  const theme = COVER_THEMES[context.coverStyle];
  const { maxLineCounts } = METRICS[context.shape];
  const column = createColumn(context);
  const wordsFormat = {
    style: MOMENT_TEXT_STYLES.withoutPhotos.words,
    color: theme.titleColor,
    maxLineCount: maxLineCounts.words,
  };
  const text = joinBlocks(44, [
    layoutHeading(slide, theme, column, maxLineCounts.title),
    layoutDivider(
      canvas.width / 2,
      DIVIDER_HEIGHT,
      theme.accentColor,
      DIVIDER_SCALE,
    ),
    layoutWholeText(slide.words ?? '', wordsFormat, column),
  ]);
  const visibleSize = WATERMARK_SIZE * (1 - WATERMARK.overhang);
  const watermark = layoutLogo(
    canvas.width - visibleSize + WATERMARK_SIZE / 2,
    WATERMARK_SIZE,
    theme.accentColor + WATERMARK_ALPHA,
  );
  return [
    ...moveDown(watermark, canvas.height - visibleSize),
    ...moveDown(text, (canvas.height - text.height) / 2),
  ];
}

function createColumn({ shape, measureText }: LayoutContext): TextColumn {
  const width = METRICS[shape].textWidth;
  return { x: (CANVAS_SIZES[shape].width - width) / 2, width, measureText };
}
