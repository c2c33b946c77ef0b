import { PDFDocument } from 'pdf-lib';
import sharp from 'sharp';
import type { Page, PhotoElement } from '@/lib/storybook/layout/page';
import { createTestStory } from '../../support/factories';
import { listEmbeddedJpegs, readPdf } from '../../support/read-pdf';
import {
  loadFontSet,
  renderPage,
  TEST_PAGE_SIZE,
  writePage,
} from '../../support/write-page';

const BLEED = { top: 9, right: 9, bottom: 7, left: 4 };
const FRAME = { x: 100, y: 100, width: 80, height: 80 };
const WHITE = [255, 255, 255];
const BLUE = [0, 0, 255].map(value => expect.closeTo(value, -1));

/** `buildPage` gets a photo in FRAME, whose left half is red and whose right half is blue. */
async function writePhotoPage(
  buildPage: (element: PhotoElement) => Partial<Page>,
) {
  const story = await createTestStory();
  const path = `${story.fileSystem.cacheDirectory}/halves.jpg`;
  const jpeg = await sharp({
    create: { width: 64, height: 64, channels: 3, background: 'red' },
  })
    .extend({ right: 64, background: 'blue' })
    .jpeg()
    .toBuffer();
  await story.fileSystem.writeBytes(path, jpeg);
  const photo = { path, width: 128, height: 64 };
  const page = buildPage({ kind: 'photo', photo, ...FRAME });
  return writePage(story, await loadFontSet(story, ''), page);
}

describe('a page with bleed', () => {
  it('has a trim box of its size, inside a bleed box', async () => {
    const bytes = await writePhotoPage(() => ({ bleed: BLEED }));

    const page = (await PDFDocument.load(bytes)).getPage(0);
    expect(page.getTrimBox()).toEqual({ x: 4, y: 7, ...TEST_PAGE_SIZE });
    expect(page.getBleedBox()).toEqual({ x: 0, y: 0, width: 613, height: 316 });
  });

  it('positions its elements from the trim', async () => {
    const bytes = await writePhotoPage(element => ({
      bleed: BLEED,
      elements: [element],
    }));

    const bounds = await (await renderPage(bytes)).getInkBounds();
    expect(bounds).toEqual({ ...FRAME, x: 104, y: 109 });
  });

  it('has no bookmark', async () => {
    const bytes = await writePhotoPage(() => ({
      bleed: BLEED,
      headings: [{ id: '1960', title: '1960s', level: 'chapter' }],
    }));

    expect((await readPdf(bytes)).bookmarks).toEqual([]);
  });
});

it('shows only the cropped part of a photo', async () => {
  const crop = { x: 0.5, y: 0, width: 0.5, height: 1 };

  const bytes = await writePhotoPage(element => ({
    elements: [{ ...element, crop }],
  }));

  const page = await renderPage(bytes);
  expect([page.getColor(90, 140), page.getColor(120, 140)]).toEqual([
    WHITE,
    BLUE,
  ]);
});

it('clips a photo to its path', async () => {
  const bytes = await writePhotoPage(element => ({
    elements: [{ ...element, clipPath: 'M0 0H80V80Z' }],
  }));

  const page = await renderPage(bytes);
  expect([page.getColor(110, 170), page.getColor(170, 110)]).toEqual([
    WHITE,
    BLUE,
  ]);
});

it('embeds a photo once, however often it is shown', async () => {
  const bytes = await writePhotoPage(element => ({
    elements: [element, { ...element, x: 300 }],
  }));

  expect(await listEmbeddedJpegs(bytes)).toHaveLength(1);
});
