import { round, sumBy } from 'es-toolkit';
import { PDFDocument, type Outline, type Reference } from 'pdfkit';
import { TEXT_STYLES, type TextStyle } from '@/theme/storybook-theme';
import type { FontSet, TextRun } from '../fonts/font-set';
import type {
  BookPhoto,
  Heading,
  Page,
  PageElement,
  Paint,
  PhotoElement,
  TextElement,
} from '../layout/page';
import type { Steps } from '../time-slicing';

/** The distance from the middle of a line box down to its baseline, in ems. */
const BASELINE_OFFSET = 0.35;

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
    for (const { name, font } of fontSet.files) {
      this.document.registerFont(name, font);
    }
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

  /** A font's tables are parsed on first use, and one moment would parse three fonts in a step. */
  *prepareFonts(): Steps {
    const { label, momentTitle, body } = TEXT_STYLES;
    for (const style of [label, momentTitle, body]) {
      this.measureText('A', style);
      yield;
      this.measureText('Aa', style);
      yield;
    }
  }

  /** Measuring through the document shares its cache of shaped words with drawing. */
  measureText(text: string, style: TextStyle): number {
    return sumBy(this.fontSet.splitRuns(text, style.font), run =>
      this.measureRun(run, style),
    );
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
        document
          .save()
          .transform(element.scale, 0, 0, element.scale, x, y)
          .path(element.path);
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
    const runs = this.fontSet.splitRuns(text, style.font);
    if (color !== this.textColor) this.document.fillColor(color);
    for (const run of runs) {
      this.document
        .font(run.fontName, style.size)
        .text(run.text, runX, baseline, {
          lineBreak: false,
          baseline: 'alphabetic',
          characterSpacing: style.letterSpacing,
        });
      if (run !== runs.at(-1)) runX += this.measureRun(run, style);
    }
  }

  private measureRun({ fontName, text }: TextRun, style: TextStyle): number {
    const width = this.document.font(fontName, style.size).widthOfString(text);
    return width + style.letterSpacing * text.length;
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
    const matrix = [width, 0, 0, -height, x, y + height]
      .map(value => round(value, 3))
      .join(' ');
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
