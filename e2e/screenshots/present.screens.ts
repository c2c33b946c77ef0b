import type { Page } from '@playwright/test';
import { pressButton } from '../support/app';
import { captureScreen } from '../support/capture-screen';
import { openShareCard, pauseOnSlide } from '../support/present';

async function chooseScope(page: Page, name: string) {
  await pressButton(page, 'Present');
  await pressButton(page, /^Show,/);
  await page.getByRole('radio', { name }).click();
}

async function enterYears(page: Page, startYear: string, endYear: string) {
  await chooseScope(page, 'Between two dates');
  await page.getByLabel('From year').fill(startYear);
  await page.getByLabel('To year').fill(endYear);
  await pressButton(page, 'Use these dates');
}

captureScreen('present-setup', { isMain: true }, async page => {
  await pressButton(page, 'Present');
  await page.getByRole('button', { name: 'Start', exact: true }).waitFor();
});

captureScreen('present-scope', {}, async page => {
  await pressButton(page, 'Present');
  await pressButton(page, /^Show,/);
});

captureScreen('present-options', {}, async page => {
  await pressButton(page, 'Present');
  await pressButton(page, /^Options,/);
});

captureScreen('present-person', {}, page =>
  chooseScope(page, 'With one person'),
);

captureScreen('present-checklist', { isMain: true }, async page => {
  await chooseScope(page, 'Choose moments one by one');
  // A click would scroll the row to the top while the sheet is closing.
  await page.getByRole('checkbox').nth(1).dispatchEvent('click');
});

captureScreen('present-private', {}, async page => {
  await pressButton(page, 'Present');
  await pressButton(page, /^Show,/);
  await page.getByRole('switch', { name: 'Include Private moments' }).click();
});

captureScreen('present-dates', {}, page => enterYears(page, '1990', '1980'));

captureScreen('present-cover', {}, async page => {
  await pressButton(page, 'Present');
  await pauseOnSlide(page, 0);
});

captureScreen('present-slide', { isMain: true }, async page => {
  await pressButton(page, 'Present');
  await pauseOnSlide(page, 1);
});

captureScreen('present-empty-scope', {}, page =>
  enterYears(page, '1900', '1910'),
);

captureScreen('present-words', { scenario: 'blended-family' }, async page => {
  await pressButton(page, 'Present');
  await page.getByRole('radio', { name: 'Antique Gold' }).click();
  await pauseOnSlide(page, 2);
});

captureScreen('present-closing', { scenario: 'blended-family' }, async page => {
  await pressButton(page, 'Present');
  await page.getByRole('radio', { name: 'Midnight & Rose Gold' }).click();
  await pressButton(page, 'Start');
  await page.getByRole('button', { name: 'Watch again' }).waitFor();
});

captureScreen('share-card-words', {}, async page => {
  await openShareCard(page);
  await page.getByRole('radio', { name: 'Words only' }).click();
  await page.getByRole('radio', { name: 'Oxblood & Silver' }).click();
});

captureScreen('share-card', { isMain: true }, openShareCard);
