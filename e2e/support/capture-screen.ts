import AxeBuilder from '@axe-core/playwright';
import { expect, type Locator, type Page } from '@playwright/test';
import { remove } from 'es-toolkit';
import { FONT_SCALE_PROPERTY } from '../../dev/preview/font-scale-css';
import { openApp, test } from './app';

const PHONE = {
  name: '390',
  width: 390,
  height: 844,
  top: 47,
  bottom: 34,
  fontScale: 1,
};
const SMALL_PHONE = {
  name: '320',
  width: 320,
  height: 568,
  top: 20,
  bottom: 0,
  fontScale: 1,
};
const TABLET = {
  name: 'tablet',
  width: 820,
  height: 1180,
  top: 24,
  bottom: 20,
  fontScale: 1,
};
const LARGE_TEXT = { ...PHONE, name: 'large-text', fontScale: 2 };
const SMALL_LARGE_TEXT = {
  ...SMALL_PHONE,
  name: '320-large-text',
  fontScale: 2,
};

/** Long enough for a sheet's spring and a photo's load. */
const SETTLE_DELAY_MS = 700;
/** The web's safe area provider reports new insets after a CSS transition. */
const INSET_DELAY_MS = 250;
const MAX_IDLE_WAIT_MS = 4000;

/** @gorhom/bottom-sheet gives it when this file changes the device under an open sheet. */
const SAFE_AREA_CHANGE_WARNING = /Reading from `value` during component render/;

interface CaptureOptions {
  scenario?: string;
  /** Also captures the screen at tablet width and with large text. */
  isMain?: boolean;
  /** Also captures the small phone with large text. */
  includesSmallLargeText?: boolean;
  /** Is scrolled into view at each size. */
  getScrollTarget?: (page: Page) => Locator;
}

/**
 * Declares one screen state: `navigate` leads to it. It is saved to screenshots/
 * in light and dark at each size, and checked with axe.
 */
export function captureScreen(
  name: string,
  options: CaptureOptions,
  navigate: (page: Page) => Promise<unknown> = async () => {},
) {
  test(name, async ({ page, consoleProblems }) => {
    const session = await page.context().newCDPSession(page);
    async function emulateDevice({
      width,
      height,
      top,
      bottom,
      fontScale,
    }: typeof PHONE) {
      await session.send('Emulation.setSafeAreaInsetsOverride', {
        insets: { top, bottom },
      });
      // An open sheet reads the insets only when the window resizes.
      await page.waitForTimeout(INSET_DELAY_MS);
      await page.setViewportSize({ width, height });
      await page.evaluate(
        ({ name, value }) =>
          document.documentElement.style.setProperty(name, value),
        { name: FONT_SCALE_PROPERTY, value: String(fontScale) },
      );
    }

    await emulateDevice(PHONE);
    await openApp(page, options.scenario);
    await navigate(page);
    await waitForDeviceIdle(page);

    expect.soft(consoleProblems).toEqual([]);

    const devices = [
      PHONE,
      SMALL_PHONE,
      ...(options.isMain ? [TABLET, LARGE_TEXT] : []),
      ...(options.includesSmallLargeText ? [SMALL_LARGE_TEXT] : []),
    ];
    for (const colorScheme of ['light', 'dark'] as const) {
      // react-native-web misses a change of scheme during a render, so it changes while nothing else does.
      await page.emulateMedia({ colorScheme });
      for (const device of colorScheme === 'light'
        ? devices
        : devices.toReversed()) {
        await emulateDevice(device);
        await page.waitForTimeout(SETTLE_DELAY_MS);
        if (options.getScrollTarget)
          await scrollToCenter(options.getScrollTarget(page));
        await page.screenshot({
          path: `screenshots/${name}.${device.name}.${colorScheme}.png`,
        });
        if (device === PHONE)
          expect.soft(await findSeriousViolations(page)).toEqual([]);
      }
    }
    remove(consoleProblems, problem => SAFE_AREA_CHANGE_WARNING.test(problem));
  });
}

/** Moves only the scroll view. `scrollIntoView` would also move a sheet within its clipping ancestors. */
async function scrollToCenter(target: Locator) {
  await target.evaluate(element => {
    let scrollView = element.parentElement;
    while (scrollView && getComputedStyle(scrollView).overflowY !== 'auto') {
      scrollView = scrollView.parentElement;
    }
    const { top, height } = element.getBoundingClientRect();
    scrollView?.scrollBy(0, top + height / 2 - innerHeight / 2);
  });
  await expect(target).toBeInViewport();
}

async function findSeriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    // A phone scrolls by touch, so a scroll view needs no keyboard focus.
    .disableRules('scrollable-region-focusable')
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(
        node => `${id}: ${node.failureSummary} ${node.html.slice(0, 200)}`,
      ),
    );
}

/** Waits until the app stops reading its database and files, or gives up on a screen that keeps at it. */
async function waitForDeviceIdle(page: Page) {
  const deadline = Date.now() + MAX_IDLE_WAIT_MS;
  let isIdle = false;
  while (!isIdle && Date.now() < deadline) {
    await page.evaluate(() => new Promise(requestAnimationFrame));
    isIdle = await page
      .waitForEvent('requestfinished', { timeout: SETTLE_DELAY_MS })
      .then(
        () => false,
        () => true,
      );
  }
}
