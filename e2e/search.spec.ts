import { expect } from '@playwright/test';
import { openApp, openTab, pressButton, test } from './support/app';

test('a question typed key by key finds its moment', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Search');

  await page
    .getByRole('searchbox')
    .pressSequentially('when did we get married');
  await pressButton(page, /^Our wedding day/);

  await expect(
    page.getByRole('heading', { name: 'Our wedding day' }),
  ).toBeVisible();
});

test('a result of the system search launches the app on its moment', async ({
  page,
}) => {
  await openApp(page);
  await openTab(page, 'Settings');
  await pressButton(page, /^Phone search and assistant/);
  await page.getByRole('switch', { name: 'Let my phone find moments' }).click();
  const url = await page.waitForFunction(
    `[...systemIndexItems.values()].find(item => item.title === 'Our wedding day')?.url`,
  );
  const launchUrl = `${page.url()}#${await url.jsonValue()}`;

  await page.goto('about:blank');
  await page.goto(launchUrl);

  await expect(
    page.getByRole('heading', { name: 'Our wedding day' }),
  ).toBeVisible({ timeout: 60_000 });
});
