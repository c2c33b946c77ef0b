import type { PDFDocument } from 'pdfkit';
import type { FontSet } from '../fonts/font-set';
import { getBaseline, type TextElement } from '../layout/page';

/** Draws one line, a run at a time, from left to right. */
export function drawText(
  document: PDFDocument,
  fontSet: FontSet,
  { text, style, color, rotation, x, y, width, height }: TextElement,
): void {
  if (rotation) {
    const center: [number, number] = [x + width / 2, y + height / 2];
    document.save().rotate(rotation, { origin: center });
  }
  document.fillColor(color).fontSize(style.size);
  let runX = x;
  for (const run of fontSet.splitRuns(text, style.font)) {
    document
      .font(run.font.shapingFont)
      .text(run.text, runX, y + getBaseline(style), {
        lineBreak: false,
        baseline: 'alphabetic',
        characterSpacing: style.letterSpacing,
      });
    runX += run.font.measureText(run.text, style);
  }
  if (rotation) document.restore();
}
