import type { MomentSlidePlan } from '@/domain/present/plan/slide-plan';
import { collapseWhitespace } from '@/domain/text';
import type { TextStyle } from '@/theme/storybook-theme';
import { MOMENT_TEXT_STYLES } from '@/theme/video-theme';
import { layoutShrunkText, layoutTruncatedText } from '../share-card/fit-text';
import {
  createSpacer,
  stackBlocks,
  type Block,
  type MeasureText,
} from '../storybook/layout/page';

/** Centered text between `x` and `x + width`. */
export interface TextColumn {
  x: number;
  width: number;
  measureText: MeasureText;
}

/** Sets the whole of `text`, smaller where it would be higher than `maxLineCount` lines of `style`. */
export function layoutWholeText(
  text: string,
  {
    style,
    color,
    maxLineCount,
  }: { style: TextStyle; color: string; maxLineCount: number },
  { x, width, measureText }: TextColumn,
): Block {
  const maxHeight = maxLineCount * style.lineHeight;
  return layoutShrunkText(
    collapseWhitespace(text),
    { x, width, align: 'center', style, color, maxHeight },
    measureText,
  );
}

/** Sets the date, the title and the place. Only a long place name is truncated. */
export function layoutHeading(
  { dateText, title, placeName, photos }: MomentSlidePlan,
  { accentColor, titleColor }: { accentColor: string; titleColor: string },
  column: TextColumn,
  maxTitleLineCount: number,
): Block {
  const styles =
    MOMENT_TEXT_STYLES[photos.length > 0 ? 'withPhotos' : 'withoutPhotos'];
  const { x, width, measureText } = column;
  const place = layoutTruncatedText(
    collapseWhitespace(placeName ?? ''),
    {
      x,
      width,
      align: 'center',
      style: styles.place,
      color: accentColor,
      maxHeight: 2 * styles.place.lineHeight,
    },
    measureText,
  );
  return joinBlocks(styles.date.size / 2, [
    layoutWholeText(
      dateText.toUpperCase(),
      { style: styles.date, color: accentColor, maxLineCount: 2 },
      column,
    ),
    layoutWholeText(
      title,
      {
        style: styles.title,
        color: titleColor,
        maxLineCount: maxTitleLineCount,
      },
      column,
    ),
    place,
  ]);
}

/** Stacks the blocks that have a height, with `gap` between them. */
export function joinBlocks(gap: number, blocks: Block[]): Block {
  return stackBlocks(
    blocks
      .filter(block => block.height > 0)
      .flatMap((block, index) =>
        index === 0 ? [block] : [createSpacer(gap), block],
      ),
  );
}
