import type { Page } from '@playwright/test';
import { openApp, openTab, pressButton } from '../support/app';
import { captureScreen } from '../support/capture-screen';

const AUTOSAVE_DELAY_MS = 2000;

async function openSnowedIn(page: Page) {
  await openTab(page, 'Search');
  await page.getByRole('searchbox').fill('snowing');
  await pressButton(page, /^The winter it never stopped snowing/);
  await page.getByText('Told by Peter').waitFor();
}

captureScreen(
  'told-by',
  { isMain: true, getScrollTarget: page => page.getByText('Told by Peter') },
  openSnowedIn,
);

captureScreen('told-by-editor', {}, async page => {
  await openSnowedIn(page);
  await pressButton(page, 'More: Told by Margaret');
  await pressButton(page, 'Correct the words');
  await page.getByLabel('The words', { exact: true }).waitFor();
});

captureScreen('told-by-narrator', {}, async page => {
  await openSnowedIn(page);
  await pressButton(page, 'More: Told by Peter');
  await pressButton(page, 'Change who told it');
  await page.getByText('Who told it?').waitFor();
});

captureScreen(
  'told-by-long-text',
  { getScrollTarget: page => page.getByText('That’s a long story') },
  async page => {
    await pressButton(page, 'Add a moment');
    await page
      .getByLabel('What happened')
      .fill('Dad went first, with a rope round his middle. '.repeat(50));
  },
);

captureScreen(
  'told-by-draft',
  { getScrollTarget: page => page.getByText('You have unsaved words') },
  async page => {
    await openSnowedIn(page);
    await pressButton(page, 'Write more');
    await page
      .getByLabel('The words', { exact: true })
      .fill('The milk came by sledge.');
    await page.waitForTimeout(AUTOSAVE_DELAY_MS);
    await openApp(page);
    await openSnowedIn(page);
    await page.getByText('You have unsaved words').waitFor();
  },
);
