import { PDFDocument, type Outline, type Reference } from 'pdfkit';
import type { Size } from '@/domain/geometry';
import type { FontSet } from '../fonts/font-set';
import type { Heading, Page, PageElement, PhotoElement } from '../layout/page';
import type { Insets } from '../layout/page-geometry';
import { getUncroppedRect } from '../layout/photo-crop';
import { drawBox, drawGradient, drawPath } from './draw-shape';
import { drawText } from './draw-text';
import { SRGB_PROFILE } from './srgb-profile';

/** One light gray pixel, in ASCIIHexDecode's encoding. */
const PLACEHOLDER_PIXEL = 'EE>';

interface CanvasOptions {
  title: string;
  /** Deflates the pages' text, in JavaScript. */
  isCompressed: boolean;
  onData: (bytes: Uint8Array) => void;
}

/** Draws laid-out pages through pdfkit. Each photo is a placeholder, which `PhotoUpdate` replaces. */
export class PdfCanvas {
  readonly srgbObjectNumber: number;
  private readonly placeholdersByPath = new Map<string, Reference>();
  private readonly document: PDFDocument;
  private chapterOutline: Outline;
  private pageCount = 0;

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
    const profile = this.document.ref({ N: 3, Alternate: 'DeviceRGB' });
    profile.end(SRGB_PROFILE);
    this.srgbObjectNumber = profile.id;
  }

  drawPage({ size, bleed, headings, elements }: Page): void {
    this.pageCount++;
    if (bleed) this.addPrintShopPage(size, bleed);
    else this.addLinkablePage(size, headings);
    for (const element of elements) this.drawElement(element);
  }

  endDocument(): Promise<void> {
    return new Promise(resolve => this.document.on('end', resolve).end());
  }

  /** Lists each photo once, however many elements show it. */
  listPlaceholders(): { path: string; objectNumber: number }[] {
    return [...this.placeholdersByPath].map(([path, { id }]) => ({
      path,
      objectNumber: id,
    }));
  }

  private addPrintShopPage(trimSize: Size, bleed: Insets): void {
    const { document } = this;
    const trimRight = bleed.left + trimSize.width;
    const trimTop = bleed.bottom + trimSize.height;
    const width = trimRight + bleed.right;
    const height = trimTop + bleed.top;
    document.addPage({ size: [width, height], margin: 0 });
    // The y axis of a page box points up.
    const boxes = document.page.dictionary.data;
    boxes.BleedBox = [0, 0, width, height];
    boxes.TrimBox = [bleed.left, bleed.bottom, trimRight, trimTop];
    document.translate(bleed.left, bleed.top);
  }

  private addLinkablePage({ width, height }: Size, headings: Heading[]): void {
    const { document } = this;
    document.addPage({ size: [width, height], margin: 0 });
    document.addNamedDestination(toDestination(this.pageCount), 'Fit');
    for (const { title, level } of headings) {
      if (level === 'moment') this.chapterOutline.addItem(title);
      else this.chapterOutline = document.outline.addItem(title);
    }
  }

  private drawElement(element: PageElement): void {
    const { document } = this;
    switch (element.kind) {
      case 'text':
        drawText(document, this.fontSet, element);
        return;
      case 'photo':
        this.drawPhoto(element);
        return;
      case 'gradient':
        drawGradient(document, element);
        return;
      case 'box':
        drawBox(document, element);
        return;
      case 'path':
        drawPath(document, element);
        return;
      case 'link': {
        const { x, y, width, height, pageNumber } = element;
        document.goTo(x, y, width, height, toDestination(pageNumber));
      }
    }
  }

  private drawPhoto(element: PhotoElement): void {
    const { document } = this;
    const image = this.getPlaceholder(element.photo.path);
    const name = `Photo${image.id}`;
    document.page.xobjects[name] = image;
    document.save().translate(element.x, element.y);
    if (element.clipPath) document.path(element.clipPath).clip();
    if (element.crop) document.rect(0, 0, element.width, element.height).clip();
    const { x, y, width, height } = getUncroppedRect({
      ...element,
      x: 0,
      y: 0,
    });
    document
      .transform(width, 0, 0, -height, x, y + height)
      .addContent(`/${name} Do`)
      .restore();
  }

  private getPlaceholder(path: string): Reference {
    const existing = this.placeholdersByPath.get(path);
    if (existing) return existing;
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
    this.placeholdersByPath.set(path, image);
    return image;
  }
}

function toDestination(pageNumber: number): string {
  return `page-${pageNumber}`;
}
