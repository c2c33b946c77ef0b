import { readFile } from 'node:fs/promises';
import { expect, type Page } from '@playwright/test';
import { PDFDocument } from 'pdf-lib';
import { openApp, pressButton, test } from './support/app';
import {
  makeInterior,
  startStorybook,
  waitForPreview,
} from './support/storybook';

async function savePdf(page: Page) {
  const download = page.waitForEvent('download');
  await pressButton(page, 'Save');
  return PDFDocument.load(await readFile(await (await download).path()));
}

test('the saved storybook has the pages that the preview shows', async ({
  page,
}) => {
  await openApp(page);
  await startStorybook(page);
  await waitForPreview(page);

  const pdf = await savePdf(page);

  await expect(page.getByRole('img', { name: /^Page \d+$/ })).toHaveCount(
    pdf.getPageCount(),
  );
});

test('Cancel returns to the options', async ({ page }) => {
  await openApp(page, 'storybook-slow');
  await startStorybook(page);

  await pressButton(page, 'Cancel');

  await expect(
    page.getByRole('button', { name: 'Make my storybook' }),
  ).toBeVisible();
});

test('a hardback cover is made on a later visit, for the saved interior', async ({
  page,
}) => {
  await openApp(page);
  await makeInterior(page);
  const interior = await savePdf(page);
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');

  await pressButton(page, 'Make a storybook');
  await page.getByText(`${interior.getPageCount()} pages of 6 × 9 in`).click();
  await page.getByLabel('Total width').fill('14 x 10.75 in');
  await page.getByLabel('Spine width').fill('0,25');
  await pressButton(page, 'Make the cover');
  await waitForPreview(page);

  const cover = await savePdf(page);
  expect(cover.getPages().map(coverPage => coverPage.getSize())).toEqual([
    { width: 14 * 72, height: 10.75 * 72 },
  ]);
});
