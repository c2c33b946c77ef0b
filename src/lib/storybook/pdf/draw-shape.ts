import type { PDFDocument } from 'pdfkit';
import type { PageElement, Paint } from '../layout/page';

type Shape<Kind> = PageElement & { kind: Kind };

export function drawBox(document: PDFDocument, box: Shape<'box'>): void {
  document.roundedRect(box.x, box.y, box.width, box.height, box.radius);
  paintPath(document, box);
}

export function drawPath(document: PDFDocument, element: Shape<'path'>): void {
  const { x, y, scale, dashLength, path } = element;
  document.save().transform(scale, 0, 0, scale, x, y);
  if (dashLength) document.dash(dashLength);
  document.path(path);
  paintPath(document, element);
  document.restore();
}

export function drawGradient(
  document: PDFDocument,
  { x, y, width, height, centerColor, edgeColor }: Shape<'gradient'>,
): void {
  const centerX = x + width / 2;
  const centerY = y + height * 0.42;
  const gradient = document
    .radialGradient(centerX, centerY, 0, centerX, centerY, height * 0.7)
    .stop(0, centerColor)
    .stop(1, edgeColor);
  document.rect(x, y, width, height).fill(gradient);
}

function paintPath(
  document: PDFDocument,
  { fill, stroke, strokeWidth = 1 }: Paint,
): void {
  document.lineWidth(strokeWidth);
  if (fill && stroke) document.fillAndStroke(fill, stroke);
  else if (fill) document.fill(fill);
  else if (stroke) document.stroke(stroke);
}
