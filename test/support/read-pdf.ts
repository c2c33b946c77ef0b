import { execFile } from 'node:child_process';
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { PDFDocument, PDFName, PDFRawStream } from 'pdf-lib';
import { createTemporaryDirectory } from './create-test-services';

interface PdfText {
  text: string;
  x: number;
  /** The baseline, measured up from the bottom of the page. */
  y: number;
  width: number;
  fontSize: number;
}

interface Bookmark {
  title: string;
  pageNumber: number;
  children: Bookmark[];
}

interface ExtractedPdf {
  pages: {
    width: number;
    height: number;
    texts: PdfText[];
    linkedPageNumbers: number[];
  }[];
  bookmarks: Bookmark[];
}

/** Reads a PDF back with pdf.js. `text` joins a page's pieces of text with spaces. */
export async function readPdf(bytes: Uint8Array) {
  const directory = createTemporaryDirectory();
  const pdfPath = path.join(directory, 'book.pdf');
  const jsonPath = path.join(directory, 'book.json');
  await writeFile(pdfPath, bytes);
  await promisify(execFile)(process.execPath, [
    path.join(__dirname, 'extract-pdf.mjs'),
    pdfPath,
    jsonPath,
  ]);
  const extracted: ExtractedPdf = JSON.parse(await readFile(jsonPath, 'utf8'));
  const pages = extracted.pages.map((page, index) => ({
    ...page,
    pageNumber: index + 1,
    text: page.texts.map(({ text }) => text.trim()).join(' '),
  }));
  return {
    pages,
    bookmarks: extracted.bookmarks,
    text: pages.map(({ text }) => text).join(' '),
  };
}

export async function listEmbeddedJpegs(bytes: Uint8Array) {
  const { context } = await PDFDocument.load(bytes);
  return context
    .enumerateIndirectObjects()
    .map(([, object]) => object)
    .filter(object => object instanceof PDFRawStream)
    .filter(
      ({ dict }) => dict.get(PDFName.of('Filter')) === PDFName.of('DCTDecode'),
    )
    .map(({ contents }) => Buffer.from(contents));
}
