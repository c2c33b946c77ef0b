import { isRightToLeft } from '../fonts/direction';
import {
  createSpacer,
  stackBlocks,
  type Block,
  type MeasureText,
} from './page';
import { layoutLine, wrapText, type TextFormat } from './text';

/** In ems. */
const PARAGRAPH_INDENT = 1.4;
const PARAGRAPH_GAP = 9;

/**
 * Sets `text` as groups of lines that a page break must not split. No page then
 * ends with a paragraph's first line, or begins with its last or the text's last.
 * Each paragraph but the first is indented. A text with single line breaks, such
 * as verse or a list, has gaps between its paragraphs instead.
 */
export function layoutLineGroups(
  text: string,
  format: TextFormat,
  measureText: MeasureText,
): Block[] {
  const paragraphs = text.trim().split(/\n\s*\n/);
  const isSpaced = paragraphs.some(paragraph => paragraph.includes('\n'));
  const indent = isSpaced ? 0 : PARAGRAPH_INDENT * format.style.size;
  const groups: Block[][] = [];
  for (const [paragraphIndex, paragraph] of paragraphs.entries()) {
    const isFirstParagraph = paragraphIndex === 0;
    const isLastParagraph = paragraphIndex === paragraphs.length - 1;
    const lines = paragraph
      .split('\n')
      .flatMap(line =>
        layoutLines(line, format, isFirstParagraph ? 0 : indent, measureText),
      );
    for (const [index, line] of lines.entries()) {
      const isLastLine = index === lines.length - 1;
      const canStartPage =
        index === 0
          ? !(isLastLine && isLastParagraph)
          : index > 1 && !isLastLine;
      if (canStartPage || groups.length === 0) groups.push([]);
      const group = groups.at(-1);
      if (isSpaced && index === 0 && !isFirstParagraph) {
        group?.push(createSpacer(PARAGRAPH_GAP));
      }
      group?.push(line);
    }
  }
  return groups.map(stackBlocks);
}

function layoutLines(
  text: string,
  format: TextFormat,
  firstLineIndent: number,
  measureText: MeasureText,
): Block[] {
  const firstLineFormat = {
    ...format,
    x: isRightToLeft(text) ? format.x : format.x + firstLineIndent,
    width: format.width - firstLineIndent,
  };
  return wrapText(text, format, measureText, firstLineIndent).map(
    (line, index) =>
      layoutLine(line, index === 0 ? firstLineFormat : format, measureText),
  );
}
