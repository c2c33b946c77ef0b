import type { Page } from '@playwright/test';
import { pressButton } from '../support/app';
import { captureScreen } from '../support/capture-screen';

async function openCategories(page: Page) {
  await pressButton(page, 'Edit categories');
}

captureScreen('category-menu', {}, async page => {
  await openCategories(page);
  await pressButton(page, /^Love, /);
});

captureScreen('category-delete', {}, async page => {
  await openCategories(page);
  await pressButton(page, /^Love, /);
  await pressButton(page, 'Delete');
});

captureScreen('category-name-error', {}, async page => {
  await openCategories(page);
  await pressButton(page, 'New category');
  await page.getByLabel('Name of the category').fill('Travel');
  await pressButton(page, 'Add category');
  await page.getByRole('alert').waitFor();
});
