// Reads the two files back against the rules that Lulu and KDP publish.
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { uniqWith, isEqual } from 'es-toolkit';
import { PDFArray, PDFDict, PDFDocument, PDFName, PDFRawStream } from 'pdf-lib';
import { createTemporaryDirectory } from '../support/create-test-services';
import { readPdf } from '../support/read-pdf';
import { runCli } from '../support/run-cli';

/** Holds the moment "Whitby", with a photo, and the Private moment "The letter". */
const BACKUP_PATH = 'test/fixtures/backup-v1.zip';
const TIMEOUT_MS = 120_000;
const BLEED = 9;
const SAFE_MARGIN = 36;

async function readOutput(filePath: string) {
  const bytes = new Uint8Array(readFileSync(filePath));
  const document = await PDFDocument.load(bytes);
  const dictionaries = document.context
    .enumerateIndirectObjects()
    .map(([, object]) =>
      object instanceof PDFRawStream ? object.dict : object,
    )
    .filter(object => object instanceof PDFDict);
  const listDictionaries = (key: string, value: string) =>
    dictionaries.filter(
      dictionary => dictionary.get(PDFName.of(key)) === PDFName.of(value),
    );
  return { ...(await readPdf(bytes)), document, listDictionaries };
}

let files: Record<'interior' | 'cover', Awaited<ReturnType<typeof readOutput>>>;

beforeAll(async () => {
  const directory = createTemporaryDirectory();
  runCli('export', ['print-shop', BACKUP_PATH, directory]);
  files = {
    interior: await readOutput(path.join(directory, 'interior.pdf')),
    cover: await readOutput(path.join(directory, 'cover.pdf')),
  };
}, TIMEOUT_MS);

describe.each(['interior', 'cover'] as const)('%s.pdf', name => {
  it('has no annotation', () => {
    const pages = files[name].document.getPages();

    expect(pages.filter(({ node }) => node.Annots()?.size())).toEqual([]);
  });

  it('embeds every font', () => {
    const { listDictionaries } = files[name];

    const fontFiles = listDictionaries('Type', 'FontDescriptor').filter(
      descriptor => descriptor.has(PDFName.of('FontFile2')),
    );
    expect(fontFiles.length).toBeGreaterThan(0);
    expect(fontFiles).toHaveLength(listDictionaries('Subtype', 'Type0').length);
    expect(listDictionaries('Subtype', 'Type1')).toEqual([]);
  });

  it('has no text under 7 points', () => {
    const texts = files[name].pages.flatMap(page => page.texts);

    expect(
      Math.min(...texts.map(({ fontSize }) => fontSize)),
    ).toBeGreaterThanOrEqual(7);
  });

  it('has 0.125 inches of bleed around each TrimBox', () => {
    const pages = files[name].document.getPages();

    expect(pages.map(page => page.getTrimBox())).toEqual(
      pages.map(page => ({
        x: BLEED,
        y: BLEED,
        width: expect.closeTo(page.getWidth() - 2 * BLEED),
        height: expect.closeTo(page.getHeight() - 2 * BLEED),
      })),
    );
  });

  it('keeps text 0.5 inches inside the trim', () => {
    const inset = BLEED + SAFE_MARGIN;

    const unsafeTexts = files[name].pages.flatMap(page =>
      page.texts.filter(
        ({ x, y, width, fontSize }) =>
          Math.min(x, y, page.width - x - width, page.height - y - fontSize) <
          inset,
      ),
    );
    expect(unsafeTexts).toEqual([]);
  });

  it('holds nothing of a Private moment', () => {
    expect(files[name].text).not.toContain('The letter');
  });
});

it('every photo has an ICC profile', () => {
  const colorSpaces = Object.values(files)
    .flatMap(({ listDictionaries }) => listDictionaries('Filter', 'DCTDecode'))
    .map(image => image.lookup(PDFName.of('ColorSpace'), PDFArray).get(0));

  expect(new Set(colorSpaces)).toEqual(new Set([PDFName.of('ICCBased')]));
});

it('interior.pdf is single pages of one size and orientation', () => {
  const shapes = files.interior.document
    .getPages()
    .map(page => ({ ...page.getSize(), angle: page.getRotation().angle }));

  expect(uniqWith(shapes, isEqual)).toEqual([
    { width: 450, height: 666, angle: 0 },
  ]);
});

it('interior.pdf has an even page count', () => {
  expect(files.interior.pages.length % 2).toBe(0);
});

it('cover.pdf is one page that encloses the interior', () => {
  const spineWidth = files.interior.pages.length / 444 + 0.06;

  expect(files.cover.pages).toMatchObject([
    { width: expect.closeTo((12.25 + spineWidth) * 72, 1), height: 666 },
  ]);
});
