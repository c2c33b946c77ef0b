import { mkdir, writeFile } from 'node:fs/promises';
import { pathToFileURL } from 'node:url';
import { expect } from '@playwright/test';
import { unzipSync } from 'fflate';
import { openApp, pressButton, test } from './support/app';
import { chooseBackup, downloadBackup } from './support/backup';

test('a backup restores on a new install', async ({ page }) => {
  await openApp(page);
  const bytes = await downloadBackup(page);
  await openApp(page, 'fresh-install');
  await pressButton(page, 'Get started');

  await chooseBackup(page, bytes);
  await pressButton(page, 'Restore story');

  await expect(page.getByText('“Margaret’s story” is restored.')).toBeVisible();
  await expect(page.getByTestId('moment-card').first()).toBeVisible();
});

test('an unzipped backup shows its photos in a browser', async ({ page }) => {
  await openApp(page);
  const files = unzipSync(await downloadBackup(page));
  const directory = test.info().outputPath('backup');
  await mkdir(directory);
  for (const [name, bytes] of Object.entries(files)) {
    await writeFile(`${directory}/${name}`, bytes);
  }

  await page.goto(pathToFileURL(`${directory}/index.html`).href);

  await expect(page.getByRole('heading', { level: 1 })).toHaveText(
    'Margaret’s story',
  );
  await expect(page.locator('article img').first()).not.toHaveJSProperty(
    'naturalWidth',
    0,
  );
});

test('shared photos become moments', async ({ page }) => {
  await openApp(page, 'shared-photos');

  await page.getByLabel('Title', { exact: true }).fill('Saltwick Bay');
  await pressButton(page, 'Save');

  await expect(
    page.getByText('Added 3 moments to “Margaret’s story”.'),
  ).toBeVisible();
  await expect(page.getByText('Saltwick Bay').first()).toBeInViewport();
});
