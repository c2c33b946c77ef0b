import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { chooseFiles, pressButton } from './app';

export async function openSendMoments(page: Page) {
  await pressButton(page, 'More');
  await pressButton(page, 'Send moments to a relative');
}

/** Starts on the timeline. Without `titles`, chooses every moment that is not Private. */
export async function chooseMomentsToSend(page: Page, titles?: string[]) {
  await openSendMoments(page);
  await pressButton(page, 'Choose moments');
  if (!titles) await pressButton(page, 'Select all');
  for (const name of titles ?? []) {
    await page.getByRole('checkbox', { name }).click();
  }
  await pressButton(page, 'Done');
}

export async function downloadSentFile(page: Page, titles?: string[]) {
  await chooseMomentsToSend(page, titles);
  await pressButton(page, /^Pack \d/);
  const download = page.waitForEvent('download');
  await pressButton(page, 'Send');
  return readFile(await (await download).path());
}

export async function openFromRelative(page: Page) {
  await pressButton(page, 'More');
  await pressButton(page, 'From a relative');
}

export async function chooseReceivedFile(page: Page, buffer: Buffer) {
  await openFromRelative(page);
  await chooseFiles(page, 'Choose their file', [
    { name: 'moments.zip', mimeType: 'application/zip', buffer },
  ]);
}

/** Opens the app with a file, as a tap on it in a message does. */
export async function openReceivedFile(page: Page, body: Buffer) {
  await page.route('**/moments.zip', route => route.fulfill({ body }));
  await page.evaluate(() => {
    location.hash = 'content://moments.zip';
  });
}

export function chooseForMoment(page: Page, title: string, choice: string) {
  return page
    .getByRole('radiogroup', { name: title })
    .getByRole('radio', { name: choice })
    .click();
}
