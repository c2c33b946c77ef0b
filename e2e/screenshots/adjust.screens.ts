import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { dragCropCorner, pressTool } from '../support/adjust';
import { chooseFiles, openTab, pressButton } from '../support/app';
import { captureScreen } from '../support/capture-screen';
import { openPersonSheet } from '../support/family';
import { openMoment } from '../support/map';

const CAPTION =
  'Outside the chapel, with Dad’s borrowed car. Auntie Dot took it, and cut off our feet in all the others.';
const BACK_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="800">
  <rect width="100%" height="100%" fill="#EFE6D0"/>
  <text x="160" y="380" font-family="serif" font-style="italic" font-size="90" fill="#33406B" transform="rotate(-4 600 400)">Whitby, June 1978</text>
</svg>`;

function toJpegFile(buffer: Buffer) {
  return { name: 'print.jpg', mimeType: 'image/jpeg', buffer };
}

async function openViewer(page: Page) {
  await openMoment(page, 'Our wedding day');
  await pressButton(page, /^Open photo 1/);
}

async function typeCaption(page: Page) {
  await openViewer(page);
  await pressButton(page, 'Caption');
  // A tap waits until the sheet has stopped; focusing it sooner scrolls the page.
  await page.getByLabel('Who or what is in it?').click();
  await page.getByLabel('Who or what is in it?').fill(CAPTION);
}

async function addBack(page: Page) {
  await openViewer(page);
  await pressButton(page, 'The back');
  await chooseFiles(page, 'Take a photo', [
    toJpegFile(await sharp(Buffer.from(BACK_SVG)).jpeg().toBuffer()),
  ]);
  await page.getByRole('button', { name: 'Rotate' }).waitFor();
}

async function adjustFadedPrint(page: Page) {
  const fadedPrint = await sharp('dev/demo/illustrations/harbour.jpg')
    .linear([0.55, 0.5, 0.42], [105, 80, 75])
    .toBuffer();
  await pressButton(page, 'Add a moment');
  await chooseFiles(page, 'Take a photo', [toJpegFile(fadedPrint)]);
  await pressButton(page, 'Photo 1');
  await pressButton(page, 'Adjust');
}

captureScreen(
  'adjust-revive',
  { scenario: 'empty-story', isMain: true },
  async page => {
    await adjustFadedPrint(page);
    await pressTool(page, 'Revive');
    await page.getByLabel('Before and after').waitFor();
  },
);

captureScreen('adjust-crop', { scenario: 'empty-story' }, async page => {
  await adjustFadedPrint(page);
  await pressTool(page, 'Crop');
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  await dragCropCorner(page, 'topLeft', { x: 70, y: 40 });
  await pressButton(page, 'Smaller frame');
});

captureScreen('adjust-straighten', { scenario: 'empty-story' }, async page => {
  await adjustFadedPrint(page);
  await pressButton(page, 'Turn');
  await pressTool(page, 'Straighten');
  for (let step = 0; step < 7; step++) await pressButton(page, 'Tilt right');
});

captureScreen('adjust-missing', { scenario: 'photos-missing' }, async page => {
  await openViewer(page);
  await pressButton(page, 'Adjust');
});

captureScreen(
  'adjust-downloading',
  { scenario: 'photo-conflict' },
  async page => {
    await pressButton(page, /^The harbour/);
    await pressButton(page, /^Open photo/);
    await pressButton(page, 'Adjust');
  },
);

captureScreen('caption-conflict', { scenario: 'photo-conflict' }, page =>
  pressButton(page, /^The harbour/),
);

captureScreen('caption-sheet', {}, typeCaption);

captureScreen('caption-too-long', {}, async page => {
  await typeCaption(page);
  await page.getByLabel('Who or what is in it?').fill(`${CAPTION} ${CAPTION}`);
});

captureScreen('caption-in-viewer', { isMain: true }, async page => {
  await typeCaption(page);
  await pressButton(page, 'Done');
});

captureScreen('caption-on-moment', {}, async page => {
  await typeCaption(page);
  await pressButton(page, 'Done');
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  await pressButton(page, 'Close');
});

captureScreen('print-back', {}, addBack);

captureScreen('print-back-change', {}, async page => {
  await addBack(page);
  await pressButton(page, 'Change');
});

captureScreen('print-back-deleted', {}, async page => {
  await addBack(page);
  await pressButton(page, 'Change');
  await pressButton(page, 'Remove the back');
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  await pressButton(page, 'Close');
  await pressButton(page, 'Back');
  await openTab(page, 'Settings');
  await pressButton(page, /^Recently deleted/);
});

captureScreen('portrait-crop', {}, async page => {
  await openViewer(page);
  await pressButton(page, 'Portrait');
  await page.getByRole('radio').first().click();
});

captureScreen('portrait-sources', {}, async page => {
  await openPersonSheet(page, 'Edith');
  await pressButton(page, 'Edit Edith Hale');
  await pressButton(page, 'Change the photo');
  await pressButton(page, 'Cut from a photo in the story');
});

captureScreen(
  'portrait-sources-empty',
  { scenario: 'empty-story' },
  async page => {
    await openTab(page, 'Family');
    await pressButton(page, 'This is someone else’s story');
    await pressButton(page, /^More details/);
    await pressButton(page, 'Add a photo');
    await pressButton(page, 'Cut from a photo in the story');
  },
);

captureScreen('camera-denied', { scenario: 'camera-denied' }, async page => {
  await pressButton(page, 'Add a moment');
  await pressButton(page, 'Take a photo');
});
