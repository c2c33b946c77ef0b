import { expect, type Page } from '@playwright/test';
import { dragCropCorner, pressTool } from './support/adjust';
import { openApp, pressButton, test } from './support/app';
import { saveMomentWithPhoto } from './support/photos';

function pollShownSize(page: Page) {
  return expect.poll(() =>
    page
      .getByTestId('photo-full')
      .last()
      .locator('img')
      .evaluate(({ naturalWidth, naturalHeight }: HTMLImageElement) => ({
        width: naturalWidth,
        height: naturalHeight,
      })),
  );
}

test('a photo is cropped by dragging, turned, and goes back to the original', async ({
  page,
}) => {
  await openApp(page, 'empty-story');
  await saveMomentWithPhoto(page, 'On the pier');
  await pressButton(page, 'Open photo 1 of 1');

  await pressButton(page, 'Adjust');
  await pressTool(page, 'Crop');
  const { width } = await page.getByTestId('crop-frame').boundingBox();
  await dragCropCorner(page, 'topLeft', { x: width / 2, y: 0 });
  await pressButton(page, 'Turn');
  await pressButton(page, 'Done');
  await pollShownSize(page).toEqual({
    width: 600,
    height: expect.closeTo(400, -1),
  });

  await pressButton(page, 'Adjust');
  await pressButton(page, 'Back to the original');
  await pressButton(page, 'Done');
  await pollShownSize(page).toEqual({ width: 800, height: 600 });
});
