import type { Page } from '@playwright/test';
import { noop } from 'es-toolkit';
import { captureScreen } from '../support/capture-screen';

const WITH_SNAPSHOT = { scenario: 'database-lost' };
const WITHOUT_SNAPSHOT = { scenario: 'database-lost-no-snapshot' };

async function openFoundPhotos(page: Page) {
  await page.getByRole('button', { name: /^From the photos/ }).click();
  await page.getByRole('button', { name: 'Add to my story' }).waitFor();
}

captureScreen('recovery', { ...WITH_SNAPSHOT, isMain: true }, page =>
  page.getByRole('button', { name: 'Bring my story back' }).waitFor(),
);

captureScreen('recovery-no-snapshot', WITHOUT_SNAPSHOT, page =>
  page.getByRole('button', { name: /^From the photos/ }).waitFor(),
);

captureScreen('recovery-leave-snapshot', WITH_SNAPSHOT, page =>
  page.getByRole('button', { name: /^From a backup file/ }).click(),
);

captureScreen('recovery-working', WITH_SNAPSHOT, async page => {
  const button = page.getByRole('button', { name: 'Bring my story back' });
  await button.waitFor();
  // The device's calls get no response, so the restore never ends.
  await page.route('**/device/call', noop);
  await button.click();
});

captureScreen('recovery-found-photos', WITHOUT_SNAPSHOT, openFoundPhotos);

captureScreen('recovery-found-photos-review', WITHOUT_SNAPSHOT, async page => {
  await openFoundPhotos(page);
  await page.getByRole('button', { name: 'Add to my story' }).click();
  await page.getByText('When was this?').first().waitFor();
});

captureScreen('recovery-found-photos-callout', WITHOUT_SNAPSHOT, async page => {
  await openFoundPhotos(page);
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'See what was kept' }).waitFor();
});
