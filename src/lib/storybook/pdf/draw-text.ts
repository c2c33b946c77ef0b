import type { PDFDocument } from 'pdfkit';
import { isBoldFont } from '../fonts/fallback-fonts';
import type { FontSet } from '../fonts/font-set';
import { getBaseline, type TextElement } from '../layout/page';

/**
 * Devanagari and Thai reorder or split characters, and an emoji has one glyph for every skin
 * tone. A reader copies such a run from its ActualText (ISO 32000-1, 14.9.4).
 */
const AMBIGUOUS_GLYPH_PATTERN =
  /[\u0900-\u097F\u0E00-\u0E7F\p{Emoji_Presentation}]/u;

/** In ems. Chinese, Japanese and Korean bold fonts would add megabytes, so their glyphs are outlined instead. */
const SYNTHETIC_BOLD_STROKE_WIDTH = 0.025;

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
  const runs = fontSet.splitRuns(text, style.font);
  for (const run of runs) {
    const isOutlined = isBoldFont(style.font) && !isBoldFont(run.font.name);
    if (isOutlined) {
      document
        .strokeColor(color)
        .lineWidth(style.size * SYNTHETIC_BOLD_STROKE_WIDTH);
    }
    const drawRun = (): void => {
      document
        .font(run.font.shapingFont)
        .text(run.text, runX, y + getBaseline(style), {
          lineBreak: false,
          baseline: 'alphabetic',
          characterSpacing: run.font.getLetterSpacing(style),
          fill: true,
          stroke: isOutlined,
        });
    };
    if (AMBIGUOUS_GLYPH_PATTERN.test(run.text)) {
      drawWithActualText(document, run.text, style.size, drawRun);
    } else {
      drawRun();
    }
    if (run !== runs.at(-1)) runX += run.font.measureText(run.text, style);
  }
  if (rotation) document.restore();
}

/**
 * Poppler locates a span by the graphics state at its end, which pdfkit's `text` has restored.
 * So the span ends with a font size, and with the y axis pointing up.
 */
function drawWithActualText(
  document: PDFDocument,
  actualText: string,
  fontSize: number,
  drawRun: () => void,
): void {
  const flipAxis = (): PDFDocument =>
    document.save().transform(1, 0, 0, -1, 0, document.page.height);
  flipAxis().markContent('Span', { actual: actualText });
  flipAxis();
  drawRun();
  const [fontId] = Object.keys(document.page.fonts);
  document.restore().addContent(`/${fontId} ${fontSize} Tf`);
  document.endMarkedContent().restore();
}
