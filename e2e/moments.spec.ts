import { expect, type Page } from '@playwright/test';
import { chooseFiles, openApp, pressButton, test } from './support/app';
import { buildPhotoFile } from './support/photos';
import { pinchFingers } from './support/touch';

async function startMoment(
  page: Page,
  title: string,
  scenario = 'empty-story',
) {
  await openApp(page, scenario);
  await pressButton(page, 'Add a moment');
  await page.getByLabel('Title', { exact: true }).fill(title);
}

async function saveWithPhoto(page: Page, takenAt: string) {
  await chooseFiles(page, 'Add photo 1', [await buildPhotoFile({ takenAt })]);
  await page.getByRole('button', { name: 'Photo 1', exact: true }).waitFor();
  await pressButton(page, 'Save');
  await page.getByRole('button', { name: 'Edit', exact: true }).waitFor();
}

test('a moment and its photo are there after a restart', async ({ page }) => {
  await startMoment(page, 'On the pier');
  await saveWithPhoto(page, '1975:08:02 12:00:00');

  await page.reload();

  await expect(
    page.getByRole('button', { name: /^On the pier/ }).locator('img'),
  ).toHaveJSProperty('naturalWidth', 640);
});

for (const timezoneId of ['Pacific/Pago_Pago', 'Pacific/Kiritimati']) {
  test.describe(`in ${timezoneId}`, () => {
    test.use({ timezoneId });

    test('17 November 1883 keeps its date', async ({ page }) => {
      await startMoment(page, 'The last day of local time');
      await page.getByRole('radio', { name: 'Day' }).click();
      await page.getByLabel('When day').fill('17');
      await pressButton(page, 'When month');
      await page.getByRole('radio', { name: 'November' }).click();
      await page.getByLabel('When year').fill('1883');

      await pressButton(page, 'Save');

      await expect(page.getByText('17 November 1883').last()).toBeVisible();
    });

    test('a photo of 1958 taken at 23:04 keeps its date', async ({ page }) => {
      await startMoment(page, 'Late on the beach');

      await saveWithPhoto(page, '1958:07:21 23:04:00');

      await expect(page.getByText('21 July 1958').last()).toBeVisible();
    });
  });
}

test('Save brings an error below a long text into view', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await startMoment(page, 'A long evening');
  await page.getByLabel('What happened').fill('We talked. '.repeat(100));

  await pressButton(page, 'Save');

  await expect(page.getByText(/^Type the year in full/)).toBeInViewport({
    ratio: 1,
  });
});

test('going back after a save shows that moment in view', async ({ page }) => {
  await startMoment(page, 'Far down the list', 'small-story');
  await page.getByLabel('When year').fill('2011');
  await pressButton(page, 'Save');

  await pressButton(page, 'Back');

  await expect(
    page.getByRole('button', { name: /^Far down the list/ }),
  ).toBeInViewport({ ratio: 1 });
});

test('going back after saving the last moment shows it above the tab bar', async ({
  page,
}) => {
  await startMoment(page, 'The very last', 'small-story');
  await page.getByLabel('When year').fill('2099');
  await pressButton(page, 'Save');
  await pressButton(page, 'Yes, save it');

  await pressButton(page, 'Back');

  const tabBar = await page.getByRole('tablist').boundingBox();
  await expect
    .poll(async () => {
      const card = await page
        .getByRole('button', { name: /^The very last/ })
        .boundingBox();
      return card ? card.y + card.height : Infinity;
    })
    .toBeLessThan(tabBar.y);
});

test('the decade rail jumps to the first moment of a decade', async ({
  page,
}) => {
  await openApp(page, 'small-story');

  await pressButton(page, 'Go to the 2010s');

  await expect(
    page.getByRole('button', { name: /, \d+ \w+ 2010 ·/ }).first(),
  ).toBeInViewport({ ratio: 1 });
});

test('a chip at the end of its row stays in view once it is chosen', async ({
  page,
}) => {
  await openApp(page);
  const chip = page.getByRole('radio').last();

  await chip.click();

  await expect(chip).toBeChecked();
  await expect(chip).toBeInViewport();
});

test('a pinch zooms the photo in the viewer', async ({ page }) => {
  await startMoment(page, 'On the pier');
  await saveWithPhoto(page, '1975:08:02 12:00:00');
  await pressButton(page, 'Open photo 1 of 1');
  await page.getByRole('button', { name: 'Close' }).waitFor();

  await pinchFingers(page, { x: 195, y: 420 }, 60, 200);

  await expect
    .poll(
      async () =>
        (await page.getByTestId('photo-full').last().boundingBox()).width,
    )
    .toBeGreaterThan(600);
});

async function saveAndDeleteMoment(page: Page) {
  await startMoment(page, 'On the pier');
  await page.getByLabel('When year').fill('1975');
  await pressButton(page, 'Save');
  await pressButton(page, 'More for this moment');
  await pressButton(page, 'Delete this moment');
  await pressButton(page, 'Delete');
}

test('a notice lies below the tab bar, and so covers no control', async ({
  page,
}) => {
  await saveAndDeleteMoment(page);

  const notice = await page.getByRole('alert').boundingBox();
  const tab = await page.getByRole('tab', { name: 'Search' }).boundingBox();

  expect(tab.y + tab.height).toBeLessThanOrEqual(notice.y);
});

test('Undo brings a deleted moment back', async ({ page }) => {
  await saveAndDeleteMoment(page);

  await pressButton(page, 'Undo');

  await expect(
    page.getByRole('button', { name: /^On the pier/ }),
  ).toBeVisible();
});
