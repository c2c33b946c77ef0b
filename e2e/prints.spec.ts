import { expect, type Page } from '@playwright/test';
import sharp from 'sharp';
import { SCENE_PRINTS } from '../test/support/print-scene';
import { openApp, pressButton, test } from './support/app';
import { takePicture, waitForPrint } from './support/prints';
import { dragFinger } from './support/touch';

const MAX_TAP_COUNT = 16;
/** The mean difference of two 16 × 16 images, out of 255. A wrong way up gives over 35. */
const MAX_PIXEL_DIFFERENCE = 25;

const MOMENTS = [
  { title: 'Filey', year: '1958', turnCount: 0 },
  { title: 'All of us', year: '1959', turnCount: 1 },
  { title: 'The cottage', year: '1961', turnCount: 3 },
  { title: 'Going away', year: '1964', turnCount: 0 },
];

async function countTaps(page: Page) {
  const counter = { tapCount: 0 };
  await page.exposeFunction('recordTap', () => counter.tapCount++);
  await page.evaluate(() =>
    addEventListener('pointerdown', () => window.recordTap(), true),
  );
  return counter;
}

async function measureDifference(first: Buffer, second: string) {
  const [firstPixels, secondPixels] = await Promise.all(
    [first, second].map(input =>
      sharp(input).resize(16, 16, { fit: 'fill' }).raw().toBuffer(),
    ),
  );
  const total = firstPixels.reduce(
    (sum, value, index) => sum + Math.abs(value - secondPixels[index]),
    0,
  );
  return total / firstPixels.length;
}

test('one picture of four prints becomes four upright, dated moments in 16 taps', async ({
  page,
}) => {
  await openApp(page, 'empty-story');
  const counter = await countTaps(page);

  await takePicture(page);
  await pressButton(page, 'Use these 4');
  for (const [index, { title, year, turnCount }] of MOMENTS.entries()) {
    await waitForPrint(page, index + 1);
    for (let turn = 0; turn < turnCount; turn++)
      await pressButton(page, 'Turn');
    await page.getByLabel('Title', { exact: true }).click();
    await page.keyboard.type(title);
    // Tab stands in for the Next key: react-native-web ignores `submitBehavior`.
    await page.keyboard.press('Tab');
    await expect(page.getByLabel('Year', { exact: true })).toBeFocused();
    await page.keyboard.press('ControlOrMeta+A');
    await page.keyboard.type(year);
    await pressButton(page, /^(Next print|Finish)$/);
  }

  await page.getByText('4 moments added').waitFor();
  expect(counter.tapCount).toBeLessThanOrEqual(MAX_TAP_COUNT);
  await page.setViewportSize({ width: 390, height: 2400 });
  for (const [index, { title, year }] of MOMENTS.entries()) {
    const card = page.getByTestId('moment-card').filter({ hasText: title });
    await expect(card).toContainText(year);
    const uri = await card.locator('img').last().getAttribute('src');
    const photo = await (await page.request.get(uri)).body();
    const original = `dev/demo/illustrations/${SCENE_PRINTS[index].name}.jpg`;
    expect(await measureDifference(photo, original)).toBeLessThan(
      MAX_PIXEL_DIFFERENCE,
    );
  }
});

test('a corner follows a drag, and the half-described print survives a restart', async ({
  page,
}) => {
  await openApp(page, 'empty-story');
  await takePicture(page, [SCENE_PRINTS[0]]);
  const handle = page.getByTestId('corner-0-2');
  await handle.click({ trial: true });
  const { x, y } = await handle.boundingBox();
  await dragFinger(page, { x: x + 22, y: y + 22 }, { x: x + 62, y: y + 52 });
  await expect
    .poll(async () => Math.round((await handle.boundingBox()).x - x))
    .toBe(40);
  await pressButton(page, 'Use this one');
  await page.getByLabel('Title', { exact: true }).fill('Filey');
  await pressButton(page, 'Finish later');
  await page.getByText('1 old print is waiting').waitFor();
  // The callout does not wait for the draft's write, which a restart would roll back.
  await pressButton(page, 'Carry on');
  await expect(page.getByLabel('Title', { exact: true })).toHaveValue('Filey');

  await openApp(page, 'empty-story');
  await pressButton(page, 'Carry on');
  await expect(page.getByLabel('Title', { exact: true })).toHaveValue('Filey');
});
