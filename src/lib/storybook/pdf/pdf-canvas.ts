import { sumBy } from 'es-toolkit';
import { PDFDocument, type Outline } from 'pdfkit';
import { PRINT_COLORS, type TextStyle } from '@/theme/storybook-theme';
import type { FontSet, TextRun } from '../fonts/font-set';
import type {
  Heading,
  Page,
  PageElement,
  Paint,
  PhotoElement,
  TextElement,
} from '../layout/page';

/** The distance from the middle of a line box down to its baseline, in ems. */
const BASELINE_OFFSET = 0.35;

/** Holds the JPEG of each photo on a page. An unreadable photo has no entry. */
export type PageImages = Map<PhotoElement, Uint8Array>;

/** Draws laid-out pages through pdfkit. */
export class PdfCanvas {
  readonly document: PDFDocument;
  private chapterOutline: Outline;
  private pageCount = 0;

  constructor(
    title: string,
    private readonly fontSet: FontSet,
  ) {
    this.document = new PDFDocument({
      autoFirstPage: false,
      font: null,
      pdfVersion: '1.7',
      lang: 'en-GB',
      displayTitle: true,
      info: { Title: title, Creator: 'Heartwood' },
    });
    this.chapterOutline = this.document.outline;
    for (const { name, bytes } of fontSet.files) {
      this.document.registerFont(name, bytes);
    }
  }

  /** Measuring through the document shares its cache of shaped words with drawing. */
  measureText(text: string, style: TextStyle): number {
    return sumBy(this.fontSet.splitRuns(text, style.font), run =>
      this.measureRun(run, style),
    );
  }

  drawPage({ size, headings, elements }: Page, images: PageImages): void {
    this.document.addPage({ size: [size.width, size.height], margin: 0 });
    this.document.addNamedDestination(toDestination(++this.pageCount), 'Fit');
    for (const heading of headings) this.addBookmark(heading);
    for (const element of elements) this.drawElement(element, images);
  }

  private addBookmark({ title, level }: Heading): void {
    if (level === 'moment') this.chapterOutline.addItem(title);
    else this.chapterOutline = this.document.outline.addItem(title);
  }

  private drawElement(element: PageElement, images: PageImages): void {
    const { document } = this;
    const { x, y } = element;
    switch (element.kind) {
      case 'text':
        this.drawText(element);
        return;
      case 'photo':
        this.drawPhoto(element, images.get(element));
        return;
      case 'gradient':
        this.drawGradient(element);
        return;
      case 'box':
        document.roundedRect(
          x,
          y,
          element.width,
          element.height,
          element.radius,
        );
        this.paintPath(element);
        return;
      case 'path':
        document.save().translate(x, y).scale(element.scale).path(element.path);
        this.paintPath(element);
        document.restore();
        return;
      case 'link':
        document.goTo(
          x,
          y,
          element.width,
          element.height,
          toDestination(element.pageNumber),
        );
        return;
    }
  }

  private drawText({ text, style, color, x, y }: TextElement): void {
    const baseline = y + style.lineHeight / 2 + style.size * BASELINE_OFFSET;
    let runX = x;
    for (const run of this.fontSet.splitRuns(text, style.font)) {
      this.document
        .font(run.fontName, style.size)
        .fillColor(color)
        .text(run.text, runX, baseline, {
          lineBreak: false,
          baseline: 'alphabetic',
          characterSpacing: style.letterSpacing,
        });
      runX += this.measureRun(run, style);
    }
  }

  private measureRun({ fontName, text }: TextRun, style: TextStyle): number {
    const width = this.document.font(fontName, style.size).widthOfString(text);
    return width + style.letterSpacing * text.length;
  }

  private drawPhoto(element: PhotoElement, jpeg: Uint8Array | undefined): void {
    const { x, y, width, height } = element;
    if (jpeg) {
      this.document.image(jpeg, x, y, {
        fit: [width, height],
        align: 'center',
        valign: 'center',
      });
    } else {
      this.document.rect(x, y, width, height);
      this.paintPath({ stroke: PRINT_COLORS.rule });
    }
  }

  private drawGradient(element: PageElement & { kind: 'gradient' }): void {
    const { x, y, width, height } = element;
    const centerX = x + width / 2;
    const centerY = y + height * 0.42;
    const gradient = this.document
      .radialGradient(centerX, centerY, 0, centerX, centerY, height * 0.7)
      .stop(0, element.centerColor)
      .stop(1, element.edgeColor);
    this.document.rect(x, y, width, height).fill(gradient);
  }

  private paintPath({ fill, stroke, strokeWidth = 1 }: Paint): void {
    this.document.lineWidth(strokeWidth);
    if (fill && stroke) this.document.fillAndStroke(fill, stroke);
    else if (fill) this.document.fill(fill);
    else if (stroke) this.document.stroke(stroke);
  }
}

function toDestination(pageNumber: number): string {
  return `page-${pageNumber}`;
}
