import type { CoverTheme } from '@/theme/cover-styles';
import { TEXT_STYLES, type TextStyle } from '@/theme/storybook-theme';
import type { BookCover } from '../book-content';
import {
  createSpacer,
  scaleStyle,
  stackBlocks,
  type Block,
  type MeasureText,
} from './page';
import { layoutParagraph, wrapText, type TextFormat } from './text';

const MAX_LINE_COUNT = 2;
const SCALES = [1, 0.85, 0.72, 0.6];
const MIN_SCALE = 0.5;
const WORD_PATTERN =
  /[\p{Script=Latin}\p{Script=Greek}\p{Script=Cyrillic}’']+/gu;

/** Centers the title, the subtitle and the note of a cover or a title page in `column`. */
export function layoutTitleBlock(
  { title, subtitle, note }: BookCover,
  column: Pick<TextFormat, 'x' | 'width'>,
  { titleColor, accentColor }: Pick<CoverTheme, 'titleColor' | 'accentColor'>,
  measureText: MeasureText,
): Block {
  const layoutCentered = (
    text: string,
    style: TextStyle,
    color: string,
  ): Block =>
    layoutParagraph(
      text,
      {
        ...column,
        style: fitStyle(text, style, column.width, measureText),
        color,
        align: 'center',
      },
      measureText,
    );
  const { coverTitle, coverSubtitle, coverLabel } = TEXT_STYLES;
  return stackBlocks([
    layoutCentered(title, coverTitle, titleColor),
    ...(subtitle
      ? [createSpacer(8), layoutCentered(subtitle, coverSubtitle, accentColor)]
      : []),
    ...(note
      ? [
          createSpacer(22),
          layoutCentered(note.toUpperCase(), coverLabel, accentColor),
        ]
      : []),
  ]);
}

/** Returns the largest scale of `style` at which `text` takes few lines and no word breaks. */
function fitStyle(
  text: string,
  style: TextStyle,
  width: number,
  measureText: MeasureText,
): TextStyle {
  const words = text.match(WORD_PATTERN) ?? [];
  const scale = SCALES.find(candidate => {
    const scaled = scaleStyle(style, candidate);
    return (
      wrapText(text, { style: scaled, width }, measureText).length <=
        MAX_LINE_COUNT &&
      words.every(word => measureText(`${word} `, scaled) <= width)
    );
  });
  return scaleStyle(style, scale ?? MIN_SCALE);
}
