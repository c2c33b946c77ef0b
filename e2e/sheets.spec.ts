import { expect, type Page } from '@playwright/test';
import { openApp, openTab, pressButton, test } from './support/app';

async function openStories(page: Page) {
  await openApp(page, 'empty-story');
  await openTab(page, 'Settings');
  await pressButton(page, /Switch or add/);
  return page.getByRole('button', { name: 'Add a story', exact: true });
}

async function expectOpenSheet(page: Page) {
  await page.getByLabel('Name of the story').last().click();
  await expect(page.getByRole('dialog')).toBeInViewport({ ratio: 0.9 });
}

test('a tap on the backdrop closes the sheet and not the screen', async ({
  page,
}) => {
  const openButton = await openStories(page);
  const backBox = await page
    .getByRole('button', { name: 'Back', exact: true })
    .boundingBox();
  await openButton.click();
  await expectOpenSheet(page);

  await page.touchscreen.tap(backBox.x + 20, backBox.y + 20);

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(openButton).toBeVisible();
});

test('a sheet that is closed before it has opened opens again', async ({
  page,
}) => {
  const openButton = await openStories(page);
  // Presses Close as soon as it is in the document, before the sheet is laid out.
  await openButton.evaluate(
    (button: HTMLElement) =>
      new Promise<void>(resolve => {
        const observer = new MutationObserver(() => {
          const closeButton = document.querySelector<HTMLElement>(
            '[role=dialog] [aria-label=Close]',
          );
          if (!closeButton) return;
          observer.disconnect();
          closeButton.click();
          resolve();
        });
        observer.observe(document.body, { childList: true, subtree: true });
        button.click();
      }),
  );
  await expect(page.getByRole('dialog')).toBeHidden();

  await openButton.click();

  await expectOpenSheet(page);
});

test('a sheet that is opened while it closes stays open', async ({ page }) => {
  const openButton = await openStories(page);
  await openButton.click();
  await expectOpenSheet(page);
  const closingSheet = await page.getByRole('dialog').elementHandle();

  await page.getByRole('dialog').getByLabel('Close').click();
  await openButton.dispatchEvent('click');
  await closingSheet.waitForElementState('hidden');

  await expect(page.getByRole('dialog')).toHaveCount(1);
  await expectOpenSheet(page);
});
