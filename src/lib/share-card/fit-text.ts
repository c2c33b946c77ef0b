import {
  scaleStyle,
  stackBlocks,
  type Block,
  type MeasureText,
} from '../storybook/layout/page';
import {
  layoutLine,
  truncateText,
  wrapText,
  type TextFormat,
} from '../storybook/layout/text';

const SHRINK_FACTOR = 0.95;
const MIN_UNBROKEN_WORD_SIZE = 56;
const BALANCE_STEP = 16;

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
    text.split(' ').some(word => measureText(`${word} `, style) > width);
  if (lineCount * style.lineHeight > maxHeight || breaksWord) {
    const smallerStyle = scaleStyle(style, SHRINK_FACTOR);
    return layoutShrunkText(
      text,
      { ...format, style: smallerStyle },
      measureText,
    );
  }
  return stackLines(
    wrapBalanced(text, format, measureText),
    format,
    measureText,
  );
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
    const balancedLines = wrapBalanced(text, format, measureText);
    return stackLines(balancedLines, format, measureText);
  }
  const remainder = lines.splice(maxLineCount - 1).join(' ');
  lines.push(truncateText(remainder, format, measureText));
  return stackLines(lines, format, measureText);
}

/** Narrows the lines as far as their count allows, so that no word is left alone on the last. */
function wrapBalanced(
  text: string,
  { style, width }: TextFormat,
  measureText: MeasureText,
): string[] {
  const wrapAt = (lineWidth: number): string[] =>
    wrapText(text, { style, width: lineWidth }, measureText);
  const minWidth = Math.max(
    width / 2,
    ...text.split(' ').map(word => measureText(`${word} `, style)),
  );
  let lines = wrapAt(width);
  for (let trial = width; trial > minWidth; trial -= BALANCE_STEP) {
    const narrowerLines = wrapAt(trial);
    if (narrowerLines.length > lines.length) break;
    lines = narrowerLines;
  }
  return lines;
}

function stackLines(
  lines: string[],
  format: TextFormat,
  measureText: MeasureText,
): Block {
  return stackBlocks(lines.map(line => layoutLine(line, format, measureText)));
}
