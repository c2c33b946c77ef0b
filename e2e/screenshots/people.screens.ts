import type { Page } from '@playwright/test';
import { pressButton } from '../support/app';
import { captureScreen } from '../support/capture-screen';
import { openPersonSheet } from '../support/family';

async function openPersonPage(page: Page, name: string) {
  await openPersonSheet(page, name);
  await pressButton(page, /^More about/);
}

async function saveSecondPeter(page: Page) {
  await openPersonSheet(page, 'Margaret');
  await pressButton(page, 'Add a sibling');
  await page.getByLabel('Name', { exact: true }).fill('Pete Hale');
  await pressButton(page, 'Save');
}

/** Stands for a duplicate that another phone added, of which nobody was warned. */
async function renameAsDuplicate(page: Page) {
  await openPersonSheet(page, 'Olive');
  await pressButton(page, 'Edit Olive Hale');
  await page.getByLabel('Name', { exact: true }).fill('Edie Hale');
  await pressButton(page, 'Save');
  await pressButton(page, 'Show as a tree');
}

captureScreen('people-portrait', { isMain: true }, page =>
  openPersonPage(page, 'Edith'),
);

captureScreen('people-portrait-sparse', { scenario: 'blended-family' }, page =>
  openPersonPage(page, 'Olive'),
);

captureScreen('people-mentions', {}, async page => {
  await openPersonPage(page, 'Edith');
  await pressButton(page, /moments? mentions? Edith/);
});

captureScreen('people-duplicate-warning', {}, saveSecondPeter);

captureScreen(
  'people-merge-suggestion',
  { scenario: 'blended-family' },
  renameAsDuplicate,
);

captureScreen(
  'people-merge',
  { scenario: 'blended-family', isMain: true },
  async page => {
    await renameAsDuplicate(page);
    await pressButton(page, 'Compare');
  },
);

captureScreen('people-merge-refused', {}, async page => {
  await openPersonSheet(page, 'Edith');
  await pressButton(page, 'Edit Edith Hale');
  await pressButton(page, /^Merge with someone/);
  await page.getByRole('radio', { name: 'Arthur Hale' }).click();
});
