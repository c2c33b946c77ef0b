import { expect, type Page } from '@playwright/test';
import { pressButton } from './app';

/** Starts on the recording screen, and returns while it is still recording. */
export async function recordUntil(page: Page, elapsedSeconds: number) {
  await pressButton(page, /^(Start recording|Carry on)$/);
  await expect
    .poll(() => readElapsedSeconds(page))
    .toBeGreaterThanOrEqual(elapsedSeconds);
}

export async function readElapsedSeconds(page: Page) {
  const [minutes, seconds] = (await page.getByRole('timer').innerText()).split(
    ':',
  );
  return Number(minutes) * 60 + Number(seconds);
}

/** Plays the open moment's recording, and returns the duration that the browser decodes from its file. */
export async function playRecording(page: Page) {
  await pressButton(page, 'Play recording');
  return page
    .locator('audio')
    .evaluate((audio: HTMLAudioElement) => audio.duration);
}
