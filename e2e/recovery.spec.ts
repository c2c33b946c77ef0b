import { expect } from '@playwright/test';
import { openApp, test } from './support/app';

test('a story that was brought back from its snapshot is there after a restart', async ({
  page,
}) => {
  await openApp(page, 'database-lost');
  await page.getByRole('button', { name: 'Bring my story back' }).click();
  await page.getByRole('tab', { name: 'Timeline' }).waitFor();

  await page.reload();

  await expect(page.getByRole('heading', { name: /Margaret/ })).toBeVisible();
});
