import type { Point, Rect, Size } from '@/domain/geometry';
import type { PrintPalette, TextStyle } from '@/theme/storybook-theme';
import { getSafeArea, type Insets, type PageGeometry } from './page-geometry';

// Lengths are in points, from the top left corner of the trimmed page.

export interface Paint {
  fill?: string;
  stroke?: string;
  strokeWidth?: number;
}

/** A photo whose file is on this device. Its size is in pixels. */
export interface BookPhoto extends Size {
  path: string;
  /** Of the file. It tells how well the photo compresses. */
  byteCount?: number;
}

/** One line. Its rectangle is the line box. */
export type TextElement = Rect & {
  kind: 'text';
  text: string;
  style: TextStyle;
  color: string;
  /** In degrees, clockwise about the center of the rectangle. */
  rotation?: number;
};

/** Its rectangle is the visible part of the photo. One photo can be in several elements. */
export type PhotoElement = Rect & {
  kind: 'photo';
  photo: BookPhoto;
  /** The visible part, in fractions of the photo. Without it, the photo is whole. */
  crop?: Rect;
  /** An SVG path that clips the photo, from the top left corner of the rectangle. */
  clipPath?: string;
};

export type PageElement =
  | TextElement
  | PhotoElement
  | (Rect & Paint & { kind: 'box'; radius: number })
  | (Paint & {
      kind: 'path';
      x: number;
      y: number;
      scale: number;
      path: string;
      /** The length of each dash and gap. Without it, the line is solid. */
      dashLength?: number;
    })
  | (Rect & { kind: 'gradient'; centerColor: string; edgeColor: string })
  | (Rect & { kind: 'link'; pageNumber: number });

/** An entry of the contents and of the PDF's bookmarks. */
export interface Heading {
  id: string;
  title: string;
  level: 'chapter' | 'moment';
}

export interface Page {
  /** The trim size. */
  size: Size;
  /** Set for a print shop: the media box is `size` plus `bleed`. */
  bleed?: Insets;
  elements: PageElement[];
  /** The headings that begin on this page. */
  headings: Heading[];
  hasFooter: boolean;
}

/** Elements that move together. Their `y` is relative to the block's top. */
export interface Block {
  height: number;
  elements: PageElement[];
}

export type MeasureText = (text: string, style: TextStyle) => number;

export interface LayoutContext {
  geometry: PageGeometry;
  /** The size of each page's safe area. */
  contentSize: Size;
  palette: PrintPalette;
  measureText: MeasureText;
}

/** The distance from the middle of a line box down to its baseline, in ems. */
const BASELINE_OFFSET = 0.35;

/** Returns the distance from the top of a line box down to its baseline. */
export function getBaseline({ lineHeight, size }: TextStyle): number {
  return lineHeight / 2 + size * BASELINE_OFFSET;
}

/** Makes a page of `elements` whose origin is the top left corner of the safe area. */
export function createPage(
  { elements, headings }: Pick<Page, 'elements' | 'headings'>,
  pageNumber: number,
  { geometry }: LayoutContext,
): Page {
  return {
    size: geometry.trimSize,
    elements: moveElements(elements, getSafeArea(geometry, pageNumber)),
    headings,
    hasFooter: true,
  };
}

export function moveDown(block: Block, distance: number): PageElement[] {
  if (distance === 0) return block.elements;
  return moveElements(block.elements, { x: 0, y: distance });
}

export function moveElements(
  elements: PageElement[],
  { x, y }: Point,
): PageElement[] {
  return elements.map(element => ({
    ...element,
    x: element.x + x,
    y: element.y + y,
  }));
}

export function scaleStyle(style: TextStyle, factor: number): TextStyle {
  return {
    ...style,
    size: style.size * factor,
    lineHeight: style.lineHeight * factor,
  };
}

export function createSpacer(height: number): Block {
  return { height, elements: [] };
}

export function stackBlocks(blocks: Block[]): Block {
  const stack = createSpacer(0);
  for (const block of blocks) {
    stack.elements.push(...moveDown(block, stack.height));
    stack.height += block.height;
  }
  return stack;
}
