import { pressButton } from '../support/app';
import { captureScreen } from '../support/capture-screen';
import { openShareCard, pauseOnSlide } from '../support/present';

captureScreen('present-setup', { isMain: true }, async page => {
  await pressButton(page, 'Present');
  await page.getByRole('button', { name: 'Start', exact: true }).waitFor();
});

captureScreen('present-scope', {}, async page => {
  await pressButton(page, 'Present');
  await pressButton(page, /^Show,/);
});

captureScreen('present-dates', {}, async page => {
  await pressButton(page, 'Present');
  await pressButton(page, /^Show,/);
  await page.getByRole('radio', { name: 'Between two dates' }).click();
  await page.getByLabel('From year').fill('1990');
  await page.getByLabel('To year').fill('1980');
  await pressButton(page, 'Show these dates');
});

captureScreen('present-cover', {}, async page => {
  await pressButton(page, 'Present');
  await pauseOnSlide(page, 0);
});

captureScreen('present-slide', { isMain: true }, async page => {
  await pressButton(page, 'Present');
  await pauseOnSlide(page, 1);
});

captureScreen('share-card', { isMain: true }, openShareCard);
