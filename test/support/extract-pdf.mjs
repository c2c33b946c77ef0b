// Usage: node extract-pdf.mjs PDF_PATH JSON_PATH
// pdf.js is an ES module with top-level await, which Jest cannot load itself.
import { readFile, writeFile } from 'node:fs/promises';
import { argv } from 'node:process';
import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';

const [pdfPath, jsonPath] = argv.slice(2);
const data = new Uint8Array(await readFile(pdfPath));
const pdf = await getDocument({ data, stopAtErrors: true }).promise;

async function getPageNumber(destination) {
  const [page] =
    typeof destination === 'string'
      ? await pdf.getDestination(destination)
      : destination;
  return (await pdf.getPageIndex(page)) + 1;
}

async function extractPage(pageNumber) {
  const page = await pdf.getPage(pageNumber);
  const { items } = await page.getTextContent();
  const annotations = await page.getAnnotations();
  const [, , width, height] = page.view;
  return {
    width,
    height,
    texts: items
      .filter(({ str }) => str.trim() !== '')
      .map(({ str, transform, width, height }) => ({
        text: str,
        x: transform[4],
        y: transform[5],
        width,
        fontSize: height,
      })),
    linkedPageNumbers: await Promise.all(
      annotations.map(({ dest }) => getPageNumber(dest)),
    ),
  };
}

function extractBookmarks(items) {
  return Promise.all(
    items.map(async ({ title, dest, items: children }) => ({
      title,
      pageNumber: await getPageNumber(dest),
      children: await extractBookmarks(children),
    })),
  );
}

const pages = await Promise.all(
  Array.from({ length: pdf.numPages }, (_, index) => extractPage(index + 1)),
);
const bookmarks = await extractBookmarks((await pdf.getOutline()) ?? []);
await writeFile(jsonPath, JSON.stringify({ pages, bookmarks }));
