import { expect, type Page } from '@playwright/test';
import { openApp, pressButton, test } from './support/app';
import { openLifeMap, openMomentMap, waitForMap } from './support/map';
import { dragFinger, pinchFingers } from './support/touch';

async function openWhitbyMap(page: Page) {
  await openApp(page, 'world-places');
  await openMomentMap(page, 'Our wedding day');
  await waitForMap(page);
}

/** The middle of the pin's touch target. */
async function getPinPosition(page: Page) {
  const { x, y, width, height } = await page
    .getByLabel('Pin', { exact: true })
    .boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

function getLabel(page: Page, name: string) {
  return page.getByTestId('map').getByText(name, { exact: true }).first();
}

async function getLabelTop(page: Page, name: string) {
  // The labels are replaced after each zoom, so one can vanish while it is measured.
  const box = await getLabel(page, name).boundingBox();
  return box ? box.y : getLabelTop(page, name);
}

function getSaveButton(page: Page) {
  return page.getByRole('button', { name: 'Save', exact: true });
}

test('a pan moves the map and leaves the pin on its place', async ({
  page,
}) => {
  await openWhitbyMap(page);
  const start = await getPinPosition(page);
  const startOffset = (await getLabelTop(page, 'York')) - start.y;

  await dragFinger(page, { x: 80, y: 360 }, { x: 80, y: 280 });
  await waitForMap(page);

  const end = await getPinPosition(page);
  expect(end.y).toBeLessThan(start.y - 50);
  expect((await getLabelTop(page, 'York')) - end.y).toBeCloseTo(
    startOffset,
    -1,
  );
  await expect(getSaveButton(page)).toBeDisabled();
});

for (const [name, zoomIn] of [
  ['a pinch', (page: Page) => pinchFingers(page, { x: 170, y: 560 }, 100, 230)],
  ['the zoom button', (page: Page) => pressButton(page, 'Zoom in')],
] as const) {
  test(`${name} doubles the distance between two towns`, async ({ page }) => {
    await openWhitbyMap(page);
    const getDistance = async () =>
      (await getLabelTop(page, 'York')) -
      (await getLabelTop(page, 'Scarborough'));
    const startDistance = await getDistance();

    await zoomIn(page);

    await expect
      .poll(async () => (await getDistance()) / startDistance)
      .toBeCloseTo(2, 1);
  });
}

test('a dragged pin is saved with the offered name', async ({ page }) => {
  await openWhitbyMap(page);
  const pin = await getPinPosition(page);

  // York lies this far from Whitby at the opening zoom.
  await dragFinger(page, pin, { x: pin.x - 86, y: pin.y + 164 });
  await page.getByRole('switch', { name: 'Rename to “York, England”' }).click();
  await pressButton(page, 'Save');

  await expect(
    page.getByRole('button', { name: 'York, England, open the map' }),
  ).toBeVisible();
});

test('a tap moves the pin without a drag', async ({ page }) => {
  await openWhitbyMap(page);

  await page.touchscreen.tap(100, 300);

  await expect(getSaveButton(page)).toBeEnabled();
  expect((await getPinPosition(page)).x).toBeCloseTo(100, 0);
});

test('a cluster of 10,000 moments leads to a single moment', async ({
  page,
}) => {
  await openApp(page, 'large-story');
  await openLifeMap(page);

  await page.getByRole('button', { name: /^6,667 moments/ }).tap();
  await page.getByRole('button', { name: '3,334 moments · Whitby' }).tap();
  await page.getByRole('button', { name: /^A picnic, no\. 1 · / }).tap();

  await expect(
    page.getByRole('heading', { name: 'A picnic, no. 1' }),
  ).toBeVisible();
});
