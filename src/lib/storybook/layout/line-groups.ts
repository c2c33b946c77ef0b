import {
  createSpacer,
  stackBlocks,
  type Block,
  type MeasureText,
} from './page';
import { layoutLine, wrapText, type TextFormat } from './text';

const PARAGRAPH_GAP = 9;

/**
 * Sets `text` as groups of lines that a page break must not split. No page then
 * ends with a paragraph's first line, or begins with its last or the text's last.
 */
export function layoutLineGroups(
  text: string,
  format: TextFormat,
  measureText: MeasureText,
): Block[] {
  const paragraphs = text.trim().split(/\n\s*\n/);
  const groups: Block[][] = [];
  for (const [paragraphIndex, paragraph] of paragraphs.entries()) {
    const lines = paragraph
      .split('\n')
      .flatMap(line => wrapText(line, format, measureText));
    const isLastParagraph = paragraphIndex === paragraphs.length - 1;
    for (const [index, line] of lines.entries()) {
      const isLastLine = index === lines.length - 1;
      const canStartPage =
        index === 0
          ? !(isLastLine && isLastParagraph)
          : index > 1 && !isLastLine;
      if (canStartPage || groups.length === 0) groups.push([]);
      const group = groups.at(-1);
      if (index === 0 && paragraphIndex > 0) {
        group?.push(createSpacer(PARAGRAPH_GAP));
      }
      group?.push(layoutLine(line, format, measureText));
    }
  }
  return groups.map(stackBlocks);
}
