import type { Page } from '@playwright/test';
import { openTab, pressButton } from './app';

/** Matches the tree node or the list row of the person called `name`. */
export function getPerson(page: Page, name: string) {
  return page.getByRole('button', { name: new RegExp(`^${name}\\b`) });
}

export async function openTree(page: Page) {
  await openTab(page, 'Family');
  await page.getByTestId('tree-node').first().waitFor();
}

export async function openList(page: Page) {
  await openTab(page, 'Family');
  await pressButton(page, 'Show as a list');
}

export async function openPersonSheet(page: Page, name: string) {
  await openList(page);
  await page.getByLabel('Search your family').fill(name);
  await getPerson(page, name).first().click();
}
