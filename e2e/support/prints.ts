import type { Page } from '@playwright/test';
import { buildPrintScene, SCENE_PRINTS } from '../../test/support/print-scene';
import { chooseFiles, pressButton } from './app';

export async function buildSceneFile(prints = SCENE_PRINTS) {
  const buffer = await buildPrintScene(prints);
  return { name: 'prints.jpg', mimeType: 'image/jpeg', buffer };
}

/** Starts on an empty timeline, and ends on the prints that were found. */
export async function takePicture(page: Page, prints = SCENE_PRINTS) {
  await pressButton(page, 'Old prints');
  await chooseFiles(page, 'Take a picture', [await buildSceneFile(prints)]);
  await page.getByRole('button', { name: /^Use th/ }).waitFor();
}

export async function waitForPrint(page: Page, number: number) {
  await page.getByRole('heading', { name: `Print ${number} of` }).waitFor();
  await page.getByRole('img', { name: 'The print' }).waitFor();
}
