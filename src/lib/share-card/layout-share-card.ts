import { formatMomentDate } from '@/domain/dates';
import type { Moment } from '@/domain/moment';
import { getPlaceLabel } from '@/domain/place';
import { getOpeningWords } from '@/domain/present/plan/opening-words';
import { SHARE_CARD_SIZE, type ShareCardDesign } from '@/domain/share-card';
import { collapseWhitespace, joinDetails } from '@/domain/text';
import { COVER_THEMES, type CoverTheme } from '@/theme/cover-styles';
import { CARD_TEXT_STYLES } from '@/theme/share-card-theme';
import {
  layoutDivider,
  layoutFrame,
  layoutLogo,
} from '../storybook/layout/ornaments';
import type { Rect, Size } from '@/domain/geometry';
import {
  createSpacer,
  moveDown,
  stackBlocks,
  type Block,
  type MeasureText,
  type PageElement,
} from '../storybook/layout/page';
import { layoutShrunkText, layoutTruncatedText } from './fit-text';

const { width: CARD_WIDTH, height: CARD_HEIGHT } = SHARE_CARD_SIZE;
const CENTER_X = CARD_WIDTH / 2;
const MARGIN = 54;
const FRAMES = [
  { inset: MARGIN, radius: 15, strokeWidth: 3 },
  { inset: MARGIN + 16, radius: 7.5, strokeWidth: 1.5 },
];

/** About three lines. */
const MAX_PHOTO_WORDS_LENGTH = 150;

/** The fraction of a cropped height that is taken from the top, where faces usually are. */
const TOP_CROP_FRACTION = 0.1;

export interface ShareCardLayout {
  elements: PageElement[];
  /** `image` is the whole photo, of which `frame` shows a part. */
  picture: { frame: Rect; image: Rect } | null;
}

interface CardContext {
  theme: CoverTheme;
  measureText: MeasureText;
}

export function layoutShareCard(
  moment: Moment,
  { coverStyle, photo, showsWholePhoto, showsWords }: ShareCardDesign,
  measureText: MeasureText,
): ShareCardLayout {
  const context = { theme: COVER_THEMES[coverStyle], measureText };
  if (!photo) {
    return { elements: layoutTextCard(moment, context), picture: null };
  }

  const caption = layoutPhotoCaption(
    moment,
    showsWords ? moment.text : '',
    context,
  );
  const area = {
    width: CARD_WIDTH - 2 * MARGIN,
    height: CARD_HEIGHT - 2 * MARGIN - caption.height,
  };
  const frameSize = showsWholePhoto ? scaleToArea(photo, area, Math.min) : area;
  const frame = {
    ...frameSize,
    x: CENTER_X - frameSize.width / 2,
    y: MARGIN + (area.height - frameSize.height) / 2,
  };
  const imageSize = scaleToArea(photo, frame, Math.max);
  const image = {
    ...imageSize,
    x: CENTER_X - imageSize.width / 2,
    y: frame.y - (imageSize.height - frame.height) * TOP_CROP_FRACTION,
  };
  return {
    elements: moveDown(caption, frame.y + frame.height),
    picture: { frame, image },
  };
}

/** `pickScale` is Math.min to fit inside `area`, and Math.max to cover it. */
function scaleToArea(
  size: Size,
  area: Size,
  pickScale: (first: number, second: number) => number,
): Size {
  const scale = pickScale(area.width / size.width, area.height / size.height);
  return { width: size.width * scale, height: size.height * scale };
}

function layoutPhotoCaption(
  moment: Moment,
  text: string,
  context: CardContext,
): Block {
  const { theme, measureText } = context;
  const column = createColumn(920);
  return stackBlocks([
    createSpacer(52),
    layoutLabel(moment, column, context),
    createSpacer(14),
    layoutShrunkText(
      collapseWhitespace(moment.title),
      {
        ...column,
        style: CARD_TEXT_STYLES.photoTitle,
        color: theme.titleColor,
        maxHeight: 190,
      },
      measureText,
    ),
    ...layoutPhotoWords(text, column, context),
    createSpacer(26),
    layoutLogo(CENTER_X, 62, theme.accentColor),
    createSpacer(6),
  ]);
}

function layoutPhotoWords(
  text: string,
  column: Column,
  { theme, measureText }: CardContext,
): Block[] {
  const words = getOpeningWords(text, MAX_PHOTO_WORDS_LENGTH);
  if (words === '') return [];
  const style = CARD_TEXT_STYLES.photoExcerpt;
  const format = {
    ...column,
    style,
    color: theme.titleColor,
    maxHeight: 3 * style.lineHeight,
  };
  return [createSpacer(14), layoutTruncatedText(words, format, measureText)];
}

function layoutTextCard(moment: Moment, context: CardContext): PageElement[] {
  const { theme, measureText } = context;
  const column = createColumn(800);
  const text = stackBlocks([
    layoutLogo(CENTER_X, 150, theme.accentColor),
    createSpacer(48),
    layoutLabel(moment, column, context),
    createSpacer(26),
    layoutShrunkText(
      collapseWhitespace(moment.title),
      {
        ...column,
        style: CARD_TEXT_STYLES.textTitle,
        color: theme.titleColor,
        maxHeight: 372,
      },
      measureText,
    ),
    layoutDivider(CENTER_X, 96, theme.accentColor, 3.2),
    layoutTruncatedText(
      collapseWhitespace(moment.text),
      {
        ...column,
        style: CARD_TEXT_STYLES.excerpt,
        color: theme.accentColor,
        maxHeight: 5 * CARD_TEXT_STYLES.excerpt.lineHeight,
      },
      measureText,
    ),
  ]);
  return [
    ...FRAMES.map(frame =>
      layoutFrame(SHARE_CARD_SIZE, theme.accentColor, frame),
    ),
    ...moveDown(text, (CARD_HEIGHT - text.height) / 2),
  ];
}

function layoutLabel(
  moment: Moment,
  column: Column,
  { theme, measureText }: CardContext,
): Block {
  const { label: style } = CARD_TEXT_STYLES;
  const format = { ...column, style, color: theme.accentColor };
  const parts = [formatMomentDate(moment), getPlaceLabel(moment.place)].map(
    part => collapseWhitespace(part ?? '').toUpperCase(),
  );
  const line = joinDetails(parts);
  const lines = measureText(line, style) <= column.width ? [line] : parts;
  return stackBlocks(
    lines.map((text, index) =>
      // The date has one line and is never truncated; the place has up to two.
      (index === 0 ? layoutShrunkText : layoutTruncatedText)(
        text,
        { ...format, maxHeight: (index + 1) * style.lineHeight },
        measureText,
      ),
    ),
  );
}

interface Column {
  x: number;
  width: number;
  align: 'center';
}

function createColumn(width: number): Column {
  return { x: CENTER_X - width / 2, width, align: 'center' };
}
