import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import { PDFDocument } from 'pdf-lib';
import { openApp, pressButton, test } from './support/app';
import { getPreviewPage, startStorybook } from './support/storybook';

test('the saved storybook has the pages that the preview shows', async ({
  page,
}) => {
  await openApp(page);
  await startStorybook(page);
  await getPreviewPage(page, 1).waitFor();

  const download = page.waitForEvent('download');
  await pressButton(page, 'Save');

  const pdf = await PDFDocument.load(
    await readFile(await (await download).path()),
  );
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
