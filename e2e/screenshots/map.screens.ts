import type { Page } from '@playwright/test';
import { buildJpeg } from '../../test/support/factories';
import { chooseFiles, pressButton } from '../support/app';
import { captureScreen } from '../support/capture-screen';
import {
  expectTiles,
  openLifeMap,
  openMoment,
  openMomentMap,
  stepZoom,
  waitForMap,
} from '../support/map';

const WORLD = { scenario: 'world-places' };

const MAP_VIEWS = [
  ['whitby-close', 'Our wedding day', 2],
  ['whitby-region', 'Our wedding day', -2],
  ['lisbon-continent', 'A week in Lisbon', -4],
  ['fiji', 'Across the date line', -1],
  ['bering-strait', 'The northern voyage', -4],
] as const;

async function typePlace(page: Page, text: string, expectedMessage: RegExp) {
  await pressButton(page, 'Add a moment');
  await page.getByLabel('Place', { exact: true }).fill(text);
  await page
    .getByText(expectedMessage)
    .evaluate(element => element.scrollIntoView({ block: 'center' }));
}

captureScreen('place-preview', { ...WORLD, isMain: true }, page =>
  openMoment(page, 'Our wedding day'),
);

captureScreen('place-without-pin', WORLD, page =>
  openMoment(page, 'The cottage by the brook'),
);

captureScreen('map-pin', { ...WORLD, isMain: true }, page =>
  openMomentMap(page, 'Our wedding day'),
);

captureScreen('map-pin-on-town', WORLD, async page => {
  await openMomentMap(page, 'Our wedding day');
  await stepZoom(page, 3);
});

captureScreen('map-rename', { ...WORLD, isMain: true }, async page => {
  await openMomentMap(page, 'A week in Lisbon');
  await page.touchscreen.tap(240, 330);
  await page.getByRole('switch').waitFor();
});

captureScreen('map-no-pin', WORLD, page =>
  openMomentMap(page, 'The cottage by the brook'),
);

for (const [name, title, stepCount] of MAP_VIEWS) {
  captureScreen(`map-${name}`, WORLD, async page => {
    await openMomentMap(page, title);
    await stepZoom(page, stepCount);
  });
}

captureScreen('life-map-world', WORLD, async page => {
  await openLifeMap(page);
  await expectTiles(page);
});

captureScreen('life-map', { isMain: true }, async page => {
  await openLifeMap(page);
  await expectTiles(page);
  await waitForMap(page);
});

captureScreen('life-map-empty', { scenario: 'empty-story' }, async page => {
  await pressButton(page, 'Add a moment');
  await page.getByLabel('Title').fill('A walk');
  await page.getByLabel('When year').fill('1975');
  await pressButton(page, 'Save');
  await page.getByRole('button', { name: 'Edit', exact: true }).waitFor();
  await pressButton(page, 'Back');
  await openLifeMap(page);
  await page.getByText('No places yet').waitFor();
});

captureScreen('life-map-same-spot', WORLD, async page => {
  await openLifeMap(page);
  await pressButton(page, /^3 moments/);
  await pressButton(page, /^2 moments/);
});

captureScreen('place-suggestions', { scenario: 'empty-story' }, page =>
  typePlace(page, 'Whit', /Suggestions come from/),
);

captureScreen(
  'place-suggestions-offline',
  { scenario: 'place-search-offline' },
  page => typePlace(page, 'Gran’s cottage', /aren’t available/),
);

captureScreen('place-from-photo', { scenario: 'empty-story' }, async page => {
  await pressButton(page, 'Add a moment');
  const buffer = await buildJpeg({ location: { lat: 38.7139, lng: -9.1335 } });
  await chooseFiles(page, 'Add photo 1', [
    { name: 'photo.jpg', mimeType: 'image/jpeg', buffer },
  ]);
  await page
    .getByText('From your photo', { exact: true })
    .last()
    .evaluate(element => element.scrollIntoView({ block: 'center' }));
});
