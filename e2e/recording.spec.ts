import { expect, type Browser, type Page } from '@playwright/test';
import { openApp, openTab, pressButton, test } from './support/app';
import { chooseBackup, downloadBackup } from './support/backup';
import { saveMomentWithPhoto } from './support/photos';
import {
  playRecording,
  readElapsedSeconds,
  recordUntil,
} from './support/recording';
import { connectServer, joinFromNewPhone, setUpServer } from './support/sync';

const TITLE = 'All of us in the yard';

const getServer = setUpServer();

function openMoment(page: Page) {
  return page.getByTestId('moment-card').filter({ hasText: TITLE }).click();
}

async function restoreOnNewPhone(browser: Browser, backup: Uint8Array) {
  const page = await (await browser.newContext()).newPage();
  await openApp(page, 'fresh-install');
  await pressButton(page, 'Get started');
  await chooseBackup(page, backup);
  await pressButton(page, 'Restore story');
  return page;
}

test('a recording survives a restart, syncs, and is restored with its duration', async ({
  page,
  browser,
}) => {
  test.slow();
  await openApp(page, 'empty-story');
  await saveMomentWithPhoto(page, TITLE);
  await pressButton(page, /^Tell (more|it aloud)$/);
  await recordUntil(page, 4);

  await openApp(page, 'empty-story');
  await pressButton(page, 'Go back to it');
  const recoveredSeconds = await readElapsedSeconds(page);
  expect(recoveredSeconds).toBeGreaterThanOrEqual(3);
  await recordUntil(page, recoveredSeconds + 2);
  await pressButton(page, 'Finish');
  const durationSeconds = await playRecording(page);
  expect(durationSeconds).toBeGreaterThanOrEqual(recoveredSeconds + 2);
  await expect(page.getByText(/^This text is scripted/).last()).toBeVisible();

  await pressButton(page, 'Back');
  const words = await connectServer(page, getServer());
  const joinedPage = await joinFromNewPhone(browser, getServer(), words);
  await openMoment(joinedPage);
  expect(await playRecording(joinedPage)).toBe(durationSeconds);

  await pressButton(joinedPage, 'Back');
  const restoredPage = await restoreOnNewPhone(
    browser,
    await downloadBackup(joinedPage),
  );
  await openTab(restoredPage, 'Timeline');
  await openMoment(restoredPage);
  expect(await playRecording(restoredPage)).toBe(durationSeconds);
});
