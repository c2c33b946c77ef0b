import type { Page } from '@playwright/test';
import { pressButton } from './app';

export function getCurrentSlide(page: Page) {
  return page.getByTestId('current-slide');
}

/** Shows the controls first, as they hide while the slideshow plays. */
export async function pauseSlideshow(page: Page) {
  await page.getByTestId('slideshow-surface').click();
  await pressButton(page, 'Pause');
}

/** Starts the slideshow from the setup screen, and pauses it on the slide at `slideIndex`. */
export async function pauseOnSlide(page: Page, slideIndex: number) {
  await pressButton(page, 'Start');
  await pauseSlideshow(page);
  // On a slow machine the cover card ends before the pause.
  const previousButton = page.getByRole('button', { name: 'Previous' });
  while (await previousButton.isEnabled()) await previousButton.click();
  for (let index = 0; index < slideIndex; index++) {
    await pressButton(page, 'Next');
  }
}

export async function openShareCard(page: Page) {
  await page.getByTestId('moment-card').first().click();
  await pressButton(page, 'Share card');
  await page.getByRole('img', { name: /^Share card/ }).waitFor();
}

/** Half a second of silence, as `chooseFiles` takes it. */
export function buildMusicFile() {
  const sampleRate = 8000;
  const samples = Buffer.alloc(sampleRate / 2, 128);
  const header = Buffer.alloc(44);
  header.write('RIFF');
  header.writeUInt32LE(36 + samples.length, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16);
  // PCM, one channel, one byte a sample.
  header.writeUInt16LE(1, 20);
  header.writeUInt16LE(1, 22);
  header.writeUInt32LE(sampleRate, 24);
  header.writeUInt32LE(sampleRate, 28);
  header.writeUInt16LE(1, 32);
  header.writeUInt16LE(8, 34);
  header.write('data', 36);
  header.writeUInt32LE(samples.length, 40);
  const buffer = Buffer.concat([header, samples]);
  return { name: 'Moon River.wav', mimeType: 'audio/wav', buffer };
}
