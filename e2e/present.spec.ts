import { expect, type Locator, type Page } from '@playwright/test';
import sharp from 'sharp';
import { chooseFiles, openApp, pressButton, test } from './support/app';
import {
  buildMusicFile,
  getCurrentSlide,
  openShareCard,
  pauseOnSlide,
} from './support/present';
import { dragFinger } from './support/touch';

async function openSetup(page: Page) {
  await openApp(page);
  await pressButton(page, 'Present');
}

async function startWithMusic(page: Page, file = buildMusicFile()) {
  await openSetup(page);
  await chooseFiles(page, 'Music, None', [file]);
  await page.getByText('Moon River').waitFor();
  await pressButton(page, 'Start');
}

function getPictureTransform(page: Page) {
  return getCurrentSlide(page)
    .getByTestId('slide-picture')
    .evaluate(element => element.style.transform);
}

function getRectangle(locator: Locator) {
  return locator.evaluate(element => element.getBoundingClientRect());
}

async function exportCard(page: Page) {
  const download = page.waitForEvent('download');
  await pressButton(page, 'Share');
  return sharp(await (await download).path());
}

test('a decade plays by itself from the cover card to the closing card', async ({
  page,
}) => {
  await openSetup(page);
  await pressButton(page, /^Show,/);
  await page.getByRole('radio', { name: '1950s' }).click();
  await pressButton(page, 'Less time for each slide');

  await pressButton(page, 'Start');

  const slide = getCurrentSlide(page);
  await expect(slide).toContainText('The 1950s');
  await expect(slide).toContainText(/[A-Z][a-z]+ 1956/);
  await expect(slide).toContainText('The story goes on', { timeout: 60_000 });
});

test('a swipe to the left shows the next slide', async ({ page }) => {
  await openSetup(page);
  await pauseOnSlide(page, 0);

  await dragFinger(page, { x: 300, y: 400 }, { x: 100, y: 400 });

  await expect(getCurrentSlide(page)).toContainText('Born above the harbour');
});

test('in landscape the caption is beside the photo', async ({ page }) => {
  await openSetup(page);
  await pauseOnSlide(page, 1);

  await page.setViewportSize({ width: 844, height: 390 });

  const slide = getCurrentSlide(page);
  await expect(async () => {
    const picture = await getRectangle(slide.getByTestId('slide-picture'));
    const title = await getRectangle(slide.getByRole('heading'));
    expect(title.left).toBeGreaterThanOrEqual(picture.right);
  }).toPass({ timeout: 30_000 });
});

test('a photo pans and zooms while its slide plays', async ({ page }) => {
  await openSetup(page);
  await pauseOnSlide(page, 1);
  const initialTransform = await getPictureTransform(page);

  await pressButton(page, 'Play');

  await expect.poll(() => getPictureTransform(page)).not.toBe(initialTransform);
});

test('with Reduce Motion a photo is shown whole and unmoved', async ({
  page,
  consoleProblems,
}) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openSetup(page);
  // Reanimated's development build warns at launch that the setting is on.
  consoleProblems.length = 0;

  await pauseOnSlide(page, 1);

  expect(await getPictureTransform(page)).toBe('translateX(0px) scale(1)');
});

test('the first photo is loaded while the cover card shows', async ({
  page,
}) => {
  await openSetup(page);

  await pauseOnSlide(page, 0);

  await expect(
    page.getByTestId('upcoming-slide').locator('img').first(),
  ).toHaveJSProperty('complete', true);
});

test('music pauses with the slideshow', async ({ page }) => {
  await startWithMusic(page);
  await expect(page.locator('audio')).toHaveJSProperty('paused', false);

  await pressButton(page, 'Pause');

  await expect(page.locator('audio')).toHaveJSProperty('paused', true);
});

test('a file that is not music gives a notice', async ({ page }) => {
  await startWithMusic(page, {
    ...buildMusicFile(),
    buffer: Buffer.from('not audio'),
  });

  await expect(page.getByText(/That music can’t be played/)).toBeVisible();
});

test('a share card is a JPEG of 1080×1350 without EXIF', async ({ page }) => {
  await openApp(page);
  await openShareCard(page);

  const { format, width, height, exif } = await (
    await exportCard(page)
  ).metadata();

  expect({ format, width, height, exif }).toEqual({
    format: 'jpeg',
    width: 1080,
    height: 1350,
    exif: undefined,
  });
});

test('a share card holds the photo', async ({ page }) => {
  await openApp(page);
  await openShareCard(page);

  const photoArea = await (
    await exportCard(page)
  )
    .extract({ left: 100, top: 100, width: 880, height: 700 })
    .toBuffer();

  // The cover's gradient alone has an entropy of about 4 bits.
  expect((await sharp(photoArea).stats()).entropy).toBeGreaterThan(5.5);
});
