import { execFile } from 'node:child_process';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import sharp from 'sharp';
import { splitClusters } from '@/lib/storybook/fonts/characters';
import { FontSet } from '@/lib/storybook/fonts/font-set';
import type { Page } from '@/lib/storybook/layout/page';
import { writeStorybook } from '@/lib/storybook/write-storybook';
import { createTemporaryDirectory } from './create-test-services';
import type { TestStory } from './factories';

export const TEST_PAGE_SIZE = { width: 600, height: 300 };

/** Loads the fonts that `text` needs. */
export async function loadFontSet({ assetReader }: TestStory, text: string) {
  const fontSet = new FontSet(assetReader);
  await fontSet.loadFonts(splitClusters(text));
  return fontSet;
}

/** Returns the bytes of a PDF of one page. */
export async function writePage(
  story: TestStory,
  fontSet: FontSet,
  page: Partial<Page>,
) {
  const defaults = { elements: [], headings: [], hasFooter: false };
  const file = await writeStorybook(
    story,
    {
      pages: [{ size: TEST_PAGE_SIZE, ...defaults, ...page }],
      title: 'One page',
      fileName: 'page',
      directory: story.fileSystem.cacheDirectory,
      fontSet,
      isEmail: false,
    },
    { signal: new AbortController().signal, onProgress: () => {} },
  );
  return story.fileSystem.readBytes(file.path);
}

/** Renders the first page with pdf.js, at one pixel for each point. */
export async function renderPage(bytes: Uint8Array) {
  const directory = createTemporaryDirectory();
  const pdfPath = path.join(directory, 'page.pdf');
  const pngPath = path.join(directory, 'page.png');
  await writeFile(pdfPath, bytes);
  const { stdout } = await promisify(execFile)(process.execPath, [
    path.join(__dirname, 'render-pdf.mjs'),
    pdfPath,
    pngPath,
  ]);
  if (stdout) throw new Error(`pdf.js had to repair the file: ${stdout}`);
  const { data, info } = await sharp(pngPath)
    .raw()
    .toBuffer({ resolveWithObject: true });
  return {
    /** Returns the red, green and blue of a pixel. */
    getColor(x: number, y: number) {
      const offset = (y * info.width + x) * info.channels;
      return [...data.subarray(offset, offset + 3)];
    },
    /** Returns the bounding box of all that is not white. */
    async getInkBounds() {
      const { info: ink } = await sharp(pngPath)
        .trim({ background: 'white' })
        .toBuffer({ resolveWithObject: true });
      const { width, height, trimOffsetLeft = 0, trimOffsetTop = 0 } = ink;
      return { x: -trimOffsetLeft, y: -trimOffsetTop, width, height };
    },
  };
}
