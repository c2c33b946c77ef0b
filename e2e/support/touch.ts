import type { Page } from '@playwright/test';
import type { Point } from '@/domain/geometry';

const STEP_COUNT = 12;

/** Moves real touch points through Chromium's input pipeline. `getPoints` takes a progress from 0 to 1. */
async function moveTouches(
  page: Page,
  getPoints: (progress: number) => Point[],
) {
  const session = await page.context().newCDPSession(page);
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: getPoints(0),
  });
  for (let step = 1; step <= STEP_COUNT; step++) {
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: getPoints(step / STEP_COUNT),
    });
  }
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
  await session.detach();
}

export function dragFinger(page: Page, from: Point, to: Point) {
  return moveTouches(page, progress => [
    {
      x: from.x + (to.x - from.x) * progress,
      y: from.y + (to.y - from.y) * progress,
    },
  ]);
}

/** Changes the distance between two fingers around `center`. */
export function pinchFingers(
  page: Page,
  center: Point,
  fromDistance: number,
  toDistance: number,
) {
  return moveTouches(page, progress => {
    const radius = (fromDistance + (toDistance - fromDistance) * progress) / 2;
    return [
      { x: center.x - radius, y: center.y },
      { x: center.x + radius, y: center.y },
    ];
  });
}
