import { expect, type Locator, type Page } from '@playwright/test';
import sharp from 'sharp';
import { chooseFiles, openApp, pressButton, test } from './support/app';
import {
  buildMusicFile,
  getCurrentSlide,
  openShareCard,
  pauseOnSlide,
  pauseSlideshow,
} from './support/present';
import { dragFinger } from './support/touch';

async function openSetup(page: Page) {
  await openApp(page);
  await pressButton(page, 'Present');
}

async function startWithMusic(page: Page) {
  await openSetup(page);
  await chooseFiles(page, 'Music, None', [buildMusicFile()]);
  await page.getByText('Moon River').waitFor();
  await pressButton(page, 'Start');
}

function getPictureTransform(page: Page) {
  return getCurrentSlide(page)
    .getByTestId('slide-picture')
    .first()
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
  await pressButton(page, 'Less time for each photo');

  await pressButton(page, 'Start');

  const slide = getCurrentSlide(page);
  await expect(slide).toContainText('The 1950s');
  await expect(slide).toContainText(/[A-Z][a-z]+ 1956/);
  await expect(slide).toContainText('The story goes on', { timeout: 60_000 });
});

test('the checklist jumps to a decade of a long story', async ({ page }) => {
  await openApp(page, 'large-story');
  await pressButton(page, 'Present');
  await pressButton(page, /^Show,/);
  await page.getByRole('radio', { name: 'Choose moments one by one' }).click();
  await page.getByRole('checkbox').first().waitFor();

  await pressButton(page, 'Go to the 1990s');

  await expect(
    page.getByRole('checkbox').filter({ hasText: /199\d/ }).first(),
  ).toBeVisible();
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

  await pauseSlideshow(page);

  await expect(page.locator('audio')).toHaveJSProperty('paused', true);
});

test('a slide cross-fades into the next', async ({ page }) => {
  await page.clock.install();
  await openSetup(page);
  await pauseOnSlide(page, 0);
  await page.getByTestId('upcoming-slide').locator('img').first().waitFor();
  await page.clock.pauseAt(Date.now() + 60_000);
  const getOpacity = (role: string) =>
    page
      .getByTestId(`${role}-slide`)
      .evaluate(element => Number(getComputedStyle(element).opacity));

  await pressButton(page, 'Next');
  await page.getByTestId('outgoing-slide').waitFor();
  await page.clock.runFor(350);
  const halfwayOpacities = [
    await getOpacity('outgoing'),
    await getOpacity('current'),
  ];
  await page.clock.runFor(500);

  expect(halfwayOpacities).toEqual([expect.closeTo(0.5, 0.5), 1]);
  expect(await getOpacity('outgoing')).toBe(0);
});

test('a tap on the hidden Close button only shows the controls', async ({
  page,
}) => {
  await openSetup(page);
  await pressButton(page, 'Start');
  const closeButton = page.getByRole('button', { name: 'Close slideshow' });
  await expect(closeButton.locator('..')).toHaveCSS('opacity', '0', {
    timeout: 30_000,
  });
  const { x, y, width, height } = await getRectangle(closeButton);

  await page.touchscreen.tap(x + width / 2, y + height / 2);

  await expect(closeButton.locator('..')).toHaveCSS('opacity', '1');
  await expect(getCurrentSlide(page)).toBeVisible();
});

test('with Repeat the closing card leads back to the cover card', async ({
  page,
}) => {
  await openSetup(page);
  await pressButton(page, /^Options,/);
  await page.getByRole('switch', { name: 'Repeat' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
  await pressButton(page, /^Show,/);
  await page.getByRole('radio', { name: '1950s' }).click();
  await pauseOnSlide(page, 0);
  const nextButton = page.getByRole('button', { name: 'Next' });
  while (await nextButton.isEnabled()) await nextButton.click();

  await pressButton(page, 'Play');

  await expect(getCurrentSlide(page)).toContainText('The 1950s', {
    timeout: 30_000,
  });
});

test('in landscape a title of 120 characters is shown whole', async ({
  page,
}) => {
  await openApp(page);
  await page.getByTestId('moment-card').first().click();
  await pressButton(page, 'Edit');
  await page
    .getByLabel('Title')
    .fill('WONDERFUL MEMORIES WOW '.repeat(6).slice(0, 120));
  await pressButton(page, 'Save');
  await pressButton(page, 'Present from here');
  await pauseSlideshow(page);
  await pressButton(page, 'Next');

  await page.setViewportSize({ width: 568, height: 320 });

  const title = getCurrentSlide(page).getByRole('heading', {
    name: /^WONDERFUL/,
  });
  await expect(title).toBeInViewport({ ratio: 0.999 });
  expect(
    await title.evaluate(
      ({ scrollHeight, clientHeight }) => scrollHeight - clientHeight,
    ),
  ).toBeLessThan(3);
});

test('a file that is not audio is refused as music', async ({ page }) => {
  await openSetup(page);

  await chooseFiles(page, 'Music, None', [
    { ...buildMusicFile(), buffer: Buffer.from('not audio') },
  ]);

  await expect(page.getByText(/That file isn’t music/)).toBeVisible();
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
