import { expect, type Page } from '@playwright/test';
import { pressButton } from './app';

/** A camera animation changes the map in every frame. */
const IDLE_FRAME_COUNT = 30;

/** Waits until the map stops changing. It counts frames, which a busy machine delays too. */
export function waitForMap(page: Page) {
  return page
    .getByTestId('map')
    .last()
    .evaluate(async (map, idleFrameCount) => {
      let frameCount = 0;
      const observer = new MutationObserver(() => (frameCount = 0));
      observer.observe(map, {
        attributes: true,
        childList: true,
        subtree: true,
      });
      while (frameCount++ < idleFrameCount) {
        await new Promise(requestAnimationFrame);
      }
      observer.disconnect();
    }, IDLE_FRAME_COUNT);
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
