import { expect, type Page } from '@playwright/test';
import { pressButton } from './app';

/** Long enough for a camera animation to end and its tiles to load. */
const MAP_SETTLE_DELAY_MS = 1200;

export function waitForMap(page: Page) {
  return page.waitForTimeout(MAP_SETTLE_DELAY_MS);
}

/** Scrolls down to the card first, as the timeline mounts only those near the viewport. */
export async function openMoment(page: Page, title: string) {
  const card = page.getByRole('button', { name: new RegExp(`^${title}`) });
  await page.getByTestId('moment-card').first().hover();
  await expect(async () => {
    if ((await card.count()) === 0) await page.mouse.wheel(0, 600);
    await expect(card).toBeAttached({ timeout: 500 });
  }).toPass({ intervals: [0], timeout: 60_000 });
  await card.click();
}

export async function openMomentMap(page: Page, title: string) {
  await openMoment(page, title);
  await pressButton(page, /open the map$|add a pin$/);
  await expectTiles(page);
}

export async function openLifeMap(page: Page) {
  await pressButton(page, 'More');
  await pressButton(page, 'Map of my life');
}

export async function expectTiles(page: Page) {
  await expect(
    page.getByTestId('map').locator('svg rect').first(),
  ).toBeAttached();
}

/** A negative `stepCount` zooms out. */
export async function stepZoom(page: Page, stepCount: number) {
  for (let index = 0; index < Math.abs(stepCount); index++) {
    await pressButton(page, stepCount > 0 ? 'Zoom in' : 'Zoom out');
  }
  await waitForMap(page);
}
