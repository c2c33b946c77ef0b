import type { Page } from '@playwright/test';
import { openTab, pressButton } from './app';

export async function openStorybook(page: Page) {
  await openTab(page, 'Settings');
  await pressButton(page, 'Storybook');
}

export async function startStorybook(page: Page) {
  await openStorybook(page);
  await pressButton(page, 'Make my storybook');
}

export function getPreviewPage(page: Page, pageNumber: number) {
  return page.getByRole('img', { name: `Page ${pageNumber}`, exact: true });
}
