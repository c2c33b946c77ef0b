import { expect, type Locator } from '@playwright/test';
import { openApp, pressButton, test } from './support/app';
import { getPerson, openList, openTree } from './support/family';
import { dragFinger, pinchFingers } from './support/touch';

const SCREEN_CENTER_X = 195;

async function getCenter(node: Locator) {
  const box = await node.boundingBox();
  if (!box) throw new Error('node has no bounding box');
  return {
    x: box.x + box.width / 2,
    y: box.y + box.height / 2,
    width: box.width,
  };
}

function pollCenter(node: Locator, key: 'x' | 'y' | 'width') {
  return expect.poll(async () => (await getCenter(node))[key]);
}

test.describe('a blended family', () => {
  test.beforeEach(async ({ page }) => {
    await openApp(page, 'blended-family');
    await openTree(page);
  });

  test('a pinch zooms the tree', async ({ page }) => {
    const margaret = getPerson(page, 'Margaret');
    const { x, y, width } = await getCenter(margaret);
    await pinchFingers(page, { x, y }, 80, 260);
    await pollCenter(margaret, 'width').toBeGreaterThan(width * 1.5);
    await pollCenter(margaret, 'x').toBeCloseTo(x, -2);
  });

  test('a drag from a person pans the tree without pressing them', async ({
    page,
  }) => {
    const margaret = getPerson(page, 'Margaret');
    const { x, y } = await getCenter(margaret);
    await dragFinger(page, { x, y }, { x: x + 120, y });
    await pollCenter(margaret, 'x').toBeGreaterThan(x + 80);
    await expect(page.getByRole('dialog')).toBeHidden();
  });

  test('an arrow leads to the off-screen part, and then disappears', async ({
    page,
  }) => {
    const arrow = page.getByRole('button', { name: 'More above' });
    await arrow.tap();
    await expect(getPerson(page, 'Unknown parent')).toBeInViewport({
      ratio: 0.9,
    });
    await expect(arrow).toBeHidden();
  });

  test('a tap re-centers on a partner and draws their family', async ({
    page,
  }) => {
    await getPerson(page, 'Tom').tap();
    await pollCenter(getPerson(page, 'Tom'), 'x').toBeCloseTo(
      SCREEN_CENTER_X,
      0,
    );
    await expect(getPerson(page, 'Hilda')).toBeInViewport();
  });

  test('"Back to you" re-centers on self', async ({ page }) => {
    await getPerson(page, 'Tom').tap();
    await getPerson(page, 'Hilda').tap();
    await pressButton(page, 'Back to you');
    await pollCenter(getPerson(page, 'Margaret'), 'x').toBeCloseTo(
      SCREEN_CENTER_X,
      0,
    );
  });

  test('a tap on the focus opens their sheet', async ({ page }) => {
    await getPerson(page, 'Margaret').tap();
    await expect(
      page.getByRole('heading', { name: 'Margaret Hale' }),
    ).toBeVisible();
  });

  test('a long press opens a person’s sheet', async ({ page }) => {
    await getPerson(page, 'Edith').click({ delay: 2000 });
    await expect(page.getByText('Your mother 1929–2016')).toBeVisible();
  });

  test('a slow tap centres the tree, as a quick one does', async ({ page }) => {
    await page.clock.install();
    await getPerson(page, 'Edith').hover();
    await page.clock.pauseAt(Date.now() + 60_000);
    await page.mouse.down();
    await page.clock.runFor(900);
    await page.mouse.up();
    await page.clock.resume();
    await expect(
      page.getByRole('button', { name: /^Details of Edith/ }),
    ).toBeVisible();
  });

  test('a new child appears in the tree', async ({ page }) => {
    await getPerson(page, 'Margaret').tap();
    await pressButton(page, 'Add a child');
    await page.getByLabel('Name', { exact: true }).fill('Robin');
    await pressButton(page, 'Save');
    await expect(getPerson(page, 'Robin, child')).toBeAttached();
  });
});

test.describe('a family of 2,000', () => {
  test.beforeEach(({ page }) => openApp(page, 'large-family'));

  test('mounts only nearby nodes and a screen-sized SVG, even zoomed out', async ({
    page,
  }) => {
    await openTree(page);
    await pressButton(page, 'Whole tree');
    await pressButton(page, 'Zoom out');
    await pollCenter(
      page.getByTestId('tree-node').first(),
      'width',
    ).toBeLessThan(27);

    expect(await page.getByTestId('tree-node').count()).toBeLessThan(200);
    const svgWidth = await page
      .getByTestId('tree-connectors')
      .getAttribute('width');
    expect(Number(svgWidth)).toBeLessThan(1000);
  });

  test('opens with one of self’s children in view', async ({ page }) => {
    await openTree(page);
    await expect(
      page.getByRole('button', { name: /^Edwin.*, son\b/ }).first(),
    ).toBeInViewport();
  });

  test('finds a distant relative in the list and shows them in the tree', async ({
    page,
  }) => {
    await openList(page);
    await page.getByLabel('Search your family').fill('second cousin twice');
    await page
      .getByRole('button', { name: /, Second cousin twice removed ·/ })
      .first()
      .click();
    await pressButton(page, 'Show in the tree');
    await expect(page.getByTestId('tree-node').first()).toHaveAccessibleName(
      /second cousin twice removed$/,
    );
  });
});
