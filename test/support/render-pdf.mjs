// Usage: node render-pdf.mjs PDF_PATH PNG_PATH
// Renders the first page at one pixel for each point.
import { readFile, writeFile } from 'node:fs/promises';
import { argv } from 'node:process';
import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';

const [pdfPath, pngPath] = argv.slice(2);
const data = new Uint8Array(await readFile(pdfPath));
const pdf = await getDocument({ data, stopAtErrors: true }).promise;
const page = await pdf.getPage(1);
const viewport = page.getViewport({ scale: 1 });
const { canvas, context } = pdf.canvasFactory.create(
  viewport.width,
  viewport.height,
);
await page.render({ canvasContext: context, viewport }).promise;
await writeFile(pngPath, canvas.toBuffer('image/png'));
