import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { chooseFiles, openTab, pressButton } from './app';

export async function openBackup(page: Page) {
  await openTab(page, 'Settings');
  await pressButton(page, /^Back up to a file/);
}

/** Makes and saves a full backup of the open story. */
export async function downloadBackup(page: Page) {
  await openBackup(page);
  await pressButton(page, 'Make backup');
  const download = page.waitForEvent('download');
  await pressButton(page, 'Save');
  return readFile(await (await download).path());
}

/** Starts from Settings or from Welcome. */
export async function chooseBackup(page: Page, bytes: Uint8Array) {
  await pressButton(page, 'Restore from backup file');
  await chooseFiles(page, 'Choose a backup file', [
    {
      name: 'backup.zip',
      mimeType: 'application/zip',
      buffer: Buffer.from(bytes),
    },
  ]);
}
