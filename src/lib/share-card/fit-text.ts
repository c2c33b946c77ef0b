import {
  scaleStyle,
  stackBlocks,
  type Block,
  type MeasureText,
} from '../storybook/layout/page';
import {
  layoutBalancedParagraph,
  layoutLine,
  splitAtBreaks,
  truncateText,
  wrapText,
  type TextFormat,
} from '../storybook/layout/text';

const SHRINK_FACTOR = 0.95;
const MIN_UNBROKEN_WORD_SIZE = 56;

/** Sets the whole of `text`, at the largest size up to `format`'s that fits `maxHeight`. */
export function layoutShrunkText(
  text: string,
  format: TextFormat & { maxHeight: number },
  measureText: MeasureText,
): Block {
  const { style, width, maxHeight } = format;
  const lineCount = wrapText(text, format, measureText).length;
  const breaksWord =
    style.size > MIN_UNBROKEN_WORD_SIZE &&
    splitAtBreaks(text).some(word => measureText(word, style) > width);
  if (lineCount * style.lineHeight > maxHeight || breaksWord) {
    const smallerStyle = scaleStyle(style, SHRINK_FACTOR);
    return layoutShrunkText(
      text,
      { ...format, style: smallerStyle },
      measureText,
    );
  }
  return layoutBalancedParagraph(text, format, measureText);
}

/** Sets as much of `text` as fits `maxHeight`, and ends it in an ellipsis when there is more. */
export function layoutTruncatedText(
  text: string,
  format: TextFormat & { maxHeight: number },
  measureText: MeasureText,
): Block {
  const maxLineCount = Math.floor(format.maxHeight / format.style.lineHeight);
  const lines = wrapText(text, format, measureText);
  if (lines.length <= maxLineCount) {
    return layoutBalancedParagraph(text, format, measureText);
  }
  const remainder = lines.splice(maxLineCount - 1).join(' ');
  lines.push(truncateText(remainder, format, measureText));
  return stackBlocks(lines.map(line => layoutLine(line, format, measureText)));
}
