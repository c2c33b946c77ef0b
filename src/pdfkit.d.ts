// The part of pdfkit's browser build that the storybook uses. @types/pdfkit
// describes the Node build, and would declare Node's globals for the whole app.
declare module 'pdfkit' {
  import type { Font } from 'fontkit';

  interface DocumentOptions {
    autoFirstPage: boolean;
    compress: boolean;
    /** Null skips the default font, Helvetica, whose metrics are not bundled. */
    font: null;
    pdfVersion: '1.7';
    lang: string;
    displayTitle: boolean;
    info: { Title: string; Creator: string };
  }

  export interface Outline {
    /** The item points at the current page. */
    addItem(title: string): Outline;
  }

  /** A primitive string is written as a name, and a String object as a string. */
  type Dictionary = Record<string, string | number | object>;

  /** An indirect object. `id` is its object number. */
  export interface Reference {
    id: number;
    data: Dictionary;
    end(stream?: string | Uint8Array): void;
  }

  interface TextOptions {
    lineBreak: false;
    baseline: 'alphabetic';
    characterSpacing: number;
    fill: true;
    stroke: boolean;
  }

  interface Gradient {
    stop(position: number, color: string): this;
  }

  export class PDFDocument {
    constructor(options: DocumentOptions);
    outline: Outline;
    on(event: 'data', listener: (chunk: Uint8Array) => void): this;
    on(event: 'end', listener: () => void): this;
    end(): void;

    page: {
      height: number;
      dictionary: Reference;
      fonts: Record<string, Reference>;
      xobjects: Record<string, Reference>;
    };
    ref(dictionary: Dictionary): Reference;
    addContent(operators: string): this;

    addPage(options: { size: [number, number]; margin: number }): this;
    addNamedDestination(name: string, fit: 'Fit'): void;
    goTo(x: number, y: number, w: number, h: number, name: string): this;

    font(font: Font): this;
    fontSize(size: number): this;
    text(text: string, x: number, y: number, options: TextOptions): this;
    markContent(tag: 'Span', options: { actual: string }): this;
    endMarkedContent(): this;

    save(): this;
    translate(x: number, y: number): this;
    rotate(degrees: number, options: { origin: [number, number] }): this;
    clip(): this;
    restore(): this;
    transform(
      a: number,
      b: number,
      c: number,
      d: number,
      e: number,
      f: number,
    ): this;
    path(svgPath: string): this;
    rect(x: number, y: number, w: number, h: number): this;
    roundedRect(x: number, y: number, w: number, h: number, r: number): this;
    lineWidth(width: number): this;
    dash(length: number): this;
    fillColor(color: string): this;
    strokeColor(color: string): this;
    fill(color: string | Gradient): this;
    stroke(color: string): this;
    fillAndStroke(fillColor: string, strokeColor: string): this;
    radialGradient(
      x1: number,
      y1: number,
      r1: number,
      x2: number,
      y2: number,
      r2: number,
    ): Gradient;
  }
}
