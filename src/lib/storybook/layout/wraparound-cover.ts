import {
  getCoverMargins,
  isHardbackSize,
  type CoverInterior,
  type CoverSize,
} from '@/domain/cover-size';
import type { Rect } from '@/domain/geometry';
import { BLEED_INCHES, TRIM_SIZE_INCHES } from '@/domain/print-shop';
import { joinDetails } from '@/domain/text';
import type { CoverTheme } from '@/theme/cover-styles';
import { TEXT_STYLES } from '@/theme/storybook-theme';
import type { BookCover } from '../book-content';
import { layoutCoverBackground, layoutCoverFront } from './cover-pages';
import { layoutLogo } from './ornaments';
import {
  createSpacer,
  moveElements,
  scaleStyle,
  stackBlocks,
  type MeasureText,
  type Page,
  type PageElement,
} from './page';
import { POINTS_PER_INCH } from './photo-crop';
import { layoutBalancedParagraph, truncateText } from './text';

/** The groove beside a hardback's spine. KDP's is the wider one. */
const HINGE_WIDTH = 0.4 * POINTS_PER_INCH;
/** The foot of the back, where a shop prints its barcode. */
const BARCODE_BAND_HEIGHT = 2 * POINTS_PER_INCH;
const TEXT_INSET = 54;
const MAX_BACK_TEXT_WIDTH = 340;
const BACK_LOGO = { size: 34, gap: 18 };
/** Neither shop allows text on the spine of a book with fewer pages. */
const MIN_SPINE_TEXT_PAGE_COUNT = 81;
/** Each fold can be this far from its position. */
const FOLD_TOLERANCE = 0.0625 * POINTS_PER_INCH;
const MIN_FONT_SIZE = 7;

interface WraparoundRequest {
  cover: BookCover;
  backParagraphs: string[];
  size: CoverSize;
  interior: CoverInterior;
  theme: CoverTheme;
  measureText: MeasureText;
}

/** Sets the back, the spine and the front on one page. */
export function layoutWraparoundCover(request: WraparoundRequest): Page {
  const { cover, interior, theme, measureText } = request;
  const { sheet, trimBox, back, spine, front } = getCoverAreas(request);
  const [left, top] = [-sheet.x, -sheet.y];
  return {
    size: trimBox,
    bleed: { left, right: left, top, bottom: top },
    elements: [
      // One background, because an edge of color would show a fold that is off its position.
      layoutCoverBackground(sheet, theme),
      ...layoutBack(back, request),
      ...(interior.pageCount >= MIN_SPINE_TEXT_PAGE_COUNT
        ? layoutSpine(spine, request)
        : []),
      ...moveElements(
        layoutCoverFront(cover, front, theme, measureText).elements,
        front,
      ),
    ],
    headings: [],
    hasFooter: false,
  };
}

/** `back` and `front` exclude a hardback's wrap and hinges. Its trim box includes them. */
function getCoverAreas({
  size,
  interior: { trimSize },
}: WraparoundRequest): Record<
  'sheet' | 'trimBox' | 'back' | 'spine' | 'front',
  Rect
> {
  const isHardback = isHardbackSize(size, trimSize);
  const margins = getCoverMargins(size, trimSize);
  const bleed = isHardback ? { x: BLEED_INCHES, y: BLEED_INCHES } : margins;
  const trim = TRIM_SIZE_INCHES[trimSize];
  const spine = toPoints({
    x: margins.x - bleed.x + trim.width,
    y: margins.y - bleed.y,
    width: size.spineWidth,
    height: trim.height,
  });
  const hingeWidth = isHardback ? HINGE_WIDTH : 0;
  const panel = { ...spine, width: trim.width * POINTS_PER_INCH - hingeWidth };
  return {
    sheet: toPoints({ ...size, x: -bleed.x, y: -bleed.y }),
    trimBox: toPoints({
      x: 0,
      y: 0,
      width: size.width - 2 * bleed.x,
      height: size.height - 2 * bleed.y,
    }),
    back: { ...panel, x: spine.x - hingeWidth - panel.width },
    spine,
    front: { ...panel, x: spine.x + spine.width + hingeWidth },
  };
}

function toPoints({ x, y, width, height }: Rect): Rect {
  return {
    x: x * POINTS_PER_INCH,
    y: y * POINTS_PER_INCH,
    width: width * POINTS_PER_INCH,
    height: height * POINTS_PER_INCH,
  };
}

function layoutBack(
  area: Rect,
  { backParagraphs, theme, measureText }: WraparoundRequest,
): PageElement[] {
  const width = Math.min(area.width - 2 * TEXT_INSET, MAX_BACK_TEXT_WIDTH);
  const format = {
    style: TEXT_STYLES.backCover,
    color: theme.titleColor,
    x: (area.width - width) / 2,
    width,
    align: 'center',
  } as const;
  const { elements, height } = stackBlocks([
    layoutLogo(area.width / 2, BACK_LOGO.size, theme.accentColor),
    createSpacer(BACK_LOGO.gap),
    ...backParagraphs.map(text =>
      layoutBalancedParagraph(text, format, measureText),
    ),
  ]);
  const top = Math.min(
    (area.height - height) * 0.46,
    area.height - BARCODE_BAND_HEIGHT - height,
  );
  return moveElements(elements, { x: area.x, y: area.y + top });
}

/** The text reads from top to bottom. A spine too narrow for MIN_FONT_SIZE stays blank. */
function layoutSpine(
  area: Rect,
  { cover, theme, measureText }: WraparoundRequest,
): PageElement[] {
  const maxLength = area.height - 2 * TEXT_INSET;
  const fullStyle = TEXT_STYLES.spine;
  const fullText = joinDetails([cover.title, cover.note]);
  const widthScale = (area.width - 2 * FOLD_TOLERANCE) / fullStyle.lineHeight;
  const minScale = MIN_FONT_SIZE / fullStyle.size;
  if (widthScale < minScale) return [];

  // One point is spare, so that rounding does not truncate a text that was scaled to fit.
  const lengthScale = (maxLength - 1) / measureText(fullText, fullStyle);
  const style = scaleStyle(
    fullStyle,
    Math.max(Math.min(1, widthScale, lengthScale), minScale),
  );
  const text = truncateText(fullText, { style, width: maxLength }, measureText);
  const width = measureText(text, style);
  const height = style.lineHeight;
  return [
    {
      kind: 'text',
      text,
      style,
      color: theme.accentColor,
      x: area.x + (area.width - width) / 2,
      y: area.y + (area.height - height) / 2,
      width,
      height,
      rotation: 90,
    },
  ];
}
