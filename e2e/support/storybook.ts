import type { Page } from '@playwright/test';
import { openTab, pressButton } from './app';

export async function openStorybook(page: Page) {
  await openTab(page, 'Settings');
  await pressButton(page, 'Make a storybook');
}

export async function startStorybook(page: Page) {
  await openStorybook(page);
  await pressButton(page, 'Make my storybook');
}

/** Goes on from the review, which a story with soft photos has. */
export async function waitForPreview(page: Page) {
  const acceptButton = page.getByRole('button', { name: 'Make the book' });
  await acceptButton.or(getPreviewPage(page, 1)).waitFor();
  if (await acceptButton.isVisible()) await acceptButton.click();
  await getPreviewPage(page, 1).waitFor();
}

export async function choosePrintShop(page: Page) {
  await openStorybook(page);
  await page.getByRole('radio', { name: 'A print shop' }).click();
}

export async function makeInterior(page: Page) {
  await choosePrintShop(page);
  await pressButton(page, 'Make the inside pages');
  await waitForPreview(page);
}

function getPreviewPage(page: Page, pageNumber: number) {
  return page.getByRole('img', { name: `Page ${pageNumber}`, exact: true });
}
