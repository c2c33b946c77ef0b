import type { Page } from '@playwright/test';
import { pressButton } from '../support/app';
import { captureScreen } from '../support/capture-screen';
import {
  choosePrintShop,
  makeInterior,
  openStorybook,
  startStorybook,
  waitForPreview,
} from '../support/storybook';

captureScreen('storybook-options', { isMain: true }, async page => {
  await openStorybook(page);
  await page.getByText('Make my storybook').waitFor();
});

captureScreen('storybook-empty', { scenario: 'empty-story' }, async page => {
  await openStorybook(page);
  await page.getByText('Nothing to print yet').waitFor();
});

captureScreen(
  'storybook-progress',
  { scenario: 'storybook-slow' },
  startStorybook,
);

captureScreen(
  'storybook-omissions',
  { scenario: 'storybook-omissions' },
  async page => {
    await startStorybook(page);
    await page.getByText('Before you print').waitFor();
  },
);

captureScreen(
  'storybook-soft-photos',
  { scenario: 'storybook-soft-photos', isMain: true },
  async page => {
    await startStorybook(page);
    await page.getByText('Before you print').waitFor();
  },
);

captureScreen(
  'storybook-volumes',
  { scenario: 'storybook-volumes', isMain: true },
  async page => {
    await openStorybook(page);
    await page.getByRole('radio', { name: 'Sending by email' }).click();
    await pressButton(page, 'Make my storybook');
    await waitForPreview(page);
    await page.getByText('Volume 2', { exact: true }).waitFor();
  },
);

captureScreen(
  'storybook-error',
  { scenario: 'storybook-disk-full' },
  async page => {
    await startStorybook(page);
    await page.getByText('out of space').waitFor();
  },
);

captureScreen('storybook-preview', { isMain: true }, async page => {
  await startStorybook(page);
  await waitForPreview(page);
});

for (const [name, rowTitle] of [
  ['storybook-words', 'Subtitle and dedication'],
  ['storybook-cover-photo', 'Cover photo'],
  ['storybook-chapter-photos', 'Chapter photos'],
] as const) {
  captureScreen(name, {}, async page => {
    await openStorybook(page);
    await pressButton(page, rowTitle);
  });
}

captureScreen(
  'print-shop-options',
  { getScrollTarget: page => page.getByText('Book size') },
  choosePrintShop,
);

captureScreen('print-shop-size', {}, async page => {
  await choosePrintShop(page);
  await page.getByText('Book size').click();
});

captureScreen(
  'print-shop-too-short',
  { scenario: 'storybook-omissions' },
  async page => {
    await choosePrintShop(page);
    await pressButton(page, 'Make the inside pages');
    await page.getByText('Too few pages to bind').waitFor();
  },
);

captureScreen('print-shop-interior', { isMain: true }, makeInterior);

captureScreen('print-shop-return', {}, async page => {
  await makeInterior(page);
  await pressButton(page, 'Save');
  await page.getByText('The file is saved.').waitFor();
  await pressButton(page, 'Back');
  await page.getByText('Make the cover for your shop').waitFor();
});

async function openCoverForm(page: Page) {
  await makeInterior(page);
  await pressButton(page, 'Next: the cover');
}

captureScreen('print-shop-cover-form', { isMain: true }, async page => {
  await openCoverForm(page);
  await pressButton(page, 'Use these figures');
  await page.getByLabel('Total height').fill('9');
  await pressButton(page, 'Make the cover');
  await page.getByText('Too short for').waitFor();
});

captureScreen('print-shop-cover', {}, async page => {
  await openCoverForm(page);
  await pressButton(page, 'Use these figures');
  await pressButton(page, 'Make the cover');
  await waitForPreview(page);
});
