import type { Page } from '@playwright/test';
import { dragFinger } from './touch';

export function pressTool(page: Page, name: string) {
  return page.getByRole('switch', { name, exact: true }).click();
}

/** Drags a corner of the crop frame, such as `topLeft`, by a distance in points. */
export async function dragCropCorner(
  page: Page,
  corner: string,
  offset: { x: number; y: number },
) {
  const box = await page.getByTestId(`crop-${corner}`).boundingBox();
  const from = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
  await dragFinger(page, from, { x: from.x + offset.x, y: from.y + offset.y });
}
