import { expect, type Page } from '@playwright/test';
import { openApp, openTab, pressButton, test } from './support/app';
import { dragFinger } from './support/touch';

async function openCategories(page: Page) {
  await openApp(page, 'empty-story');
  await openTab(page, 'Settings');
  await pressButton(page, /^Categories/);
}

test('a dragged category keeps its position after a relaunch', async ({
  page,
}) => {
  const rows = page.getByRole('button', { name: /, 0 moments$/ });
  await openCategories(page);

  const handle = await page.getByTestId('drag-handle-Family').boundingBox();
  const start = { x: handle.x + 20, y: handle.y + 20 };
  await dragFinger(page, start, { ...start, y: start.y + 160 });
  await expect(rows.nth(2)).toContainText('Family');
  // Writes run in order, so the move has committed once this later write shows.
  await pressButton(page, 'New category');
  await page.getByLabel('Name of the category').fill('School days');
  await pressButton(page, 'Add category');
  await expect(rows).toHaveCount(7);
  await openCategories(page);

  await expect(rows.nth(2)).toContainText('Family');
});

test('deleting the last story returns to Welcome, from where it is restored', async ({
  page,
}) => {
  await openApp(page, 'empty-story');
  await openTab(page, 'Settings');
  await pressButton(page, /Switch or add a story/);
  await pressButton(page, 'Rename or delete My story');
  await pressButton(page, 'Delete');
  await pressButton(page, 'Delete story');

  await pressButton(page, 'Bring back a deleted story');
  await pressButton(page, 'Restore: My story');

  await expect(page.getByRole('heading', { name: 'My story' })).toBeVisible();
});

test('unlocking Premium carries on to the editor', async ({ page }) => {
  await openApp(page, 'free-limit');

  await pressButton(page, 'Add a moment');
  await pressButton(page, /^Unlock Premium ·/);

  await expect(page.getByRole('heading', { name: 'New moment' })).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
});
