import { round } from 'es-toolkit';
import { PDFDocument, type Outline, type Reference } from 'pdfkit';
import type { BookFont } from '../fonts/book-font';
import type { FontSet } from '../fonts/font-set';
import {
  getBaseline,
  type BookPhoto,
  type Heading,
  type Page,
  type PageElement,
  type Paint,
  type PhotoElement,
  type TextElement,
} from '../layout/page';
import type { Steps } from '@/domain/steps';
import { PdfFont } from './pdf-font';

/** One light gray pixel, in ASCIIHexDecode's encoding. */
const PLACEHOLDER_PIXEL = 'EE>';

interface CanvasOptions {
  title: string;
  /** Deflates the pages' text, in JavaScript. */
  isCompressed: boolean;
  onData: (bytes: Uint8Array) => void;
}

/** Draws laid-out pages through pdfkit. */
export class PdfCanvas {
  pageCount = 0;
  private readonly placeholders = new Map<BookPhoto, Reference>();
  private readonly fonts = new Map<BookFont, PdfFont>();
  private readonly document: PDFDocument;
  private chapterOutline: Outline;
  /** The fill color, while only text has been drawn since it was set. */
  private textColor: string | null = null;

  constructor(
    private readonly fontSet: FontSet,
    { title, isCompressed, onData }: CanvasOptions,
  ) {
    this.document = new PDFDocument({
      autoFirstPage: false,
      compress: isCompressed,
      font: null,
      pdfVersion: '1.7',
      lang: 'en-GB',
      displayTitle: true,
      info: { Title: title, Creator: 'Heartwood' },
    });
    this.document.on('data', onData);
    this.chapterOutline = this.document.outline;
  }

  /** Adds an image object for each photo, which `PdfAssembler` replaces unless the photo is damaged. */
  *addPlaceholders(photos: BookPhoto[]): Steps {
    for (const photo of photos) {
      const image = this.document.ref({
        Type: 'XObject',
        Subtype: 'Image',
        Width: 1,
        Height: 1,
        BitsPerComponent: 8,
        ColorSpace: 'DeviceGray',
        Filter: 'ASCIIHexDecode',
      });
      image.end(PLACEHOLDER_PIXEL);
      this.placeholders.set(photo, image);
      yield;
    }
  }

  getObjectNumber(photo: BookPhoto): number {
    return this.getPlaceholder(photo).id;
  }

  drawPage({ size, headings, elements }: Page): void {
    this.document.addPage({ size: [size.width, size.height], margin: 0 });
    this.document.addNamedDestination(toDestination(++this.pageCount), 'Fit');
    for (const heading of headings) this.addBookmark(heading);
    this.textColor = null;
    for (const element of elements) {
      this.drawElement(element);
      this.textColor = element.kind === 'text' ? element.color : null;
    }
  }

  endDocument(): Promise<void> {
    for (const font of this.fonts.values()) font.embedSubset();
    return new Promise(resolve => this.document.on('end', resolve).end());
  }

  private addBookmark({ title, level }: Heading): void {
    if (level === 'moment') this.chapterOutline.addItem(title);
    else this.chapterOutline = this.document.outline.addItem(title);
  }

  private drawElement(element: PageElement): void {
    const { document } = this;
    const { x, y } = element;
    switch (element.kind) {
      case 'text':
        this.drawText(element);
        return;
      case 'photo':
        this.drawPhoto(element);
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
        document.save().transform(element.scale, 0, 0, element.scale, x, y);
        if (element.dashLength) document.dash(element.dashLength);
        document.path(element.path);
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
    const baseline = y + getBaseline(style);
    const runs = this.fontSet.splitRuns(text, style.font);
    const operators = runs.map(run =>
      this.addPageFont(run.font).encodeText(run.text),
    );
    // pdfkit's y axis points down, so the matrix flips the glyphs. It also scales the spacing.
    const matrix = formatNumbers([style.size, 0, 0, -style.size, x, baseline]);
    const spacing = formatNumbers([style.letterSpacing / style.size]);
    if (color !== this.textColor) this.document.fillColor(color);
    this.document.addContent(
      `BT ${matrix} Tm ${spacing} Tc ${operators.join(' ')} ET`,
    );
  }

  /** Adds `bookFont` to the resources of the current page. */
  private addPageFont(bookFont: BookFont): PdfFont {
    const { document, fonts } = this;
    const font =
      fonts.get(bookFont) ?? new PdfFont(document, bookFont, fonts.size);
    fonts.set(bookFont, font);
    document.page.fonts[bookFont.name] = font.reference;
    return font;
  }

  private getPlaceholder(photo: BookPhoto): Reference {
    const image = this.placeholders.get(photo);
    if (!image) throw new Error(`photo ${photo.path} has no placeholder`);
    return image;
  }

  private drawPhoto(element: PhotoElement): void {
    const { document } = this;
    const image = this.getPlaceholder(element.photo);
    const name = `Photo${image.id}`;
    const { x, y, width, height } = element;
    document.page.xobjects[name] = image;
    const matrix = formatNumbers([width, 0, 0, -height, x, y + height]);
    document.addContent(`q ${matrix} cm /${name} Do Q`);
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

function formatNumbers(values: number[]): string {
  return values.map(value => round(value, 4)).join(' ');
}
